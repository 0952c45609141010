import {mergeTrainingStates} from '../../domain/training/mergeTrainingStates';
import {createDeleteTagsCommand} from '../../storage/annotationRepository';
import {listRecordIds} from '../../storage/recordRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {createInsertCommand, type SqlCommand} from '../../storage/SqlDatabase';
import {
  createSaveTrainingStateCommand,
  loadTrainingState,
} from '../../storage/trainingRepository';
import {createReassessmentCommands} from '../records/createReassessmentCommands';
import {
  type BackupReading,
  type BackupSession,
  READING_TABLES,
  type RecordTables,
  SESSION_TABLES,
} from './backupSchemas';
import type {BackupContent} from './readBackupRecords';

/** Returns `content` without the records that `store` already has. */
export async function selectNewRecords(
  store: RecordStore,
  content: BackupContent,
): Promise<BackupContent> {
  const storedIds = await listRecordIds(store);
  const isNew = ({record}: BackupReading | BackupSession) =>
    !storedIds.has(record.id);
  return {
    ...content,
    readings: content.readings.filter(isNew),
    sessions: content.sessions.filter(isNew),
  };
}

function createAddCommands(
  {recordTable, detailTable}: RecordTables,
  entries: readonly (BackupReading | BackupSession)[],
): SqlCommand[] {
  return entries.flatMap(({record, detailRows, tagRows}) => [
    createInsertCommand(recordTable, record),
    ...detailRows.map(row => createInsertCommand(detailTable, row)),
    // A version 1 database can hold tags of a deleted record with this id.
    createDeleteTagsCommand(record.id),
    ...tagRows.map(row => createInsertCommand('tags', row)),
  ]);
}

/** Adds the new records of `content` in one transaction. Idempotent. */
export function mergeBackup(
  store: RecordStore,
  content: BackupContent,
): Promise<void> {
  return store.writeBatch(async () => {
    const {readings, sessions, trainingState} = await selectNewRecords(
      store,
      content,
    );
    const savedReadings = readings.map(({record}) => record);
    return [
      ...createAddCommands(READING_TABLES, readings),
      ...createAddCommands(SESSION_TABLES, sessions),
      ...(await createReassessmentCommands(store, {savedReadings})),
      createSaveTrainingStateCommand(
        mergeTrainingStates(await loadTrainingState(store), trainingState),
      ),
    ];
  });
}
