import {useEffect} from 'react';
import {Button} from '../../components/controls/Button';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StrapStatusCard} from '../../components/strap/StrapStatusCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {
  useObservableState,
  useObservableStatus,
} from '../../hooks/useObservableState';
import {useStrapLease} from '../../hooks/useStrapLease';
import {useStrapStatus} from '../../hooks/useStrapStatus';
import type {StackScreenProps} from '../../navigation/routes';
import {PairedStrapCard} from './PairedStrapCard';
import {StrapSearch} from './StrapSearch';

export function SensorScreen({navigation, route}: StackScreenProps<'Sensor'>) {
  const {t} = useLocale();
  const connection = useStrapConnection();
  const isPaired = useSettings().settings.pairedSensorId !== null;
  const isBluetoothOn =
    useObservableState(connection.bluetooth) === 'poweredOn';
  const connectionStatus = useObservableStatus(connection);
  const strapStatus = useStrapStatus();
  const nextRouteName = route.params?.nextRouteName;
  useStrapLease();

  useEffect(() => {
    if (nextRouteName && connectionStatus === 'connected') {
      navigation.replace(nextRouteName);
    }
  }, [navigation, nextRouteName, connectionStatus]);

  const isSearching =
    !isPaired && isBluetoothOn && connectionStatus === 'disconnected';
  return (
    <ScreenLayout
      title={t('sensor.title')}
      backButton="back"
      footer={
        <>
          {connectionStatus === 'connected' && (
            <Button
              label={t('measure.title')}
              icon="heart-pulse"
              onPress={() => navigation.replace('Measure')}
            />
          )}
          {(isPaired || connectionStatus === 'failed') && (
            <Button
              label={t(isPaired ? 'sensor.forget' : 'sensor.searchAgain')}
              variant="secondary"
              onPress={connection.forgetStrap}
            />
          )}
        </>
      }>
      {isSearching ? <StrapSearch /> : <StrapStatusCard status={strapStatus} />}
      {isPaired && <PairedStrapCard />}
    </ScreenLayout>
  );
}
