import {getRssiLevel, type RssiLevel} from '../../domain/strap/getRssiLevel';
import type {
  ScanFailureReason,
  Strap,
  StrapAdvertisement,
  StrapSource,
} from '../../services/StrapSource';
import type {Unsubscribe} from '../../utils/Emitter';
import {ObservableState} from '../../utils/ObservableState';

const NONE_FOUND_TIMEOUT_MS = 20_000;
// Android refuses a sixth scan within 30 s; the delays add up to more than that.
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

  constructor(private readonly source: StrapSource) {
    super({status: 'scanning', straps: []});
  }

  startScan = (): void => {
    this.setState({status: 'scanning', straps: []});
    this.startAttempt(0);
  };

  stopScan = (): void => {
    clearTimeout(this.timer);
    this.cancelScan?.();
    this.cancelScan = null;
  };

  private startAttempt(attemptIndex: number): void {
    this.stopScan();
    this.timer = setTimeout(
      () => this.finishScan('noneFound'),
      NONE_FOUND_TIMEOUT_MS,
    );
    this.cancelScan = this.source.startScan({
      onAdvertisement: advertisement => this.handleAdvertisement(advertisement),
      onFailure: reason => this.handleFailure(reason, attemptIndex),
    });
  }

  private handleAdvertisement({
    id,
    name,
    rssiDbm,
    isBatteryOk,
  }: StrapAdvertisement): void {
    clearTimeout(this.timer);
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
    const nextStraps = knownStrap
      ? straps.map(strap => (strap === knownStrap ? updatedStrap : strap))
      : [...straps, updatedStrap].sort(
          (left, right) => right.firstRssiDbm - left.firstRssiDbm,
        );
    this.setState({status: 'scanning', straps: nextStraps});
  }

  private handleFailure(reason: ScanFailureReason, attemptIndex: number): void {
    if (reason === 'scanFailed' && attemptIndex < RETRY_DELAYS_MS.length) {
      this.stopScan();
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
