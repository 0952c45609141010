import type {TrainingState} from '../domain/training/trainingProgram';
import type {RecordStore} from './RecordStore';
import {createUpsertCommand, type SqlCommand} from './SqlDatabase';

const INITIAL_TRAINING_STATE: TrainingState = {
  startDate: null,
  streakDays: 0,
  lastDoneDate: null,
  resonancePaceBpm: null,
};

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
