import {LANGUAGES} from '../../src/domain/settings/language';
import {createLocalization} from '../../src/i18n/createLocalization';

/** Replaces each string of `translations` with its sorted placeholders. */
function extractPlaceholders(translations) {
  if (typeof translations === 'string') {
    return (translations.match(/{{.*?}}/g) ?? []).sort();
  }
  return Object.fromEntries(
    Object.entries(translations).map(([key, value]) => [
      key,
      extractPlaceholders(value),
    ]),
  );
}

const loadTranslations = language =>
  require(`../../src/i18n/locales/${language}.json`);

it.each(LANGUAGES.filter(language => language !== 'en'))(
  'has the English keys and placeholders in %s',
  language => {
    expect(extractPlaceholders(loadTranslations(language))).toEqual(
      extractPlaceholders(loadTranslations('en')),
    );
  },
);

it.each(LANGUAGES)('has an upper-case confirmation word in %s', language => {
  expect(loadTranslations(language).deleteAll.word).toMatch(/^\p{Lu}+$/u);
});

it.each([
  ['en-US', 1, '1 day'],
  ['en-US', 1200, '1,200 days'],
  ['de-DE', 1200, '1.200 Tage'],
  ['fr-FR', 0, '0 jour'],
])('pluralizes and groups digits in %s for %i', (locale, count, expected) => {
  expect(createLocalization(locale).t('training.streakDays', {count})).toBe(
    expected,
  );
});
