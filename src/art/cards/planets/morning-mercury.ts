import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { drawDots } from '@/art/layers/particles';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawLeapingHare(): Layer {
  const farLimbs =
    'M-70 10L-104 62-160 88Q-170 102-150 102L-90 80-36 30ZM60 20L120 22 164 34Q176 46 156 48L70 46ZM104-52C84-84 72-128 80-152C110-130 122-90 122-54Z';
  const body =
    'M-112-14C-90-64-10-58 60-38L88-48C52-68 22-106 20-134C62-124 96-92 114-62C142-66 168-42 176-22Q166-2 124 0Q114 22 98 34L116 56 150 72Q156 86 136 84L100 72 58 44Q10 48-36 30Q-58 52-108 48L-186 74Q-206 72-192 58L-122 22Z';
  const paleFur =
    'M124 0Q114 22 98 34Q96 10 108-10Q140-4 172-16Q160-1 124 0ZM58 44Q10 48-36 30Q10 26 58 44Z';
  return transformLayer({ x: 262, y: 414, rotationDeg: -10 }, [
    fillPath(farLimbs, '#6A4440'),
    fillPath(
      traceCircles([
        [-122, -26, 17],
        [-132, -36, 11],
        [-116, -40, 11],
      ]),
      '#FFF8EC',
    ),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#D49A5E', '#7E5040'], [0.9, 0.3], [0.1, 0.8]),
      rimColor: '#FFF3C4',
      shadowOffset: [-3, 2],
    }),
    fillPath(paleFur, '#FAE6C8'),
    fillPath(traceLeaf([98, -60], 90, 224, 15), '#E8A79C'),
    strokePath('M-76-20Q-26-20-36 30M52-6Q46 22 58 44', '#5E383459', 3.5),
    fillPath(traceCircle(138, -38, 6.5) + traceCircle(174, -23, 4), '#24161E'),
    fillCircle(140, -40, 2, '#FFFFFF'),
  ]);
}

export default function drawMorningMercury(): CardArt {
  const speedLines = strokePath(
    'M10 196Q70 150 150 144M0 240Q60 196 140 188M30 268Q90 234 160 232',
    createGradient(['#FFFFFF00', '#FFFFFFB3'], [0, 0], [1, 0]),
    7,
  );
  return {
    background: [
      drawSky([0, '#1E5C74'], [0.36, '#5FA8A4'], [0.6, '#D9E8B0'], [0.72, '#FFF0A8']),
      drawGlow({ x: 460, y: 490, radius: 260, color: '#FFE08A', opacity: 0.9 }),
      speedLines,
      drawGlowingPlanet({ planet: 'mercury', x: 206, y: 184, radius: 76, sunAngleDeg: 50 }),
      drawHills({ seed: 13, y: 510, height: 70, peakCount: 2, fill: '#8FBE9A' }),
      drawFogBand(510, 70, '#FFFBE0B3'),
      drawHills({
        seed: 16,
        y: 570,
        height: 44,
        peakCount: 2,
        fill: createGradient(['#5CA260', '#164A3E']),
      }),
      fillEllipse(270, 562, 130, 10, '#16483A66'),
    ],
    subject: drawLeapingHare(),
    foreground: [
      drawGrassBlades(
        { seed: 8, count: 90, bounds: [0, 610, 500, 40], height: 100 },
        createGradient(['#7CC46A', '#0F3A32']),
      ),
      drawDots({
        seed: 5,
        count: 30,
        bounds: [10, 530, 480, 60],
        maxRadius: 3.5,
        color: '#FFFDE6',
      }),
    ],
  };
}
