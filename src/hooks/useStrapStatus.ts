import {useStrapConnection} from '../contexts/StrapContext';
import {getStrapStatus, type StrapStatus} from '../tasks/strap/getStrapStatus';
import {useObservableState, useObservableStatus} from './useObservableState';

export function useStrapStatus(): StrapStatus {
  const connection = useStrapConnection();
  return getStrapStatus(
    useObservableState(connection.bluetooth),
    useObservableState(connection),
    useObservableStatus(connection.signal),
  );
}
