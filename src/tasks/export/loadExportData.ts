import type {ExportData} from '../../domain/export/ExportData';
import {
  type DateRange,
  getTrailingRange,
  toLocalDate,
} from '../../domain/time/localDate';
import {listTagsByRecord} from '../../storage/annotationRepository';
import {findRecordDateRange} from '../../storage/findRecordDateRange';
import {listReadingsByDate} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {listSessionsByDate} from '../../storage/sessionRepository';

/** A null selectedRange selects all records, or today when there are none. */
export async function loadExportData(
  store: RecordStore,
  selectedRange: DateRange | null,
): Promise<ExportData> {
  const range =
    selectedRange ??
    (await findRecordDateRange(store)) ??
    getTrailingRange(toLocalDate(Date.now()), 1);
  const readings = await listReadingsByDate(store, range);
  const tagsByRecordId = await listTagsByRecord(
    store,
    readings.map(({id}) => id),
  );
  return {
    range,
    readings: readings.map(reading => ({
      ...reading,
      tags: tagsByRecordId.get(reading.id) ?? {},
    })),
    sessions: await listSessionsByDate(store, range),
  };
}
