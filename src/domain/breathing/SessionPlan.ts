import {sum} from 'simple-statistics';
import {clamp} from '../../utils/math';
import type {Session, SessionMode} from '../records/Session';
import {
  type BreathingPhase,
  extendToExhaleEnd,
  getBreathingPhase,
} from './getBreathingPhase';
import {
  BUILT_IN_PROTOCOLS,
  type BuiltInProtocolId,
  createPacedProtocol,
  getCycleSec,
  type Protocol,
} from './protocols';

export const MIN_SESSION_DURATION_MINUTES = 1;
export const MAX_SESSION_DURATION_MINUTES = 30;

type SessionBlock = {protocol: Protocol; durationMs: number};

/** `blocks` has five entries when `mode` is 'resonance', else one. */
export type SessionPlan = Pick<Session, 'mode' | 'protocolId' | 'paceBpm'> & {
  blocks: SessionBlock[];
};

/** `cycleIndex` restarts at 0 in each block. */
export type PacerPosition = BreathingPhase & {blockIndex: number};

export function createSessionBlock(
  protocol: Protocol,
  durationMin: number,
): SessionBlock {
  return {
    protocol,
    durationMs: extendToExhaleEnd(protocol, durationMin * 60_000),
  };
}

export function createProtocolPlan(
  protocolId: BuiltInProtocolId,
  durationMin: number,
): SessionPlan {
  const protocol = BUILT_IN_PROTOCOLS[protocolId];
  return {
    mode: 'free',
    protocolId,
    paceBpm: 60 / getCycleSec(protocol),
    blocks: [createSessionBlock(protocol, durationMin)],
  };
}

export function createPacedPlan(
  mode: SessionMode,
  paceBpm: number,
  durationMin: number,
): SessionPlan {
  return {
    mode,
    protocolId: 'paced',
    paceBpm,
    blocks: [createSessionBlock(createPacedProtocol(paceBpm), durationMin)],
  };
}

export function getPlanDurationMs({blocks}: SessionPlan): number {
  return sum(blocks.map(({durationMs}) => durationMs));
}

/** A block can end during the final hold of its last cycle, which shortens that cycle. */
export function getCycleDurationMs(
  {protocol, durationMs}: SessionBlock,
  cycleIndex: number,
): number {
  const cycleMs = getCycleSec(protocol) * 1000;
  return Math.min(cycleMs, durationMs - cycleIndex * cycleMs);
}

/** At or after the plan's end, returns the position of its last millisecond. */
export function getPacerPosition(
  {blocks}: SessionPlan,
  elapsedMs: number,
): PacerPosition {
  let blockIndex = 0;
  let blockElapsedMs = elapsedMs;
  while (
    blockIndex < blocks.length - 1 &&
    blockElapsedMs >= blocks[blockIndex].durationMs
  ) {
    blockElapsedMs -= blocks[blockIndex].durationMs;
    blockIndex++;
  }
  const {protocol, durationMs} = blocks[blockIndex];
  return {
    blockIndex,
    ...getBreathingPhase(protocol, Math.min(blockElapsedMs, durationMs - 1)),
  };
}

/** A breath is complete at the end of its exhale. */
export function countCompletedBreaths(
  {blocks}: SessionPlan,
  elapsedMs: number,
): number {
  let breathCount = 0;
  let blockStartMs = 0;
  for (const {protocol, durationMs} of blocks) {
    const {phase, cycleIndex} = getBreathingPhase(
      protocol,
      clamp(elapsedMs - blockStartMs, 0, durationMs),
    );
    breathCount += phase === 'hold2' ? cycleIndex + 1 : cycleIndex;
    blockStartMs += durationMs;
  }
  return breathCount;
}
