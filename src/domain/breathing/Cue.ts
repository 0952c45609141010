import type {Phase} from './getBreathingPhase';

export const PHASE_CUES = ['inhale', 'hold', 'exhale'] as const;
export const CUES = [...PHASE_CUES, 'completion', 'alert'] as const;

/** An event that has a tone and a vibration of its own. */
export type Cue = (typeof CUES)[number];

export function getPhaseCue(phase: Phase): (typeof PHASE_CUES)[number] {
  return phase === 'hold1' || phase === 'hold2' ? 'hold' : phase;
}
