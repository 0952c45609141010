import Sound from 'react-native-sound';
import type {Tone, TonePlayer} from '../TonePlayer';

// `Sound.setCategory` is never called: on iOS it would stop other apps' audio.
// AppDelegate.swift configures the audio session instead.

function createTone(sound: Sound): Tone {
  return {
    playTone(volume) {
      return new Promise(resolve => {
        sound.setVolume(volume);
        // stop rewinds; Android ignores play while the sound is playing.
        sound.stop(() => sound.play(() => resolve()));
      });
    },
    releaseTone() {
      sound.release();
    },
  };
}

export const nativeTonePlayer: TonePlayer = {
  loadTone(cue) {
    return new Promise((resolve, reject) => {
      const sound = new Sound(`tone_${cue}.wav`, Sound.MAIN_BUNDLE, error => {
        if (error) {
          reject(error);
        } else {
          resolve(createTone(sound));
        }
      });
    });
  },
};
