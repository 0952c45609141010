import type {RecordCursor} from '../domain/settings/Settings';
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

export async function listTableNames(store: RecordStore): Promise<string[]> {
  const rows = await store.selectRows<{name: string}>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  return rows.map(({name}) => name);
}

export async function listRecordIds(store: RecordStore): Promise<Set<string>> {
  const rows = await store.selectRows<{id: string}>(
    'SELECT id FROM readings UNION ALL SELECT id FROM sessions',
  );
  return new Set(rows.map(({id}) => id));
}

export async function loadRecordCursor(
  store: RecordStore,
): Promise<RecordCursor> {
  const [cursor] = await store.selectRows<RecordCursor>(
    `SELECT
       (SELECT IFNULL(MAX(rowid), 0) FROM readings) AS readingRowId,
       (SELECT IFNULL(MAX(rowid), 0) FROM sessions) AS sessionRowId`,
  );
  return cursor;
}

/** Whether at least `minCount` records were inserted after `cursor`. */
export async function hasRecordsAfter(
  store: RecordStore,
  cursor: RecordCursor,
  minCount: number,
): Promise<boolean> {
  const row = await store.selectFirstRow(
    `SELECT id FROM readings WHERE rowid > ?
     UNION ALL SELECT id FROM sessions WHERE rowid > ?
     LIMIT 1 OFFSET ?`,
    [cursor.readingRowId, cursor.sessionRowId, minCount - 1],
  );
  return row !== null;
}

/** Empties every table in one transaction and keeps the schema. */
export function deleteAllRows(store: RecordStore): Promise<void> {
  return store.writeBatch(async () => {
    const tableNames = await listTableNames(store);
    return tableNames.map((name): SqlCommand => [`DELETE FROM ${name}`, []]);
  });
}
