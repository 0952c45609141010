/** Has no reference count: useScreenWakeLock is its only caller. */
export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}
