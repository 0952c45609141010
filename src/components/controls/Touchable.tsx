import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/layoutTokens';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a minimum size and a pressed state. */
export function Touchable({label, onPress, style, ...pressableProps}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      {...pressableProps}
      style={({pressed}) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  touchable: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
