import alertUrl from '../../android/app/src/main/res/raw/tone_alert.wav';
import completionUrl from '../../android/app/src/main/res/raw/tone_completion.wav';
import exhaleUrl from '../../android/app/src/main/res/raw/tone_exhale.wav';
import holdUrl from '../../android/app/src/main/res/raw/tone_hold.wav';
import inhaleUrl from '../../android/app/src/main/res/raw/tone_inhale.wav';
import type {TonePlayer} from '../../src/services/TonePlayer';

const TONE_URLS = {
  inhale: inhaleUrl,
  hold: holdUrl,
  exhale: exhaleUrl,
  completion: completionUrl,
  alert: alertUrl,
};

export const browserTonePlayer: TonePlayer = {
  async loadTone(cue) {
    const audio = new Audio(TONE_URLS[cue]);
    return {
      async playTone(volume) {
        audio.volume = volume;
        audio.currentTime = 0;
        await audio.play();
        await new Promise(resolve =>
          audio.addEventListener('ended', resolve, {once: true}),
        );
      },
      releaseTone() {
        audio.pause();
      },
    };
  },
};
