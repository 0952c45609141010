import type {HourTotal, TagTotal} from '../domain/trends/compareRmssdGroups';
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
