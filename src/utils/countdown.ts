/** Rounds up, so that a 4 s countdown shows 4, 3, 2, 1. */
export function toCountdownSec(remainingMs: number): number {
  return Math.ceil(remainingMs / 1000);
}

/** Returns the delay until `toCountdownSec` changes; `remainingMs` must be positive. */
export function getMsUntilCountdownTick(remainingMs: number): number {
  return remainingMs - (toCountdownSec(remainingMs) - 1) * 1000;
}
