import {StyleSheet} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {useObservableState} from '../../hooks/useObservableState';
import {useStrap} from '../../hooks/useStrap';
import type {SwingTracker} from '../../tasks/breathing/SwingTracker';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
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

export function CoherencePanel({swingTracker}: {swingTracker: SwingTracker}) {
  const {t, formatBpm, formatNumber} = useLocale();
  const {status} = useStrap();
  const {title, message} = useStrapStatusText(status);
  const {swingBpm} = useObservableState(swingTracker);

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
  return (
    <Card>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  // The 48 dp touch area overlaps the card's spacing.
  scale: {marginTop: -SPACING.lg, marginBottom: -SPACING.lg},
});
