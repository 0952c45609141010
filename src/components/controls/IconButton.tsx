import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {CARD_SHADOW, MIN_TOUCH_SIZE} from '../../theme/layoutTokens';
import {Icon, type IconName} from '../Icon';
import {Touchable} from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a raised circle behind the icon. */
  background?: ColorName;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  size = MIN_TOUCH_SIZE,
  isDisabled,
}: Props) {
  const {colors} = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        {width: size, height: size, borderRadius: size / 2},
        background && {
          backgroundColor: colors[background],
          boxShadow: CARD_SHADOW,
        },
      ]}>
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
