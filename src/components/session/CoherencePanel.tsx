import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/charts/ProgressBar';
import {ExplanationButton} from '../../components/feedback/ExplanationButton';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {LiveHeartRate} from '../../components/strap/LiveHeartRate';
import {useLocale} from '../../contexts/LocaleContext';
import {useObservableState} from '../../hooks/useObservableState';
import {useStrap} from '../../hooks/useStrap';
import type {SwingTracker} from '../../tasks/breathing/SwingTracker';
import {SPACING} from '../../theme/layoutTokens';

const FULL_BAR_SWING_BPM = 30;

export function CoherencePanel({swingTracker}: {swingTracker: SwingTracker}) {
  const {t, formatBpm} = useLocale();
  const strapStatus = useStrap().status;
  const {swingBpm} = useObservableState(swingTracker);
  return (
    <Card style={styles.card}>
      <Row isJustified>
        <LiveHeartRate />
        <AppText variant="bodyBold">
          {t('player.swing', {value: formatBpm(swingBpm)})}
        </AppText>
      </Row>
      <ProgressBar
        label={t('player.coherence')}
        fraction={(swingBpm ?? 0) / FULL_BAR_SWING_BPM}
      />
      <Row style={styles.captionRow}>
        <AppText variant="label" color="textSecondary">
          {strapStatus === 'receiving'
            ? t('player.coherence')
            : t(`sensor.states.${strapStatus}.title`)}
        </AppText>
        <ExplanationButton terms={['swing']} isIconOnly />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 0},
  captionRow: {
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    marginRight: -SPACING.md,
  },
});
