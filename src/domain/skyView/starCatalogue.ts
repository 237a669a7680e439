/** IAU abbreviations of the constellations that are drawn, the easiest to recognize first. */
// prettier-ignore
export const CONSTELLATION_IDS = [
  'Ori', 'Cru', 'Sco', 'UMa', 'Leo', 'Cyg', 'Cas', 'Peg', 'Gem', 'Tau', 'CMa', 'Lyr', 'Aql',
  'Sgr', 'Boo', 'Aur', 'Per', 'And', 'UMi', 'Cen', 'Vir', 'CrB', 'Cap', 'Gru', 'Cet', 'Pav',
] as const;

export type ConstellationId = (typeof CONSTELLATION_IDS)[number];

/** The Pleiades are represented by their brightest star, Alcyone. */
export const NAMED_STAR_HIPPARCOS_NUMBERS = {
  Pleiades: 17702,
  Polaris: 11767,
  Sirius: 32349,
  Canopus: 30438,
  Arcturus: 69673,
  Vega: 91262,
};

export type StarName = keyof typeof NAMED_STAR_HIPPARCOS_NUMBERS;

/** A fainter star is included only as a vertex of a constellation. */
export const FAINTEST_MAGNITUDE = 5;

export interface StarCatalogue {
  /** For the equinox J2000, brightest first. `colorIndex` is B−V. */
  stars: [raDeg: number, decDeg: number, magnitude: number, colorIndex: number][];
  namedStars: { name: StarName; starIndex: number }[];
  /** Each line is a list of indexes into `stars`. */
  constellations: { id: ConstellationId; lines: number[][] }[];
}
