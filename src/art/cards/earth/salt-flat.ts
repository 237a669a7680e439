import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawWaterReflection } from '@/art/layers/mirroring';
import { drawSky } from '@/art/layers/sky';
import { drawRippleRings } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const WATERLINE_Y = 430;

function drawFlamingo(transform: Transform): Layer {
  const body = fillPath(
    'M-92-150C-60-206 0-214 30-184C54-190 44-216 28-240C6-276 22-312 52-310Q76-308 78-286L64-278C50-298 32-284 44-256C70-212 76-172 34-152C0-124-44-132-92-150Z',
    createGradient(['#FF9AB0', '#F0457A']),
  );
  const wing = fillPath(
    'M14-176C-10-204-60-192-100-140Q-70-146-60-142Q-10-136 14-176Z',
    createGradient(['#B81F5A', '#FF7FA0', '#FFC9D0'], [0, 0], [1, 0]),
  );
  return transformLayer(transform, [
    strokePath('M-12-140L-8-72L-12 0M-22-138L-62-90L-4-84l6 12', '#D9366B', 5),
    body,
    wing,
    fillPath(
      'M74-296Q98-282 88-250Q80-272 63-278Z',
      createGradient([
        [0.35, '#FFE9B8'],
        [0.5, '#24142E'],
      ]),
    ),
    fillCircle(60, -296, 2.8, '#24142E'),
  ]);
}

export default function drawSaltFlat(): CardArt {
  const flamingo = drawFlamingo({ x: 240, y: WATERLINE_Y, scale: 1.08 });
  const distantFlamingo = drawFlamingo({ x: 410, y: 396, scale: 0.3, isMirrored: true });
  const skyline = [
    fillPath(
      traceCloud(80, 280, 190) + traceCloud(430, 220, 170) + traceCloud(380, 320, 100),
      createGradient(['#FFFFFF', '#FFE3EB']),
    ),
    fillPath(
      'M0 370L50 338L76 350L116 326L190 370ZM320 370L380 352L420 358L470 336L500 350V370Z',
      '#8A8FD6',
    ),
  ];
  const saltRidges = strokePath(
    traceRepeated(
      10,
      (index) =>
        `M${(index % 5) * 130 - 60 + Math.floor(index / 5) * 65} ${540 + Math.floor(index / 5) * 44}l65-14 65 14v30l-65 14-65-14v-30`,
    ),
    '#FFFFFF99',
    3,
  );

  return {
    background: [
      drawSky(
        [0, '#2FB0E0'],
        [0.34, '#A5E6F2'],
        [0.528, '#FFF0E6'],
        [0.7, '#A5E0F0'],
        [1, '#2F8FD0'],
      ),
      skyline,
      drawWaterReflection(skyline, 370),
      strokePath('M0 370H500', '#FFFFFF', 2),
      drawWaterReflection(flamingo, WATERLINE_Y),
      distantFlamingo,
      drawWaterReflection(distantFlamingo, 396),
      saltRidges,
      drawRippleRings([[227, WATERLINE_Y, 64]], '#FFFFFF'),
    ],
    subject: flamingo,
  };
}
