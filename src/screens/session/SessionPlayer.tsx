import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StrapBadge} from '../../components/strap/StrapBadge';
import {useLocale} from '../../contexts/LocaleContext';
import {getSessionKind} from '../../domain/records/Session';
import type {BreathingSession} from '../../hooks/useBreathingSession';
import {useObservableState} from '../../hooks/useObservableState';
import {useSessionCues} from '../../hooks/useSessionCues';
import {useStrapLease} from '../../hooks/useStrapLease';
import {Pacer} from './Pacer';
import {SessionControls} from './SessionControls';
import {StopGuard} from './StopGuard';
import {UnsavedSessionView} from './UnsavedSessionView';

type Props = {
  session: BreathingSession;
  onSaved: (sessionId: string) => void;
  /** Keeps the paired strap connected for as long as the session lasts. */
  isStrapUsed: boolean;
  /** The approximate height of children beyond one `CoherencePanel`. */
  extraContentHeight?: number;
  /** Appears below the pacer. */
  children: ReactNode;
};

/** The player that free breathing, training, Coherence Live and the sweep share. */
export function SessionPlayer({
  session,
  onSaved,
  isStrapUsed,
  extraContentHeight = 0,
  children,
}: Props) {
  const {t} = useLocale();
  const {controller, recorder} = session;
  const {isMuted, toggleMute} = useSessionCues(controller);
  const saveStatus = useObservableState(recorder);
  const title = t(`sessionNames.${getSessionKind(controller.plan)}`);
  useStrapLease({
    isActive: isStrapUsed && saveStatus === 'inProgress',
    isKeptInBackground: true,
  });

  const handleSaved = useEffectEvent(() => onSaved(recorder.sessionId));
  useEffect(() => {
    if (saveStatus === 'saved') {
      handleSaved();
    }
  }, [saveStatus]);

  if (saveStatus === 'tooShort' || saveStatus === 'failed') {
    return (
      <UnsavedSessionView title={title} reason={saveStatus} session={session} />
    );
  }
  return (
    <ScreenLayout
      title={title}
      backButton="close"
      headerRight={<StrapBadge />}
      footer={
        <SessionControls
          controller={controller}
          isMuted={isMuted}
          onToggleMute={toggleMute}
        />
      }>
      <Pacer controller={controller} extraContentHeight={extraContentHeight} />
      {children}
      {saveStatus === 'inProgress' && <StopGuard session={session} />}
    </ScreenLayout>
  );
}
