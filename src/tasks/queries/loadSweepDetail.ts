import type {ResonanceResult} from '../../domain/training/resonance';
import type {RecordStore} from '../../storage/RecordStore';
import {
  findLatestResonanceResult,
  listResultsBySession,
} from '../../storage/resonanceRepository';
import {loadTrainingState} from '../../storage/trainingRepository';

export type SweepDetail = {
  result: ResonanceResult;
  /** `result.bestPaceBpm`, unless training already uses that pace. */
  unsavedBestPaceBpm: number | null;
};

/** Loads the result of the session `sessionId`, or the latest result without one. */
export async function loadSweepDetail(
  store: RecordStore,
  sessionId?: string,
): Promise<SweepDetail | null> {
  const result = sessionId
    ? (await listResultsBySession(store, [sessionId])).get(sessionId)
    : await findLatestResonanceResult(store);
  if (!result) {
    return null;
  }
  const {resonancePaceBpm} = await loadTrainingState(store);
  return {
    result,
    unsavedBestPaceBpm:
      result.bestPaceBpm === resonancePaceBpm ? null : result.bestPaceBpm,
  };
}
