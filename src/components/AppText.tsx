import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {TEXT_VARIANTS, type TextVariant} from '../theme/layoutTokens';

type TextColorName =
  'text' | 'textSecondary' | 'primary' | 'onPrimary' | 'onCircle' | 'error';

type Props = TextProps & {
  variant?: TextVariant;
  color?: TextColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props) {
  const {colors} = useTheme();
  return (
    <Text
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
