import {AppText} from '../../components/AppText';
import {DateLineChart} from '../../components/charts/DateLineChart';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {ReadinessShape} from '../../components/readiness/ReadinessShape';
import {useLocale} from '../../contexts/LocaleContext';
import {MIN_BASELINE_READING_COUNT} from '../../domain/readiness/calculateReadiness';
import {getNearestLight} from '../../domain/trends/summarizeTrendWindow';
import {MISSING_VALUE} from '../../i18n/textFormat';
import type {Trends, WindowDayCount} from '../../tasks/queries/loadTrends';
import {WindowAverages} from './WindowAverages';

const LIGHTS = ['green', 'amber', 'red'] as const;

type Props = {windows: Trends['windows']; chartDayCount: WindowDayCount};

export function ReadinessTrendCard({windows, chartDayCount}: Props) {
  const {t, formatNumber} = useLocale();
  const formatScore = (score: number | null) =>
    score === null
      ? MISSING_VALUE
      : t(`readiness.${getNearestLight(score)}.word`);
  return (
    <Card title={t('trends.readiness')}>
      <WindowAverages>
        {dayCount => (
          <>
            <AppText variant="heading">
              {formatScore(windows[dayCount].readiness.mean)}
            </AppText>
            {LIGHTS.map(light => (
              <Row key={light}>
                <ReadinessShape light={light} size={12} />
                <AppText variant="label" color="textSecondary">
                  {t('trends.lightCount', {
                    word: t(`readiness.${light}.word`),
                    value: formatNumber(windows[dayCount].lightCounts[light]),
                  })}
                </AppText>
              </Row>
            ))}
          </>
        )}
      </WindowAverages>
      <DateLineChart
        title={t('trends.readiness')}
        series={windows[chartDayCount].readiness.series}
        formatValue={formatScore}
        emptyMessage={t('home.baselineHint', {
          requiredCount: MIN_BASELINE_READING_COUNT,
        })}
        yDomain={[1, 3]}
        formatYLabel={score =>
          Number.isInteger(score) ? formatScore(score) : ''
        }
      />
    </Card>
  );
}
