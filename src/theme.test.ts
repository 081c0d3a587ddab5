import {partColors, themes} from 'theme';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const level = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_BACKGROUND = [
  ...['text', 'mutedText', 'primary', 'success', 'warning', 'danger'].flatMap(
    text =>
      ['background', 'card', 'fill'].map(background => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['text', 'tint'],
  ['mutedText', 'tint'],
  ['onTint', 'tint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
];

describe.each(Object.values(themes))('the $mode theme', ({colors, accents}) => {
  test.each(TEXT_ON_BACKGROUND)(
    '%s on %s has a contrast of 4.5',
    (text, background) => {
      expect(
        computeContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(Object.entries({...accents, outline: colors.outline}))(
    'graphics in %s have a contrast of 3 on a card',
    (_name, color) => {
      expect(computeContrast(color, colors.card)).toBeGreaterThanOrEqual(3);
    },
  );
});

test('LCD text has a contrast of 4.5', () => {
  expect(
    computeContrast(partColors.lcdText, partColors.lcdCell),
  ).toBeGreaterThanOrEqual(4.5);
});
