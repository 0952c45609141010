import {useState} from 'react';
import {LinkButton} from '../../components/controls/LinkButton';
import {CoherencePanel} from '../../components/session/CoherencePanel';
import {SessionPlayer} from '../../components/session/SessionPlayer';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useBreathingSession} from '../../hooks/useBreathingSession';
import type {StackScreenProps} from '../../navigation/routes';

export function SessionPlayerScreen({
  navigation,
  route,
}: StackScreenProps<'SessionPlayer'>) {
  const {t} = useLocale();
  const {pairedSensorId} = useSettings().settings;
  const connection = useStrapConnection();
  // While `isStrapUsed` is false, the session makes no Bluetooth or permission call.
  const [isStrapUsed, setIsStrapUsed] = useState(
    connection.getState().status === 'connected',
  );
  const session = useBreathingSession(route.params.plan, {isStrapUsed});

  return (
    <SessionPlayer
      session={session}

      onSaved={sessionId => navigation.replace('SessionSummary', {sessionId})}>
      {isStrapUsed && <CoherencePanel swingTracker={session.swingTracker} />}
      {!isStrapUsed && pairedSensorId !== null && (
        <LinkButton
          icon="bluetooth"
          label={t('player.connectStrap')}
          onPress={() => setIsStrapUsed(true)}
        />
      )}
    </SessionPlayer>
  );
}
