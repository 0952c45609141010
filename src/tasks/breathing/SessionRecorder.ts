import {v4 as createUuid} from 'uuid';
import {calculateMeanSwing} from '../../domain/breathing/analyzeSwing';
import {createSession} from '../../domain/records/createSession';
import {evaluateSweep} from '../../domain/training/resonance';
import type {RecordStore} from '../../storage/RecordStore';
import {logError} from '../../utils/logError';
import {ObservableState} from '../../utils/ObservableState';
import {saveSession} from '../records/saveSession';
import type {BreathingSessionController} from './BreathingSessionController';
import type {SwingTracker} from './SwingTracker';

const MIN_SAVED_DURATION_MS = 30_000;
const CHECKPOINT_INTERVAL_MS = 10_000;

export type SaveStatus =
  'inProgress' | 'tooShort' | 'saving' | 'saved' | 'failed';

/** Writes the `Session` record of a running or finished session. */
export class SessionRecorder extends ObservableState<SaveStatus> {
  readonly sessionId = createUuid();
  private readonly startedAtEpochMs = Date.now();
  /** The `elapsedMs` from which `saveCheckpointIfDue` writes. */
  private nextCheckpointMs = MIN_SAVED_DURATION_MS;

  constructor(
    private readonly store: RecordStore,
    private readonly controller: BreathingSessionController,
    private readonly swingTracker: SwingTracker,
  ) {
    super('inProgress');
  }

  hasMinimumDuration(): boolean {
    return this.controller.getState().elapsedMs >= MIN_SAVED_DURATION_MS;
  }

  saveCheckpointIfDue(): void {
    const {elapsedMs} = this.controller.getState();
    if (elapsedMs >= this.nextCheckpointMs) {
      this.nextCheckpointMs =
        (Math.floor(elapsedMs / CHECKPOINT_INTERVAL_MS) + 1) *
        CHECKPOINT_INTERVAL_MS;
      this.saveCheckpoint();
    }
  }

  /** Upserts the record of an unfinished session, in case the process is terminated. */
  saveCheckpoint(): void {
    if (this.getState() === 'inProgress' && this.hasMinimumDuration()) {
      // `saveFinishedSession` repeats this write and reports its failure.
      this.writeRecord().catch(logError);
    }
  }

  saveFinishedSession = (): void => {
    if (!this.hasMinimumDuration()) {
      this.setState('tooShort');
      return;
    }
    this.setState('saving');
    this.writeRecord().then(
      () => this.setState('saved'),
      error => {
        logError(error);
        this.setState('failed');
      },
    );
  };

  private writeRecord(): Promise<void> {
    const {plan} = this.controller;
    const {status, elapsedMs} = this.controller.getState();
    const cycles = this.swingTracker.analyzeCycles();
    const session = createSession(plan, {
      id: this.sessionId,
      startedAtEpochMs: this.startedAtEpochMs,
      elapsedMs,
      meanSwingBpm: calculateMeanSwing(cycles),
      sensorUsed: cycles.some(({rrRaw}) => rrRaw.length > 0),
    });
    const isCompletedSweep =
      plan.mode === 'resonance' && status === 'completed';
    return saveSession(
      this.store,
      session,
      isCompletedSweep ? evaluateSweep(cycles) : null,
    );
  }
}
