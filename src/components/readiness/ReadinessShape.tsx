import {View} from 'react-native';
import Svg, {Circle, Polygon, Rect} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import type {ReadinessLight} from '../../domain/readiness/calculateReadiness';

export const READINESS_COLORS = {
  green: 'success',
  amber: 'warning',
  red: 'error',
} as const;

type Props = {light: ReadinessLight; size: number};

/** Decorative: the light's word always accompanies it. */
export function ReadinessShape({light, size}: Props) {
  const fill = useTheme().colors[READINESS_COLORS[light]];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {light === 'green' && <Circle cx={12} cy={12} r={11} fill={fill} />}
        {light === 'amber' && <Polygon points="12,1 24,22 0,22" fill={fill} />}
        {light === 'red' && (
          <Rect x={2} y={2} width={20} height={20} fill={fill} />
        )}
      </Svg>
    </View>
  );
}
