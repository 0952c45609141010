import {createInstance, type TFunction} from 'i18next';
import {createFormatters, type Formatters} from './createFormatters';
import en from './locales/en.json';

export type Localization = Formatters & {locale: string; t: TFunction};

const RESOURCES = {en: {translation: en}};

/** The language of locale selects the translations, and its region the formats. */
export function createLocalization(locale: string): Localization {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React renders strings as text, and the PDF builder escapes its input.
    interpolation: {escapeValue: false},
  });
  return {locale, t: i18n.t, ...createFormatters(locale, i18n.t)};
}
