import type {CartesianChartTheme} from 'react-native-chart-kit/v2';
import type {Colors} from './colors';
import {TEXT_VARIANTS} from './layoutTokens';

export function createChartTheme(colors: Colors): CartesianChartTheme {
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.track,
    axis: colors.track,
    text: colors.text,
    mutedText: colors.textSecondary,
    series: [colors.primary],
    typography: {axisLabelSize: TEXT_VARIANTS.caption.fontSize},
  };
}
