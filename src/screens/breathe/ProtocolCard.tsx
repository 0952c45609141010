import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/Icon';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import {getPhaseCue} from '../../domain/breathing/Cue';
import {PHASES} from '../../domain/breathing/getBreathingPhase';
import {
  BUILT_IN_PROTOCOLS,
  type BuiltInProtocolId,
} from '../../domain/breathing/protocols';
import {SPACING} from '../../theme/layoutTokens';
import {ProtocolWaveform} from './ProtocolWaveform';

type Props = {
  protocolId: BuiltInProtocolId;
  isSelected: boolean;
  onSelect: () => void;
};

export function ProtocolCard({protocolId, isSelected, onSelect}: Props) {
  const {t, formatSeconds} = useLocale();
  const {colors} = useTheme();
  const name = t(`sessionNames.${protocolId}`);
  const purpose = t(`breathe.purposes.${protocolId}`);
  const protocol = BUILT_IN_PROTOCOLS[protocolId];
  const phases = PHASES.map(phase => ({
    phase,
    label: t(`phases.${getPhaseCue(phase)}`),
    durationSec: protocol[`${phase}Sec`],
  }));
  const phaseDescriptions = phases.map(
    ({label, durationSec}) => `${label} ${formatSeconds(durationSec)}`,
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, purpose, ...phaseDescriptions].join(', ')}
      onPress={onSelect}>
      <Card
        isTinted={isSelected}
        style={[
          styles.card,
          {borderColor: isSelected ? colors.primary : colors.surface},
        ]}>
        <ProtocolWaveform protocol={protocol} />
        <View style={styles.text}>
          <Row style={styles.title}>
            <AppText variant="bodyBold">{name}</AppText>
            <AppText variant="label" color="textSecondary">
              {purpose}
            </AppText>
          </Row>
          <Row isJustified style={styles.phases}>
            {phases.map(({phase, label, durationSec}) => (
              <View key={phase} style={styles.phase}>
                <AppText
                  variant={durationSec > 0 ? 'labelBold' : 'label'}
                  color={durationSec > 0 ? 'text' : 'textSecondary'}>
                  {formatSeconds(durationSec)}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {label}
                </AppText>
              </View>
            ))}
          </Row>
        </View>
        <View style={styles.indicator}>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'textSecondary'}
            size={22}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
  title: {
    flexWrap: 'wrap',
    alignItems: 'baseline',
    rowGap: 0,
    paddingRight: SPACING.xl,
  },
  indicator: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
  phases: {columnGap: SPACING.xs},
  phase: {flexGrow: 1},
});
