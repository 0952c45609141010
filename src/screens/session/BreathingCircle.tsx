import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import type {SessionClockState} from '../../tasks/breathing/BreathingSessionController';
import {useCyclePosition} from './useCyclePosition';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const ARC_WIDTH = 5;
const EXHALED_SCALE = 0.62;
const REDUCED_MOTION_EXHALED_SCALE = 0.9;

type Props = {clock: SessionClockState; size: number; children: ReactNode};

export function BreathingCircle({clock, size, children}: Props) {
  const {colors} = useTheme();
  const cyclePosition = useCyclePosition(clock);
  const exhaledScale = useReducedMotion()
    ? REDUCED_MOTION_EXHALED_SCALE
    : EXHALED_SCALE;
  const center = {cx: size / 2, cy: size / 2};
  const radius = (size - ARC_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;

  const discStyle = useAnimatedStyle(() => {
    // Rises during the inhale, falls during the exhale, constant during holds.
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

  const holdArcProps = useAnimatedProps(() => {
    const isHold = Math.floor(cyclePosition.get()) % 2 === 1;
    const holdFraction = isHold ? cyclePosition.get() % 1 : 0;
    return {strokeDashoffset: circumference * (1 - holdFraction)};
  });

  return (
    <View accessible style={[styles.circle, {width: size, height: size}]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={size} height={size}>
          <Circle
            {...center}
            r={radius}
            fill="none"
            stroke={colors.track}
            strokeWidth={3}
          />
          <AnimatedCircle
            {...center}
            r={radius}
            fill="none"
            stroke={colors.accent}
            strokeWidth={ARC_WIDTH}
            strokeDasharray={circumference}
            animatedProps={holdArcProps}
          />
        </Svg>
      </View>
      <Animated.View
        testID="breathing-disc"
        style={[StyleSheet.absoluteFill, discStyle]}>
        <Svg width={size} height={size}>
          <Circle
            {...center}
            r={radius * 0.94}
            fill={colors.primary}
            opacity={0.2}
          />
          <Circle {...center} r={radius * 0.82} fill={colors.primary} />
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  arc: {transform: [{rotate: '-90deg'}]},
});
