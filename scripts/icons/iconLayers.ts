/** The parts of the app icon, centered on the origin. The dial has a radius of `DIAL_RADIUS`. */
import {
  clipLayer,
  createAbsoluteGradient,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCircles,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Circle,
  type Color,
  type Layer,
  type Paint,
} from '@/art/drawing';
import { drawGlow, drawSparkles, traceRays } from '@/art/layers/sky';
import { EMBLEM_GOLD } from '@/art/pack/emblem';

export const DIAL_RADIUS = 100;

export const DAY_SKY: Color[] = ['#2A9DF0', '#1558C0', '#1A1D66'];
export const NIGHT_SKY: Color[] = ['#1D47A0', '#141F5C', '#070B22'];

const TICK_COUNT = 24;
const SUN: Circle = [22, -17, 39];
const CLOUD_LOBES: Circle[] = [
  [-42, 23, 24],
  [-11, 3, 32],
  [30, 24, 23],
];
const CLOUD = traceCircles(CLOUD_LOBES) + traceRect(-42, 14, 72, 33);
const SPARKLE: Circle = [-42, -42, 14];

/** The part of `SUN` that is at least 6 units from the cloud. */
const SUN_CUTOUT = 'M-12.6 -35A39 39 0 1 1 53.1 6.5A29 29 0 0 0 26.2 -4.7A38 38 0 0 0 -12.6 -35Z';

export function drawIconSky(colors: Color[], radius: number): Layer {
  const rayFill = createRadialGradient(['#FFFFFF00', '#FFFFFF1A', '#FFFFFF00']);
  return [
    fillCircle(0, 0, radius, createRadialGradient(colors)),
    fillPath(traceRays([0, 0], radius, 12), rayFill),
  ];
}

export function drawCornerStars(): Layer {
  const stars: Circle[] = [
    [-88, -86, 7],
    [92, -82, 4],
    [-92, 82, 4],
    [87, 87, 6],
  ];
  return drawSparkles(stars, '#DBEEFF');
}

function drawDial(paint: Paint): Layer {
  const ticks = traceRepeated(TICK_COUNT, (index) => {
    const angleDeg = (index * 360) / TICK_COUNT;
    const outerRadius = index % 2 === 0 ? DIAL_RADIUS : 96;
    return traceLine(
      getPolarPoint([0, 0], 94, angleDeg),
      getPolarPoint([0, 0], outerRadius, angleDeg),
    );
  });
  return [strokePath(traceCircle(0, 0, 85), paint, 4.5), strokePath(ticks, paint, 3.2)];
}

/** The pack's emblem with a larger subject and fewer, thicker lines, legible at 29 points. */
export function drawIconEmblem(): Layer {
  const [sunX, sunY] = SUN;
  const gold = createAbsoluteGradient(['#FFF6CF', EMBLEM_GOLD, '#F2AE35'], [-70, -90], [70, 90]);
  return [
    drawDial(gold),
    drawGlow({ x: sunX, y: sunY, radius: 70, color: '#FFE9A8', opacity: 1 }),
    fillCircle(...SUN, createGradient(['#FFE985', '#FDB236', '#F9701A'], [0.7, 0], [0.4, 1])),
    transformLayer({ x: 1.5, y: 4.5 }, fillPath(CLOUD, '#0B2A6B45')),
    fillPath(CLOUD, '#A9D8FA'),
    clipLayer(
      CLOUD,
      transformLayer({ y: -4 }, fillPath(CLOUD, createGradient([[0.35, '#FFFFFF'], '#D5EDFE']))),
    ),
    drawSparkles([SPARKLE], '#FFF3BF'),
  ];
}

/** The Sun, the cloud and the sparkle in white, with gaps that keep them apart in one color. */
export function drawGlyph(): Layer {
  return [
    fillPath(SUN_CUTOUT, '#FFFFFF'),
    fillPath(CLOUD, '#FFFFFF'),
    drawSparkles([SPARKLE], '#FFFFFF'),
  ];
}

export function drawMonochromeEmblem(): Layer {
  return [drawDial('#FFFFFF'), drawGlyph()];
}
