import {
  fillPath,
  strokePath,
  traceArc,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const TIE_RODS = 'M24 142L98 84L400 142M98 84L250 142M84 142L98 84L112 142';
const HOIST_CABLES = 'M294 172V214M310 172V214';
const HOOK = 'M302 230v10a9 9 0 1 1-9 10';
const CAB = 'M112 174H146L156 196V214H112Z';
const CAB_WINDOW = 'M124 180H142L149 198H124Z';

function drawCrane(): Layer {
  const mast = 'M82 142V700M114 142V700M82 142' + 'l32 24-32 24'.repeat(12);
  const jib = 'M22 142H446L460 166H22ZM26 166' + 'l14-24 14 24'.repeat(15);
  return [
    strokePath(TIE_RODS + HOIST_CABLES, '#FFE2A3', 2.5),
    transformLayer({ x: -2, y: -1 }, strokePath(mast + jib, '#9E4A1C', 6)),
    strokePath(mast + jib, '#FFC233', 4),
    fillPath(traceRect(24, 160, 42, 42, 3), '#8D93B8'),
    fillPath(CAB + traceRect(282, 164, 40, 12, 3) + traceRect(288, 208, 28, 24, 8), '#F0543C'),
    fillPath(CAB_WINDOW, '#FFF6CC'),
    strokePath(HOOK, '#C9D1F0', 5),
    drawGlow({ x: 98, y: 84, radius: 24, color: '#FF5A4F', opacity: 1 }),
  ];
}

function drawBuildingSite(): Layer {
  const girders =
    traceRepeated(3, (index) => `M300 ${566 + index * 46}H500`) +
    traceRepeated(4, (index) => `M${316 + index * 56} ${index === 2 ? 566 : 540}V700`);
  return [
    strokePath(girders, '#120F33', 8, { lineCap: 'butt' }),
    drawPerson({
      x: 440,
      y: 563,
      height: 66,
      pose: 'pointing',
      isMirrored: true,
      color: '#FFC233',
      coatColor: '#FF7A33',
      skinColor: '#E8B08A',
    }),
  ];
}

export default function drawWaxingGibbous(): CardArt {
  return {
    background: [
      drawSky('#1A1A5E', [0.45, '#3A3FA3'], [0.8, '#C77DB5']),
      drawStars({ seed: 6, count: 50, bounds: [0, 0, 500, 250] }),
      drawGlow({ x: 330, y: 376, radius: 250, color: '#FFEFD1', opacity: 0.7 }),
      drawBuildingRow({
        seed: 2,
        y: 700,
        height: 210,
        count: 10,
        roofPitch: 0,
        fill: '#5A4699',
        windowColor: '#E8B8D1',
      }),
      drawBuildingRow({
        seed: 9,
        y: 720,
        height: 150,
        count: 6,
        roofPitch: 0,
        fill: '#271F5C',
        windowColor: '#FFD27A',
      }),
    ],
    subject: [
      drawMoon({ x: 302, y: 376, radius: 120, phaseDeg: 124, shadowColor: '#37348C' }),
      strokePath(traceArc([302, 376], 119, 90, 270), '#FFE2A3', 2.5, { dashPattern: [8, 10] }),
      drawCrane(),
    ],
    foreground: drawBuildingSite(),
  };
}
