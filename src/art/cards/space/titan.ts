import {
  createGradient,
  fadeLayer,
  fillPath,
  strokePath,
  traceCircle,
  traceLine,
  traceRect,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawRain } from '@/art/layers/particles';
import { drawPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawHuygensProbe(): Layer {
  const canopy =
    'M-104 0C-104-120 104-120 104 0Q84-14 64 4Q42-10 22 8Q0-8-22 8Q-42-10-64 4Q-84-14-104 0Z';
  const darkGores =
    'M0-90Q-66-76-64 4Q-42-10-22 8Q-26-60 0-90ZM0-90Q66-76 64 4Q42-10 22 8Q26-60 0-90Z';
  const lines = [-104, -64, -22, 22, 64, 104].map((x) => traceLine([x, 2], [0, 140])).join('');
  return transformLayer({ x: 176, y: 190, rotationDeg: -10 }, [
    strokePath(`${lines}M0 140L-30 180M0 140L30 180M0 140V180`, '#FFF0D0', 1.8),
    fillPath(canopy, createGradient(['#E8B888', '#FFFAEA'], [0, 0], [1, 0])),
    fillPath(darkGores, createGradient(['#C8361E', '#8A2018'])),
    fillPath('M-56 200Q0 254 56 200Z', createGradient(['#54281A', '#E8A030'], [0, 0], [1, 0])),
    fillPath(
      'M-60 204L-38 176H-22V166H-14V176H38L60 204Q0 214-60 204Z',
      createGradient(['#6A5460', '#FFF4DC', '#D8B080'], [0, 0], [1, 0]),
    ),
    fillPath(
      traceCircle(0, 194, 7) + traceRect(20, 188, 16, 9, 2) + traceRect(-36, 188, 14, 9, 2),
      '#3A2028',
    ),
    fillPath('M-8 226H8L60 330H-60Z', createGradient(['#FFF6C8AA', '#FFF6C800'])),
  ]);
}

export default function drawTitan(): CardArt {
  const methaneLake =
    'M500 436Q330 430 250 444Q330 456 180 468Q30 480 90 504Q130 520 60 548Q160 620 500 590Z';
  const icePebbles = traceScattered(
    { seed: 5, count: 22, bounds: [0, 566, 500, 70] },
    (x, y, getRandom) =>
      traceRoundedOutline({ seed: x, x, y, radius: getRandom(14, 34), radiusY: 14 }),
  );
  return {
    background: [
      drawSky([0, '#54240E'], [0.25, '#B8601A'], [0.5, '#F0A832'], [0.62, '#FAD470']),
      fadeLayer(0.6, drawPlanet({ planet: 'saturn', x: 376, y: 226, radius: 54, tiltDeg: -28 })),
      drawFogBand(280, 90, '#F0A83299'),
      drawFogBand(140, 70, '#D8802466'),
      drawRidge({ seed: 3, y: 420, height: 70, peakCount: 4, fill: '#D8903A' }),
      drawHills({
        seed: 8,
        y: 440,
        height: 60,
        fill: createGradient(['#B06428', [0.4, '#6A3418'], '#24120E']),
      }),
      fillPath(methaneLake, createGradient(['#D8983C', [0.25, '#4A3020'], '#14141A']), {
        stroke: '#F5C060',
        strokeWidth: 2,
      }),
      drawWaterHighlights({ seed: 3, x: 366, y: 452, width: 150, height: 110, color: '#FAD47088' }),
      drawRain({
        seed: 4,
        count: 50,
        bounds: [280, 300, 230, 190],
        color: '#FFE8B044',
        length: 18,
      }),
    ],
    subject: drawHuygensProbe(),
    foreground: drawRimLitShape({
      pathData: icePebbles,
      fill: '#4A2616',
      rimColor: '#E8A850',
      shadowOffset: [-3, 6],
    }),
  };
}
