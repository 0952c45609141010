import {Button} from '../../components/controls/Button';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {QueryView} from '../../components/feedback/QueryView';
import {StatusCard} from '../../components/feedback/StatusCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useStrapNavigation} from '../../hooks/useStrapNavigation';
import {loadLatestSweep} from '../../tasks/queries/loadLatestSweep';
import {saveResonancePace} from '../../tasks/records/saveResonancePace';
import {ResonanceResultCard} from './ResonanceResultCard';

export function ResonanceFinderScreen() {
  const {t} = useLocale();
  const store = useRecordStore();
  const openStrapScreen = useStrapNavigation();
  const query = useRecordQuery(loadLatestSweep);
  const saveAction = useAsyncAction((paceBpm: number) =>
    saveResonancePace(store, paceBpm),
  );
  const sweep = query.status === 'loaded' ? query.data : null;
  const unsavedBestPaceBpm =
    sweep && !sweep.isPaceInUse ? sweep.result.bestPaceBpm : null;

  return (
    <ScreenLayout
      title={t('sessionNames.resonance')}
      backButton="back"
      footer={
        <>
          {saveAction.status === 'failed' && (
            <ErrorNotice
              message={t('errors.saveFailed')}
              onRetry={saveAction.retryAction}
            />
          )}
          {unsavedBestPaceBpm !== null && (
            <Button
              label={t('resonance.usePace')}
              onPress={() => saveAction.runAction(unsavedBestPaceBpm)}
            />
          )}
          <Button
            label={t(sweep ? 'resonance.runAgain' : 'common.start')}
            icon="play"
            variant={unsavedBestPaceBpm === null ? 'primary' : 'secondary'}
            onPress={() => openStrapScreen('ResonanceSweep')}
          />
        </>
      }>
      <QueryView query={query}>
        {() => (
          <>
            {sweep && <ResonanceResultCard {...sweep} />}
            <StatusCard
              icon="magnify"
              title={t('resonance.introTitle')}
              message={t('resonance.intro')}
            />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
