import {createElement} from 'react';
import {View} from 'react-native';
import initSqlJs from 'sql.js';
import {createSqlJsDatabaseFiles} from '../../dev/services/createSqlJsDatabaseFiles';
import {FakeStrapSource} from '../../dev/strap/FakeStrapSource';
import {STRAP_SCENARIOS} from '../../dev/strap/strapScenarios';
import {createInMemoryDatabase} from './createInMemoryDatabase';

const TONE_DURATION_MS = 1000;

export function createKeyValueStore() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
  };
}

function createTonePlayerSpy() {
  const loadedTones = new Set();
  const playbacks = [];
  const loadTone = jest.fn(async cue => {
    const tone = {
      playTone(volume) {
        playbacks.push({cue, volume});
        return new Promise(resolve => setTimeout(resolve, TONE_DURATION_MS));
      },
      releaseTone: () => loadedTones.delete(tone),
    };
    loadedTones.add(tone);
    return tone;
  });
  return {
    loadTone,
    loadedTones,
    playbacks,
    getPlayedCues: () => playbacks.map(({cue}) => cue),
  };
}

function createWakeLockSpy() {
  return {
    isHeld: false,
    acquireLock() {
      this.isHeld = true;
    },
    releaseLock() {
      this.isHeld = false;
    },
  };
}

function createReminderSchedulerSpy() {
  return {
    reminders: [],
    requestPermission: jest.fn(async () => {}),
    checkPermission: jest.fn(async () => true),
    async scheduleReminders(timestampsMs, content) {
      this.reminders = timestampsMs.map(timestampMs => ({
        date: new Date(timestampMs),
        ...content,
      }));
    },
    async cancelReminders() {
      this.reminders = [];
    },
  };
}

function createFileExporterSpy() {
  const cachedFiles = new Map();
  const sharedFiles = [];
  async function writeFile(fileName, content) {
    cachedFiles.set(fileName, content);
    return fileName;
  }
  return {
    cachedFiles,
    sharedFiles,
    writeTextFile: jest.fn(writeFile),
    writePdfFile: writeFile,
    captureView: async () => 'data:image/png;base64,AAAA',
    shareFile: jest.fn(async (path, mimeType) => {
      sharedFiles.push({path, mimeType, content: cachedFiles.get(path)});
      return true;
    }),
    clearExportCache: async () => cachedFiles.clear(),
  };
}

/** The picker is cancelled until a test gives `pickBlob` a value. */
function createDatabaseFilesSpy(cachedFiles) {
  const pickBlob = jest.fn(async () => null);
  return {
    ...createSqlJsDatabaseFiles({loadSqlJs: initSqlJs, cachedFiles, pickBlob}),
    pickBlob,
  };
}

export async function createTestServices(scenario = STRAP_SCENARIOS.constant) {
  const database = await createInMemoryDatabase();
  const fileExporter = createFileExporterSpy();
  return {
    openDatabase: jest.fn(async () => database),
    keyValueStore: createKeyValueStore(),
    systemSettings: {
      getLocales: jest.fn(() => ['en-US']),
      uses24HourClock: jest.fn(() => false),
      setColorScheme: jest.fn(),
      canOpenSettings: jest.fn(() => true),
      openSettings: jest.fn(async () => {}),
    },
    strapSource: new FakeStrapSource(scenario),
    tonePlayer: createTonePlayerSpy(),
    hapticFeedback: {playVibration: jest.fn()},
    screenWakeLock: createWakeLockSpy(),
    reminderScheduler: createReminderSchedulerSpy(),
    fileExporter,
    databaseFiles: createDatabaseFilesSpy(fileExporter.cachedFiles),
    DateTimePicker: props =>
      createElement(View, {testID: 'date-time-picker', ...props}),
  };
}
