import {
  createGradient,
  fillEllipse,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCurve,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawSolarArrays } from '@/art/layers/solarArrays';

import type { CardArt } from '../cardArt';

function drawTelescope(): Layer {
  const foil = createGradient(['#FFFFFF', '#C9D6F0', '#6470A8', '#8FC2F0']);
  const arrays = drawSolarArrays({
    panels: [
      [-120, -150, 180, 56],
      [-120, 94, 180, 56],
    ],
    cellSize: 19,
  });
  const apertureDoor = transformLayer(
    { x: 168, y: -46, rotationDeg: -24 },
    fillEllipse(42, 0, 46, 15, createGradient(['#FFFFFF', '#8F9AC9'])),
  );
  const tube = [
    fillPath('M-40-46H168V46H-40Z', foil),
    fillPath('M-150-62H-34Q-52 0-34 62H-150Q-176 0-150-62Z', foil),
    fillPath(
      'M-34-62L-14-46Q-30 0-14 46L-34 62Q-52 0-34-62Z',
      createGradient(['#FFE9A0', '#B8742A']),
    ),
  ];
  const seams = strokePath(
    'M36-46Q20 0 36 46M84-46Q68 0 84 46M128-46Q112 0 128 46M-84-62Q-104 0-84 62',
    '#4A568F80',
    2,
  );
  const handrails = strokePath('M-4-20H56M-146 26h44', '#FFC53D', 3.5);
  return transformLayer({ x: 238, y: 340, rotationDeg: -42 }, [
    strokePath('M-30-100V100', '#DDE3F5', 6),
    arrays,
    strokePath('M96 40V104', '#DDE3F5', 3.5),
    fillPath('M76 116Q96 88 116 116Z', '#EEF1FA'),
    tube,
    seams,
    handrails,
    fillPath(traceRect(-146, -32, 18, 26, 5) + traceRect(-122, -32, 18, 26, 5), '#39457F'),
    apertureDoor,
    fillPath(traceEllipse(168, 0, 17, 46), createGradient(['#05061F', '#2A3478'], [0, 0], [1, 0]), {
      stroke: '#F5F8FF',
      strokeWidth: 4,
    }),
  ]);
}

function drawSpiralGalaxy(): Layer {
  const arms = traceRepeated(2, (arm) =>
    traceCurve(
      ...Array.from({ length: 12 }, (_, step) => {
        const [x, y] = getPolarPoint([0, 0], 5 + step * 6, arm * 180 + step * 36);
        return [x, y * 0.55] as const;
      }),
    ),
  );
  return transformLayer({ x: 110, y: 140, rotationDeg: -20 }, [
    drawGlow({ x: 0, y: 0, radius: 120, radiusY: 76, color: '#B58AFF', opacity: 0.7 }),
    strokePath(arms, '#C9B8FF40', 13),
    strokePath(arms, '#F0E6FFB3', 3),
    drawGlow({ x: 0, y: 0, radius: 34, radiusY: 22, color: '#FFF3D0', opacity: 1 }),
  ]);
}

export default function drawHubbleTelescope(): CardArt {
  return {
    background: [
      drawSky('#160A36', '#2A1466', '#0A1444'),
      drawGlow({ x: 430, y: 140, radius: 240, color: '#F0459A', opacity: 0.55 }),
      drawGlow({ x: 40, y: 400, radius: 220, color: '#1FB8C9', opacity: 0.4 }),
      drawStars({ seed: 90, count: 130 }),
      drawSpiralGalaxy(),
      drawSparkles([
        [440, 110, 14],
        [446, 300, 8],
        [250, 92, 7],
      ]),
      drawGlobe({ x: 440, y: 900, radius: 430, center: [-70, -20], lightAngleDeg: 240 }),
    ],
    subject: drawTelescope(),
  };
}
