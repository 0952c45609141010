import {Appearance, Linking, Platform} from 'react-native';
import {getLocales, uses24HourClock} from 'react-native-localize';
import {openSettings} from 'react-native-permissions';
import type {SystemSettings, SystemSettingsPage} from '../SystemSettings';

// iOS has no public link to these pages.
const ANDROID_INTENT_ACTIONS: Partial<Record<SystemSettingsPage, string>> = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const nativeSystemSettings: SystemSettings = {
  getLocales() {
    // react-native-localize reports the region 419 (Latin America) as UN.
    return getLocales().map(({languageTag}) =>
      languageTag.replace(/-UN$/, '-419'),
    );
  },

  uses24HourClock,

  setColorScheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },

  canOpenSettings(page) {
    return Platform.OS === 'android' || !(page in ANDROID_INTENT_ACTIONS);
  },

  openSettings(page) {
    const intentAction = ANDROID_INTENT_ACTIONS[page];
    if (intentAction) {
      return Linking.sendIntent(intentAction);
    }
    return openSettings(
      page === 'notifications' ? 'notifications' : 'application',
    );
  },
};
