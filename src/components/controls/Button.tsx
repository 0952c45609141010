import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {
  CORNER_RADIUS,
  MAX_CONSTRAINED_FONT_SCALE,
  SPACING,
} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', border: 'primary', content: 'onPrimary'},
  secondary: {background: 'surface', border: 'primary', content: 'primary'},
  destructive: {background: 'surface', border: 'error', content: 'error'},
} as const;

type Props = {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a Row with its siblings. */
  isFlexible?: boolean;
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  isBusy,
  isFlexible,
}: Props) {
  const {colors} = useTheme();
  const {background, border, content} = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        isFlexible && styles.flexible,
        {backgroundColor: colors[background], borderColor: colors[border]},
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant="button"
        color={content}
        isCentered
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
  flexible: {flexGrow: 1},
});
