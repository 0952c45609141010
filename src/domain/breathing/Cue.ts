import type {Phase} from './getBreathingPhase';

export const CUES = ['inhale', 'hold', 'exhale', 'completion'] as const;

/** An event that has a tone and a vibration of its own. */
export type Cue = (typeof CUES)[number];

export function getPhaseCue(phase: Phase): Exclude<Cue, 'completion'> {
  return phase === 'hold1' || phase === 'hold2' ? 'hold' : phase;
}
