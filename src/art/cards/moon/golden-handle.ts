import {
  clipLayer,
  createAbsoluteGradient,
  createGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceEllipse,
  tracePolygon,
  transformLayer,
  type Circle,
  type Color,
  type Layer,
  type Paint,
  type Point,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const LUNAR_DISC: Circle = [420, 520, 470];
const SUNLIT_SIDE =
  'M410 40Q346 110 322 176l-16 14 12 20Q292 280 288 350l-10 24 6 30-22 26 6 30Q236 570 240 700H500V40Z';
const WRINKLE_RIDGES =
  'M356 230q-26 50-12 90t-20 84M410 300q-20 40-4 76t-26 70M330 500q-24 30-14 80';
const BAY_CENTER: Point = [272, 330];
const JURA_PEAK_COUNT = 15;
/** In units of the peak's height, relative to the center of its base. */
const PEAK_OUTLINE: Point[] = [
  [-1, 0.1],
  [-0.5, -0.5],
  [-0.34, -0.44],
  [0, -1],
  [0.3, -0.56],
  [0.46, -0.6],
  [0.95, 0.1],
  [0, 0.3],
];
const SUNLIT_FACE: Point[] = [
  [0, -1],
  [0.3, -0.56],
  [0.46, -0.6],
  [0.95, 0.1],
  [0.4, -0.05],
  [0.2, 0.22],
  [-0.2, -0.15],
  [-0.04, -0.4],
  [-0.14, -0.6],
];
const SUNLIT_CRATERS: Circle[] = [
  [438, 164, 40],
  [400, 96, 13],
  [446, 400, 22],
  [400, 506, 30],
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
    const [x, y] = getPolarPoint(
      BAY_CENTER,
      distance + getRandom(-9, 9),
      304 - index * 16.5 + getRandom(-5, 5),
    );
    return [x, y, maxHeight * getRandom(0.55, 1)];
  });
}

/** The Sun is to the right, so the faces to the right of each crest are lit. */
function drawPeaks(peaks: Circle[], sunlitColor: Color, shadowColor: Color): Layer {
  const traceFaces = (vertices: Point[]): string =>
    peaks
      .map(([x, y, height]) =>
        tracePolygon(
          ...vertices.map(([offsetX, offsetY]): Point => [
            x + offsetX * height,
            y + offsetY * height,
          ]),
        ),
      )
      .join('');
  const blendIntoDaylight = (color: Color, daylightColor: Color): Paint =>
    createGradient(
      [
        [0.55, color],
        [1, daylightColor],
      ],
      [0, 0],
      [1, 0],
    );
  return [
    fillPath(traceFaces(PEAK_OUTLINE), blendIntoDaylight(shadowColor, '#57516B')),
    fillPath(traceFaces(SUNLIT_FACE), blendIntoDaylight(sunlitColor, '#F5EBD3')),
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
    drawCraters(UNLIT_CRATERS, '#2B2B57', '#0E0E24'),
    drawDots({ seed: 8, count: 50, bounds: [0, 120, 300, 500], color: '#2B2B57' }),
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
      strokePath(
        traceArc(BAY_CENTER, 130, 80, 296),
        createGradient(
          [
            [0.5, '#8A4A22'],
            [1, '#6F6879'],
          ],
          [0, 0],
          [1, 0],
        ),
        36,
      ),
      drawPeaks(generatePeaks(1, 146, 44), '#F0A033', '#4F2A24'),
      drawPeaks(generatePeaks(2, 130, 52), '#FFD15C', '#7A401F'),
      drawPeaks(generatePeaks(3, 112, 26), '#FFF1B8', '#A86424'),
    ],
  };
}
