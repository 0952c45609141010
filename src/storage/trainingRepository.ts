import type {LocalDate} from '../domain/time/localDate';
import {
  type DailyTrainingTotal,
  INITIAL_TRAINING_STATE,
  type TrainingState,
} from '../domain/training/trainingProgram';
import type {RecordStore} from './RecordStore';
import {createUpsertCommand, type SqlCommand} from './SqlDatabase';

export async function loadTrainingState(
  store: RecordStore,
): Promise<TrainingState> {
  const row = await store.selectFirstRow<TrainingState>(
    'SELECT startDate, streakDays, lastDoneDate, resonancePaceBpm FROM trainingState',
  );
  return row ?? INITIAL_TRAINING_STATE;
}

export function createSaveTrainingStateCommand(
  state: TrainingState,
): SqlCommand {
  return createUpsertCommand('trainingState', {id: 1, ...state});
}

export async function hasTrainingSession(store: RecordStore): Promise<boolean> {
  const row = await store.selectFirstRow(
    "SELECT id FROM sessions WHERE mode = 'training' LIMIT 1",
  );
  return row !== null;
}

/** Returns the training time of each date up to `maxDate`, oldest first. */
export function listDailyTrainingTotals(
  store: RecordStore,
  maxDate: LocalDate,
): Promise<DailyTrainingTotal[]> {
  return store.selectRows(
    `SELECT localDate, SUM(durationSec) AS completedSec
     FROM sessions
     WHERE mode = 'training' AND localDate <= ?
     GROUP BY localDate
     ORDER BY localDate`,
    [maxDate],
  );
}

/** Returns the mean swings of the last `maxCount` training sessions before `epochMs` that have one. */
export async function listRecentTrainingSwings(
  store: RecordStore,
  epochMs: number,
  maxCount: number,
): Promise<number[]> {
  const rows = await store.selectRows<{meanSwingBpm: number}>(
    `SELECT meanSwingBpm FROM sessions
     WHERE mode = 'training' AND meanSwingBpm IS NOT NULL AND startedAtEpochMs < ?
     ORDER BY startedAtEpochMs DESC LIMIT ?`,
    [epochMs, maxCount],
  );
  return rows.map(({meanSwingBpm}) => meanSwingBpm);
}
