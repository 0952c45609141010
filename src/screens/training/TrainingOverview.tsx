import {useNavigation} from '@react-navigation/native';
import {ProgressRing, RingText} from '../../components/charts/ProgressRing';
import {Button} from '../../components/controls/Button';
import {Icon} from '../../components/Icon';
import {StatCard, StatRow} from '../../components/StatCard';
import {StreakCard} from '../../components/StreakCard';
import {useLocale} from '../../contexts/LocaleContext';
import {createPacedPlan} from '../../domain/breathing/SessionPlan';
import type {TrainingProgress} from '../../domain/training/trainingProgram';

export function TrainingOverview({
  trainingProgress,
}: {
  trainingProgress: TrainingProgress;
}) {
  const {t, formatMinutes, formatNumber, formatPace} = useLocale();
  const navigation = useNavigation();

  function startTraining() {
    navigation.navigate('SessionPlayer', {
      plan: createPacedPlan(
        'training',
        trainingProgress.paceBpm,
        trainingProgress.nextSessionMin,
      ),
    });
  }

  return (
    <>
      <ProgressRing
        fraction={trainingProgress.goalFraction}
        color={trainingProgress.isGoalMet ? 'success' : 'primary'}>
        <RingText color="textSecondary">
          {t('training.week', {week: trainingProgress.weekIndex + 1})}
        </RingText>
        {trainingProgress.isGoalMet ? (
          <>
            <Icon name="check" size={44} color="success" />
            <RingText variant="heading">{t('training.goalMet')}</RingText>
          </>
        ) : (
          <>
            <RingText variant="display">
              {formatNumber(trainingProgress.completedMinutes)}
            </RingText>
            <RingText color="textSecondary">
              {t('training.goalToday', {
                goal: formatMinutes(trainingProgress.goalMin),
              })}
            </RingText>
          </>
        )}
      </ProgressRing>
      <StatRow>
        <StreakCard streakDays={trainingProgress.streakDays} />
        <StatCard
          icon="metronome"
          value={formatPace(trainingProgress.paceBpm)}
          label={t(
            trainingProgress.isResonancePace
              ? 'training.resonancePace'
              : 'training.recommendedPace',
          )}
        />
      </StatRow>
      <Button label={t('training.start')} icon="play" onPress={startTraining} />
    </>
  );
}
