import {
  clipLayer,
  createAbsoluteGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceEllipse,
  tracePolygon,
  transformLayer,
  type Circle,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawDots } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

const LUNAR_DISC: Circle = [420, 520, 470];
const SUNLIT_SIDE =
  'M410 40Q346 110 322 176l-16 14 12 20Q292 280 288 350l-10 24 6 30-22 26 6 30Q236 570 240 700H500V40Z';
const WRINKLE_RIDGES =
  'M356 230q-26 50-12 90t-20 84M410 300q-20 40-4 76t-26 70M330 500q-24 30-14 80';
const BAY_CENTER: Point = [262, 330];
const JURA_PEAK_COUNT = 21;
const SUNLIT_CRATERS: Circle[] = [
  [438, 164, 40],
  [368, 140, 13],
  [446, 400, 22],
  [376, 486, 30],
  [460, 280, 10],
  [304, 590, 20],
  [452, 560, 14],
  [372, 356, 7],
];
const UNLIT_CRATERS: Circle[] = [
  [60, 470, 24],
  [160, 540, 34],
  [240, 130, 14],
  [50, 590, 16],
];

/** The peaks of the Montes Jura on the western rim of the Sinus Iridum, from back to front. */
function generatePeaks(seed: number, distance: number, maxHeight: number): Circle[] {
  const getRandom = createRandomGenerator(seed);
  return Array.from({ length: JURA_PEAK_COUNT }, (_, index) => {
    const [x, y] = getPolarPoint(BAY_CENTER, distance + getRandom(-6, 6), 294 - index * 10.6);
    return [x, y, maxHeight * getRandom(0.65, 1)];
  });
}

function drawPeaks(peaks: Circle[], sunlitColor: Color, shadowColor: Color): Layer {
  const traceFaces = (side: number): string =>
    peaks
      .map(([x, y, height]) =>
        tracePolygon(
          [x, y - height],
          [x + side * height * 0.75, y + 2],
          [x - 3, y + height * 0.25],
          [x + 3, y - height * 0.4],
        ),
      )
      .join('');
  return [
    fillPath(traceFaces(-1), shadowColor),
    fillPath(traceFaces(1), sunlitColor, { stroke: shadowColor, strokeWidth: 0.8 }),
  ];
}

function drawCraters(craters: Circle[], wallColor: Color, floorColor: Color): Layer {
  const floors = craters.map(([x, y, radius]) =>
    traceEllipse(x + radius * 0.14, y, radius * 0.84, radius * 0.7),
  );
  return [
    fillPath(
      craters.map(([x, y, radius]) => traceEllipse(x, y, radius, radius * 0.8)).join(''),
      wallColor,
    ),
    fillPath(floors.join(''), floorColor),
  ];
}

function drawLunarSurface(): Layer {
  return clipLayer(traceCircle(...LUNAR_DISC), [
    fillCircle(...LUNAR_DISC, '#14142E'),
    drawCraters(UNLIT_CRATERS, '#23234A', '#0E0E24'),
    fillPath(
      SUNLIT_SIDE,
      createAbsoluteGradient(
        ['#1B1A38', [0.25, '#6F6879'], [0.6, '#BDB2A8'], '#F5EBD3'],
        [276, 330],
        [500, 374],
      ),
    ),
    strokePath(WRINKLE_RIDGES, '#2A274540', 6),
    transformLayer({ x: 4 }, strokePath(WRINKLE_RIDGES, '#FFF3D666', 2.5)),
    drawDots({ seed: 4, count: 60, bounds: [320, 70, 180, 560], color: '#2A274540' }),
    drawCraters(SUNLIT_CRATERS, '#FFF0CC', '#57516B'),
  ]);
}

export default function drawGoldenHandle(): CardArt {
  return {
    background: [
      drawSky('#0B1140', '#25308A'),
      drawStars({ seed: 5, count: 70, bounds: [0, 0, 400, 320] }),
      drawGlow({ x: 420, y: 440, radius: 620, color: '#8FA2FF', opacity: 1 }),
      drawSparkles([[70, 130, 11]]),
      drawLunarSurface(),
      [110, 150, 190, 230, 270].map((angleDeg) => {
        const [x, y] = getPolarPoint(BAY_CENTER, 130, angleDeg);
        return drawGlow({ x, y: y - 10, radius: 100, color: '#FFA928', opacity: 0.5 });
      }),
    ],
    subject: [
      drawPeaks(generatePeaks(1, 152, 32), '#E8962E', '#5C3022'),
      drawPeaks(generatePeaks(2, 130, 42), '#FFCB52', '#94501F'),
      drawPeaks(generatePeaks(3, 110, 24), '#FFF1B8', '#C97F26'),
    ],
  };
}
