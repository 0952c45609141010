import {type PropsWithChildren, useMemo, useState} from 'react';
import {getFormattingLocale} from '../domain/settings/language';
import {useAppStateChange} from '../hooks/useAppStateChange';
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
  const [is24Hour, setIs24Hour] = useState(() =>
    systemSettings.uses24HourClock(),
  );
  // Unlike a change of locale, a change of this setting does not restart the app.
  useAppStateChange({
    onForeground: () => setIs24Hour(systemSettings.uses24HourClock()),
  });
  const localization = useMemo(() => {
    const deviceLocales = systemSettings.getLocales();
    return createLocalization(getFormattingLocale(language, deviceLocales), {
      deviceLocale: deviceLocales[0],
      hourCycle: is24Hour ? 'h23' : 'h12',
    });
  }, [language, is24Hour, systemSettings]);
  return <Provider value={localization}>{children}</Provider>;
}
