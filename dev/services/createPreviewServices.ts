import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Services} from '../../src/services/Services';
import type {StrapSource} from '../../src/services/StrapSource';
import {findRecordDateRange} from '../../src/storage/recordRepository';
import {openRecordStore} from '../../src/storage/RecordStore';
import {seedSampleHistory} from '../seedSampleHistory';
import {browserDatabaseFiles} from './browserDatabaseFiles';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {browserFileExporter} from './browserFileExporter';
import {browserTonePlayer} from './browserTonePlayer';
import {openBrowserDatabase} from './openBrowserDatabase';

function createCallLogger(functionName: string) {
  return async (...args: unknown[]) => console.info(functionName, ...args);
}

/** `historyDayCount` applies only to a database without records. */
export function createPreviewServices(
  strapSource: StrapSource,
  historyDayCount: number,
): Services {
  return {
    async openDatabase() {
      const database = await openBrowserDatabase();
      const store = await openRecordStore(database);
      if (historyDayCount > 0 && !(await findRecordDateRange(store))) {
        await seedSampleHistory(store, historyDayCount);
      }
      return database;
    },
    keyValueStore: createAsyncStorage('lullbeat'),
    systemSettings: {
      getLocales: () => [...navigator.languages],
      uses24HourClock: () =>
        !new Intl.DateTimeFormat(navigator.language, {
          hour: 'numeric',
        }).resolvedOptions().hour12,
      setColorScheme: createCallLogger('setColorScheme'),
      canOpenSettings: () => true,
      openSettings: createCallLogger('openSettings'),
    },
    strapSource,
    tonePlayer: browserTonePlayer,
    hapticFeedback: {playVibration: createCallLogger('playVibration')},
    screenWakeLock: {
      acquireLock: createCallLogger('screenWakeLock.acquireLock'),
      releaseLock: createCallLogger('screenWakeLock.releaseLock'),
    },
    reminderScheduler: {
      requestPermission: createCallLogger(
        'reminderScheduler.requestPermission',
      ),
      checkPermission: async () => true,
      scheduleReminders: createCallLogger('scheduleReminders'),
      cancelReminders: createCallLogger('cancelReminders'),
    },
    fileExporter: browserFileExporter,
    databaseFiles: browserDatabaseFiles,
    DateTimePicker: BrowserDateTimePicker,
  };
}
