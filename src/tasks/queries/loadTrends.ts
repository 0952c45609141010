import {
  calculateRmssdBand,
  type RmssdBand,
  selectBaseline,
} from '../../domain/readiness/baseline';
import {
  getSingleDayRange,
  getTrailingRange,
  type LocalDate,
} from '../../domain/time/localDate';
import {
  compareTags,
  compareTimesOfDay,
  type TagComparison,
  type TimeOfDayComparison,
} from '../../domain/trends/compareRmssdGroups';
import {ROLLING_MEAN_DAY_COUNT} from '../../domain/trends/createDateSeries';
import {
  type DailyReading,
  listDailyReadings,
} from '../../domain/trends/listDailyReadings';
import {
  summarizeTrendWindow,
  type TrendWindow,
} from '../../domain/trends/summarizeTrendWindow';
import {listReadingsByDate} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {
  countReadings,
  hasTaggedReading,
  listHourTotals,
  listTagTotals,
} from '../../storage/trendRepository';

export const WINDOW_DAY_COUNTS = [7, 30] as const;
export type WindowDayCount = (typeof WINDOW_DAY_COUNTS)[number];

export const YEAR_DAY_COUNT = 365;
export const PERIOD_DAY_COUNTS = [
  ...WINDOW_DAY_COUNTS,
  YEAR_DAY_COUNT,
] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

export type Trends = {
  /** Includes poor and excluded readings. */
  readingCount: number;
  /** The windows of the two averages. */
  windows: Record<WindowDayCount, TrendWindow>;
  /** The window of the charts. */
  period: TrendWindow;
  /** The dates of `period`; null for a year. */
  dailyReadings: DailyReading[] | null;
  /** The band of today's reading, or of one that would start now. */
  todayBand: RmssdBand | null;
  timesOfDay: TimeOfDayComparison;
  tags: TagComparison;
  hasTaggedReading: boolean;
};

export async function loadTrends(
  store: RecordStore,
  today: LocalDate,
  periodDayCount: PeriodDayCount,
): Promise<Trends> {
  const loadedDayCount =
    Math.max(periodDayCount, ...WINDOW_DAY_COUNTS) + ROLLING_MEAN_DAY_COUNT;
  const readings = await listReadingsByDate(
    store,
    getTrailingRange(today, loadedDayCount),
  );
  const summarizeDays = (dayCount: number) =>
    summarizeTrendWindow(readings, getTrailingRange(today, dayCount));
  const windows = {7: summarizeDays(7), 30: summarizeDays(30)};
  const isYear = periodDayCount === YEAR_DAY_COUNT;
  const [{reading: todayReading}] = listDailyReadings(
    readings,
    getSingleDayRange(today),
  );
  const hourTotals = await listHourTotals(store);
  return {
    readingCount: await countReadings(store),
    windows,
    period: isYear ? summarizeDays(periodDayCount) : windows[periodDayCount],
    dailyReadings: isYear
      ? null
      : listDailyReadings(readings, getTrailingRange(today, periodDayCount)),
    todayBand: calculateRmssdBand(
      selectBaseline(readings, todayReading?.startedAtEpochMs ?? Date.now()),
    ),
    timesOfDay: compareTimesOfDay(hourTotals),
    tags: compareTags(await listTagTotals(store), hourTotals),
    hasTaggedReading: await hasTaggedReading(store),
  };
}
