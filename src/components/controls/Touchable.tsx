import {useId} from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {usePressFilter} from '../../contexts/PressFilterContext';
import {MIN_TOUCH_SIZE} from '../../theme/layoutTokens';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  label: string;
  onPress: () => void;
  /** `PressFilter` treats the controls of one group as one control. */
  pressGroup?: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: role, label, minimum size, pressed state and `PressFilter`. */
export function Touchable({
  label,
  onPress,
  pressGroup,
  style,
  ...pressableProps
}: Props) {
  const pressFilter = usePressFilter();
  const instanceId = useId();

  function handlePress(event?: GestureResponderEvent) {
    const controlId = pressGroup ?? `${instanceId} ${label}`;
    // A press from a screen reader or a keyboard has no coordinates.
    const {pageX, pageY} = event?.nativeEvent ?? {};
    if (
      pageX === undefined ||
      pageY === undefined ||
      pressFilter.acceptPress({controlId, pageX, pageY})
    ) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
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
