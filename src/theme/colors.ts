export const LIGHT_COLORS = {
  gradientStart: '#FFFFFF',
  gradientEnd: '#B1F0F7',
  surface: '#FFFFFF',
  surfaceVariant: '#EAF8FF',
  track: '#B8E0E7',
  /** Has 4.5:1 contrast with `text` and `primary` only. */
  tabBar: '#A1C6D0',
  text: '#1B2733',
  textSecondary: '#44566A',
  primary: '#133E87',
  onPrimary: '#FFFFFF',
  accent: '#006880',
  success: '#17693A',
  /** For shapes only: its contrast is below 4.5:1. */
  warning: '#B26A00',
  error: '#B3261E',
  scrim: '#0B152499',
  circleGradientStart: '#2F6BC4',
  circleGradientEnd: '#133E87',
  onCircle: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  gradientStart: '#0B1524',
  gradientEnd: '#0E3542',
  surface: '#17283C',
  surfaceVariant: '#1D3650',
  track: '#24425A',
  tabBar: '#1F3A50',
  text: '#EEF5FA',
  textSecondary: '#AFC3D3',
  primary: '#9CCBFF',
  onPrimary: '#0B1524',
  accent: '#6FD8EA',
  success: '#6FD99A',
  warning: '#F5C15C',
  error: '#FF9C94',
  scrim: '#000000B3',
  circleGradientStart: '#1F4A78',
  circleGradientEnd: '#14304F',
  onCircle: '#C9DCEC',
};

/** The dimmed player, in both themes. */
export const DIMMED_COLORS = {
  background: '#000000',
  outline: '#435D76',
  text: '#6B7C8F',
};
