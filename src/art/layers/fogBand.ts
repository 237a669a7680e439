import { CARD_WIDTH } from '../cards/cardArt';
import { createGradient, fillRect, setAlpha, type Color, type Layer } from '../drawing';

/** A full-width band centered on `y` that fades from `color` to transparent at both edges. */
export function drawFogBand(y: number, height: number, color: Color): Layer {
  const edgeColor = setAlpha(color, 0);
  return fillRect(
    0,
    y - height / 2,
    CARD_WIDTH,
    height,
    createGradient([edgeColor, color, edgeColor]),
  );
}
