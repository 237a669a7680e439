import { createGradient, strokePath, transformLayer } from '../drawing';
import { OPEN_VIEW_HEIGHT, type SceneGeometry, type SceneLayer } from './sceneLayer';

/** The width after which the pattern of gusts repeats. */
const TILE_WIDTH = 330;
const PERIOD_MS = 3200;

const UPWARD_CURL = 'M0 4C24-4 44 4 74 3C90 2 90-15 79-15C71-15 69-6 76-5';
const DOWNWARD_CURL = 'M14 12C30 7 42 10 58 10C69 10 69 22 61 22C56 22 55 17 58 16';

const GUST_TRANSFORMS = [
  { x: 14, y: 28, scale: 1 },
  { x: 116, y: 74, scale: 0.9 },
  { x: 236, y: 18, scale: 0.7 },
];

/** Gusts that cross the open view from left to right. */
export function createWindLayer({ width, textBottomY }: SceneGeometry): SceneLayer {
  const stroke = createGradient(['#FFFFFF00', [0.6, '#FFFFFFE6']], [0, 0], [1, 0]);
  const gust = strokePath(UPWARD_CURL + DOWNWARD_CURL, stroke, 2);
  const tile = GUST_TRANSFORMS.map((transform) => transformLayer(transform, gust));
  return {
    name: 'wind',
    bounds: [-TILE_WIDTH, textBottomY, width + TILE_WIDTH, OPEN_VIEW_HEIGHT],
    shapes: Array.from({ length: Math.ceil(width / TILE_WIDTH) + 1 }, (_, index) =>
      transformLayer({ x: (index - 1) * TILE_WIDTH, y: textBottomY }, tile),
    ),
    motion: { periodMs: PERIOD_MS, travel: [TILE_WIDTH, 0] },
  };
}
