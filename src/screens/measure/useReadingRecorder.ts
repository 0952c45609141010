import {useEffect, useEffectEvent, useState} from 'react';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {useObservableState} from '../../hooks/useObservableState';
import {useScreenWakeLock} from '../../hooks/useScreenWakeLock';
import {useStrapLease} from '../../hooks/useStrap';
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

  useAppStateChange({
    onBackground: recorder.handleBackground,
    onForeground: recorder.startReading,
  });
  // A scan would use half of the 10 s in which the strap must reconnect.
  useStrapLease({
    isActive: state.status === 'active' && state.rrRaw.length > 0,
    isScanBlocked: true,
  });
  useScreenWakeLock(state.status === 'active');

  return state;
}
