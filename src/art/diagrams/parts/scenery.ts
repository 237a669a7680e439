import {
  createGradient,
  fillEllipse,
  fillPath,
  mixColors,
  setAlpha,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type ScatterOptions,
  type Transform,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceDrip } from '@/art/layers/water';

/** A cottage that is 60 wide at `scale` 1, standing on the origin. */
export function drawCottage(
  transform: Transform,
  wallColor: Color = '#FFF4DE',
  roofColor: Color = '#D9533B',
): Layer {
  return transformLayer(transform, [
    fillPath(
      'M-25 0v-28h50V0ZM11-52h7v14h-7Z',
      createGradient([wallColor, mixColors(wallColor, '#1B1440', 0.25)], [0, 0], [1, 0]),
    ),
    fillPath('M-31-26l13-20h36l13 20Z', roofColor),
    fillPath('M-4 0v-18h9V0Z', mixColors(wallColor, '#1B1440', 0.65)),
    fillPath('M-19-19h9v9h-9ZM11-19h9v9h-9Z', '#FFC93C'),
  ]);
}

/** A broadleaf tree that is 70 high at `scale` 1, standing on the origin. */
export function drawRoundTree(transform: Transform, leafColor: Color = '#4DB560'): Layer {
  const crown =
    traceCircle(0, -52, 18) +
    traceCircle(-15, -37, 15) +
    traceCircle(15, -38, 16) +
    traceCircle(0, -32, 13);
  return transformLayer(transform, [
    fillPath(
      crown,
      createGradient([leafColor, mixColors(leafColor, '#062B33', 0.55)], [0.2, 0], [0.7, 1]),
    ),
    strokePath('M0 0V-34M0-18l-9-12M0-22l9-11', mixColors(leafColor, '#3A1C12', 0.85), 3.6),
  ]);
}

/** A thermometer that is 80 high at `scale` 1, with its bulb on the origin. `level` is 0 to 1. */
export function drawThermometer(
  transform: Transform,
  level: number,
  color: Color = '#EF4444',
): Layer {
  const columnHeight = 12 + 48 * level;
  return transformLayer(transform, [
    fillPath(traceRect(-10, -68, 20, 68, 10) + traceCircle(0, 1, 16), '#0B102033'),
    fillPath(traceRect(-8, -67, 16, 67, 8) + traceCircle(0, 0, 14), '#FFFFFF'),
    strokePath('M-3-22h6M-3-33h6M-3-44h6M-3-55h6', '#94A3B8', 1.6),
    fillPath(traceRect(-4, -columnHeight, 8, columnHeight, 4) + traceCircle(0, 0, 9.5), color),
  ]);
}

/** Molecules of water vapor, as dots with a halo. */
export function drawVapor(options: ScatterOptions, color: Color = '#7DD3FC'): Layer {
  const dots = traceScattered(options, (x, y) => traceCircle(x, y, 3.4));
  return fillPath(dots, color, { stroke: setAlpha(color, 0.3), strokeWidth: 6 });
}

/** A sweating child in summer clothes: 190 high at `scale` 1, with the feet on the origin. */
export function drawSweatingChild(transform: Transform): Layer {
  const skinColor = '#C98652';
  return transformLayer(transform, [
    strokePath(
      'M-10-60L-12-8M10-60L12-8M-20-118L-31-96L-29-76M20-120L42-138L20-166',
      skinColor,
      12,
    ),
    fillPath('M-21-78h42l3 36H3L0-58L-3-42H-24ZM-26 0q0-12 20-12V0ZM26 0q0-12-20-12V0Z', '#26325E'),
    fillPath(
      'M-12-134h24l22 2v16l-13 4v40h-42v-34l-14-6Q-28-132-12-134Z',
      createGradient(['#FFFFFF', '#FFE3B8']),
    ),
    fillPath(traceBillows(2, [-17, -164, 11], [0, -178, 13], [17, -166, 11]), '#2E1A16'),
    fillEllipse(0, -153, 20, 20, skinColor),
    fillPath(traceCircle(-12, -148, 5) + traceCircle(12, -148, 5), '#EF44448C'),
    fillPath(
      traceCircle(-7, -157, 2.4) + traceCircle(7, -157, 2.4) + traceEllipse(0, -143, 4, 3.4),
      '#2A1730',
    ),
    fillPath(
      traceDrip(-18, -158, 4) +
        traceDrip(-36, -150, 5) +
        traceDrip(-40, -174, 4) +
        traceDrip(42, -168, 4.5),
      '#7DD3FC',
      { stroke: '#FFFFFF', strokeWidth: 1.4 },
    ),
  ]);
}
