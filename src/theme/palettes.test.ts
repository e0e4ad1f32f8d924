import { DARK_PALETTE, PALETTES } from './palettes';
import { BUTTON_VARIANTS, TONES } from './tones';

const MIN_CONTRAST_RATIO = 4.5;
const NEUTRAL_SURFACES = ['background', 'card', 'surfaceSecondary'];
const BODY_COLORS = ['text', 'textSecondary'];
const TONE_COLORS = Object.values(TONES).map(({ text }) => text);
const TONE_SURFACES = Object.values(TONES).map(({ background }) => background);

function createColorPairs(textColors, surfaces) {
  return textColors.flatMap(text => surfaces.map(background => ({ text, background })));
}

const PAIRS = [
  ...Object.values(TONES),
  ...Object.values(BUTTON_VARIANTS).flatMap(({ text, background }) =>
    createColorPairs([text], background ? [background] : NEUTRAL_SURFACES),
  ),
  ...createColorPairs([...BODY_COLORS, ...TONE_COLORS], NEUTRAL_SURFACES),
  ...createColorPairs(BODY_COLORS, [...TONE_SURFACES, 'mapLand']),
  ...createColorPairs(['textOnFill'], ['accentFill', 'dangerFill', 'dangerFillPressed']),
];

/** Returns WCAG 2's relative luminance of `hexColor`, given as `#RRGGBB`. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(palette, pairs) {
  return pairs
    .map(pair => ({
      ...pair,
      ratio: getContrastRatio(palette[pair.text], palette[pair.background]),
    }))
    .filter(({ ratio }) => Number.isNaN(ratio) || ratio < MIN_CONTRAST_RATIO);
}

describe('contrast', () => {
  it('is computed as WCAG defines it', () => {
    expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
    expect(getContrastRatio('#FFFFFF', '#777777')).toBeCloseTo(4.48);
  });

  it.each(Object.entries(PALETTES))('is at least 4.5:1 for every %s pair', (_, palette) => {
    expect(listLowContrastPairs(palette, PAIRS)).toEqual([]);
  });

  it('is at least 4.5:1 over the camera and a capture, which are always dark', () => {
    const pairs = createColorPairs([...BODY_COLORS, ...TONE_COLORS], ['mediaBackground']);

    expect(listLowContrastPairs(DARK_PALETTE, pairs)).toEqual([]);
  });
});
