import {
  createGradient,
  createRadialGradient,
  fillPath,
  fillRect,
  strokePath,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Bounds,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSun, traceRays } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const VANISHING_POINT: Point = [250, 470];
const BLOCKS = [
  { innerOffset: 40, outerOffset: 66, top: 316, stops: ['#F58A4A', '#FFB85A'] },
  { innerOffset: 62, outerOffset: 104, top: 250, stops: ['#B8485A', '#F5803E'] },
  { innerOffset: 102, outerOffset: 164, top: 270, stops: ['#702C5C', '#C04E44'] },
  { innerOffset: 162, outerOffset: 256, top: 130, stops: ['#24163E', '#5E2648'] },
];

/** Both sides of the street, from the farthest block to the nearest. */
function drawStreetCanyon(): Layer {
  return BLOCKS.map(({ innerOffset, outerOffset, top, stops }) => {
    const tracePanel = (side: number, [left, upper, width, height]: Bounds): string => {
      const getCorner = (across: number, down: number): Point => {
        const offset = innerOffset + (outerOffset - innerOffset) * across;
        const roofY = top + side * 18 - (offset - innerOffset) * 0.9;
        return [
          VANISHING_POINT[0] + side * offset,
          roofY + (VANISHING_POINT[1] + offset * 0.36 - roofY) * down,
        ];
      };
      return tracePolygon(
        getCorner(left, upper),
        getCorner(left + width, upper),
        getCorner(left + width, upper + height),
        getCorner(left, upper + height),
      );
    };
    const traceWindows = (side: number): string =>
      traceRepeated(36, (index) =>
        tracePanel(side, [
          0.12 + (index % 3) * 0.29,
          0.04 + Math.floor(index / 3) * 0.076,
          0.16,
          0.04,
        ]),
      );
    return [
      fillPath(tracePanel(-1, [0, 0, 1, 1]) + tracePanel(1, [0, 0, 1, 1]), createGradient(stops), {
        stroke: '#FFC46A88',
        strokeWidth: 1.5,
      }),
      fillPath(traceWindows(-1) + traceWindows(1), createGradient(['#FFB86A44', '#FFE08ADD'])),
    ];
  });
}

function drawChryslerBuilding(): Layer {
  const outline =
    'M-30 400V150H-25V122Q-25 104-19 98Q-18 80-12 74Q-10 56-5 50L0 0L5 50Q10 56 12 74Q18 80 19 98Q25 104 25 122V150H30V400Z';
  const crownArches =
    'M-21 130Q0 84 21 130M-16 104Q0 66 16 104M-10 78Q0 50 10 78M-14 156V330M0 140V330M14 156V330';
  return transformLayer({ x: 372, y: 78 }, [
    drawRimLitShape({
      pathData: outline,
      fill: createGradient(['#7A4A8C', '#8A3458']),
      rimColor: '#FFD08A',
      shadowOffset: [5, 0],
    }),
    strokePath(crownArches, '#FFE0A0', 2.4),
  ]);
}

function drawTaxi(): Layer {
  const body = 'M-56-10V-36Q-54-46-44-48L-34-74Q0-80 34-74L44-48Q54-46 56-36V-10Z';
  return transformLayer({ x: 216, y: 572, scale: 0.92 }, [
    fillPath(traceRect(-52, -14, 20, 18, 4) + traceRect(32, -14, 20, 18, 4), '#140C20'),
    drawRimLitShape({
      pathData: body + traceRect(-13, -88, 26, 12, 3),
      fill: createGradient(['#FBBF24', '#C8700E']),
      rimColor: '#FFF6C8',
      shadowOffset: [0, 3],
    }),
    fillPath(
      `M-36-50L-29-69H29L36-50Z${traceRect(-58, -18, 116, 8, 4)}${traceRect(-12, -34, 24, 11)}`,
      '#3A1C38',
    ),
    fillPath(traceRect(-52, -39, 20, 10, 3) + traceRect(32, -39, 20, 10, 3), '#F0282E'),
  ]);
}

export default function drawManhattanhenge(): CardArt {
  const crosswalk = traceRepeated(9, (index) =>
    tracePolygon(
      [128 + index * 28, 520],
      [144 + index * 28, 520],
      [112 + index * 37, 538],
      [90 + index * 37, 538],
    ),
  );
  return {
    background: [
      drawSky([0, '#34307C'], [0.25, '#C0528A'], [0.45, '#FF8E4A'], [0.62, '#FFE07A']),
      fillPath(traceRays([250, 426], 460, 20), createRadialGradient(['#FFF3C488', '#FFF3C400'])),
      drawSun({ x: 250, y: 426, radius: 39 }),
      fillRect(0, 468, 500, 232, createGradient(['#FFC060', [0.25, '#9A4048'], '#1E1230'])),
      drawGlow({ x: 250, y: 500, radius: 70, radiusY: 170, color: '#FFD98A', opacity: 0.9 }),
      fillPath(crosswalk, '#FFE9C088'),
    ],
    subject: [drawChryslerBuilding(), drawStreetCanyon()],
    foreground: [
      drawGlow({ x: 250, y: 426, radius: 150, color: '#FFE9A0', opacity: 0.8 }),
      drawGlow({ x: 250, y: 426, radius: 240, radiusY: 8, color: '#FFFFFF', opacity: 1 }),
      drawPerson({ x: 330, y: 534, height: 52, pose: 'walking', color: '#2A1430' }),
      drawTaxi(),
    ],
  };
}
