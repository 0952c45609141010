import {useLocale} from '../../contexts/LocaleContext';
import {useHeartRate} from '../../hooks/useStrap';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../layout/Row';

export function LiveHeartRate() {
  const {t, formatBpm} = useLocale();
  const heartRateText = formatBpm(useHeartRate());
  return (
    <Row accessible aria-label={t('player.heartRate', {value: heartRateText})}>
      <Icon name="heart" color="error" size={20} />
      <AppText variant="heading">{heartRateText}</AppText>
    </Row>
  );
}
