import {useEffect, useEffectEvent, useState} from 'react';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {
  useObservableState,
  useObservableStatus,
} from '../../hooks/useObservableState';
import {useScreenWakeLock} from '../../hooks/useScreenWakeLock';
import {
  type ReadingOptions,
  type ReadingOutcome,
  ReadingRecorder,
  type ReadingRecorderState,
} from '../../tasks/reading/ReadingRecorder';
import {combineSubscriptions} from '../../utils/Emitter';

/** Starts a reading on mount. Later values of options are ignored. */
export function useReadingRecorder(
  options: ReadingOptions,
  onFinish: (outcome: ReadingOutcome) => void,
): ReadingRecorderState {
  const connection = useStrapConnection();
  const isConnected = useObservableStatus(connection) === 'connected';
  const [recorder] = useState(() => new ReadingRecorder(options));
  const state = useObservableState(recorder);

  const reportOutcome = useEffectEvent(() => {
    const currentState = recorder.getState();
    if (currentState.status !== 'active') {
      onFinish(currentState);
    }
  });

  useEffect(() => {
    recorder.startReading();
    return combineSubscriptions(
      recorder.subscribe(() => reportOutcome()),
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
