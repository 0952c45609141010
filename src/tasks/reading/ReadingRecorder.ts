import {v4 as createUuid} from 'uuid';
import {createReading} from '../../domain/records/createReading';
import type {Reading, ReadingLengthSec} from '../../domain/records/Reading';
import {getMsUntilCountdownTick, toCountdownSec} from '../../utils/countdown';
import {ObservableState} from '../../utils/ObservableState';

const SETTLING_MS = 10_000;
const START_TIMEOUT_MS = 120_000;
const RECONNECT_TIMEOUT_MS = 10_000;
const MAX_TOTAL_GAP_MS = 30_000;
const MIN_SHORTENED_MS = 60_000;

export type ReadingOptions = Pick<Reading, 'position' | 'sensorId'> & {
  lengthSec: ReadingLengthSec;
};

type ReadingStage = 'waiting' | 'settling' | 'recording' | 'reconnecting';

export type ActiveReadingState = Pick<Reading, 'rrRaw' | 'gapIndexes'> & {
  status: 'active';
  stage: ReadingStage;
  /** Seconds until the stage ends. */
  stageRemainingSec: number;
  /** Seconds of recording time that are still needed. */
  recordingRemainingSec: number;
};

export type ReadingFailureReason =
  'startTimeout' | 'signalLost' | 'unusableSignal' | 'backgrounded';

/** A terminal state. 'interrupted' holds a shortened reading. */
export type ReadingOutcome =
  | {status: 'completed' | 'interrupted'; reading: Reading}
  | {status: 'failed'; reason: ReadingFailureReason};

export type ReadingRecorderState = ActiveReadingState | ReadingOutcome;

function getNowMs(): number {
  return Math.round(performance.now());
}

/** Times one reading: waiting → settling → recording ⇄ reconnecting. */
export class ReadingRecorder extends ObservableState<ReadingRecorderState> {
  private readonly lengthMs: number;
  private stage: ReadingStage = 'waiting';
  private rrRaw: number[] = [];
  private gapIndexes: number[] = [];
  private startedAtEpochMs = 0;
  /** Recording time up to `lastBeatAtMs`. */
  private recordedMs = 0;
  private totalGapMs = 0;
  private timer?: ReturnType<typeof setTimeout>;

  // Values of `getNowMs()`.
  private startDeadlineMs = 0;
  private settlingEndMs = 0;
  private lastBeatAtMs = 0;
  private reconnectDeadlineMs = 0;

  constructor(private readonly options: ReadingOptions) {
    super({
      status: 'active',
      stage: 'waiting',
      stageRemainingSec: toCountdownSec(START_TIMEOUT_MS),
      recordingRemainingSec: options.lengthSec,
      rrRaw: [],
      gapIndexes: [],
    });
    this.lengthMs = options.lengthSec * 1000;
  }

  /** Starts the timeout for the first RR interval. A later call restarts it. */
  startReading = (): void => {
    this.startDeadlineMs = getNowMs() + START_TIMEOUT_MS;
    this.processEvent();
  };

  handleRrIntervals = (rrIntervalsMs: readonly number[]): void => {
    this.processEvent(nowMs => {
      if (this.stage === 'waiting') {
        this.stage = 'settling';
        this.settlingEndMs = nowMs + SETTLING_MS;
      } else if (this.stage !== 'settling') {
        this.recordBeats(rrIntervalsMs, nowMs);
      }
    });
  };

  handleSignalLoss = (): void => {
    this.processEvent(nowMs => {
      if (this.rrRaw.length === 0) {
        // The last beat arrived during settling, even if the loss is detected after it.
        this.stage = 'waiting';
      } else if (this.stage === 'recording') {
        const gapLimitMs =
          this.lastBeatAtMs + MAX_TOTAL_GAP_MS - this.totalGapMs;
        this.stage = 'reconnecting';
        // A total of exactly `MAX_TOTAL_GAP_MS` is allowed.
        this.reconnectDeadlineMs = Math.min(
          nowMs + RECONNECT_TIMEOUT_MS,
          gapLimitMs + 1,
        );
      }
    });
  };

