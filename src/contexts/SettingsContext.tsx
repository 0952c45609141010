import {type PropsWithChildren, useState} from 'react';
import {getDefaultLanguage} from '../domain/settings/language';
import {createDefaultSettings} from '../domain/settings/Settings';
import {useObservableState} from '../hooks/useObservableState';
import {SettingsStore} from '../storage/SettingsStore';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';

const [Provider, useSettingsStore] = createRequiredContext<SettingsStore>(
  'SettingsProvider',
  'useSettingsStore',
);

export {useSettingsStore};

export function SettingsProvider({children}: PropsWithChildren) {
  const {keyValueStore, systemSettings} = useServices();
  const [store] = useState(() => {
    const language = getDefaultLanguage(systemSettings.getLocales());
    return new SettingsStore(keyValueStore, createDefaultSettings(language));
  });
  return <Provider value={store}>{children}</Provider>;
}

export function useSettings() {
  const store = useSettingsStore();
  const {settings} = useObservableState(store);
  return {settings, updateSettings: store.updateSettings};
}
