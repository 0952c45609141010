import type {ThemePreference} from '../domain/settings/Settings';

export type SystemSettingsPage =
  'app' | 'bluetooth' | 'location' | 'notifications';

export interface SystemSettings {
  /** Returns BCP 47 tags, most preferred first. */
  getLocales(): string[];
  uses24HourClock(): boolean;
  /** Applies `theme` to native views, such as the keyboard and pickers. */
  setColorScheme(theme: ThemePreference): void;
  /** Returns whether the platform has a public link to `page`. */
  canOpenSettings(page: SystemSettingsPage): boolean;
  /** `canOpenSettings(page)` must be true. */
  openSettings(page: SystemSettingsPage): Promise<void>;
}
