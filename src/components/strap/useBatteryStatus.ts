import {useLocale} from '../../contexts/LocaleContext';
import {useStrap} from '../../hooks/useStrap';
import {joinDetails} from '../../i18n/textFormat';
import type {IconName} from '../Icon';

const MAX_LOW_PERCENT = 10;

// Index n is the icon for (n + 1) × 10%.
const LEVEL_ICONS: IconName[] = [
  'battery-10',
  'battery-20',
  'battery-30',
  'battery-40',
  'battery-50',
  'battery-60',
  'battery-70',
  'battery-80',
  'battery-90',
  'battery',
];

type BatteryStatus = {
  icon: IconName;
  isLow: boolean;
  percentText: string;
  description: string;
};

/** Returns null while the battery level of the strap is unknown. */
export function useBatteryStatus(): BatteryStatus | null {
  const {t, formatPercent} = useLocale();
  const {batteryPercent} = useStrap();
  if (batteryPercent === null) {
    return null;
  }
  const isLow = batteryPercent <= MAX_LOW_PERCENT;
  const levelIndex =
    Math.min(Math.round(batteryPercent / 10), LEVEL_ICONS.length) - 1;
  const percentText = formatPercent(batteryPercent);
  return {
    icon: isLow ? 'battery-alert-variant-outline' : LEVEL_ICONS[levelIndex],
    isLow,
    percentText,
    description: isLow
      ? joinDetails(t('sensor.battery.low'), percentText)
      : t('sensor.battery.level', {value: percentText}),
  };
}
