import {
  createGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceRepeated,
  traceSparkle,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawConstellationStars } from '@/art/layers/constellations';
import { drawFaintMeteors, drawMeteors } from '@/art/layers/meteorShower';
import { drawScatteredLeaves } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [226, 84];
const ORION = {
  betelgeuse: [290, 146, 7],
  meissa: [348, 108, 3],
  bellatrix: [380, 158, 5],
  alnitak: [326, 256, 4.5],
  alnilam: [346, 246, 4.5],
  mintaka: [365, 234, 4.5],
  saiph: [308, 346, 4.5],
  rigel: [414, 328, 7],
} as const;
/** The face is centered on the pumpkin's origin. */
const CARVED_FACE = 'M-62 18Q-40 34-22 34v12h16V36H14v10h16V32Q48 28 62 14Q50 72 0 72T-62 18Z';
const STALK = 'M-14-76Q-10-108 14-122L28-110Q10-100 14-76Z';
const TENDRIL = 'M10-88Q50-120 62-100T48-96T92-108';

function drawPumpkin(transform: Transform, carving: Layer = []): Layer {
  const rind = createRadialGradient(['#FFA53D', [0.6, '#E8621C'], '#8F2A14'], [0.55, 0.3], 0.75);
  return transformLayer(transform, [
    strokePath(TENDRIL, '#6BA34A', 3),
    fillPath(STALK, '#4A7A3A'),
    [-66, 66, -36, 36, 0].map((x) => fillEllipse(x, 4, 50, 90 - Math.abs(x) * 0.16, rind)),
    carving,
  ]);
}

export default function drawOrionids(): CardArt {
  const starEyes = traceSparkle(-40, -18, 32) + traceSparkle(40, -20, 32);
  const carving = [
    fillPath(CARVED_FACE + starEyes, createGradient(['#FFE066', '#FFFBE0']), {
      stroke: '#8F2A14',
      strokeWidth: 3,
    }),
    drawGlow({ x: 0, y: 16, radius: 120, color: '#FFE066', opacity: 0.35 }),
  ];
  const fence =
    'M0 478L500 462M0 502L500 488' +
    traceRepeated(9, (index) => `M${20 + index * 60} ${462 - index * 2}v70`);
  return {
    background: [
      drawSky('#0A0F1F', [0.45, '#16303F'], [0.74, '#4A7F66']),
      drawStars({ seed: 209 }),
      drawGlow({ x: 290, y: 146, radius: 56, color: '#FF8A4D', opacity: 1 }),
      drawGlow({ x: 414, y: 328, radius: 56, color: '#7DC4FF', opacity: 1 }),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 7,
        count: 12,
        bounds: [10, 80, 280, 280],
        color: '#D9F99DAA',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [52, 300, 6],
          [44, 150, 3.5],
          [190, 290, 4],
        ],
        colors: ['#B5F56B'],
        trailFraction: 0.88,
      }),
      drawHills({ seed: 2, y: 490, height: 50, fill: '#24483F' }),
      strokePath(fence, '#11211F', 8, { lineCap: 'butt' }),
      drawHills({ seed: 7, y: 530, height: 16, fill: '#0F1A1A' }),
      drawGlow({ x: 190, y: 552, radius: 250, radiusY: 60, color: '#FF8A2A', opacity: 0.8 }),
    ],
    subject: [
      drawConstellationStars(ORION, [
        [
          'alnitak',
          'betelgeuse',
          'meissa',
          'bellatrix',
          'mintaka',
          'alnilam',
          'alnitak',
          'saiph',
          'rigel',
          'mintaka',
        ],
      ]),
      drawPumpkin({ x: 376, y: 514, scale: 0.44, isMirrored: true }),
      drawPumpkin({ x: 164, y: 464, rotationDeg: -5 }, carving),
    ],
    foreground: drawScatteredLeaves(
      { seed: 3, count: 36, bounds: [0, 560, 500, 40] },
      36,
      '#274A2E',
    ),
  };
}
