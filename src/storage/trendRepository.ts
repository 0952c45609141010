import {BASELINE_ELIGIBLE_SQL} from '../domain/records/Reading';
import type {DateRange} from '../domain/time/localDate';
import type {HourTotal, TagTotal} from '../domain/trends/compareRmssdGroups';
import type {DatedValue} from '../domain/trends/createDateSeries';
import type {RecordStore} from './RecordStore';

export function listHourTotals(store: RecordStore): Promise<HourTotal[]> {
  return store.selectRows(
    `SELECT localHour, COUNT(*) AS readingCount, SUM(rmssdMs) AS rmssdSumMs
     FROM readings
     WHERE ${BASELINE_ELIGIBLE_SQL}
     GROUP BY localHour`,
  );
}

export function listTagTotals(store: RecordStore): Promise<TagTotal[]> {
  return store.selectRows(
    `SELECT kind, value, COUNT(*) AS readingCount, SUM(rmssdMs) AS rmssdSumMs
     FROM tags JOIN readings ON readings.id = tags.recordId
     WHERE ${BASELINE_ELIGIBLE_SQL}
     GROUP BY kind, value`,
  );
}

export async function hasTaggedReading(store: RecordStore): Promise<boolean> {
  const row = await store.selectFirstRow(
    "SELECT id FROM tags WHERE recordType = 'reading' LIMIT 1",
  );
  return row !== null;
}

export async function countReadings(store: RecordStore): Promise<number> {
  const [{readingCount}] = await store.selectRows<{readingCount: number}>(
    'SELECT COUNT(*) AS readingCount FROM readings',
  );
  return readingCount;
}

export function listRmssdSamples(
  store: RecordStore,
  {startDate, endDate}: DateRange,
): Promise<DatedValue[]> {
  return store.selectRows(
    `SELECT localDate, rmssdMs AS value
     FROM readings
     WHERE localDate BETWEEN ? AND ? AND ${BASELINE_ELIGIBLE_SQL}
     ORDER BY localDate`,
    [startDate, endDate],
  );
}

export function listDailyMinutes(
  store: RecordStore,
  {startDate, endDate}: DateRange,
): Promise<DatedValue[]> {
  return store.selectRows(
    `SELECT localDate, SUM(durationSec) / 60.0 AS value
     FROM sessions
     WHERE localDate BETWEEN ? AND ?
     GROUP BY localDate
     ORDER BY localDate`,
    [startDate, endDate],
  );
}
