import type {Cue} from '../domain/breathing/Cue';

export interface HapticFeedback {
  playVibration(cue: Cue): void;
}
