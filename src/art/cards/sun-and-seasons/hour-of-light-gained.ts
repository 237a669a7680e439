import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawSun, traceRays } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const GLASS =
  'M150 130C132 250 232 280 238 322C232 364 132 394 150 516H350C368 394 268 364 262 322C268 280 368 250 350 130Z';

function drawGlassContents(): Layer {
  const upperLight = 'M130 232Q250 256 370 232L256 330H244Z';
  const lowerHeap = 'M130 520V500Q206 490 250 448Q294 490 370 500V520Z';
  return clipLayer(GLASS, [
    fillRect(
      130,
      130,
      240,
      390,
      createGradient(['#4FC3F0', [0.3, '#FFF3C2'], [0.55, '#2F7F9A'], '#16386A']),
    ),
    fillPath(traceRays([250, 214], 150, 14), '#FFFFFF59'),
    drawSun({ x: 250, y: 214, radius: 44 }),
    drawGlow({ x: 250, y: 470, radius: 130, color: '#FFD84A', opacity: 0.9 }),
    fillPath(
      upperLight + lowerHeap,
      createGradient(['#FFC21F', [0.3, '#FFF0A0'], [0.75, '#FFF6C0'], '#FFB01F']),
    ),
    strokePath('M250 322V452', '#FFF3B0', 6),
    drawSparkles(
      [
        [220, 420, 9],
        [282, 404, 7],
        [304, 452, 10],
        [190, 464, 7],
      ],
      '#FFFBE0',
    ),
  ]);
}

function drawHourglassFrame(): Layer {
  const plates = traceRect(104, 104, 292, 28, 12) + traceRect(104, 514, 292, 30, 12);
  const posts = [122, 378]
    .map(
      (x) =>
        traceRect(x - 6, 128, 12, 390) +
        traceEllipse(x, 322, 13, 20) +
        traceCircle(x, 150, 11) +
        traceCircle(x, 496, 11),
    )
    .join('');
  return [
    strokePath(GLASS, '#F0FFFA', 4),
    strokePath('M168 152Q166 204 192 240M170 474Q174 430 200 400', '#FFFFFF8C', 7),
    fillPath(posts, createGradient(['#8A4A22', '#E8A24E', '#8A4A22'])),
    drawRimLitShape({
      pathData: plates,
      fill: createGradient(['#7A3E1E', '#C97C36', '#7A3E1E'], [0, 0], [1, 0]),
      rimColor: '#FFD98A',
      shadowOffset: [0, 3],
    }),
  ];
}

function drawVine(): Layer {
  const stems =
    'M410 560C420 500 350 480 376 430S410 380 378 340S380 270 412 236M90 560C80 510 146 490 122 440Q108 410 88 396';
  const leaves =
    traceLeaf([400, 514], 62, -24) +
    traceLeaf([386, 412], 66, -14) +
    traceLeaf([370, 320], 50, -140) +
    traceLeaf([388, 266], 56, 4) +
    traceLeaf([100, 516], 60, -160) +
    traceLeaf([120, 440], 58, 176);
  const blossomCenters: Point[] = [
    [416, 228],
    [84, 388],
  ];
  const petals = blossomCenters
    .map((center) =>
      traceRepeated(5, (index) => traceCircle(...getPolarPoint(center, 14, index * 72), 11)),
    )
    .join('');
  return [
    strokePath(stems, '#8FDC5E', 6),
    fillPath(leaves, createGradient(['#D2F77A', '#55BE4E'])),
    fillPath(petals, '#FFD3E4'),
    fillPath(blossomCenters.map((center) => traceCircle(...center, 7)).join(''), '#F59E0B'),
  ];
}

export default function drawHourOfLightGained(): CardArt {
  return {
    background: [
      drawSky('#0C4A52', '#1C8A66', '#0E4A3C'),
      drawGlow({ x: 250, y: 260, radius: 340, color: '#E4F77A', opacity: 0.9 }),
      drawDots({
        seed: 5,
        count: 22,
        bounds: [0, 40, 500, 460],
        maxRadius: 26,
        color: '#F2FFC21F',
      }),
      drawGrassBlades(
        { seed: 3, count: 50, bounds: [-10, 570, 520, 20], height: 190 },
        '#14705699',
      ),
      fillPath('M0 570Q250 504 500 570V700H0Z', createGradient(['#4FA84A', [0.5, '#0C3E34']])),
    ],
    subject: [drawGlassContents(), drawHourglassFrame(), drawVine()],
    foreground: drawGrassBlades(
      { seed: 9, count: 70, bounds: [0, 580, 500, 30], height: 60 },
      '#11523C',
    ),
  };
}
