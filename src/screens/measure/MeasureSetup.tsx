import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {ReadingLengthPicker} from '../../components/controls/ReadingLengthPicker';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Card} from '../../components/layout/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {RequiredStrapCard} from '../../components/strap/RequiredStrapCard';
import {StrapBadge} from '../../components/strap/StrapBadge';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {POSITIONS, type ReadingLengthSec} from '../../domain/records/Reading';
import {useStrap} from '../../hooks/useStrap';

type Props = {
  lengthSec: ReadingLengthSec;
  onLengthChange: (lengthSec: ReadingLengthSec) => void;
  onStart: () => void;
};

export function MeasureSetup({lengthSec, onLengthChange, onStart}: Props) {
  const {t} = useLocale();
  const {settings, updateSettings} = useSettings();
  const {isBluetoothOn} = useStrap();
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
      <RequiredStrapCard routeName="Measure" />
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
