import {useEffect, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {StrapScanner} from '../tasks/strap/StrapScanner';
import {useAppStateChange} from './useAppStateChange';
import {useObservableState} from './useObservableState';

/** Scans while mounted and in the foreground. Bluetooth must be powered on. */
export function useStrapScan() {
  const {strapSource} = useServices();
  const [scanner] = useState(() => new StrapScanner(strapSource));
  const [isInForeground, setIsInForeground] = useState(true);

  useAppStateChange({
    onBackground: () => setIsInForeground(false),
    onForeground: () => setIsInForeground(true),
  });
  useEffect(() => {
    if (isInForeground) {
      scanner.startScan();
      return scanner.stopScan;
    }
  }, [scanner, isInForeground]);

  return {...useObservableState(scanner), restartScan: scanner.startScan};
}
