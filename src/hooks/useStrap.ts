import {useEffect} from 'react';
import {useSettings} from '../contexts/SettingsContext';
import {useStrapConnection} from '../contexts/StrapContext';
import {getPairedStrap} from '../domain/settings/Settings';
import type {Strap} from '../domain/strap/Strap';
import {getStrapStatus, type StrapStatus} from '../tasks/strap/getStrapStatus';
import {useObservableState, useObservableStatus} from './useObservableState';

type StrapSnapshot = {
  status: StrapStatus;
  isBluetoothOn: boolean;
  isConnected: boolean;
  /** An attempt targets a strap other than the paired one. */
  isPairing: boolean;
  batteryPercent: number | null;
};

export function usePairedStrap(): Strap | null {
  return getPairedStrap(useSettings().settings);
}

/** Combines the adapter, connection and signal states. A packet causes no render. */
export function useStrap(): StrapSnapshot {
  const connection = useStrapConnection();
  const bluetoothStatus = useObservableState(connection.bluetooth);
  const signalStatus = useObservableStatus(connection.signal);
  const state = useObservableState(connection);
  const pairedStrap = usePairedStrap();
  return {
    status: getStrapStatus(bluetoothStatus, state, signalStatus),
    isBluetoothOn: bluetoothStatus === 'poweredOn',
    isConnected: state.status === 'connected',
    isPairing: 'strap' in state && state.strap.id !== pairedStrap?.id,
    batteryPercent: state.status === 'connected' ? state.batteryPercent : null,
  };
}

/** Returns the live heart rate in bpm, or null without a signal. */
export function useHeartRate(): number | null {
  const signal = useObservableState(useStrapConnection().signal);
  return signal.status === 'receiving' ? signal.heartRateBpm : null;
}

/** Requests Bluetooth access and keeps the paired strap connected. */
export function useStrapLease({
  isActive = true,
  isScanBlocked = false,
} = {}): void {
  const connection = useStrapConnection();
  useEffect(() => {
    if (isActive) {
      return connection.acquireLease({isScanBlocked});
    }
  }, [connection, isActive, isScanBlocked]);
}
