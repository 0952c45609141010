import type {DateRange} from '../domain/time/localDate';
import type {RecordStore} from './RecordStore';

/** Returns the range that covers every reading and session, or null without records. */
export async function findRecordDateRange(
  store: RecordStore,
): Promise<DateRange | null> {
  // SQLite answers MIN or MAX from an index only when it is the sole aggregate.
  const range = await store.selectFirstRow<
    DateRange | {startDate: null; endDate: null}
  >(
    `SELECT MIN(localDate) AS startDate, MAX(localDate) AS endDate FROM (
       SELECT MIN(localDate) AS localDate FROM readings
       UNION ALL SELECT MAX(localDate) FROM readings
       UNION ALL SELECT MIN(localDate) FROM sessions
       UNION ALL SELECT MAX(localDate) FROM sessions
     )`,
  );
  return range && range.startDate !== null ? range : null;
}
