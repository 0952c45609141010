import {useCallback, useState} from 'react';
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
  type Trends,
  WINDOW_DAY_COUNTS,
  type WindowDayCount,
} from '../../tasks/queries/loadTrends';
import {MetricTrendCard} from './MetricTrendCard';
import {ReadinessTrendCard} from './ReadinessTrendCard';
import {TagImpactCard} from './TagImpactCard';
import {TimeOfDayCard} from './TimeOfDayCard';

const MIN_READING_COUNT = 3;

function TrendCards({readingCount, windows, timesOfDay, tags}: Trends) {
  const {t} = useLocale();
  const openStrapScreen = useStrapNavigation();
  const [chartDayCount, setChartDayCount] = useState<WindowDayCount>(7);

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
      <SegmentedControl
        label={t('trends.period')}
        values={WINDOW_DAY_COUNTS}
        selectedValue={chartDayCount}
        formatValue={dayCount => t('trends.days', {dayCount})}
        onSelect={setChartDayCount}
      />
      <MetricTrendCard
        metric="rmssdMs"
        windows={windows}
        chartDayCount={chartDayCount}
      />
      <ReadinessTrendCard windows={windows} chartDayCount={chartDayCount} />
      <MetricTrendCard
        metric="hrMean"
        windows={windows}
        chartDayCount={chartDayCount}
      />
      <TimeOfDayCard {...timesOfDay} />
      <TagImpactCard {...tags} />
      <AppText variant="label" color="textSecondary" isCentered>
        {t('trends.poorExcluded')}
      </AppText>
      <ExplanationButton terms={['rmssd', 'baseline', 'quality']} />
    </>
  );
}

export function TrendsScreen({navigation}: TabScreenProps<'Trends'>) {
  const {t} = useLocale();
  const today = useLocalDate();
  const query = useRecordQuery(
    useCallback(store => loadTrends(store, today), [today]),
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
        {trends => <TrendCards {...trends} />}
      </QueryView>
    </ScreenLayout>
  );
}
