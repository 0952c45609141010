import {type PropsWithChildren, useCallback, useState} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {ExplanationButton} from '../../components/feedback/ExplanationButton';
import {QueryView} from '../../components/feedback/QueryView';
import {StatusCard} from '../../components/feedback/StatusCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {useLocalDate} from '../../hooks/useLocalDate';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useStrapNavigation} from '../../hooks/useStrapNavigation';
import type {TabScreenProps} from '../../navigation/routes';
import {
  loadTrends,
  PERIOD_DAY_COUNTS,
  type PeriodDayCount,
  type Trends,
  YEAR_DAY_COUNT,
} from '../../tasks/queries/loadTrends';
import {MetricTrendCard} from './MetricTrendCard';
import {ReadinessTrendCard} from './ReadinessTrendCard';
import {TagImpactCard} from './TagImpactCard';
import {TimeOfDayCard} from './TimeOfDayCard';

const MIN_READING_COUNT = 3;

/** `children` is the period selector. */
function TrendCards({trends, children}: PropsWithChildren<{trends: Trends}>) {
  const {t} = useLocale();
  const openStrapScreen = useStrapNavigation();
  const {readingCount} = trends;

  if (readingCount < MIN_READING_COUNT) {
    return (
      <StatusCard
        icon="chart-line"
        title={t('trends.needReadings')}
        message={t('trends.needReadingsHint', {readingCount})}>
        <Button
          label={t('measure.title')}
          icon="heart-pulse"
          onPress={() => openStrapScreen('Measure')}
        />
      </StatusCard>
    );
  }
  return (
    <>
      {children}
      <MetricTrendCard metric="rmssdMs" trends={trends} />
      <ReadinessTrendCard {...trends} />
      <MetricTrendCard metric="hrMean" trends={trends} />
      <TimeOfDayCard {...trends.timesOfDay} />
      <TagImpactCard {...trends} />
      <AppText variant="label" color="textSecondary" isCentered>
        {t('trends.poorExcluded')}
      </AppText>
      <ExplanationButton terms={['lights', 'rmssd', 'baseline', 'quality']} />
    </>
  );
}

export function TrendsScreen({navigation}: TabScreenProps<'Trends'>) {
  const {t} = useLocale();
  const today = useLocalDate();
  const [periodDayCount, setPeriodDayCount] = useState<PeriodDayCount>(7);
  const query = useRecordQuery(
    useCallback(
      store => loadTrends(store, today, periodDayCount),
      [today, periodDayCount],
    ),
  );
  return (
    <ScreenLayout
      title={t('tabs.Trends')}
      headerRight={
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={() => navigation.navigate('History')}
        />
      }>
      <QueryView query={query}>
        {trends => (
          <TrendCards trends={trends}>
            <SegmentedControl
              label={t('trends.period')}
              values={PERIOD_DAY_COUNTS}
              selectedValue={periodDayCount}
              formatValue={dayCount =>
                dayCount === YEAR_DAY_COUNT
                  ? t('trends.year')
                  : t('trends.days', {dayCount})
              }
              onSelect={setPeriodDayCount}
            />
          </TrendCards>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
