import {readFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import {CUES} from '../../src/domain/breathing/Cue';

const SAMPLES_PER_MS = 44.1;

function readSamples(cue) {
  const waveFile = new WaveFile(
    readFileSync(`android/app/src/main/res/raw/tone_${cue}.wav`),
  );
  return waveFile.getSamples(false, Int16Array);
}

const getPeak = samples =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

// Counts rising zero crossings in the 100 ms after the first note's attack.
function measurePitchHz(samples) {
  const sampleWindow = samples.slice(
    100 * SAMPLES_PER_MS,
    200 * SAMPLES_PER_MS,
  );
  return (
    10 *
    sampleWindow.filter(
      (sample, index) => sample >= 0 && sampleWindow[index - 1] < 0,
    ).length
  );
}

describe.each(CUES)('the %s tone', cue => {
  const samples = readSamples(cue);

  it('is audible without clipping', () => {
    expect(getPeak(samples)).toBeGreaterThan(8000);
    expect(getPeak(samples)).toBeLessThan(30_000);
  });

  it('is silent for its first 10 ms', () => {
    expect(getPeak(samples.slice(0, 10 * SAMPLES_PER_MS))).toBe(0);
  });

  it('is silent for its last 10 ms', () => {
    expect(getPeak(samples.slice(-10 * SAMPLES_PER_MS))).toBe(0);
  });

  it('stays below a tenth of its peak for 10 ms after its onset', () => {
    const onsetIndex = samples.findIndex(sample => sample !== 0);

    expect(
      getPeak(samples.slice(0, onsetIndex + 10 * SAMPLES_PER_MS)),
    ).toBeLessThan(getPeak(samples) / 10);
  });

  it('starts above 400 Hz', () => {
    expect(measurePitchHz(samples)).toBeGreaterThan(400);
  });
});

it('starts each phase tone at a different pitch', () => {
  const pitchesHz = ['inhale', 'hold', 'exhale'].map(cue =>
    measurePitchHz(readSamples(cue)),
  );

  expect(new Set(pitchesHz).size).toBe(3);
});
