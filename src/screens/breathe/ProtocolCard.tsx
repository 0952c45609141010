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
  const phases = PHASES.map(phase => ({
    phase,
    label: t(`phases.${getPhaseCue(phase)}`),
    duration: formatSeconds(BUILT_IN_PROTOCOLS[protocolId][`${phase}Sec`]),
  }));
  const phaseDescriptions = phases.map(
    ({label, duration}) => `${label} ${duration}`,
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
        <Row>
          <Row style={styles.title}>
            <AppText variant="bodyBold">{name}</AppText>
            <AppText variant="label" color="textSecondary">
              {purpose}
            </AppText>
          </Row>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        </Row>
        <Row isJustified>
          {phases.map(({phase, label, duration}) => (
            <View key={phase} style={styles.phase}>
              <AppText variant="bodyBold">{duration}</AppText>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </View>
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2, gap: 0, paddingVertical: SPACING.sm},
  title: {flex: 1, flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0},
  phase: {flexGrow: 1},
});
