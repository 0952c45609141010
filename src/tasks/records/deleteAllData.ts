import type {Services} from '../../services/Services';
import {deleteAllRows} from '../../storage/recordRepository';
import type {RecordStore} from '../../storage/RecordStore';
import type {SettingsStore} from '../../storage/SettingsStore';
import type {StrapConnection} from '../strap/StrapConnection';

type DeleteAllDataOptions = {
  services: Pick<Services, 'fileExporter' | 'reminderScheduler'>;
  recordStore: RecordStore;
  settingsStore: SettingsStore;
  strapConnection: StrapConnection;
};

/** Every step is idempotent, so a call that rejects can be repeated. */
export async function deleteAllData({
  services,
  recordStore,
  settingsStore,
  strapConnection,
}: DeleteAllDataOptions): Promise<void> {
  await deleteAllRows(recordStore);
  await services.fileExporter.clearExportCache();
  await services.reminderScheduler.cancelReminders();
  strapConnection.disconnectStrap();
  await settingsStore.resetSettings();
}
