import { ACCENT_GRADIENT, MOOD_FILLS, PALETTES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const NEUTRAL_SURFACES = ['background', 'surface', 'raisedSurface', 'tintedSurface', 'tabBar'];
const SURFACES_BY_TEXT_COLOR = {
  text: [...NEUTRAL_SURFACES, 'accentSurface', 'destructiveSurface'],
  secondaryText: [...NEUTRAL_SURFACES, 'accentSurface'],
  accentText: [...NEUTRAL_SURFACES, 'accentSurface'],
  destructiveText: [...NEUTRAL_SURFACES, 'destructiveSurface'],
};

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = Object.entries(SURFACES_BY_TEXT_COLOR).flatMap(([textColor, surfaces]) =>
  surfaces.map((surface) => [textColor, surface]),
);

describe.each(Object.entries(PALETTES))('the %s palette', (_colorScheme, palette) => {
  test.each(colorPairs)('%s on %s has a contrast of at least 4.5', (textColor, surface) => {
    expect(getContrastRatio(palette[textColor], palette[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each([...ACCENT_GRADIENT, ...Object.values(MOOD_FILLS)])(
    'onAccentText on %s has a contrast of at least 4.5',
    (fill) => {
      expect(getContrastRatio(palette.onAccentText, fill)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
