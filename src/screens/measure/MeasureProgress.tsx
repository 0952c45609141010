import {useMemo} from 'react';
import {AppText} from '../../components/AppText';
import {TachogramCard} from '../../components/charts/BeatChart';
import {ProgressRing, RingText} from '../../components/charts/ProgressRing';
import {ExplanationButton} from '../../components/feedback/ExplanationButton';
import {Icon} from '../../components/Icon';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {StatCard, StatRow} from '../../components/StatCard';
import {useLocale} from '../../contexts/LocaleContext';
import {classifyLiveBeats} from '../../domain/hrv/classifyLiveBeats';
import {useHeartRate, useStrap} from '../../hooks/useStrap';
import {formatDuration, MISSING_VALUE} from '../../i18n/textFormat';
import type {
  ActiveReadingState,
  ReadingOptions,
} from '../../tasks/reading/ReadingRecorder';

type Props = {state: ActiveReadingState; options: ReadingOptions};

export function MeasureProgress({state, options}: Props) {
  const {t, formatNumber, formatSeconds} = useLocale();
  const {isBluetoothOn} = useStrap();
  const heartRateBpm = useHeartRate();
  const {stage, recordingRemainingSec, rrRaw, gapIndexes} = state;
  const {rrClean, artefactIndexes, artefactCount, qualityGrade} = useMemo(
    () => classifyLiveBeats(rrRaw),
    [rrRaw],
  );
  const remainingTimeText = formatSeconds(state.stageRemainingSec);

  return (
    <>
      <ProgressRing
        isFlexible
        fraction={1 - recordingRemainingSec / options.lengthSec}>
        <RingText variant="label" color="textSecondary">
          {stage === 'settling'
            ? t('measure.settling', {time: remainingTimeText})
            : t('units.timeLeft', {
                time: formatDuration(recordingRemainingSec),
              })}
        </RingText>
        <RingText variant="display">
          {heartRateBpm === null ? MISSING_VALUE : formatNumber(heartRateBpm)}
        </RingText>
        <Row>
          <Icon name="heart" size={16} color="error" />
          <RingText variant="label" color="textSecondary">
            {t('units.bpmSymbol')}
          </RingText>
        </Row>
      </ProgressRing>
      {stage === 'reconnecting' ? (
        <Card
          aria-live="polite"
          title={t(
            isBluetoothOn
              ? 'measure.reconnectingTitle'
              : 'sensor.states.poweredOff.title',
          )}>
          <AppText variant="label" color="textSecondary">
            {t('measure.reconnectingMessage', {time: remainingTimeText})}
          </AppText>
        </Card>
      ) : (
        <AppText isCentered>
          {t(`measure.instructions.${options.position}`)}
        </AppText>
      )}
      <TachogramCard
        isLive
        rrClean={rrClean}
        rrRaw={rrRaw}
        artefactIndexes={artefactIndexes}
        gapIndexes={gapIndexes}
      />
      <StatRow>
        <StatCard
          label={t('measure.beats')}
          value={formatNumber(rrRaw.length)}
        />
        <StatCard
          label={t('explanations.artefacts.title')}
          value={formatNumber(artefactCount)}
        />
        <StatCard
          label={t('explanations.quality.title')}
          value={
            qualityGrade ? t(`qualityGrades.${qualityGrade}`) : MISSING_VALUE
          }
        />
      </StatRow>
      <ExplanationButton terms={['artefacts', 'quality']} />
    </>
  );
}
