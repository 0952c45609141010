import {useCallback} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {ExplanationButton} from '../../components/feedback/ExplanationButton';
import {QueryView} from '../../components/feedback/QueryView';
import {StatusCard} from '../../components/feedback/StatusCard';
import {Row} from '../../components/layout/Row';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {ResonanceResultCard} from '../../components/resonance/ResonanceResultCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {parseWallClockTime} from '../../domain/time/recordTime';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useStrapNavigation} from '../../hooks/useStrapNavigation';
import type {StackScreenProps} from '../../navigation/routes';
import {
  loadSweepDetail,
  type SweepDetail,
} from '../../tasks/queries/loadSweepDetail';
import {saveResonancePace} from '../../tasks/records/saveResonancePace';

export function ResonanceFinderScreen({
  navigation,
  route,
}: StackScreenProps<'ResonanceFinder'>) {
  const {t, formatDateTime} = useLocale();
  const store = useRecordStore();
  const openStrapScreen = useStrapNavigation();
  const completedSessionId = route.params?.completedSessionId;
  const query = useRecordQuery(
    useCallback(
      () => loadSweepDetail(store, completedSessionId),
      [store, completedSessionId],
    ),
  );
  const saveAction = useAsyncAction((paceBpm: number) =>
    saveResonancePace(store, paceBpm),
  );
  const latestSweep = query.status === 'loaded' ? query.data : null;
  const unsavedBestPaceBpm = latestSweep?.unsavedBestPaceBpm ?? null;

  function startSweep() {
    navigation.setParams({completedSessionId: undefined});
    openStrapScreen('ResonanceSweep');
  }

  function renderSweep(sweepDetail: SweepDetail | null) {
    if (!sweepDetail) {
      return (
        <StatusCard
          icon="magnify"
          title={t('resonance.introTitle')}
          message={t('resonance.intro')}
        />
      );
    }
    const {sessionId, date} = sweepDetail.result;
    return (
      <>
        {sessionId !== completedSessionId && (
          <Row isJustified>
            <AppText role="heading" variant="bodyBold">
              {t('resonance.previous')}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {formatDateTime(parseWallClockTime(date))}
            </AppText>
          </Row>
        )}
        <ResonanceResultCard {...sweepDetail} />
        <ExplanationButton terms={['swing', 'artefacts']} />
      </>
    );
  }

  return (
    <ScreenLayout
      // A new result resets the scroll position.
      key={latestSweep?.result.id}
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
            label={t(latestSweep ? 'resonance.runAgain' : 'common.start')}
            icon="play"
            variant={unsavedBestPaceBpm === null ? 'primary' : 'secondary'}
            onPress={startSweep}
          />
        </>
      }>
      <QueryView query={query}>{renderSweep}</QueryView>
    </ScreenLayout>
  );
}
