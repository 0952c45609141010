import type {RecordStore} from '../../storage/RecordStore';
import {
  createSaveTrainingStateCommand,
  loadTrainingState,
} from '../../storage/trainingRepository';

export function saveResonancePace(
  store: RecordStore,
  resonancePaceBpm: number,
): Promise<void> {
  return store.writeBatch(async () => {
    const state = await loadTrainingState(store);
    return [createSaveTrainingStateCommand({...state, resonancePaceBpm})];
  });
}
