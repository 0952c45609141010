import {type HapticEvent, triggerPattern} from 'react-native-haptic-feedback';
import type {Cue} from '../../domain/breathing/Cue';
import type {HapticFeedback} from '../HapticFeedback';

function createPulse(startMs: number, durationMs: number): HapticEvent {
  return {
    type: 'continuous',
    time: startMs,
    duration: durationMs,
    intensity: 0.7,
    sharpness: 0.3,
  };
}

// The patterns differ in rhythm, because many motors have no amplitude control.
const PATTERNS: Record<Cue, HapticEvent[]> = {
  inhale: [createPulse(0, 70), createPulse(170, 70)],
  hold: [createPulse(0, 50)],
  exhale: [createPulse(0, 350)],
  completion: [
    createPulse(0, 200),
    createPulse(350, 200),
    createPulse(700, 200),
  ],
  alert: [createPulse(0, 450), createPulse(600, 450)],
};

export const nativeHapticFeedback: HapticFeedback = {
  playVibration(cue) {
    // The user has enabled vibration, so Android's silent mode must not suppress it.
    triggerPattern(PATTERNS[cue], {
      ignoreAndroidSystemSettings: true,
      enableVibrateFallback: true,
    });
  },
};
