import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {ReadingLengthPicker} from '../../components/controls/ReadingLengthPicker';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Card} from '../../components/layout/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StrapBadge} from '../../components/strap/StrapBadge';
import {StrapStatusCard} from '../../components/strap/StrapStatusCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {POSITIONS, type ReadingLengthSec} from '../../domain/records/Reading';
import {useObservableState} from '../../hooks/useObservableState';
import {useStrapStatus} from '../../hooks/useStrapStatus';

type Props = {
  lengthSec: ReadingLengthSec;
  onLengthChange: (lengthSec: ReadingLengthSec) => void;
  onStart: () => void;
};

export function MeasureSetup({lengthSec, onLengthChange, onStart}: Props) {
  const {t} = useLocale();
  const {settings, updateSettings} = useSettings();
  const strapStatus = useStrapStatus();
  const isBluetoothOn =
    useObservableState(useStrapConnection().bluetooth) === 'poweredOn';
  return (
    <ScreenLayout
      title={t('measure.title')}
      backButton="back"
      headerRight={<StrapBadge />}
      footer={
        <Button
          label={t('common.start')}
          icon="play"
          isDisabled={!isBluetoothOn}
          onPress={onStart}
        />
      }>
      <StrapStatusCard status={strapStatus} />
      <ReadingLengthPicker
        label={t('measure.length')}
        lengthSec={lengthSec}
        onChange={onLengthChange}
      />
      <Card title={t('measure.position')}>
        <SegmentedControl
          label={t('measure.position')}
          values={POSITIONS}
          selectedValue={settings.position}
          formatValue={position => t(`positions.${position}`)}
          onSelect={position => updateSettings({position})}
        />
        <AppText variant="label" color="textSecondary">
          {t('measure.positionHint')}
        </AppText>
      </Card>
    </ScreenLayout>
  );
}
