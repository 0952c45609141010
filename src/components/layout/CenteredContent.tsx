import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/layoutTokens';

/** Centers `children` vertically in the free height of a screen. */
export function CenteredContent({children}: PropsWithChildren) {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: SPACING.lg},
});
