import {type Cue, CUES} from '../../domain/breathing/Cue';
import type {HapticFeedback} from '../../services/HapticFeedback';
import type {Tone, TonePlayer} from '../../services/TonePlayer';
import type {Unsubscribe} from '../../utils/Emitter';
import {logError} from '../../utils/logError';

/** A `toneVolume` of 0 plays no tone. */
type CueOptions = {toneVolume: number; isVibrationEnabled: boolean};

/** Loads the inhale tone, plays it once and releases it. */
export function playSampleTone(tonePlayer: TonePlayer, volume: number): void {
  tonePlayer
    .loadTone('inhale')
    .then(tone => tone.playTone(volume).finally(() => tone.releaseTone()))
    .catch(logError);
}

/** Plays the tone and the vibration of a cue. An audio failure never stops a session. */
export class CuePlayer {
  private tones = new Map<Cue, Tone>();
  private endTonePlayback: Promise<void> = Promise.resolve();

  constructor(
    private readonly tonePlayer: TonePlayer,
    private readonly hapticFeedback: HapticFeedback,
  ) {}

  /** The returned function releases every tone; a playing end tone finishes first. */
  loadTones(): Unsubscribe {
    const tones = new Map<Cue, Tone>();
    this.tones = tones;
    const loading = Promise.all(
      CUES.map(cue =>
        this.tonePlayer
          .loadTone(cue)
          .then(tone => tones.set(cue, tone), logError),
      ),
    );
    return () => {
      Promise.all([loading, this.endTonePlayback]).then(() =>
        tones.forEach(tone => tone.releaseTone()),
      );
    };
  }

  playCue(cue: Cue, {toneVolume, isVibrationEnabled}: CueOptions): void {
    const tone = this.tones.get(cue);
    if (tone && toneVolume > 0) {
      const playback = tone.playTone(toneVolume).catch(logError);
      if (cue === 'completion' || cue === 'alert') {
        this.endTonePlayback = playback;
      }
    }
    if (isVibrationEnabled) {
      this.hapticFeedback.playVibration(cue);
    }
  }
}
