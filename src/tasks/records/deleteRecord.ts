import {
  assessReading,
  BASELINE_WINDOW_MS,
} from '../../domain/readiness/assessReading';
import type {RecordReference} from '../../domain/records/Annotation';
import {createDeleteTagsCommand} from '../../storage/annotationRepository';
import {
  createDeleteReadingCommands,
  createSetReadinessCommand,
  findReading,
  listReadingsByTime,
} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {createDeleteSessionCommands} from '../../storage/sessionRepository';
import type {SqlCommand} from '../../storage/SqlDatabase';

// Reassesses the readings whose baseline includes the one with `deletedId`.
async function createReassessmentCommands(
  store: RecordStore,
  deletedId: string,
): Promise<SqlCommand[]> {
  const deletedReading = await findReading(store, deletedId);
  if (!deletedReading) {
    return [];
  }
  const epochMs = deletedReading.startedAtEpochMs;
  const readings = await listReadingsByTime(
    store,
    epochMs - BASELINE_WINDOW_MS,
    epochMs + BASELINE_WINDOW_MS,
  );
  const remainingReadings = readings.filter(({id}) => id !== deletedId);
  return remainingReadings
    .filter(reading => reading.startedAtEpochMs > epochMs)
    .map(reading =>
      createSetReadinessCommand(
        reading.id,
        assessReading(reading, remainingReadings).readiness,
      ),
    );
}

/** Deletes a record with its tags and updates the readiness that depends on it. */
export function deleteRecord(
  store: RecordStore,
  {recordType, recordId}: RecordReference,
): Promise<void> {
  return store.writeBatch(async () => {
    const commands =
      recordType === 'session'
        ? createDeleteSessionCommands(recordId)
        : [
            ...createDeleteReadingCommands(recordId),
            ...(await createReassessmentCommands(store, recordId)),
          ];
    return [...commands, createDeleteTagsCommand(recordId)];
  });
}
