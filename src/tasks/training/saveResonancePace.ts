import type {RecordStore} from '../../storage/RecordStore';
import {
  createSaveTrainingStateCommand,
  getTrainingState,
} from '../../storage/trainingRepository';

export function saveResonancePace(
  store: RecordStore,
  resonancePaceBpm: number,
): Promise<void> {
  return store.writeBatch(async () => {
    const state = await getTrainingState(store);
    return [createSaveTrainingStateCommand({...state, resonancePaceBpm})];
  });
}
