import type {RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import {DateLineChart} from '../../components/charts/DateLineChart';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';
import type {ReportChart} from '../../domain/export/createReportChart';
import type {Localization} from '../../i18n/createLocalization';
import {LIGHT_COLORS} from '../../theme/colors';

export function getChartTitle(
  {metric, series}: ReportChart,
  {t}: Localization,
): string {
  const title = t(
    metric === 'rmssd' ? 'export.columns.rmssd' : 'export.dailyMinutes',
  );
  const dayCount = series.daysPerPoint;
  if (dayCount > 1) {
    return t('export.chartPeriodMean', {title, dayCount});
  }
  return metric === 'rmssd' ? t('export.chartDailyMean', {title}) : title;
}

type Props = {chart: ReportChart; captureRef: RefObject<View | null>};

/** The PDF embeds a capture of this chart, so it always uses the light colors. */
export function ReportChartCard({chart, captureRef}: Props) {
  const localization = useLocale();
  const title = getChartTitle(chart, localization);
  return (
    <Card title={title}>
      <View ref={captureRef} collapsable={false} style={styles.chart}>
        <DateLineChart
          title={title}
          series={chart.series}
          formatValue={localization.formatNumber}
          colors={LIGHT_COLORS}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {backgroundColor: LIGHT_COLORS.surface},
});
