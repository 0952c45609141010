import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';

const HALF_WIDTH = 32;

/** `fraction` is in [-1, 1]; a negative one extends to the left of the axis. */
export function DivergingBar({fraction}: {fraction: number}) {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <View
        testID="diverging-bar"
        style={[
          styles.bar,
          {
            left: HALF_WIDTH * (1 + Math.min(fraction, 0)),
            width: HALF_WIDTH * Math.abs(fraction),
            backgroundColor: fraction < 0 ? colors.warning : colors.accent,
          },
        ]}
      />
      <View style={[styles.axis, {backgroundColor: colors.textSecondary}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: 2 * HALF_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: {position: 'absolute', height: 10, borderRadius: 2},
  axis: {width: 1, height: 24},
});
