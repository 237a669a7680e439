import { composeIllustration } from '../cards/cardArt';
import { loadCardArt } from '../cards/loadCardArt';
import type { Drawing } from '../drawing';

/** Several screens of album thumbnails. */
export const MAX_CACHED_ILLUSTRATIONS = 72;

/** Ordered from the least to the most recently used. */
const illustrations = new Map<string, Drawing>();

/** Returns the illustration for `artRef` from a least-recently-used cache. */
export function getIllustration(artRef: string): Drawing {
  const illustration = illustrations.get(artRef) ?? composeIllustration(loadCardArt(artRef));
  illustrations.delete(artRef);
  illustrations.set(artRef, illustration);
  if (illustrations.size > MAX_CACHED_ILLUSTRATIONS) {
    const [leastRecentArtRef] = illustrations.keys();
    illustrations.delete(leastRecentArtRef);
  }
  return illustration;
}
