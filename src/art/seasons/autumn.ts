import {
  createAbsoluteGradient,
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircles,
  traceEllipse,
  tracePolygon,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '../drawing';
import { getBezierPoint, traceTaperedCurve } from '../layers/bezierCurves';
import { drawBillows } from '../layers/billows';
import { drawCloudStreaks, drawFogBand } from '../layers/clouds';
import { drawDistantBirds } from '../layers/distantBirds';
import { drawExplorerChild } from '../layers/explorerChild';
import { drawGrassBlades, drawScatteredLeaves, traceLeaf } from '../layers/plants';
import { drawSun } from '../layers/sky';
import { drawHills } from '../layers/terrain';
import { drawToadstool } from '../layers/toadstool';
import { drawPageSky, PAGE_WIDTH } from './pageCanvas';

const OUTLINES = {
  hill: 'M-10 216Q110 196 260 210T510 196V300H-10Z',
  roots: 'M418 228Q431 222 429 200H453Q455 222 470 228Z',
  kiteString: 'M246 164Q170 140 122 58',
  hedgehogFace: 'M-12-24L0-1H-14Q-30-1-36-8Q-24-18-12-24ZM-12-2h7v6h-10ZM22-2h7v6H19Z',
};

const KITE_TAIL: Point[] = [
  [106, 98],
  [92, 146],
  [52, 76],
  [16, 122],
];
const BOW_COUNT = 4;
const SPINE_POINT_COUNT = 27;

function drawKite(): Layer {
  const bows = traceRepeated(BOW_COUNT, (index) => {
    const knot = getBezierPoint(KITE_TAIL, (index + 1) / BOW_COUNT);
    return traceLeaf(knot, 9, 80) + traceLeaf(knot, 9, 260);
  });
  return [
    fillPath(traceTaperedCurve(KITE_TAIL, 1.8, 1.4), '#FFF7E6'),
    fillPath(bows, '#0E9F9A'),
    transformLayer({ x: 122, y: 54, rotationDeg: 20 }, [
      fillPath('M0-32L29 0L0 48L-29 0Z', '#FFF7E6'),
      fillPath('M0-32L29 0H0ZM0 48L-29 0H0Z', createGradient(['#2DD4BF', '#0B7F8C'])),
      fillPath('M0 0H29L0 48Z', '#FDD23C'),
      strokePath('M0-32V48M-29 0H29', '#5A2A2A', 1.4),
    ]),
    strokePath(OUTLINES.kiteString, '#FFFFFF', 1.2),
  ];
}

function drawMaple(): Layer {
  const wood =
    OUTLINES.roots +
    traceTaperedCurve(
      [
        [444, 218],
        [434, 180],
        [452, 140],
        [432, 70],
      ],
      26,
      8,
    ) +
    traceTaperedCurve(
      [
        [442, 164],
        [420, 132],
        [384, 128],
        [362, 90],
      ],
      12,
      3,
    ) +
    traceTaperedCurve(
      [
        [444, 148],
        [464, 126],
        [484, 120],
        [496, 92],
      ],
      10,
      3,
    );
  return [
    drawBillows({ seed: 3, from: [350, 88], to: [510, 96], radius: 28 }, '#D63F24', '#96201F'),
    fillPath(wood, createGradient(['#7A3E2A', '#35161C'], [0, 0], [1, 0])),
    drawBillows({ seed: 12, from: [358, 58], to: [510, 62], radius: 33 }, '#FB9A2E', '#DE4A20'),
    drawBillows({ seed: 6, from: [394, 26], to: [506, 22], radius: 29 }, '#FFD54F', '#F7902A'),
    drawScatteredLeaves({ seed: 4, count: 34, bounds: [350, 30, 150, 66] }, 11, '#FFD966'),
    drawScatteredLeaves({ seed: 9, count: 22, bounds: [366, 14, 134, 70] }, 10, '#C9341F'),
  ];
}

function traceSpines(radius: number): string {
  const points = Array.from({ length: SPINE_POINT_COUNT }, (_, index) =>
    getPolarPoint([6, -1], radius - (index % 2) * 7, 222 + (index * 138) / (SPINE_POINT_COUNT - 1)),
  );
  return tracePolygon([-8, -1], ...points);
}

function drawHedgehog(): Layer {
  return transformLayer({ x: 366, y: 232 }, [
    fillPath(OUTLINES.hedgehogFace, '#FBDDB0'),
    fillPath(traceSpines(36), '#4A2420'),
    fillPath(traceSpines(25), '#7F4A34'),
    fillPath(
      traceCircles([
        [-36, -8, 2.8],
        [-22, -12, 1.8],
      ]),
      '#2A1730',
    ),
  ]);
}

export function drawAutumn(): Layer {
  return [
    drawPageSky('#5B4BA8', [0.22, '#DB7793'], [0.42, '#FFB26B'], [0.56, '#FFE6A6']),
    drawSun({ x: 176, y: 146, radius: 26 }),
    drawCloudStreaks(
      [
        [250, 96, 62],
        [34, 62, 52],
      ],
      '#FFE0C299',
    ),
    drawDistantBirds(
      [
        [214, 42, 8],
        [234, 30, 7],
        [236, 54, 7],
        [254, 20, 6],
        [258, 64, 6],
        [274, 12, 5],
      ],
      '#40245A',
    ),
    drawHills({ seed: 6, y: 172, height: 34, fill: '#D9868A' }),
    drawBillows({ seed: 7, from: [-6, 182], to: [506, 180], radius: 13 }, '#F2A04E', '#D9694A'),
    drawFogBand(192, 34, '#FFE2B3B3'),
    fillRect(0, 204, PAGE_WIDTH, 16, '#A1352B'),
    drawBillows({ seed: 15, from: [-6, 204], to: [506, 202], radius: 17 }, '#DB5A2C', '#8F2A2A'),
    fillPath(OUTLINES.hill, createAbsoluteGradient(['#F7C04A', '#A8501E'], [0, 200], [0, 264])),
    drawGrassBlades(
      { seed: 2, count: 70, bounds: [0, 222, PAGE_WIDTH, 36], height: 14, slant: -0.4 },
      '#A35A1C',
    ),
    fillPath(
      traceEllipse(290, 237, 32, 4) + traceEllipse(376, 236, 42, 4) + traceEllipse(464, 226, 40, 5),
      '#5A200F4D',
    ),
    drawMaple(),
    drawKite(),
    drawExplorerChild({
      x: 274,
      y: 238,
      scale: 0.5,
      isMirrored: true,
      coatColor: '#0E9F9A',
      hatColor: '#E0342F',
      rightArm: [
        [38, -126],
        [56, -148],
      ],
    }),
    drawHedgehog(),
    drawToadstool({ x: 52, y: 238, scale: 0.56 }),
    drawToadstool({ x: 86, y: 240, scale: 0.35 }),
    drawScatteredLeaves({ seed: 21, count: 9, bounds: [290, 30, 56, 130] }, 13, '#C9341F'),
    drawScatteredLeaves({ seed: 25, count: 26, bounds: [110, 226, 390, 26] }, 11, '#E8541F'),
  ];
}
