import {type RefObject, useState} from 'react';
import type {View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useServices} from '../../contexts/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {exportCsv, exportPdf} from '../../tasks/export/exportFiles';
import type {ExportPreview} from '../../tasks/queries/loadExportPreview';
import {getChartTitle} from './ReportChartCard';

type Props = {preview: ExportPreview; chartRef: RefObject<View | null>};

export function ExportButton({preview, chartRef}: Props) {
  const {format, range, chart, isExportable} = preview;
  const localization = useLocale();
  const {t} = localization;
  const {fileExporter} = useServices();
  const store = useRecordStore();
  // An error is shown only until the format or the range replaces this preview.
  const [attemptedPreview, setAttemptedPreview] = useState<ExportPreview>();

  const exportAction = useAsyncAction(async () => {
    setAttemptedPreview(preview);
    const request = {store, fileExporter, localization, range};
    if (format === 'csv') {
      await exportCsv(request);
    } else {
      const chartImage = chart && {
        title: getChartTitle(chart, localization),
        dataUri: await fileExporter.captureView(chartRef),
      };
      await exportPdf(request, chartImage);
    }
  });

  if (exportAction.status === 'failed' && preview === attemptedPreview) {
    return (
      <ErrorNotice
        message={t('export.failed')}
        onRetry={exportAction.retryAction}
      />
    );
  }
  const isPending = exportAction.status === 'pending';
  return (
    <Button
      label={
        isPending
          ? t('export.preparing')
          : t('export.action', {format: t(`export.formats.${format}`)})
      }
      icon="export-variant"
      isBusy={isPending}
      isDisabled={!isExportable}
      onPress={exportAction.runAction}
    />
  );
}
