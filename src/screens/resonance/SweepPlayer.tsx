import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/charts/ProgressBar';
import {Card} from '../../components/layout/Card';
import {CoherencePanel} from '../../components/session/CoherencePanel';
import {SessionPlayer} from '../../components/session/SessionPlayer';
import {useLocale} from '../../contexts/LocaleContext';
import {
  RESONANCE_PACES_BPM,
  RESONANCE_PLAN,
} from '../../domain/training/resonance';
import {
  useBreathingSession,
  useIsResumeBlocked,
} from '../../hooks/useBreathingSession';
import {useObservableState} from '../../hooks/useObservableState';
import type {BreathingSessionController} from '../../tasks/breathing/BreathingSessionController';

function SweepProgress({controller}: {controller: BreathingSessionController}) {
  const {t, formatPace} = useLocale();
  const {pacerPosition, elapsedMs} = useObservableState(controller);
  const blockIndex = pacerPosition?.blockIndex ?? 0;
  const title = t('resonance.block', {
    number: blockIndex + 1,
    total: RESONANCE_PACES_BPM.length,
  });
  return (
    <Card title={title} caption={formatPace(RESONANCE_PACES_BPM[blockIndex])}>
      <ProgressBar label={title} fraction={elapsedMs / controller.durationMs} />
    </Card>
  );
}

type Props = {
  onCompleted: (sessionId: string) => void;
  onStopped: (sessionId: string) => void;
};

export function SweepPlayer({onCompleted, onStopped}: Props) {
  const session = useBreathingSession(RESONANCE_PLAN, {isStrapUsed: true});
  const {controller, swingTracker} = session;
  const {t} = useLocale();
  const isResumeBlocked = useIsResumeBlocked(session);

  return (
    <SessionPlayer
      session={session}
      onSaved={sessionId =>
        controller.getState().status === 'completed'
          ? onCompleted(sessionId)
          : onStopped(sessionId)
      }>
      <CoherencePanel swingTracker={swingTracker} />
      {isResumeBlocked ? (
        <AppText role="alert" variant="labelBold" isCentered>
          {t('resonance.signalPause')}
        </AppText>
      ) : (
        <SweepProgress controller={controller} />
      )}
    </SessionPlayer>
  );
}
