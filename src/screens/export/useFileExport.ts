import {useMemo, useRef} from 'react';
import type {View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {useServices} from '../../contexts/ServicesContext';
import {createReportChart} from '../../domain/export/createReportChart';
import type {ExportData, ExportFormat} from '../../domain/export/ExportData';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {Localization} from '../../i18n/createLocalization';
import {exportCsv, exportPdf} from '../../tasks/export/exportFiles';

function createTitledChart(data: ExportData, {t}: Localization) {
  const chart = createReportChart(data);
  if (!chart) {
    return null;
  }
  const title = t(
    chart.metric === 'rmssd' ? 'export.columns.rmssd' : 'export.dailyMinutes',
  );
  const dayCount = chart.series.daysPerPoint;
  return {
    series: chart.series,
    title:
      dayCount > 1 ? t('export.chartPeriodMean', {title, dayCount}) : title,
  };
}

/** The caller must display chart in the view of chartRef: the PDF embeds its capture. */
export function useFileExport(data: ExportData | null, format: ExportFormat) {
  const localization = useLocale();
  const {fileExporter} = useServices();
  const chartRef = useRef<View>(null);
  const chart = useMemo(
    () =>
      data && format === 'pdf' ? createTitledChart(data, localization) : null,
    [data, format, localization],
  );

  const exportAction = useAsyncAction(async () => {
    if (!data) {
      return;
    }
    if (format === 'csv') {
      await exportCsv(fileExporter, data, localization);
    } else {
      const chartImage = chart && {
        title: chart.title,
        dataUri: await fileExporter.captureView(chartRef),
      };
      await exportPdf(fileExporter, data, localization, chartImage);
    }
  });

  return {chart, chartRef, exportAction};
}
