import type {BluetoothStatus} from './BluetoothAccess';
import type {StrapConnectionState} from './StrapConnection';
import type {StrapSignalState} from './StrapSignal';

/** The first non-ready state among adapter, connection and signal, in that order. */
export type StrapStatus =
  | 'unsupported'
  | 'permissionDenied'
  | 'poweredOff'
  | 'disconnected'
  | 'scanning'
  | 'connecting'
  | 'connectionFailed'
  | 'pairingRemoved'
  | 'reconnecting'
  | 'awaitingSignal'
  | 'noSignal'
  | 'receiving';

const CONNECTED_STATUSES = {
  pending: 'awaitingSignal',
  timedOut: 'noSignal',
  receiving: 'receiving',
} as const;

export function getStrapStatus(
  bluetoothStatus: BluetoothStatus,
  connection: StrapConnectionState,
  signalStatus: StrapSignalState['status'],
): StrapStatus {
  if (bluetoothStatus !== 'unknown' && bluetoothStatus !== 'poweredOn') {
    return bluetoothStatus;
  }
  switch (connection.status) {
    case 'searching':
      return 'scanning';
    case 'connected':
      return CONNECTED_STATUSES[signalStatus];
    case 'failed':
      return connection.reason === 'pairingRemoved'
        ? 'pairingRemoved'
        : 'connectionFailed';
    default:
      return connection.status;
  }
}
