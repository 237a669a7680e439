import {
  createGradient,
  createRandomGenerator,
  fillPath,
  fillRect,
  strokePath,
  traceCurve,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const BAND_COLORS = [
  '#C026D314',
  '#A855F71C',
  '#8B5CF620',
  '#22B8CF20',
  '#2DD4BF28',
  '#34D39933',
  '#4ADE8044',
  '#86EFAC66',
];

function drawCurtain(seed: number, height: number, getBaseY: (x: number) => number): Layer {
  const getRandom = createRandomGenerator(seed);
  const sampleEdge = (rise: number): Point[] =>
    Array.from({ length: 19 }, (_, index) => [index * 30 - 20, getBaseY(index * 30 - 20) - rise]);
  const bands = BAND_COLORS.map((color, index) => {
    const upperEdge = sampleEdge(height * (1 - index / BAND_COLORS.length) ** 1.4).reverse();
    return fillPath(`${traceCurve(...sampleEdge(0), ...upperEdge)}Z`, color);
  });
  const rays = traceRepeated(70, () => {
    const x = getRandom(0, 500);
    const endX = x + getRandom(3, 10);
    return tracePolygon(
      [x, getBaseY(x)],
      [x + (250 - x) * 0.07, getBaseY(x) - height * getRandom(0.4, 1.1)],
      [endX, getBaseY(endX)],
    );
  });
  const lowerEdge = traceCurve(...sampleEdge(0));
  return [
    bands,
    fillPath(rays, '#8CFFC83A'),
    strokePath(lowerEdge, '#86EFAC22', 18),
    strokePath(lowerEdge, '#D1FAE5CC', 4),
  ];
}

function drawPeaks(): Layer {
  const outline =
    'M0 420L40 372L84 420L150 392L196 450L236 410L286 306L310 268L338 262L362 296L398 396L436 346L468 384L500 366V500H0Z';
  const litFaces =
    'M310 268L338 262L324 318L336 346L304 400L310 440L270 500H170L236 410L286 306ZM436 346L430 404L442 430L408 500H366L398 396ZM40 372L34 440L0 480V420Z';
  const gullies =
    'M308 300L292 356L270 390L282 346ZM266 410L244 462L222 480ZM350 320L366 400L352 450L354 390Z';
  return [
    fillPath(outline, createGradient(['#1F4E6B', '#0B2440'])),
    fillPath(litFaces, createGradient(['#E0FFF4', '#6DB5BC', '#1C4B66'])),
    fillPath(gullies, '#2B6A82'),
  ];
}

function drawStiltCabin(): Layer {
  const stilts = traceMarkGrid(
    { origin: [44, 526], step: [32, 0], columnCount: 6 },
    'v58l32-58v58',
  );
  const gableWall = 'M142 526V462L184 416L226 462V526Z';
  const snowRoof = 'M40 468L80 412Q130 402 186 408L238 464L230 469L184 422L142 470Z';
  const windows =
    traceRect(68, 482, 20, 24) +
    traceRect(104, 482, 20, 24) +
    traceRect(168, 470, 16, 30) +
    traceRect(184, 470, 16, 30);
  return [
    strokePath(stilts, '#071726', 4),
    fillRect(52, 462, 92, 64, '#86202C'),
    fillPath(gableWall, createGradient(['#B92B31', '#E5483C'])),
    strokePath(
      traceMarkGrid({ origin: [62, 466], step: [11, 0], columnCount: 15 }, 'v58'),
      '#4A0F1E44',
      1.5,
    ),
    fillPath(snowRoof, createGradient(['#E6FFF6', '#9AD0D6'])),
    drawGlow({ x: 184, y: 486, radius: 66, color: '#FDBA74' }),
    fillPath(windows, '#FFD45E', { stroke: '#FFF7E6', strokeWidth: 2.5 }),
    fillRect(34, 523, 212, 7, '#BFE6E6'),
  ];
}

export default function drawLofotenAurora(): CardArt {
  const auroraRibbons = 'M50 190Q150 210 250 150T450 120M50 290Q150 310 250 250T450 220';
  return {
    background: [
      drawSky('#050B26', '#08304A', '#11807A', '#11807A'),
      drawStars({ seed: 4, count: 50, bounds: [0, 0, 500, 380] }),
      drawCurtain(1, 150, (x) => 320 - x * 0.1 + 22 * Math.sin(x / 48)),
      drawCurtain(2, 220, (x) => 240 - x * 0.24 + 36 * Math.sin(x / 66 + 0.4)),
      drawPeaks(),
      fillRect(0, 498, 500, 202, createGradient(['#16897F', '#07263C', '#04101F'])),
      drawWaterHighlights({ seed: 3, x: 380, y: 508, width: 190, height: 90, color: '#86EFAC66' }),
      drawWaterHighlights({ seed: 5, x: 184, y: 560, width: 70, height: 70, color: '#FFD45E88' }),
    ],
    subject: drawStiltCabin(),
    silhouette: [
      strokePath(auroraRibbons, '#000000', 56, { dashPattern: [12, 7], lineCap: 'butt' }),
      transformLayer({ x: 70, y: -170, scale: 1.3 }, drawStiltCabin()),
    ],
  };
}
