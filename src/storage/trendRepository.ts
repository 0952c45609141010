import type {DateRange} from '../domain/time/localDate';
import type {HourTotal, TagTotal} from '../domain/trends/compareRmssdGroups';
import type {DatedValue} from '../domain/trends/createDateSeries';
import type {RecordStore} from './RecordStore';

export function listHourTotals(store: RecordStore): Promise<HourTotal[]> {
  return store.selectRows(
    `SELECT localHour, COUNT(*) AS readingCount, SUM(rmssdMs) AS rmssdSumMs
     FROM readings
     WHERE qualityGrade != 'poor'
     GROUP BY localHour`,
  );
}

export function listTagTotals(store: RecordStore): Promise<TagTotal[]> {
  return store.selectRows(
    `SELECT kind, value, COUNT(*) AS readingCount, SUM(rmssdMs) AS rmssdSumMs
     FROM tags JOIN readings ON readings.id = tags.recordId
     WHERE qualityGrade != 'poor'
     GROUP BY kind, value`,
  );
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
     WHERE localDate BETWEEN ? AND ? AND qualityGrade != 'poor'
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
