import {StyleSheet} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import type {ReadingSummary} from '../../domain/records/Reading';
import {joinDetails} from '../../i18n/textFormat';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Card, Divider} from '../layout/Card';
import {Row} from '../layout/Row';

const HEART_RATE_FIELDS = ['hrMin', 'hrMean', 'hrMax'] as const;

type MetricProps = {label: string; value: string; accessibilityLabel?: string};

function Metric({
  label,
  value,
  accessibilityLabel = `${label}, ${value}`,
}: MetricProps) {
  return (
    <Row accessible aria-label={accessibilityLabel} style={styles.metric}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="button">{value}</AppText>
    </Row>
  );
}

export function ReadingMetricsCard({reading}: {reading: ReadingSummary}) {
  const {t, formatMs, formatNumber} = useLocale();
  const scoreText = formatNumber(reading.qualityScore);
  return (
    <Card>
      <Row isJustified>
        <Metric
          label={t('explanations.sdnn.title')}
          value={formatMs(reading.sdnnMs)}
        />
        <Metric
          label={t('explanations.quality.title')}
          value={joinDetails(
            scoreText,
            t(`qualityGrades.${reading.qualityGrade}`),
          )}
          accessibilityLabel={`${t(`result.quality.${reading.qualityGrade}`)}, ${scoreText}`}
        />
      </Row>
      <Divider />
      <Row isJustified>
        <AppText variant="label" color="textSecondary">
          {t('result.heartRate')}
        </AppText>
        <Row isJustified style={styles.heartRates}>
          {HEART_RATE_FIELDS.map(field => (
            <Metric
              key={field}
              label={t(`result.${field}`)}
              value={formatNumber(reading[field], field === 'hrMean' ? 1 : 0)}
            />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  metric: {alignItems: 'baseline', gap: SPACING.xs},
  heartRates: {flexGrow: 1, flexShrink: 1},
});
