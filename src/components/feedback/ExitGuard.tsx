import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {useLocale} from '../../contexts/LocaleContext';
import {ConfirmDialog, type ConfirmDialogText} from './ConfirmDialog';

type Props = ConfirmDialogText & {onExit?: () => void};

/** While mounted, requires a confirmation before the screen is removed. */
export function ExitGuard({onExit, ...dialogText}: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        {...dialogText}
        isDestructive
        onConfirm={() => {
          onExit?.();
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}

/** The `ExitGuard` of a screen that holds data whose write has failed. */
export function UnsavedDataGuard() {
  const {t} = useLocale();
  return (
    <ExitGuard
      title={t('errors.unsavedTitle')}
      message={t('errors.unsavedMessage')}
      confirmLabel={t('errors.leave')}
      cancelLabel={t('errors.stay')}
    />
  );
}
