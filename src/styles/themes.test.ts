import { getContrastRatio } from './contrast';
import { getTheme } from './themes';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'primary',
  'success',
  'warning',
  'danger',
];
const SURFACE_COLORS = ['background', 'card', 'cardTinted', 'inset'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ...['primary', 'success', 'warning', 'danger'].flatMap((tone) => [
    [tone, `${tone}Surface`],
    ['text', `${tone}Surface`],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

function findPairsBelow(minRatio, { colors }) {
  return COLOR_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < minRatio,
  );
}

describe.each(['light', 'dark', 'night'])('the %s theme', (themeName) => {
  it('has a contrast of 4.5:1 for every text and surface pair', () => {
    expect(findPairsBelow(4.5, getTheme(themeName, false))).toEqual([]);
  });

  it('has a contrast of 7:1 with strong contrast', () => {
    expect(findPairsBelow(7, getTheme(themeName, true))).toEqual([]);
  });
});
