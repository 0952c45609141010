const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE_DP = 24;

type Press = {controlId: string; pageX: number; pageY: number};

/** Rejects the second tap of a double tap when another control receives it. */
export class PressFilter {
  private lastAcceptedPress: (Press & {timeMs: number}) | null = null;

  acceptPress(press: Press): boolean {
    const lastPress = this.lastAcceptedPress;
    const timeMs = performance.now();
    if (
      lastPress &&
      lastPress.controlId !== press.controlId &&
      timeMs - lastPress.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(
        press.pageX - lastPress.pageX,
        press.pageY - lastPress.pageY,
      ) <= DOUBLE_TAP_DISTANCE_DP
    ) {
      return false;
    }
    this.lastAcceptedPress = {...press, timeMs};
    return true;
  }
}
