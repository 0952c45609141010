import {AppText} from '../../components/AppText';
import {Card} from '../../components/layout/Card';
import {ReadinessShape} from '../../components/readiness/ReadinessShape';
import {useLocale} from '../../contexts/LocaleContext';
import {READINESS_LIGHTS} from '../../domain/readiness/calculateReadiness';
import {getNearestLight} from '../../domain/trends/summarizeTrendWindow';
import {MISSING_VALUE} from '../../i18n/textFormat';
import type {Trends} from '../../tasks/queries/loadTrends';
import {Legend, LegendItem} from './Legend';
import {ReadinessCalendar} from './ReadinessCalendar';
import {WindowAverages} from './WindowAverages';

export function ReadinessTrendCard({windows, period, dailyReadings}: Trends) {
  const {t, formatNumber} = useLocale();
  const formatScore = (score: number | null) =>
    score === null
      ? MISSING_VALUE
      : t(`readiness.${getNearestLight(score)}.word`);
  return (
    <Card title={t('trends.readiness')}>
      <WindowAverages>
        {dayCount => (
          <AppText variant="heading">
            {formatScore(windows[dayCount].meanReadinessScore)}
          </AppText>
        )}
      </WindowAverages>
      {period.meanReadinessScore === null ? (
        <AppText variant="label" color="textSecondary">
          {t(`trends.empty.${period.emptyReason ?? 'noBaseline'}`)}
        </AppText>
      ) : (
        <>
          {dailyReadings && <ReadinessCalendar dailyReadings={dailyReadings} />}
          <Legend>
            {READINESS_LIGHTS.map(light => (
              <LegendItem
                key={light}
                label={t('trends.lightCount', {
                  word: t(`readiness.${light}.word`),
                  value: formatNumber(period.lightCounts[light]),
                })}>
                <ReadinessShape light={light} size={12} />
              </LegendItem>
            ))}
          </Legend>
        </>
      )}
    </Card>
  );
}
