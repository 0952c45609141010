import {StackActions} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {Button} from '../../components/controls/Button';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {QueryView} from '../../components/feedback/QueryView';
import {Row} from '../../components/layout/Row';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {ShareIntervalsButton} from '../../components/records/ShareIntervalsButton';
import {useDraftEditor} from '../../contexts/EditorContext';
import {useLocale} from '../../contexts/LocaleContext';
import {useCloseScreen} from '../../hooks/useExitGuard';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import type {StackScreenProps} from '../../navigation/routes';
import {loadReadingAssessment} from '../../tasks/queries/loadReadingAssessment';
import {DraftExitDialog} from './DraftExitDialog';
import {DraftReport} from './DraftReport';
import {ShortenedReadingOffer} from './ShortenedReadingOffer';
import {useDraftExit} from './useDraftExit';

const OPEN_HOME_ACTION = StackActions.popTo('Tabs', {screen: 'Home'});

export function ResultScreen({navigation, route}: StackScreenProps<'Result'>) {
  const {t} = useLocale();
  const closeScreen = useCloseScreen();
  const draftEditor = useDraftEditor();
  const draft = useSyncExternalStore(draftEditor.subscribe, () =>
    draftEditor.getDraft(),
  );
  const {reading} = draft;
  const query = useRecordQuery(
    useCallback(
      store => loadReadingAssessment(store, draftEditor.getDraft().reading),
      [draftEditor],
    ),
  );
  const deviations = query.status === 'loaded' ? query.data.deviations : null;
  const draftExit = useDraftExit(
    Boolean(deviations?.requiresRestConfirmation) &&
      !reading.isExcludedFromBaseline,
  );
  const {failedWrite} = draftExit;
  const isOfferPending = route.params?.isOfferPending;

  return (
    <ScreenLayout
      title={t('result.title')}
      backButton="close"
      headerRight={
        !isOfferPending && <ShareIntervalsButton reading={reading} />
      }
      footer={
        <>
          {failedWrite && (
            <ErrorNotice
              message={t(`result.failures.${failedWrite.name}.message`)}
              retryLabel={t(`result.failures.${failedWrite.name}.retry`)}
              onRetry={failedWrite.retryWrite}
            />
          )}
          <Row isJustified>
            <Button
              label={t('result.discard')}
              variant="secondary"
              isFlexible
              onPress={closeScreen}
            />
            {isOfferPending ? (
              <Button
                label={t('measure.keepShortened')}
                isFlexible
                onPress={() => navigation.setParams({isOfferPending: false})}
              />
            ) : (
              <Button
                label={t('result.save')}
                isFlexible
                isBusy={draftExit.isClosing}
                onPress={() => draftExit.requestSave(OPEN_HOME_ACTION)}
              />
            )}
          </Row>
        </>
      }>
      {isOfferPending ? (
        <ShortenedReadingOffer durationSec={reading.durationSec} />
      ) : (
        <QueryView query={query}>
          {assessment => <DraftReport draft={draft} assessment={assessment} />}
        </QueryView>
      )}
      <DraftExitDialog draftExit={draftExit} />
    </ScreenLayout>
  );
}
