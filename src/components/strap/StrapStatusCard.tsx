import {StackActions, useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useLocale} from '../../contexts/LocaleContext';
import {useServices} from '../../contexts/ServicesContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import type {SystemSettingsPage} from '../../services/SystemSettings';
import type {StrapStatus} from '../../tasks/strap/getStrapStatus';
import type {ScanStatus} from '../../tasks/strap/StrapScanner';
import {Button} from '../controls/Button';
import {SystemSettingsButton} from '../controls/SystemSettingsButton';
import {Spinner} from '../feedback/Spinner';
import {StatusCard} from '../feedback/StatusCard';
import type {IconName} from '../Icon';

type Props = {status: StrapStatus | ScanStatus};

const STATUS_ICONS: Record<Props['status'], IconName> = {
  unsupported: 'cellphone-off',
  permissionDenied: 'lock-outline',
  poweredOff: 'bluetooth-off',
  locationOff: 'map-marker-off-outline',
  scanning: 'bluetooth-audio',
  noneFound: 'magnify-close',
  scanFailed: 'alert-circle-outline',
  disconnected: 'bluetooth',
  connecting: 'bluetooth-transfer',
  connectionFailed: 'alert-circle-outline',
  pairingRemoved: 'link-variant-off',
  reconnecting: 'access-point-off',
  awaitingSignal: 'bluetooth-connect',
  noSignal: 'heart-off-outline',
  receiving: 'check-circle-outline',
};

const SETTINGS_PAGES: Partial<Record<Props['status'], SystemSettingsPage>> = {
  permissionDenied: 'app',
  poweredOff: 'bluetooth',
  locationOff: 'location',
};

/** Renders nothing when no system setting resolves `status`. */
export function StrapSettingsButton({status}: Props) {
  const page = SETTINGS_PAGES[status];
  return page && <SystemSettingsButton page={page} />;
}

function StrapStatusAction({status}: Props) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const connection = useStrapConnection();
  switch (status) {
    case 'unsupported':
      return (
        <Button
          label={t('home.startBreathing')}
          variant="secondary"
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Breathe'}))
          }
        />
      );
    case 'connectionFailed':
    case 'pairingRemoved':
      return (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="secondary"
          onPress={connection.retryConnection}
        />
      );
    case 'scanning':
    case 'disconnected':
    case 'connecting':
    case 'reconnecting':
    case 'awaitingSignal':
      return <Spinner />;
    default:
      return <StrapSettingsButton status={status} />;
  }
}

export function useStrapStatusText(status: Props['status']) {
  const {t} = useLocale();
  const {systemSettings} = useServices();
  const isManualStepNeeded =
    status === 'poweredOff' && !systemSettings.canOpenSettings('bluetooth');
  return {
    icon: STATUS_ICONS[status],
    title: t(`sensor.states.${status}.title`),
    message: t(
      isManualStepNeeded
        ? 'sensor.states.poweredOff.manualMessage'
        : `sensor.states.${status}.message`,
    ),
  };
}

export function StrapStatusCard({status, children}: PropsWithChildren<Props>) {
  const statusText = useStrapStatusText(status);
  return (
    <StatusCard {...statusText}>
      <StrapStatusAction status={status} />
      {children}
    </StatusCard>
  );
}
