import {
  createGradient,
  fillPath,
  traceCircle,
  transformLayer,
  type Circle,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

/** Alcyone, Atlas, Pleione, Merope, Electra, Maia, Taygeta and Celaeno, north up. */
const PLEIADES: Circle[] = [
  [272, 214, 36],
  [160, 226, 28],
  [156, 196, 15],
  [330, 256, 24],
  [404, 212, 28],
  [358, 146, 26],
  [392, 116, 21],
  [410, 166, 12],
];
/** The feet are on y = 0. */
const DROMEDARY =
  'M-52-76Q-40-92-26-96Q-8-128 14-98Q28-82 42-80Q58-80 60-106Q60-124 76-122L96-116Q100-106 90-105L76-104Q76-62 34-54' +
  'L36-30L46 0H36L26-28L20-48L14-28L10 0H2L6-30V-52Q-14-48-28-58L-30-32L-20 0H-30L-40-32L-42-44L-52-28L-54 0H-62L-60-32Q-52-52-56-64L-62-48L-60-68Z';
const RIDER = 'M-20-104Q-20-130-8-134Q4-132 6-120L22-114L4-112L12-84L2-82Z';
const SADDLE_CLOTH = 'M-26-98Q-8-112 14-98L12-72H-24Z';
const DUNE = 'M0 570Q140 570 260 532Q360 506 500 526V700H0Z';
const DUNE_SLIP_FACE = 'M380 518Q300 560 360 600T300 700H500V526Q440 518 380 518Z';

function drawCamelRider(transform: Transform): Layer {
  return transformLayer(transform, [
    drawRimLitShape({
      pathData: DROMEDARY,
      fill: '#1C1238',
      rimColor: '#FFD9B0',
      shadowOffset: [1.5, 1.5],
    }),
    fillPath(SADDLE_CLOTH, '#B83A52'),
    fillPath(RIDER + traceCircle(-6, -141, 9), '#1F2A78'),
  ]);
}

export default function drawMoonAndPleiades(): CardArt {
  return {
    background: [
      drawSky('#060A30', [0.42, '#152A7A'], [0.64, '#6A5AA8'], [0.76, '#F0A07E']),
      drawStars({ seed: 18 }),
      drawGlow({ x: 310, y: 196, radius: 230, radiusY: 170, color: '#2F7BFF', opacity: 0.7 }),
      PLEIADES.map(([x, y, radius]) =>
        drawGlow({ x, y, radius: radius * 2.2, color: '#8FD3FF', opacity: 0.95 }),
      ),
      drawHills({ seed: 4, y: 540, height: 56, peakCount: 2, fill: '#8F5580' }),
      fillPath(DUNE, createGradient(['#D18A70', '#4F2A52'])),
      fillPath(DUNE_SLIP_FACE, '#4A2A5E'),
    ],
    subject: [
      drawSparkles(PLEIADES),
      drawMoon({
        x: 134,
        y: 352,
        radius: 86,
        phaseDeg: 60,
        rotationDeg: 54,
        shadowColor: '#3B4A96',
      }),
      drawCamelRider({ x: 392, y: 521, scale: 0.85 }),
      drawCamelRider({ x: 262, y: 533, scale: 0.62, rotationDeg: -14 }),
    ],
  };
}
