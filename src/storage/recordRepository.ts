import type {DateRange} from '../domain/time/localDate';
import type {RecordStore} from './RecordStore';
import type {SqlCommand} from './SqlDatabase';

export type RecordCounts = {readingCount: number; sessionCount: number};

export async function countRecords(
  store: RecordStore,
  {startDate, endDate}: DateRange,
): Promise<RecordCounts> {
  const [counts] = await store.selectRows<RecordCounts>(
    `SELECT
       (SELECT COUNT(*) FROM readings WHERE localDate BETWEEN ?1 AND ?2) AS readingCount,
       (SELECT COUNT(*) FROM sessions WHERE localDate BETWEEN ?1 AND ?2) AS sessionCount`,
    [startDate, endDate],
  );
  return counts;
}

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

/** Empties every table in one transaction and keeps the schema. */
export function deleteAllRows(store: RecordStore): Promise<void> {
  return store.writeBatch(async () => {
    const tables = await store.selectRows<{name: string}>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    return tables.map(({name}): SqlCommand => [`DELETE FROM ${name}`, []]);
  });
}
