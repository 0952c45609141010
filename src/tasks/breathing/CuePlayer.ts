import {type Cue, CUES} from '../../domain/breathing/Cue';
import type {HapticFeedback} from '../../services/HapticFeedback';
import type {Tone, TonePlayer} from '../../services/TonePlayer';
import {logError} from '../../utils/logError';

/** A `toneVolume` of 0 plays no tone. */
type CueOptions = {toneVolume: number; isVibrationEnabled: boolean};

/** Plays one tone and releases it: iOS replays a loaded tone after an interruption. */
export function playSampleTone(tonePlayer: TonePlayer, volume: number): void {
  tonePlayer
    .loadTone('inhale')
    .then(tone => tone.playTone(volume).finally(() => tone.releaseTone()))
    .catch(logError);
}

/** Plays the tone and the vibration of a cue. An audio failure never stops a session. */
export class CuePlayer {
  private readonly tones = new Map<Cue, Tone>();
  private completionPlayback: Promise<void> = Promise.resolve();
  private isDisposed = false;

  constructor(
    private readonly tonePlayer: TonePlayer,
    private readonly hapticFeedback: HapticFeedback,
  ) {}

  loadTones(): void {
    this.isDisposed = false;
    for (const cue of CUES) {
      this.loadTone(cue).catch(logError);
    }
  }

  playCue(cue: Cue, {toneVolume, isVibrationEnabled}: CueOptions): void {
    const tone = this.tones.get(cue);
    if (tone && toneVolume > 0) {
      const playback = tone.playTone(toneVolume).catch(logError);
      if (cue === 'completion') {
        this.completionPlayback = playback;
      }
    }
    if (isVibrationEnabled) {
      this.hapticFeedback.playVibration(cue);
    }
  }

  /** Releases every tone; a playing completion tone ends first. */
  dispose(): void {
    this.isDisposed = true;
    for (const [cue, tone] of this.tones) {
      if (cue === 'completion') {
        this.completionPlayback.then(() => tone.releaseTone());
      } else {
        tone.releaseTone();
      }
    }
    this.tones.clear();
  }

  private async loadTone(cue: Cue): Promise<void> {
    const tone = await this.tonePlayer.loadTone(cue);
    if (this.isDisposed) {
      tone.releaseTone();
    } else {
      this.tones.set(cue, tone);
    }
  }
}
