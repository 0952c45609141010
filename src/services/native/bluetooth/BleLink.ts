import {
  BleError,
  type BleManager,
  type Subscription,
} from 'react-native-ble-plx';
import {
  type ConnectionListener,
  type DisconnectReason,
  PAIRING_TIMEOUT_MS,
} from '../../StrapSource';
import {decodeBytes} from '../decodeBytes';
import {
  BATTERY_LEVEL_UUID,
  BATTERY_SERVICE_UUID,
  HEART_RATE_MEASUREMENT_UUID,
  HEART_RATE_SERVICE_UUID,
} from './gatt';

// `CBError.peerRemovedPairingInformation`, which BleIOSErrorCode lacks.
const IOS_PAIRING_REMOVED_CODE: number = 14;

function getFailureReason(error: unknown): DisconnectReason {
  const isPairingRemoved =
    error instanceof BleError &&
    error.iosErrorCode === IOS_PAIRING_REMOVED_CODE;
  return isPairingRemoved ? 'pairingRemoved' : 'connectionFailed';
}

type BleLinkOptions = {
  manager: BleManager;
  strapId: string;
  timeoutMs: number;
  listener: ConnectionListener;
  /** Whether a newer open link uses `strapId`. */
  isSuperseded: () => boolean;
};

/** One connection attempt: connect, discover, monitor, then read the battery. */
export class BleLink {
  isClosed = false;
  private readonly subscriptions: Subscription[] = [];
  private deadlineTimer?: ReturnType<typeof setTimeout>;
  private teardown: Promise<void> = Promise.resolve();
  private hasCalledConnect = false;

  constructor(readonly options: BleLinkOptions) {}

  /** Waits for `previousTeardown`, whose native cancel would abort this attempt. */
  openLink(previousTeardown: Promise<void>): void {
    // The native timeout does not cover a call that never settles.
    this.restartDeadline(this.options.timeoutMs);
    previousTeardown
      .then(() => this.establishLink())
      .catch(error => this.reportDisconnect(getFailureReason(error)));
  }

  /** Idempotent. Resolves once the native connection is cancelled. */
  closeLink(): Promise<void> {
    if (!this.isClosed) {
      this.isClosed = true;
      clearTimeout(this.deadlineTimer);
      this.subscriptions.forEach(subscription => subscription.remove());
      if (this.hasCalledConnect) {
        this.teardown = this.cancelConnection();
      }
    }
    return this.teardown;
  }

  private async establishLink(): Promise<void> {
    const {manager, strapId, timeoutMs, listener, isSuperseded} = this.options;
    if (this.isClosed) {
      return;
    }
    this.hasCalledConnect = true;
    await manager.connectToDevice(strapId, {timeout: timeoutMs});
    if (this.isClosed) {
      // The native connect succeeded after `closeLink` had cancelled it.
      return isSuperseded() ? undefined : this.cancelConnection();
    }

    this.subscriptions.push(
      manager.onDeviceDisconnected(strapId, () =>
        this.reportDisconnect('linkLost'),
      ),
    );
    this.restartDeadline(PAIRING_TIMEOUT_MS);
    await manager.discoverAllServicesAndCharacteristicsForDevice(strapId);
    if (this.isClosed) {
      return;
    }

    clearTimeout(this.deadlineTimer);
    this.monitorHeartRate();
    // The battery level is optional: after a failed read it stays unknown.
    this.readBatteryLevel().catch(() => {});
    listener.onConnect();
  }

  private restartDeadline(timeoutMs: number): void {
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = setTimeout(
      () => this.reportDisconnect('connectionFailed'),
      timeoutMs,
    );
  }

  private monitorHeartRate(): void {
    const {manager, strapId, listener} = this.options;
    this.subscriptions.push(
      manager.monitorCharacteristicForDevice(
        strapId,
        HEART_RATE_SERVICE_UUID,
        HEART_RATE_MEASUREMENT_UUID,
        (error, characteristic) => {
          if (error) {
            this.reportDisconnect('linkLost');
          } else if (characteristic && !this.isClosed) {
            listener.onPacket(decodeBytes(characteristic.value));
          }
        },
      ),
    );
  }

  private async readBatteryLevel(): Promise<void> {
    const {manager, strapId, listener} = this.options;
    const {value} = await manager.readCharacteristicForDevice(
      strapId,
      BATTERY_SERVICE_UUID,
      BATTERY_LEVEL_UUID,
    );
    const bytes = decodeBytes(value);
    if (bytes.length > 0 && !this.isClosed) {
      listener.onBatteryLevel(bytes[0]);
    }
  }

  // A monitor error, a disconnect event and a rejection arrive in any order.
  private reportDisconnect(reason: DisconnectReason): void {
    if (!this.isClosed) {
      this.closeLink();
      this.options.listener.onDisconnect(reason);
    }
  }

  private async cancelConnection(): Promise<void> {
    // Rejects when the strap is already disconnected.
    await this.options.manager
      .cancelDeviceConnection(this.options.strapId)
      .catch(() => {});
  }
}
