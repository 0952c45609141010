import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {Card} from '../../components/layout/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {BUILT_IN_PROTOCOL_IDS} from '../../domain/breathing/protocols';
import {getSelectedDurationMin} from '../../domain/settings/Settings';
import {useSelectedSession} from '../../hooks/useSelectedSession';
import {SPACING} from '../../theme/layoutTokens';
import {DurationPicker} from './DurationPicker';
import {ProtocolCard} from './ProtocolCard';
import {ProtocolGuide} from './ProtocolGuide';

export function BreatheScreen() {
  const {t} = useLocale();
  const {settings, updateSettings} = useSettings();
  const {description, startSession} = useSelectedSession();

  function changeDuration(durationMin: number) {
    updateSettings({
      protocolDurationsMin: {
        ...settings.protocolDurationsMin,
        [settings.protocolId]: durationMin,
      },
    });
  }

  return (
    <ScreenLayout
      title={t('tabs.Breathe')}
      headerRight={
        <AppText variant="label" color="textSecondary" style={styles.selection}>
          {description}
        </AppText>
      }
      footer={
        <Button label={t('common.start')} icon="play" onPress={startSession} />
      }>
      <View
        role="radiogroup"
        aria-label={t('breathe.protocol')}
        style={styles.protocols}>
        {BUILT_IN_PROTOCOL_IDS.map(protocolId => (
          <ProtocolCard
            key={protocolId}
            protocolId={protocolId}
            isSelected={protocolId === settings.protocolId}
            onSelect={() => updateSettings({protocolId})}
          />
        ))}
      </View>
      <View style={styles.guide}>
        <ProtocolGuide protocolId={settings.protocolId} />
      </View>
      <Card style={styles.options}>
        <DurationPicker
          protocolId={settings.protocolId}
          durationMin={getSelectedDurationMin(settings)}
          onChange={changeDuration}
        />
        <SwitchRow
          label={t('breathe.tones')}
          value={settings.areTonesEnabled}
          onChange={areTonesEnabled => updateSettings({areTonesEnabled})}
        />
        <SwitchRow
          label={t('breathe.vibration')}
          value={settings.isVibrationEnabled}
          onChange={isVibrationEnabled => updateSettings({isVibrationEnabled})}
        />
      </Card>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  selection: {maxWidth: '55%', marginRight: SPACING.md, textAlign: 'right'},
  protocols: {gap: SPACING.sm},
  guide: {marginVertical: -SPACING.md},
  options: {gap: 0, paddingBottom: SPACING.xs},
});
