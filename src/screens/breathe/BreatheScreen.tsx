import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {Card} from '../../components/layout/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {BUILT_IN_PROTOCOL_IDS} from '../../domain/breathing/protocols';
import {createProtocolPlan} from '../../domain/breathing/SessionPlan';
import {joinDetails} from '../../i18n/textFormat';
import type {TabScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme/layoutTokens';
import {DurationPicker} from './DurationPicker';
import {ProtocolCard} from './ProtocolCard';

export function BreatheScreen({navigation}: TabScreenProps<'Breathe'>) {
  const {t, formatMinutes} = useLocale();
  const {settings, updateSettings} = useSettings();

  function startSession() {
    navigation.navigate('SessionPlayer', {
      plan: createProtocolPlan(
        settings.protocolId,
        settings.sessionDurationMin,
      ),
    });
  }

  return (
    <ScreenLayout
      title={t('tabs.Breathe')}
      headerRight={
        <AppText variant="label" color="textSecondary" style={styles.selection}>
          {joinDetails(
            t(`sessionNames.${settings.protocolId}`),
            formatMinutes(settings.sessionDurationMin),
          )}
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
      <Card style={styles.options}>
        <DurationPicker
          durationMin={settings.sessionDurationMin}
          onChange={sessionDurationMin => updateSettings({sessionDurationMin})}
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
  options: {gap: 0, paddingBottom: SPACING.xs},
});
