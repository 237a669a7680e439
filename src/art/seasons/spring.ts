import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  tracePolygon,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '../drawing';
import { traceTaperedCurve } from '../layers/bezierCurves';
import { drawBillows } from '../layers/billows';
import { traceCloud } from '../layers/clouds';
import { drawDistantBirds } from '../layers/distantBirds';
import { drawExplorerChild } from '../layers/explorerChild';
import { drawDots } from '../layers/particles';
import { drawGrassBlades, drawScatteredLeaves, traceBlossoms, traceLeaf } from '../layers/plants';
import { drawSun } from '../layers/sky';
import { drawHills } from '../layers/terrain';
import { drawPageSky, PAGE_HEIGHT } from './pageCanvas';

const HORIZON_Y = 174;
const TULIP_COLORS: Color[] = ['#F43F5E', '#FDD23C', '#C56BF0', '#FF9EC4'];
const TULIP_ROWS_PER_COLOR = 4;
const RED_TULIPS: Point[] = [
  [356, 240],
  [426, 232],
  [482, 222],
];
const WHITE_TULIPS: Point[] = [
  [320, 246],
  [396, 242],
  [454, 238],
];

const OUTLINES = {
  meadow: 'M-10 190Q110 176 200 210T330 300H-10Z',
  roots: 'M44 228Q58 222 60 200H82Q80 222 94 228Z',
  tulip: 'q-12 0-10-21l6 6l4-8l4 8l6-6q2 21-10 21Z',
  millTower: 'M-24 0L-13-66H13L24 0Z',
  millCapAndDoor:
    'M-17-64Q-15-88 0-88T17-64ZM-6 0v-12a6 6 0 0 1 12 0V0ZM-29-24h58v4h-58ZM-3-36v-7a3 3 0 0 1 6 0v7Z',
  sailFrame: 'M0 0V-66H14V-16H0M0-28H14M0-41H14M0-54H14M7-16V-66',
  butterflyWings:
    'M0 0C-4-20-22-18-17-5C-16-1-10 1-8 1C-18 8-8 18 0 3C8 18 18 8 8 1C10 1 16-1 17-5C22-18 4-20 0 0Z',
  butterflyBody: 'M0 7V-5M0-5L-3-12M0-5L3-12',
};

/** Rows of tulips that converge on the windmill. */
function drawTulipField(): Layer {
  const getFarPoint = (row: number): Point => [130 + row * 25, HORIZON_Y];
  const getNearPoint = (row: number): Point => [-560 + row * 96, PAGE_HEIGHT];
  const rows = TULIP_COLORS.map((color, colorIndex) => {
    const outlines = traceRepeated(TULIP_ROWS_PER_COLOR, (index) => {
      const row = index * TULIP_COLORS.length + colorIndex;
      return tracePolygon(
        getFarPoint(row),
        getFarPoint(row + 0.8),
        getNearPoint(row + 0.8),
        getNearPoint(row),
      );
    });
    return fillPath(outlines, color);
  });
  const field = traceRect(0, HORIZON_Y, 500, PAGE_HEIGHT - HORIZON_Y);
  return [
    fillPath(field, '#2F9B55'),
    rows,
    drawDots({
      seed: 3,
      count: 150,
      bounds: [170, 184, 330, 76],
      maxRadius: 1.8,
      color: '#FFFFFF66',
    }),
    fillPath(field, createGradient(['#FFF8DCA6', [0.35, '#FFF8DC00']])),
  ];
}

/** The nearest tulips, which give the rows behind them their scale. */
function drawTulips(): Layer {
  const traceHeads = (points: Point[]): string =>
    points.map(([x, y]) => `M${x} ${y}${OUTLINES.tulip}`).join('');
  const greenery = [...RED_TULIPS, ...WHITE_TULIPS].map(
    ([x, y]) =>
      traceRect(x - 1.2, y - 1, 2.4, 60) +
      traceLeaf([x, y + 38], 36, 246, 9) +
      traceLeaf([x, y + 38], 32, 298, 9),
  );
  return [
    fillPath(greenery.join(''), '#17703F'),
    fillPath(traceHeads(RED_TULIPS), createGradient(['#F0264B', '#B3123A'])),
    fillPath(traceHeads(WHITE_TULIPS), createGradient(['#FFFFFF', '#FFE9B0'])),
  ];
}

function drawWindmill(): Layer {
  const sails = [24, 114, 204, 294].map((rotationDeg) =>
    transformLayer({ y: -72, rotationDeg }, [
      fillPath(traceRect(0, -66, 14, 50), '#FFFDF5'),
      strokePath(OUTLINES.sailFrame, '#7A4632', 1.5),
    ]),
  );
  return transformLayer({ x: 384, y: HORIZON_Y + 3 }, [
    fillPath(OUTLINES.millTower, createGradient(['#B8403C', '#F2795C'], [0, 0], [1, 0])),
    fillPath(OUTLINES.millCapAndDoor, '#3F3356'),
    sails,
    fillCircle(0, -72, 4.5, '#FDD23C'),
  ]);
}

