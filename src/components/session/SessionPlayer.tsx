import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {useLocale} from '../../contexts/LocaleContext';
import {getSessionKind} from '../../domain/records/Session';
import {type ExitPolicy, useExitGuard} from '../../hooks/useExitGuard';
import {useObservableState} from '../../hooks/useObservableState';
import type {BreathingSession} from '../../tasks/breathing/BreathingSession';
import type {SaveStatus} from '../../tasks/breathing/SessionRecorder';
import {IconButton} from '../controls/IconButton';
import {UnsavedDataDialog} from '../feedback/ExitDialog';
import {ScreenLayout} from '../layout/ScreenLayout';
import {StrapBadge} from '../strap/StrapBadge';
import {DimmedPlayer} from './DimmedPlayer';
import {FinishedSessionView} from './FinishedSessionView';
import {Pacer} from './Pacer';
import {SessionControls} from './SessionControls';
import {StopDialog} from './StopDialog';

const EXIT_POLICIES: Record<SaveStatus, ExitPolicy> = {
  inProgress: 'confirm',
  tooShort: 'allow',
  saving: 'ignore',
  saved: 'allow',
  failed: 'confirm',
};

type Props = {
  session: BreathingSession;
  onSaved: (sessionId: string) => void;
  isDimmable?: boolean;
  /** Renders below the pacer, which takes the remaining height. */
  children: ReactNode;
};

/** The player that free breathing, training, Coherence Live and the sweep share. */
export function SessionPlayer({session, onSaved, isDimmable, children}: Props) {
  const {t} = useLocale();
  const {controller, recorder} = session;
  const saveStatus = useObservableState(recorder);
  const {isDimmed} = useObservableState(session);
  const guard = useExitGuard(
    isDimmed ? 'ignore' : EXIT_POLICIES[saveStatus],
    isDimmed ? session.endDimming : session.pauseSession,
  );
  const title = t(`sessionNames.${getSessionKind(controller.plan)}`);

  const handleSaved = useEffectEvent(() => onSaved(recorder.sessionId));
  useEffect(() => {
    if (saveStatus === 'saved' && !isDimmed) {
      handleSaved();
    }
  }, [saveStatus, isDimmed]);

  if (isDimmed) {
    return <DimmedPlayer session={session} />;
  }

  if (saveStatus !== 'inProgress') {
    return (
      <>
        <FinishedSessionView title={title} session={session} />
        <UnsavedDataDialog guard={guard} />
      </>
    );
  }
  return (
    <ScreenLayout
      title={title}
      backButton="close"
      headerRight={
        isDimmable ? (
          <IconButton
            icon="weather-night"
            label={t('player.dim')}
            onPress={session.startDimming}
          />
        ) : (
          <StrapBadge />
        )
      }
      footer={<SessionControls session={session} />}>
      <Pacer controller={controller} />
      {children}
      {guard.blockedAction && (
        <StopDialog session={session} onClose={guard.cancelExit} />
      )}
    </ScreenLayout>
  );
}
