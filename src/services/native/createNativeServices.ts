import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {Services} from '../Services';
import {BleStrapSource} from './bluetooth/BleStrapSource';
import {createNativeReminderScheduler} from './createNativeReminderScheduler';
import {nativeDatabaseFiles} from './nativeDatabaseFiles';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {nativeFileExporter} from './nativeFileExporter';
import {nativeHapticFeedback} from './nativeHapticFeedback';
import {nativeSystemSettings} from './nativeSystemSettings';
import {nativeTonePlayer} from './nativeTonePlayer';
import {openNativeDatabase} from './openNativeDatabase';

export function createNativeServices(): Services {
  return {
    openDatabase: openNativeDatabase,
    keyValueStore: createAsyncStorage('lullbeat'),
    systemSettings: nativeSystemSettings,
    strapSource: new BleStrapSource(),
    tonePlayer: nativeTonePlayer,
    hapticFeedback: nativeHapticFeedback,
    screenWakeLock: {
      acquireLock: activateKeepAwake,
      releaseLock: deactivateKeepAwake,
    },
    reminderScheduler: createNativeReminderScheduler(),
    fileExporter: nativeFileExporter,
    databaseFiles: nativeDatabaseFiles,
    DateTimePicker: NativeDateTimePicker,
  };
}
