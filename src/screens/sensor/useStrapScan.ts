import {useEffect, useState} from 'react';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {useObservableState} from '../../hooks/useObservableState';
import {StrapScanner} from '../../tasks/strap/StrapScanner';

/** Scans while mounted and in the foreground. Bluetooth must be powered on. */
export function useStrapScan() {
  const {scanLimiter} = useStrapConnection();
  const [scanner] = useState(() => new StrapScanner(scanLimiter));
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
