import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {MAX_CONSTRAINED_FONT_SCALE, SPACING} from '../../theme/layoutTokens';
import {clamp} from '../../utils/math';
import {AppText} from '../AppText';

const BASE_SIZE = 204;
const STROKE_WIDTH = 10;

type Props = {
  fraction: number;
  color?: ColorName;
  isDecorative?: boolean;
  children: ReactNode;
};

export function ProgressRing({
  fraction,
  color = 'primary',
  isDecorative,
  children,
}: Props) {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const size = BASE_SIZE * clamp(fontScale, 1, MAX_CONSTRAINED_FONT_SCALE);
  const center = size / 2;
  const circleProps = {
    cx: center,
    cy: center,
    r: (size - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circleProps.r;
  return (
    <View
      accessible={!isDecorative}
      style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle
            {...circleProps}
            fill={colors.surface}
            stroke={colors.track}
          />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              fill="none"
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** Text that scales no further than the circle around it. */
export function RingText(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      isCentered
      maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
});
