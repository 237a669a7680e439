import { SEASON_NAMES } from '@/domain/season/season';
import { getContrastRatio } from '@/styles/contrast';
import { getTheme } from '@/styles/themes';

import { countShapes } from '../drawing';
import { serializeDrawing } from '../drawing/svgString';
import { drawSeasonPage, PAGE_COLORS } from './seasonArt';

describe.each(SEASON_NAMES)('%s', (name) => {
  it('has at most 60 shapes', () => {
    expect(countShapes(drawSeasonPage(name).layers)).toBeLessThanOrEqual(60);
  });

  it('has only finite coordinates', () => {
    expect(serializeDrawing(drawSeasonPage(name))).not.toMatch(/NaN|Infinity|undefined/);
  });

  it.each(['text', 'textSecondary', 'warning'])('holds 7:1 against the color %s', (colorName) => {
    const textColor = getTheme('night', false).colors[colorName];

    expect(getContrastRatio(textColor, PAGE_COLORS[name])).toBeGreaterThanOrEqual(7);
  });
});
