import {
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircles,
  traceLine,
  traceRect,
  traceRepeated,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawLocomotive(): Layer {
  const wheels: Circle[] = [
    [150, 446, 34],
    [224, 446, 34],
    [292, 461, 19],
    [334, 461, 19],
    [26, 461, 19],
    [72, 461, 19],
  ];
  const spokes = wheels
    .map(([x, y, radius]) =>
      traceRepeated(8, (index) => traceLine([x, y], getPolarPoint([x, y], radius, index * 45))),
    )
    .join('');
  const cabAndTender = 'M108 330H184V428H108ZM0 376H96V440H0Z';
  const ironwork =
    'M96 332Q146 310 196 332V338H96ZM304 358L296 306H338L330 358Q352 362 352 392T336 426H360L388 470H356L350 442H0V426H304ZM4 376Q46 348 92 376Z';
  return [
    fillPath(
      'M216 360V346a16 16 0 0 1 32 0v14ZM266 360V350a9 9 0 0 1 18 0v10Z' +
        traceRect(346, 366, 18, 20, 4),
      '#F5BE4A',
    ),
    fillRect(180, 358, 128, 68, createGradient(['#7AE0B4', [0.3, '#1E9470'], '#0C4444'])),
    fillPath(cabAndTender, createGradient(['#1E9470', '#0C4444'])),
    drawRimLitShape({
      pathData: ironwork,
      fill: '#1A1C34',
      rimColor: '#FFD2A0',
      shadowOffset: [-2, 1],
    }),
    fillPath(traceRect(124, 346, 44, 34, 7), '#FFDE8A'),
    strokePath('M204 360v64M258 360v64M302 360v64M298 314h38M12 392H84V416H12Z', '#F5BE4A', 3),
    fillPath(traceCircles(wheels), '#1A1C34', { stroke: '#E0443A', strokeWidth: 6 }),
    strokePath(spokes, '#E0443A', 2.5),
    strokePath('M162 458H236L304 436', '#E8ECF5', 6),
  ];
}

function drawViaduct(): Layer {
  const arches = traceRepeated(4, (index) => `M${index * 136 - 6} 700V566a52 52 0 0 1 104 0V700Z`);
  return [
    fillPath(traceRect(-10, 484, 520, 216) + arches, createGradient(['#8A5460', '#2E2444']), {
      fillRule: 'evenodd',
    }),
    strokePath(
      traceRepeated(4, (index) => traceArc([46 + index * 136, 566], 59, 180, 360)),
      '#D9967E',
      12,
      { dashPattern: [12, 3], lineCap: 'butt' },
    ),
    fillRect(0, 482, 500, 11, '#E8B08E'),
  ];
}

export default function drawMorningMars(): CardArt {
  const steam = fillPath(
    traceCircles([
      [312, 292, 16],
      [290, 272, 23],
      [254, 256, 30],
      [208, 250, 36],
      [168, 224, 42],
      [118, 236, 44],
      [70, 204, 52],
      [14, 226, 56],
    ]),
    createGradient(['#8A8EC4', '#FFF0E2']),
  );
  const headlightBeam = fillPath(
    'M364 370L500 340V430L364 382Z',
    createGradient(['#FFF6C8E6', '#FFF6C800'], [0, 0], [1, 0]),
  );
  return {
    background: [
      drawSky([0, '#142452'], [0.36, '#3A5C94'], [0.58, '#B4A4B4'], [0.72, '#FFD2A0']),
      drawStars({ seed: 76, count: 40, bounds: [0, 0, 500, 220] }),
      drawGlowingPlanet({
        planet: 'mars',
        x: 380,
        y: 168,
        radius: 74,
        sunAngleDeg: 70,
        tiltDeg: 18,
      }),
      drawRidge({ seed: 11, y: 520, height: 110, fill: createGradient(['#8A86B0', '#4A5484']) }),
      drawFogBand(570, 110, '#FFE2CFB3'),
      steam,
      drawViaduct(),
      headlightBeam,
    ],
    subject: drawLocomotive(),
  };
}
