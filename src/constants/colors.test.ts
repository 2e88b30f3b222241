import { THEME_COLORS, type ColorName } from './colors';

const PAGES: ColorName[] = ['background', 'surface', 'surfaceVariant', 'primaryContainer'];
const HIGHLIGHTS: ColorName[] = [
  'highlightYellow',
  'highlightGreen',
  'highlightBlue',
  'highlightPink',
  'highlightPurple',
];

const BACKGROUNDS_BY_FOREGROUND: Partial<Record<ColorName, ColorName[]>> = {
  text: [...PAGES, ...HIGHLIGHTS, 'accentContainer', 'errorContainer'],
  textSecondary: [...PAGES, 'accentContainer'],
  primary: [...PAGES, ...HIGHLIGHTS, 'accentContainer', 'errorContainer'],
  wordsOfJesus: [...PAGES, ...HIGHLIGHTS],
  accent: ['background', 'surface', 'accentContainer'],
  error: ['background', 'surface', 'errorContainer'],
  onPrimary: ['primary'],
  onHeader: ['header', 'headerContainer'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor) + 0.05, getLuminance(secondColor) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries(THEME_COLORS))('text reaches a contrast of 4.5 in the %s theme', (_name, colors) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_FOREGROUND).flatMap(([foreground, backgrounds]) =>
    backgrounds
      .filter((background) => getContrast(colors[foreground as ColorName], colors[background]) < 4.5)
      .map((background) => `${foreground} on ${background}`),
  );
  expect(failingPairs).toEqual([]);
});
