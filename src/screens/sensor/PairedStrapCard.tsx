import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {LiveHeartRate} from '../../components/strap/LiveHeartRate';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useObservableState} from '../../hooks/useObservableState';

export function PairedStrapCard() {
  const {t, formatPercent} = useLocale();
  const {pairedStrapName} = useSettings().settings;
  const connection = useObservableState(useStrapConnection());
  const batteryPercent =
    connection.status === 'connected' ? connection.batteryPercent : null;
  return (
    <Card title={pairedStrapName ?? t('sensor.unnamedStrap')}>
      <Row isJustified>
        <Row>
          <Icon
            name={batteryPercent === null ? 'battery-unknown' : 'battery'}
            size={20}
            color="accent"
          />
          <AppText variant="label" color="textSecondary">
            {batteryPercent === null
              ? t('sensor.battery.unknown')
              : t('sensor.battery.level', {
                  value: formatPercent(batteryPercent),
                })}
          </AppText>
        </Row>
        <LiveHeartRate />
      </Row>
    </Card>
  );
}
