import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {
  BAND_OPACITY,
  DateLineChart,
} from '../../components/charts/DateLineChart';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import {ROLLING_MEAN_DAY_COUNT} from '../../domain/trends/createDateSeries';
import type {Trends} from '../../tasks/queries/loadTrends';
import {Legend, LegendItem} from './Legend';
import {WindowAverages} from './WindowAverages';

type Props = {
  metric: 'rmssdMs' | 'hrMean';
  trends: Trends;
};

export function MetricTrendCard({
  metric,
  trends: {windows, period, todayBand},
}: Props) {
  const {t, formatBpm, formatMs} = useLocale();
  const {colors} = useTheme();
  const {series} = period[metric];
  const band = metric === 'rmssdMs' ? todayBand : null;
  const {title, unit, formatValue} =
    metric === 'rmssdMs'
      ? {
          title: t('explanations.rmssd.title'),
          unit: t('units.msSymbol'),
          formatValue: formatMs,
        }
      : {
          title: t('trends.restingHeartRate'),
          unit: t('units.bpmSymbol'),
          formatValue: formatBpm,
        };
  return (
    <Card title={title} caption={unit}>
      <WindowAverages>
        {dayCount => (
          <AppText variant="heading">
            {formatValue(windows[dayCount][metric].mean)}
          </AppText>
        )}
      </WindowAverages>
      {period.emptyReason ? (
        <AppText variant="label" color="textSecondary">
          {t(`trends.empty.${period.emptyReason}`)}
        </AppText>
      ) : (
        <>
          <DateLineChart
            title={title}
            series={series}
            formatValue={formatValue}
            hasRollingMean
            band={band}
          />
          <Legend>
            <LegendItem
              label={
                series.daysPerPoint > 1
                  ? t('trends.average', {dayCount: series.daysPerPoint})
                  : t('trends.day')
              }>
              <View
                style={[styles.dot, {backgroundColor: colors.textSecondary}]}
              />
            </LegendItem>
            <LegendItem
              label={t('trends.average', {dayCount: ROLLING_MEAN_DAY_COUNT})}>
              <View style={[styles.line, {backgroundColor: colors.primary}]} />
            </LegendItem>
            {band && (
              <LegendItem label={t('trends.baselineToday')}>
                <View style={[styles.band, {backgroundColor: colors.accent}]} />
              </LegendItem>
            )}
          </Legend>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {width: 6, height: 6, borderRadius: 3},
  line: {width: 12, height: 2},
  band: {width: 14, height: 10, opacity: BAND_OPACITY},
});
