import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import type {ReadingAssessment} from '../../domain/readiness/assessReading';
import {MIN_BASELINE_READING_COUNT} from '../../domain/readiness/calculateReadiness';
import {
  isBaselineEligible,
  type ReadingSummary,
} from '../../domain/records/Reading';
import {MAX_CONSTRAINED_FONT_SCALE, SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {ContextLine} from '../ContextLine';
import {Icon} from '../Icon';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {BaselineBand} from './BaselineBand';
import {DeviationLines, getAdviceKey} from './ReadinessAdvice';
import {ReadinessShape} from './ReadinessShape';
import {roundForDisplay} from './roundForDisplay';

type Props = {reading: ReadingSummary; assessment: ReadingAssessment};

export function ReadinessCard({reading, assessment}: Props) {
  const {t, formatMs, formatNumber} = useLocale();
  const {readiness, baselineReadingCount, deviations, mostFrequentPosition} =
    assessment;
  const {rmssdMs, band, fractionDigits} = roundForDisplay(
    reading.rmssdMs,
    assessment,
  );
  const hasLight = readiness !== 'none';
  return (
    <Card>
      <Row style={styles.header}>
        {hasLight ? (
          <ReadinessShape light={readiness} size={30} />
        ) : (
          <Icon name="progress-clock" size={30} color="accent" />
        )}
        <View accessible style={styles.text}>
          <AppText variant="heading">
            {hasLight
              ? t(`readiness.${readiness}.word`)
              : t('readiness.building', {
                  readingCount: baselineReadingCount,
                  requiredCount: MIN_BASELINE_READING_COUNT,
                })}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {hasLight
              ? t(`readiness.${readiness}.detail`)
              : t('readiness.buildingHint')}
          </AppText>
        </View>
        <View
          accessible
          aria-label={`${t('explanations.rmssd.title')}, ${formatMs(rmssdMs, fractionDigits)}`}
          style={styles.rmssd}>
          <AppText
            variant="headline"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {formatNumber(rmssdMs, fractionDigits)}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {t('result.rmssdUnit')}
          </AppText>
        </View>
      </Row>
      {band && (
        <BaselineBand
          rmssdMs={rmssdMs}
          fractionDigits={fractionDigits}
          {...band}
        />
      )}
      {hasLight && isBaselineEligible(reading) && (
        <AppText variant="label">
          {t(getAdviceKey(readiness, deviations))}
        </AppText>
      )}
      {deviations && (
        <DeviationLines reading={reading} deviations={deviations} />
      )}
      {reading.isExcludedFromBaseline && (
        <ContextLine icon="minus-circle-outline" text={t('result.excluded')} />
      )}
      {mostFrequentPosition !== reading.position && (
        <AppText variant="label" color="textSecondary">
          {t('result.positionDiffers', {
            position: t(`positions.${mostFrequentPosition}`),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
  text: {flex: 1},
  rmssd: {alignItems: 'flex-end'},
});
