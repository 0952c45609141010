import * as v from 'valibot';
import {READING_LENGTHS_SEC} from '../domain/records/Reading';
import {
  READING_SERIES_SCHEMA,
  READING_SUMMARY_SCHEMA,
  TAGS_SCHEMA,
} from '../domain/records/recordSchemas';
import {parseStoredJson} from '../utils/parseStoredJson';
import type {RecordStore} from './RecordStore';
import {createUpsertCommand, type SqlCommand} from './SqlDatabase';

const DRAFT_SCHEMA = v.object({
  reading: v.object({
    ...READING_SUMMARY_SCHEMA.entries,
    ...READING_SERIES_SCHEMA.entries,
  }),
  tags: TAGS_SCHEMA,
  /** The selected length, which "Measure again" repeats. */
  lengthSec: v.optional(v.picklist(READING_LENGTHS_SEC)),
});

/** A finished reading that the user has neither saved nor discarded. */
export type ReadingDraft = v.InferOutput<typeof DRAFT_SCHEMA>;

/** Returns null when there is no draft, or its JSON is invalid. */
export async function findDraft(
  store: RecordStore,
): Promise<ReadingDraft | null> {
  const row = await store.selectFirstRow<{draftJson: string}>(
    'SELECT draftJson FROM readingDraft',
  );
  return parseStoredJson(DRAFT_SCHEMA, row?.draftJson);
}

export function createSaveDraftCommand(draft: ReadingDraft): SqlCommand {
  return createUpsertCommand('readingDraft', {
    id: 1,
    draftJson: JSON.stringify(draft),
  });
}

export function createDeleteDraftCommand(): SqlCommand {
  return ['DELETE FROM readingDraft', []];
}

export function deleteDraft(store: RecordStore): Promise<void> {
  return store.writeBatch(() => [createDeleteDraftCommand()]);
}
