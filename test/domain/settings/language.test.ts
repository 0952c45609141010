import {
  getDefaultLanguage,
  getFormattingLocale,
} from '../../../src/domain/settings/language';

it.each([
  [['pt-BR'], 'pt'],
  [['nl-NL', 'fr-BE'], 'fr'],
  [['ja-JP'], 'en'],
])('defaults the device locales %j to %s', (deviceLocales, expected) => {
  expect(getDefaultLanguage(deviceLocales)).toBe(expected);
});

it.each([
  [['de-CH'], 'de-CH'],
  [['en-US'], 'de'],
])('formats German on a %j device as %s', (deviceLocales, expected) => {
  expect(getFormattingLocale('de', deviceLocales)).toBe(expected);
});
