import type { Tier } from '@/domain/album/tier';
import type { Rarity } from '@/domain/cards/cardTemplate';

/** A card's height divided by its width. */
export const CARD_HEIGHT_RATIO = 7 / 5;

/** A card's corner radius divided by its width. */
export const CARD_RADIUS_RATIO = 0.072;

/** The width of a card's frame divided by the card's width. */
export const CARD_FRAME_RATIO = 0.028;

/** For dark surfaces only. */
export const RARITY_COLORS: Record<Rarity, string> = {
  common: '#CBD5E1',
  uncommon: '#34D399',
  rare: '#38BDF8',
  epic: '#C4B5FD',
  legendary: '#FBBF24',
};

/** Translucent gold turns olive on the blue backdrop, so a legendary card has red light below it. */
export const LEGENDARY_UNDERGLOW_COLOR = '#BE1245';

interface TierStyle {
  /** The frame's gradient, from the top left to the bottom right. */
  frameColors: readonly [string, string, ...string[]];
  /** For lines, icons and progress on a dark surface. */
  accentColor: string;
  titleColor: string;
}

export const TIER_STYLES: Record<Tier, TierStyle> = {
  base: {
    frameColors: ['#52627A', '#3B485C', '#273244'],
    accentColor: '#94A3B8',
    titleColor: '#FFFFFF',
  },
  silver: {
    frameColors: ['#FFFFFF', '#A3AFC2', '#F8FAFC', '#7F8CA3', '#E2E8F0', '#8D99AE'],
    accentColor: '#E8EDF5',
    titleColor: '#FFFFFF',
  },
  gold: {
    frameColors: ['#FFF3C4', '#DB9A1C', '#FFEFB0', '#B4750F', '#FCD34D', '#A8690B'],
    accentColor: '#FCD34D',
    titleColor: '#FDE68A',
  },
};
