import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import {useIsResumeBlocked} from '../../hooks/useBreathingSession';
import {useCloseScreen} from '../../hooks/useExitGuard';
import {
  useObservableState,
  useObservableStatus,
} from '../../hooks/useObservableState';
import type {BreathingSession} from '../../tasks/breathing/BreathingSession';
import {SPACING} from '../../theme/layoutTokens';

export function SessionControls({session}: {session: BreathingSession}) {
  const {t} = useLocale();
  const {isMuted} = useObservableState(session);
  const isPaused = useObservableStatus(session.controller) === 'paused';
  const isResumeBlocked = useIsResumeBlocked(session);
  const closeScreen = useCloseScreen();
  const isSweep = session.controller.plan.mode === 'resonance';
  return (
    <Row style={styles.controls}>
      <IconButton
        icon="stop"
        label={t('player.stop')}
        size={56}
        color="primary"
        background="surface"
        // A stopped sweep has no result, so it needs the exit guard's confirmation.
        onPress={isSweep ? closeScreen : session.stopSession}
      />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'player.resume' : 'player.pause')}
        size={72}
        isDisabled={isResumeBlocked}
        color="onCircle"
        background="circleGradientEnd"
        onPress={isPaused ? session.resumeSession : session.pauseSession}
      />
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-high'}
        label={t(isMuted ? 'player.unmute' : 'player.mute')}
        size={56}
        color="primary"
        background="surface"
        onPress={session.toggleMute}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {justifyContent: 'center', gap: SPACING.xl},
});
