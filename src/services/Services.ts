import type {ComponentType} from 'react';
import type {SqlDatabase} from '../storage/SqlDatabase';
import type {DatabaseFiles} from './DatabaseFiles';
import type {DateTimePickerProps} from './DateTimePicker';
import type {FileExporter} from './FileExporter';
import type {HapticFeedback} from './HapticFeedback';
import type {KeyValueStore} from './KeyValueStore';
import type {ReminderScheduler} from './ReminderScheduler';
import type {ScreenWakeLock} from './ScreenWakeLock';
import type {StrapSource} from './StrapSource';
import type {SystemSettings} from './SystemSettings';
import type {TonePlayer} from './TonePlayer';

/** Every device capability. An entry point constructs them and passes them to App. */
export type Services = {
  openDatabase: () => Promise<SqlDatabase>;
  keyValueStore: KeyValueStore;
  systemSettings: SystemSettings;
  strapSource: StrapSource;
  tonePlayer: TonePlayer;
  hapticFeedback: HapticFeedback;
  screenWakeLock: ScreenWakeLock;
  reminderScheduler: ReminderScheduler;
  fileExporter: FileExporter;
  databaseFiles: DatabaseFiles;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
