import {v4 as createUuid} from 'uuid';
import {
  type Annotation,
  listTags,
  type RecordReference,
  type Tag,
  type Tags,
} from '../domain/records/Annotation';
import type {RecordStore} from './RecordStore';
import {createUpsertCommand, type SqlCommand} from './SqlDatabase';

const RECORD_TABLES = {reading: 'readings', session: 'sessions'};

/** Returns the tags by record id. A record without tags has no entry. */
export async function listTagsByRecord(
  store: RecordStore,
  recordIds: readonly string[],
): Promise<Map<string, Tags>> {
  // One JSON parameter avoids SQLite's limit on the number of parameters.
  const rows = await store.selectRows<Tag & {recordId: string}>(
    'SELECT recordId, kind, value FROM tags WHERE recordId IN (SELECT ids.value FROM json_each(?) AS ids)',
    [JSON.stringify(recordIds)],
  );
  const tagsByRecordId = new Map<string, Tags>();
  for (const {recordId, kind, value} of rows) {
    tagsByRecordId.set(recordId, {
      ...tagsByRecordId.get(recordId),
      [kind]: value,
    });
  }
  return tagsByRecordId;
}

export async function findTags(
  store: RecordStore,
  recordId: string,
): Promise<Tags> {
  const tagsByRecordId = await listTagsByRecord(store, [recordId]);
  return tagsByRecordId.get(recordId) ?? {};
}

export function createDeleteTagsCommand(recordId: string): SqlCommand {
  return ['DELETE FROM tags WHERE recordId = ?', [recordId]];
}

export function createReplaceTagsCommands(
  {recordType, recordId}: RecordReference,
  tags: Tags,
): SqlCommand[] {
  return [
    createDeleteTagsCommand(recordId),
    ...listTags(tags).map(tag =>
      createUpsertCommand('tags', {
        id: createUuid(),
        recordId,
        recordType,
        ...tag,
      }),
    ),
  ];
}

/** Returns no commands for a deleted record, whose tags would be orphan rows. */
export async function createSaveAnnotationCommands(
  store: RecordStore,
  record: RecordReference,
  {tags, note}: Annotation,
): Promise<SqlCommand[]> {
  const table = RECORD_TABLES[record.recordType];
  const row = await store.selectFirstRow(
    `SELECT id FROM ${table} WHERE id = ?`,
    [record.recordId],
  );
  if (!row) {
    return [];
  }
  return [
    [`UPDATE ${table} SET note = ? WHERE id = ?`, [note, record.recordId]],
    ...createReplaceTagsCommands(record, tags),
  ];
}
