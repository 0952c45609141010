import {StyleSheet} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {useObservableState} from '../../hooks/useObservableState';
import {useStrap} from '../../hooks/useStrap';
import type {SwingTracker} from '../../tasks/breathing/SwingTracker';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {BeatChart} from '../charts/BeatChart';
import {ProgressBar} from '../charts/ProgressBar';
import {ExplanationButton} from '../feedback/ExplanationButton';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {LiveHeartRate} from '../strap/LiveHeartRate';
import {
  StrapSettingsButton,
  useStrapStatusText,
} from '../strap/StrapStatusCard';

const FULL_BAR_SWING_BPM = 30;

type Props = {
  swingTracker: SwingTracker;
  /** Adds the heart-rate curve of the last 60 s. */
  hasCurve?: boolean;
};

export function CoherencePanel({swingTracker, hasCurve}: Props) {
  const {t, formatBpm, formatNumber} = useLocale();
  const {status} = useStrap();
  const {title, message} = useStrapStatusText(status);
  const {swingBpm, isSignalPoor, rrRaw, rrAccepted} =
    useObservableState(swingTracker);

  if (status !== 'receiving') {
    return (
      <Card title={title} aria-live="polite">
        <AppText variant="label" color="textSecondary">
          {message}
        </AppText>
        <StrapSettingsButton status={status} />
      </Card>
    );
  }
  if (isSignalPoor) {
    return (
      <Card title={t('result.poorSignalShort')} aria-live="polite">
        <AppText variant="label" color="textSecondary">
          {t('player.poorSignalHint')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card isFlexible={hasCurve}>
      <Row isJustified>
        <LiveHeartRate />
        {swingBpm === null ? (
          <AppText variant="label" color="textSecondary">
            {t('player.swingPending')}
          </AppText>
        ) : (
          <AppText variant="bodyBold">
            {t('player.swing', {value: formatBpm(swingBpm)})}
          </AppText>
        )}
      </Row>
      <ProgressBar
        label={t('player.coherence')}
        fraction={(swingBpm ?? 0) / FULL_BAR_SWING_BPM}
      />
      <Row isJustified style={styles.scale}>
        <AppText variant="caption" color="textSecondary">
          {formatNumber(0)}
        </AppText>
        <ExplanationButton terms={['swing']} label={t('player.coherence')} />
        <AppText variant="caption" color="textSecondary">
          {formatNumber(FULL_BAR_SWING_BPM)}
        </AppText>
      </Row>
      {hasCurve && (
        <BeatChart
          metric="heartRate"
          isLive
          rrRaw={rrRaw}
          rrClean={rrAccepted}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The 48 dp touch area overlaps the card's spacing.
  scale: {marginTop: -SPACING.lg, marginBottom: -SPACING.lg},
});
