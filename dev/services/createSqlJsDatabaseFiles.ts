import type {SqlJsStatic} from 'sql.js';
import {
  type DatabaseFiles,
  type FileCopy,
  SQLITE_HEADER_LENGTH,
} from '../../src/services/DatabaseFiles';
import {createSqlJsDatabase, type SqlJsDatabase} from './createSqlJsDatabase';

const COPY_FILE_NAME = 'restore.sqlite';

export type FileContent = string | Uint8Array<ArrayBuffer>;

type Options = {
  loadSqlJs: () => Promise<SqlJsStatic>;
  /** The export cache, by file name. */
  cachedFiles: Map<string, FileContent>;
  /** Resolves to null when the user cancels. */
  pickBlob: () => Promise<Blob | null>;
};

export function createSqlJsDatabaseFiles({
  loadSqlJs,
  cachedFiles,
  pickBlob,
}: Options): DatabaseFiles {
  async function createCopy(blob: Blob): Promise<FileCopy> {
    const {Database} = await loadSqlJs();
    const bytes = new Uint8Array(await blob.arrayBuffer());
    cachedFiles.set(COPY_FILE_NAME, bytes);
    return {
      sizeBytes: bytes.length,
      header: bytes.slice(0, SQLITE_HEADER_LENGTH),
      openDatabase: () => createSqlJsDatabase(new Database(bytes)),
    };
  }

  return {
    async copyDatabase(database: SqlJsDatabase, fileName) {
      cachedFiles.set(fileName, database.exportBytes());
      return fileName;
    },

    async pickFile() {
      const blob = await pickBlob();
      return (
        blob && {
          sizeBytes: blob.size,
          createCopy: () => createCopy(blob),
          async deleteCopies() {
            cachedFiles.delete(COPY_FILE_NAME);
          },
        }
      );
    },
  };
}
