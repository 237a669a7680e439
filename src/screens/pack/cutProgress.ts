/** A cut that starts inside the pack catches up with the finger at this multiple of its speed. */
const CATCH_UP_FACTOR = 2.2;

/**
 * Returns the cut fraction of the seal: positive from the left edge, negative from the right edge.
 * `fingerX` is measured from the pack's left edge and `translationX` from the start of the drag.
 */
export function getCutProgress(fingerX: number, translationX: number, packWidth: number): number {
  'worklet';
  const distanceFromEdge = translationX > 0 ? fingerX : packWidth - fingerX;
  const cutLength = Math.min(distanceFromEdge, Math.abs(translationX) * CATCH_UP_FACTOR, packWidth);
  return cutLength > 0 ? (Math.sign(translationX) * cutLength) / packWidth : 0;
}
