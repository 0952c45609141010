import {
  createReportChart,
  type ReportChart,
} from '../../domain/export/createReportChart';
import type {ExportFormat} from '../../domain/export/ExportData';
import {
  type DateRange,
  getSingleDayRange,
  toLocalDate,
} from '../../domain/time/localDate';
import {
  countRecords,
  findRecordDateRange,
  type RecordCounts,
} from '../../storage/recordRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {
  listDailyMinutes,
  listRmssdSamples,
} from '../../storage/trendRepository';

export type ExportPreview = RecordCounts & {
  format: ExportFormat;
  range: DateRange;
  isExportable: boolean;
  /** null for a CSV file, and when the range has no eligible reading and no session. */
  chart: ReportChart | null;
};

async function loadReportChart(
  store: RecordStore,
  range: DateRange,
): Promise<ReportChart | null> {
  return (
    createReportChart('rmssd', await listRmssdSamples(store, range)) ??
    createReportChart('dailyMinutes', await listDailyMinutes(store, range))
  );
}

/** A null `selectedRange` selects all records, or today when there are none. */
export async function loadExportPreview(
  store: RecordStore,
  format: ExportFormat,
  selectedRange: DateRange | null,
): Promise<ExportPreview> {
  const range =
    selectedRange ??
    (await findRecordDateRange(store)) ??
    getSingleDayRange(toLocalDate(Date.now()));
  const {readingCount, sessionCount} = await countRecords(store, range);
  const isPdf = format === 'pdf';
  return {
    format,
    range,
    readingCount,
    sessionCount,
    isExportable: readingCount > 0 || (isPdf && sessionCount > 0),
    chart: isPdf ? await loadReportChart(store, range) : null,
  };
}