function drawCherryTree(): Layer {
  const wood =
    OUTLINES.roots +
    traceTaperedCurve(
      [
        [68, 218],
        [80, 180],
        [58, 140],
        [84, 50],
      ],
      24,
      7,
    ) +
    traceTaperedCurve(
      [
        [72, 160],
        [96, 126],
        [140, 122],
        [170, 84],
      ],
      12,
      3,
    ) +
    traceTaperedCurve(
      [
        [70, 146],
        [48, 122],
        [24, 116],
        [10, 88],
      ],
      10,
      3,
    );
  const traceFlowers = (seed: number, scale: number): string =>
    traceScattered({ seed, count: 30, bounds: [0, 18, 176, 84] }, (x, y, getRandom) =>
      traceBlossoms([[x, y, getRandom(3.5, 6.5)]], 5, scale),
    );
  return [
    fillPath(traceEllipse(52, 226, 62, 8), '#14683F59'),
    drawBillows({ seed: 5, from: [-6, 92], to: [186, 84], radius: 28 }, '#F28DB8', '#D95A98'),
    fillPath(wood, createGradient(['#452638', '#80504A'], [0, 0], [1, 0])),
    drawBillows({ seed: 8, from: [-6, 62], to: [174, 56], radius: 34 }, '#FFC4DC', '#F287B5'),
    drawBillows({ seed: 2, from: [0, 26], to: [130, 28], radius: 30 }, '#FFE8F1', '#FBAFCF'),
    fillPath(traceFlowers(7, 1), '#FFFFFF'),
    fillPath(traceFlowers(7, 0.34), '#E8488A'),
  ];
}

function drawButterfly([x, y]: Point, scale: number, color: Color): Layer {
  return transformLayer({ x, y, scale, rotationDeg: 24 }, [
    fillPath(OUTLINES.butterflyWings, color, { stroke: '#FFFFFF', strokeWidth: 1.2 }),
    strokePath(OUTLINES.butterflyBody, '#3F3356', 2),
  ]);
}

function drawMeadow(): Layer {
  const daisyArea = { seed: 14, count: 20, bounds: [4, 214, 220, 34] } as const;
  return [
    fillPath(OUTLINES.meadow, createGradient(['#9BDD5F', [0.6, '#2C9550']])),
    drawGrassBlades({ seed: 6, count: 60, bounds: [0, 222, 232, 40], height: 15 }, '#23834A'),
    fillPath(
      traceScattered(daisyArea, (x, y) => traceBlossoms([[x, y, 4.4]], 7)),
      '#FFFFFF',
    ),
    fillPath(
      traceScattered(daisyArea, (x, y) => traceCircle(x, y, 1.5)),
      '#FBBF24',
    ),
  ];
}

export function drawSpring(): Layer {
  return [
    drawPageSky('#2C9BEA', [0.34, '#93DAFB'], [0.58, '#F3FBE4']),
    drawSun({ x: 462, y: 36, radius: 19, glowColor: '#FFF6C2' }),
    fillPath(traceCloud(286, 66, 82) + traceCloud(476, 132, 70), '#FFFFFFE6'),
    drawDistantBirds(
      [
        [352, 26, 7],
        [372, 16, 5],
      ],
      '#27508F',
    ),
    drawHills({ seed: 3, y: HORIZON_Y, height: 34, fill: '#A5DDB6' }),
    drawBillows({ seed: 4, from: [300, 173], to: [500, 172], radius: 9 }, '#6CC487', '#47A873'),
    drawTulipField(),
    drawWindmill(),
    drawTulips(),
    drawMeadow(),
    drawCherryTree(),
    fillPath(traceEllipse(170, 235, 26, 4), '#14683F59'),
    drawExplorerChild({
      x: 178,
      y: 236,
      scale: 0.5,
      coatColor: '#2F8BF0',
      hatColor: '#FDD23C',
      skinColor: '#C98A5E',
      rightArm: [
        [38, -126],
        [58, -150],
      ],
    }),
    drawButterfly([228, 140], 0.85, '#FB8A1E'),
    drawButterfly([268, 108], 0.55, '#8B5CF6'),
    drawScatteredLeaves({ seed: 11, count: 16, bounds: [196, 30, 120, 70] }, 8, '#FFD3E4'),
    drawScatteredLeaves({ seed: 17, count: 12, bounds: [6, 126, 146, 70] }, 8, '#F9A3C7'),
  ];
}
