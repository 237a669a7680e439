import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawProbe(): Layer {
  const metal = createGradient(['#F2F5FC', '#7F8AB0'], [0, 0], [1, 0]);
  const scienceBoom = strokePath(
    `M40 34H176M40 50H176M40 34${traceRepeated(6, () => 'l11 16l11-16')}`,
    '#C9D2EB',
    2.4,
  );
  const cameras = [
    fillPath(
      traceRect(168, 14, 36, 52, 5) + traceRect(176, -8, 16, 26, 3) + traceRect(198, 42, 22, 14, 3),
      metal,
    ),
    fillCircle(186, 38, 8, '#1B2250'),
  ];
  const generators = [
    strokePath('M-40 36L-110 56L-40 60', '#C9D2EB', 3),
    fillPath(
      traceRepeated(3, (index) => traceRect(-196 + index * 31, 43, 27, 26, 4)),
      createGradient(['#A5AED0', '#3F4570']),
    ),
    strokePath('M-196 50h89M-196 62h89', '#23284F', 1.5),
  ];
  const antennas = strokePath('M-24 60L-190 300M10 76L30 260M20 76L210 210', '#C9D2EB', 2);
  const bus = [
    fillPath(
      'M-56 14H56V66L30 84H-30L-56 66Z',
      createGradient(['#5A608F', '#1E2044'], [0, 0], [1, 0]),
    ),
    strokePath('M-30 20V84M30 20V84', '#8F98C4', 1.5),
  ];
  const goldenRecord = [
    drawGlow({ x: 2, y: 56, radius: 66, color: '#FFC94D', opacity: 0.6 }),
    fillCircle(2, 56, 25, createGradient(['#FFF6C2', '#F2B02E', '#B8681A'], [0, 0], [1, 1])),
    strokePath(
      traceCircle(2, 56, 19) + traceCircle(2, 56, 13) + traceCircle(2, 56, 2),
      '#8A4F14',
      1.2,
    ),
  ];
  const dish = [
    fillPath(
      'M-126-30Q-90 28 0 30Q90 28 126-30Z',
      createGradient(['#C9D0EB', '#5A6299'], [0, 0], [1, 0]),
    ),
    fillEllipse(0, -30, 126, 42, createGradient(['#B4BFE3', '#FFFFFF', '#FFF6E0'], [0, 0], [1, 0])),
    strokePath(traceEllipse(0, -30, 126, 42), '#FFFFFF', 3),
    strokePath(traceEllipse(0, -24, 82, 25) + traceEllipse(0, -19, 36, 10), '#8F9AC966', 1.5),
    strokePath('M-64-18L0-104L64-18M0-104V-4', '#7F8AB8', 3.5),
    fillEllipse(0, -106, 19, 8, '#FFFFFF'),
  ];
  return transformLayer({ x: 262, y: 352, rotationDeg: -32, scale: 1.05 }, [
    antennas,
    scienceBoom,
    cameras,
    generators,
    bus,
    dish,
    goldenRecord,
  ]);
}

export default function drawVoyager1(): CardArt {
  const solarSystem = transformLayer({ x: 104, y: 134, rotationDeg: -24 }, [
    drawGlow({ x: 0, y: 0, radius: 120, color: '#FFD98A', opacity: 0.8 }),
    strokePath(
      traceEllipse(0, 0, 40, 14) + traceEllipse(0, 0, 66, 24) + traceEllipse(0, 0, 96, 36),
      '#FFFFFF4D',
      1.2,
    ),
    fillPath(
      traceCircles([
        [40, 0, 2.5],
        [-44, 18, 3],
        [66, -26, 2.5],
      ]),
      '#9FD8FF',
    ),
    drawSparkles([[0, 0, 26]], '#FFFBE6'),
  ]);

  return {
    background: [
      drawSky('#070720', '#1A1050', '#0A0826'),
      drawGlow({ x: 110, y: 400, radius: 260, color: '#4F3FE0', opacity: 0.6 }),
      drawGlow({ x: 420, y: 500, radius: 230, color: '#D92F8A', opacity: 0.55 }),
      drawGlow({ x: 430, y: 130, radius: 170, color: '#1F9AD0', opacity: 0.35 }),
      drawStars({ seed: 77, count: 150, bounds: [0, 0, 500, 640] }),
      strokePath('M120 146Q170 170 196 244', '#8FE0FF', 3, { dashPattern: [1, 10] }),
      solarSystem,
    ],
    subject: drawProbe(),
  };
}
