import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceArc,
  traceCircle,
  traceCircles,
  traceLine,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

/** The train's paths have y = 0 on the rails. */
const LOCOMOTIVE =
  'M222-22V-98H214V-108H286V-98H280V-80H306q0-20 13-20t13 20H366L360-118H390L384-80Q406-78 406-54Q406-34 400-30L424-4H396V-22Z';
const BOILER_BANDS = 'M296-78v46M342-78v46M378-78v46M226-32H400';
const WHEELS: Circle[] = [
  [252, -22, 21],
  [300, -22, 21],
  [348, -13, 12],
  [378, -13, 12],
  [100, -11, 10],
  [186, -11, 10],
  [44, -11, 10],
];
const SMOKE_PUFFS: Circle[] = [
  [372, -130, 13],
  [352, -146, 19],
  [320, -156, 25],
  [282, -160, 28],
  [246, -152, 22],
  [212, -156, 24],
  [180, -148, 16],
  [150, -148, 11],
];
const TRACK_TRANSFORM = { x: 10, y: 478, rotationDeg: -6 };

function drawTrain(): Layer {
  const carriages = [-62, 76].map((x) => traceRect(x, -88, 132, 70, 9)).join('');
  const windows = [-22, 8, 38, 86, 116, 146, 176].map((x) => traceRect(x, -72, 21, 25, 4)).join('');
  return [
    fillRect(0, -28, 240, 6, '#081C24'),
    drawRimLitShape({
      pathData: carriages,
      fill: createGradient(['#B8323C', '#5C1A30']),
      rimColor: '#E3F7E8',
      shadowOffset: [0, 4],
    }),
    drawRimLitShape({
      pathData: LOCOMOTIVE,
      fill: createGradient(['#1D4552', '#06161F']),
      rimColor: '#E3F7E8',
      shadowOffset: [2, 3],
    }),
    strokePath(BOILER_BANDS, '#E8B04A', 3),
    fillPath(windows + traceRect(236, -90, 30, 28, 4) + traceCircle(406, -62, 8), '#FFE08A'),
    fillPath(traceCircles(WHEELS), '#0A1A22', { stroke: '#E0473F', strokeWidth: 4 }),
    strokePath(traceLine([252, -14], [300, -14], [352, -28]), '#CFE3E0', 4),
  ];
}

function drawViaduct(): Layer {
  // The piers lean by 22 in 210 to cancel the rotation of TRACK_TRANSFORM.
  const arches = 'l22-210a44 44 0 0 0-88 0l-22 210h-28'.repeat(5);
  const voussoirs = traceRepeated(5, (index) => traceArc([486 - index * 116, 90], 51, 180, 360));
  return [
    fillPath(`M-60 0H530L508 300${arches}Z`, createGradient(['#3E6B70', [0.6, '#0C232E']])),
    strokePath(voussoirs, '#8FB8AE', 12, { dashPattern: [9, 3], lineCap: 'butt' }),
    fillRect(-60, 0, 600, 9, '#A9CFC2'),
  ];
}

export default function drawWaningGibbous(): CardArt {
  const headlightBeam = tracePolygon([406, -66], [520, -110], [520, -6], [406, -58]);
  return {
    background: [
      drawSky('#04161F', [0.4, '#0F4650'], [0.75, '#5CA89A']),
      drawStars({ seed: 7, count: 70, bounds: [0, 0, 500, 340] }),
      drawGlowingMoon({
        x: 176,
        y: 176,
        radius: 98,
        phaseDeg: 234,
        rotationDeg: -24,
        glowColor: '#7CC4B0',
        limbColor: '#F0E8BD',
        shadowColor: '#082A35',
      }),
      drawRidge({
        seed: 3,
        y: 480,
        height: 150,
        peakCount: 2,
        fill: createGradient(['#1F6068', [0.6, '#7DBFAE']]),
      }),
      drawPines({ seed: 4, fromX: 0, toX: 500, y: 690, height: 150, count: 12, fill: '#23616A' }),
      transformLayer(TRACK_TRANSFORM, [
        drawViaduct(),
        fillPath(headlightBeam, createGradient(['#FFE9A8E6', '#FFE9A800'], [0, 0], [1, 0])),
      ]),
    ],
    subject: transformLayer(TRACK_TRANSFORM, [
      fillPath(traceCircles(SMOKE_PUFFS), createGradient(['#F4FFF4', '#7FB5B0'])),
      drawTrain(),
    ]),
  };
}
