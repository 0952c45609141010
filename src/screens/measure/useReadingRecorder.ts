import {useEffect, useState} from 'react';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {
  useObservableState,
  useObservableStatus,
} from '../../hooks/useObservableState';
import {useScreenWakeLock} from '../../hooks/useScreenWakeLock';
import {
  type ReadingOptions,
  ReadingRecorder,
  type ReadingRecorderState,
} from '../../tasks/reading/ReadingRecorder';
import {combineSubscriptions} from '../../utils/Emitter';

/** Starts a reading on mount. Later values of options are ignored. */
export function useReadingRecorder(
  options: ReadingOptions,
): ReadingRecorderState {
  const connection = useStrapConnection();
  const isConnected = useObservableStatus(connection) === 'connected';
  const [recorder] = useState(() => new ReadingRecorder(options));
  const state = useObservableState(recorder);

  useEffect(() => {
    recorder.startReading();
    return combineSubscriptions(
      connection.signal.subscribeToRrIntervals(recorder.handleRrIntervals),
      connection.signal.subscribeToLoss(recorder.handleSignalLoss),
      () => recorder.dispose(),
    );
  }, [connection, recorder]);

  useEffect(() => {
    if (isConnected) {
      recorder.handleConnect();
    }
  }, [isConnected, recorder]);

  useAppStateChange({onBackground: recorder.handleBackground});
  useScreenWakeLock(state.status === 'active');

  return state;
}
