import type {RecordCursor} from '../../domain/settings/Settings';
import {
  hasRecordsAfter,
  loadRecordCursor,
} from '../../storage/recordRepository';
import type {RecordStore} from '../../storage/RecordStore';

const REMINDER_RECORD_COUNT = 50;

/** Returns the cursor that dismisses the reminder, or null when none is due. */
export async function loadBackupReminder(
  store: RecordStore,
  backupCursor: RecordCursor,
): Promise<RecordCursor | null> {
  const isDue = await hasRecordsAfter(
    store,
    backupCursor,
    REMINDER_RECORD_COUNT,
  );
  return isDue ? loadRecordCursor(store) : null;
}
