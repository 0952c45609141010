import type {Readiness} from '../domain/readiness/calculateReadiness';
import type {
  Reading,
  ReadingSeries,
  ReadingSummary,
} from '../domain/records/Reading';
import {READING_SERIES_SCHEMA} from '../domain/records/recordSchemas';
import type {DateRange, LocalDate} from '../domain/time/localDate';
import {parseStoredJson} from '../utils/parseStoredJson';
import type {RecordStore} from './RecordStore';
import {
  createUpsertCommand,
  type SqlCommand,
  type SqlRow,
  type SqlValue,
} from './SqlDatabase';

const EMPTY_SERIES: ReadingSeries = {
  rrRaw: [],
  rrClean: [],
  gapIndexes: [],
  artefactIndexes: [],
};

type ReadingRow = SqlRow<ReadingSummary>;

/** `clauses` is the SQL after FROM; the table has the alias `record`. */
export async function selectReadings(
  store: RecordStore,
  clauses: string,
  params: SqlValue[] = [],
): Promise<ReadingSummary[]> {
  const rows = await store.selectRows<ReadingRow>(
    `SELECT * FROM readings AS record ${clauses}`,
    params,
  );
  return rows.map(row => ({
    ...row,
    shortened: row.shortened === 1,
    isExcludedFromBaseline: row.isExcludedFromBaseline === 1,
  }));
}

export async function findReadingSummary(
  store: RecordStore,
  id: string,
): Promise<ReadingSummary | null> {
  const readings = await selectReadings(store, 'WHERE id = ?', [id]);
  return readings[0] ?? null;
}

/** A missing or invalid series becomes `EMPTY_SERIES`, so that the summary stays readable. */
export async function findReading(
  store: RecordStore,
  id: string,
): Promise<Reading | null> {
  const summary = await findReadingSummary(store, id);
  const seriesRow = await store.selectFirstRow<{seriesJson: string}>(
    'SELECT seriesJson FROM readingSeries WHERE readingId = ?',
    [id],
  );
  const series = parseStoredJson(READING_SERIES_SCHEMA, seriesRow?.seriesJson);
  return summary ? {...summary, ...(series ?? EMPTY_SERIES)} : null;
}

/** Ignores readings dated after `maxDate`. */
export async function findLatestReading(
  store: RecordStore,
  maxDate: LocalDate,
): Promise<ReadingSummary | null> {
  const readings = await selectReadings(
    store,
    'INDEXED BY readingsByTime WHERE localDate <= ? ORDER BY startedAtEpochMs DESC LIMIT 1',
    [maxDate],
  );
  return readings[0] ?? null;
}

/** Returns the oldest reading first. */
export function listReadingsByDate(
  store: RecordStore,
  {startDate, endDate}: DateRange,
): Promise<ReadingSummary[]> {
  return selectReadings(
    store,
    'WHERE localDate BETWEEN ? AND ? ORDER BY startedAtEpochMs',
    [startDate, endDate],
  );
}

/** Both bounds are inclusive. */
export function listReadingsByTime(
  store: RecordStore,
  startEpochMs: number,
  endEpochMs: number,
): Promise<ReadingSummary[]> {
  return selectReadings(store, 'WHERE startedAtEpochMs BETWEEN ? AND ?', [
    startEpochMs,
    endEpochMs,
  ]);
}

export function createSaveReadingCommands(reading: Reading): SqlCommand[] {
  const {rrRaw, rrClean, gapIndexes, artefactIndexes, ...summary} = reading;
  const series: ReadingSeries = {rrRaw, rrClean, gapIndexes, artefactIndexes};
  return [
    createUpsertCommand('readings', summary),
    createUpsertCommand('readingSeries', {
      readingId: reading.id,
      seriesJson: JSON.stringify(series),
    }),
  ];
}

export function createSetReadinessCommand(
  id: string,
  readiness: Readiness,
): SqlCommand {
  return ['UPDATE readings SET readiness = ? WHERE id = ?', [readiness, id]];
}

export function createSetExclusionCommand(
  id: string,
  isExcludedFromBaseline: boolean,
): SqlCommand {
  return [
    'UPDATE readings SET isExcludedFromBaseline = ? WHERE id = ?',
    [Number(isExcludedFromBaseline), id],
  ];
}

export function createDeleteReadingCommands(id: string): SqlCommand[] {
  return [
    ['DELETE FROM readings WHERE id = ?', [id]],
    ['DELETE FROM readingSeries WHERE readingId = ?', [id]],
  ];
}
