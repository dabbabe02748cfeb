import { THEME_NAMES } from '@hemlore/contract';
import { expect, test } from '@jest/globals';
import { PALETTES } from '../src/styles/palettes';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(colour.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colourPair) {
  const luminances = colourPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio matches the WCAG reference values', () => {
  expect(getContrastRatio(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(getContrastRatio(['#FFFFFF', '#777777'])).toBeCloseTo(4.48);
});

test.each(THEME_NAMES)('every text colour reaches 4.5:1 on every surface in the %s theme', (themeName) => {
  const palette = PALETTES[themeName];
  const textColours = [
    palette.textPrimary,
    palette.textSubtle,
    palette.accent,
    palette.error,
    palette.success,
    palette.warning,
  ];
  const surfaceColours = [
    ...palette.backgroundStops,
    palette.surface,
    palette.surfaceRecessed,
    palette.accentContainer,
  ];
  const colourPairs = [
    ...textColours.flatMap((textColour) => surfaceColours.map((surfaceColour) => [textColour, surfaceColour])),
    [palette.textPlaceholder, palette.surfaceRecessed],
    // Primary buttons, danger buttons and toasts.
    ...[palette.accent, palette.error, palette.textPrimary].map((fillColour) => [palette.onAccent, fillColour]),
  ];

  expect(colourPairs.filter((colourPair) => !(getContrastRatio(colourPair) >= MIN_CONTRAST_RATIO))).toEqual([]);
});
