import * as v from 'valibot';
import {parseStoredJson} from '../../utils/parseStoredJson';
import {
  BUILT_IN_PROTOCOL_IDS,
  type BuiltInProtocolId,
} from '../breathing/protocols';
import {
  MAX_SESSION_DURATION_MINUTES,
  MIN_SESSION_DURATION_MINUTES,
} from '../breathing/SessionPlan';
import {POSITIONS, READING_LENGTHS_SEC} from '../records/Reading';
import {TIMESTAMP_SCHEMA} from '../records/recordSchemas';
import type {Strap} from '../strap/Strap';
import {type Language, LANGUAGES} from './language';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const DEFAULT_TONE_VOLUME = 0.7;
const DEFAULT_PROTOCOL_ID = 'coherence';

const DEFAULT_DURATIONS_MINUTES: Record<BuiltInProtocolId, number> = {
  coherence: 5,
  box: 5,
  relax: 1,
  extendedExhale: 5,
};

const TIME_SCHEMA = v.pipe(v.string(), v.isoTime());

const DURATION_SCHEMA = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_SESSION_DURATION_MINUTES),
  v.maxValue(MAX_SESSION_DURATION_MINUTES),
);

const SETTINGS_SCHEMA = v.object({
  language: v.picklist(LANGUAGES),
  theme: v.picklist(THEME_PREFERENCES),
  toneVolume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  /** HH:mm, or null when the reminder is off. */
  reminderTime: v.nullable(TIME_SCHEMA),
  /** The time that the reminder takes when it is switched on. */
  lastReminderTime: TIME_SCHEMA,
  defaultLenSec: v.picklist(READING_LENGTHS_SEC),
  pairedSensorId: v.nullable(v.pipe(v.string(), v.nonEmpty())),
  pairedStrapName: v.nullable(v.string()),
  noticeAcked: v.boolean(),
  protocolId: v.picklist(BUILT_IN_PROTOCOL_IDS),
  /** A protocol without an entry has its default duration. */
  protocolDurationsMin: v.record(
    v.picklist(BUILT_IN_PROTOCOL_IDS),
    DURATION_SCHEMA,
  ),
  areTonesEnabled: v.boolean(),
  isVibrationEnabled: v.boolean(),
  position: v.picklist(POSITIONS),
  lastBackupAt: v.nullable(TIMESTAMP_SCHEMA),
  /** The highest row ids at the last backup, or dismissal of its reminder. */
  backupCursor: v.object({readingRowId: v.number(), sessionRowId: v.number()}),
});

const OVERRIDES_SCHEMA = v.partial(SETTINGS_SCHEMA);

export type Settings = v.InferOutput<typeof SETTINGS_SCHEMA>;

export type RecordCursor = Settings['backupCursor'];

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    theme: 'system',
    toneVolume: DEFAULT_TONE_VOLUME,
    reminderTime: null,
    lastReminderTime: '08:00',
    defaultLenSec: 120,
    pairedSensorId: null,
    pairedStrapName: null,
    noticeAcked: false,
    protocolId: DEFAULT_PROTOCOL_ID,
    protocolDurationsMin: {},
    areTonesEnabled: true,
    isVibrationEnabled: false,
    position: 'lying',
    lastBackupAt: null,
    backupCursor: {readingRowId: 0, sessionRowId: 0},
  };
}

/** Validates each key of `json` separately, and omits the invalid and unknown ones. */
export function parseSettingsOverrides(json: string | null): Partial<Settings> {
  const storedValues =
    parseStoredJson(v.record(v.string(), v.unknown()), json) ?? {};
  const overrides: Partial<Settings> = {};
  for (const [key, value] of Object.entries(storedValues)) {
    const result = v.safeParse(OVERRIDES_SCHEMA, {[key]: value});
    if (result.success) {
      Object.assign(overrides, result.output);
    }
  }
  // Version 1 stores one duration, which becomes that of the stored protocol.
  const {sessionDurationMin} = storedValues;
  if (v.is(DURATION_SCHEMA, sessionDurationMin)) {
    overrides.protocolDurationsMin = {
      [overrides.protocolId ?? DEFAULT_PROTOCOL_ID]: sessionDurationMin,
    };
  }
  return overrides;
}

export function getPairedStrap({
  pairedSensorId,
  pairedStrapName,
}: Settings): Strap | null {
  return pairedSensorId === null
    ? null
    : {id: pairedSensorId, name: pairedStrapName};
}

/** Returns the duration of the selected protocol. */
export function getSelectedDurationMin({
  protocolId,
  protocolDurationsMin,
}: Settings): number {
  return (
    protocolDurationsMin[protocolId] ?? DEFAULT_DURATIONS_MINUTES[protocolId]
  );
}

/** Returns the volume of a tone that the user requests explicitly; never 0. */
export function getAudibleVolume({
  toneVolume,
}: Pick<Settings, 'toneVolume'>): number {
  return toneVolume > 0 ? toneVolume : DEFAULT_TONE_VOLUME;
}
