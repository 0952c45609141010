import {useEffect, useState, useSyncExternalStore} from 'react';
import {useRecordStore} from '../contexts/RecordStoreContext';
import {useServices} from '../contexts/ServicesContext';
import {useSettings} from '../contexts/SettingsContext';
import {useStrapConnection} from '../contexts/StrapContext';
import type {SessionPlan} from '../domain/breathing/SessionPlan';
import {BreathingSession} from '../tasks/breathing/BreathingSession';
import {CuePlayer} from '../tasks/breathing/CuePlayer';
import {useAppStateChange} from './useAppStateChange';
import {useObservableState, useObservableStatus} from './useObservableState';
import {useScreenWakeLock} from './useScreenWakeLock';
import {useStrapLease} from './useStrap';

/**
 * Starts a session on mount; later values of `plan` are ignored. While
 * `isStrapUsed`, the session keeps the paired strap connected.
 */
export function useBreathingSession(
  plan: SessionPlan,
  {isStrapUsed}: {isStrapUsed: boolean},
): BreathingSession {
  const {tonePlayer, hapticFeedback} = useServices();
  const {settings} = useSettings();
  const store = useRecordStore();
  const {signal} = useStrapConnection();
  const [session] = useState(() => {
    const cuePlayer = new CuePlayer(tonePlayer, hapticFeedback);
    return new BreathingSession({plan, store, signal, cuePlayer, settings});
  });
  const isInProgress = useObservableState(session.recorder) === 'inProgress';

  useEffect(() => session.startSession(), [session]);
  useAppStateChange({
    onInactive: session.handleInactive,
    onBackground: session.handleBackground,
    onForeground: session.handleForeground,
  });
  useScreenWakeLock(useObservableStatus(session.controller) === 'running');
  useStrapLease({
    isActive: isStrapUsed && isInProgress,
  });

  return session;
}

/** Whether `session` is paused and cannot resume until its strap sends beats. */
export function useIsResumeBlocked(session: BreathingSession): boolean {
  const {signal} = useStrapConnection();
  const isSignalMissing = useSyncExternalStore(
    signal.subscribe,
    session.isRequiredSignalMissing,
  );
  return (
    useObservableStatus(session.controller) === 'paused' && isSignalMissing
  );
}
