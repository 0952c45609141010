import * as v from 'valibot';
import {TRAINING_STATE_SCHEMA} from '../../domain/records/recordSchemas';
import {
  INITIAL_TRAINING_STATE,
  type TrainingState,
} from '../../domain/training/trainingProgram';
import {listRecordIds} from '../../storage/recordRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {loadTrainingState} from '../../storage/trainingRepository';
import {
  BACKUP_READING_SCHEMA,
  BACKUP_SESSION_SCHEMA,
  type BackupReading,
  type BackupSession,
  READING_TABLES,
  type RecordTables,
  SESSION_TABLES,
} from './backupSchemas';

const PAGE_SIZE = 250;

export type BackupContent = {
  readings: BackupReading[];
  sessions: BackupSession[];
  trainingState: TrainingState;
  /** Records with an invalid row of their own, or an invalid series, tag or result. */
  invalidCount: number;
};

export type ProgressListener = (fraction: number) => void;

type UnknownRow = Record<string, unknown>;

async function groupRowsByColumn(
  backupStore: RecordStore,
  table: string,
  column: string,
  values: unknown[],
): Promise<Map<unknown, UnknownRow[]>> {
  const rows = await backupStore.selectRows<UnknownRow>(
    `SELECT * FROM ${table} WHERE ${column} IN (SELECT ids.value FROM json_each(?) AS ids)`,
    [JSON.stringify(values)],
  );
  const groups = new Map(
    values.map((value): [unknown, UnknownRow[]] => [value, []]),
  );
  rows.forEach(row => groups.get(row[column])?.push(row));
  return groups;
}

/** Returns up to `PAGE_SIZE` unvalidated records that follow `lastRowId`. */
async function readPage(
  backupStore: RecordStore,
  {recordTable, detailTable, foreignKey}: RecordTables,
  lastRowId: number,
) {
  const records = await backupStore.selectRows<UnknownRow & {rowId: number}>(
    `SELECT rowid AS rowId, * FROM ${recordTable} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    [lastRowId, PAGE_SIZE],
  );
  const ids = records.map(({id}) => id);
  const detailRowsById = await groupRowsByColumn(
    backupStore,
    detailTable,
    foreignKey,
    ids,
  );
  const tagRowsById = await groupRowsByColumn(
    backupStore,
    'tags',
    'recordId',
    ids,
  );
  return records.map(record => ({
    record,
    detailRows: detailRowsById.get(record.id),
    tagRows: tagRowsById.get(record.id),
  }));
}

/** Validates every record of a migrated backup. Its draft is not read. */
export async function readBackupRecords(
  backupStore: RecordStore,
  onProgress: ProgressListener,
): Promise<BackupContent> {
  const totalCount = (await listRecordIds(backupStore)).size;
  let readCount = 0;

  async function readValidRecords<Output>(
    tables: RecordTables,
    schema: v.GenericSchema<unknown, Output>,
  ): Promise<Output[]> {
    const validRecords: Output[] = [];
    let page = await readPage(backupStore, tables, 0);
    while (page.length > 0) {
      for (const entry of page) {
        const result = v.safeParse(schema, entry);
        if (result.success) {
          validRecords.push(result.output);
        }
      }
      readCount += page.length;
      onProgress(readCount / totalCount);
      page = await readPage(
        backupStore,
        tables,
        page[page.length - 1].record.rowId,
      );
    }
    return validRecords;
  }

  const readings = await readValidRecords(
    READING_TABLES,
    BACKUP_READING_SCHEMA,
  );
  const sessions = await readValidRecords(
    SESSION_TABLES,
    BACKUP_SESSION_SCHEMA,
  );
  const trainingResult = v.safeParse(
    TRAINING_STATE_SCHEMA,
    await loadTrainingState(backupStore),
  );
  return {
    readings,
    sessions,
    trainingState: trainingResult.success
      ? trainingResult.output
      : INITIAL_TRAINING_STATE,
    invalidCount:
      readCount -
      readings.length -
      sessions.length +
      (trainingResult.success ? 0 : 1),
  };
}
