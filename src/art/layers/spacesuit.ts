import {
  clipLayer,
  createAbsoluteGradient,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  interpolatePoint,
  strokePath,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRect,
  transformLayer,
  type Color,
  type Layer,
  type Point,
  type Transform,
} from '../drawing';
import { drawSparkles } from './sky';

interface SpacesuitOptions extends Transform {
  /** The elbow and the glove of each arm, in model units; the shoulders are at y = -30. */
  arms: readonly [left: [Point, Point], right: [Point, Point]];
  /** The knee and the boot of each leg; the hips are at y = 40. */
  legs: readonly [left: [Point, Point], right: [Point, Point]];
  /** The color of the ground or planet reflected in the visor. */
  reflectionColor: Color;
}

const FABRIC = createAbsoluteGradient(['#FFFFFF', '#EEF1FA', '#9AA6D0'], [-70, -40], [100, 50]);
const VISOR = traceEllipse(0, -74, 33, 28);

/** A front view of an astronaut, lit from the left, in 16 shapes; the chest is on the origin. */
export function drawSpacesuit({
  arms,
  legs,
  reflectionColor,
  ...transform
}: SpacesuitOptions): Layer {
  const legLines = traceLine([-19, 40], ...legs[0]) + traceLine([19, 40], ...legs[1]);
  const armLines = traceLine([-36, -28], ...arms[0]) + traceLine([36, -28], ...arms[1]);
  const traceCuffs = (limbs: SpacesuitOptions['arms']): string =>
    limbs
      .map((limb) => traceLine(interpolatePoint(...limb, 0.4), interpolatePoint(...limb, 0.54)))
      .join('');
  const gloves = arms
    .map(([, [x, y]]) => traceCircle(x, y, 15) + traceCircle(x - Math.sign(x) * 13, y - 6, 6.5))
    .join('');
  const boots = legs.map(([, [x, y]]) => traceRect(x - 20, y - 6, 40, 26, 11)).join('');
  return transformLayer(transform, [
    fillPath(
      traceRect(-54, -84, 108, 124, 16),
      createGradient(['#C4CDE8', '#6470A5'], [0, 0], [1, 0]),
    ),
    strokePath(legLines, FABRIC, 35),
    strokePath(armLines, FABRIC, 28),
    strokePath(traceCuffs(legs), '#E5383F', 35, { lineCap: 'butt' }),
    strokePath(traceCuffs(arms), '#8A97C4', 28, { lineCap: 'butt' }),
    fillPath(gloves + boots, '#BCC6E3'),
    fillPath(
      traceRect(-41, -46, 82, 100, 24),
      createGradient(['#FFFFFF', '#F0F3FB', '#B0BADD'], [0, 0], [1, 0]),
    ),
    strokePath('M-38 40Q0 52 38 40M14 8Q22 34 42 20', '#7F8DBF', 4),
    fillPath(traceRect(-23, -22, 46, 32, 6), '#39457F'),
    strokePath('M-13-12H2M-13 0h1M0 0h1M13 0h1', '#6FE8FF', 5),
    fillCircle(
      0,
      -76,
      43,
      createRadialGradient(['#FFFFFF', '#FFFFFF', '#A5B0D9'], [0.3, 0.3], 0.8),
    ),
    fillPath(VISOR, createGradient(['#FFE58A', '#D9822A', '#4A2430'], [0, 0], [1, 1]), {
      stroke: '#39457F',
      strokeWidth: 3,
    }),
    clipLayer(VISOR, fillEllipse(6, -42, 52, 26, reflectionColor)),
    strokePath('M-23-80Q-19-93-6-95', '#FFFFFF', 4),
    drawSparkles([[14, -84, 7]]),
    fillCircle(13, -12, 3.5, '#FF6B57'),
  ]);
}
