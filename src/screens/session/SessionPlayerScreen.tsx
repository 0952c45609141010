import {useState} from 'react';
import {LinkButton} from '../../components/controls/LinkButton';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useBreathingSession} from '../../hooks/useBreathingSession';
import type {StackScreenProps} from '../../navigation/routes';
import {CoherencePanel} from './CoherencePanel';
import {SessionPlayer} from './SessionPlayer';

export function SessionPlayerScreen({
  navigation,
  route,
}: StackScreenProps<'SessionPlayer'>) {
  const {t} = useLocale();
  const {pairedSensorId} = useSettings().settings;
  const connection = useStrapConnection();
  const session = useBreathingSession(route.params.plan);

  // Without an open link, Bluetooth is untouched until the user requests it.
  const [isStrapUsed, setIsStrapUsed] = useState(
    connection.getState().status === 'connected',
  );

  return (
    <SessionPlayer
      session={session}
      isStrapUsed={isStrapUsed}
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
