import {
  analyzeSwing,
  type PacedBeat,
  type SwingAnalysis,
} from '../../domain/breathing/analyzeSwing';
import type {PacerPosition} from '../../domain/breathing/SessionPlan';
import {ObservableState} from '../../utils/ObservableState';
import type {BreathingSessionController} from './BreathingSessionController';

// Covers the 60 s curve and the neighbors that classify its oldest beats.
const TRAILING_WINDOW_MS = 70_000;

type LiveSwing = {
  /** The swing of the last complete cycle; null when that cycle is unusable. */
  swingBpm: number | null;
  /** The intervals of the trailing window. */
  rrRaw: number[];
  rrClean: number[];
};

type BlockLog = {beats: PacedBeat[]; interruptedCycleIndexes: Set<number>};

/** Assigns beats to pacer cycles. Live values use a trailing window, so their cost is constant. */
export class SwingTracker extends ObservableState<LiveSwing> {
  private readonly blockLogs: BlockLog[];
  private trailingBeats: (PacedBeat & {
    blockIndex: number;
    elapsedMs: number;
  })[] = [];
  /** null before the first beat and after signal loss. */
  private lastBeatPosition: PacerPosition | null = null;
  private wasClockInterrupted = false;

  constructor(private readonly controller: BreathingSessionController) {
    super({swingBpm: null, rrRaw: [], rrClean: []});
    this.blockLogs = controller.plan.blocks.map(() => ({
      beats: [],
      interruptedCycleIndexes: new Set(),
    }));
  }

  /** The current cycle is unusable until the session completes. */
  analyzeBlocks(): SwingAnalysis[] {
    const {status, pacerPosition} = this.controller.getState();
    return this.blockLogs.map((log, blockIndex) => {
      const unusableCycleIndexes = new Set(log.interruptedCycleIndexes);
      if (status !== 'completed' && pacerPosition?.blockIndex === blockIndex) {
        unusableCycleIndexes.add(pacerPosition.cycleIndex);
      }
      return analyzeSwing(log.beats, unusableCycleIndexes);
    });
  }

  addBeats(rrIntervalsMs: readonly number[]): void {
    const {status, pacerPosition, elapsedMs} = this.controller.getState();
    if (status !== 'running' || !pacerPosition) {
      return;
    }
    if (!this.lastBeatPosition) {
      // The signal began partway through this cycle.
      this.markInterrupted(pacerPosition);
    }
    this.lastBeatPosition = pacerPosition;

    const {blockIndex, cycleIndex} = pacerPosition;
    const log = this.blockLogs[blockIndex];
    const beats = rrIntervalsMs.map(rrMs => ({
      rrMs,
      cycleIndex,
      blockIndex,
      elapsedMs,
    }));
    log.beats.push(...beats);
    this.trailingBeats = [...this.trailingBeats, ...beats].filter(
      beat =>
        beat.blockIndex === blockIndex &&
        elapsedMs - beat.elapsedMs <= TRAILING_WINDOW_MS,
    );

    const {rrClean, cycleSwingsBpm} = analyzeSwing(
      this.trailingBeats,
      log.interruptedCycleIndexes,
    );
    this.setState({
      rrRaw: this.trailingBeats.map(({rrMs}) => rrMs),
      rrClean,
      swingBpm: cycleSwingsBpm.get(cycleIndex - 1) ?? null,
    });
  }

  handleClockChange(): void {
    const {status, pacerPosition} = this.controller.getState();
    const isClockInterrupted = status !== 'running' && status !== 'completed';
    // The clock advances in the background, so it can resume in another cycle.
    if (isClockInterrupted || this.wasClockInterrupted) {
      this.markInterrupted(pacerPosition);
    }
    this.wasClockInterrupted = isClockInterrupted;
  }

  handleSignalLoss(): void {
    this.markInterrupted(this.lastBeatPosition);
    this.lastBeatPosition = null;
    this.trailingBeats = [];
    this.setState({swingBpm: null, rrRaw: [], rrClean: []});
  }

  private markInterrupted(pacerPosition: PacerPosition | null): void {
    if (pacerPosition) {
      this.blockLogs[pacerPosition.blockIndex].interruptedCycleIndexes.add(
        pacerPosition.cycleIndex,
      );
    }
  }
}
