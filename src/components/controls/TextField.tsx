import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  SPACING,
  TEXT_VARIANTS,
} from '../../theme/layoutTokens';

type Props = Omit<TextInputProps, 'style'> & {label: string};

export function TextField({label, ...inputProps}: Props) {
  const {colors} = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        {
          color: colors.text,
          backgroundColor: colors.surfaceVariant,
          borderColor: colors.textSecondary,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: {maxHeight: 120, textAlignVertical: 'top'},
});
