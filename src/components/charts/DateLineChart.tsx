import {LineChart, type LineChartProps} from 'react-native-chart-kit/v2';
import {extent} from 'simple-statistics';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import {parseLocalDate} from '../../domain/time/localDate';
import type {DateSeries} from '../../domain/trends/createDateSeries';
import type {Colors} from '../../theme/colors';
import {createChartTheme} from '../../theme/createChartTheme';
import {AppText} from '../AppText';
import {ChartFrame} from './ChartFrame';
import {getAxisDomain} from './getAxisDomain';

const CHART_HEIGHT = 170;
const Y_AXIS_STEP = 5;
// Labels of a longer series show the year instead of the day.
const MAX_DAY_LABEL_DAY_COUNT = 300;

type Props = Pick<
  LineChartProps<DateSeries['points'][number]>,
  'yDomain' | 'formatYLabel'
> & {
  title: string;
  series: DateSeries;
  /** Formats the minimum and maximum in the text summary. */
  formatValue: (value: number) => string;
  /** Replaces a series that has no value. */
  emptyMessage?: string;
  /** Overrides the current theme. */
  colors?: Colors;
};

export function DateLineChart({
  title,
  series,
  formatValue,
  emptyMessage,
  colors,
  ...axisProps
}: Props) {
  const {t, formatMonthDay, formatMonthYear, formatNumber} = useLocale();
  const theme = useTheme();
  const values = series.points.flatMap(({value}) => value ?? []);
  if (values.length === 0) {
    return (
      <AppText variant="label" color="textSecondary">
        {emptyMessage ?? t('trends.noData')}
      </AppText>
    );
  }

  const chartColors = colors ?? theme.colors;
  const [min, max] = extent(values);
  const summary = t('chart.summary', {
    title,
    min: formatValue(min),
    max: formatValue(max),
  });
  const formatDateLabel =
    series.points.length * series.daysPerPoint > MAX_DAY_LABEL_DAY_COUNT
      ? formatMonthYear
      : formatMonthDay;
  return (
    <ChartFrame summary={summary} height={CHART_HEIGHT}>
      {width => (
        <LineChart
          data={series.points}
          xKey="localDate"
          series={[
            {
              yKey: 'value',
              strokeWidth: 2,
              dot: {radius: 2.5, fill: chartColors.primary, strokeWidth: 0},
            },
          ]}
          width={width}
          height={CHART_HEIGHT}
          theme={createChartTheme(chartColors)}
          showHorizontalGridLines
          labelStrategy="skip"
          yDomain={getAxisDomain(min, max, Y_AXIS_STEP)}
          formatXLabel={localDate =>
            formatDateLabel(parseLocalDate(String(localDate)))
          }
          formatYLabel={value => formatNumber(value)}
          accessibilityLabel={summary}
          {...axisProps}
        />
      )}
    </ChartFrame>
  );
}
