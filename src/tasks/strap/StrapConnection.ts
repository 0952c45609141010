import {getPairedStrap} from '../../domain/settings/Settings';
import type {Strap} from '../../domain/strap/Strap';
import {
  type DisconnectReason,
  PAIRING_TIMEOUT_MS,
  type StrapSource,
} from '../../services/StrapSource';
import type {SettingsStore} from '../../storage/SettingsStore';
import type {Unsubscribe} from '../../utils/Emitter';
import {ObservableState} from '../../utils/ObservableState';
import {BluetoothAccess} from './BluetoothAccess';
import {locateStrap} from './locateStrap';
import {ScanLimiter} from './ScanLimiter';
import {StrapSignal} from './StrapSignal';

const CONNECT_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 1000;

/**
 * 'searching': the user selects a strap from a list, and no attempt is made.
 * 'failed' and 'reconnecting' persist across automatic retries.
 */
export type StrapConnectionState =
  | {status: 'disconnected' | 'searching'}
  | {status: 'connecting' | 'reconnecting'; strap: Strap}
  | {status: 'failed'; strap: Strap; reason: DisconnectReason}
  | {status: 'connected'; strap: Strap; batteryPercent: number | null};

/** `isScanBlocked` makes each retry connect by identifier at once. */
type ConnectionLease = {isScanBlocked?: boolean};

/** Keeps one strap connected while a lease is held and the app is in the foreground. */
export class StrapConnection extends ObservableState<StrapConnectionState> {
  readonly bluetooth: BluetoothAccess;
  readonly scanLimiter: ScanLimiter;
  readonly signal = new StrapSignal();
  private readonly leases = new Set<ConnectionLease>();
  private cancelScan: Unsubscribe | null = null;
  private closeConnection: Unsubscribe | null = null;
  /** The retry delay, or in the background the deadline of an open attempt. */
  private timer?: ReturnType<typeof setTimeout>;
  private isInBackground = false;
  private isScanDue = false;

  constructor(
    private readonly source: StrapSource,
    private readonly settingsStore: SettingsStore,
  ) {
    super({status: 'disconnected'});
    this.scanLimiter = new ScanLimiter(source);
    this.bluetooth = new BluetoothAccess(source);
    this.bluetooth.subscribe(() => this.handleBluetoothChange());
  }

  /**
   * Requests Bluetooth access and connects the paired strap. Releasing the last
   * lease cancels a pending attempt and leaves an established link open.
   */
  acquireLease({isScanBlocked}: ConnectionLease = {}): Unsubscribe {
    const lease = {isScanBlocked};
    this.leases.add(lease);
    this.bluetooth.requestAccess();
    this.ensureConnection();
    return () => {
      this.leases.delete(lease);
      if (this.leases.size === 0 && this.getState().status !== 'connected') {
        this.disconnectStrap();
      }
    };
  }

  /** Closes the link and suspends retries. The paired strap stays stored. */
  startSearch = (): void => this.closeLink({status: 'searching'});

  /** Connects `strap` and, on success, stores it as the paired one. */
  pairStrap(strap: Strap): void {
    if (this.getState().status === 'searching') {
      this.setState({status: 'connecting', strap});
      this.startAttempt(strap, strap.id);
    }
  }

  /** Ends a search or an unfinished pairing, and returns to the paired strap. */
  cancelPairing = (): void => {
    if (this.getState().status !== 'connected') {
      this.disconnectStrap();
      this.ensureConnection();
    }
  };

  retryConnection = (): void => {
    const state = this.getState();
    if (state.status === 'failed') {
      this.isScanDue = true;
      this.closeLink({status: 'connecting', strap: state.strap});
      this.ensureConnection();
    }
  };

  disconnectStrap = (): void => this.closeLink({status: 'disconnected'});

  forgetStrap(): void {
    this.settingsStore.updateSettings({
      pairedSensorId: null,
      pairedStrapName: null,
    });
    this.startSearch();
  }

