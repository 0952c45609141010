import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../theme/layoutTokens';
import {AppText} from './AppText';
import {Touchable} from './controls/Touchable';
import {Icon, type IconName} from './Icon';
import {Card} from './layout/Card';

// Three cards fit in a row at 320 dp; larger font scales wrap them.
const MIN_CARD_WIDTH = 88;

type Props = {
  value: string;
  label: string;
  icon?: IconName;
  onPress?: () => void;
};

export function StatCard({value, label, icon, onPress}: Props) {
  const {fontScale} = useWindowDimensions();
  const cellStyle = [styles.cell, {flexBasis: MIN_CARD_WIDTH * fontScale}];
  const accessibilityLabel = `${label}, ${value}`;
  const card = (
    <Card style={styles.card}>
      {icon && <Icon name={icon} color="accent" />}
      <AppText variant="heading" isCentered>
        {value}
      </AppText>
      <AppText variant="label" color="textSecondary" isCentered>
        {label}
      </AppText>
    </Card>
  );
  return onPress ? (
    <Touchable label={accessibilityLabel} onPress={onPress} style={cellStyle}>
      {card}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={cellStyle}>
      {card}
    </View>
  );
}

export function StatRow({children}: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  cell: {flexGrow: 1, flexDirection: 'row'},
  card: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
