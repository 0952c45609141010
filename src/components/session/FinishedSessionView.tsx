import {useLocale} from '../../contexts/LocaleContext';
import {useCloseScreen} from '../../hooks/useExitGuard';
import {useObservableState} from '../../hooks/useObservableState';
import {formatDuration} from '../../i18n/textFormat';
import type {BreathingSession} from '../../tasks/breathing/BreathingSession';
import {Button} from '../controls/Button';
import {ErrorNotice} from '../feedback/ErrorNotice';
import {ProgressNotice} from '../feedback/ProgressNotice';
import {StatusCard} from '../feedback/StatusCard';
import {CenteredContent} from '../layout/CenteredContent';
import {ScreenLayout} from '../layout/ScreenLayout';

type Props = {session: BreathingSession};

function SaveStatusFooter({session: {recorder}}: Props) {
  const {t} = useLocale();
  const closeScreen = useCloseScreen();
  const saveStatus = useObservableState(recorder);
  switch (saveStatus) {
    case 'tooShort':
      return <Button label={t('common.done')} onPress={closeScreen} />;
    case 'failed':
      return (
        <ErrorNotice
          message={t('errors.saveFailed')}
          onRetry={recorder.saveFinishedSession}
        />
      );
    default:
      return <ProgressNotice message={t('common.saving')} />;
  }
}

/** Replaces the player from the end of a session until its summary opens. */
export function FinishedSessionView({title, session}: Props & {title: string}) {
  const {t} = useLocale();
  const durationText = formatDuration(
    Math.floor(session.controller.getState().elapsedMs / 1000),
  );
  return (
    <ScreenLayout
      title={title}
      backButton="close"
      footer={<SaveStatusFooter session={session} />}>
      <CenteredContent>
        {session.recorder.hasMinimumDuration() ? (
          <StatusCard
            icon="weather-windy"
            title={t('player.finishedTitle')}
            message={t('player.finishedMessage', {duration: durationText})}
          />
        ) : (
          <StatusCard
            icon="timer-sand"
            title={t('player.tooShortTitle')}
            message={t('player.stopUnsavedMessage')}
          />
        )}
      </CenteredContent>
    </ScreenLayout>
  );
}
