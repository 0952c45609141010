import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import type {ReadingAssessment} from '../../domain/readiness/assessReading';
import type {Reading} from '../../domain/records/Reading';
import {parseWallClockTime} from '../../domain/time/recordTime';
import {formatDuration, joinDetails} from '../../i18n/textFormat';
import {AppText} from '../AppText';
import {TachogramCard} from '../charts/BeatChart';
import {Button} from '../controls/Button';
import {SwitchRow} from '../controls/SwitchRow';
import {ExplanationButton} from '../feedback/ExplanationButton';
import {Icon} from '../Icon';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {ReadinessCard} from '../readiness/ReadinessCard';
import {ReadingMetricsCard} from './ReadingMetricsCard';

type Props = {
  reading: Reading;
  assessment: ReadingAssessment;
  /** Offered with the warning of a poor reading. */
  onMeasureAgain?: () => void;
  onExclusionChange: (isExcludedFromBaseline: boolean) => void;
  /** The form for the tags and note. */
  children: ReactNode;
};

export function ReadingReport({
  reading,
  assessment,
  onMeasureAgain,
  onExclusionChange,
  children,
}: Props) {
  const {t, formatDateTime} = useLocale();
  const isPoor = reading.qualityGrade === 'poor';
  const hasSeries = reading.rrRaw.length > 0;
  return (
    <>
      {isPoor && (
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
      <ReadingMetricsCard reading={reading} />
      {children}
      {!isPoor && (
        <Card style={styles.exclusion}>
          <SwitchRow
            label={t('result.exclude')}
            value={reading.isExcludedFromBaseline}
            onChange={onExclusionChange}
          />
          <AppText variant="label" color="textSecondary">
            {t('result.excludeHint')}
          </AppText>
        </Card>
      )}
      {hasSeries ? (
        <TachogramCard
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
            hasSeries && t('result.beatCount', {count: reading.rrRaw.length}),
            t('result.artefactCount', {count: reading.artefactCount}),
          )}
        </AppText>
      </View>
      <ExplanationButton
        terms={[
          'lights',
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

const styles = StyleSheet.create({exclusion: {gap: 0, paddingTop: 0}});
