import {
  clipLayer,
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const HEAD = 'M-50-66Q0-88 50-66C66-30 52 10 46 50H-46C-52 10-66-30-50-66Z';
const EARS = traceLeaf([-46, -46], 78, 186, 44) + traceLeaf([46, -46], 78, -6, 44);
const HORNS = 'M-46-62Q-82-76-68-116Q-60-88-28-76ZM28-76Q60-88 68-116Q82-76 46-62Z';

function drawCowHead(): Layer {
  const patches = 'M-70-80H-18Q-6-30-26 4L-70 20ZM70-80H24Q10-40 24-6L70 6Z';
  const innerEars = traceLeaf([-60, -47], 50, 186, 22) + traceLeaf([60, -47], 50, -6, 22);
  const forelock = traceRepeated(5, (index) => traceLeaf([0, -88], 40, 40 + index * 25, 15));
  const nostrilsAndMouth = 'M-24 38l4 6M24 38l-4 6M-20 66Q0 74 20 66';
  const collar = 'M-52 30Q-40 96 0 102Q44 96 56 30';
  const bell = 'M-15 100H15L25 146H7a7 7 0 0 1-14 0H-25Z';
  return transformLayer({ x: 196, y: 276, rotationDeg: -6, scale: 1.1 }, [
    strokePath(collar, '#B82F3A', 13),
    fillPath(bell, createGradient(['#B5701A', '#FFE27A'], [0, 0], [1, 0])),
    fillPath(HORNS, createGradient(['#6B5548', '#FFF0CF'])),
    fillPath(EARS, '#8F4524'),
    fillPath(innerEars, '#F0A08A'),
    fillPath(HEAD, createGradient(['#E3D6CF', '#FFFDF2'], [0, 0], [1, 0])),
    clipLayer(HEAD, fillPath(patches, createGradient(['#8F4524', '#CF7A38'], [0, 0], [1, 0]))),
    fillPath(forelock, '#F0DDBF'),
    fillEllipse(0, 50, 54, 36, createGradient(['#FFC9B8', '#E38F8A'])),
    strokePath(nostrilsAndMouth, '#8F4548', 6),
    fillPath(traceCircle(-34, -24, 10) + traceCircle(35, -24, 10), '#21120F'),
    fillPath(traceCircle(-31, -28, 3.2) + traceCircle(38, -28, 3.2), '#FFFFFF'),
  ]);
}

function drawCowBody(): Layer {
  const body =
    'M170 310Q260 290 320 310Q370 298 400 312Q428 330 420 410L414 470L418 556H390L380 470Q330 490 266 478L258 560H228L220 480L206 556H178L172 460Q134 400 170 310Z';
  const patches =
    traceRoundedOutline({ seed: 3, x: 310, y: 340, radius: 52, radiusY: 70 }) +
    traceRoundedOutline({ seed: 6, x: 408, y: 400, radius: 42, radiusY: 56 });
  const tail = 'M408 322Q446 350 444 430';
  const rimLight = 'M268 302Q298 303 320 310Q370 298 400 312';
  return [
    strokePath(tail, '#C9A88F', 7),
    fillPath(traceLeaf([444, 420], 48, 88, 20), '#8F4524'),
    fillPath(body, createGradient(['#FFF8E8', '#A9A8A8'], [0.8, 0], [0.3, 1])),
    clipLayer(body, fillPath(patches, createGradient(['#CF7A38', '#7F3D22']))),
    strokePath(rimLight, '#FFF3C4', 4),
  ];
}

function drawDistantCow(transform: Transform): Layer {
  return transformLayer(
    transform,
    fillPath(
      HEAD + EARS + HORNS + traceRect(-40, 10, 250, 170, 50),
      createGradient([
        [0.4, '#5F8A80'],
        [1, '#5F8A8000'],
      ]),
    ),
  );
}

export default function drawMorningMist(): CardArt {
  return {
    background: [
      drawSky('#4F9AA8', [0.26, '#B4CFB0'], [0.46, '#FFE3A0']),
      drawSun({ x: 396, y: 210, radius: 40, glowColor: '#FFF0BD' }),
      drawHills({ seed: 4, y: 300, height: 80, peakCount: 2, fill: '#9ABBA5' }),
      drawFogBand(310, 110, '#FFF3D1'),
      drawHills({
        seed: 7,
        y: 380,
        height: 70,
        peakCount: 2,
        fill: createGradient(['#7FAD98', '#2F6B55']),
      }),
      drawFogBand(440, 170, '#FFF8E6'),
      drawDistantCow({ x: 84, y: 424, scale: 0.36, isMirrored: true }),
    ],
    subject: [drawCowBody(), drawCowHead()],
    foreground: [
      drawFogBand(520, 140, '#FFFBEEF0'),
      drawGlow({ x: 400, y: 466, radius: 220, radiusY: 26, color: '#FFFFFF', opacity: 0.9 }),
      drawGrassBlades({ seed: 3, count: 110, bounds: [0, 610, 500, 70], height: 100 }, '#2F6B55'),
    ],
  };
}
