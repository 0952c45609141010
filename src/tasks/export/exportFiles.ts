import type {ExportData, ExportFormat} from '../../domain/export/ExportData';
import type {Localization} from '../../i18n/createLocalization';
import type {FileExporter} from '../../services/FileExporter';
import {buildCsv} from './buildCsv';
import {buildReportHtml, type ChartImage} from './buildReportHtml';

function getFileName({range}: ExportData, format: ExportFormat): string {
  return `lullbeat_${range.startDate}_${range.endDate}.${format}`;
}

export async function exportCsv(
  fileExporter: FileExporter,
  data: ExportData,
  localization: Localization,
): Promise<void> {
  const path = await fileExporter.writeTextFile(
    getFileName(data, 'csv'),
    buildCsv(data.readings, localization),
  );
  await fileExporter.shareFile(path, 'text/csv');
}

export async function exportPdf(
  fileExporter: FileExporter,
  data: ExportData,
  localization: Localization,
  chartImage: ChartImage | null,
): Promise<void> {
  const path = await fileExporter.writePdfFile(
    getFileName(data, 'pdf'),
    buildReportHtml(data, chartImage, localization),
  );
  await fileExporter.shareFile(path, 'application/pdf');
}
