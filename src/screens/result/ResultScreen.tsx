import {type NavigationAction, StackActions} from '@react-navigation/native';
import {Button} from '../../components/controls/Button';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {Row} from '../../components/layout/Row';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useDraftEditor} from '../../contexts/EditorContext';
import {useLocale} from '../../contexts/LocaleContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCloseScreen, useExitGuard} from '../../hooks/useExitGuard';
import {useObservableState} from '../../hooks/useObservableState';
import type {StackScreenProps} from '../../navigation/routes';
import type {DraftDecision} from '../../tasks/records/DraftEditor';
import {DraftExitDialog} from './DraftExitDialog';
import {DraftReport} from './DraftReport';
import {ShortenedReadingOffer} from './ShortenedReadingOffer';

const OPEN_HOME_ACTION = StackActions.popTo('Tabs', {screen: 'Home'});

/** Shows the open draft. Every exit passes through Save, Discard or Leave. */
export function ResultScreen({navigation, route}: StackScreenProps<'Result'>) {
  const {t} = useLocale();
  const draftEditor = useDraftEditor();
  const {value: draft, status: autosaveStatus} =
    useObservableState(draftEditor);
  const closeScreen = useCloseScreen();

  const closeAction = useAsyncAction(
    async (decision: DraftDecision, navigationAction: NavigationAction) => {
      guard.cancelExit();
      await draftEditor.closeDraft(decision);
      guard.exitScreen(navigationAction);
    },
  );
  const isClosing = closeAction.status === 'pending';
  const guard = useExitGuard(isClosing ? 'ignore' : 'confirm');
  const {blockedAction} = guard;

  if (!draft) {
    throw new Error('ResultScreen requires an open draft, got null');
  }
  const isOfferPending = route.params?.isOfferPending;
  const failedWrite =
    closeAction.status === 'failed'
      ? {name: closeAction.args[0], retryWrite: closeAction.retryAction}
      : autosaveStatus === 'failed' && {
          name: 'autosave' as const,
          retryWrite: draftEditor.retryWrite,
        };

  return (
    <ScreenLayout
      title={t('result.title')}
      backButton="close"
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
                isBusy={isClosing}
                onPress={() => closeAction.runAction('save', OPEN_HOME_ACTION)}
              />
            )}
          </Row>
        </>
      }>
      {isOfferPending ? (
        <ShortenedReadingOffer durationSec={draft.reading.durationSec} />
      ) : (
        <DraftReport draft={draft} />
      )}
      {blockedAction && (
        <DraftExitDialog
          onDecide={decision => closeAction.runAction(decision, blockedAction)}
          onLeave={failedWrite ? () => guard.exitScreen(blockedAction) : null}
          onCancel={guard.cancelExit}
        />
      )}
    </ScreenLayout>
  );
}
