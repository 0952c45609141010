import {CoherencePanel} from '../../components/session/CoherencePanel';
import {SessionPlayer} from '../../components/session/SessionPlayer';
import {
  createPacedPlan,
  MAX_SESSION_DURATION_MINUTES,
} from '../../domain/breathing/SessionPlan';
import {useBreathingSession} from '../../hooks/useBreathingSession';

type Props = {paceBpm: number; onSaved: (sessionId: string) => void};

export function CoherenceLivePlayer({paceBpm, onSaved}: Props) {
  const session = useBreathingSession(
    createPacedPlan('free', paceBpm, MAX_SESSION_DURATION_MINUTES),
    {isStrapUsed: true},
  );
  return (
    <SessionPlayer session={session} onSaved={onSaved}>
      <CoherencePanel swingTracker={session.swingTracker} hasCurve />
    </SessionPlayer>
  );
}
