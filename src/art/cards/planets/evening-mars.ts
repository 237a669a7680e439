import {
  createGradient,
  fillPath,
  strokePath,
  traceArc,
  traceCircle,
  traceCircles,
  traceRect,
  transformLayer,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawEyes } from '@/art/layers/eyes';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const TIN = createGradient(['#C2F0E6', [0.4, '#5FB8B8'], '#2A6480'], [0, 0], [1, 0]);
const JOINT_COLOR = '#8F9AB8';
const RUST_COLOR = '#D1602A';

function traceRust(patches: readonly Circle[]): string {
  return patches
    .map(([x, y, radius]) =>
      traceRoundedOutline({ seed: radius, x, y, radius, vertexCount: 13, roughness: 0.4 }),
    )
    .join('');
}

function drawRobotHead(): Layer {
  const antenna = 'M0-40v-8l-8-4 16-6-16-6 8-4v-6';
  const smile = 'M-20 19q13 12 28 0';
  return transformLayer({ x: -4, y: -240, rotationDeg: 14 }, [
    strokePath(antenna, JOINT_COLOR, 3.5),
    fillPath(traceRect(-62, -13, 124, 28, 7) + traceCircle(0, -80, 9), '#FFB03D'),
    drawRimLitShape({
      pathData: traceRect(-52, -42, 104, 84, 18),
      fill: TIN,
      rimColor: '#FFD0A8',
      shadowOffset: [3, 3],
      markings: fillPath(
        traceRust([
          [46, -34, 26],
          [-48, 40, 15],
        ]),
        RUST_COLOR,
      ),
    }),
    fillPath(
      traceCircles([
        [-26, -8, 16],
        [14, -8, 16],
      ]),
      '#FFF6C2',
      { stroke: '#24405E', strokeWidth: 4 },
    ),
    drawEyes([
      [-31, -12, 8],
      [9, -12, 8],
    ]),
    strokePath(smile, '#24405E', 4),
  ]);
}

function drawRustyRobot(): Layer {
  const limbs = 'M-50-166Q-112-168-122-226M50-166Q92-150 84-100M-26-84V-20M26-84V-20M-2-200v14';
  const pincers = traceArc([-125, -248], 16, -60, 220) + traceArc([83, -80], 15, 130, 410);
  const feet = 'M-62 0Q-62-26-30-26H-8V0ZM8 0V-26H30Q62-26 62 0Z';
  const gauge = 'M-32-134a28 28 0 0 1 56 0Z';
  const needle = 'M-4-136l-13-17';
  return transformLayer({ x: 334, y: 552 }, [
    strokePath(limbs, JOINT_COLOR, 22),
    strokePath(limbs, '#3F4670', 22, { dashPattern: [3, 9], lineCap: 'butt' }),
    strokePath(pincers, '#FFB03D', 9),
    fillPath(feet, createGradient(['#F58A3D', '#A83A24'])),
    drawRimLitShape({
      pathData: traceRect(-58, -188, 116, 112, 16),
      fill: TIN,
      rimColor: '#FFD0A8',
      shadowOffset: [3, 3],
      markings: fillPath(
        traceRust([
          [48, -84, 38],
          [-54, -184, 20],
          [44, -160, 8],
        ]),
        RUST_COLOR,
      ),
    }),
    fillPath(
      gauge +
        traceCircles([
          [-28, -108, 7],
          [-4, -108, 7],
        ]),
      '#FFF0C7',
      { stroke: '#24405E', strokeWidth: 3.5 },
    ),
    strokePath(needle, '#E0342E', 3.5),
    drawRobotHead(),
  ]);
}

export default function drawEveningMars(): CardArt {
  const gears: Circle[] = [
    [74, 530, 44],
    [152, 552, 26],
  ];
  const gearOutlines = gears.map(
    ([x, y, radius]) =>
      traceCircle(x, y, radius) +
      traceRadialTicks({ center: [x, y], radius, length: 18, count: Math.round(radius / 4) }),
  );
  return {
    background: [
      drawSky('#150F33', [0.4, '#3F1A4F'], [0.62, '#8F2F54'], [0.78, '#F0784A']),
      drawStars({ seed: 75, count: 80, bounds: [0, 0, 500, 380] }),
      drawGlowingPlanet({
        planet: 'mars',
        x: 146,
        y: 176,
        radius: 98,
        sunAngleDeg: 100,
        tiltDeg: -15,
      }),
      drawRidge({ seed: 4, y: 530, height: 70, fill: '#8F3050' }),
      strokePath(gearOutlines.join(''), createGradient(['#D1602A', '#4A1A30']), 15, {
        lineCap: 'butt',
      }),
      drawRimLitShape({
        pathData: 'M-10 580Q300 520 510 556V710H-10Z',
        fill: createGradient(['#3F1A38', '#170C22']),
        rimColor: '#E0784F',
        shadowOffset: [0, 3],
      }),
    ],
    subject: drawRustyRobot(),
    foreground: drawGrassBlades(
      { seed: 5, count: 46, bounds: [0, 574, 500, 22], height: 40 },
      '#24102A',
    ),
  };
}
