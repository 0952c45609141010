import {useEffect, useEffectEvent} from 'react';
import {
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {PHASES} from '../../domain/breathing/getBreathingPhase';
import type {SessionClockState} from '../../tasks/breathing/BreathingSessionController';

const EXHALED_SCALE = 0.62;
const REDUCED_MOTION_EXHALED_SCALE = 0.9;

/**
 * Returns a UI-thread value in [0, 4]: the index of the current phase in PHASES
 * plus its elapsed fraction. It restarts from the clock at each phase change.
 */
export function useCyclePosition({
  status,
  pacerPosition,
}: SessionClockState): SharedValue<number> {
  const cyclePosition = useSharedValue(0);

  const synchronizeAnimation = useEffectEvent(() => {
    if (!pacerPosition) {
      return;
    }
    const {phase, phaseElapsedMs, phaseDurationMs} = pacerPosition;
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
  }, [status, pacerPosition?.phase, pacerPosition?.cycleIndex]);

  return cyclePosition;
}

/** Returns a scale that rises during the inhale, falls during the exhale and is constant during holds. */
export function useDiscStyle(cyclePosition: SharedValue<number>) {
  const exhaledScale = useReducedMotion()
    ? REDUCED_MOTION_EXHALED_SCALE
    : EXHALED_SCALE;
  return useAnimatedStyle(() => {
    const scaleFraction = interpolate(
      cyclePosition.get(),
      [0, 1, 2, 3, 4],
      [0, 1, 1, 0, 0],
    );
    const easedScaleFraction = (1 - Math.cos(Math.PI * scaleFraction)) / 2;
    return {
      transform: [
        {scale: interpolate(easedScaleFraction, [0, 1], [exhaledScale, 1])},
      ],
    };
  });
}
