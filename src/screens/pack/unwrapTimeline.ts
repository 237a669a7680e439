import type { Interval } from './timeline';

export const UNWRAP_DURATION_MS = 1500;

/** The steps from the saved pack to the face-down cards. */
export const UNWRAP = {
  /** The cut runs on to the far edge. */
  cut: [0, 240],
  stripFall: [240, 1000],
  cardsRise: [380, 950],
  wrapperFall: [620, 1300],
  cardsSettle: [1000, UNWRAP_DURATION_MS],
} as const satisfies Record<string, Interval>;
