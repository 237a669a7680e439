import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawAcacia } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawElephant(transform: Transform): Layer {
  const farLegs = 'M-92-70H-52L-58 0H-94ZM-4-80H36L28 0H-8Z';
  const body =
    'M-140-110C-142-176-80-196-20-186Q10-190 30-196C50-222 100-218 116-184C140-178 150-206 146-244Q146-262 164-256C182-200 166-140 116-132' +
    'Q100-112 76-112L70-60 78 0H38L26-66Q-30-50-84-68L-102-40-100 0H-138L-136-70Z';
  const ear = 'M54-196C20-222-22-200-16-160Q-8-120 24-102Q56-116 60-150Z';
  return transformLayer(transform, [
    fillPath(farLegs + 'M-136-140Q-162-110-158-66l-6 16 12-6Q-152-100-136-118Z', '#2E2038'),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#9A7482', '#3E2C48'], [0.9, 0.2], [0.2, 0.9]),
      rimColor: '#FFCF80',
      shadowOffset: [-3, 1],
    }),
    drawRimLitShape({
      pathData: ear,
      fill: createGradient(['#A07886', '#5E4260'], [1, 0], [0, 1]),
      rimColor: '#3A2842',
      shadowOffset: [4, -4],
    }),
    fillPath('M104-142Q134-124 168-138Q140-106 100-128Z', '#FFF3D9'),
    strokePath(
      traceCircle(90, -174, 2) + 'M146-186l14 8M151-204l14 4M152-222h13M44-52h20M-130-44h20',
      '#2A1C34',
      3,
    ),
  ]);
}

export default function drawEveningJupiter(): CardArt {
  return {
    background: [
      drawSky([0, '#24204A'], [0.36, '#6A3E5A'], [0.6, '#D9803E'], [0.75, '#FFCB5C']),
      drawStars({ seed: 78, count: 40, bounds: [0, 0, 500, 240] }),
      drawGlowingPlanet({
        planet: 'jupiter',
        x: 336,
        y: 184,
        radius: 102,
        sunAngleDeg: 60,
        tiltDeg: -8,
      }),
      drawCloudStreaks(
        [
          [70, 310, 110],
          [450, 370, 80],
        ],
        '#FFC27A59',
      ),
      drawAcacia({ x: 446, y: 524, scale: 1.1 }, '#7A3A34'),
      fillRect(0, 520, 500, 180, createGradient(['#C27A30', [0.5, '#4A2622']])),
    ],
    subject: [drawElephant({ x: 182, y: 556 }), drawElephant({ x: 366, y: 560, scale: 0.4 })],
    foreground: drawGrassBlades(
      { seed: 7, count: 110, bounds: [0, 572, 500, 40], height: 46 },
      '#4A2622',
    ),
  };
}
