import {
  type FileCopy,
  type PickedFile,
  SQLITE_HEADER_LENGTH,
} from '../../services/DatabaseFiles';
import {loadSchemaVersion, SCHEMA_VERSION} from '../../storage/migrations';
import {listTableNames} from '../../storage/recordRepository';
import {openRecordStore, RecordStore} from '../../storage/RecordStore';
import type {SqlDatabase} from '../../storage/SqlDatabase';
import {
  type BackupContent,
  type ProgressListener,
  readBackupRecords,
} from './readBackupRecords';

const MAX_FILE_SIZE_BYTES = 100_000_000;
const SQLITE_SIGNATURE = 'SQLite format 3\0';
// A PDF, and the UTF-8 byte order mark of a CSV export.
const EXPORT_SIGNATURES = ['%PDF', '\xEF\xBB\xBF'];
const REQUIRED_TABLE_NAMES = [
  'readings',
  'readingSeries',
  'sessions',
  'tags',
  'trainingState',
  'resonanceResults',
];

export type RejectionReason =
  | 'empty'
  | 'tooLarge'
  | 'export'
  | 'notDatabase'
  | 'damaged'
  | 'otherApp'
  | 'newerSchema';

function checkSize(sizeBytes: number | null): RejectionReason | null {
  if (sizeBytes === 0) {
    return 'empty';
  }
  return sizeBytes !== null && sizeBytes > MAX_FILE_SIZE_BYTES
    ? 'tooLarge'
    : null;
}

function checkHeader({header, sizeBytes}: FileCopy): RejectionReason | null {
  const headerText = String.fromCharCode(...header);
  if (EXPORT_SIGNATURES.some(signature => headerText.startsWith(signature))) {
    return 'export';
  }
  if (!headerText.startsWith(SQLITE_SIGNATURE.slice(0, header.length))) {
    return 'notDatabase';
  }
  return sizeBytes < SQLITE_HEADER_LENGTH ? 'damaged' : null;
}

async function isIntact(
  backupStore: RecordStore,
  sizeBytes: number,
): Promise<boolean> {
  // SQLite pads a truncated last page with zeros, which can pass `integrity_check`.
  const query = backupStore.selectFirstRow(
    `SELECT 1 FROM pragma_integrity_check, pragma_page_count, pragma_page_size
     WHERE integrity_check = 'ok' AND page_count * page_size <= ?`,
    [sizeBytes],
  );
  // The query rejects when the schema itself is unreadable.
  return query.then(Boolean, () => false);
}

async function checkDatabase(
  database: SqlDatabase,
  sizeBytes: number,
): Promise<RejectionReason | null> {
  const backupStore = new RecordStore(database);
  if (!(await isIntact(backupStore, sizeBytes))) {
    return 'damaged';
  }
  const tableNames = await listTableNames(backupStore);
  const schemaVersion = await loadSchemaVersion(database);
  if (
    schemaVersion < 1 ||
    !REQUIRED_TABLE_NAMES.every(name => tableNames.includes(name))
  ) {
    return 'otherApp';
  }
  return schemaVersion > SCHEMA_VERSION ? 'newerSchema' : null;
}

async function readCopy(
  copy: FileCopy,
  onProgress: ProgressListener,
): Promise<BackupContent | RejectionReason> {
  const rejectionReason = checkSize(copy.sizeBytes) ?? checkHeader(copy);
  if (rejectionReason) {
    return rejectionReason;
  }
  const database = copy.openDatabase();
  try {
    return (
      (await checkDatabase(database, copy.sizeBytes)) ??
      (await readBackupRecords(await openRecordStore(database), onProgress))
    );
  } finally {
    database.close();
  }
}

/** Checks, migrates and reads a temporary copy of `file`, then deletes the copy. */
export async function readBackupFile(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<BackupContent | RejectionReason> {
  try {
    return (
      checkSize(file.sizeBytes) ??
      (await readCopy(await file.createCopy(), onProgress))
    );
  } finally {
    await file.deleteCopies();
  }
}