  handleBackground(): void {
    this.isInBackground = true;
    if (this.signal.getState().status === 'receiving') {
      // The strap is not lost, so listeners get no loss event.
      this.signal.resetSignal();
      this.disconnectStrap();
    } else if (this.closeConnection) {
      // A system pairing dialog also backgrounds the app; it ends with a packet.
      clearTimeout(this.timer);
      this.timer = setTimeout(this.disconnectStrap, PAIRING_TIMEOUT_MS);
    } else {
      this.closeLink(this.getState());
    }
  }

  handleForeground(): void {
    this.isInBackground = false;
    clearTimeout(this.timer);
    this.bluetooth.recheckPermission();
    this.ensureConnection();
  }

  dispose(): void {
    this.disconnectStrap();
    this.bluetooth.dispose();
  }

  private handleBluetoothChange(): void {
    if (this.bluetooth.getState() === 'poweredOn') {
      this.isScanDue = this.source.requiresInitialScan;
      this.ensureConnection();
    } else if (this.getState().status !== 'searching') {
      this.disconnectStrap();
    }
  }

  private ensureConnection(): void {
    const state = this.getState();
    const isBusy =
      state.status === 'searching' || this.cancelScan || this.closeConnection;
    const hasActiveLease = this.leases.size > 0 && !this.isInBackground;
    if (
      isBusy ||
      !hasActiveLease ||
      this.bluetooth.getState() !== 'poweredOn'
    ) {
      return;
    }
    const pairedStrap = getPairedStrap(this.settingsStore.getState().settings);
    if ('strap' in state) {
      this.connectStrap(state.strap);
    } else if (pairedStrap) {
      this.setState({status: 'connecting', strap: pairedStrap});
      this.connectStrap(pairedStrap);
    } else {
      this.setState({status: 'searching'});
    }
  }

  private connectStrap(strap: Strap): void {
    clearTimeout(this.timer);
    const canScan =
      this.scanLimiter.getDelayMs() === 0 &&
      ![...this.leases].some(lease => lease.isScanBlocked);
    if (this.isScanDue && canScan) {
      this.cancelScan = locateStrap(this.scanLimiter, strap, strapId =>
        this.startAttempt(strap, strapId),
      );
    } else {
      this.startAttempt(strap, strap.id);
    }
  }

  /** `strapId` differs from `strap.id` when a scan has found a new identifier. */
  private startAttempt(strap: Strap, strapId: string): void {
    const connectedStrap = {...strap, id: strapId};
    this.cancelScan = null;
    this.closeConnection = this.source.connectStrap(
      strapId,
      CONNECT_TIMEOUT_MS,
      {
        onConnect: () => this.handleConnect(connectedStrap),
        onPacket: bytes =>
          this.isInBackground
            ? this.disconnectStrap()
            : this.signal.handlePacket(bytes),
        onBatteryLevel: batteryPercent =>
          this.setState({
            status: 'connected',
            strap: connectedStrap,
            batteryPercent,
          }),
        onDisconnect: reason => this.handleDisconnect(strap, reason),
      },
    );
  }

  private handleConnect(strap: Strap): void {
    if (strap.id !== this.settingsStore.getState().settings.pairedSensorId) {
      this.settingsStore.updateSettings({
        pairedSensorId: strap.id,
        pairedStrapName: strap.name,
      });
    }
    this.isScanDue = false;
    this.signal.handleConnect();
    this.setState({status: 'connected', strap, batteryPercent: null});
  }

  private handleDisconnect(strap: Strap, reason: DisconnectReason): void {
    const state = this.getState();
    if (this.leases.size === 0) {
      this.disconnectStrap();
      return;
    }
    this.isScanDue = state.status !== 'connected';
    this.closeLink(
      state.status === 'connected' || state.status === 'reconnecting'
        ? {status: 'reconnecting', strap: state.strap}
        : {status: 'failed', strap, reason},
    );
    this.timer = setTimeout(() => this.ensureConnection(), RETRY_DELAY_MS);
  }

  /** Ends the scan, attempt, link or retry delay, and enters `nextState`. */
  private closeLink(nextState: StrapConnectionState): void {
    clearTimeout(this.timer);
    this.cancelScan?.();
    this.cancelScan = null;
    this.closeConnection?.();
    this.closeConnection = null;
    this.setState(nextState);
    this.signal.handleDisconnect();
  }
}
