import {getPacerPosition} from '../../src/domain/breathing/SessionPlan';
import {
  RESONANCE_PACES_BPM,
  RESONANCE_PLAN,
} from '../../src/domain/training/resonance';
import {START_DELAY_MS} from '../../src/tasks/breathing/BreathingSessionController';
import {createRandom} from '../createRandom';

const RESTING_BREATH_MS = 4600;
const BAROREFLEX_PERIOD_MS = 11_000;

/** Yields `meanRrMs` plus two sine waves and uniform noise, scaled by `amplitudeMs`. */
export function* generateRestingBeats(
  meanRrMs = 1000,
  amplitudeMs = 45,
  getRandom = createRandom(1),
): Generator<number, never> {
  for (let elapsedMs = 0; ;) {
    const respiratoryWave = Math.sin(
      (2 * Math.PI * elapsedMs) / RESTING_BREATH_MS,
    );
    const baroreflexWave = Math.sin(
      (2 * Math.PI * elapsedMs) / BAROREFLEX_PERIOD_MS,
    );
    const rrMs = Math.round(
      meanRrMs +
        amplitudeMs *
          (respiratoryWave + 0.7 * baroreflexWave + getRandom() - 0.5),
    );
    elapsedMs += rrMs;
    yield rrMs;
  }
}

/**
 * Yields RR intervals in phase with a `RESONANCE_PLAN` that starts with the stream.
 * The mean is 70 bpm; the swing peaks at 20 bpm when `paceBpm` is 5.5.
 */
export function* generateResonanceBeats(): Generator<number, never> {
  for (let elapsedMs = -START_DELAY_MS; ;) {
    const {blockIndex} = getPacerPosition(
      RESONANCE_PLAN,
      Math.max(elapsedMs, 0),
    );
    const paceBpm = RESONANCE_PACES_BPM[blockIndex];
    const swingBpm = 20 - 8 * Math.abs(paceBpm - 5.5);
    const heartRateBpm =
      70 -
      (swingBpm / 2) * Math.cos((2 * Math.PI * paceBpm * elapsedMs) / 60_000);
    const rrMs = Math.round(60_000 / heartRateBpm);
    elapsedMs += rrMs;
    yield rrMs;
  }
}
