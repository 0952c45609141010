import {type PropsWithChildren, useEffect, useState} from 'react';
import {useAppStateChange} from '../hooks/useAppStateChange';
import {StrapConnection} from '../tasks/strap/StrapConnection';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';
import {useSettingsStore} from './SettingsContext';

const [Provider, useStrapConnection] = createRequiredContext<StrapConnection>(
  'StrapProvider',
  'useStrapConnection',
);

export {useStrapConnection};

export function StrapProvider({children}: PropsWithChildren) {
  const {strapSource} = useServices();
  const settingsStore = useSettingsStore();
  const [connection] = useState(
    () => new StrapConnection(strapSource, settingsStore),
  );

  useEffect(() => () => connection.dispose(), [connection]);
  useAppStateChange({
    onBackground: () => connection.handleBackground(),
    onForeground: () => connection.handleForeground(),
  });

  return <Provider value={connection}>{children}</Provider>;
}
