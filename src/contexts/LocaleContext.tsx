import {type PropsWithChildren, useMemo} from 'react';
import {getFormattingLocale} from '../domain/settings/language';
import {
  createLocalization,
  type Localization,
} from '../i18n/createLocalization';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';
import {useSettings} from './SettingsContext';

const [Provider, useLocale] = createRequiredContext<Localization>(
  'LocaleProvider',
  'useLocale',
);

export {useLocale};

export function LocaleProvider({children}: PropsWithChildren) {
  const {systemSettings} = useServices();
  const {language} = useSettings().settings;
  const localization = useMemo(
    () =>
      createLocalization(
        getFormattingLocale(language, systemSettings.getLocales()),
      ),
    [language, systemSettings],
  );
  return <Provider value={localization}>{children}</Provider>;
}
