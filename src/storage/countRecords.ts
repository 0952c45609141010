import type {DateRange} from '../domain/time/localDate';
import type {RecordStore} from './RecordStore';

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
