import {useCallback} from 'react';
import {AppText} from '../../components/AppText';
import {BreathingIcon} from '../../components/BreathingIcon';
import {IconButton} from '../../components/controls/IconButton';
import {ExplanationButton} from '../../components/feedback/ExplanationButton';
import {QueryView} from '../../components/feedback/QueryView';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StatRow} from '../../components/StatCard';
import {StreakCard} from '../../components/StreakCard';
import {useLocale} from '../../contexts/LocaleContext';
import {getTimeOfDay} from '../../domain/time/timeOfDay';
import {useLocalDate} from '../../hooks/useLocalDate';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useStrap} from '../../hooks/useStrap';
import type {TabScreenProps} from '../../navigation/routes';
import {loadHomeSummary} from '../../tasks/queries/loadHomeSummary';
import {HomeActions} from './HomeActions';
import {LastReadingCard} from './LastReadingCard';
import {ReadinessRing} from './ReadinessRing';
import {TrainingGoalCard} from './TrainingGoalCard';

export function HomeScreen({navigation}: TabScreenProps<'Home'>) {
  const {t} = useLocale();
  const today = useLocalDate();
  const {isConnected} = useStrap();
  const query = useRecordQuery(
    useCallback(store => loadHomeSummary(store, today), [today]),
  );
  const openTraining = () => navigation.navigate('Training');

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
          <HomeActions hasRecords={query.data.hasRecords} />
        )
      }>
      <QueryView query={query}>
        {summary =>
          summary.hasRecords ? (
            <>
              <ReadinessRing summary={summary} />
              <StatRow>
                <LastReadingCard
                  reading={summary.latestReading}
                  today={today}
                />
                <StreakCard
                  streakDays={summary.trainingProgress.streakDays}
                  onPress={openTraining}
                />
              </StatRow>
              <TrainingGoalCard
                trainingProgress={summary.trainingProgress}
                onPress={openTraining}
              />
              <ExplanationButton terms={['rmssd', 'baseline']} />
            </>
          ) : (
            <CenteredContent>
              <BreathingIcon />
              <AppText variant="heading" isCentered>
                {t('home.empty')}
              </AppText>
            </CenteredContent>
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
