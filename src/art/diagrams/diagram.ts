import { CARD_WIDTH } from '../cards/cardArt';
import type { Layer, Point } from '../drawing';

/** Equal to a card's width, so the full-width layers of the card art fit. */
export const DIAGRAM_WIDTH = CARD_WIDTH;
export const DIAGRAM_HEIGHT = 340;
export const MARKER_DIAMETER = 38;

/** The user's location, for a diagram whose subject looks different south of the equator. */
export interface DiagramOptions {
  isSouthernHemisphere: boolean;
}

export interface Diagram {
  layers: Layer;
  /** The center of each step's number, in step order. The numbers are text above the drawing. */
  markers: Point[];
}
