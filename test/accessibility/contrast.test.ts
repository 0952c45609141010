import {DARK_COLORS, DIMMED_COLORS, LIGHT_COLORS} from '../../src/theme/colors';

const BACKGROUNDS = [
  'gradientStart',
  'gradientEnd',
  'surface',
  'surfaceVariant',
];

const createPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

const TEXT_PAIRS = [
  ...createPairs(['text', 'textSecondary', 'primary', 'error'], BACKGROUNDS),
  ...createPairs(['text', 'primary'], ['tabBar', 'track']),
  ...createPairs(['onCircle'], ['circleGradientStart', 'circleGradientEnd']),
  ['onPrimary', 'primary'],
];

const SHAPE_PAIRS = [
  ...createPairs(['accent', 'success', 'warning'], BACKGROUNDS),
  ...createPairs(['onPrimary'], ['error', 'textSecondary']),
  ['accent', 'track'],
];

// WCAG 2 relative luminance.
function calculateLuminance(hexColor) {
  const [red, green, blue] = Array.from(
    Buffer.from(hexColor.slice(1), 'hex'),
    byte => {
      const value = byte / 255;
      return value <= 0.04045
        ? value / 12.92
        : ((value + 0.055) / 1.055) ** 2.4;
    },
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('reproduces the WCAG contrast of #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(TEXT_PAIRS)(
    'has 4.5:1 for %s text on %s',
    (foreground, background) => {
      expect(
        calculateContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(SHAPE_PAIRS)(
    'has 3:1 for a %s shape on %s',
    (foreground, background) => {
      expect(
        calculateContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});

it.each([
  ['text', 4.5],
  ['outline', 3],
])('gives the dimmed %s a contrast of %f:1', (colorName, minContrast) => {
  expect(
    calculateContrast(DIMMED_COLORS[colorName], DIMMED_COLORS.background),
  ).toBeGreaterThanOrEqual(minContrast);
});
