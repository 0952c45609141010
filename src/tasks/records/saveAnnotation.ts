import type {
  Annotation,
  RecordReference,
} from '../../domain/records/Annotation';
import {
  createReplaceTagsCommands,
  createSetNoteCommand,
} from '../../storage/annotationRepository';
import type {RecordStore} from '../../storage/RecordStore';

export function saveAnnotation(
  store: RecordStore,
  record: RecordReference,
  {tags, note}: Annotation,
): Promise<void> {
  return store.writeBatch(() => [
    createSetNoteCommand(record, note),
    ...createReplaceTagsCommands(record, tags),
  ]);
}
