import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {CORNER_RADIUS, SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Touchable} from './Touchable';

type Props<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: Props<Value>) {
  const {colors} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.track}]}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={formatValue(value)}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: colors.primary},
            ]}>
            <AppText
              variant={isSelected ? 'bodyBold' : 'body'}
              color={isSelected ? 'onPrimary' : 'text'}
              isCentered>
              {formatValue(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: CORNER_RADIUS},
  segment: {
    flexGrow: 1,
    borderRadius: CORNER_RADIUS,
    paddingHorizontal: SPACING.sm,
  },
});
