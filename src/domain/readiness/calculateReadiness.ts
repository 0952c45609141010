import {mean, sampleStandardDeviation} from 'simple-statistics';

export type ReadinessLight = 'green' | 'amber' | 'red';
export type Readiness = ReadinessLight | 'none';

export const MIN_BASELINE_READING_COUNT = 5;

// Absorbs rounding in the mean, so that identical readings are green.
const COMPARISON_TOLERANCE = 1e-9;

/** Bounds in lnRmssd. The baseline band spans greenMin to bandMax. */
type ReadinessThresholds = {
  amberMin: number;
  greenMin: number;
  bandMax: number;
};

/** Returns null for fewer than MIN_BASELINE_READING_COUNT values. */
export function calculateReadinessThresholds(
  baselineLnRmssdValues: readonly number[],
): ReadinessThresholds | null {
  if (baselineLnRmssdValues.length < MIN_BASELINE_READING_COUNT) {
    return null;
  }
  const baselineMean = mean(baselineLnRmssdValues);
  const standardDeviation = sampleStandardDeviation(baselineLnRmssdValues);
  return {
    amberMin: baselineMean - 1.5 * standardDeviation,
    greenMin: baselineMean - 0.5 * standardDeviation,
    bandMax: baselineMean + 0.5 * standardDeviation,
  };
}

export function calculateReadiness(
  lnRmssd: number,
  baselineLnRmssdValues: readonly number[],
): Readiness {
  const thresholds = calculateReadinessThresholds(baselineLnRmssdValues);
  if (!thresholds) {
    return 'none';
  }
  if (lnRmssd >= thresholds.greenMin - COMPARISON_TOLERANCE) {
    return 'green';
  }
  return lnRmssd >= thresholds.amberMin - COMPARISON_TOLERANCE
    ? 'amber'
    : 'red';
}
