import {combineSubscriptions, type Unsubscribe} from '../../utils/Emitter';
import type {BreathingSessionController} from '../breathing/BreathingSessionController';
import type {StrapSignal} from '../strap/StrapSignal';

const SIGNAL_LOSS_TIMEOUT_MS = 10_000;

/** Pauses controller whenever it has run for `SIGNAL_LOSS_TIMEOUT_MS` without a signal. */
export function pauseOnSignalLoss(
  controller: BreathingSessionController,
  signal: StrapSignal,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  function updateTimer() {
    if (
      controller.getState().status === 'running' &&
      signal.getState().status !== 'receiving'
    ) {
      timer ??= setTimeout(controller.pauseSession, SIGNAL_LOSS_TIMEOUT_MS);
    } else {
      cancelTimer();
    }
  }

  return combineSubscriptions(
    controller.subscribe(updateTimer),
    signal.subscribe(updateTimer),
    cancelTimer,
  );
}
