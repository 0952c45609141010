import {mean, sampleStandardDeviation} from 'simple-statistics';

export const READINESS_LIGHTS = ['green', 'amber', 'red'] as const;
export type ReadinessLight = (typeof READINESS_LIGHTS)[number];
export type Readiness = ReadinessLight | 'none';

export const MIN_BASELINE_READING_COUNT = 5;

// Exceeds the floating-point error of the mean, so that equal values are green.
export const COMPARISON_TOLERANCE = 1e-9;

/** Bounds in `lnRmssd`. The baseline band spans `minGreenLnRmssd` to `maxBandLnRmssd`. */
type ReadinessThresholds = {
  minAmberLnRmssd: number;
  minGreenLnRmssd: number;
  maxBandLnRmssd: number;
  /** A higher value is an outlier, although it is green. */
  maxTypicalLnRmssd: number;
};

/** Returns null for fewer than `MIN_BASELINE_READING_COUNT` values. */
export function calculateReadinessThresholds(
  baselineLnRmssdValues: readonly number[],
): ReadinessThresholds | null {
  if (baselineLnRmssdValues.length < MIN_BASELINE_READING_COUNT) {
    return null;
  }
  const baselineMean = mean(baselineLnRmssdValues);
  const standardDeviation = sampleStandardDeviation(baselineLnRmssdValues);
  return {
    minAmberLnRmssd: baselineMean - 1.5 * standardDeviation,
    minGreenLnRmssd: baselineMean - 0.5 * standardDeviation,
    maxBandLnRmssd: baselineMean + 0.5 * standardDeviation,
    maxTypicalLnRmssd: baselineMean + 2 * standardDeviation,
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
  if (lnRmssd >= thresholds.minGreenLnRmssd - COMPARISON_TOLERANCE) {
    return 'green';
  }
  return lnRmssd >= thresholds.minAmberLnRmssd - COMPARISON_TOLERANCE
    ? 'amber'
    : 'red';
}
