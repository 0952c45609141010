import {useCallback} from 'react';
import {AppText} from '../../components/AppText';
import {BreathingIcon} from '../../components/BreathingIcon';
import {IconButton} from '../../components/controls/IconButton';
import {QueryView} from '../../components/feedback/QueryView';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import type {Strap} from '../../domain/strap/Strap';
import {getTimeOfDay} from '../../domain/time/timeOfDay';
import {useLocalDate} from '../../hooks/useLocalDate';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {usePairedStrap, useStrap} from '../../hooks/useStrap';
import type {TabScreenProps} from '../../navigation/routes';
import {
  type HomeSummary,
  loadHomeSummary,
} from '../../tasks/queries/loadHomeSummary';
import {BreathingOverview} from './BreathingOverview';
import {HomeActions, type HomeLayout} from './HomeActions';
import {ReadinessOverview} from './ReadinessOverview';

function selectLayout(
  {hasRecords, latestReading, latestSession}: HomeSummary,
  pairedStrap: Strap | null,
): HomeLayout {
  if (!hasRecords) {
    return 'empty';
  }
  return latestSession && !latestReading && !pairedStrap
    ? 'breathing'
    : 'readiness';
}

export function HomeScreen({navigation}: TabScreenProps<'Home'>) {
  const {t} = useLocale();
  const today = useLocalDate();
  const {isConnected} = useStrap();
  const query = useRecordQuery(
    useCallback(store => loadHomeSummary(store, today), [today]),
  );
  const pairedStrap = usePairedStrap();

  function renderOverview(summary: HomeSummary) {
    const layout = selectLayout(summary, pairedStrap);
    if (layout === 'empty') {
      return (
        <CenteredContent>
          <BreathingIcon />
          <AppText variant="heading" isCentered>
            {t('home.empty')}
          </AppText>
        </CenteredContent>
      );
    }
    return layout === 'breathing' && summary.latestSession ? (
      <BreathingOverview
        summary={summary}
        latestSession={summary.latestSession}
        today={today}
      />
    ) : (
      <ReadinessOverview summary={summary} today={today} />
    );
  }

  return (
    <ScreenLayout
      title={t(`home.greetings.${getTimeOfDay(new Date().getHours())}`)}
      headerRight={
        <>
          <IconButton
            icon="history"
            label={t('history.title')}
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon={isConnected ? 'bluetooth-connect' : 'bluetooth'}
            label={t('sensor.title')}
            onPress={() => navigation.navigate('Sensor')}
          />
        </>
      }
      footer={
        query.status === 'loaded' && (
          <HomeActions layout={selectLayout(query.data, pairedStrap)} />
        )
      }>
      <QueryView query={query}>{renderOverview}</QueryView>
    </ScreenLayout>
  );
}
