import { createAbsoluteGradient, createGradient, fillPath, strokePath } from '@/art/drawing';
import { drawStars, drawSun } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { COLD_COLOR, drawGuide, drawWave, WARM_COLOR } from '../parts/arrows';
import { drawHorizontalBackdrop } from '../parts/backdrops';
import { drawCottage, drawRoundTree, drawThermometer } from '../parts/scenery';

const TEMPERATURE_CURVE =
  'M0 204C40 216 70 228 104 228C170 228 230 104 322 104C390 104 420 170 500 196';

export default function drawDailyTemperatureDiagram(): Diagram {
  const curveColors = createAbsoluteGradient(
    ['#EF3B3B', '#FF9A2F', COLD_COLOR],
    [0, 104],
    [0, 228],
  );
  return {
    layers: [
      drawHorizontalBackdrop(
        '#121A55',
        [0.2, '#8A7FC9'],
        [0.36, '#5BB5F2'],
        [0.64, '#5BB5F2'],
        [0.82, '#C98AAE'],
        '#1B1C5C',
      ),
      drawStars({ seed: 2, count: 16, bounds: [0, 0, 70, 190] }),
      drawStars({ seed: 5, count: 12, bounds: [450, 0, 50, 170] }),
      drawGuide('M96 280C150-38 350-38 404 280', '#FFF1B8'),
      drawSun({ x: 96, y: 276, radius: 15, glowColor: '#FFB36B' }),
      drawSun({ x: 250, y: 42, radius: 22 }),
      drawSun({ x: 404, y: 276, radius: 15, glowColor: '#FFB36B' }),
      fillPath(`${TEMPERATURE_CURVE}V290H0Z`, createGradient(['#FFFFFF66', '#FFFFFF00'])),
      fillPath(
        'M0 284Q250 270 500 284V340H0Z',
        createGradient(['#16304F', '#6FC455', '#8FD35F', '#16304F'], [0, 0], [1, 0]),
      ),
      drawCottage({ x: 326, y: 312, scale: 0.85 }),
      drawRoundTree({ x: 374, y: 320, scale: 0.7 }),
      drawPines({ seed: 3, fromX: 0, toX: 70, y: 316, height: 60, count: 3, fill: '#0E2140' }),
      strokePath(TEMPERATURE_CURVE, '#FFFFFF', 12),
      strokePath(TEMPERATURE_CURVE, curveColors, 7),
      [222, 252, 282].map((x) => drawWave(WARM_COLOR, [x, 276], [x, 196], 26)),
      drawThermometer({ x: 104, y: 228, scale: 0.8 }, 0.1, COLD_COLOR),
      drawThermometer({ x: 322, y: 104, scale: 0.8 }, 1),
    ],
    markers: [
      [64, 176],
      [252, 304],
      [322, 146],
      [446, 134],
    ],
  };
}
