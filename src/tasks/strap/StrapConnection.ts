import type {
  DisconnectReason,
  Strap,
  StrapSource,
} from '../../services/StrapSource';
import type {SettingsStore} from '../../storage/SettingsStore';
import type {Unsubscribe} from '../../utils/Emitter';
import {ObservableState} from '../../utils/ObservableState';
import {BluetoothAccess} from './BluetoothAccess';
import {StrapSignal} from './StrapSignal';

// A first connection can wait on a system pairing dialog.
const PAIRING_TIMEOUT_MS = 45_000;
const CONNECT_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 1000;

/** 'failed' and 'reconnecting' persist across automatic retries. */
export type StrapConnectionState =
  | {status: 'disconnected'}
  | {status: 'connecting' | 'reconnecting'; strap: Strap}
  | {status: 'failed'; strap: Strap; reason: DisconnectReason}
  | {status: 'connected'; strap: Strap; batteryPercent: number | null};

type ConnectionLease = {isKeptInBackground: boolean};

/** Keeps the paired strap connected while at least one lease is held. */
export class StrapConnection extends ObservableState<StrapConnectionState> {
  readonly bluetooth: BluetoothAccess;
  readonly signal = new StrapSignal();
  private readonly leases = new Set<ConnectionLease>();
  private closeConnection: Unsubscribe | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isInBackground = false;

  constructor(
    private readonly source: StrapSource,
    private readonly settingsStore: SettingsStore,
  ) {
    super({status: 'disconnected'});
    this.bluetooth = new BluetoothAccess(source);
    this.bluetooth.subscribe(() => this.handleBluetoothChange());
  }

  /**
   * Requests Bluetooth access and connects the paired strap. Releasing the last
   * lease cancels a pending attempt and leaves an established link open.
   */
  acquireLease({isKeptInBackground}: ConnectionLease): Unsubscribe {
    const lease = {isKeptInBackground};
    this.leases.add(lease);
    this.bluetooth.requestAccess();
    this.connectPairedStrap();
    return () => {
      this.leases.delete(lease);
      if (this.leases.size === 0 && this.getState().status !== 'connected') {
        this.disconnectStrap();
      }
    };
  }

  /** Connects `strap` and, on success, stores it as the paired one. */
  pairStrap(strap: Strap): void {
    const state = this.getState();
    const isDuplicateRequest =
      (state.status === 'connecting' || state.status === 'connected') &&
      state.strap.id === strap.id;
    if (!isDuplicateRequest) {
      this.closeLink();
      this.setState({status: 'connecting', strap});
      this.startAttempt(strap, PAIRING_TIMEOUT_MS);
    }
  }

  retryConnection = (): void => {
    const state = this.getState();
    if (state.status === 'failed') {
      this.pairStrap(state.strap);
    }
  };

  disconnectStrap(): void {
    this.closeLink();
    this.setState({status: 'disconnected'});
  }

  forgetStrap = (): void => {
    this.disconnectStrap();
    this.settingsStore.updateSettings({
      pairedSensorId: null,
      pairedStrapName: null,
    });
  };

  handleBackground(): void {
    this.isInBackground = true;
    // A pending attempt continues: a pairing dialog backgrounds the app too.
    if (!this.hasActiveLease() && this.getState().status === 'connected') {
      this.disconnectStrap();
    }
  }

  handleForeground(): void {
    this.isInBackground = false;
    this.bluetooth.recheckPermission();
    this.connectPairedStrap();
  }

  dispose(): void {
    this.disconnectStrap();
    this.bluetooth.dispose();
  }

  private hasActiveLease(): boolean {
    return [...this.leases].some(
      lease => lease.isKeptInBackground || !this.isInBackground,
    );
  }

  private handleBluetoothChange(): void {
    if (this.bluetooth.getState() === 'poweredOn') {
      this.connectPairedStrap();
    } else {
      this.disconnectStrap();
    }
  }

  private connectPairedStrap(): void {
    const {pairedSensorId, pairedStrapName} =
      this.settingsStore.getState().settings;
    const canConnect =
      this.hasActiveLease() &&
      this.bluetooth.getState() === 'poweredOn' &&
      !this.closeConnection;
    if (pairedSensorId === null || !canConnect) {
      return;
    }
    const strap = {id: pairedSensorId, name: pairedStrapName};
    if (this.getState().status === 'disconnected') {
      this.setState({status: 'connecting', strap});
    }
    this.startAttempt(strap, CONNECT_TIMEOUT_MS);
  }

  private startAttempt(strap: Strap, timeoutMs: number): void {
    clearTimeout(this.retryTimer);
    this.closeConnection = this.source.connectStrap(strap.id, timeoutMs, {
      onConnect: () => this.handleConnect(strap),
      onPacket: bytes => this.signal.handlePacket(bytes),
      onBatteryLevel: batteryPercent =>
        this.setState({status: 'connected', strap, batteryPercent}),
      onDisconnect: reason => this.handleDisconnect(strap, reason),
    });
  }

  private handleConnect(strap: Strap): void {
    if (strap.id !== this.settingsStore.getState().settings.pairedSensorId) {
      this.settingsStore.updateSettings({
        pairedSensorId: strap.id,
        pairedStrapName: strap.name,
      });
    }
    if (this.isInBackground && !this.hasActiveLease()) {
      this.disconnectStrap();
      return;
    }
    this.signal.handleConnect();
    this.setState({status: 'connected', strap, batteryPercent: null});
  }

  private handleDisconnect(strap: Strap, reason: DisconnectReason): void {
    if (this.leases.size === 0) {
      this.disconnectStrap();
      return;
    }
    const {status} = this.getState();
    const wasConnected = status === 'connected' || status === 'reconnecting';
    this.closeLink();
    this.retryTimer = setTimeout(
      () => this.connectPairedStrap(),
      RETRY_DELAY_MS,
    );
    this.setState(
      wasConnected
        ? {status: 'reconnecting', strap}
        : {status: 'failed', strap, reason},
    );
  }

  private closeLink(): void {
    clearTimeout(this.retryTimer);
    this.closeConnection?.();
    this.closeConnection = null;
    this.signal.handleDisconnect();
  }
}
