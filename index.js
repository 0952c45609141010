// Both polyfills must load before uuid and i18next.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native/createNativeServices';
import {refreshTimeZoneOnForeground} from './src/services/native/refreshTimeZoneOnForeground';

refreshTimeZoneOnForeground();

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
