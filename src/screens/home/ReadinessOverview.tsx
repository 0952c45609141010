import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ExplanationButton} from '../../components/feedback/ExplanationButton';
import {DeviationLines} from '../../components/readiness/ReadinessAdvice';
import {StatRow} from '../../components/StatCard';
import {StreakCard} from '../../components/StreakCard';
import {isBaselineEligible} from '../../domain/records/Reading';
import type {LocalDate} from '../../domain/time/localDate';
import type {HomeSummary} from '../../tasks/queries/loadHomeSummary';
import {SPACING} from '../../theme/layoutTokens';
import {BackupReminder} from './BackupReminder';
import {LastReadingCard} from './LastReadingCard';
import {ReadinessRing} from './ReadinessRing';
import {TrainingGoalCard} from './TrainingGoalCard';
import {WeekReadinessCard} from './WeekReadinessCard';

type Props = {summary: HomeSummary; today: LocalDate};

/** The Home of a user with a reading or a paired strap. */
export function ReadinessOverview({summary, today}: Props) {
  const navigation = useNavigation();
  const openTraining = () => navigation.navigate('Tabs', {screen: 'Training'});
  const {todayResult, latestReading, dailyReadings, trainingProgress} = summary;
  return (
    <>
      <View style={styles.readiness}>
        <ReadinessRing todayResult={todayResult} />
        {todayResult?.assessment.deviations &&
          isBaselineEligible(todayResult.reading) && (
            <DeviationLines
              reading={todayResult.reading}
              deviations={todayResult.assessment.deviations}
            />
          )}
      </View>
      <StatRow>
        <LastReadingCard reading={latestReading} today={today} />
        <StreakCard
          streakDays={trainingProgress.streakDays}
          onPress={openTraining}
        />
      </StatRow>
      <BackupReminder />
      <WeekReadinessCard dailyReadings={dailyReadings} />
      <TrainingGoalCard
        trainingProgress={trainingProgress}
        onPress={openTraining}
      />
      <ExplanationButton terms={['lights', 'rmssd', 'baseline']} />
    </>
  );
}

const styles = StyleSheet.create({
  readiness: {alignItems: 'center', gap: SPACING.sm},
});
