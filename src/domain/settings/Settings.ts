import type {BuiltInProtocolId} from '../breathing/protocols';
import type {Position, ReadingLengthSec} from '../records/Reading';
import type {Language} from './language';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export type Settings = {
  language: Language;
  theme: ThemePreference;
  /** In [0, 1]. */
  toneVolume: number;
  /** HH:mm, or null when the reminder is off. */
  reminderTime: string | null;
  defaultLenSec: ReadingLengthSec;
  pairedSensorId: string | null;
  pairedStrapName: string | null;
  noticeAcked: boolean;
  protocolId: BuiltInProtocolId;
  sessionDurationMin: number;
  areTonesEnabled: boolean;
  isVibrationEnabled: boolean;
  position: Position;
};

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    theme: 'system',
    toneVolume: 0.7,
    reminderTime: null,
    defaultLenSec: 120,
    pairedSensorId: null,
    pairedStrapName: null,
    noticeAcked: false,
    protocolId: 'coherence',
    sessionDurationMin: 5,
    areTonesEnabled: true,
    isVibrationEnabled: false,
    position: 'lying',
  };
}
