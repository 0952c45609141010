import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {CARD_SHADOW, CORNER_RADIUS, SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Row} from './Row';

type Props = ViewProps & {
  title?: string;
  /** Appears beside `title`. */
  caption?: string;
  isTinted?: boolean;
  /** For children that are full-height controls and need no spacing. */
  isCompact?: boolean;
  /** Grows into the free height of the screen. */
  isFlexible?: boolean;
};

export function Card({
  title,
  caption,
  isTinted,
  isCompact,
  isFlexible,
  style,
  children,
  ...viewProps
}: Props) {
  const {colors} = useTheme();
  const backgroundColor = isTinted ? colors.surfaceVariant : colors.surface;
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        {backgroundColor},
        style,
      ]}>
      {title !== undefined && (
        <Row isJustified>
          <AppText role="heading" variant="bodyBold">
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="label" color="textSecondary">
              {caption}
            </AppText>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

/** Separates the rows of a `Card`. */
export function Divider() {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.track}]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1},
  card: {
    borderRadius: CORNER_RADIUS,
    boxShadow: CARD_SHADOW,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  flexible: {flexGrow: 1},
  compact: {gap: 0, paddingVertical: SPACING.xs},
});
