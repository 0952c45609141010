import type {ScanListener, StrapSource} from '../../services/StrapSource';
import type {Unsubscribe} from '../../utils/Emitter';

// Android refuses a sixth scan within 30 s.
const MAX_START_COUNT = 5;
const WINDOW_MS = 30_000;

/** Starts every scan of the app, at most `MAX_START_COUNT` in any `WINDOW_MS`. */
export class ScanLimiter {
  private startTimesMs: number[] = [];

  constructor(private readonly source: Pick<StrapSource, 'startScan'>) {}

  /** Returns 0 when a scan can start at once. */
  getDelayMs(): number {
    const limitingStartMs = this.startTimesMs.at(-MAX_START_COUNT) ?? -Infinity;
    return Math.max(limitingStartMs + WINDOW_MS + 1 - performance.now(), 0);
  }

  /** Starts a scan after `getDelayMs`. The returned function cancels or stops it. */
  startScan(listener: ScanListener): Unsubscribe {
    const delayMs = this.getDelayMs();
    if (delayMs === 0) {
      this.startTimesMs = [...this.startTimesMs, performance.now()].slice(
        -MAX_START_COUNT,
      );
      return this.source.startScan(listener);
    }
    let stopScan: Unsubscribe | undefined;
    const timer = setTimeout(() => {
      stopScan = this.startScan(listener);
    }, delayMs);
    return () => {
      clearTimeout(timer);
      stopScan?.();
    };
  }
}
