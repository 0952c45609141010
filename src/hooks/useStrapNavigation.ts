import {useNavigation} from '@react-navigation/native';
import {useSettings} from '../contexts/SettingsContext';

/** The routes that require a paired strap. */
export type StrapRouteName = 'Measure' | 'CoherenceLive' | 'ResonanceSweep';

/** Returns a function that opens `routeName`, or Sensor first when no strap is paired. */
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
