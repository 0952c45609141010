import {ProgressRing, RingText} from '../../components/charts/ProgressRing';
import {Icon} from '../../components/Icon';
import {useLocale} from '../../contexts/LocaleContext';
import type {SessionDetail} from '../../tasks/queries/loadSessionDetail';

export function ClosingRing({
  detail: {reachedStreakDays},
}: {
  detail: SessionDetail;
}) {
  const {t} = useLocale();
  const isGoalReached = reachedStreakDays !== null;
  const color = isGoalReached ? 'success' : 'primary';
  return (
    <ProgressRing fraction={1} color={color}>
      <Icon name="check" size={44} color={color} />
      <RingText variant="heading">
        {t(isGoalReached ? 'training.goalMet' : 'summary.wellDone')}
      </RingText>
      {isGoalReached && (
        <RingText variant="label" color="textSecondary">
          {t('summary.streak', {count: reachedStreakDays})}
        </RingText>
      )}
    </ProgressRing>
  );
}
