import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrap} from '../../hooks/useStrap';
import type {StrapRouteName} from '../../hooks/useStrapNavigation';
import {LinkButton} from '../controls/LinkButton';
import {StrapStatusCard} from './StrapStatusCard';

/** The status of the paired strap on the screen `routeName`, which requires it. */
export function RequiredStrapCard({routeName}: {routeName: StrapRouteName}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {status} = useStrap();
  return (
    <StrapStatusCard status={status}>
      {(status === 'connectionFailed' || status === 'reconnecting') && (
        <LinkButton
          icon="swap-horizontal"
          label={t('sensor.useAnother')}
          onPress={() =>
            navigation.navigate('Sensor', {
              nextRouteName: routeName,
              isSearchRequested: true,
            })
          }
        />
      )}
    </StrapStatusCard>
  );
}
