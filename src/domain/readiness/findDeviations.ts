import {mean, sampleStandardDeviation} from 'simple-statistics';
import type {ReadingSummary} from '../records/Reading';
import {
  calculateReadinessThresholds,
  COMPARISON_TOLERANCE,
} from './calculateReadiness';

const ELEVATED_SD_COUNT = 1.5;
const MIN_ELEVATION_BPM = 5;
const REST_CONFIRMATION_ELEVATION_BPM = 10;

/** The differences from the baseline that the readiness light does not show. */
export type ReadingDeviations = {
  baselineMeanHeartRateBpm: number;
  isHeartRateElevated: boolean;
  isRmssdHighOutlier: boolean;
  requiresRestConfirmation: boolean;
};

/** Returns null for a poor `reading`, or a `baseline` that gives no light. */
export function findDeviations(
  reading: ReadingSummary,
  baseline: readonly ReadingSummary[],
): ReadingDeviations | null {
  const thresholds = calculateReadinessThresholds(
    baseline.map(({lnRmssd}) => lnRmssd),
  );
  if (!thresholds || reading.qualityGrade === 'poor') {
    return null;
  }
  const heartRatesBpm = baseline.map(({hrMean}) => hrMean);
  const baselineMeanHeartRateBpm = mean(heartRatesBpm);
  const elevationBpm = reading.hrMean - baselineMeanHeartRateBpm;
  const maxElevationBpm = Math.max(
    ELEVATED_SD_COUNT * sampleStandardDeviation(heartRatesBpm),
    MIN_ELEVATION_BPM,
  );
  return {
    baselineMeanHeartRateBpm,
    isHeartRateElevated: elevationBpm > maxElevationBpm,
    isRmssdHighOutlier:
      reading.lnRmssd > thresholds.maxTypicalLnRmssd + COMPARISON_TOLERANCE,
    requiresRestConfirmation: elevationBpm >= REST_CONFIRMATION_ELEVATION_BPM,
  };
}
