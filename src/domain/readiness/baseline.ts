import {isBaselineEligible, type ReadingSummary} from '../records/Reading';
import {calculateReadinessThresholds} from './calculateReadiness';

export const BASELINE_WINDOW_MS = 30 * 24 * 60 * 60 * 1000;

/** The mean ± 0.5 SD of `lnRmssd`, as RMSSD. */
export type RmssdBand = {lowMs: number; highMs: number};

/** Returns the eligible `candidates` of the 30 × 24 h before `epochMs`. */
export function selectBaseline(
  candidates: readonly ReadingSummary[],
  epochMs: number,
): ReadingSummary[] {
  return candidates.filter(candidate => {
    const ageMs = epochMs - candidate.startedAtEpochMs;
    return (
      isBaselineEligible(candidate) && ageMs > 0 && ageMs <= BASELINE_WINDOW_MS
    );
  });
}

/** Returns null for fewer than `MIN_BASELINE_READING_COUNT` readings. */
export function calculateRmssdBand(
  baseline: readonly ReadingSummary[],
): RmssdBand | null {
  const thresholds = calculateReadinessThresholds(
    baseline.map(({lnRmssd}) => lnRmssd),
  );
  return (
    thresholds && {
      lowMs: Math.exp(thresholds.minGreenLnRmssd),
      highMs: Math.exp(thresholds.maxBandLnRmssd),
    }
  );
}
