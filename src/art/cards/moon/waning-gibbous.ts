import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceCircles,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawEyes } from '@/art/layers/eyes';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const SKIN_COLOR = '#B9744A';

function drawScooter(): Layer {
  const frame = 'M-62-22H52L82-62M94-20L68-186h-22';
  return [
    fillPath(
      traceCircles([
        [-66, -18, 14],
        [94, -18, 14],
      ]),
      '#FFFFFF',
      { stroke: '#252A55', strokeWidth: 10 },
    ),
    strokePath(frame, '#F0403A', 11),
  ];
}

function drawSchoolchild(): Layer {
  const pushingLeg = 'M-24-132L-62-88-118-76';
  const standingLeg = 'M-16-132L18-92 2-46';
  const shoes = 'M-12-48H14Q36-42 36-28H-12ZM-116-92L-112-66Q-112-46-126-42L-136-88Z';
  const jacket = 'M-6-216Q16-226 32-206L8-124Q-20-114-44-132Q-34-180-6-216Z';
  const arm = 'M10-200L26-172 54-184';
  const plait = traceTaperedCurve(
    [
      [10, -246],
      [-20, -226],
      [-34, -262],
      [-62, -244],
    ],
    20,
    5,
  );
  const helmet = 'M-4-244C-12-296 56-302 60-262L68-258Q30-264-4-244Z';
  const vents = 'M12-270l6-8M28-272l4-10M44-272v-6';
  const smile = 'M38-231q7 4 13-2';
  return [
    strokePath(pushingLeg, '#1F2F6E', 23),
    strokePath(standingLeg, '#2F4AA0', 24),
    fillPath(shoes, '#FFFFFF'),
    transformLayer({ x: -44, y: -190, rotationDeg: 24 }, [
      drawRimLitShape({
        pathData: traceRect(-28, -36, 54, 72, 14),
        fill: createGradient(['#B8246B', '#F0508F'], [0, 0], [1, 0]),
        rimColor: '#FFC2DB',
        shadowOffset: [-2, 3],
      }),
      fillPath(traceRect(-34, -2, 26, 30, 6), '#2FD0C0'),
    ]),
    drawRimLitShape({
      pathData: jacket,
      fill: createGradient(['#FFD23D', '#F5931E']),
      rimColor: '#FFF6C2',
      shadowOffset: [-3, 2],
    }),
    fillPath(plait, '#2E1A20'),
    strokePath(arm, '#F08A1A', 18),
    fillPath(
      traceCircles([
        [30, -246, 28],
        [58, -243, 5],
        [58, -186, 10],
      ]),
      SKIN_COLOR,
    ),
    fillPath(helmet, createGradient(['#4FE6D1', '#0F9A9E'])),
    strokePath(vents, '#0B6670', 4),
    drawEyes([[45, -249, 4]]),
    strokePath(smile, '#5A2420', 2.4),
  ];
}

function drawSchool(): Layer {
  const roofs = 'M362 452l16-28H500v28ZM416 392l24-32 24 32Z';
  const windows = traceMarkGrid(
    { origin: [382, 464], step: [30, 0], columnCount: 4 },
    'h16v26h-16Z',
  );
  const clockHands = 'M440 401v8l-6 3';
  return [
    fillRect(370, 450, 130, 66, '#FFE9C7'),
    fillPath(roofs, '#DB6A54'),
    fillRect(422, 392, 36, 44, '#FFE9C7'),
    fillPath(windows + traceCircle(440, 409, 12), '#8FC4E6'),
    strokePath(clockHands, '#252A55', 2),
  ];
}

export default function drawWaningGibbous(): CardArt {
  const speedLines = 'M20 400h64M44 424h56M10 448h44';
  return {
    background: [
      drawSky('#1F6FD6', [0.4, '#62B8F5'], [0.7, '#E0F5FA']),
      fillPath(traceCloud(80, 330, 170) + traceCloud(470, 320, 110), '#FFFFFFCC'),
      drawHills({ seed: 4, y: 490, height: 60, fill: '#A8DBB0' }),
      drawSchool(),
      drawBillows({ seed: 5, from: [0, 514], to: [500, 520], radius: 26 }, '#6FC763', '#23804F'),
      fillRect(0, 528, 500, 172, createGradient(['#F0D9B8', '#8A7488'])),
      fillEllipse(210, 560, 140, 9, '#4A3A6650'),
      strokePath(speedLines, '#FFFFFF', 4),
    ],
    subject: [
      drawMoon({
        x: 364,
        y: 168,
        radius: 92,
        phaseDeg: 232,
        rotationDeg: 14,
        highlightColor: '#FFFFFF',
        limbColor: '#E3F0FC',
        mariaColor: '#4F8FD6',
        shadowColor: '#4A9CE8',
      }),
      transformLayer({ x: 208, y: 558, scale: 1.06 }, [drawScooter(), drawSchoolchild()]),
    ],
  };
}
