import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/controls/Button';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {UnsavedDataGuard} from '../../components/feedback/ExitGuard';
import {StatusCard} from '../../components/feedback/StatusCard';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import type {BreathingSession} from '../../hooks/useBreathingSession';
import {formatDuration} from '../../i18n/textFormat';

type Props = {
  title: string;
  reason: 'tooShort' | 'failed';
  session: BreathingSession;
};

/** Replaces the player when a finished session was not stored. */
export function UnsavedSessionView({
  title,
  reason,
  session: {controller, recorder},
}: Props) {
  const {t} = useLocale();
  const navigation = useNavigation();

  if (reason === 'tooShort') {
    return (
      <ScreenLayout
        title={title}
        backButton="close"
        footer={
          <Button label={t('common.done')} onPress={navigation.goBack} />
        }>
        <CenteredContent>
          <StatusCard
            icon="timer-sand"
            title={t('player.tooShortTitle')}
            message={t('player.stopUnsavedMessage')}
          />
        </CenteredContent>
      </ScreenLayout>
    );
  }

  const duration = formatDuration(
    Math.floor(controller.getState().elapsedMs / 1000),
  );
  return (
    <ScreenLayout
      title={title}
      backButton="close"
      footer={
        <ErrorNotice
          message={t('errors.saveFailed')}
          onRetry={recorder.saveFinishedSession}
        />
      }>
      <CenteredContent>
        <StatusCard
          icon="weather-windy"
          title={t('player.finishedTitle')}
          message={t('player.finishedMessage', {duration})}
        />
      </CenteredContent>
      <UnsavedDataGuard />
    </ScreenLayout>
  );
}
