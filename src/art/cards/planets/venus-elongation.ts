import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawRefractor(): Layer {
  const brass = createGradient(['#FFF4C2', [0.35, '#EDB548'], '#7E4418']);
  const tube = transformLayer({ x: 190, y: 400, rotationDeg: -47 }, [
    fillPath(traceRect(-136, -8, 50, 16) + traceRect(-144, -12, 12, 24, 3), brass),
    fillPath('M-96-18L70-25V25L-96 18Z', createGradient(['#E8604E', [0.4, '#A82238'], '#4E1028'])),
    fillPath(
      traceRect(62, -31, 56, 62, 4) +
        traceRect(-102, -22, 16, 44, 3) +
        traceRect(-12, -26, 24, 52, 3),
      brass,
    ),
    fillEllipse(118, 0, 7, 29, '#CFF5F5'),
    strokePath('M-64-34h44M-54-32v10M-30-32v10', '#E0A63E', 7),
  ]);
  return [
    strokePath('M196 446L136 590M196 446L262 590M196 446L202 580M160 532H236', '#B4703A', 9),
    strokePath('M192 410L196 446', '#E0A63E', 18),
    tube,
    fillCircle(196, 428, 11, '#FFE49A'),
  ];
}

function drawArcade(): Layer {
  const arch = 'M34 620V280a216 216 0 0 1 432 0V620Z';
  const balusters = traceRepeated(
    11,
    (index) => traceRect(61 + index * 37, 510, 8, 80) + traceEllipse(65 + index * 37, 558, 10, 20),
  );
  return [
    drawRimLitShape({
      pathData: balusters + traceRect(0, 498, 500, 16) + traceRect(0, 584, 500, 116),
      fill: '#173A48',
      rimColor: '#F7C98A',
      shadowOffset: [-1, 2],
    }),
    fillPath(traceRect(0, 0, 500, 700) + arch, createGradient(['#8A6448', '#24162E']), {
      fillRule: 'evenodd',
    }),
    strokePath(arch, '#6B4A3A', 38),
    strokePath(arch, '#D9B88A', 32, { dashPattern: [46, 4], lineCap: 'butt' }),
    fillRect(0, 590, 500, 110, '#24162E'),
  ];
}

export default function drawVenusElongation(): CardArt {
  const florenceSkyline =
    'M0 600V486H262V396h-4v-9h34v9h-4v76h30V446Q320 400 362 384V368l8-22 8 22v16Q420 400 422 446v26h30v14H500V600Z';
  return {
    background: [
      drawSky([0, '#06283E'], [0.42, '#0F6674'], [0.62, '#6CB49C'], [0.74, '#FBD48A']),
      drawStars({ seed: 73, count: 60, bounds: [0, 60, 500, 300] }),
      fillPath(florenceSkyline, '#3A7C7A'),
      drawGlow({ x: 346, y: 256, radius: 140, color: '#FFF3C4', opacity: 0.5 }),
      drawArcade(),
    ],
    subject: [
      drawPlanet({
        planet: 'venus',
        x: 326,
        y: 228,
        radius: 74,
        sunAngleDeg: 32,
        litFraction: 0.5,
        shadowColor: '#04182E',
      }),
      drawRefractor(),
    ],
  };
}
