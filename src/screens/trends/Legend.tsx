import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/layout/Row';
import {SPACING} from '../../theme/layoutTokens';

export function Legend({children}: PropsWithChildren) {
  return <Row style={styles.legend}>{children}</Row>;
}

/** `children` is the marker that `label` explains. */
export function LegendItem({
  label,
  children,
}: PropsWithChildren<{label: string}>) {
  return (
    <Row style={styles.item}>
      {children}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md},
  item: {gap: SPACING.xs},
});
