import {calculateMean} from '../../utils/math';
import {
  addLocalDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

const MAX_POINT_COUNT = 92;

export type DatedValue = {localDate: LocalDate; value: number};

export type DateSeries = {
  /** The number of consecutive dates that each point covers. */
  daysPerPoint: number;
  /** `value` is the mean of the point's samples, or null for a gap. */
  points: {localDate: LocalDate; value: number | null}[];
};

/** Every sample must lie within the range. */
export function createDateSeries(
  samples: readonly DatedValue[],
  {startDate, endDate}: DateRange,
): DateSeries {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const daysPerPoint = Math.ceil(dayCount / MAX_POINT_COUNT);
  const buckets = Array.from(
    {length: Math.ceil(dayCount / daysPerPoint)},
    (): number[] => [],
  );
  for (const {localDate, value} of samples) {
    const dayIndex = countDaysBetween(startDate, localDate);
    buckets[Math.floor(dayIndex / daysPerPoint)].push(value);
  }
  return {
    daysPerPoint,
    points: buckets.map((values, index) => ({
      localDate: addLocalDays(startDate, index * daysPerPoint),
      value: calculateMean(values),
    })),
  };
}
