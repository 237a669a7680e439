import {
  createGradient,
  createRadialGradient,
  fadeLayer,
  fillCircle,
  fillPath,
  strokePath,
  traceArc,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawRain } from '@/art/layers/particles';
import { drawPerson } from '@/art/layers/person';
import { drawSky } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const RAINBOW_CENTER: Point = [250, 400];
const SPECTRUM_COLORS = [
  '#FF5A5F',
  '#FF9F43',
  '#FFE45E',
  '#5FDB7A',
  '#3FB8F5',
  '#5B6EF0',
  '#A66BEA',
];
const BRIDGE = 'M60 520V478Q150 462 250 424Q350 462 440 478V520H340A92 74 0 0 0 160 520Z';

function drawRainbow(): Layer {
  return SPECTRUM_COLORS.map((color, index) =>
    strokePath(traceArc(RAINBOW_CENTER, 232 - index * 11, 168, 372), color, 12),
  );
}

/** The secondary bow is fainter than the primary and has red on the inside. */
function drawSecondaryBow(): Layer {
  return fadeLayer(
    0.22,
    SPECTRUM_COLORS.map((color, index) =>
      strokePath(traceArc(RAINBOW_CENTER, 286 + index * 7, 180, 360), color, 8),
    ),
  );
}

function drawBridge(): Layer {
  const archStones = 'M153 518A99 80 0 0 1 347 518';
  const parapet = 'M60 478Q150 462 250 424Q350 462 440 478';
  return [
    drawPerson({
      x: 244,
      y: 430,
      height: 76,
      pose: 'pointing',
      color: '#27305A',
      coatColor: '#EF4444',
      skinColor: '#F2B48C',
    }),
    fillPath(BRIDGE, createGradient(['#F7D9A0', '#B5825A'])),
    strokePath(archStones, '#8F6248', 12, { dashPattern: [13, 3], lineCap: 'butt' }),
    strokePath(parapet, '#FFF0C9', 7),
  ];
}

export default function drawRainbowWeather(): CardArt {
  const sky = [
    drawSky('#252F5E', '#4C5E94', '#9DB4CF', '#9DB4CF'),
    drawBillows({ seed: 4, from: [0, 30], to: [500, 40], radius: 70 }, '#1C2450', '#46558A'),
    fillCircle(...RAINBOW_CENTER, 170, createRadialGradient(['#FFFFFF11', '#FFFFFF44'])),
    drawRain({ seed: 2, count: 110, bounds: [0, 70, 520, 350], color: '#DCE8FF44' }),
  ];
  const river = 'M226 470H274Q330 520 420 700H60Q170 530 226 470Z';
  const valley = [
    drawRidge({ seed: 4, y: 440, height: 70, fill: '#6F9CA8' }),
    drawHills({
      seed: 6,
      y: 460,
      height: 60,
      peakCount: 2,
      fill: createGradient(['#C4E35A', '#3F9E4A', '#14532D']),
    }),
    fillPath(river, createGradient(['#CDEFFA', '#2A7FC0'])),
    drawWaterHighlights({ seed: 2, x: 248, y: 510, width: 100, height: 100, color: '#FFFFFF99' }),
  ];
  const bushes = [
    drawBillows({ seed: 3, from: [-10, 490], to: [130, 556], radius: 46 }, '#8FD14F', '#17603A'),
    drawBillows({ seed: 8, from: [376, 556], to: [510, 486], radius: 46 }, '#8FD14F', '#17603A'),
  ];
  return {
    background: [sky, drawSecondaryBow(), fadeLayer(0.92, drawRainbow()), valley],
    subject: drawBridge(),
    foreground: bushes,
    silhouette: [drawRainbow(), drawBridge()],
  };
}
