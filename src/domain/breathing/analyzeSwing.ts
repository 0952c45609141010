import {max, min, sum} from 'simple-statistics';
import {calculateMean} from '../../utils/math';
import {correctArtefacts} from '../hrv/correctArtefacts';
import {toHeartRateBpm} from '../hrv/toHeartRateBpm';

const MIN_COVERAGE_PERCENT = 70;

/** One pacer cycle, with the raw RR intervals whose packets arrived in it. */
export type PacedCycle = {
  blockIndex: number;
  /** 0 for the first cycle of a block. */
  cycleIndex: number;
  /** The part of the cycle that lies within the session. */
  durationMs: number;
  rrRaw: number[];
  /** 'clock' is a pause, the background or Stop. */
  interruption: 'clock' | 'signal' | null;
};

export type CycleAnalysis = PacedCycle & {
  /** Indexes into `rrRaw`. */
  artefactIndexes: number[];
  /** The sum of the intervals that are not artefacts. */
  acceptedMs: number;
  /** Maximum minus minimum heart rate; null for an unusable cycle. */
  swingBpm: number | null;
};

/** Missing and interpolated beats flatten the heart rate, and so understate the swing. */
export function hasSufficientCoverage(
  acceptedMs: number,
  durationMs: number,
): boolean {
  return acceptedMs * 100 >= MIN_COVERAGE_PERCENT * durationMs;
}

/** Corrects the beats of consecutive `cycles` as one series, then analyzes each cycle. */
export function analyzeSwing(cycles: readonly PacedCycle[]): CycleAnalysis[] {
  const rrRaw = cycles.flatMap(cycle => cycle.rrRaw);
  const correction = correctArtefacts(rrRaw);
  const artefactIndexSet = new Set(correction?.artefactIndexes ?? rrRaw.keys());
  const heartRatesBpm = correction?.rrClean.map(toHeartRateBpm) ?? [];

  let endIndex = 0;
  return cycles.map(cycle => {
    const startIndex = endIndex;
    endIndex += cycle.rrRaw.length;
    const isArtefact = (index: number) =>
      artefactIndexSet.has(startIndex + index);
    const acceptedMs = sum(
      cycle.rrRaw.filter((_, index) => !isArtefact(index)),
    );
    const isUsable =
      cycle.cycleIndex > 0 &&
      cycle.interruption === null &&
      hasSufficientCoverage(acceptedMs, cycle.durationMs);
    const cycleRatesBpm = heartRatesBpm.slice(startIndex, endIndex);
    return {
      ...cycle,
      artefactIndexes: [...cycle.rrRaw.keys()].filter(isArtefact),
      acceptedMs,
      swingBpm: isUsable ? max(cycleRatesBpm) - min(cycleRatesBpm) : null,
    };
  });
}

/** Returns null when `cycles` has no usable cycle. */
export function calculateMeanSwing(
  cycles: readonly CycleAnalysis[],
): number | null {
  return calculateMean(cycles.flatMap(({swingBpm}) => swingBpm ?? []));
}
