import {Appearance, Linking} from 'react-native';
import {getLocales} from 'react-native-localize';
import {openSettings} from 'react-native-permissions';
import {nativeSystemSettings} from '../../../src/services/native/nativeSystemSettings';
import {setPlatform} from './setPlatform';

jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(() => [{languageTag: 'de-CH'}, {languageTag: 'en-GB'}]),
  uses24HourClock: () => true,
}));
jest.mock('react-native-permissions', () => ({openSettings: jest.fn()}));

it('returns the language tags in order of preference', () => {
  expect(nativeSystemSettings.getLocales()).toEqual(['de-CH', 'en-GB']);
});

it('restores the Latin American region', () => {
  getLocales.mockReturnValueOnce([{languageTag: 'es-UN'}]);

  expect(nativeSystemSettings.getLocales()).toEqual(['es-419']);
});

it("returns the device's 24-hour setting", () => {
  expect(nativeSystemSettings.uses24HourClock()).toBe(true);
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('applies the theme %s as %s', (theme, expectedScheme) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  nativeSystemSettings.setColorScheme(theme);

  expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it.each([
  ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
  ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
])('opens the Android %s page with an intent', async (page, expectedAction) => {
  setPlatform('android');
  await nativeSystemSettings.openSettings(page);

  expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
});

it.each([
  ['android', 'app', 'application'],
  ['android', 'notifications', 'notifications'],
  ['ios', 'app', 'application'],
])(
  'on %s opens the page %s as %s settings',
  async (platform, page, expectedType) => {
    setPlatform(platform);
    await nativeSystemSettings.openSettings(page);

    expect(openSettings).toHaveBeenCalledWith(expectedType);
  },
);

it.each([
  ['android', 'bluetooth', true],
  ['ios', 'bluetooth', false],
  ['ios', 'app', true],
  ['ios', 'notifications', true],
])('on %s reports a link to the page %s: %s', (platform, page, expected) => {
  setPlatform(platform);

  expect(nativeSystemSettings.canOpenSettings(page)).toBe(expected);
});
