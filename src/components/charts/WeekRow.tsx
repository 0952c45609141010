import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {
  CORNER_RADIUS,
  MAX_CONSTRAINED_FONT_SCALE,
  SPACING,
} from '../../theme/layoutTokens';
import {AppText} from '../AppText';

/** A row of seven `WeekCell`s of equal width. */
export function WeekRow({children}: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

export function WeekCell({
  isHighlighted,
  children,
}: PropsWithChildren<{isHighlighted?: boolean}>) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.cell,
        isHighlighted && {backgroundColor: colors.surfaceVariant},
      ]}>
      {children}
    </View>
  );
}

/** Text that scales no further than a `WeekCell` allows. */
export function WeekText({
  isEmphasized,
  children,
}: PropsWithChildren<{isEmphasized?: boolean}>) {
  return (
    <AppText
      variant={isEmphasized ? 'captionBold' : 'caption'}
      color={isEmphasized ? 'text' : 'textSecondary'}
      maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
});
