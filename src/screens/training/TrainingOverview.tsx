import {useNavigation} from '@react-navigation/native';
import {ProgressRing, RingText} from '../../components/charts/ProgressRing';
import {Button} from '../../components/controls/Button';
import {StatCard, StatRow} from '../../components/StatCard';
import {StreakCard} from '../../components/StreakCard';
import {useLocale} from '../../contexts/LocaleContext';
import {createPacedPlan} from '../../domain/breathing/SessionPlan';
import type {TrainingProgress} from '../../domain/training/trainingProgram';

export function TrainingOverview({training}: {training: TrainingProgress}) {
  const {t, formatMinutes, formatNumber, formatPace} = useLocale();
  const navigation = useNavigation();

  function startTraining() {
    navigation.navigate('SessionPlayer', {
      plan: createPacedPlan(
        'training',
        training.paceBpm,
        training.nextSessionMin,
      ),
    });
  }

  return (
    <>
      <ProgressRing
        fraction={training.goalFraction}
        color={training.isGoalMet ? 'success' : 'primary'}>
        <RingText color="textSecondary">
          {t('training.week', {week: training.weekIndex + 1})}
        </RingText>
        <RingText variant="display">{formatNumber(training.doneMin)}</RingText>
        <RingText color="textSecondary">
          {t('training.goalToday', {goal: formatMinutes(training.goalMin)})}
        </RingText>
        {training.isGoalMet && (
          <RingText variant="labelBold">{t('training.goalMet')}</RingText>
        )}
      </ProgressRing>
      <StatRow>
        <StreakCard streakDays={training.streakDays} />
        <StatCard
          icon="metronome"
          value={formatPace(training.paceBpm)}
          label={t(
            training.isResonancePace
              ? 'training.resonancePace'
              : 'training.recommendedPace',
          )}
        />
      </StatRow>
      <Button label={t('training.start')} icon="play" onPress={startTraining} />
    </>
  );
}
