import { CARD_WIDTH } from '../cards/cardArt';
import {
  createRandomGenerator,
  fillPath,
  tracePolygon,
  traceRect,
  traceRepeated,
  type Color,
  type Layer,
  type Paint,
  type Point,
} from '../drawing';

interface BuildingRowOptions {
  seed: number;
  /** The y coordinate of the ground. */
  y: number;
  /** The height of the tallest wall. */
  height: number;
  count: number;
  /** The gable height per unit of building width; 0 gives flat roofs. */
  roofPitch?: number;
  fill: Paint;
  windowColor: Color;
}

const WINDOW_COLUMN_COUNT = 3;
const LIT_WINDOW_FRACTION = 0.5;

/** A full-width row of buildings with lit windows, in two shapes. */
export function drawBuildingRow({
  seed,
  y,
  height,
  count,
  roofPitch = 0.55,
  fill,
  windowColor,
}: BuildingRowOptions): Layer {
  const getRandom = createRandomGenerator(seed);
  const width = CARD_WIDTH / count;
  const floorHeight = width * 0.36;
  const corners = Array.from({ length: count }, (_, index): Point => [
    index * width,
    y - height * getRandom(0.5, 1),
  ]);
  const walls = corners.map(([left, top]) =>
    tracePolygon(
      [left, y],
      [left, top],
      [left + width / 2, top - width * roofPitch],
      [left + width, top],
      [left + width, y],
    ),
  );
  const windows = corners.map(([left, top]) =>
    traceRepeated(Math.floor((y - top) / floorHeight) * WINDOW_COLUMN_COUNT, (index) => {
      if (getRandom(0, 1) > LIT_WINDOW_FRACTION) return '';
      const windowX = left + width * (0.17 + 0.26 * (index % WINDOW_COLUMN_COUNT));
      const windowY = top + floorHeight * (0.35 + Math.floor(index / WINDOW_COLUMN_COUNT));
      return traceRect(windowX, windowY, width * 0.13, width * 0.2);
    }),
  );
  return [fillPath(walls.join(''), fill), fillPath(windows.join(''), windowColor)];
}
