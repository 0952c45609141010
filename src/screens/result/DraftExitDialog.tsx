import {Button} from '../../components/controls/Button';
import {Dialog} from '../../components/feedback/Dialog';
import {useDraftEditor} from '../../contexts/EditorContext';
import {useLocale} from '../../contexts/LocaleContext';
import type {DraftExit} from './useDraftExit';

/** Both questions share one `Dialog`: iOS cannot present a modal while it dismisses another. */
export function DraftExitDialog({draftExit}: {draftExit: DraftExit}) {
  const {t} = useLocale();
  const draftEditor = useDraftEditor();
  const {
    blockedAction,
    deferredAction,
    failedWrite,
    requestSave,
    closeDraft,
    exitScreen,
    cancelExit,
  } = draftExit;
  const cancelButton = (
    <Button
      label={t('common.cancel')}
      variant="secondary"
      onPress={cancelExit}
    />
  );

  if (deferredAction) {
    const saveReading = (isExcludedFromBaseline: boolean) => {
      draftEditor.updateDraft({isExcludedFromBaseline});
      closeDraft('save', deferredAction);
    };
    return (
      <Dialog
        title={t('result.rest.title')}
        message={t('result.rest.message')}
        onDismiss={cancelExit}>
        <Button
          label={t('result.rest.include')}
          onPress={() => saveReading(false)}
        />
        <Button
          label={t('result.rest.exclude')}
          variant="secondary"
          onPress={() => saveReading(true)}
        />
        {cancelButton}
      </Dialog>
    );
  }
  return (
    blockedAction && (
      <Dialog
        title={t('result.exitTitle')}
        message={t(
          failedWrite ? 'errors.unsavedMessage' : 'result.exitMessage',
        )}
        onDismiss={cancelExit}>
        <Button
          label={t('result.saveReading')}
          onPress={() => requestSave(blockedAction)}
        />
        <Button
          label={t('result.discardReading')}
          variant="destructive"
          onPress={() => closeDraft('discard', blockedAction)}
        />
        {failedWrite && (
          <Button
            label={t('errors.leave')}
            variant="destructive"
            onPress={() => exitScreen(blockedAction)}
          />
        )}
        {cancelButton}
      </Dialog>
    )
  );
}
