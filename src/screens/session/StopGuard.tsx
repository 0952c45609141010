import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {useLocale} from '../../contexts/LocaleContext';
import type {BreathingSession} from '../../hooks/useBreathingSession';

/** Makes Back pause the session and ask whether to stop it. */
export function StopGuard({
  session: {controller, recorder},
}: {
  session: BreathingSession;
}) {
  const {t} = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  usePreventRemove(true, () => {
    controller.pauseSession();
    setIsOpen(true);
  });

  function continueSession() {
    setIsOpen(false);
    controller.resumeSession();
  }

  return (
    isOpen && (
      <ConfirmDialog
        title={t('player.stopTitle')}
        message={t(
          recorder.hasMinimumDuration()
            ? 'player.stopSavedMessage'
            : 'player.stopUnsavedMessage',
        )}
        confirmLabel={t('player.stopConfirm')}
        cancelLabel={t('player.keepBreathing')}
        onConfirm={controller.stopSession}
        onCancel={continueSession}
      />
    )
  );
}
