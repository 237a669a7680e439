import {
  createGradient,
  fillPath,
  strokePath,
  traceLine,
  transformLayer,
  type Layer,
  type StopInput,
  type Transform,
} from '@/art/drawing';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawDots } from '@/art/layers/particles';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawSunPath } from '@/art/layers/sunPath';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawTrilithon(transform: Transform, stops: StopInput[]): Layer {
  const upright = 'M40-244H108Q128-140 124-60L134 0H30Q42-110 40-244Z';
  const lintel = 'M-122-292Q0-302 120-294L126-244Q0-236-128-242Z';
  const cracks =
    'M-90-220l6 50-8 40M84-150l-8 40 6 56M-70-90l-6 50M-60-270l40 6M40-262l44-8M96-226v36';
  const snowCap =
    'M-128-288Q-126-314-90-314H94Q126-314 126-288Q110-272 92-284Q70-270 44-284Q10-268-20-284Q-50-272-76-284Q-108-268-128-288Z';
  return transformLayer(transform, [
    drawMirroredPair(
      0,
      drawRimLitShape({
        pathData: upright,
        fill: createGradient(stops),
        rimColor: '#FFD9A0',
        shadowOffset: [7, 0],
      }),
    ),
    drawRimLitShape({
      pathData: lintel,
      fill: createGradient(stops),
      rimColor: '#FFC48A',
      shadowOffset: [0, -5],
    }),
    strokePath(cracks, '#1A183F55', 3),
    fillPath(snowCap, createGradient(['#FFFFFF', '#C9CCF5'])),
  ]);
}

export default function drawShortestDay(): CardArt {
  const longShadows = 'M116 530H220L170 700H-110ZM280 530H384L610 700H330Z';
  const outerStoneStops = ['#8A7FB0', '#6A629E'];
  return {
    background: [
      drawSky('#1F2C78', [0.3, '#6A78C9'], [0.52, '#F0B0BD'], [0.67, '#FFDDA0']),
      drawSunPath({ horizonY: 472, height: 100, width: 440 }),
      drawHills({
        seed: 3,
        y: 478,
        height: 14,
        fill: createGradient(['#FFEBDD', [0.4, '#D9CCEB'], '#6A70B8']),
      }),
      drawGlow({ x: 250, y: 530, radius: 120, radiusY: 110, color: '#FFD27A', opacity: 0.9 }),
      fillPath(longShadows, createGradient(['#4F4F9EB3', '#4F4F9E66'])),
    ],
    subject: [
      drawTrilithon({ x: 54, y: 494, scale: 0.33 }, outerStoneStops),
      drawTrilithon({ x: 446, y: 494, scale: 0.33, isMirrored: true }, outerStoneStops),
      drawTrilithon({ x: 250, y: 532 }, ['#5A548F', '#2A2858']),
    ],
    foreground: [
      drawPerson({
        x: 250,
        y: 540,
        height: 62,
        pose: 'cheering',
        color: '#2A2858',
        coatColor: '#E0384A',
      }),
      strokePath(
        traceLine([244, 542], [246, 640]) + traceLine([256, 542], [254, 640]),
        '#4F4F9E80',
        7,
      ),
      drawDots({ seed: 4, count: 70, bounds: [0, 60, 500, 480], color: '#FFFFFFD9', maxRadius: 3 }),
    ],
  };
}
