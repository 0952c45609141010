import {useEffect, useState} from 'react';
import {useRecordStore} from '../contexts/RecordStoreContext';
import {useStrapConnection} from '../contexts/StrapContext';
import type {SessionPlan} from '../domain/breathing/SessionPlan';
import {BreathingSessionController} from '../tasks/breathing/BreathingSessionController';
import {SessionRecorder} from '../tasks/breathing/SessionRecorder';
import {SwingTracker} from '../tasks/breathing/SwingTracker';
import {combineSubscriptions} from '../utils/Emitter';
import {useAppStateChange} from './useAppStateChange';
import {useObservableStatus} from './useObservableState';
import {useScreenWakeLock} from './useScreenWakeLock';

export type BreathingSession = {
  controller: BreathingSessionController;
  swingTracker: SwingTracker;
  recorder: SessionRecorder;
};

/** Starts a session on mount. Later values of plan are ignored. */
export function useBreathingSession(plan: SessionPlan): BreathingSession {
  const store = useRecordStore();
  const {signal} = useStrapConnection();
  const [controller] = useState(() => new BreathingSessionController(plan));
  const [swingTracker] = useState(() => new SwingTracker(controller));
  const [recorder] = useState(
    () => new SessionRecorder(store, controller, swingTracker),
  );

  useEffect(() => {
    // The tracker subscribes first: it must exclude a stopped cycle before the save.
    const unsubscribe = combineSubscriptions(
      swingTracker.trackSignal(signal),
      recorder.saveOnFinish(),
    );
    controller.resumeSession();
    return () => {
      unsubscribe();
      controller.dispose();
    };
  }, [controller, swingTracker, recorder, signal]);

  useAppStateChange({
    onBackground: () => {
      controller.handleBackground();
      recorder.saveCheckpoint();
    },
    onForeground: () => controller.handleForeground(),
  });
  useScreenWakeLock(useObservableStatus(controller) === 'running');

  return {controller, swingTracker, recorder};
}
