import {View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import type {ReadingAssessment} from '../../domain/readiness/assessReading';
import {isBaselineEligible, type Reading} from '../../domain/records/Reading';
import {parseWallClockTime} from '../../domain/time/recordTime';
import {formatDuration, joinDetails} from '../../i18n/textFormat';
import {AppText} from '../AppText';
import {BeatChart} from '../charts/BeatChart';
import {Button} from '../controls/Button';
import {ExplanationButton} from '../feedback/ExplanationButton';
import {Icon} from '../Icon';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {ReadinessCard} from '../readiness/ReadinessCard';
import {StatCard, StatRow} from '../StatCard';

const HEART_RATE_FIELDS = ['hrMin', 'hrMean', 'hrMax'] as const;

type Props = {
  reading: Reading;
  assessment: ReadingAssessment;
  /** Offered with the warning of a poor reading. */
  onMeasureAgain?: () => void;
};

export function ReadingReport({reading, assessment, onMeasureAgain}: Props) {
  const {t, formatDateTime, formatMs, formatNumber} = useLocale();
  return (
    <>
      {!isBaselineEligible(reading) && (
        <Card role="alert">
          <Row>
            <Icon name="alert-outline" color="error" />
            <AppText variant="bodyBold">{t('result.poorSignal')}</AppText>
          </Row>
          {onMeasureAgain && (
            <Button
              label={t('result.measureAgain')}
              variant="secondary"
              onPress={onMeasureAgain}
            />
          )}
        </Card>
      )}
      <ReadinessCard reading={reading} assessment={assessment} />
      <StatRow>
        <StatCard
          label={t('explanations.rmssd.title')}
          value={formatMs(reading.rmssdMs)}
        />
        <StatCard
          label={t('explanations.sdnn.title')}
          value={formatMs(reading.sdnnMs)}
        />
        <StatCard
          label={t(`result.quality.${reading.qualityGrade}`)}
          value={formatNumber(reading.qualityScore)}
        />
      </StatRow>
      <Card title={t('result.heartRate')}>
        <Row isJustified>
          {HEART_RATE_FIELDS.map(field => (
            <Row key={field} accessible>
              <AppText variant="label" color="textSecondary">
                {t(`result.${field}`)}
              </AppText>
              <AppText variant="heading">
                {formatNumber(reading[field], field === 'hrMean' ? 1 : 0)}
              </AppText>
            </Row>
          ))}
        </Row>
      </Card>
      {reading.rrRaw.length > 0 ? (
        <BeatChart
          metric="rr"
          rrClean={reading.rrClean}
          rrRaw={reading.rrRaw}
          artefactIndexes={reading.artefactIndexes}
          gapIndexes={reading.gapIndexes}
        />
      ) : (
        <AppText variant="label" color="textSecondary" isCentered>
          {t('result.seriesUnreadable')}
        </AppText>
      )}
      <View accessible>
        <AppText variant="label" color="textSecondary" isCentered>
          {joinDetails(
            formatDateTime(parseWallClockTime(reading.startedAt)),
            t(`positions.${reading.position}`),
          )}
        </AppText>
        <AppText variant="label" color="textSecondary" isCentered>
          {joinDetails(
            formatDuration(reading.durationSec),
            reading.shortened && t('result.shortened'),
            t('result.beatCount', {count: reading.rrRaw.length}),
            t('result.artefactCount', {count: reading.artefactCount}),
          )}
        </AppText>
      </View>
      <ExplanationButton
        terms={[
          'rmssd',
          'sdnn',
          'baseline',
          'quality',
          'artefacts',
          'heartRate',
        ]}
      />
    </>
  );
}
