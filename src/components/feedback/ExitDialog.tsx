import {useLocale} from '../../contexts/LocaleContext';
import type {ExitGuard} from '../../hooks/useExitGuard';
import {ConfirmDialog, type ConfirmDialogText} from './ConfirmDialog';

type Props = {guard: ExitGuard};

/** Asks for confirmation of the exit that `guard` has blocked. */
export function ExitDialog({
  guard: {blockedAction, cancelExit, exitScreen},
  ...dialogText
}: Props & ConfirmDialogText) {
  return (
    blockedAction && (
      <ConfirmDialog
        {...dialogText}
        isDestructive
        onConfirm={() => exitScreen(blockedAction)}
        onCancel={cancelExit}
      />
    )
  );
}

/** The `ExitDialog` of a screen that holds data whose write has failed. */
export function UnsavedDataDialog({guard}: Props) {
  const {t} = useLocale();
  return (
    <ExitDialog
      guard={guard}
      title={t('errors.unsavedTitle')}
      message={t('errors.unsavedMessage')}
      confirmLabel={t('errors.leave')}
      cancelLabel={t('errors.stay')}
    />
  );
}
