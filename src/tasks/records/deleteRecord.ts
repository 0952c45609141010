import type {RecordReference} from '../../domain/records/Annotation';
import {createDeleteTagsCommand} from '../../storage/annotationRepository';
import {
  createDeleteReadingCommands,
  findReadingSummary,
} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {createDeleteSessionCommands} from '../../storage/sessionRepository';
import {createReassessmentCommands} from './createReassessmentCommands';

/** Deletes a record with its tags and updates the readiness that depends on it. */
export function deleteRecord(
  store: RecordStore,
  {recordType, recordId}: RecordReference,
): Promise<void> {
  return store.writeBatch(async () => {
    if (recordType === 'session') {
      return [
        createDeleteTagsCommand(recordId),
        ...createDeleteSessionCommands(recordId),
      ];
    }
    const reading = await findReadingSummary(store, recordId);
    const deletedReadings = reading ? [reading] : [];
    return [
      createDeleteTagsCommand(recordId),
      ...createDeleteReadingCommands(recordId),
      ...(await createReassessmentCommands(store, {deletedReadings})),
    ];
  });
}
