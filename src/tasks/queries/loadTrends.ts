import {getTrailingRange, type LocalDate} from '../../domain/time/localDate';
import {
  compareTags,
  compareTimesOfDay,
  type TagComparison,
  type TimeOfDayComparison,
} from '../../domain/trends/compareRmssdGroups';
import {
  summarizeTrendWindow,
  type TrendWindow,
} from '../../domain/trends/summarizeTrendWindow';
import {listReadingsByDate} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {
  countReadings,
  listHourTotals,
  listTagTotals,
} from '../../storage/trendRepository';

export const WINDOW_DAY_COUNTS = [7, 30] as const;
export type WindowDayCount = (typeof WINDOW_DAY_COUNTS)[number];

export type Trends = {
  /** Includes poor readings. */
  readingCount: number;
  windows: Record<WindowDayCount, TrendWindow>;
  timesOfDay: TimeOfDayComparison;
  tags: TagComparison;
};

export async function loadTrends(
  store: RecordStore,
  today: LocalDate,
): Promise<Trends> {
  async function loadWindow(dayCount: WindowDayCount): Promise<TrendWindow> {
    const range = getTrailingRange(today, dayCount);
    return summarizeTrendWindow(await listReadingsByDate(store, range), range);
  }

  const hourTotals = await listHourTotals(store);
  return {
    readingCount: await countReadings(store),
    windows: {7: await loadWindow(7), 30: await loadWindow(30)},
    timesOfDay: compareTimesOfDay(hourTotals),
    tags: compareTags(await listTagTotals(store), hourTotals),
  };
}
