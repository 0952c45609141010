import {useEffect, useEffectEvent} from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {PHASES} from '../../domain/breathing/getBreathingPhase';
import type {SessionClockState} from '../../tasks/breathing/BreathingSessionController';

/**
 * Returns a UI-thread value in [0, 4]: the index of the current phase in PHASES
 * plus its elapsed fraction. It restarts from the clock at each phase change.
 */
export function useCyclePosition({
  status,
  position,
}: SessionClockState): SharedValue<number> {
  const cyclePosition = useSharedValue(0);

  const synchronizeAnimation = useEffectEvent(() => {
    if (!position) {
      return;
    }
    const {phase, phaseElapsedMs, phaseDurationMs} = position;
    const phaseIndex = PHASES.indexOf(phase);
    // Setting a plain value cancels the running animation.
    cyclePosition.set(phaseIndex + phaseElapsedMs / phaseDurationMs);
    if (status === 'running') {
      cyclePosition.set(
        withTiming(phaseIndex + 1, {
          duration: phaseDurationMs - phaseElapsedMs,
          easing: Easing.linear,
          // The default would jump to the end value under reduced motion.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  });

  useEffect(() => {
    synchronizeAnimation();
  }, [status, position?.phase, position?.cycleIndex]);

  return cyclePosition;
}
