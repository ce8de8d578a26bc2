import { ACCENTS } from '../domain/settings';
import { createPalette } from './palette';
import { TONES } from './tones';

const SURFACES = ['background', 'surface', 'surfaceVariant'];

const TEXT_PAIRS = [
  ...SURFACES.flatMap(background =>
    ['text', 'textSecondary', 'primary', 'onErrorContainer'].map(foreground => ({
      foreground,
      background,
    })),
  ),
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onPrimaryContainer', background: 'header' },
  { foreground: 'onDestructive', background: 'destructive' },
  { foreground: 'onInverseSurface', background: 'inverseSurface' },
  { foreground: 'inversePrimary', background: 'inverseSurface' },
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', colorScheme => {
  test.each(ACCENTS)('gives all text a contrast of 4.5:1 with the %s accent', accent => {
    const palette = createPalette(colorScheme, accent);

    const failingPairs = TEXT_PAIRS.filter(
      ({ foreground, background }) =>
        getContrastRatio(palette[foreground], palette[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test('gives control outlines a contrast of 3:1', () => {
    const { outline, surface } = createPalette(colorScheme, 'emerald');

    expect(getContrastRatio(outline, surface)).toBeGreaterThanOrEqual(3);
  });
});
