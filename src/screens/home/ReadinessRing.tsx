import {ProgressRing, RingText} from '../../components/charts/ProgressRing';
import {Icon} from '../../components/Icon';
import {
  READINESS_COLORS,
  ReadinessShape,
} from '../../components/readiness/ReadinessShape';
import {useLocale} from '../../contexts/LocaleContext';
import {MIN_BASELINE_READING_COUNT} from '../../domain/readiness/calculateReadiness';
import type {HomeSummary} from '../../tasks/queries/loadHomeSummary';

// Longer words do not fit the ring at the headline size.
const MAX_HEADLINE_LENGTH = 7;

export function ReadinessRing({summary}: {summary: HomeSummary}) {
  const {t} = useLocale();
  if (!summary.todayAssessment) {
    return (
      <ProgressRing fraction={0}>
        <Icon name="heart-pulse" size={32} color="accent" />
        <RingText variant="button">
          {t(
            summary.hasReadingToday
              ? 'home.poorReadingToday'
              : 'home.noReadingToday',
          )}
        </RingText>
        <RingText variant="label" color="textSecondary">
          {t('home.measureHint')}
        </RingText>
      </ProgressRing>
    );
  }

  const {readiness, baselineReadingCount: readingCount} =
    summary.todayAssessment;
  if (readiness === 'none') {
    const requiredCount = MIN_BASELINE_READING_COUNT;
    return (
      <ProgressRing fraction={readingCount / requiredCount}>
        <RingText variant="button">
          {t('readiness.building', {readingCount, requiredCount})}
        </RingText>
        <RingText variant="label" color="textSecondary">
          {t('home.baselineHint', {requiredCount})}
        </RingText>
      </ProgressRing>
    );
  }

  const readinessLabel = t(`readiness.${readiness}.word`);
  return (
    <ProgressRing fraction={1} color={READINESS_COLORS[readiness]}>
      <ReadinessShape light={readiness} size={28} />
      <RingText
        variant={
          readinessLabel.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'
        }>
        {readinessLabel}
      </RingText>
      <RingText variant="label" color="textSecondary">
        {t(`readiness.${readiness}.detail`)}
      </RingText>
    </ProgressRing>
  );
}
