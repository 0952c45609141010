import {useNavigation} from '@react-navigation/native';
import {useSettings} from '../contexts/SettingsContext';
import type {StrapRouteName} from '../navigation/routes';

/** Returns a function that opens a strap screen, by way of Sensor when no strap is paired. */
export function useStrapNavigation(): (routeName: StrapRouteName) => void {
  const navigation = useNavigation();
  const {pairedSensorId} = useSettings().settings;
  return routeName => {
    if (pairedSensorId === null) {
      navigation.navigate('Sensor', {nextRouteName: routeName});
    } else {
      navigation.navigate(routeName);
    }
  };
}
