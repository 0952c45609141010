import {useId, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle, Defs, G, RadialGradient, Stop} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import type {SessionClockState} from '../../tasks/breathing/BreathingSessionController';
import {AppText} from '../AppText';
import {useCyclePosition, useDiscStyle} from './breathingAnimation';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Diameters in dp. The free height of the screen selects one in this range.
const MIN_DIAMETER = 160;
const MAX_DIAMETER = 300;
const MIN_LARGE_TEXT_DIAMETER = 270;

// SVG user units, with the origin at the center.
const SVG_PROPS = {width: '100%', height: '100%', viewBox: '-150 -150 300 300'};
const DISC_RADIUS = 118;
const HALO_RADII = [130, 141];
const TRACK_RADIUS = 147;
const TRACK_LENGTH = 2 * Math.PI * TRACK_RADIUS;

type Props = {clock: SessionClockState; label: string; countdownText: string};

export function BreathingCircle({clock, label, countdownText}: Props) {
  const {colors} = useTheme();
  const gradientId = useId();
  const [hasLargeText, setHasLargeText] = useState(false);
  const cyclePosition = useCyclePosition(clock);
  const discStyle = useDiscStyle(cyclePosition);

  const holdArcProps = useAnimatedProps(() => {
    const isHold = Math.floor(cyclePosition.get()) % 2 === 1;
    const holdFraction = isHold ? cyclePosition.get() % 1 : 0;
    return {strokeDashoffset: TRACK_LENGTH * (1 - holdFraction)};
  });

  function selectTextSize({nativeEvent: {layout}}: LayoutChangeEvent) {
    setHasLargeText(
      Math.min(layout.width, layout.height) >= MIN_LARGE_TEXT_DIAMETER,
    );
  }

  // The text must fit the exhaled disc, so it ignores the system font scale.
  return (
    <View accessible onLayout={selectTextSize} style={styles.circle}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg {...SVG_PROPS}>
          <Circle
            r={TRACK_RADIUS}
            fill="none"
            stroke={colors.track}
            strokeWidth={3}
          />
          <G transform="rotate(-90)">
            <AnimatedCircle
              r={TRACK_RADIUS}
              fill="none"
              stroke={colors.accent}
              strokeWidth={5}
              strokeDasharray={TRACK_LENGTH}
              animatedProps={holdArcProps}
            />
          </G>
        </Svg>
      </View>
      <Animated.View
        testID="breathing-disc"
        style={[StyleSheet.absoluteFill, discStyle]}>
        <Svg {...SVG_PROPS}>
          <Defs>
            <RadialGradient
              id={gradientId}
              cx="35%"
              cy="30%"
              r="75%"
              fx="35%"
              fy="30%">
              <Stop offset="0" stopColor={colors.circleGradientStart} />
              <Stop offset="1" stopColor={colors.circleGradientEnd} />
            </RadialGradient>
          </Defs>
          {HALO_RADII.map(radius => (
            <Circle
              key={radius}
              r={radius}
              fill={colors.circleGradientStart}
              opacity={0.18}
            />
          ))}
          <Circle
            r={DISC_RADIUS}
            fill={`url(#${gradientId})`}
            stroke={colors.primary}
            strokeOpacity={0.7}
            strokeWidth={2}
          />
        </Svg>
      </Animated.View>
      <AppText
        variant={hasLargeText ? 'heading' : 'labelBold'}
        color="onCircle"
        allowFontScaling={false}>
        {label}
      </AppText>
      <AppText
        variant={hasLargeText ? 'display' : 'title'}
        color="onCircle"
        allowFontScaling={false}>
        {countdownText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    flexGrow: 1,
    minHeight: MIN_DIAMETER,
    maxHeight: MAX_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
