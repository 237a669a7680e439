import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawRippleRings, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

/** The left bird of a mirrored pair whose necks form a heart around x = 0. */
function drawFlamingo(isMirrored: boolean): Layer {
  const neck = 'M-72 424C-14 420-30 388-62 356C-104 314-92 266-56 266Q-34 266-26 286';
  const body = 'M-50 424C-60 384-130 372-168 406Q-196 428-214 462L-180 452C-130 476-66 468-50 424Z';
  const wing = 'M-82 416C-110 388-166 404-196 446L-168 438-176 452-146 444-150 456Q-96 452-82 416Z';
  return transformLayer({ x: 250, isMirrored }, [
    strokePath('M-112 460L-108 516-114 574M-128 460L-164 506-104 520l4 12', '#E8608A', 5),
    strokePath(neck, '#FF9AB0', 19),
    fillPath(body, createGradient(['#FF9AB0', '#D9487E'], [1, 0.3], [0.3, 1])),
    fillPath(wing, createGradient(['#FFD0D6', '#F0588A'], [1, 0], [0, 1])),
    fillCircle(-29, 281, 16, '#FF9AB0'),
    fillPath('M-16 280Q0 294-2 308L-15 310Q-18 300-30 296Z', '#FFF0E6'),
    fillPath('M-2 305Q-2 322-14 330L-15 307Z' + traceCircle(-27, 279, 3), '#24142E'),
  ]);
}

export default function drawPlanetConjunction(): CardArt {
  return {
    background: [
      drawSky([0, '#101C4A'], [0.38, '#1C5A84'], [0.6, '#48A8AC'], [0.71, '#FBE0B4']),
      drawStars({ seed: 88, count: 60, bounds: [0, 0, 500, 300] }),
      drawHills({ seed: 5, y: 498, height: 30, fill: '#4A8A9A' }),
      fillRect(0, 496, 500, 204, createGradient(['#9AD8C8', [0.4, '#1C6484'], '#101C4A'])),
      drawWaterHighlights({ seed: 7, x: 250, y: 504, width: 130, height: 90, color: '#FFF6DC' }),
      drawRippleRings(
        [
          [136, 574, 56],
          [364, 574, 56],
        ],
        '#FFD0DCB3',
      ),
      drawGlowingPlanet({ planet: 'jupiter', x: 318, y: 150, radius: 60, sunAngleDeg: 90 }),
      drawGlowingPlanet({
        planet: 'venus',
        x: 188,
        y: 172,
        radius: 46,
        sunAngleDeg: 90,
        shadowColor: '#4A5E8A',
      }),
    ],
    subject: [drawFlamingo(false), drawFlamingo(true)],
  };
}
