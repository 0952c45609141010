import {Chip, ChipGroup} from '../../components/controls/Chip';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {LANGUAGES} from '../../domain/settings/language';
import {THEME_PREFERENCES} from '../../domain/settings/Settings';

export function AppearanceSettings() {
  const {t} = useLocale();
  const {settings, updateSettings} = useSettings();
  return (
    <>
      <Card title={t('settings.language')}>
        <ChipGroup>
          {LANGUAGES.map(language => (
            <Chip
              key={language}
              role="radio"
              text={t('settings.languageName', {lng: language})}
              isSelected={language === settings.language}
              onPress={() => updateSettings({language})}
            />
          ))}
        </ChipGroup>
      </Card>
      <Card title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          values={THEME_PREFERENCES}
          selectedValue={settings.theme}
          formatValue={theme => t(`settings.themes.${theme}`)}
          onSelect={theme => updateSettings({theme})}
        />
      </Card>
    </>
  );
}
