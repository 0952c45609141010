import {AppText} from '../../components/AppText';
import {DateLineChart} from '../../components/charts/DateLineChart';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';
import type {Trends, WindowDayCount} from '../../tasks/queries/loadTrends';
import {WindowAverages} from './WindowAverages';

type Props = {
  metric: 'rmssdMs' | 'hrMean';
  windows: Trends['windows'];
  chartDayCount: WindowDayCount;
};

export function MetricTrendCard({metric, windows, chartDayCount}: Props) {
  const {t, formatBpm, formatMs} = useLocale();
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
      <DateLineChart
        title={title}
        series={windows[chartDayCount][metric].series}
        formatValue={formatValue}
      />
    </Card>
  );
}
