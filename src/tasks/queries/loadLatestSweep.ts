import type {RecordStore} from '../../storage/RecordStore';
import {findLatestResonanceResult} from '../../storage/resonanceRepository';
import {loadTrainingState} from '../../storage/trainingRepository';

export async function loadLatestSweep(store: RecordStore) {
  const result = await findLatestResonanceResult(store);
  const {resonancePaceBpm} = await loadTrainingState(store);
  return (
    result && {
      result,
      isPaceInUse:
        resonancePaceBpm !== null && resonancePaceBpm === result.bestPaceBpm,
    }
  );
}
