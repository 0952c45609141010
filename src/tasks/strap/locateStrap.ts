import {isSameStrap, type Strap} from '../../domain/strap/Strap';
import {combineSubscriptions, type Unsubscribe} from '../../utils/Emitter';
import type {ScanLimiter} from './ScanLimiter';

const SCAN_TIMEOUT_MS = 5000;

/**
 * Scans for `strap` and calls `onFinish` with its current identifier. Without
 * a match, that is `strap.id`. The returned function cancels the scan.
 */
export function locateStrap(
  scanLimiter: ScanLimiter,
  strap: Strap,
  onFinish: (strapId: string) => void,
): Unsubscribe {
  const timer = setTimeout(() => finishScan(strap.id), SCAN_TIMEOUT_MS);
  const cancelScan = combineSubscriptions(
    () => clearTimeout(timer),
    scanLimiter.startScan({
      onAdvertisement(advertisement) {
        if (isSameStrap(advertisement, strap)) {
          finishScan(advertisement.id);
        }
      },
      onFailure: () => finishScan(strap.id),
    }),
  );

  function finishScan(strapId: string): void {
    cancelScan();
    onFinish(strapId);
  }

  return cancelScan;
}
