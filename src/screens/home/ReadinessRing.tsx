import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {ProgressRing, RingText} from '../../components/charts/ProgressRing';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/Icon';
import {getAdviceKey} from '../../components/readiness/ReadinessAdvice';
import {
  READINESS_COLORS,
  ReadinessShape,
} from '../../components/readiness/ReadinessShape';
import {useLocale} from '../../contexts/LocaleContext';
import {MIN_BASELINE_READING_COUNT} from '../../domain/readiness/calculateReadiness';
import {isBaselineEligible} from '../../domain/records/Reading';
import type {HomeSummary} from '../../tasks/queries/loadHomeSummary';
import {SPACING} from '../../theme/layoutTokens';

// Longer texts do not fit the ring at the larger of their two sizes.
const MAX_HEADLINE_LENGTH = 7;
const MAX_LARGE_ADVICE_LENGTH = 40;

function EmptyRing({title}: {title: string}) {
  const {t} = useLocale();
  return (
    <ProgressRing fraction={0}>
      <Icon name="heart-pulse" size={32} color="accent" />
      <RingText variant="button">{title}</RingText>
      <RingText variant="label" color="textSecondary">
        {t('home.measureHint')}
      </RingText>
    </ProgressRing>
  );
}

type LinkProps = PropsWithChildren<{readingId: string; label: string}>;

function ReadingLink({readingId, label, children}: LinkProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={label}
      onPress={() =>
        navigation.navigate('RecordDetail', {
          recordType: 'reading',
          recordId: readingId,
        })
      }>
      {children}
    </Touchable>
  );
}

export function ReadinessRing({todayResult}: Pick<HomeSummary, 'todayResult'>) {
  const {t} = useLocale();
  if (!todayResult) {
    return <EmptyRing title={t('home.noReadingToday')} />;
  }

  const {reading, assessment} = todayResult;
  if (!isBaselineEligible(reading)) {
    const title = t(
      reading.isExcludedFromBaseline
        ? 'home.excludedReadingToday'
        : 'home.poorReadingToday',
    );
    return (
      <ReadingLink readingId={reading.id} label={title}>
        <EmptyRing title={title} />
      </ReadingLink>
    );
  }

  const {
    readiness,
    deviations,
    baselineReadingCount: readingCount,
  } = assessment;
  if (readiness === 'none') {
    const requiredCount = MIN_BASELINE_READING_COUNT;
    const title = t('readiness.building', {readingCount, requiredCount});
    const hint = t('home.remainingReadings', {
      remainingCount: requiredCount - readingCount,
    });
    return (
      <ReadingLink readingId={reading.id} label={`${title}, ${hint}`}>
        <ProgressRing fraction={(readingCount + 1) / requiredCount}>
          <RingText variant="button">{title}</RingText>
          <RingText variant="label" color="textSecondary">
            {hint}
          </RingText>
        </ProgressRing>
      </ReadingLink>
    );
  }

  const readinessLabel = t(`readiness.${readiness}.word`);
  const advice = t(getAdviceKey(readiness, deviations));
  return (
    <ReadingLink readingId={reading.id} label={`${readinessLabel}, ${advice}`}>
      <ProgressRing fraction={1} color={READINESS_COLORS[readiness]}>
        <ReadinessShape light={readiness} size={28} />
        <RingText
          variant={
            readinessLabel.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'
          }>
          {readinessLabel}
        </RingText>
        <RingText
          variant={
            advice.length > MAX_LARGE_ADVICE_LENGTH ? 'caption' : 'label'
          }
          color="textSecondary"
          style={styles.advice}>
          {advice}
        </RingText>
      </ProgressRing>
    </ReadingLink>
  );
}

const styles = StyleSheet.create({advice: {paddingHorizontal: SPACING.sm}});
