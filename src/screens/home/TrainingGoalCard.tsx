import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/charts/ProgressBar';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/Icon';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import type {TrainingProgress} from '../../domain/training/trainingProgram';

type Props = {trainingProgress: TrainingProgress; onPress: () => void};

export function TrainingGoalCard({trainingProgress, onPress}: Props) {
  const {t, formatMinutes, formatNumber} = useLocale();
  const title = t('training.today');
  const progressText = t('training.progress', {
    done: formatNumber(trainingProgress.completedMinutes),
    goal: formatMinutes(trainingProgress.goalMin),
  });
  return (
    <Touchable label={`${title}, ${progressText}`} onPress={onPress}>
      <Card>
        <Row isJustified>
          <AppText variant="bodyBold">{title}</AppText>
          <Row>
            <AppText variant="label" color="textSecondary">
              {progressText}
            </AppText>
            {trainingProgress.isGoalMet ? (
              <Icon name="check-circle" size={20} color="success" />
            ) : (
              <Icon name="chevron-right" size={20} color="textSecondary" />
            )}
          </Row>
        </Row>
        <ProgressBar label={title} fraction={trainingProgress.goalFraction} />
      </Card>
    </Touchable>
  );
}
