import type {ReactNode} from 'react';
import {useLocale} from '../../contexts/LocaleContext';
import {Button} from '../controls/Button';
import {Dialog} from './Dialog';

export type ConfirmDialogText = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
};

type Props = ConfirmDialogText & {
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** The confirmed action is running and can no longer be cancelled. */
  isBusy?: boolean;
  /** Appears between the message and the buttons. */
  children?: ReactNode;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isConfirmDisabled,
  isBusy,
  children,
}: Props) {
  const {t} = useLocale();
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={() => !isBusy && onCancel()}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isDisabled={isConfirmDisabled}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        isDisabled={isBusy}
        onPress={onCancel}
      />
    </Dialog>
  );
}
