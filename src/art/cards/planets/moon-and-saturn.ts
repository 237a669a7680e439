import {
  createGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { drawMoon } from '@/art/layers/moon';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawCableCar(): Layer {
  const cabin =
    'M-66 84H66Q84 84 88 110L92 160Q90 214 66 218H-66Q-90 214-92 160L-88 110Q-84 84-66 84Z';
  const windows =
    traceRect(-76, 102, 44, 54, 8) + traceRect(-24, 102, 48, 54, 8) + traceRect(32, 102, 44, 54, 8);
  const passengers =
    traceCircle(-2, 126, 10) +
    'M-18 156q0-20 16-20t16 20Z' +
    traceCircle(52, 136, 8) +
    'M40 156q0-13 12-13l14-20 4 3-8 20 2 10Z';
  return transformLayer({ x: 206, y: 320, scale: 1.1 }, [
    strokePath('M-28 4L28-14M0-4Q26 30 0 58V76M-44 84L0 60 44 84', '#C4CEE8', 8),
    fillPath(traceCircle(-28, 0, 10) + traceCircle(28, -18, 10), '#2A3058', {
      stroke: '#E2E8FA',
      strokeWidth: 4,
    }),
    drawRimLitShape({
      pathData: cabin,
      fill: createGradient(['#FF5A4A', '#8F1638'], [1, 0], [0, 1]),
      rimColor: '#FFE0CF',
      shadowOffset: [-3, 2],
    }),
    fillPath(windows, createGradient(['#FFF3BE', '#FFBE4A'])),
    fillPath(passengers, '#5A2438'),
    strokePath('M-89 178H89', '#FFF0E6', 8, { lineCap: 'butt' }),
  ]);
}

export default function drawMoonAndSaturn(): CardArt {
  const peaks = 'M0 480L60 424 150 520 280 500 340 430 366 424 410 340 446 400 500 450V700H0Z';
  const moonlitFaces =
    'M410 340L446 400 500 450V540L452 474 440 500 416 430 424 400ZM60 424L150 520 96 500 84 520ZM340 430L372 500 350 486 332 540Z';
  return {
    background: [
      drawSky([0, '#12142E'], [0.4, '#343C72'], [0.72, '#8A94C8']),
      drawStars({ seed: 87, count: 100 }),
      drawGlow({ x: 112, y: 180, radius: 140, color: '#E0E7FF', opacity: 0.4 }),
      drawMoon({ x: 92, y: 180, radius: 66, phaseDeg: 90, rotationDeg: 12 }),
      drawGlowingPlanet({
        planet: 'saturn',
        x: 336,
        y: 158,
        radius: 58,
        sunAngleDeg: 12,
        tiltDeg: -18,
      }),
      fillPath(peaks, createGradient(['#5A66A8', '#242A5E'])),
      fillPath(moonlitFaces, createGradient(['#FFFFFF', '#9AA8E0'])),
      drawFogBand(570, 120, '#C9D2F5A6'),
      drawPines({ seed: 2, fromX: -20, toX: 520, y: 710, height: 170, count: 13, fill: '#141A40' }),
      strokePath('M0 385L500 225M0 397L500 237', '#C4CEE8', 2.5),
    ],
    subject: drawCableCar(),
  };
}
