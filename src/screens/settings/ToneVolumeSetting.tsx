import {AppText} from '../../components/AppText';
import {AppSlider} from '../../components/controls/AppSlider';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';
import {useServices} from '../../contexts/ServicesContext';
import {useSettings} from '../../contexts/SettingsContext';
import {playSampleTone} from '../../tasks/breathing/CuePlayer';

export function ToneVolumeSetting() {
  const {t, formatPercent} = useLocale();
  const {tonePlayer} = useServices();
  const {settings, updateSettings} = useSettings();
  const storedPercent = Math.round(settings.toneVolume * 100);

  function changeVolume(volumePercent: number) {
    const toneVolume = volumePercent / 100;
    updateSettings({toneVolume});
    playSampleTone(tonePlayer, toneVolume);
  }

  return (
    <Card>
      <AppSlider
        label={t('settings.toneVolume')}
        value={storedPercent}
        valueText={formatPercent(storedPercent)}
        minimumValue={0}
        maximumValue={100}
        step={5}
        onChange={changeVolume}
        renderValue={volumePercent => (
          <AppText variant="bodyBold">{formatPercent(volumePercent)}</AppText>
        )}
      />
    </Card>
  );
}
