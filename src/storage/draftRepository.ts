import type {Tags} from '../domain/records/Annotation';
import type {Reading} from '../domain/records/Reading';
import type {RecordStore} from './RecordStore';
import {createUpsertCommand, type SqlCommand} from './SqlDatabase';

/** A finished reading that the user has neither saved nor discarded. */
export type ReadingDraft = {reading: Reading; tags: Tags};

export async function findDraft(
  store: RecordStore,
): Promise<ReadingDraft | null> {
  const row = await store.selectFirstRow<{draftJson: string}>(
    'SELECT draftJson FROM readingDraft',
  );
  return row && JSON.parse(row.draftJson);
}

export function saveDraft(
  store: RecordStore,
  draft: ReadingDraft,
): Promise<void> {
  return store.writeBatch(() => [
    createUpsertCommand('readingDraft', {
      id: 1,
      draftJson: JSON.stringify(draft),
    }),
  ]);
}

export function createDeleteDraftCommand(): SqlCommand {
  return ['DELETE FROM readingDraft', []];
}

export function deleteDraft(store: RecordStore): Promise<void> {
  return store.writeBatch(() => [createDeleteDraftCommand()]);
}
