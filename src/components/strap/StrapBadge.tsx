import {StyleSheet} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import {MAX_CONSTRAINED_FONT_SCALE, SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../layout/Row';
import {useBatteryStatus} from './useBatteryStatus';

/** Shows the battery level of the connected strap in a screen header. */
export function StrapBadge() {
  const {t} = useLocale();
  const {colors} = useTheme();
  const battery = useBatteryStatus();
  if (!battery) {
    return null;
  }
  return (
    <Row
      accessible
      aria-label={battery.description}
      style={[styles.badge, {backgroundColor: colors.surfaceVariant}]}>
      <Icon name="bluetooth-connect" size={16} />
      <Icon
        name={battery.icon}
        size={16}
        color={battery.isLow ? 'error' : 'text'}
      />
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
        {battery.isLow ? t('sensor.battery.low') : battery.percentText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '45%',
    gap: 2,
    marginRight: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.lg,
  },
});
