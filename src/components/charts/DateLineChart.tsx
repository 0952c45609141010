import {LineChart} from 'react-native-chart-kit/v2';
import {extent} from 'simple-statistics';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {RmssdBand} from '../../domain/readiness/baseline';
import {parseLocalDate} from '../../domain/time/localDate';
import type {DateSeries} from '../../domain/trends/createDateSeries';
import type {Colors} from '../../theme/colors';
import {createChartTheme} from '../../theme/createChartTheme';
import {ChartFrame} from './ChartFrame';
import {getAxisDomain} from './getAxisDomain';

const CHART_HEIGHT = 170;
const Y_AXIS_STEP = 5;
// Labels of a longer series show the year instead of the day.
const MAX_DAY_LABEL_DAY_COUNT = 300;

export const BAND_OPACITY = 0.2;

type Props = {
  title: string;
  /** Must have at least one value. */
  series: DateSeries;
  /** Formats the values in the text summary. */
  formatValue: (value: number) => string;
  /** Draws the line through `rollingMean` instead of through the dots. */
  hasRollingMean?: boolean;
  band?: RmssdBand | null;
  /** Overrides the current theme. */
  colors?: Colors;
};

export function DateLineChart({
  title,
  series,
  formatValue,
  hasRollingMean,
  band,
  colors,
}: Props) {
  const {t, formatMonthDay, formatMonthYear, formatNumber} = useLocale();
  const theme = useTheme();
  const values = series.points.flatMap(({value}) => value ?? []);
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
  const plottedValues = [
    ...values,
    ...(hasRollingMean
      ? series.points.flatMap(({rollingMean}) => rollingMean ?? [])
      : []),
    ...(band ? [band.lowMs, band.highMs] : []),
  ];
  const {primary, textSecondary, accent} = chartColors;
  const dot = {radius: 2.5, strokeWidth: 0};

  return (
    <ChartFrame summary={summary} height={CHART_HEIGHT}>
      {width => (
        <LineChart
          data={series.points}
          xKey="localDate"
          series={
            hasRollingMean
              ? [
                  {
                    yKey: 'value',
                    strokeOpacity: 0,
                    dot: {...dot, fill: textSecondary},
                  },
                  {
                    yKey: 'rollingMean',
                    color: primary,
                    strokeWidth: 2,
                    dot: false,
                  },
                ]
              : [{yKey: 'value', strokeWidth: 2, dot: {...dot, fill: primary}}]
          }
          referenceBands={
            band
              ? [
                  {
                    y1: band.lowMs,
                    y2: band.highMs,
                    color: accent,
                    opacity: BAND_OPACITY,
                  },
                ]
              : []
          }
          legend={false}
          width={width}
          height={CHART_HEIGHT}
          theme={createChartTheme(chartColors)}
          showHorizontalGridLines
          labelStrategy="skip"
          yDomain={getAxisDomain(...extent(plottedValues), Y_AXIS_STEP)}
          formatXLabel={localDate =>
            formatDateLabel(parseLocalDate(String(localDate)))
          }
          formatYLabel={value => formatNumber(value)}
          accessibilityLabel={summary}
        />
      )}
    </ChartFrame>
  );
}
