import {useLocale} from '../../contexts/LocaleContext';
import {useSettingsStore} from '../../contexts/SettingsContext';
import {useObservableState} from '../../hooks/useObservableState';
import {ConfirmDialog} from './ConfirmDialog';

/** Reports a failed settings write on whichever screen is open. */
export function SettingsErrorDialog() {
  const {t} = useLocale();
  const store = useSettingsStore();
  const {hasWriteFailed} = useObservableState(store);
  return (
    hasWriteFailed && (
      <ConfirmDialog
        title={t('errors.settingsTitle')}
        message={t('errors.saveFailed')}
        confirmLabel={t('common.retry')}
        cancelLabel={t('common.close')}
        onConfirm={store.retryWrite}
        onCancel={store.dismissWriteFailure}
      />
    )
  );
}
