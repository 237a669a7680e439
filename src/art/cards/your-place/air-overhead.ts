import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawEyes } from '@/art/layers/eyes';
import { traceLeaf } from '@/art/layers/plants';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawWaterBeads } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawCloudFish(transform: Transform): Layer {
  const body = traceCircles([
    [-30, 0, 24],
    [0, -10, 30],
    [30, 0, 25],
    [2, 12, 24],
  ]);
  const tail = 'M-46 0Q-64-30-86-26Q-74 0-86 26Q-64 30-46 0Z';
  return transformLayer(transform, [
    fillPath(tail, '#DDEBFF'),
    fillPath(body, createGradient(['#FFFFFF', '#C9DDFA'])),
    fillCircle(36, -5, 4, '#2F54A8'),
  ]);
}

/** A child in a diving helmet, on the floor of the ocean of air. */
function drawDiver(): Layer {
  const brass = createRadialGradient(['#FFF0B0', [0.5, '#F0A83D'], '#A8541E'], [0.35, 0.25], 0.8);
  const limbs = 'M-18-70L-24-18M18-70L24-18M-34-128L-68-104-72-76M34-128L76-136 94-172';
  const bootsAndBelt =
    'M-58 0Q-58-26-30-26H-8V0ZM8 0V-26H30Q58-26 58 0Z' + traceRect(-42, -84, 84, 14, 4);
  const helmet =
    traceCircle(0, -208, 68) + traceRect(-78, -226, 156, 40, 10) + traceRect(-13, -288, 26, 20, 4);
  const fringe = 'M-36-216Q-30-246 0-246T36-216Q10-220 0-232Q-12-218-36-216Z';
  const smile = 'M-11-188q11 11 22 0';
  return transformLayer({ x: 236, y: 560 }, [
    strokePath(limbs, '#E04A34', 28),
    fillPath(
      traceRect(-42, -150, 84, 92, 22),
      createGradient(['#FF7A4A', '#D63A34'], [0, 0], [1, 0]),
    ),
    fillPath(bootsAndBelt, '#2A2F5E'),
    fillPath(
      traceCircles([
        [-72, -66, 14],
        [99, -184, 14],
      ]),
      '#E8A878',
    ),
    fillEllipse(0, -144, 56, 20, brass),
    fillPath(helmet, brass),
    fillPath(traceCircle(0, -206, 46), '#17406B', { stroke: '#9A5420', strokeWidth: 8 }),
    fillCircle(0, -204, 35, '#E8A878'),
    fillPath(fringe, '#3A2020'),
    drawEyes([
      [-13, -208, 5],
      [13, -208, 5],
    ]),
    strokePath(smile, '#8A3428', 3),
    strokePath(traceCircle(0, -206, 57), '#7A3F18', 5, { dashPattern: [0.1, 29.7] }),
  ]);
}

export default function drawAirOverhead(): CardArt {
  const airSurface = `M-10 104${traceRepeated(4, () => 'q33-22 66 0t66 0')}`;
  const lightShafts = 'M90 116h50L60 520H-30ZM220 116h40l10 404H170ZM350 116h50l120 404H410Z';
  const kelp = traceRepeated(8, (index) => {
    const angleDeg = index % 2 === 0 ? -125 : -55;
    return (
      traceLeaf([56, 570 - index * 18], 58 - index * 3, angleDeg) +
      traceLeaf([448, 574 - index * 13], 50 - index * 3, angleDeg)
    );
  });
  return {
    background: [
      drawSky('#080A2E', '#2A2A80'),
      drawStars({ seed: 5, count: 40, bounds: [0, 0, 500, 90] }),
      fillPath(
        `${airSurface}V700H-10Z`,
        createGradient(['#1F4FC2', [0.35, '#3FA3F0'], [0.72, '#D1F3FA']]),
      ),
      strokePath(airSurface, '#A8E6FF', 5),
      fillPath(lightShafts, createGradient(['#FFFFFF00', [0.1, '#FFFFFF33'], '#FFFFFF00'])),
      drawHills({ seed: 3, y: 520, height: 50, fill: '#8FD1B8' }),
      drawHills({ seed: 6, y: 550, height: 24, fill: createGradient(['#6FC263', '#14503F']) }),
      fillPath(kelp, createGradient(['#3FB06A', '#0F6448'])),
      fillEllipse(236, 560, 80, 9, '#0F403466'),
      drawWaterBeads(
        [
          [240, 250, 9],
          [258, 216, 13],
          [238, 176, 10],
          [260, 140, 16],
        ],
        '#1F4FC2',
      ),
    ],
    subject: [
      drawCloudFish({ x: 122, y: 214, scale: 1.05, rotationDeg: -8 }),
      drawCloudFish({ x: 388, y: 262, scale: 0.9, isMirrored: true }),
      drawCloudFish({ x: 390, y: 164, scale: 0.5, isMirrored: true }),
      drawCloudFish({ x: 80, y: 334, scale: 0.55 }),
      drawDiver(),
    ],
  };
}
