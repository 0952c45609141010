import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../contexts/ThemeContext';
import type {ColorName} from '../theme/colors';

export type IconName = MaterialDesignIconsIconName;

type Props = {name: IconName; size?: number; color?: ColorName};

/** Decorative: the adjacent text or the enclosing control has the label. */
export function Icon({name, size = 24, color = 'text'}: Props) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
