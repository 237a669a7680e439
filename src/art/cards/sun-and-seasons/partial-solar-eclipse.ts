import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, traceRays } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

/** The uncovered part of a solar disc of radius 100 at the origin. */
const ECLIPSED_SUN = 'M0-100A100 100 0 1 0 98 20A100 100 0 0 1 0-100Z';

function drawChild(): Layer {
  const hair =
    traceCircle(0, -20, 104) +
    traceRepeated(11, (index) =>
      traceCircle(...getPolarPoint([0, -20], 100, 160 + index * 22), 29),
    );
  const face = 'M-84-30Q-80-84 0-88Q80-84 84-30C92 50 50 98 0 98S-92 50-84-30Z';
  const fringe = traceRepeated(6, (index) =>
    traceCircle(...getPolarPoint([0, 10], 108, 222 + index * 19), 24),
  );
  const jumper = 'M-170 330C-170 170-120 130-40 120H40C120 130 170 170 170 330Z';
  return [
    drawRimLitShape({
      pathData: hair,
      fill: createGradient(['#45242E', '#1E1224'], [1, 0], [0.2, 0.8]),
      rimColor: '#FFCF7A',
      shadowOffset: [-3, 4],
    }),
    drawRimLitShape({
      pathData: jumper,
      fill: createGradient(['#FF6A4A', '#A81E48'], [0.8, 0], [0.3, 0.7]),
      rimColor: '#FFD9A0',
      shadowOffset: [-3, 3],
    }),
    fillPath('M-32 80H32L38 122Q0 160-38 122Z', '#8A4C32'),
    strokePath('M-44 122Q0 168 44 122', '#FFD25A', 13),
    fillPath(
      face + traceCircle(-88, 8, 16) + traceCircle(88, 8, 16),
      createGradient(['#DE9862', '#A05A3A'], [0.9, 0], [0.2, 1]),
    ),
    fillPath(fringe, '#351C2A'),
    fillPath(traceEllipse(-54, 36, 16, 10) + traceEllipse(54, 36, 16, 10), '#E8604E59'),
    fillPath('M-30 44Q0 52 30 44Q26 80 0 80T-30 44Z', '#54162A'),
    fillPath('M-26 46Q0 53 26 46L23 56Q0 61-23 56Z', '#FFFFFF'),
    fillEllipse(0, 73, 13, 6.5, '#F0707A'),
    strokePath('M-10 24Q0 32 10 24', '#7A3E28', 3.5),
  ];
}

function drawEclipseGlasses(): Layer {
  const frame = 'M-98-48H98V2Q98 14 84 14H22Q12-10 0-10T-22 14H-84Q-98 14-98 2Z';
  return [
    drawRimLitShape({
      pathData: frame,
      fill: createGradient(['#D5ECF5', '#FFFFFF'], [0, 0], [1, 0]),
      rimColor: '#7A3E28',
      shadowOffset: [1, -4],
    }),
    fillPath(
      traceRect(-84, -37, 62, 40, 10) + traceRect(22, -37, 62, 40, 10),
      createGradient(['#0E0E26', '#2E2A58']),
    ),
    [-53, 53].map((x) =>
      transformLayer({ x, y: -17, scale: 0.14 }, fillPath(ECLIPSED_SUN, '#FFB02E')),
    ),
  ];
}

function drawEclipsedSun(): Layer {
  const rays = traceRepeated(13, (index) =>
    traceLeaf(
      getPolarPoint([0, 0], 84, 24 + index * 19.5),
      index % 2 === 0 ? 66 : 48,
      24 + index * 19.5,
      22,
    ),
  );
  return transformLayer({ x: 322, y: 166, scale: 0.72, rotationDeg: 28 }, [
    fillPath(rays, '#FFB02E'),
    fillPath(ECLIPSED_SUN, createRadialGradient(['#FFFDE8', '#FFF0A0', '#FFD23F'])),
    fillCircle(98, -80, 100, createGradient(['#061628E6', '#06162859'], [0.15, 0.8], [0.8, 0.2])),
  ]);
}

export default function drawPartialSolarEclipse(): CardArt {
  return {
    background: [
      drawSky('#14588A', [0.4, '#35A4BE'], [0.72, '#CDEBC0'], [0.8, '#0C3440']),
      fillPath(traceRays([356, 164], 560, 18), createRadialGradient(['#FFF3C433', '#FFF3C400'])),
      drawGlow({ x: 336, y: 184, radius: 200, color: '#FFD66E', opacity: 0.6 }),
      drawBillows({ seed: 2, from: [0, 530], to: [520, 470], radius: 56 }, '#3F9C84', '#1C6462'),
      drawBillows({ seed: 6, from: [0, 620], to: [520, 590], radius: 90 }, '#1C6458', '#0C3440'),
    ],
    subject: [
      drawEclipsedSun(),
      transformLayer({ x: 190, y: 396, rotationDeg: 13 }, [drawChild(), drawEclipseGlasses()]),
    ],
  };
}
