import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import {useObservableStatus} from '../../hooks/useObservableState';
import type {BreathingSessionController} from '../../tasks/breathing/BreathingSessionController';
import {SPACING} from '../../theme/layoutTokens';

type Props = {
  controller: BreathingSessionController;
  isMuted: boolean;
  onToggleMute: () => void;
};

export function SessionControls({controller, isMuted, onToggleMute}: Props) {
  const {t} = useLocale();
  const isPaused = useObservableStatus(controller) === 'paused';
  return (
    <Row style={styles.controls}>
      <IconButton
        icon="stop"
        label={t('player.stop')}
        size={56}
        color="onPrimary"
        background="error"
        onPress={controller.stopSession}
      />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'player.resume' : 'player.pause')}
        size={72}
        color="onPrimary"
        background="primary"
        onPress={isPaused ? controller.resumeSession : controller.pauseSession}
      />
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-high'}
        label={t(isMuted ? 'player.unmute' : 'player.mute')}
        size={56}
        color="primary"
        background="surface"
        onPress={onToggleMute}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {justifyContent: 'center', gap: SPACING.xl},
});
