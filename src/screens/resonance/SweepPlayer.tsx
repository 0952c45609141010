import {useEffect} from 'react';
import {ProgressBar} from '../../components/charts/ProgressBar';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {
  RESONANCE_PACES_BPM,
  RESONANCE_PLAN,
} from '../../domain/training/resonance';
import {useBreathingSession} from '../../hooks/useBreathingSession';
import {useObservableState} from '../../hooks/useObservableState';
import type {BreathingSessionController} from '../../tasks/breathing/BreathingSessionController';
import {pauseOnSignalLoss} from '../../tasks/training/pauseOnSignalLoss';
import {CoherencePanel} from '../session/CoherencePanel';
import {SessionPlayer} from '../session/SessionPlayer';

function SweepProgress({controller}: {controller: BreathingSessionController}) {
  const {t, formatPace} = useLocale();
  const {position, elapsedMs} = useObservableState(controller);
  const blockIndex = position?.blockIndex ?? 0;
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

type Props = {onCompleted: () => void; onStopped: (sessionId: string) => void};

export function SweepPlayer({onCompleted, onStopped}: Props) {
  const {signal} = useStrapConnection();
  const session = useBreathingSession(RESONANCE_PLAN);
  const {controller, swingTracker} = session;
  useEffect(() => pauseOnSignalLoss(controller, signal), [controller, signal]);

  return (
    <SessionPlayer
      session={session}
      isStrapUsed
      extraContentHeight={80}
      onSaved={sessionId =>
        controller.getState().status === 'completed'
          ? onCompleted()
          : onStopped(sessionId)
      }>
      <CoherencePanel swingTracker={swingTracker} />
      <SweepProgress controller={controller} />
    </SessionPlayer>
  );
}
