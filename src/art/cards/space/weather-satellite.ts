import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  traceRect,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawGlobe } from '@/art/layers/globe';
import { drawRain } from '@/art/layers/particles';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawSolarArrays } from '@/art/layers/solarArrays';

import type { CardArt } from '../cardArt';

function drawSatellite(): Layer {
  const foilCreases = strokePath(
    traceScattered(
      { seed: 2, count: 16, bounds: [-40, -40, 56, 76] },
      (x, y) => `M${x} ${y}l8 5 6-6`,
    ),
    '#FFF6C299',
    1.5,
  );
  const dish = [
    strokePath('M0-50V-78M0-88V-116', '#DDE3F5', 4),
    fillPath('M-40-100Q0-52 40-100Z', createGradient(['#FFFFFF', '#8F9AC6'], [0, 0], [1, 0])),
    fillCircle(0, -118, 5, '#FF5A47'),
  ];
  const imager = [
    fillPath('M-22 50H22L30 88H-30Z', createGradient(['#FFFFFF', '#7F8AB8'], [0, 0], [1, 0])),
    fillEllipse(0, 88, 30, 10, '#14205A'),
    fillEllipse(0, 89, 18, 5, '#6FF0FF'),
  ];
  return transformLayer({ x: 236, y: 216, rotationDeg: -18 }, [
    strokePath('M-80 0H80', '#DDE3F5', 6),
    drawSolarArrays({
      panels: [
        [-210, -36, 66, 72],
        [-140, -36, 66, 72],
        [74, -36, 66, 72],
        [144, -36, 66, 72],
      ],
      cellSize: 17,
    }),
    dish,
    imager,
    fillPath(
      traceRect(-48, -52, 96, 106, 6),
      createGradient(['#FFF0A0', '#F0A82E', '#B8641F'], [0, 0], [1, 1]),
    ),
    fillRect(24, -52, 24, 106, '#6B30144D'),
    foilCreases,
    fillPath(traceRect(-34, -36, 30, 22, 3), '#26306B'),
  ]);
}

function drawWeatherSystems(): Layer {
  const frontalCloud = drawBillows(
    { seed: 2, from: [20, 540], to: [150, 480], radius: 18 },
    '#FFFFFF',
    '#BFD9F5',
  );
  return [
    frontalCloud,
    drawRain({
      seed: 2,
      count: 26,
      bounds: [276, 506, 120, 26],
      length: 22,
      color: '#FFFFFFCC',
      strokeWidth: 2,
    }),
    fillPath('M338 500l-16 30h13l-8 28 28-38h-14l10-20Z', '#FFE14D'),
    fillPath(traceCloud(334, 508, 150), createGradient(['#FFFFFF', '#8FA0D9'])),
    fillPath(traceCloud(210, 470, 64) + traceCloud(464, 500, 70), '#FFFFFF'),
  ];
}

export default function drawWeatherSatellite(): CardArt {
  const scanBeam = fillPath(
    'M248 306L280 296L440 530Q340 590 230 540Z',
    createGradient(['#8FFFF0A6', '#8FFFF01F']),
  );

  return {
    background: [
      drawSky('#04101F', '#083A55', '#0E6B80'),
      drawStars({ seed: 15, count: 90 }),
      drawGlow({ x: 20, y: 60, radius: 240, color: '#FFF0C2', opacity: 0.5 }),
      drawGlobe({ x: 250, y: 800, radius: 390, center: [-4, 8], lightAngleDeg: 250 }),
      scanBeam,
      strokePath(traceEllipse(335, 538, 106, 30), '#BFFFF5', 2.5, { dashPattern: [8, 8] }),
      drawWeatherSystems(),
    ],
    subject: drawSatellite(),
  };
}
