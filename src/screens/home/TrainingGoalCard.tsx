import {ProgressBar} from '../../components/charts/ProgressBar';
import {useLocale} from '../../contexts/LocaleContext';
import type {TrainingProgress} from '../../domain/training/trainingProgram';
import {LinkCard} from './LinkCard';

type Props = {trainingProgress: TrainingProgress; onPress: () => void};

export function TrainingGoalCard({trainingProgress, onPress}: Props) {
  const {t, formatMinutes, formatNumber} = useLocale();
  const {isGoalMet, completedMinutes, goalMin, goalFraction} = trainingProgress;
  const progressText = t('training.progress', {
    done: formatNumber(completedMinutes),
    goal: formatMinutes(goalMin),
  });
  return (
    <LinkCard
      title={t('training.title')}
      caption={isGoalMet ? t('training.goalMet') : progressText}
      onPress={onPress}>
      <ProgressBar label={t('training.title')} fraction={goalFraction} />
    </LinkCard>
  );
}
