import {useNavigation} from '@react-navigation/native';
import {ExplanationButton} from '../../components/feedback/ExplanationButton';
import {StatRow} from '../../components/StatCard';
import {StreakCard} from '../../components/StreakCard';
import type {LocalDate} from '../../domain/time/localDate';
import type {HomeSummary} from '../../tasks/queries/loadHomeSummary';
import {LastReadingCard} from './LastReadingCard';
import {ReadinessRing} from './ReadinessRing';
import {TrainingGoalCard} from './TrainingGoalCard';

type Props = {summary: HomeSummary; today: LocalDate};

/** The Home of a user with a reading or a paired strap. */
export function ReadinessOverview({summary, today}: Props) {
  const navigation = useNavigation();
  const openTraining = () => navigation.navigate('Tabs', {screen: 'Training'});
  const {latestReading, trainingProgress} = summary;
  return (
    <>
      <ReadinessRing summary={summary} />
      <StatRow>
        <LastReadingCard reading={latestReading} today={today} />
        <StreakCard
          streakDays={trainingProgress.streakDays}
          onPress={openTraining}
        />
      </StatRow>
      <TrainingGoalCard
        trainingProgress={trainingProgress}
        onPress={openTraining}
      />
      <ExplanationButton terms={['rmssd', 'baseline']} />
    </>
  );
}
