import {useStrapConnection} from '../contexts/StrapContext';
import {useObservableState} from './useObservableState';

/** Returns the live heart rate in bpm, or null without a signal. */
export function useHeartRate(): number | null {
  const signal = useObservableState(useStrapConnection().signal);
  return signal.status === 'receiving' ? signal.heartRateBpm : null;
}
