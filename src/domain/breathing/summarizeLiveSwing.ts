import {sum} from 'simple-statistics';
import {type CycleAnalysis, hasSufficientCoverage} from './analyzeSwing';

const POOR_SIGNAL_CYCLE_COUNT = 2;

export type LiveSwing = {
  /** The swing of the last complete cycle; null when that cycle is unusable. */
  swingBpm: number | null;
  /** The last two uninterrupted cycles lack coverage. */
  isSignalPoor: boolean;
  /** The intervals of the heart-rate curve. */
  rrRaw: number[];
  /** `rrRaw` with null for each beat that the curve omits. */
  rrAccepted: (number | null)[];
};

// In a cycle with many artefacts, the accepted beats are unreliable too.
function listAcceptedIntervals({
  rrRaw,
  artefactIndexes,
  acceptedMs,
}: CycleAnalysis): (number | null)[] {
  const isCycleAccepted = hasSufficientCoverage(acceptedMs, sum(rrRaw));
  return rrRaw.map((rrMs, index) =>
    isCycleAccepted && !artefactIndexes.includes(index) ? rrMs : null,
  );
}

/** The last of `cycles` is in progress. The curve has at most `curveBeatCount` beats. */
export function summarizeLiveSwing(
  cycles: readonly CycleAnalysis[],
  curveBeatCount: number,
): LiveSwing {
  const completedCycles = cycles.slice(0, -1);
  const poorCycles = completedCycles
    .filter(({interruption}) => interruption === null)
    .slice(-POOR_SIGNAL_CYCLE_COUNT)
    .filter(
      ({acceptedMs, durationMs}) =>
        !hasSufficientCoverage(acceptedMs, durationMs),
    );
  const rrRaw = cycles.flatMap(cycle => cycle.rrRaw);
  const curveStartIndex = Math.max(rrRaw.length - curveBeatCount, 0);
  return {
    swingBpm: completedCycles.at(-1)?.swingBpm ?? null,
    isSignalPoor: poorCycles.length === POOR_SIGNAL_CYCLE_COUNT,
    rrRaw: rrRaw.slice(curveStartIndex),
    rrAccepted: cycles.flatMap(listAcceptedIntervals).slice(curveStartIndex),
  };
}
