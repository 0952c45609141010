import {useEffect} from 'react';
import {Button} from '../../components/controls/Button';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StrapStatusCard} from '../../components/strap/StrapStatusCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {usePairedStrap, useStrap, useStrapLease} from '../../hooks/useStrap';
import type {StackScreenProps} from '../../navigation/routes';
import {PairedStrapCard} from './PairedStrapCard';
import {StrapSearch} from './StrapSearch';

export function SensorScreen({navigation, route}: StackScreenProps<'Sensor'>) {
  const {t} = useLocale();
  const connection = useStrapConnection();
  const pairedStrap = usePairedStrap();
  const {status, isConnected, isPairing} = useStrap();
  const {nextRouteName, isSearchRequested} = route.params ?? {};
  useStrapLease();

  useEffect(() => {
    if (isSearchRequested) {
      connection.startSearch();
    }
    return connection.cancelPairing;
  }, [connection, isSearchRequested]);

  useEffect(() => {
    if (nextRouteName && isConnected) {
      // `popTo` replaces this screen when the route is not in the stack.
      navigation.popTo(nextRouteName);
    }
  }, [navigation, nextRouteName, isConnected]);

  return (
    <ScreenLayout
      title={t('sensor.title')}
      backButton="back"
      footer={
        <>
          {isConnected && (
            <Button
              label={t('measure.title')}
              icon="heart-pulse"
              onPress={() => navigation.replace('Measure')}
            />
          )}
          {isPairing && (
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={connection.startSearch}
            />
          )}
        </>
      }>
      {status === 'scanning' ? (
        <StrapSearch />
      ) : (
        <>
          <StrapStatusCard status={status} />
          {pairedStrap && !isPairing && <PairedStrapCard strap={pairedStrap} />}
        </>
      )}
    </ScreenLayout>
  );
}
