import {mean, sum} from 'simple-statistics';
import {
  calculateMeanSwing,
  type CycleAnalysis,
} from '../breathing/analyzeSwing';
import {createPacedProtocol} from '../breathing/protocols';
import {createSessionBlock, type SessionPlan} from '../breathing/SessionPlan';
import {DEFAULT_PACE_BPM} from './trainingProgram';

export const RESONANCE_PACES_BPM = [4.5, 5, 5.5, 6, 6.5];

const BLOCK_DURATION_MINUTES = 2;
const MAX_ARTEFACT_PERCENT = 10;
const MIN_CONCLUSIVE_LEAD_BPM = 1;
const MIN_CONCLUSIVE_BLOCK_COUNT = 3;
// Means of equal swings over different cycle counts can differ by rounding.
const TIE_TOLERANCE_BPM = 1e-9;

export type ResonanceBlock = {
  paceBpm: number;
  meanSwingBpm: number | null;
  isFlagged: boolean;
  /** The flag is due to pauses or the background, not to the signal. */
  isInterrupted: boolean;
};

export type SweepEvaluation = {
  blocks: ResonanceBlock[];
  /** null when every block is flagged. */
  bestPaceBpm: number | null;
};

export type ResonanceResult = SweepEvaluation & {
  id: string;
  sessionId: string;
  /** The `startedAt` of the session. */
  date: string;
};

export const RESONANCE_PLAN: SessionPlan = {
  mode: 'resonance',
  protocolId: 'paced',
  paceBpm: mean(RESONANCE_PACES_BPM),
  blocks: RESONANCE_PACES_BPM.map(paceBpm =>
    createSessionBlock(createPacedProtocol(paceBpm), BLOCK_DURATION_MINUTES),
  ),
};

function evaluateBlock(
  paceBpm: number,
  cycles: readonly CycleAnalysis[],
): ResonanceBlock {
  const cycleCount = paceBpm * BLOCK_DURATION_MINUTES;
  const beatCount = sum(cycles.map(({rrRaw}) => rrRaw.length));
  const artefactCount = sum(
    cycles.map(({artefactIndexes}) => artefactIndexes.length),
  );
  const usableCount = cycles.filter(({swingBpm}) => swingBpm !== null).length;
  // `cycles` has no entry for a cycle that passed in the background.
  const pacedCount = cycles.filter(
    ({cycleIndex, interruption}) => cycleIndex > 0 && interruption !== 'clock',
  ).length;
  const clockLossCount = cycleCount - 1 - pacedCount;
  const signalLossCount = pacedCount - usableCount;

  const hasTooManyArtefacts =
    artefactCount * 100 > MAX_ARTEFACT_PERCENT * beatCount;
  const hasTooFewCycles = usableCount < cycleCount / 2;
  return {
    paceBpm,
    meanSwingBpm: calculateMeanSwing(cycles),
    isFlagged: hasTooManyArtefacts || hasTooFewCycles,
    isInterrupted:
      hasTooFewCycles &&
      !hasTooManyArtefacts &&
      clockLossCount > signalLossCount,
  };
}

function getSwingBpm({meanSwingBpm}: ResonanceBlock): number {
  return meanSwingBpm ?? 0;
}

// A tie goes to the pace nearest `DEFAULT_PACE_BPM`, then to the slower one.
function selectBestPace(blocks: readonly ResonanceBlock[]): number | null {
  const getDistanceBpm = (paceBpm: number) =>
    Math.abs(paceBpm - DEFAULT_PACE_BPM);
  const candidates = blocks.filter(block => !block.isFlagged);
  const maxSwingBpm = Math.max(...candidates.map(getSwingBpm));
  const bestPacesBpm = candidates
    .filter(block => getSwingBpm(block) >= maxSwingBpm - TIE_TOLERANCE_BPM)
    .map(block => block.paceBpm)
    .sort(
      (left, right) =>
        getDistanceBpm(left) - getDistanceBpm(right) || left - right,
    );
  return bestPacesBpm[0] ?? null;
}

/** `cycles` are those of a completed `RESONANCE_PLAN`. */
export function evaluateSweep(
  cycles: readonly CycleAnalysis[],
): SweepEvaluation {
  const blocks = RESONANCE_PACES_BPM.map((paceBpm, index) =>
    evaluateBlock(
      paceBpm,
      cycles.filter(({blockIndex}) => blockIndex === index),
    ),
  );
  return {blocks, bestPaceBpm: selectBestPace(blocks)};
}

/** Whether `blocks` supports its best pace too weakly to name it with confidence. */
export function isInconclusive(blocks: readonly ResonanceBlock[]): boolean {
  const swingsBpm = blocks
    .filter(block => !block.isFlagged)
    .map(getSwingBpm)
    .sort((left, right) => right - left);
  return (
    swingsBpm.length < MIN_CONCLUSIVE_BLOCK_COUNT ||
    swingsBpm[0] - swingsBpm[1] < MIN_CONCLUSIVE_LEAD_BPM - TIE_TOLERANCE_BPM ||
    blocks.some(block => getSwingBpm(block) > swingsBpm[0])
  );
}
