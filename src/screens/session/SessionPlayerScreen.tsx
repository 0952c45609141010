import {useState} from 'react';
import {LinkButton} from '../../components/controls/LinkButton';
import {CoherencePanel} from '../../components/session/CoherencePanel';
import {SessionPlayer} from '../../components/session/SessionPlayer';
import {useLocale} from '../../contexts/LocaleContext';
import {useBreathingSession} from '../../hooks/useBreathingSession';
import {usePairedStrap, useStrap} from '../../hooks/useStrap';
import type {StackScreenProps} from '../../navigation/routes';

export function SessionPlayerScreen({
  navigation,
  route,
}: StackScreenProps<'SessionPlayer'>) {
  const {t} = useLocale();
  const pairedStrap = usePairedStrap();
  const {isConnected} = useStrap();
  // While `isStrapUsed` is false, the session makes no Bluetooth or permission call.
  const [isStrapUsed, setIsStrapUsed] = useState(isConnected);
  const session = useBreathingSession(route.params.plan, {isStrapUsed});

  return (
    <SessionPlayer
      session={session}
      isDimmable
      onSaved={sessionId => navigation.replace('SessionSummary', {sessionId})}>
      {isStrapUsed && <CoherencePanel swingTracker={session.swingTracker} />}
      {!isStrapUsed && pairedStrap && (
        <LinkButton
          icon="bluetooth"
          label={t('player.connectStrap')}
          onPress={() => setIsStrapUsed(true)}
        />
      )}
    </SessionPlayer>
  );
}
