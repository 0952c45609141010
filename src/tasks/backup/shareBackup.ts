import {formatISO} from 'date-fns/formatISO';
import {toLocalDate} from '../../domain/time/localDate';
import type {Services} from '../../services/Services';
import {loadRecordCursor} from '../../storage/recordRepository';
import type {RecordStore} from '../../storage/RecordStore';
import type {SettingsStore} from '../../storage/SettingsStore';

/** Shares a copy of the database. A cancelled share sheet does not count as a backup. */
export async function shareBackup(
  {databaseFiles, fileExporter}: Services,
  store: RecordStore,
  settingsStore: SettingsStore,
): Promise<void> {
  const now = new Date();
  const backupCursor = await loadRecordCursor(store);
  const path = await store.runExclusively(database =>
    databaseFiles.copyDatabase(
      database,
      `lullbeat-backup_${toLocalDate(now)}.sqlite`,
    ),
  );
  if (await fileExporter.shareFile(path, 'application/octet-stream')) {
    settingsStore.updateSettings({lastBackupAt: formatISO(now), backupCursor});
  }
}
