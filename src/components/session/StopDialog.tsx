import {useLocale} from '../../contexts/LocaleContext';
import type {BreathingSession} from '../../tasks/breathing/BreathingSession';
import {Button} from '../controls/Button';
import {Dialog} from '../feedback/Dialog';

type Props = {session: BreathingSession; onClose: () => void};

/** Asks whether to stop a paused session. Only "Keep breathing" resumes it. */
export function StopDialog({session, onClose}: Props) {
  const {t} = useLocale();
  const saveMessage = t(
    session.recorder.hasMinimumDuration()
      ? 'player.stopSavedMessage'
      : 'player.stopUnsavedMessage',
  );
  const isSweep = session.controller.plan.mode === 'resonance';

  function resumeSession() {
    onClose();
    session.resumeSession();
  }

  return (
    <Dialog
      title={t('player.stopTitle')}
      message={
        isSweep ? `${t('resonance.stopMessage')} ${saveMessage}` : saveMessage
      }
      onDismiss={onClose}>
      <Button label={t('player.stopConfirm')} onPress={session.stopSession} />
      <Button
        label={t('player.keepBreathing')}
        variant="secondary"
        onPress={resumeSession}
      />
    </Dialog>
  );
}
