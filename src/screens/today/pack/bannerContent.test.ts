import { getContrastRatio } from '@/styles/contrast';

import { buildLocalizer } from '../../../../test/builders';
import { BANNER_COLORS, describePackStatus } from './bannerContent';

const buildOpenedStatus = (...revealStates) => ({
  kind: 'opened',
  pack: { awards: revealStates.map((isRevealed) => ({ isRevealed })) },
});

describe('the pack banner', () => {
  it.each([
    [
      '1 card · open by midnight',
      'Open',
      { kind: 'ready', pack: { slots: [{ templateId: 'gale' }, { templateId: null }] } },
    ],
    ['2 cards still to turn over', 'Reveal', buildOpenedStatus(true, false, false)],
    ['Next pack tomorrow at 05:00', undefined, buildOpenedStatus(true, true)],
    ['Its cards are in your album', undefined, { kind: 'openedEarlier' }],
    ['Checking your weather and sky', undefined, { kind: 'preparing' }],
    ['It will wait for you all day', undefined, { kind: 'notDue' }],
  ])('says "%s" with the action %s', (detail, action, status) => {
    const texts = describePackStatus(status, buildLocalizer());

    expect([texts.detail, texts.action]).toEqual([detail, action]);
  });

  it.each([...BANNER_COLORS.activeGradient, ...BANNER_COLORS.idleGradient])(
    'has a text contrast of 7:1 on %s',
    (background) => {
      expect(getContrastRatio(BANNER_COLORS.detail, background)).toBeGreaterThanOrEqual(7);
    },
  );
});
