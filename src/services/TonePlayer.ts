import type {Cue} from '../domain/breathing/Cue';

export interface Tone {
  /** Plays from the start at `volume` in [0, 1]; settles when playback ends. */
  playTone(volume: number): Promise<void>;
  /** Stops playback and frees the native player. */
  releaseTone(): void;
}

export interface TonePlayer {
  loadTone(cue: Cue): Promise<Tone>;
}
