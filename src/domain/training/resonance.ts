import {mean} from 'simple-statistics';
import {
  calculateMeanSwing,
  type SwingAnalysis,
} from '../breathing/analyzeSwing';
import {createPacedProtocol} from '../breathing/protocols';
import {createSessionBlock, type SessionPlan} from '../breathing/SessionPlan';
import {DEFAULT_PACE_BPM} from './trainingProgram';

export const RESONANCE_PACES_BPM = [4.5, 5, 5.5, 6, 6.5];

const BLOCK_DURATION_MINUTES = 2;
const MAX_ARTEFACT_PERCENT = 10;
// Means of equal swings over different cycle counts can differ by rounding.
const TIE_TOLERANCE_BPM = 1e-9;

export type ResonanceBlock = {
  paceBpm: number;
  meanSwingBpm: number | null;
  isFlagged: boolean;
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
  analysis: SwingAnalysis,
): ResonanceBlock {
  const cycleCount = paceBpm * BLOCK_DURATION_MINUTES;
  const hasTooManyArtefacts =
    analysis.artefactCount * 100 > MAX_ARTEFACT_PERCENT * analysis.beatCount;
  const hasTooFewCycles = analysis.cycleSwingsBpm.size < cycleCount / 2;
  return {
    paceBpm,
    meanSwingBpm: calculateMeanSwing([analysis]),
    isFlagged: hasTooManyArtefacts || hasTooFewCycles,
  };
}

// A tie goes to the pace nearest `DEFAULT_PACE_BPM`, then to the slower one.
function selectBestPace(blocks: readonly ResonanceBlock[]): number | null {
  const getSwingBpm = (block: ResonanceBlock) => block.meanSwingBpm ?? 0;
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

/** `blockAnalyses` has one entry per block of `RESONANCE_PLAN`. */
export function evaluateSweep(
  blockAnalyses: readonly SwingAnalysis[],
): SweepEvaluation {
  const blocks = RESONANCE_PACES_BPM.map((paceBpm, index) =>
    evaluateBlock(paceBpm, blockAnalyses[index]),
  );
  return {blocks, bestPaceBpm: selectBestPace(blocks)};
}
