import {useEffect} from 'react';
import {useStrapConnection} from '../contexts/StrapContext';

/** Requests Bluetooth access and keeps the paired strap connected. */
export function useStrapLease({
  isActive = true,
  isKeptInBackground = false,
} = {}): void {
  const connection = useStrapConnection();
  useEffect(() => {
    if (isActive) {
      return connection.acquireLease({isKeptInBackground});
    }
  }, [connection, isActive, isKeptInBackground]);
}
