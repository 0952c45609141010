import {isBaselineEligible, type ReadingSummary} from '../records/Reading';
import {type DateRange, listDates, type LocalDate} from '../time/localDate';

/** `reading` is the date's latest eligible one, which gives the date its light. */
export type DailyReading = {
  localDate: LocalDate;
  reading: ReadingSummary | null;
};

/** `readings` must be oldest first. Returns one entry per date of `range`. */
export function listDailyReadings(
  readings: readonly ReadingSummary[],
  range: DateRange,
): DailyReading[] {
  const latestByDate = new Map(
    readings
      .filter(isBaselineEligible)
      .map(reading => [reading.localDate, reading]),
  );
  return listDates(range).map(localDate => ({
    localDate,
    reading: latestByDate.get(localDate) ?? null,
  }));
}
