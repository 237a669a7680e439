import {
  createGradient,
  fillPath,
  strokePath,
  traceEllipse,
  traceLine,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { drawMoon } from '@/art/layers/moon';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawMeasuringTape(): Layer {
  const tape = 'M0-27L330-4V4L0 27Z';
  const ticks = traceRepeated(34, (index) => {
    const x = 388 * (1 - 0.946 ** index);
    const halfWidth = 27 - (x / 330) * 23;
    return traceLine([x, halfWidth], [x, halfWidth * (index % 4 === 0 ? -0.3 : 0.35)]);
  });
  return transformLayer({ x: 200, y: 384, rotationDeg: -50 }, [
    drawRimLitShape({
      pathData: tape,
      fill: createGradient(['#F5B21B', '#FFF2A8'], [0, 0], [1, 0]),
      rimColor: '#A8640F',
      shadowOffset: [0, -3],
    }),
    strokePath(ticks, '#4A2C12', 1.8, { lineCap: 'butt' }),
  ]);
}

export default function drawAphelion(): CardArt {
  const innerOrbits = traceEllipse(6, 0, 64, 50) + traceEllipse(14, 0, 130, 98);
  const orbits = transformLayer({ x: 418, y: 124, rotationDeg: 130 }, [
    strokePath(innerOrbits, '#9BE7F044', 1.5),
    strokePath(traceEllipse(110, 0, 290, 226), '#B9F1F7B3', 3, { dashPattern: [1, 11] }),
  ]);
  const distantSun = [
    drawSun({ x: 418, y: 124, radius: 19 }),
    fillPath(
      traceRepeated(12, (index) => traceLeaf([418, 124], 40, index * 30, 12)),
      '#FFF3B8',
    ),
  ];
  return {
    background: [
      drawSky('#08304A', '#061B3A', '#040A22'),
      drawGlow({ x: 90, y: 190, radius: 280, color: '#14B8A6', opacity: 0.35 }),
      drawGlow({ x: 440, y: 500, radius: 240, color: '#4F46E5', opacity: 0.45 }),
      drawStars({ seed: 33, count: 150, bounds: [0, 0, 500, 680] }),
      orbits,
      drawSparkles([
        [70, 130, 10],
        [452, 300, 7],
      ]),
    ],
    subject: [
      drawMeasuringTape(),
      distantSun,
      transformLayer(
        { x: 166, y: 420, rotationDeg: 23 },
        drawGlobe({
          x: 0,
          y: 0,
          radius: 136,
          center: [-72, 14],
          lightAngleDeg: 287,
          shadowColor: '#030722EB',
        }),
      ),
      drawMoon({ x: 386, y: 478, radius: 30, phaseDeg: 105, rotationDeg: -82 }),
    ],
  };
}
