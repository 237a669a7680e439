import { findCard } from '@/domain/cards/catalogue';
import type { AwardedCard } from '@/domain/pack/awardedCards';

import { getRevealLayout } from './packLayout';

/** A 390 × 844 pt phone. */
const VIEWPORT = { width: 358, height: 637, fontScale: 1 };

function buildAwards(weatherCardId: string, improvedRecordIds: string[] = []) {
  return [
    { card: findCard(weatherCardId), improvedRecordIds },
    { card: findCard('blue-moon'), improvedRecordIds: [] },
  ] as AwardedCard[];
}

describe('getRevealLayout', () => {
  it('fits a large card and the tray with short captions', () => {
    const layout = getRevealLayout(VIEWPORT, buildAwards('rainy-day'));

    expect(layout).toMatchObject({ cardWidth: 265, hasTray: true });
  });

  it('reduces the card width for a safety notice', () => {
    const layout = getRevealLayout(VIEWPORT, buildAwards('hoarfrost'));

    expect(layout).toMatchObject({ cardWidth: 248, hasTray: true });
  });

  it('omits the tray for a safety notice with three new records', () => {
    const awards = buildAwards('thunderstorm', ['duration', 'gust', 'temperature']);

    expect(getRevealLayout(VIEWPORT, awards).hasTray).toBe(false);
  });

  it('omits the tray at a font scale of 2', () => {
    const viewport = { ...VIEWPORT, fontScale: 2 };

    expect(getRevealLayout(viewport, buildAwards('rainy-day')).hasTray).toBe(false);
  });

  it('omits the tray for a single card', () => {
    expect(getRevealLayout(VIEWPORT, buildAwards('rainy-day').slice(1)).hasTray).toBe(false);
  });
});
