import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useLocale} from '../../contexts/LocaleContext';
import {
  WINDOW_DAY_COUNTS,
  type WindowDayCount,
} from '../../tasks/queries/loadTrends';
import {SPACING} from '../../theme/layoutTokens';

type Props = {children: (dayCount: WindowDayCount) => ReactNode};

/** Shows the 7-day and the 30-day average side by side. */
export function WindowAverages({children}: Props) {
  const {t} = useLocale();
  return (
    <View style={styles.row}>
      {WINDOW_DAY_COUNTS.map(dayCount => (
        <View key={dayCount} accessible style={styles.column}>
          <AppText variant="label" color="textSecondary">
            {t('trends.average', {dayCount})}
          </AppText>
          {children(dayCount)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  column: {flex: 1},
});
