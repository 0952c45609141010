export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

function findLanguage(locale: string): Language | undefined {
  return LANGUAGES.find(language => language === locale.split('-')[0]);
}

/** Returns the first supported language of `deviceLocales`, else English. */
export function getDefaultLanguage(deviceLocales: readonly string[]): Language {
  return deviceLocales.map(findLanguage).find(Boolean) ?? 'en';
}

/** Returns the device's locale for `language`, else `language` without a region. */
export function getFormattingLocale(
  language: Language,
  deviceLocales: readonly string[],
): string {
  return (
    deviceLocales.find(locale => findLanguage(locale) === language) ?? language
  );
}
