import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {getPhaseCue} from '../../domain/breathing/Cue';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useObservableState} from '../../hooks/useObservableState';
import {formatDuration} from '../../i18n/textFormat';
import type {BreathingSessionController} from '../../tasks/breathing/BreathingSessionController';
import {SPACING} from '../../theme/layoutTokens';
import {toCountdownSec} from '../../utils/countdown';
import {AppText} from '../AppText';
import {BreathingCircle} from './BreathingCircle';

/** The breathing circle, the phase countdown and the remaining time. */
export function Pacer({controller}: {controller: BreathingSessionController}) {
  const {t, formatNumber} = useLocale();
  const clock = useObservableState(controller);
  const {status, pacerPosition, elapsedMs} = clock;

  const phaseLabel = pacerPosition
    ? t(`phases.${getPhaseCue(pacerPosition.phase)}`)
    : t('player.getReady');
  const label = status === 'paused' ? t('player.paused') : phaseLabel;
  const phaseRemainingMs = pacerPosition
    ? pacerPosition.phaseDurationMs - pacerPosition.phaseElapsedMs
    : -elapsedMs;
  const remainingSec = toCountdownSec(
    controller.durationMs - Math.max(elapsedMs, 0),
  );
  useAnnouncement(label);

  return (
    <View style={styles.pacer}>
      <BreathingCircle
        clock={clock}
        label={label}
        countdownText={formatNumber(toCountdownSec(phaseRemainingMs))}
      />
      <AppText color="textSecondary" isCentered>
        {t('units.timeLeft', {time: formatDuration(remainingSec)})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pacer: {flexGrow: 1, justifyContent: 'center', gap: SPACING.sm},
});
