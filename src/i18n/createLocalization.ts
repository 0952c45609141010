import {createInstance, type TFunction} from 'i18next';
import type {Language} from '../domain/settings/language';
import {
  createFormatters,
  type Formatters,
  type HourCycle,
} from './createFormatters';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import pt from './locales/pt.json';

export type Localization = Formatters & {
  locale: string;
  /** The device's first locale, whatever the app's language. */
  deviceLocale: string;
  t: TFunction;
};

type DeviceFormats = {
  /** Defaults to `locale`. */
  deviceLocale?: string;
  /** Defaults to the hour cycle of `locale`. */
  hourCycle?: HourCycle;
};

const RESOURCES: Record<Language, {translation: typeof en}> = {
  en: {translation: en},
  de: {translation: de},
  fr: {translation: fr},
  es: {translation: es},
  it: {translation: it},
  pt: {translation: pt},
};

/** The language of `locale` selects the translations, and its region the formats. */
export function createLocalization(
  locale: string,
  {deviceLocale = locale, hourCycle}: DeviceFormats = {},
): Localization {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React renders strings as text, and the PDF builder escapes its input.
    interpolation: {escapeValue: false},
  });
  return {
    locale,
    deviceLocale,
    t: i18n.t,
    ...createFormatters(locale, i18n.t, hourCycle),
  };
}
