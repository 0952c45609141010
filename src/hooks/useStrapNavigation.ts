import {useNavigation} from '@react-navigation/native';
import {usePairedStrap} from './useStrap';

/** The routes that require a paired strap. */
export type StrapRouteName = 'Measure' | 'CoherenceLive' | 'ResonanceSweep';

/** Returns a function that opens `routeName`, or Sensor first when no strap is paired. */
export function useStrapNavigation(): (routeName: StrapRouteName) => void {
  const navigation = useNavigation();
  const pairedStrap = usePairedStrap();
  return routeName => {
    if (!pairedStrap) {
      navigation.navigate('Sensor', {nextRouteName: routeName});
    } else {
      navigation.navigate(routeName);
    }
  };
}
