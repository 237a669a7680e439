import {
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceRepeated,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint, getBezierPoint } from '@/art/layers/bezierCurves';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const FOREWING = 'M6-14C40-84 120-134 186-128C204-118 190-84 174-58Q160-20 144-2L8 4Z';
const HINDWING = 'M6 0L136-4C160 30 146 84 104 112C66 134 30 110 16 70Z';
const WING_CELLS = {
  forewingDiscal: 'M20-20Q56-72 106-90L110-68L86-48Z',
  forewingOuter:
    'M116-70L158-74L152-58L96-49ZM88-43L150-52L142-35L58-29ZM50-25L140-29L131-12L20-7Z',
  hindwingDiscal: 'M18 12Q62 14 80 42L68 56Q36 44 18 12Z',
  hindwingOuter:
    'M36 6L126 6L131 24L82 32Q64 12 36 6ZM86 38L132 30Q133 46 127 58L88 46ZM84 50L124 64Q118 78 108 85L75 60ZM69 63L102 90Q90 99 78 100L58 60ZM52 57L71 101Q56 100 46 90L36 44ZM30 38L39 82Q22 60 17 22Z',
  apex: 'M122-98L146-108L148-98L126-88ZM128-82L160-92L160-82L130-76Z',
};
const FOREWING_MARGIN: Point[] = [
  [172, -120],
  [196, -116],
  [166, -66],
  [143, -12],
];
const HINDWING_MARGIN: Point[] = [
  [138, 12],
  [156, 70],
  [84, 146],
  [38, 96],
];

function drawMonarch(): Layer {
  const marginSpots = [FOREWING_MARGIN, HINDWING_MARGIN]
    .map((margin) =>
      traceRepeated(12, (index) =>
        traceCircle(...getBezierPoint(margin, index / 11), index % 2 === 0 ? 3.2 : 2.2),
      ),
    )
    .join('');
  const wings = [
    fillPath(HINDWING + FOREWING, '#1E1220', { stroke: '#FFE2A8', strokeWidth: 1.2 }),
    fillPath(
      Object.values(WING_CELLS).join(''),
      createRadialGradient(['#E8480E', '#FB8A14', '#FFC23C'], [0, 0.5], 1),
    ),
    fillPath(
      marginSpots +
        traceCircles([
          [158, -110, 4.5],
          [168, -100, 3.5],
          [112, -100, 3],
        ]),
      '#FFF8EC',
    ),
    strokePath('M3-38Q12-70 32-84l4-1', '#1E1220', 3),
  ];
  return transformLayer({ x: 250, y: 350, rotationDeg: -18, scale: 1.1 }, [
    wings,
    transformLayer({ isMirrored: true }, wings),
    fillPath(
      traceCircle(0, -32, 11) + traceEllipse(0, -4, 13, 26) + traceEllipse(0, 44, 8, 40),
      createGradient(['#4A3040', '#140C18'], [0, 0], [1, 0]),
    ),
    fillPath(
      traceMarkGrid(
        { origin: [-7, -34], step: [10, 14], columnCount: 2, rowCount: 3 },
        'a2 2 0 1 1 0 0.1Z',
      ),
      '#FFF8EC',
    ),
  ]);
}

function drawSwarm(seed: number, count: number, wingLength: number, color: Color): Layer {
  const route: Point[] = [
    [520, 40],
    [-160, 90],
    [640, 420],
    [20, 540],
  ];
  const getRandom = createRandomGenerator(seed);
  const butterflies = traceRepeated(count, (index) => {
    const center = getBezierOffsetPoint(route, index / count, getRandom(-130, 130));
    const headingDeg = getRandom(-140, -60);
    return [-125, -55, 55, 125]
      .map((offsetDeg) =>
        traceLeaf(
          center,
          wingLength * (Math.abs(offsetDeg) > 90 ? 0.7 : 1),
          headingDeg + offsetDeg,
          wingLength * 0.62,
        ),
      )
      .join('');
  });
  return fillPath(butterflies, color, { stroke: '#3A1A20', strokeWidth: wingLength * 0.09 });
}

export default function drawMonarchMigration(): CardArt {
  return {
    background: [
      drawSky('#0E7CB8', '#5CCBDC', '#F5F5C8', '#F5F5C8'),
      drawGlow({ x: 250, y: 330, radius: 300, color: '#FFFBDC', opacity: 0.95 }),
      drawRidge({ seed: 5, y: 540, height: 90, peakCount: 2, fill: '#7CB8B0' }),
      drawPines({ seed: 3, fromX: -10, toX: 510, y: 610, height: 130, count: 12, fill: '#2C7C6C' }),
      drawHills({ seed: 2, y: 600, height: 30, fill: '#17503F' }),
      fillPath(tracePine(20, 680, 270) + tracePine(480, 680, 250), '#0F3E38'),
      drawSwarm(2, 44, 8, '#FBA53C'),
      drawSwarm(7, 18, 21, '#FB8A14'),
    ],
    subject: drawMonarch(),
  };
}
