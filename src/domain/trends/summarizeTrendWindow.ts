import {calculateMean} from '../../utils/math';
import type {ReadinessLight} from '../readiness/calculateReadiness';
import {isBaselineEligible, type ReadingSummary} from '../records/Reading';
import type {DateRange} from '../time/localDate';
import {createDateSeries, type DateSeries} from './createDateSeries';

const READINESS_SCORES = {red: 1, amber: 2, green: 3};

type MetricTrend = {mean: number | null; series: DateSeries};

export type TrendWindow = {
  rmssdMs: MetricTrend;
  hrMean: MetricTrend;
  /** In [1, 3]; null when no reading has a light. */
  meanReadinessScore: number | null;
  lightCounts: Record<ReadinessLight, number>;
  /** Why `rmssdMs` and `hrMean` have no value, or null when they have one. */
  emptyReason: 'noReadings' | 'noEligibleReadings' | null;
};

export function getNearestLight(readinessScore: number): ReadinessLight {
  const score = Math.round(readinessScore);
  if (score >= READINESS_SCORES.green) {
    return 'green';
  }
  return score === READINESS_SCORES.amber ? 'amber' : 'red';
}

/** Summarizes the eligible `readings` in `range`. Earlier ones count only in rolling means. */
export function summarizeTrendWindow(
  readings: readonly ReadingSummary[],
  range: DateRange,
): TrendWindow {
  const windowReadings = readings.filter(
    ({localDate}) => localDate >= range.startDate,
  );
  const eligibleReadings = windowReadings.filter(isBaselineEligible);
  const lights = eligibleReadings.flatMap(({readiness}) =>
    readiness === 'none' ? [] : readiness,
  );
  const lightCounts = {green: 0, amber: 0, red: 0};
  lights.forEach(light => lightCounts[light]++);

  function summarizeMetric(field: 'rmssdMs' | 'hrMean'): MetricTrend {
    const samples = readings
      .filter(isBaselineEligible)
      .map(reading => ({localDate: reading.localDate, value: reading[field]}));
    return {
      mean: calculateMean(eligibleReadings.map(reading => reading[field])),
      series: createDateSeries(samples, range),
    };
  }

  const emptyReason =
    windowReadings.length > 0 ? 'noEligibleReadings' : 'noReadings';
  return {
    rmssdMs: summarizeMetric('rmssdMs'),
    hrMean: summarizeMetric('hrMean'),
    meanReadinessScore: calculateMean(
      lights.map(light => READINESS_SCORES[light]),
    ),
    lightCounts,
    emptyReason: eligibleReadings.length > 0 ? null : emptyReason,
  };
}
