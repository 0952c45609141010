import {calculateMean} from '../../utils/math';
import {
  addLocalDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

const MAX_POINT_COUNT = 92;
export const ROLLING_MEAN_DAY_COUNT = 7;

export type DatedValue = {localDate: LocalDate; value: number};

export type DateSeries = {
  /** The number of consecutive dates that each point covers. */
  daysPerPoint: number;
  points: {
    localDate: LocalDate;
    /** The mean of the point's samples, or null for a gap. */
    value: number | null;
    /** The mean of the `ROLLING_MEAN_DAY_COUNT` dates that end with the point. */
    rollingMean: number | null;
  }[];
};

/** Samples before `startDate` count only in `rollingMean`. */
export function createDateSeries(
  samples: readonly DatedValue[],
  {startDate, endDate}: DateRange,
): DateSeries {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const daysPerPoint = Math.ceil(dayCount / MAX_POINT_COUNT);
  const indexedSamples = samples.map(({localDate, value}) => ({
    dayIndex: countDaysBetween(startDate, localDate),
    value,
  }));
  const calculateRangeMean = (startIndex: number, endIndex: number) =>
    calculateMean(
      indexedSamples
        .filter(({dayIndex}) => dayIndex >= startIndex && dayIndex < endIndex)
        .map(({value}) => value),
    );

  const points: DateSeries['points'] = [];
  for (let startIndex = 0; startIndex < dayCount; startIndex += daysPerPoint) {
    const endIndex = Math.min(startIndex + daysPerPoint, dayCount);
    points.push({
      localDate: addLocalDays(startDate, startIndex),
      value: calculateRangeMean(startIndex, endIndex),
      rollingMean: calculateRangeMean(
        endIndex - ROLLING_MEAN_DAY_COUNT,
        endIndex,
      ),
    });
  }
  return {daysPerPoint, points};
}
