import type {Services} from '../../services/Services';
import {deleteAllRows} from '../../storage/recordRepository';
import type {RecordStore} from '../../storage/RecordStore';
import type {SettingsStore} from '../../storage/SettingsStore';
import {logError} from '../../utils/logError';
import type {StrapConnection} from '../strap/StrapConnection';
import type {AnnotationWriter} from './AnnotationWriter';

type DeleteAllDataOptions = {
  services: Pick<Services, 'fileExporter' | 'reminderScheduler'>;
  recordStore: RecordStore;
  settingsStore: SettingsStore;
  strapConnection: StrapConnection;
  annotationWriter: AnnotationWriter;
};

export type DeletionStep = 'records' | 'files' | 'reminders' | 'settings';

/** Runs every step and resolves to those that failed. Each step is idempotent. */
export async function deleteAllData({
  services,
  recordStore,
  settingsStore,
  strapConnection,
  annotationWriter,
}: DeleteAllDataOptions): Promise<DeletionStep[]> {
  const failedSteps: DeletionStep[] = [];
  async function runStep(step: DeletionStep, deleteData: () => Promise<void>) {
    try {
      await deleteData();
    } catch (error) {
      logError(error);
      failedSteps.push(step);
    }
  }

  strapConnection.disconnectStrap();
  annotationWriter.clearEdits();
  await runStep('records', () => deleteAllRows(recordStore));
  await runStep('files', () => services.fileExporter.clearExportCache());
  await runStep('reminders', () =>
    services.reminderScheduler.cancelReminders(),
  );
  await runStep('settings', () => settingsStore.resetSettings());
  return failedSteps;
}
