import {DeviceEventEmitter, NativeModules} from 'react-native';

export const STRAP = {id: 'A0:9E:1A:00:00:01', name: 'Polar H10 00000001'};

/** Replaces the native half of react-native-ble-plx. Its JavaScript runs unchanged. */
export const bleModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
};

// The library reads this property when it is first imported.
NativeModules.BlePlx = bleModule;

export const link = {isConnected: false, isDiscovered: false};
const rejectMonitorByTransactionId = new Map();

export const createBleError = (errorCode, fields) =>
  new Error(JSON.stringify({errorCode, ...fields}));

export const encodeHex = hex => Buffer.from(hex, 'hex').toString('base64');

export const emitState = state =>
  DeviceEventEmitter.emit('StateChangeEvent', state);

export const emitScanResult = device =>
  DeviceEventEmitter.emit('ScanEvent', [null, device]);

export const emitScanError = errorCode =>
  DeviceEventEmitter.emit('ScanEvent', [
    createBleError(errorCode).message,
    null,
  ]);

export function emitDisconnect() {
  Object.assign(link, {isConnected: false, isDiscovered: false});
  DeviceEventEmitter.emit('DisconnectionEvent', [null, STRAP]);
}

/** Notifies every monitor that was ever started, removed ones included. */
export function emitNotification(value) {
  for (const transactionId of rejectMonitorByTransactionId.keys()) {
    DeviceEventEmitter.emit('ReadEvent', [null, {value}, transactionId]);
  }
}

export function rejectMonitors(errorCode) {
  rejectMonitorByTransactionId.forEach(reject =>
    reject(createBleError(errorCode)),
  );
}

export async function completeConnect() {
  link.isConnected = true;
  return STRAP;
}

export function resetBleModule() {
  DeviceEventEmitter.removeAllListeners();
  rejectMonitorByTransactionId.clear();
  Object.assign(link, {isConnected: false, isDiscovered: false});
  Object.assign(bleModule, {
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    isDeviceConnected: async () => link.isConnected,
    connectToDevice: jest.fn(completeConnect),
    cancelDeviceConnection: jest.fn(async () => {
      if (!link.isConnected) {
        throw createBleError(205);
      }
      emitDisconnect();
      return STRAP;
    }),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {
      link.isDiscovered = true;
      return STRAP;
    }),
    servicesForDevice: async () => [],
    monitorCharacteristicForDevice: jest.fn(
      (_id, _service, _characteristic, transactionId) =>
        link.isDiscovered
          ? new Promise((_, reject) =>
              rejectMonitorByTransactionId.set(transactionId, reject),
            )
          : Promise.reject(createBleError(302)),
    ),
    readCharacteristicForDevice: jest.fn(async () => ({
      value: encodeHex('50'),
    })),
    cancelTransaction: jest.fn(async () => {}),
  });
}
