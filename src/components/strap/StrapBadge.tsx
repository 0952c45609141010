import {StyleSheet} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useObservableState} from '../../hooks/useObservableState';
import {MAX_CONSTRAINED_FONT_SCALE, SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../layout/Row';

/** Shows the battery level of the connected strap in a screen header. */
export function StrapBadge() {
  const {t, formatPercent} = useLocale();
  const {colors} = useTheme();
  const connection = useObservableState(useStrapConnection());
  if (connection.status !== 'connected' || connection.batteryPercent === null) {
    return null;
  }
  const batteryText = formatPercent(connection.batteryPercent);
  return (
    <Row
      accessible
      aria-label={t('sensor.battery.level', {value: batteryText})}
      style={[styles.badge, {backgroundColor: colors.surfaceVariant}]}>
      <Icon name="bluetooth-connect" size={16} />
      <Icon name="battery" size={16} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
        {batteryText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: 2,
    marginRight: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.lg,
  },
});
