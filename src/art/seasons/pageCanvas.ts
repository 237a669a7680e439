import { CARD_WIDTH } from '../cards/cardArt';
import { createGradient, fillRect, type Layer, type StopInput } from '../drawing';

/** As wide as a card, so that a page can use the layers of card art. */
export const PAGE_WIDTH = CARD_WIDTH;

/** The subject lies above y = 240; below it the illustration fades into the page's color. */
export const PAGE_HEIGHT = 280;

/** Fills the whole page with a top-to-bottom gradient. */
export function drawPageSky(...stops: StopInput[]): Layer {
  return fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT, createGradient(stops));
}
