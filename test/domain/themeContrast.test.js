import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors.js';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['canvas', 'card', 'field', 'overlay'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'gainTint', 'lossTint', 'accentTint'],
  secondary: SURFACES,
  gain: [...SURFACES, 'gainTint'],
  loss: [...SURFACES, 'lossTint'],
  accent: [...SURFACES, 'accentTint'],
  onPrimary: ['primary'],
  onFill: ['gainFill', 'lossFill'],
};

// WCAG's relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

for (const [themeName, colors] of Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS })) {
  test(`all text in the ${themeName} theme has a contrast of at least 4.5`, () => {
    const lowContrastPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
      ([text, backgrounds]) =>
        backgrounds
          .filter(
            (background) => getContrastRatio(colors[text], colors[background]) < MIN_CONTRAST_RATIO,
          )
          .map((background) => `${text} on ${background}`),
    );
    assert.deepEqual(lowContrastPairs, []);
  });
}
