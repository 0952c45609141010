import {createRandom} from '../createRandom';

const RESTING_BREATH_MS = 4600;
const BAROREFLEX_PERIOD_MS = 11_000;

/** An endless resting rhythm: respiratory and baroreflex waves plus noise. */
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
