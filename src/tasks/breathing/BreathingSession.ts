import type {Cue} from '../../domain/breathing/Cue';
import type {SessionPlan} from '../../domain/breathing/SessionPlan';
import {getAudibleVolume, type Settings} from '../../domain/settings/Settings';
import type {RecordStore} from '../../storage/RecordStore';
import {combineSubscriptions, type Unsubscribe} from '../../utils/Emitter';
import {ObservableState} from '../../utils/ObservableState';
import type {StrapSignal} from '../strap/StrapSignal';
import {BreathingSessionController} from './BreathingSessionController';
import type {CuePlayer} from './CuePlayer';
import {SessionRecorder} from './SessionRecorder';
import {SwingTracker} from './SwingTracker';

const SWEEP_SIGNAL_TIMEOUT_MS = 10_000;

type BreathingSessionOptions = {
  plan: SessionPlan;
  store: RecordStore;
  signal: StrapSignal;
  cuePlayer: CuePlayer;
  settings: Pick<
    Settings,
    'areTonesEnabled' | 'toneVolume' | 'isVibrationEnabled'
  >;
};

type BreathingSessionState = {isMuted: boolean; isDimmed: boolean};

/**
 * Owns one session. It is the only subscriber that forwards clock, signal and
 * `AppState` events to the swing tracker, the cue player and the recorder.
 */
export class BreathingSession extends ObservableState<BreathingSessionState> {
  readonly controller: BreathingSessionController;
  readonly swingTracker: SwingTracker;
  readonly recorder: SessionRecorder;
  private signalTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: BreathingSessionOptions) {
    super({
      isMuted:
        !options.settings.areTonesEnabled || options.settings.toneVolume === 0,
      isDimmed: false,
    });
    this.controller = new BreathingSessionController(options.plan);
    this.swingTracker = new SwingTracker(this.controller);
    this.recorder = new SessionRecorder(
      options.store,
      this.controller,
      this.swingTracker,
    );
  }

  /** The returned function releases timers, tones and listeners. A later call continues the session. */
  startSession(): Unsubscribe {
    const {signal, cuePlayer} = this.options;
    const releaseResources = combineSubscriptions(
      cuePlayer.loadTones(),
      this.controller.subscribeToCues(cue => this.playCue(cue)),
      this.controller.subscribe(() => this.handleClockChange()),
      this.recorder.subscribe(() => this.handleSaveStatusChange()),
      signal.subscribe(() => this.updateSignalTimer()),
      signal.subscribeToRrIntervals(rrIntervalsMs =>
        this.swingTracker.addBeats(rrIntervalsMs),
      ),
      signal.subscribeToLoss(() => this.swingTracker.handleSignalLoss()),
      () => this.controller.clearTimer(),
      () => this.clearSignalTimer(),
    );
    this.controller.startSession();
    return releaseResources;
  }

  pauseSession = (): void => this.controller.pauseSession();

  resumeSession = (): void => {
    if (!this.isRequiredSignalMissing()) {
      this.controller.resumeSession();
    }
  };

  stopSession = (): void => this.controller.stopSession();

  toggleMute = (): void =>
    this.updateState({isMuted: !this.getState().isMuted});

  startDimming = (): void => this.updateState({isDimmed: true});

  endDimming = (): void => this.updateState({isDimmed: false});

  handleInactive = (): void => this.recorder.saveCheckpoint();

  handleBackground = (): void => {
    this.controller.handleBackground();
    this.recorder.saveCheckpoint();
  };

  handleForeground = (): void => {
    this.controller.handleForeground();
    this.recorder.saveCheckpoint();
    this.endDimming();
  };

  private handleClockChange(): void {
    // The recorder reads the tracker, so the tracker is updated first.
    this.swingTracker.handleClockChange();
    this.updateSignalTimer();

    const {status} = this.controller.getState();
    if (status === 'completed' || status === 'stopped') {
      this.recorder.saveFinishedSession();
    } else if (status === 'paused') {
      this.recorder.saveCheckpoint();
    } else {
      this.recorder.saveCheckpointIfDue();
    }
  }

  private handleSaveStatusChange(): void {
    if (this.recorder.getState() === 'failed') {
      this.endDimming();
    }
  }

  private playCue(cue: Cue): void {
    const {cuePlayer, settings} = this.options;
    const {isMuted, isDimmed} = this.getState();
    if (cue === 'completion' && isDimmed) {
      return;
    }
    cuePlayer.playCue(cue, {
      toneVolume: isMuted ? 0 : getAudibleVolume(settings),
      isVibrationEnabled: settings.isVibrationEnabled,
    });
  }

  /** Whether the session is a sweep whose strap sends no RR intervals. */
  isRequiredSignalMissing = (): boolean => {
    const {plan, signal} = this.options;
    return (
      plan.mode === 'resonance' && signal.getState().status !== 'receiving'
    );
  };

  private updateSignalTimer(): void {
    if (
      this.isRequiredSignalMissing() &&
      this.controller.getState().status === 'running'
    ) {
      this.signalTimer ??= setTimeout(() => {
        this.pauseSession();
        this.playCue('alert');
      }, SWEEP_SIGNAL_TIMEOUT_MS);
    } else {
      this.clearSignalTimer();
    }
  }

  private clearSignalTimer(): void {
    clearTimeout(this.signalTimer);
    this.signalTimer = undefined;
  }

  private updateState(changes: Partial<BreathingSessionState>): void {
    this.setState({...this.getState(), ...changes});
  }
}
