import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {LinkButton} from '../../components/controls/LinkButton';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {Icon} from '../../components/Icon';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {LiveHeartRate} from '../../components/strap/LiveHeartRate';
import {useBatteryStatus} from '../../components/strap/useBatteryStatus';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import type {Strap} from '../../domain/strap/Strap';

export function PairedStrapCard({strap}: {strap: Strap}) {
  const {t} = useLocale();
  const connection = useStrapConnection();
  const battery = useBatteryStatus();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  return (
    <Card title={strap.name ?? t('sensor.unnamedStrap')}>
      <Row isJustified>
        <Row>
          <Icon
            name={battery?.icon ?? 'battery-unknown'}
            size={20}
            color={battery?.isLow ? 'error' : 'accent'}
          />
          <AppText variant="label" color="textSecondary">
            {battery?.description ?? t('sensor.battery.unknown')}
          </AppText>
        </Row>
        <LiveHeartRate />
      </Row>
      <Row isJustified>
        <LinkButton
          icon="swap-horizontal"
          label={t('sensor.useAnother')}
          onPress={connection.startSearch}
        />
        <LinkButton
          icon="link-variant-off"
          label={t('sensor.forget')}
          onPress={() => setIsConfirmationOpen(true)}
        />
      </Row>
      {isConfirmationOpen && (
        <ConfirmDialog
          title={t('sensor.forgetTitle')}
          message={t('sensor.forgetMessage')}
          confirmLabel={t('sensor.forgetConfirm')}
          isDestructive
          onConfirm={() => connection.forgetStrap()}
          onCancel={() => setIsConfirmationOpen(false)}
        />
      )}
    </Card>
  );
}
