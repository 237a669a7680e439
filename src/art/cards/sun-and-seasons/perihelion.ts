import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceCircles,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawEyes } from '@/art/layers/eyes';
import { drawGlobe } from '@/art/layers/globe';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars, traceRays } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const SUN: Point = [330, 190];
const SUN_RADIUS = 132;

/** The Earth races through the fastest part of its orbit, dressed for the northern winter. */
function drawEarthOnSnowboard(): Layer {
  const board = 'M-140 104Q-128 124-100 124H106Q136 124 150 98';
  const hat = 'M-80-52C-84-130-10-142 30-126Q78-108 80-52Z';
  const hatPattern = 'M-66-90l16-12 16 10 16-12 16 10 16-10 16 12 16-8 12 12';
  const hatCuff = 'M-80-52Q0-76 80-52';
  const scarf = 'M-76 64Q0 98 76 64M-76 64C-120 30-140 84-190 44';
  const smile = 'M14 30q22 20 44-2';
  return transformLayer({ x: 244, y: 432, rotationDeg: -14 }, [
    strokePath(board, '#3FE0D1', 15),
    fillPath(traceRect(-52, 84, 40, 34, 12) + traceRect(16, 84, 40, 34, 12), '#FFF0E0'),
    drawGlobe({ x: 0, y: 0, radius: 96, center: [-30, 0], lightAngleDeg: 310 }),
    fillPath(
      traceCircles([
        [12, -8, 17],
        [56, -10, 16],
      ]),
      '#FFFFFF',
    ),
    drawEyes([
      [17, -9, 9],
      [61, -11, 8.5],
    ]),
    strokePath(smile, '#0F2050', 5.5),
    drawRimLitShape({
      pathData: hat,
      fill: createGradient(['#F0455A', '#B01F48']),
      rimColor: '#FFE0A8',
      shadowOffset: [-3, 3],
    }),
    strokePath(hatPattern, '#FFF0E0', 4),
    strokePath(
      hatCuff + traceLine([-20, -142], [-12, -146], [-12, -138], [-20, -142]),
      '#FFF6EB',
      24,
    ),
    strokePath(scarf, '#F0455A', 24),
    strokePath(scarf, '#FFF6EB', 24, { dashPattern: [10, 24], lineCap: 'butt' }),
  ]);
}

function traceFlames(startDeg: number, length: number): string {
  return traceRepeated(18, (index) => {
    const formatVertex = (fraction: number, offsetDeg: number): string =>
      formatPoint(
        getPolarPoint(SUN, SUN_RADIUS - 14 + fraction * length, startDeg + index * 20 + offsetDeg),
      );
    return (
      `M${formatVertex(0, -9)}C${formatVertex(0.4, 4)} ${formatVertex(0.6, -12)} ${formatVertex(1, 3)}` +
      `C${formatVertex(0.7, -4)} ${formatVertex(0.4, 15)} ${formatVertex(0, 9)}Z`
    );
  });
}

export default function drawPerihelion(): CardArt {
  const orbit = 'M-10 590Q270 590 510 450';
  return {
    background: [
      drawSky('#6B1440', '#3A1454', '#120C34'),
      drawStars({ seed: 37, count: 90, bounds: [0, 0, 500, 620] }),
      fillPath(traceRays(SUN, 700, 18), '#FF9A3D1A'),
      drawGlow({ x: 330, y: 190, radius: 340, color: '#FF7A2A', opacity: 1 }),
      fillPath(traceFlames(10, 96), '#FF6A24'),
      fillPath(traceFlames(0, 70), '#FFA52A'),
      fillCircle(
        ...SUN,
        SUN_RADIUS,
        createRadialGradient(['#FFFDE6', [0.6, '#FFE45E'], '#FFB52E']),
      ),
      strokePath(orbit, '#9FD9FF33', 34),
      strokePath(orbit, '#E0F3FF', 4, { dashPattern: [26, 14] }),
      drawDots({ seed: 2, count: 40, bounds: [0, 510, 120, 70], color: '#E0F3FF', maxRadius: 4 }),
    ],
    subject: drawEarthOnSnowboard(),
    foreground: drawSnowCrystals([
      [84, 370, 22],
      [46, 440, 14],
      [108, 296, 14],
    ]),
  };
}
