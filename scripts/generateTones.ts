// Writes the cue tones. The Xcode project and the preview use the same files.
import {mkdirSync, writeFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import {type Cue, CUES} from '../src/domain/breathing/Cue';

const OUTPUT_DIRECTORY = 'android/app/src/main/res/raw';
const SAMPLE_RATE_HZ = 44_100;
const PEAK_AMPLITUDE = 0.6 * 32_767;
const SILENCE_SEC = 0.02;
const ATTACK_SEC = 0.06;
const OVERTONE_GAIN = 0.12;

type ToneDefinition = {
  frequenciesHz: number[];
  /** The time between the starts of successive notes. */
  noteIntervalSec: number;
  noteDurationSec: number;
};

// The contour identifies the cue: rising, level, falling, arpeggio or repeated.
// Phone speakers reproduce little below 400 Hz.
const TONES: Record<Cue, ToneDefinition> = {
  inhale: {
    frequenciesHz: [523.25, 783.99],
    noteIntervalSec: 0.22,
    noteDurationSec: 0.9,
  },
  hold: {frequenciesHz: [659.25], noteIntervalSec: 0, noteDurationSec: 0.55},
  exhale: {
    frequenciesHz: [587.33, 440],
    noteIntervalSec: 0.26,
    noteDurationSec: 1.1,
  },
  completion: {
    frequenciesHz: [523.25, 659.25, 783.99, 1046.5],
    noteIntervalSec: 0.24,
    noteDurationSec: 1.4,
  },
  alert: {
    frequenciesHz: [466.16, 466.16, 466.16],
    noteIntervalSec: 0.3,
    noteDurationSec: 0.3,
  },
};

// A raised-cosine attack, then an exponential decay that is tapered to 0.
function getEnvelopeGain(timeSec: number, durationSec: number): number {
  if (timeSec <= 0 || timeSec >= durationSec) {
    return 0;
  }
  if (timeSec < ATTACK_SEC) {
    return (1 - Math.cos((Math.PI * timeSec) / ATTACK_SEC)) / 2;
  }
  const decayFraction = (timeSec - ATTACK_SEC) / (durationSec - ATTACK_SEC);
  return (
    (Math.exp(-3 * decayFraction) * (1 + Math.cos(Math.PI * decayFraction))) / 2
  );
}

function synthesizeSamples({
  frequenciesHz,
  noteIntervalSec,
  noteDurationSec,
}: ToneDefinition): Int16Array {
  const durationSec =
    (frequenciesHz.length - 1) * noteIntervalSec +
    noteDurationSec +
    2 * SILENCE_SEC;
  const samples = new Float64Array(Math.round(durationSec * SAMPLE_RATE_HZ));
  frequenciesHz.forEach((frequencyHz, noteIndex) => {
    for (let index = 0; index < samples.length; index++) {
      const timeSec =
        index / SAMPLE_RATE_HZ - SILENCE_SEC - noteIndex * noteIntervalSec;
      const angle = 2 * Math.PI * frequencyHz * timeSec;
      samples[index] +=
        getEnvelopeGain(timeSec, noteDurationSec) *
        (Math.sin(angle) + OVERTONE_GAIN * Math.sin(2 * angle));
    }
  });
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)));
  return Int16Array.from(samples, sample =>
    Math.round((sample / peak) * PEAK_AMPLITUDE),
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const cue of CUES) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', synthesizeSamples(TONES[cue]));
  writeFileSync(`${OUTPUT_DIRECTORY}/tone_${cue}.wav`, waveFile.toBuffer());
}
