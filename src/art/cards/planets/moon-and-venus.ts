import { createGradient, fillPath, fillRect, strokePath, type Layer } from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawDhow(): Layer {
  const mainsail = 'M54 452Q130 280 276 168Q250 330 290 478Q170 446 54 452Z';
  const sailSeams = 'M112 350Q106 400 112 452M160 284Q146 370 164 456M214 224Q190 350 222 464';
  const hull = 'M44 474Q140 510 270 496L274 484H326L308 544H110Q74 520 44 474Z';
  return [
    strokePath('M194 500L184 256M276 168L320 486M54 452L48 476', '#2A1438', 3),
    fillPath(mainsail, createGradient(['#B86A9A', '#FFD9C2', '#FFF3DC'], [0, 0.3], [1, 0.8])),
    strokePath(sailSeams, '#9A4E7A59', 2),
    strokePath('M48 464Q128 278 284 160', '#3A1A3A', 6),
    drawPerson({ x: 300, y: 492, height: 52, pose: 'pointing', color: '#2A1438' }),
    drawRimLitShape({
      pathData: hull,
      fill: createGradient(['#7A3444', '#2A1438']),
      rimColor: '#FFC49A',
      shadowOffset: [-3, 2],
    }),
    strokePath('M78 502Q170 524 314 508', '#4FD6D0', 4),
  ];
}

export default function drawMoonAndVenus(): CardArt {
  const nearWaves = drawRimLitShape({
    pathData: 'M-20 536' + 'q34 18 68 0'.repeat(8) + 'V700H-20Z',
    fill: createGradient(['#5A2468', '#1A1040']),
    rimColor: '#FF9EA8',
    shadowOffset: [-2, 3],
  });
  return {
    background: [
      drawSky([0, '#240C3E'], [0.34, '#6A1458'], [0.56, '#CC3462'], [0.7, '#FF9068']),
      drawStars({ seed: 84, count: 50, bounds: [0, 0, 500, 300] }),
      drawGlow({ x: 140, y: 180, radius: 130, color: '#FFD9E6', opacity: 0.35 }),
      drawMoon({
        x: 116,
        y: 158,
        radius: 68,
        phaseDeg: 58,
        rotationDeg: 42,
        shadowColor: '#5A2868',
      }),
      drawGlowingPlanet({
        planet: 'venus',
        x: 392,
        y: 276,
        radius: 52,
        sunAngleDeg: 55,
        shadowColor: '#8A2A5E',
      }),
      fillRect(0, 486, 500, 214, createGradient(['#E8607A', [0.35, '#6A2468']])),
      drawWaterHighlights({ seed: 3, x: 396, y: 492, width: 90, height: 50, color: '#FFF0CF' }),
    ],
    subject: drawDhow(),
    foreground: nearWaves,
  };
}
