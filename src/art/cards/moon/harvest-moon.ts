import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const BONNET = 'M216 404H352Q374 406 374 428V468H216Z';
const CAB_FRAME = 'M140 400L148 310H226L242 404M190 312V400';
const MUDGUARD = 'M88 446A80 80 0 0 1 244 452H228A64 64 0 0 0 102 450Z';
const EXHAUST = 'M322 404V346q0-12-10-16';
const DRIVER = 'M158 400V372q2-14 16-14t18 16l26 4v8l-28 2v12ZM154 340l10-4q10-16 22 0l12 4Z';

function drawWheel(x: number, y: number, radius: number): Layer {
  return [
    strokePath(traceCircle(x, y, radius), '#1F1020', 10, { dashPattern: [9, 8], lineCap: 'butt' }),
    fillCircle(x, y, radius, '#1F1020'),
    fillCircle(x, y, radius * 0.56, createGradient(['#FFD166', '#C2701F'])),
    fillCircle(x, y, radius * 0.18, '#6B2A1C'),
  ];
}

function drawTractor(): Layer {
  const grille = traceRepeated(5, (index) => `M${312 + index * 10} 424v28`);
  return [
    fillPath(DRIVER + traceCircle(175, 346, 12) + traceRect(200, 460, 150, 26), '#2E1424'),
    strokePath(CAB_FRAME + EXHAUST, '#2E1424', 8),
    drawRimLitShape({
      pathData: BONNET + MUDGUARD + traceRect(132, 298, 110, 15, 6),
      fill: createGradient(['#D1382E', '#7D1A28']),
      rimColor: '#FFD9A0',
      shadowOffset: [0, 3],
    }),
    strokePath(grille, '#3D1222', 4),
    drawWheel(164, 462, 60),
    drawWheel(338, 486, 36),
    fillEllipse(376, 426, 6, 10, '#FFF8D6'),
  ];
}

function drawWheatEar(transform: Transform): Layer {
  const grains = traceRepeated(7, (index) =>
    [-122, -58].map((angleDeg) => traceLeaf([0, -index * 13], 25, angleDeg, 10)).join(''),
  );
  const stalkAndAwns =
    'M0 220V-84' +
    traceRepeated(6, (index) => `M-11 ${-30 - index * 13}l-12-34M11 ${-30 - index * 13}l12-34`);
  return transformLayer(transform, [
    strokePath(stalkAndAwns, '#E8A846', 1.6),
    fillPath(grains, createGradient(['#FFE7A0', '#D98A2B'])),
  ]);
}

export default function drawHarvestMoon(): CardArt {
  const headlightBeam = tracePolygon([376, 418], [500, 400], [500, 510], [376, 434]);
  return {
    background: [
      drawSky('#24143F', [0.35, '#6E2A52'], [0.68, '#E8742F']),
      drawStars({ seed: 81, count: 40, bounds: [0, 0, 500, 200] }),
      drawGlowingMoon({
        x: 256,
        y: 296,
        radius: 190,
        glowColor: '#FF9E42',
        highlightColor: '#FFDF8F',
        limbColor: '#FA9A3A',
        mariaColor: '#C9602A',
      }),
      drawCloudStreaks(
        [
          [70, 210, 130],
          [440, 268, 120],
        ],
        '#7D2F52CC',
      ),
      drawHills({ seed: 2, y: 470, height: 44, fill: '#9E4630' }),
      fillRect(0, 484, 500, 216, createGradient(['#E09A36', '#4F2018'])),
      fillEllipse(240, 526, 170, 12, '#4F201899'),
      fillPath(headlightBeam, createGradient(['#FFF8D6CC', '#FFF8D600'], [0, 0], [1, 0])),
    ],
    subject: drawTractor(),
    foreground: [
      drawGrassBlades({ seed: 4, count: 80, bounds: [0, 570, 500, 90], height: 60 }, '#E8A84699'),
      drawWheatEar({ x: 40, y: 530, scale: 1.2, rotationDeg: -6 }),
      drawWheatEar({ x: 456, y: 560, scale: 1.25, rotationDeg: 8 }),
      drawWheatEar({ x: 410, y: 610, rotationDeg: -8 }),
    ],
  };
}
