import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../contexts/ThemeContext';
import {Icon} from './Icon';

/** A decorative ring that shrinks to the free height of its screen. */
export function BreathingIcon() {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.icon}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-102 -102 204 204">
          <Circle
            r={97}
            fill={colors.surface}
            stroke={colors.track}
            strokeWidth={10}
          />
        </Svg>
      </View>
      <Icon name="weather-windy" size={64} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    flexGrow: 1,
    minHeight: 104,
    maxHeight: 204,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
