import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACING} from '../../theme/layoutTokens';

type Props = ViewProps & {
  /** Pushes the children to both edges, and wraps them when they do not fit. */
  isJustified?: boolean;
};

export function Row({isJustified, style, ...viewProps}: Props) {
  return (
    <View
      {...viewProps}
      style={[styles.row, isJustified && styles.justified, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  justified: {
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
  },
});
