import type {SqlDatabase} from '../storage/SqlDatabase';

export const SQLITE_HEADER_LENGTH = 100;

export type FileCopy = {
  sizeBytes: number;
  /** The first `SQLITE_HEADER_LENGTH` bytes, or all of a shorter file. */
  header: Uint8Array;
  openDatabase(): SqlDatabase & {close(): void};
};

export type PickedFile = {
  /** null when the file's provider reports no size. */
  sizeBytes: number | null;
  /** Makes a temporary, writable copy. */
  createCopy(): Promise<FileCopy>;
  /** Deletes every copy, including one that the picker made. */
  deleteCopies(): Promise<void>;
};

export interface DatabaseFiles {
  /** Copies `database` to the export cache and returns the path. No transaction may be open. */
  copyDatabase(database: SqlDatabase, fileName: string): Promise<string>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
