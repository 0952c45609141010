import {type Cue, getPhaseCue} from '../../domain/breathing/Cue';
import {
  getPacerPosition,
  getPlanDurationMs,
  type PacerPosition,
  type SessionPlan,
} from '../../domain/breathing/SessionPlan';
import {getMsUntilCountdownTick} from '../../utils/countdown';
import {Emitter} from '../../utils/Emitter';
import {clamp} from '../../utils/math';
import {ObservableState} from '../../utils/ObservableState';

export const START_DELAY_MS = 3000;
const MAX_BACKGROUND_MS = 60_000;
// A cue that would play later than this after its phase began is dropped.
const MAX_CUE_LATENCY_MS = 500;

type ClockStatus =
  | {status: 'idle' | 'running' | 'paused' | 'completed' | 'stopped'}
  | {status: 'backgrounded'; backgroundedAtEpochMs: number};

export type SessionClockState = ClockStatus & {
  /** Active time in whole ms; negative during the start delay. */
  elapsedMs: number;
  /** null during the start delay. */
  pacerPosition: PacerPosition | null;
};

/** The session clock. Every deadline derives from `originMs`, so timer error never accumulates. */
export class BreathingSessionController extends ObservableState<SessionClockState> {
  readonly durationMs: number;
  private readonly cueEmitter = new Emitter<Cue>();
  /** The `performance.now()` value at which `elapsedMs` is 0. */
  private originMs = 0;
  private cuedPhaseStartMs: number | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(readonly plan: SessionPlan) {
    super({status: 'idle', elapsedMs: -START_DELAY_MS, pacerPosition: null});
    this.durationMs = getPlanDurationMs(plan);
  }

  subscribeToCues = this.cueEmitter.subscribe;

  /** Starts the clock, or restarts its timer after `clearTimer`. */
  startSession(): void {
    const {status} = this.getState();
    if (status === 'idle' || status === 'running') {
      this.runClock(this.getElapsedMs());
    }
  }

  resumeSession = (): void => {
    const {status, elapsedMs} = this.getState();
    if (status === 'paused') {
      this.runClock(elapsedMs);
    }
  };

  pauseSession = (): void => {
    if (this.getState().status === 'running') {
      this.publishState({status: 'paused'}, this.getElapsedMs());
    }
  };

  stopSession = (): void => {
    const {status} = this.getState();
    if (status === 'running' || status === 'paused') {
      this.publishState({status: 'stopped'}, this.getElapsedMs());
    }
  };

  handleBackground(): void {
    if (this.getState().status === 'running') {
      this.publishState(
        {status: 'backgrounded', backgroundedAtEpochMs: Date.now()},
        this.getElapsedMs(),
      );
    }
  }

  handleForeground(): void {
    const state = this.getState();
    if (state.status !== 'backgrounded') {
      return;
    }
    // Timers stop in the background, and `performance.now()` stops in device sleep.
    const backgroundMs = Date.now() - state.backgroundedAtEpochMs;
    const elapsedMs =
      state.elapsedMs + clamp(backgroundMs, 0, MAX_BACKGROUND_MS);
    if (backgroundMs > MAX_BACKGROUND_MS && elapsedMs < this.durationMs) {
      this.publishState({status: 'paused'}, elapsedMs);
    } else {
      this.runClock(elapsedMs);
    }
  }

  clearTimer(): void {
    clearTimeout(this.timer);
  }

  private getElapsedMs(): number {
    const {status, elapsedMs} = this.getState();
    return status === 'running'
      ? Math.round(performance.now() - this.originMs)
      : elapsedMs;
  }

  private runClock(elapsedMs: number): void {
    this.originMs = performance.now() - elapsedMs;
    this.handleTick(elapsedMs);
  }

  private handleTick(elapsedMs: number): void {
    if (elapsedMs >= this.durationMs) {
      this.emitCue('completion', this.durationMs, elapsedMs);
      this.publishState({status: 'completed'}, elapsedMs);
      return;
    }

    let delayMs = getMsUntilCountdownTick(-elapsedMs);
    if (elapsedMs >= 0) {
      const {phase, phaseElapsedMs, phaseDurationMs} = getPacerPosition(
        this.plan,
        elapsedMs,
      );
      this.emitCue(getPhaseCue(phase), elapsedMs - phaseElapsedMs, elapsedMs);
      delayMs = Math.min(
        getMsUntilCountdownTick(phaseDurationMs - phaseElapsedMs),
        getMsUntilCountdownTick(this.durationMs - elapsedMs),
      );
    }
    this.timer = setTimeout(
      () => this.handleTick(this.getElapsedMs()),
      delayMs,
    );
    this.publishState({status: 'running'}, elapsedMs);
  }

  private emitCue(cue: Cue, phaseStartMs: number, elapsedMs: number): void {
    if (
      phaseStartMs !== this.cuedPhaseStartMs &&
      elapsedMs - phaseStartMs <= MAX_CUE_LATENCY_MS
    ) {
      this.cuedPhaseStartMs = phaseStartMs;
      this.cueEmitter.emit(cue);
    }
  }

  private publishState(clockStatus: ClockStatus, elapsedMs: number): void {
    if (clockStatus.status !== 'running') {
      clearTimeout(this.timer);
    }
    this.setState({
      ...clockStatus,
      elapsedMs: Math.min(elapsedMs, this.durationMs),
      pacerPosition:
        elapsedMs < 0 ? null : getPacerPosition(this.plan, elapsedMs),
    });
  }
}
