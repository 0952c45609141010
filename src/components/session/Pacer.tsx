import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {getPhaseCue} from '../../domain/breathing/Cue';
import {getSessionKind} from '../../domain/records/Session';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useObservableState} from '../../hooks/useObservableState';
import {formatDuration, joinDetails} from '../../i18n/textFormat';
import type {BreathingSessionController} from '../../tasks/breathing/BreathingSessionController';
import {SPACING} from '../../theme/layoutTokens';
import {toCountdownSec} from '../../utils/countdown';
import {AppText} from '../AppText';
import {BreathingCircle} from './BreathingCircle';

/** The breathing circle, the phase countdown and the session time. */
export function Pacer({controller}: {controller: BreathingSessionController}) {
  const {t, formatNumber, formatPace} = useLocale();
  const clock = useObservableState(controller);
  const {status, pacerPosition, elapsedMs} = clock;

  const phaseLabel = pacerPosition
    ? t(`phases.${getPhaseCue(pacerPosition.phase)}`)
    : t('player.getReady');
  const label = status === 'paused' ? t('player.paused') : phaseLabel;
  const phaseRemainingMs = pacerPosition
    ? pacerPosition.phaseDurationMs - pacerPosition.phaseElapsedMs
    : -elapsedMs;
  const activeMs = Math.max(elapsedMs, 0);
  // Coherence Live runs until Stop, so its remaining time is only a limit.
  const timeText =
    getSessionKind(controller.plan) === 'paced'
      ? joinDetails(
          formatPace(controller.plan.paceBpm),
          t('player.elapsed', {
            time: formatDuration(Math.floor(activeMs / 1000)),
          }),
        )
      : t('units.timeLeft', {
          time: formatDuration(
            toCountdownSec(controller.durationMs - activeMs),
          ),
        });
  useAnnouncement(label);

  return (
    <View style={styles.pacer}>
      <BreathingCircle
        clock={clock}
        label={label}
        countdownText={formatNumber(toCountdownSec(phaseRemainingMs))}
      />
      <AppText color="textSecondary" isCentered>
        {timeText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pacer: {flexGrow: 1, justifyContent: 'center', gap: SPACING.sm},
});
