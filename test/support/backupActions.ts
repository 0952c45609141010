import {mergeBackup} from '../../src/tasks/backup/mergeBackup';
import {readBackupFile} from '../../src/tasks/backup/readBackupFile';
import {createTestInstall} from './renderApp';
import {openTab, pressButton} from './userActions';

export async function openBackupScreen() {
  await openTab('Settings');
  await pressButton('Back up and restore');
}

/** Presses Restore and picks a file with `content`. */
export async function pickBackup({databaseFiles}, content) {
  databaseFiles.pickBlob.mockResolvedValueOnce(new Blob([content]));
  await pressButton('Restore');
}

/** Returns the database file of an install with `options`, after `statements`. */
export async function createBackupBytes(options, ...statements) {
  const {database} = await createTestInstall(options);
  for (const sql of statements) {
    await database.execute(sql);
  }
  return database.exportBytes();
}

/** Restores `bytes` into an install without rendering the app. */
export async function restoreBytes({services: {databaseFiles}, store}, bytes) {
  databaseFiles.pickBlob.mockResolvedValueOnce(new Blob([bytes]));
  const content = await readBackupFile(
    await databaseFiles.pickFile(),
    () => {},
  );
  await mergeBackup(store, content);
  return content;
}
