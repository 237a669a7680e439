import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlobe, projectPoint, traceParallel, type GlobeView } from '@/art/layers/globe';
import { drawMapPin } from '@/art/layers/mapPin';
import { traceArrowTip } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const VIEW: GlobeView = { x: 0, y: 0, radius: 150, center: [12, 20] };
const BRASS = createGradient(['#FFF0B3', '#F2B33D', '#96561A'], [0, 0], [1, 0]);

function drawSpinningTop(): Layer {
  const tip = fillPath('M-62 130Q-14 170 0 222Q14 170 62 130Z', BRASS);
  const handle = fillPath(
    'M-30-140Q-9-150-8-198H8Q9-150 30-140Q0-128-30-140Z' + traceCircle(0, -206, 17),
    BRASS,
  );
  const dailyPath = strokePath(traceParallel(VIEW, 46), '#FFFFFF', 3.5, { dashPattern: [1, 9] });
  const [pinX, pinY] = projectPoint(VIEW, [2, 46]);
  return [
    tip,
    drawGlobe({
      ...VIEW,
      landStops: ['#F1FAF5', '#6FD58A', '#F1D382', '#3DB872', '#2A9468', '#2A9468'],
      overlay: dailyPath,
    }),
    handle,
    drawMapPin({ x: pinX, y: pinY, scale: 0.85 }),
  ];
}

function drawMotionTrails(): Layer {
  const mainTrail = fillPath(
    'M-204 0C-214 84 130 96 196 28L202 40C130 122-226 92-204 0Z',
    createGradient(['#FDBA7466', '#FFD79A'], [0, 0], [1, 0]),
  );
  const thinTrails = strokePath(
    'M-160-44Q-206-28-204 0M-186 70Q-150 112-60 122M164-42Q214-24 216 0M-176-84Q-160-100-132-104M110 122Q160 110 184 88',
    '#FFE7C299',
    3,
  );
  return [thinTrails, mainTrail, fillPath(traceArrowTip([200, 32], 22, -42), '#FFD79A')];
}

export default function drawSpinSpeed(): CardArt {
  const floor = fillEllipse(250, 660, 460, 160, createGradient(['#5A3CB0', [0.5, '#161048']]));
  const spinRings = strokePath(
    traceEllipse(196, 538, 46, 9) +
      traceEllipse(200, 542, 104, 21) +
      traceEllipse(206, 548, 170, 34),
    '#C4B5FD59',
    2,
  );

  return {
    background: [
      drawSky('#070D33', '#16307C', '#7A3FA8'),
      drawGlow({ x: 250, y: 330, radius: 310, color: '#38BDF8', opacity: 0.45 }),
      drawStars({ seed: 11, count: 80 }),
      floor,
      spinRings,
      drawGlow({ x: 196, y: 538, radius: 90, radiusY: 20, color: '#FFE7A3', opacity: 0.9 }),
    ],
    subject: transformLayer({ x: 254, y: 322, rotationDeg: 15 }, [
      drawSpinningTop(),
      drawMotionTrails(),
    ]),
    foreground: drawSparkles(
      [
        [74, 140, 12],
        [432, 170, 8],
        [168, 522, 9],
        [226, 524, 6],
      ],
      '#FFF3C4',
    ),
  };
}
