import {
  analyzeSwing,
  type CycleAnalysis,
  type PacedCycle,
} from '../../domain/breathing/analyzeSwing';
import {
  getCycleDurationMs,
  type PacerPosition,
} from '../../domain/breathing/SessionPlan';
import {
  type LiveSwing,
  summarizeLiveSwing,
} from '../../domain/breathing/summarizeLiveSwing';
import {ObservableState} from '../../utils/ObservableState';
import type {BreathingSessionController} from './BreathingSessionController';

// Covers the 60 s curve at 6.5 breaths per minute, and one cycle before it.
const WINDOW_CYCLE_COUNT = 9;

/** Assigns beats to pacer cycles. Only a trailing window is reanalyzed, so the cost is constant. */
export class SwingTracker extends ObservableState<LiveSwing> {
  private readonly cycles: PacedCycle[] = [];
  private readonly analyses: CycleAnalysis[] = [];
  private hasSignal = false;
  /** The number of beats since the last interruption. */
  private curveBeatCount = 0;

  constructor(private readonly controller: BreathingSessionController) {
    super(summarizeLiveSwing([], 0));
  }

  /** The current cycle has no swing until the session completes. */
  analyzeCycles(): CycleAnalysis[] {
    this.analyzeWindow();
    const isCompleted = this.controller.getState().status === 'completed';
    return this.analyses.map(analysis =>
      analysis === this.analyses.at(-1) && !isCompleted
        ? {...analysis, swingBpm: null}
        : analysis,
    );
  }

  addBeats(rrIntervalsMs: readonly number[]): void {
    this.hasSignal = true;
    const cycle = this.cycles.at(-1);
    if (cycle && this.controller.getState().status === 'running') {
      cycle.rrRaw = [...cycle.rrRaw, ...rrIntervalsMs];
      this.curveBeatCount += rrIntervalsMs.length;
      this.publishState();
    }
  }

  handleClockChange(): void {
    const {status, pacerPosition} = this.controller.getState();
    const cycle = this.cycles.at(-1);
    if (
      pacerPosition &&
      (pacerPosition.cycleIndex !== cycle?.cycleIndex ||
        pacerPosition.blockIndex !== cycle.blockIndex)
    ) {
      this.startCycle(pacerPosition);
    }
    if (status === 'paused' || status === 'backgrounded') {
      this.interruptCycles(this.cycles.slice(-1), 'clock');
    }
    if (status === 'backgrounded') {
      // The link closes in the background, without a loss event.
      this.hasSignal = false;
    }
  }

  handleSignalLoss(): void {
    this.hasSignal = false;
    // The loss is detected up to 5 s after the last beat, which can be in the previous cycle.
    const affectedCycleCount = this.cycles.at(-1)?.rrRaw.length ? 1 : 2;
    this.interruptCycles(this.cycles.slice(-affectedCycleCount), 'signal');
  }

  private startCycle({blockIndex, cycleIndex}: PacerPosition): void {
    this.cycles.push({
      blockIndex,
      cycleIndex,
      durationMs: getCycleDurationMs(
        this.controller.plan.blocks[blockIndex],
        cycleIndex,
      ),
      rrRaw: [],
      interruption: this.hasSignal ? null : 'signal',
    });
    this.analyzeWindow();
  }

  private interruptCycles(
    cycles: PacedCycle[],
    interruption: PacedCycle['interruption'],
  ): void {
    for (const cycle of cycles) {
      cycle.interruption ??= interruption;
    }
    this.curveBeatCount = 0;
    this.publishState();
  }

  private analyzeWindow(): void {
    const startIndex = Math.max(this.cycles.length - WINDOW_CYCLE_COUNT, 0);
    analyzeSwing(this.cycles.slice(startIndex)).forEach((analysis, offset) => {
      // The oldest cycle of a later window only supplies neighbors for the correction.
      if (offset > 0 || startIndex === 0) {
        this.analyses[startIndex + offset] = analysis;
      }
    });
  }

  private publishState(): void {
    this.analyzeWindow();
    this.setState(
      summarizeLiveSwing(
        this.analyses.slice(-WINDOW_CYCLE_COUNT),
        this.curveBeatCount,
      ),
    );
  }
}
