import {calculateMean} from '../../utils/math';
import type {ReadinessLight} from '../readiness/calculateReadiness';
import {isBaselineEligible, type ReadingSummary} from '../records/Reading';
import type {DateRange} from '../time/localDate';
import {
  createDateSeries,
  type DatedValue,
  type DateSeries,
} from './createDateSeries';

const READINESS_SCORES = {red: 1, amber: 2, green: 3};

type MetricTrend = {mean: number | null; series: DateSeries};

export type TrendWindow = {
  rmssdMs: MetricTrend;
  hrMean: MetricTrend;
  /** The values are readiness scores in [1, 3]. */
  readiness: MetricTrend;
  lightCounts: Record<ReadinessLight, number>;
};

export function getNearestLight(readinessScore: number): ReadinessLight {
  const score = Math.round(readinessScore);
  if (score >= READINESS_SCORES.green) {
    return 'green';
  }
  return score === READINESS_SCORES.amber ? 'amber' : 'red';
}

/** Summarizes the good and fair readings, all of which must lie within `range`. */
export function summarizeTrendWindow(
  readings: readonly ReadingSummary[],
  range: DateRange,
): TrendWindow {
  const rmssdSamples: DatedValue[] = [];
  const heartRateSamples: DatedValue[] = [];
  const readinessSamples: DatedValue[] = [];
  const lightCounts = {green: 0, amber: 0, red: 0};
  for (const {localDate, rmssdMs, hrMean, readiness} of readings.filter(
    isBaselineEligible,
  )) {
    rmssdSamples.push({localDate, value: rmssdMs});
    heartRateSamples.push({localDate, value: hrMean});
    if (readiness !== 'none') {
      readinessSamples.push({localDate, value: READINESS_SCORES[readiness]});
      lightCounts[readiness]++;
    }
  }

  const summarizeSamples = (samples: DatedValue[]): MetricTrend => ({
    mean: calculateMean(samples.map(({value}) => value)),
    series: createDateSeries(samples, range),
  });
  return {
    rmssdMs: summarizeSamples(rmssdSamples),
    hrMean: summarizeSamples(heartRateSamples),
    readiness: summarizeSamples(readinessSamples),
    lightCounts,
  };
}
