import { CARD_HEIGHT, CARD_WIDTH } from '../cards/cardArt';
import {
  createRandomGenerator,
  fillPath,
  traceCurve,
  traceLine,
  traceRepeated,
  type Layer,
  type Paint,
  type Point,
} from '../drawing';

interface RidgeOptions {
  seed: number;
  /** The y coordinate of the lowest valley. */
  y: number;
  /** The height of the tallest peak above `y`. */
  height: number;
  peakCount?: number;
  fill: Paint;
}

function generateRidgePoints({ seed, y, height, peakCount = 3 }: RidgeOptions): Point[] {
  const getRandom = createRandomGenerator(seed);
  const step = CARD_WIDTH / (peakCount * 2);
  return Array.from({ length: peakCount * 2 + 3 }, (_, index) => {
    const isPeak = (index + seed) % 2 === 0;
    const heightFraction = isPeak ? getRandom(0.6, 1) : getRandom(0, 0.3);
    return [(index - 1 + getRandom(-0.3, 0.3)) * step, y - heightFraction * height];
  });
}

const CLOSE_AT_BOTTOM_EDGE = `V${CARD_HEIGHT}H${-CARD_WIDTH}Z`;

/** An angular mountain range, filled to the bottom edge. */
export function drawRidge(options: RidgeOptions): Layer {
  return fillPath(traceLine(...generateRidgePoints(options)) + CLOSE_AT_BOTTOM_EDGE, options.fill);
}

/** Rounded hills, filled to the bottom edge. */
export function drawHills(options: RidgeOptions): Layer {
  return fillPath(traceCurve(...generateRidgePoints(options)) + CLOSE_AT_BOTTOM_EDGE, options.fill);
}

/** Stroke data of a jittered hexagonal lattice of mud cracks that recedes to `horizonY`. */
export function traceMudCracks(horizonY: number): string {
  const getVertex = (column: number, row: number): Point => {
    const zigzag = (column + row) % 2 === 0 ? 0.17 : -0.17;
    const depth = 22 * 1.27 ** (row + zigzag + 0.14 * Math.sin(column * 7.3 + row * 3.1));
    return [
      250 + (column - 16 + 0.3 * Math.sin(column * 4.7 + row * 9.2)) * (13 + depth * 0.15),
      horizonY + depth,
    ];
  };
  return traceRepeated(13, (row) => {
    const rowCrack = traceLine(
      ...Array.from({ length: 33 }, (_, column) => getVertex(column, row)),
    );
    const links = traceRepeated(16, (index) =>
      traceLine(getVertex(index * 2 + (row % 2), row), getVertex(index * 2 + (row % 2), row + 1)),
    );
    return rowCrack + links;
  });
}
