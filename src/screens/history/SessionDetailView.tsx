import {useCallback} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {QueryView} from '../../components/feedback/QueryView';
import {SessionReport} from '../../components/records/SessionReport';
import {ResonanceResultCard} from '../../components/resonance/ResonanceResultCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {loadSessionDetail} from '../../tasks/queries/loadSessionDetail';
import {saveResonancePace} from '../../tasks/records/saveResonancePace';
import {RecordDetailLayout} from './RecordDetailLayout';

export function SessionDetailView({sessionId}: {sessionId: string}) {
  const {t} = useLocale();
  const store = useRecordStore();
  const query = useRecordQuery(
    useCallback(() => loadSessionDetail(store, sessionId), [store, sessionId]),
  );
  const paceAction = useAsyncAction((paceBpm: number) =>
    saveResonancePace(store, paceBpm),
  );
  const sweepDetail =
    query.status === 'loaded' ? query.data?.sweepDetail : null;

  function renderSweep() {
    if (!sweepDetail) {
      return (
        <AppText variant="bodyBold" isCentered>
          {t('resonance.notFinished')}
        </AppText>
      );
    }
    const {unsavedBestPaceBpm} = sweepDetail;
    return (
      <ResonanceResultCard {...sweepDetail}>
        {unsavedBestPaceBpm !== null && (
          <Button
            label={t('resonance.usePace')}
            onPress={() => paceAction.runAction(unsavedBestPaceBpm)}
          />
        )}
      </ResonanceResultCard>
    );
  }

  return (
    <RecordDetailLayout
      record={{recordType: 'session', recordId: sessionId}}
      deleteMessage={t(
        sweepDetail
          ? 'history.session.deleteSweepMessage'
          : 'history.session.deleteMessage',
      )}
      writeAction={paceAction}>
      <QueryView query={query}>
        {detail =>
          detail && (
            <SessionReport detail={detail}>
              {detail.session.mode === 'resonance' && renderSweep()}
            </SessionReport>
          )
        }
      </QueryView>
    </RecordDetailLayout>
  );
}
