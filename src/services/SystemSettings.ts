import type {ThemePreference} from '../domain/settings/Settings';

export type SystemSettingsPage =
  'app' | 'bluetooth' | 'location' | 'notifications';

export interface SystemSettings {
  /** Returns BCP 47 tags, most preferred first. */
  getLocales(): string[];
  /** Applies theme to native views, such as the keyboard and pickers. */
  setColorScheme(theme: ThemePreference): void;
  /** Opens the app's own page where the platform has no link to page. */
  openSettings(page: SystemSettingsPage): Promise<void>;
}
