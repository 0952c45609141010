/** Has no reference count: `useScreenWakeLock` is its only caller. */
export interface ScreenWakeLock {
  acquireLock(): void;
  releaseLock(): void;
}
