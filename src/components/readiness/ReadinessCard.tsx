import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import type {ReadingAssessment} from '../../domain/readiness/assessReading';
import {MIN_BASELINE_READING_COUNT} from '../../domain/readiness/calculateReadiness';
import type {ReadingSummary} from '../../domain/records/Reading';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {BaselineBand} from './BaselineBand';
import {ReadinessShape} from './ReadinessShape';

type Props = {reading: ReadingSummary; assessment: ReadingAssessment};

export function ReadinessCard({reading, assessment}: Props) {
  const {t} = useLocale();
  const {readiness, baselineReadingCount, band, mostFrequentPosition} =
    assessment;
  const hasLight = readiness !== 'none';
  return (
    <Card>
      <Row accessible style={styles.header}>
        {hasLight ? (
          <ReadinessShape light={readiness} size={30} />
        ) : (
          <Icon name="progress-clock" size={30} color="accent" />
        )}
        <View style={styles.text}>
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
      </Row>
      {band && <BaselineBand rmssdMs={reading.rmssdMs} {...band} />}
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

const styles = StyleSheet.create({header: {gap: SPACING.md}, text: {flex: 1}});
