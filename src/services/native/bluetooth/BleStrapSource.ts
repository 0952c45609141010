import {Platform} from 'react-native';
import {
  type BleError,
  BleErrorCode,
  BleManager,
  type Device,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import {parsePolarBatteryStatus} from '../../../domain/strap/parsePolarBatteryStatus';
import type {Unsubscribe} from '../../../utils/Emitter';
import type {
  AdapterState,
  ConnectionListener,
  ScanListener,
  StrapAdvertisement,
  StrapSource,
} from '../../StrapSource';
import {decodeBytes} from '../decodeBytes';
import {BleLink} from './BleLink';
import {
  checkBluetoothPermission,
  requestBluetoothPermission,
} from './bluetoothPermission';
import {HEART_RATE_SERVICE_UUID} from './gatt';

// Unknown and Resetting are transient. Unauthorized cannot follow a granted
// permission, because revoking it terminates the process.
const ADAPTER_STATES: Partial<Record<State, AdapterState>> = {
  [State.PoweredOn]: 'poweredOn',
  [State.PoweredOff]: 'poweredOff',
  [State.Unsupported]: 'unsupported',
};

// Core Bluetooth's value for a signal strength that it could not measure.
const UNAVAILABLE_RSSI = 127;

function toAdvertisement(device: Device): StrapAdvertisement {
  return {
    id: device.id,
    name: device.localName?.trim() || device.name?.trim() || null,
    rssiDbm: device.rssi === UNAVAILABLE_RSSI ? null : device.rssi,
    isBatteryOk: parsePolarBatteryStatus(decodeBytes(device.manufacturerData)),
  };
}

export class BleStrapSource implements StrapSource {
  // Android assumes a public address for an unscanned device; an H10's can be random.
  readonly requiresInitialScan = Platform.OS === 'android';
  private manager: BleManager | null = null;
  private link: BleLink | null = null;
  private scanListener: ScanListener | null = null;

  requestPermission = requestBluetoothPermission;

  checkPermission = checkBluetoothPermission;

  watchAdapterState(listener: (state: AdapterState) => void): Unsubscribe {
    const manager = this.getManager();
    // state() can resolve after a newer state has arrived as an event.
    let isInitialStateStale = false;
    function reportState(state: State) {
      const adapterState = ADAPTER_STATES[state];
      if (adapterState) {
        isInitialStateStale = true;
        listener(adapterState);
      }
    }

    const subscription = manager.onStateChange(reportState);
    manager.state().then(state => {
      if (!isInitialStateStale) {
        reportState(state);
      }
    });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  }

  startScan(listener: ScanListener): Unsubscribe {
    // Android leaks a scan that is started twice.
    this.stopScan();
    this.scanListener = listener;
    const isCurrentScan = () => this.scanListener === listener;
    const reportFailure = (error: BleError) => {
      if (isCurrentScan()) {
        this.stopScan();
        listener.onFailure(
          error.errorCode === BleErrorCode.LocationServicesDisabled
            ? 'locationOff'
            : 'scanFailed',
        );
      }
    };

    this.getManager()
      .startDeviceScan(
        [HEART_RATE_SERVICE_UUID],
        {allowDuplicates: true, scanMode: ScanMode.LowLatency},
        (error, device) => {
          if (error) {
            reportFailure(error);
          } else if (device) {
            listener.onAdvertisement(toAdvertisement(device));
          }
        },
      )
      .catch(reportFailure);
    return () => {
      if (isCurrentScan()) {
        this.stopScan();
      }
    };
  }

  connectStrap(
    strapId: string,
    timeoutMs: number,
    listener: ConnectionListener,
  ): Unsubscribe {
    this.stopScan();
    const previousTeardown = this.link?.closeLink() ?? Promise.resolve();
    const link = new BleLink({
      manager: this.getManager(),
      strapId,
      timeoutMs,
      listener,
      isSuperseded: () =>
        this.link?.options.strapId === strapId && !this.link.isClosed,
    });
    this.link = link;
    link.openLink(previousTeardown);
    return () => link.closeLink();
  }

  // Construction triggers the iOS permission prompt, so it waits for first use.
  private getManager(): BleManager {
    this.manager ??= new BleManager();
    return this.manager;
  }

  private stopScan(): void {
    if (this.scanListener) {
      this.scanListener = null;
      this.getManager().stopDeviceScan();
    }
  }
}
