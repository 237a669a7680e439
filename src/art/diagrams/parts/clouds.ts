import {
  clipLayer,
  createGradient,
  fillPath,
  mixColors,
  tracePolygon,
  traceRect,
  transformLayer,
  type Bounds,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawRain } from '@/art/layers/particles';

/** The colors of a cloud's sunlit top and of its base. */
type CloudPalette = readonly [top: Color, base: Color];

const FAIR_CLOUD_PALETTE: CloudPalette = ['#FFFFFF', '#B9D2F2'];
export const RAIN_CLOUD_PALETTE: CloudPalette = ['#FFFFFF', '#4F6191'];

const MAX_BILLOW_RADIUS = 36;

interface HeapedCloudOptions {
  /** The center of the base. */
  x: number;
  y: number;
  width: number;
  height?: number;
  palette?: CloudPalette;
  seed?: number;
}

/** A flat-based cloud of rows of billows that narrow towards the top. */
export function drawHeapedCloud(options: HeapedCloudOptions): Layer {
  const { x, y, width, height = width * 0.48, palette = FAIR_CLOUD_PALETTE, seed = 1 } = options;
  const radius = Math.min(width * 0.19, MAX_BILLOW_RADIUS);
  const rowCount = Math.max(2, Math.round(height / (radius * 1.15)));
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const depth = index / (rowCount - 1);
    const rowY = y - height + radius + depth * (height - radius * 1.35);
    const halfWidth = (width / 2 - radius) * (0.3 + 0.7 * depth ** 0.7);
    return drawBillows(
      { seed: seed + index, from: [x - halfWidth, rowY], to: [x + halfWidth, rowY], radius },
      mixColors(...palette, depth * 0.3),
      [0.7, mixColors(...palette, 0.4 + depth * 0.6)],
    );
  });
  // The core fills any gap between the rows.
  const core = fillPath(
    tracePolygon(
      [x, y - height + radius],
      [x + width / 2 - radius, y],
      [x - width / 2 + radius, y],
    ),
    mixColors(...palette, 0.8),
  );
  return clipLayer(traceRect(x - width, y - 2 * height, 2 * width, 2 * height), [core, rows]);
}

/** A heaped cloud whose top spreads into an anvil. */
export function drawThundercloud(options: Required<HeapedCloudOptions>): Layer {
  const { x, y, width, height, palette } = options;
  const anvil = fillPath(
    'M-62 8Q-40 0-10 0Q40-2 70 7Q34 13 26 26L30 60H-30L-25 27Q-32 14-62 8Z',
    createGradient([palette[0], [0.6, mixColors(...palette, 0.55)]]),
  );
  return [
    transformLayer({ x, y: y - height, scale: width / 100 }, anvil),
    drawHeapedCloud({ ...options, height: height * 0.76 }),
  ];
}

/** Rain that fills `bounds`, with a shaft that fades towards the ground. */
export function drawRainShaft(seed: number, bounds: Bounds): Layer {
  const [x, y, width, height] = bounds;
  const drift = height * 0.2;
  return [
    fillPath(
      tracePolygon(
        [x, y],
        [x + width, y],
        [x + width - drift, y + height],
        [x - drift, y + height],
      ),
      createGradient(['#3B4C80B3', '#3B4C801A']),
    ),
    drawRain({
      seed,
      count: Math.round((width * height) / 190),
      bounds: [x - drift / 4, y, width - drift / 4, height - 12],
      length: 18,
      color: '#EAF6FFCC',
    }),
  ];
}
