import {useLocale} from '../../contexts/LocaleContext';
import type {ExitGuard} from '../../hooks/useExitGuard';
import {ConfirmDialog, type ConfirmDialogText} from './ConfirmDialog';

type Props = {guard: ExitGuard; onExit?: () => void};

/** Asks for confirmation of the exit that `guard` has blocked. */
export function ExitDialog({
  guard: {blockedAction, cancelExit, exitScreen},
  onExit,
  ...dialogText
}: Props & ConfirmDialogText) {
  return (
    blockedAction && (
      <ConfirmDialog
        {...dialogText}
        isDestructive
        onConfirm={() => {
          exitScreen(blockedAction);
          onExit?.();
        }}
        onCancel={cancelExit}
      />
    )
  );
}

/** The `ExitDialog` of a screen that holds data whose write has failed. */
export function UnsavedDataDialog(props: Props) {
  const {t} = useLocale();
  return (
    <ExitDialog
      {...props}
      title={t('errors.unsavedTitle')}
      message={t('errors.unsavedMessage')}
      confirmLabel={t('errors.leave')}
      cancelLabel={t('errors.stay')}
    />
  );
}
