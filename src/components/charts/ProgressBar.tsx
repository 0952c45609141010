import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {clamp} from '../../utils/math';

const BAR_HEIGHT = 10;

type Props = {fraction: number; label: string};

export function ProgressBar({fraction, label}: Props) {
  const {colors} = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.track}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors.primary},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden'},
});
