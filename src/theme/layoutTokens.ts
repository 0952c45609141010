export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const CORNER_RADIUS = 10;

export const MIN_TOUCH_SIZE = 48;

export const CARD_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.22)';

/** Limits the system font scale inside fixed shapes, such as rings. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  display: {fontSize: 52, fontWeight: '700'},
  headline: {fontSize: 34, fontWeight: '700'},
  title: {fontSize: 24, fontWeight: '700'},
  heading: {fontSize: 20, fontWeight: '700'},
  button: {fontSize: 18, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22},
  bodyBold: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  label: {fontSize: 14, lineHeight: 19},
  labelBold: {fontSize: 14, lineHeight: 19, fontWeight: '700'},
  caption: {fontSize: 12},
  captionBold: {fontSize: 12, fontWeight: '700'},
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
