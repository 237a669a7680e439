import { RARITIES } from '@/domain/cards/cardTemplate';

import { createRevealTimeline } from './revealTimeline';

function listFlipStartsMs(isReducedMotion) {
  return RARITIES.map(
    (rarity) => createRevealTimeline({ rarity, isUpgrade: false, isReducedMotion }).flip[0],
  );
}

describe('createRevealTimeline', () => {
  it('builds up longer for each rarer card', () => {
    const flipStartsMs = listFlipStartsMs(false);

    expect(flipStartsMs).toEqual(
      [...new Set(flipStartsMs)].sort((first, second) => first - second),
    );
  });

  it('has one short build-up for every rarity with reduced motion', () => {
    expect(new Set(listFlipStartsMs(true))).toEqual(new Set([150]));
  });

  it('presses the new frame after the flip and then sweeps it with light', () => {
    const { flip, press, sweep } = createRevealTimeline({
      rarity: 'common',
      isUpgrade: true,
      isReducedMotion: false,
    });

    expect(press[0]).toBeGreaterThan(flip[1]);
    expect(sweep[0]).toBe(press[1]);
  });
});
