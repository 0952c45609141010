import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {MAX_CONSTRAINED_FONT_SCALE, SPACING} from '../../theme/layoutTokens';
import {clamp} from '../../utils/math';
import {AppText} from '../AppText';

const BASE_SIZE = 204;
const MIN_FLEXIBLE_SIZE = 152;
const STROKE_WIDTH = 10;
const CIRCLE_PROPS = {
  r: (BASE_SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;
const VIEW_BOX = `${-BASE_SIZE / 2} ${-BASE_SIZE / 2} ${BASE_SIZE} ${BASE_SIZE}`;

type Props = {
  fraction: number;
  color?: ColorName;
  isDecorative?: boolean;
  /** Shrinks to the free height of the screen. */
  isFlexible?: boolean;
  children: ReactNode;
};

export function ProgressRing({
  fraction,
  color = 'primary',
  isDecorative,
  isFlexible,
  children,
}: Props) {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const scale = clamp(fontScale, 1, MAX_CONSTRAINED_FONT_SCALE);
  const size = BASE_SIZE * scale;
  const minHeight = isFlexible ? MIN_FLEXIBLE_SIZE * scale : size;
  return (
    <View
      accessible={!isDecorative}
      style={[
        styles.ring,
        isFlexible && styles.flexible,
        {width: size, minHeight, maxHeight: size},
      ]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Circle
            {...CIRCLE_PROPS}
            fill={colors.surface}
            stroke={colors.track}
          />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              fill="none"
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
              transform="rotate(-90)"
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
  flexible: {flexGrow: 1},
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
});
