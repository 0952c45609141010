import {useLocale} from '../../contexts/LocaleContext';
import {useServices} from '../../contexts/ServicesContext';
import type {Reading} from '../../domain/records/Reading';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {exportRrIntervals} from '../../tasks/export/exportFiles';
import {IconButton} from '../controls/IconButton';
import {ConfirmDialog} from '../feedback/ConfirmDialog';

export function ShareIntervalsButton({reading}: {reading: Reading}) {
  const {t} = useLocale();
  const {fileExporter} = useServices();
  const shareAction = useAsyncAction(() =>
    exportRrIntervals(fileExporter, reading),
  );
  return (
    <>
      <IconButton
        icon="export-variant"
        label={t('result.shareIntervals')}
        isDisabled={reading.rrRaw.length === 0}
        onPress={shareAction.runAction}
      />
      {shareAction.status === 'failed' && (
        <ConfirmDialog
          title={t('result.shareIntervals')}
          message={t('result.shareFailed')}
          confirmLabel={t('common.retry')}
          onConfirm={shareAction.retryAction}
          onCancel={shareAction.clearFailure}
        />
      )}
    </>
  );
}
