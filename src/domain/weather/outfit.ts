export const OUTFITS = [
  'tShirt',
  'sunglasses',
  'sunHat',
  'jumper',
  'jacket',
  'layers',
  'windbreaker',
  'umbrella',
  'raincoat',
  'hatAndScarf',
  'snowGear',
  'indoors',
] as const;

/** What the mascot wears to illustrate its clothing advice. */
export type Outfit = (typeof OUTFITS)[number];
