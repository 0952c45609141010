import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from './Touchable';

// The touch area extends this far beyond the visible chip.
const CHIP_MARGIN = 3;

type Props = {
  text: string;
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  onPress: () => void;
  /** The accessibility label; defaults to `text`. */
  label?: string;
  icon?: IconName;
};

export function Chip({
  text,
  role,
  isSelected,
  onPress,
  label = text,
  icon,
}: Props) {
  const {colors} = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      label={label}
      onPress={onPress}
      pressGroup={role === 'button' ? undefined : 'chips'}
      style={styles.touchArea}>
      <View style={[styles.chip, {backgroundColor, borderColor: colors.track}]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant={isSelected ? 'bodyBold' : 'body'} color={color}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({children}: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  touchArea: {flexGrow: 1, flexShrink: 1, padding: CHIP_MARGIN},
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CHIP_MARGIN,
  },
});
