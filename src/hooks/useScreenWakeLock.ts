import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';

/** At most one mounted component may pass true. */
export function useScreenWakeLock(isActive: boolean): void {
  const {screenWakeLock} = useServices();
  useEffect(() => {
    if (isActive) {
      screenWakeLock.acquireLock();
      return () => screenWakeLock.releaseLock();
    }
  }, [screenWakeLock, isActive]);
}
