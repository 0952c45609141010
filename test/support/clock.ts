import {act} from '@testing-library/react-native';
import {Emitter} from '../../src/utils/Emitter';

/** The initial value of `Date.now()` in each test; a Monday. */
export const TEST_START_TIME = new Date('2027-01-04T07:00:00+01:00');

export const DAY_MS = 24 * 60 * 60 * 1000;

export const appStateEmitter = new Emitter();

export function setFrameInterval(intervalMs) {
  global.requestAnimationFrame = callback =>
    setTimeout(() => callback(performance.now()), intervalMs);
  global.cancelAnimationFrame = timer => clearTimeout(timer);
}

/** Advances in steps, so that React renders between timers. */
export async function advanceSeconds(durationSec) {
  let remainingMs = durationSec * 1000;
  do {
    const stepMs = Math.min(remainingMs, 500);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export async function setAppState(status) {
  await act(async () => appStateEmitter.emit(status));
  await advanceSeconds(0);
}

/** Simulates device sleep in the background: only `Date.now()` advances. */
export async function suspendAppUntil(time) {
  await setAppState('background');
  jest.setSystemTime(new Date(time));
  await setAppState('active');
}
