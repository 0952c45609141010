import type {ThemePreference} from '../domain/settings/Settings';

export type SystemSettingsPage =
  'app' | 'bluetooth' | 'location' | 'notifications';

export interface SystemSettings {
  /** Returns BCP 47 tags, most preferred first. */
  getLocales(): string[];
  /** Applies `theme` to native views, such as the keyboard and pickers. */
  setColorScheme(theme: ThemePreference): void;
  /** Opens `page`, or the 'app' page when the platform has no URL for `page`. */
  openSettings(page: SystemSettingsPage): Promise<void>;
}
