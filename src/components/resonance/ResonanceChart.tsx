import {BarChart, type BarChartRenderBarProps} from 'react-native-chart-kit/v2';
import {G, Rect, Text} from 'react-native-svg';
import {ChartFrame} from '../../components/charts/ChartFrame';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {
  ResonanceBlock,
  ResonanceResult,
} from '../../domain/training/resonance';
import {joinDetails, MISSING_VALUE} from '../../i18n/textFormat';
import {createChartTheme} from '../../theme/createChartTheme';
import {TEXT_VARIANTS} from '../../theme/layoutTokens';

const CHART_HEIGHT = 230;
// Leaves space for two lines of text above the tallest bar.
const Y_AXIS_HEADROOM_FACTOR = 1.25;
const MIN_Y_AXIS_MAX_BPM = 10;

export function ResonanceChart({result}: {result: ResonanceResult}) {
  const {t, formatBpm, formatNumber, formatPace} = useLocale();
  const {colors} = useTheme();

  function getBarAppearance({
    paceBpm,
    isFlagged,
    isInterrupted,
  }: ResonanceBlock) {
    if (isFlagged) {
      return {
        marker: t(
          isInterrupted ? 'resonance.interrupted' : 'resonance.flagged',
        ),
        fill: colors.surface,
        strokeDasharray: '4 3',
      };
    }
    return paceBpm === result.bestPaceBpm
      ? {marker: t('resonance.best'), fill: colors.primary}
      : {marker: '', fill: colors.track};
  }

  function renderBar({
    bar: {key, dataIndex, x, y, width, height},
  }: BarChartRenderBarProps) {
    const block = result.blocks[dataIndex];
    const {marker, ...rectProps} = getBarAppearance(block);
    const textProps = {
      ...TEXT_VARIANTS.captionBold,
      x: x + width / 2,
      fill: colors.text,
      textAnchor: 'middle',
    } as const;
    return (
      <G key={key}>
        <Rect
          x={x}
          y={y}
          width={width}
          height={height}
          rx={4}
          stroke={colors.primary}
          {...rectProps}
        />
        <Text {...textProps} y={y - 6}>
          {block.meanSwingBpm === null
            ? MISSING_VALUE
            : formatNumber(block.meanSwingBpm, 1)}
        </Text>
        <Text {...textProps} y={y - 21}>
          {marker}
        </Text>
      </G>
    );
  }

  const bars = result.blocks.map(block => ({
    pace: formatNumber(block.paceBpm, 1),
    swingBpm: block.meanSwingBpm ?? 0,
  }));
  const yMax = Math.max(
    MIN_Y_AXIS_MAX_BPM,
    ...bars.map(bar => bar.swingBpm * Y_AXIS_HEADROOM_FACTOR),
  );
  const summary = result.blocks
    .map(block =>
      joinDetails(
        formatPace(block.paceBpm),
        formatBpm(block.meanSwingBpm, 1),
        getBarAppearance(block).marker,
      ),
    )
    .join('; ');

  return (
    <ChartFrame summary={summary} height={CHART_HEIGHT}>
      {width => (
        <BarChart
          data={bars}
          xKey="pace"
          yKey="swingBpm"
          width={width}
          height={CHART_HEIGHT}
          theme={createChartTheme(colors)}
          yDomain={{min: 0, max: yMax, nice: true}}
          labelStrategy="show"
          formatYLabel={value => formatNumber(value)}
          renderBar={renderBar}
          accessibilityLabel={summary}
        />
      )}
    </ChartFrame>
  );
}
