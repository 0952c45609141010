import {memo} from 'react';
import {extent, sum} from 'simple-statistics';
import {useLocale} from '../../contexts/LocaleContext';
import {toHeartRateBpm} from '../../domain/hrv/toHeartRateBpm';
import {formatDuration} from '../../i18n/textFormat';
import {AppText} from '../AppText';
import {Card} from '../layout/Card';
import {BeatPlot, type BeatPoint} from './BeatPlot';
import {ChartFrame} from './ChartFrame';
import {getAxisDomain} from './getAxisDomain';

const LIVE_WINDOW_MS = 60_000;
const CHART_HEIGHT = 140;
const MIN_LIVE_CHART_HEIGHT = 88;

type Props = {
  /** 'rr' is the tachogram. */
  metric: 'rr' | 'heartRate';
  /** null omits a beat and breaks the line. */
  rrClean: readonly (number | null)[];
  /** Defines the time axis: `rrClean` sums to less after a missed beat. */
  rrRaw: readonly number[];
  artefactIndexes?: readonly number[];
  gapIndexes?: readonly number[];
  /** Shows the last `LIVE_WINDOW_MS` instead of the whole series. */
  isLive?: boolean;
};

// The last beat is at the right edge; beats older than `windowMs` are omitted.
function createBeatPoints(
  {metric, rrClean, rrRaw, artefactIndexes, gapIndexes}: Props,
  windowMs: number,
): BeatPoint[] {
  const artefactIndexSet = new Set(artefactIndexes);
  const gapIndexSet = new Set(gapIndexes);
  const points: BeatPoint[] = [];
  let ageMs = 0;
  for (
    let index = rrClean.length - 1;
    index >= 0 && ageMs <= windowMs;
    index--
  ) {
    const rrMs = rrClean[index];
    if (rrMs !== null) {
      points.push({
        timeFraction: 1 - ageMs / windowMs,
        value: metric === 'rr' ? rrMs : toHeartRateBpm(rrMs),
        isCorrected: artefactIndexSet.has(index),
        isAfterGap: gapIndexSet.has(index) || rrClean[index - 1] === null,
      });
    }
    ageMs += rrRaw[index];
  }
  return points.reverse();
}

function BeatChartView(props: Props) {
  const {t, formatBpm, formatMs} = useLocale();
  const {title, formatValue, axisStep} =
    props.metric === 'rr'
      ? {
          title: t('chart.tachogram'),
          formatValue: formatMs,
          axisStep: 50,
        }
      : {
          title: t('explanations.heartRate.title'),
          formatValue: formatBpm,
          axisStep: 5,
        };

  const windowMs = props.isLive ? LIVE_WINDOW_MS : sum(props.rrRaw.slice(1));
  const windowSec = windowMs / 1000;
  const points = createBeatPoints(props, windowMs);
  const hasLine = points.length >= 2;
  const [min, max] = hasLine ? extent(points.map(({value}) => value)) : [0, 0];
  const summary = hasLine
    ? t('chart.summary', {title, min: formatValue(min), max: formatValue(max)})
    : t('chart.waiting');
  const xLabels = props.isLive
    ? [
        t('chart.secondsAgo', {value: windowSec}),
        t('chart.secondsAgo', {value: windowSec / 2}),
        t('chart.now'),
      ]
    : [0, windowSec / 2, windowSec].map(timeSec =>
        formatDuration(Math.round(timeSec)),
      );

  return (
    <ChartFrame
      summary={summary}
      height={props.isLive ? MIN_LIVE_CHART_HEIGHT : CHART_HEIGHT}>
      {(width, height) =>
        hasLine ? (
          <BeatPlot
            width={width}
            height={height}
            points={points}
            yDomain={getAxisDomain(min, max, axisStep)}
            xLabels={xLabels}
          />
        ) : (
          <AppText variant="label" color="textSecondary" isCentered>
            {summary}
          </AppText>
        )
      }
    </ChartFrame>
  );
}

/** A per-beat line chart. Memoized, so that countdown ticks do not redraw it. */
export const BeatChart = memo(BeatChartView);

export function TachogramCard(props: Omit<Props, 'metric'>) {
  const {t} = useLocale();
  return (
    <Card
      title={t('chart.tachogram')}
      caption={t('chart.tachogramLegend')}
      isFlexible={props.isLive}>
      <BeatChart metric="rr" {...props} />
    </Card>
  );
}
