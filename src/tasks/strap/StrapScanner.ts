import {getRssiLevel, type RssiLevel} from '../../domain/strap/getRssiLevel';
import type {Strap} from '../../domain/strap/Strap';
import type {
  ScanFailureReason,
  StrapAdvertisement,
} from '../../services/StrapSource';
import type {Unsubscribe} from '../../utils/Emitter';
import {ObservableState} from '../../utils/ObservableState';
import type {ScanLimiter} from './ScanLimiter';

const NONE_FOUND_TIMEOUT_MS = 20_000;
const ADVERTISEMENT_TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [2000, 10_000, 20_000];
const UNKNOWN_RSSI_DBM = -127;

export type ScanStatus = 'scanning' | 'noneFound' | ScanFailureReason;

type DiscoveredStrap = Strap & {
  /** The sort key. It is never updated, so rows keep their relative order. */
  firstRssiDbm: number;
  rssiLevel: RssiLevel;
  isBatteryOk: boolean | null;
};

type ScanState = {status: ScanStatus; straps: DiscoveredStrap[]};

/** Lists nearby straps, strongest signal first. */
export class StrapScanner extends ObservableState<ScanState> {
  private cancelScan: Unsubscribe | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  private readonly expiryTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();

  constructor(private readonly scanLimiter: ScanLimiter) {
    super({status: 'scanning', straps: []});
  }

  startScan = (): void => {
    this.setState({status: 'scanning', straps: []});
    this.startAttempt(0);
  };

  stopScan = (): void => {
    clearTimeout(this.timer);
    this.expiryTimers.forEach(timer => clearTimeout(timer));
    this.cancelScan?.();
    this.cancelScan = null;
  };

  private startAttempt(attemptIndex: number): void {
    this.stopScan();
    this.startNoneFoundTimer(this.scanLimiter.getDelayMs());
    this.cancelScan = this.scanLimiter.startScan({
      onAdvertisement: advertisement => this.handleAdvertisement(advertisement),
      onFailure: reason => this.handleFailure(reason, attemptIndex),
    });
  }

  private startNoneFoundTimer(scanDelayMs = 0): void {
    this.timer = setTimeout(
      () => this.finishScan('noneFound'),
      scanDelayMs + NONE_FOUND_TIMEOUT_MS,
    );
  }

  private handleAdvertisement({
    id,
    name,
    rssiDbm,
    isBatteryOk,
  }: StrapAdvertisement): void {
    clearTimeout(this.timer);
    clearTimeout(this.expiryTimers.get(id));
    this.expiryTimers.set(
      id,
      setTimeout(() => this.removeStrap(id), ADVERTISEMENT_TIMEOUT_MS),
    );

    const {straps} = this.getState();
    const knownStrap = straps.find(strap => strap.id === id);
    const currentRssiDbm =
      rssiDbm ?? knownStrap?.firstRssiDbm ?? UNKNOWN_RSSI_DBM;
    // The name and the battery bit arrive in different advertising packets.
    const updatedStrap: DiscoveredStrap = {
      id,
      name: name ?? knownStrap?.name ?? null,
      isBatteryOk: isBatteryOk ?? knownStrap?.isBatteryOk ?? null,
      firstRssiDbm: knownStrap?.firstRssiDbm ?? currentRssiDbm,
      rssiLevel: getRssiLevel(currentRssiDbm),
    };
    if (JSON.stringify(updatedStrap) === JSON.stringify(knownStrap)) {
      return;
    }
    const nextStraps = knownStrap
      ? straps.map(strap => (strap === knownStrap ? updatedStrap : strap))
      : [...straps, updatedStrap].sort(
          (left, right) => right.firstRssiDbm - left.firstRssiDbm,
        );
    this.setState({status: 'scanning', straps: nextStraps});
  }

  private removeStrap(id: string): void {
    const straps = this.getState().straps.filter(strap => strap.id !== id);
    this.setState({status: 'scanning', straps});
    if (straps.length === 0) {
      this.startNoneFoundTimer();
    }
  }

  private handleFailure(reason: ScanFailureReason, attemptIndex: number): void {
    if (reason === 'scanFailed' && attemptIndex < RETRY_DELAYS_MS.length) {
      this.finishScan('scanning');
      this.timer = setTimeout(
        () => this.startAttempt(attemptIndex + 1),
        RETRY_DELAYS_MS[attemptIndex],
      );
    } else {
      this.finishScan(reason);
    }
  }

  private finishScan(status: ScanStatus): void {
    this.stopScan();
    this.setState({status, straps: []});
  }
}
