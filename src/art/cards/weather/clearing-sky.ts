import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  interpolatePoint,
  strokePath,
  traceArc,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawRain } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun, traceRays } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawRippleRings, drawWaterHighlights, traceDrip } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawWing(): Layer {
  const flightFeathers = traceRepeated(13, (index) =>
    traceLeaf(
      interpolatePoint([18, -18], [112, -62], index / 12),
      84 + index * 1.2,
      96 - index * 6.4,
      19,
    ),
  );
  const coverts = 'M10-34Q44-38 64-54Q92-84 116-76Q146-66 164-44Q124-42 104-20Q64 18 14 22Z';
  const covertEdges = traceRepeated(10, (index) =>
    traceArc(
      [40 + (index % 5) * 17, -22 - (index % 5) * 9 + Math.floor(index / 5) * 15],
      7,
      10,
      150,
    ),
  );
  const leadingEdge = 'M24-36Q46-40 64-54Q92-84 116-76Q146-66 164-44';
  return [
    fillPath(flightFeathers, createGradient(['#33475E', '#111B2E']), {
      stroke: '#6F86A0',
      strokeWidth: 0.8,
    }),
    fillPath(coverts, createGradient(['#7A6246', '#222B3B'])),
    strokePath(covertEdges, '#D9B77C88', 1.6),
    strokePath(leadingEdge, '#FFE3A0', 2.6),
  ];
}

function drawCormorant(): Layer {
  const tail = 'M-16 60L-44 128Q-24 138-6 130L14 66Z';
  const body =
    'M-2 92C-40 70-42-10-22-46C-10-68-24-92-20-122C-16-150 12-156 32-142L36-124Q14-120 8-110C4-92 22-72 26-44C42 0 38 70-2 92Z';
  const cheek = 'M14-134L30-138L34-124Q18-120 10-114Q6-126 14-134Z';
  const bill = 'M26-143L70-152Q78-150 74-141L69-144L32-124Q20-130 26-143Z';
  const feet = 'M-10 80l-2 26-10 4M12 78l2 28 12 4';
  const breastLight = 'M9-108C6-90 22-72 26-44C36-12 36 30 24 58';
  return transformLayer({ x: 250, y: 346 }, [
    drawWing(),
    transformLayer({ isMirrored: true }, drawWing()),
    fillPath(tail, '#111B2E'),
    strokePath(feet, '#111B2E', 8),
    fillPath(body, createGradient(['#0E1728', '#1B2E44', '#2F5A66'], [0, 0], [1, 0])),
    strokePath(breastLight, '#FFE3A0', 2.2),
    fillPath(cheek, '#FFF7E6'),
    fillPath(bill, '#F7B733'),
    fillCircle(14, -140, 3.2, '#5EEAD4'),
  ]);
}

function drawMooringPost(): Layer {
  const rope = traceRepeated(3, (index) => `M219 ${492 + index * 8}q32 10 64 0`);
  return [
    fillPath(
      traceRect(220, 456, 62, 122, 8),
      createGradient(['#3F2E2E', '#7A5238', '#D9A566'], [0, 0], [1, 0]),
    ),
    strokePath(rope, '#EED9A8', 5),
  ];
}

export default function drawClearingSky(): CardArt {
  const sky = drawSky('#23A6DE', '#9BE3EE', [0.68, '#FFF2C2'], '#FFF2C2');
  const retreatingClouds = [
    drawRain({ seed: 2, count: 50, bounds: [0, 260, 110, 190], color: '#4F648866' }),
    drawBillows({ seed: 4, from: [-14, 246], to: [286, 14], radius: 66 }, '#FFFFFF', '#FFEFC9'),
    drawBillows({ seed: 4, from: [-26, 240], to: [274, 8], radius: 66 }, '#AAB9D4', '#7588AC'),
    drawBillows({ seed: 7, from: [-40, 160], to: [170, -4], radius: 76 }, '#66789F', '#4A5A82'),
    drawBillows({ seed: 9, from: [-30, 70], to: [70, -10], radius: 70 }, '#333F66', '#414F78'),
  ];
  const sea = [
    drawHills({ seed: 3, y: 482, height: 30, fill: '#8CC0C4' }),
    fillRect(0, 480, 500, 220, createGradient(['#8FDAD2', '#16809A', '#0B3B5E'])),
    drawWaterHighlights({ seed: 3, x: 396, y: 486, width: 130, height: 120, color: '#FFF6D0CC' }),
    drawRippleRings([[251, 576, 76]], '#D9FBF588'),
  ];
  const drips = traceScattered({ seed: 5, count: 12, bounds: [70, 410, 360, 60] }, (x, y) =>
    traceDrip(x, y, 3),
  );
  return {
    background: [
      sky,
      fillPath(traceRays([396, 160], 620, 12), '#FFFFFF1F'),
      drawSun({ x: 396, y: 160, radius: 36, glowColor: '#FFFBE6' }),
      retreatingClouds,
      sea,
      fillPath(drips, '#3FA9C9'),
    ],
    subject: [drawMooringPost(), drawCormorant()],
  };
}
