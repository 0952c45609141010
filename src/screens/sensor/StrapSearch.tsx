import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {ListRow} from '../../components/controls/ListRow';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {StrapStatusCard} from '../../components/strap/StrapStatusCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {isPolarChestStrap, type Strap} from '../../domain/strap/Strap';
import {joinDetails} from '../../i18n/textFormat';
import {useStrapScan} from './useStrapScan';

const RSSI_ICONS = {
  strong: 'signal-cellular-3',
  medium: 'signal-cellular-2',
  weak: 'signal-cellular-1',
} as const;

function getBatteryKey(isBatteryOk: boolean | null) {
  if (isBatteryOk === null) {
    return 'afterPairing';
  }
  return isBatteryOk ? 'ok' : 'low';
}

export function StrapSearch() {
  const {t} = useLocale();
  const connection = useStrapConnection();
  const {status, straps, restartScan} = useStrapScan();
  const [unconfirmedStrap, setUnconfirmedStrap] = useState<Strap | null>(null);

  function selectStrap(strap: Strap) {
    if (isPolarChestStrap(strap)) {
      connection.pairStrap(strap);
    } else {
      setUnconfirmedStrap(strap);
    }
  }

  return (
    <>
      <StrapStatusCard status={status} />
      {status !== 'scanning' && (
        <Button
          label={t('sensor.searchAgain')}
          icon="magnify"
          onPress={restartScan}
        />
      )}
      {straps.length > 0 && (
        <AppText role="heading" variant="bodyBold">
          {t('sensor.nearby')}
        </AppText>
      )}
      {straps.map(({id, name, rssiLevel, isBatteryOk}) => (
        <ListRow
          key={id}
          icon={RSSI_ICONS[rssiLevel]}
          title={name ?? t('sensor.unnamedStrap')}
          subtitle={joinDetails(
            t(`sensor.signal.${rssiLevel}`),
            t(`sensor.battery.${getBatteryKey(isBatteryOk)}`),
          )}
          onPress={() => selectStrap({id, name})}
        />
      ))}
      {unconfirmedStrap && (
        <ConfirmDialog
          title={t('sensor.chestStrap.title')}
          message={t('sensor.chestStrap.message')}
          confirmLabel={t('sensor.chestStrap.confirm')}
          onConfirm={() => connection.pairStrap(unconfirmedStrap)}
          onCancel={() => setUnconfirmedStrap(null)}
        />
      )}
    </>
  );
}