  /** A waiting reading has no timeout until the next `startReading`. */
  handleBackground = (): void => {
    if (this.stage === 'waiting') {
      clearTimeout(this.timer);
      return;
    }
    this.processEvent(() =>
      this.setState({status: 'failed', reason: 'backgrounded'}),
    );
  };

  dispose(): void {
    clearTimeout(this.timer);
  }

  private isActive(): boolean {
    return this.getState().status === 'active';
  }

  // Deadlines are applied before the event, so that the result does not depend
  // on whether a late timer or a packet runs first.
  private processEvent(applyEvent?: (nowMs: number) => void): void {
    clearTimeout(this.timer);
    const nowMs = getNowMs();
    this.endExpiredStages(nowMs);
    if (applyEvent && this.isActive()) {
      applyEvent(nowMs);
      this.endExpiredStages(nowMs);
    }
    if (this.isActive()) {
      const stageRemainingMs = this.getStageDeadlineMs() - nowMs;
      this.timer = setTimeout(
        () => this.processEvent(),
        getMsUntilCountdownTick(stageRemainingMs),
      );
      this.publishProgress(stageRemainingMs);
    }
  }

  private getStageDeadlineMs(): number {
    switch (this.stage) {
      case 'waiting':
        return this.startDeadlineMs;
      case 'settling':
        return this.settlingEndMs;
      case 'recording':
        return this.lastBeatAtMs + this.lengthMs - this.recordedMs;
      case 'reconnecting':
        return this.reconnectDeadlineMs;
    }
  }

  private endExpiredStages(nowMs: number): void {
    while (this.isActive() && nowMs >= this.getStageDeadlineMs()) {
      if (this.stage === 'recording') {
        this.finishReading('completed', this.lengthMs);
      } else if (this.stage === 'reconnecting') {
        this.finishReading('interrupted', this.recordedMs);
      } else if (this.stage === 'settling') {
        this.stage = 'recording';
        this.lastBeatAtMs = this.settlingEndMs;
        this.startedAtEpochMs = Date.now();
      } else {
        this.setState({status: 'failed', reason: 'startTimeout'});
      }
    }
  }

  private recordBeats(rrIntervalsMs: readonly number[], nowMs: number): void {
    if (this.stage === 'reconnecting') {
      this.stage = 'recording';
      this.totalGapMs += nowMs - this.lastBeatAtMs;
      this.gapIndexes = [...this.gapIndexes, this.rrRaw.length];
    } else {
      this.recordedMs += nowMs - this.lastBeatAtMs;
    }
    this.lastBeatAtMs = nowMs;
    this.rrRaw = [...this.rrRaw, ...rrIntervalsMs];
  }

  private publishProgress(stageRemainingMs: number): void {
    const {stage, rrRaw, gapIndexes} = this;
    const recordingRemainingMs =
      stage === 'recording'
        ? stageRemainingMs
        : this.lengthMs - this.recordedMs;
    this.setState({
      status: 'active',
      stage,
      stageRemainingSec: toCountdownSec(stageRemainingMs),
      recordingRemainingSec: toCountdownSec(recordingRemainingMs),
      rrRaw,
      gapIndexes,
    });
  }

  private finishReading(
    status: 'completed' | 'interrupted',
    recordedMs: number,
  ): void {
    if (recordedMs < MIN_SHORTENED_MS) {
      this.setState({status: 'failed', reason: 'signalLost'});
      return;
    }
    const reading = createReading({
      id: createUuid(),
      startedAtEpochMs: this.startedAtEpochMs,
      position: this.options.position,
      sensorId: this.options.sensorId,
      rrRaw: this.rrRaw,
      gapIndexes: this.gapIndexes,
      shortened: status === 'interrupted',
      recordedMs,
      totalGapMs: this.totalGapMs,
    });
    this.setState(
      reading
        ? {status, reading}
        : {status: 'failed', reason: 'unusableSignal'},
    );
  }
}
