import {type PropsWithChildren, useEffect} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {type Colors, DARK_COLORS, LIGHT_COLORS} from '../theme/colors';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';
import {useSettings} from './SettingsContext';

type Theme = {isDark: boolean; colors: Colors};

const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS};

const [Provider, useTheme] = createRequiredContext<Theme>(
  'ThemeProvider',
  'useTheme',
);

export {useTheme};

export function ThemeProvider({children}: PropsWithChildren) {
  const {systemSettings} = useServices();
  const {theme} = useSettings().settings;
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  useEffect(() => {
    systemSettings.setColorScheme(theme);
  }, [systemSettings, theme]);

  return (
    <Provider value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </Provider>
  );
}
