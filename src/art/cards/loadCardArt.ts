import { ART_MODULE_LOADERS } from './artIndex';
import type { CardArt } from './cardArt';

/** Evaluates the illustration module for `artRef` and draws it. */
export function loadCardArt(artRef: string): CardArt {
  return ART_MODULE_LOADERS[artRef]().default();
}
