import {createReplaceTagsCommands} from '../../storage/annotationRepository';
import {
  createDeleteDraftCommand,
  type ReadingDraft,
} from '../../storage/draftRepository';
import {createSaveReadingCommands} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {createReassessmentCommands} from './createReassessmentCommands';

/** Upserts the reading with its readiness and tags, and clears the draft. */
export function saveReading(
  store: RecordStore,
  {reading, tags}: ReadingDraft,
): Promise<void> {
  return store.writeBatch(async () => [
    ...createSaveReadingCommands(reading),
    ...(await createReassessmentCommands(store, {savedReadings: [reading]})),
    ...createReplaceTagsCommands(
      {recordType: 'reading', recordId: reading.id},
      tags,
    ),
    createDeleteDraftCommand(),
  ]);
}
