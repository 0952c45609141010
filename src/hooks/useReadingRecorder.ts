import {useEffect, useState} from 'react';
import {useStrapConnection} from '../contexts/StrapContext';
import {
  type ReadingOptions,
  ReadingRecorder,
  type ReadingRecorderState,
} from '../tasks/reading/ReadingRecorder';
import {combineSubscriptions} from '../utils/Emitter';
import {useAppStateChange} from './useAppStateChange';
import {useObservableState, useObservableStatus} from './useObservableState';
import {useScreenWakeLock} from './useScreenWakeLock';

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
