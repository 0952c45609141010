import type {ExportFormat, TaggedReading} from '../../domain/export/ExportData';
import type {Reading} from '../../domain/records/Reading';
import type {DateRange} from '../../domain/time/localDate';
import type {Localization} from '../../i18n/createLocalization';
import type {FileExporter} from '../../services/FileExporter';
import {listTagsByRecord} from '../../storage/annotationRepository';
import {listReadingsByDate} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {listSessionsByDate} from '../../storage/sessionRepository';
import {buildCsv} from './buildCsv';
import {buildReportHtml, type ChartImage} from './buildReportHtml';

type ExportRequest = {
  store: RecordStore;
  fileExporter: FileExporter;
  localization: Localization;
  range: DateRange;
};

function getFileName(
  {startDate, endDate}: DateRange,
  format: ExportFormat,
): string {
  return `lullbeat_${startDate}_${endDate}.${format}`;
}

async function listTaggedReadings(
  store: RecordStore,
  range: DateRange,
): Promise<TaggedReading[]> {
  const readings = await listReadingsByDate(store, range);
  const tagsByRecordId = await listTagsByRecord(
    store,
    readings.map(({id}) => id),
  );
  return readings.map(reading => ({
    ...reading,
    tags: tagsByRecordId.get(reading.id) ?? {},
  }));
}

export async function exportCsv({
  store,
  fileExporter,
  localization,
  range,
}: ExportRequest): Promise<void> {
  const csv = buildCsv(await listTaggedReadings(store, range), localization);
  const path = await fileExporter.writeTextFile(getFileName(range, 'csv'), csv);
  await fileExporter.shareFile(path, 'text/csv');
}

export async function exportPdf(
  {store, fileExporter, localization, range}: ExportRequest,
  chartImage: ChartImage | null,
): Promise<void> {
  const readings = await listTaggedReadings(store, range);
  const sessions = await listSessionsByDate(store, range);
  const html = buildReportHtml(
    {range, readings, sessions},
    chartImage,
    localization,
  );
  const path = await fileExporter.writePdfFile(getFileName(range, 'pdf'), html);
  await fileExporter.shareFile(path, 'application/pdf');
}

/** Shares `rrRaw` as one ms value per line, in a file such as `2027-01-04 07-00-00.txt`. */
export async function exportRrIntervals(
  fileExporter: FileExporter,
  {startedAt, rrRaw}: Reading,
): Promise<void> {
  const localTime = startedAt.slice(0, 'yyyy-MM-ddTHH:mm:ss'.length);
  const fileName = `${localTime.replace('T', ' ').replace(/:/g, '-')}.txt`;
  const path = await fileExporter.writeTextFile(
    fileName,
    `${rrRaw.join('\n')}\n`,
  );
  await fileExporter.shareFile(path, 'text/plain');
}
