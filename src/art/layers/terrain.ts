import { CARD_HEIGHT, CARD_WIDTH } from '../cards/cardArt';
import {
  createRandomGenerator,
  fillPath,
  strokePath,
  traceCurve,
  traceLine,
  tracePolygon,
  traceRect,
  traceRepeated,
  type Color,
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

const PINE_TIER_COUNT = 5;

/** A conifer whose trunk stands at `x`, `y`. */
export function tracePine(x: number, y: number, height: number): string {
  const tiers = traceRepeated(PINE_TIER_COUNT, (index) => {
    const top = y - height * (1 - index * 0.14);
    const bottom = y - height * (0.76 - index * 0.165);
    const halfWidth = height * (0.075 + index * 0.038);
    return tracePolygon(
      [x, top],
      [x + halfWidth, bottom],
      [x, bottom - height * 0.03],
      [x - halfWidth, bottom],
    );
  });
  return tiers + traceRect(x - height * 0.02, y - height * 0.16, height * 0.04, height * 0.16);
}

interface PineRowOptions {
  seed: number;
  fromX: number;
  toX: number;
  y: number;
  /** The height of the tallest tree. */
  height: number;
  count: number;
  fill: Paint;
}

export function drawPines({ seed, fromX, toX, y, height, count, fill }: PineRowOptions): Layer {
  const getRandom = createRandomGenerator(seed);
  const step = (toX - fromX) / count;
  const pines = traceRepeated(count, (index) =>
    tracePine(fromX + (index + getRandom(0.2, 0.8)) * step, y, height * getRandom(0.55, 1)),
  );
  return fillPath(pines, fill);
}

interface ReflectionOptions {
  seed: number;
  x: number;
  y: number;
  width: number;
  height: number;
  color: Color;
}

const REFLECTION_LINE_SPACING = 10;

/** Horizontal highlights on water, centered on `x` and running down from `y`. */
export function drawReflection({ seed, x, y, width, height, color }: ReflectionOptions): Layer {
  const getRandom = createRandomGenerator(seed);
  const lines = traceRepeated(Math.round(height / REFLECTION_LINE_SPACING), (index) => {
    const lineY = y + index * REFLECTION_LINE_SPACING;
    return traceLine(
      [x - width * getRandom(0.1, 0.5), lineY],
      [x + width * getRandom(0.1, 0.5), lineY],
    );
  });
  return strokePath(lines, color, 2.6);
}
