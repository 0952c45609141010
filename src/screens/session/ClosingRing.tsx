import {ProgressRing, RingText} from '../../components/charts/ProgressRing';
import {Icon} from '../../components/Icon';
import {useLocale} from '../../contexts/LocaleContext';
import {getPlanDurationMs} from '../../domain/breathing/SessionPlan';
import {RESONANCE_PLAN} from '../../domain/training/resonance';
import type {SessionDetail} from '../../tasks/queries/loadSessionDetail';

export function ClosingRing({detail}: {detail: SessionDetail}) {
  const {t} = useLocale();
  const {session, sweepDetail, reachedStreakDays} = detail;
  if (session.mode === 'resonance' && !sweepDetail) {
    return (
      <ProgressRing
        fraction={
          (session.durationSec * 1000) / getPlanDurationMs(RESONANCE_PLAN)
        }>
        <Icon name="timer-sand" size={36} color="primary" />
        <RingText variant="heading">{t('resonance.notFinished')}</RingText>
      </ProgressRing>
    );
  }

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
