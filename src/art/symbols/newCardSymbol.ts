import {
  createGradient,
  fillPath,
  traceRect,
  traceSparkle,
  transformLayer,
  type Drawing,
} from '../drawing';

/** A small tilted card with a sparkle. */
export const NEW_CARD_SYMBOL: Drawing = {
  width: 20,
  height: 20,
  layers: transformLayer({ x: 10, y: 10, rotationDeg: 10 }, [
    fillPath(traceRect(-6.5, -9, 13, 18, 2.5), createGradient(['#8B5CF6', '#5B3FD9'])),
    fillPath(traceSparkle(0, 0, 5.4), '#FDE68A'),
  ]),
};
