import {useLocale} from '../../contexts/LocaleContext';
import {useSettingsStore} from '../../contexts/SettingsContext';
import {useObservableState} from '../../hooks/useObservableState';
import {ConfirmDialog} from './ConfirmDialog';

type Props = {title: string; onRetry: () => void; onClose: () => void};

/** Reports a failed write that belongs to no open screen. */
export function SaveErrorDialog({title, onRetry, onClose}: Props) {
  const {t} = useLocale();
  return (
    <ConfirmDialog
      title={title}
      message={t('errors.saveFailed')}
      confirmLabel={t('common.retry')}
      cancelLabel={t('common.close')}
      onConfirm={onRetry}
      onCancel={onClose}
    />
  );
}

export function SettingsErrorDialog() {
  const {t} = useLocale();
  const store = useSettingsStore();
  const {hasWriteFailed} = useObservableState(store);
  return (
    hasWriteFailed && (
      <SaveErrorDialog
        title={t('errors.settingsTitle')}
        onRetry={store.retryWrite}
        onClose={store.dismissWriteFailure}
      />
    )
  );
}
