import {
  createGradient,
  createRadialGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawMoon } from '@/art/layers/moon';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { traceDrip } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const IRON = '#1A1238';

function drawLantern(): Layer {
  const bracket = strokePath(
    'M0 130H210Q246 130 246 104Q244 86 226 90Q214 98 226 108M0 226Q90 220 110 160Q112 138 90 140Q72 150 88 166M180 130V166',
    IRON,
    8,
  );
  const glass = 'M122 232H238L216 350H144Z';
  const cap = fillPath(
    'M108 234Q150 212 164 178H196Q210 212 252 234ZM138 348H222L206 368H190L180 392L170 368H154Z' +
      traceCircle(180, 172, 11),
    IRON,
  );
  return [
    bracket,
    drawGlow({ x: 180, y: 292, radius: 190, color: '#FFC46B', opacity: 0.75 }),
    fillPath(glass, createRadialGradient(['#FFFFFF', '#FFE58A', '#FF9F3D'], [0.5, 0.55], 0.65)),
    fillPath(traceDrip(180, 308, 13), '#FFFFFF'),
    strokePath(`${glass}M154 232L162 350M206 232L198 350`, IRON, 5),
    cap,
  ];
}

function drawRoofCat(): Layer {
  const cat =
    'M346 470C330 440 346 410 362 398Q350 388 353 372L351 348L368 361Q376 358 384 361L400 348L399 374Q401 388 391 398C410 416 418 446 404 470Z';
  return [
    fillPath(
      traceRect(334, 480, 84, 90) + traceRect(326, 468, 100, 16, 3),
      createGradient(['#6B3050', '#24163F'], [0, 0], [1, 0]),
    ),
    strokePath('M402 464Q446 466 440 430Q436 412 450 406', IRON, 9),
    transformLayer({ x: -2.5, y: -1 }, fillPath(cat, '#FFC98A')),
    fillPath(cat, IRON),
    fillPath(traceEllipse(364, 378, 3.5, 4.5) + traceEllipse(381, 378, 3.5, 4.5), '#FFE36B'),
  ];
}

export default function drawYourTwilight(): CardArt {
  const nearRoof = fillPath('M0 620L250 540H500V700H0Z', createGradient(['#2C1A4A', '#120C2A']));
  const moths = fillPath(
    traceLeaf([274, 270], 14, -60) +
      traceLeaf([274, 270], 14, 10) +
      traceLeaf([92, 318], 12, 200) +
      traceLeaf([92, 318], 12, 260),
    '#FFF0C2',
  );

  return {
    background: [
      drawSky(
        [0, '#111A5C'],
        [0.3, '#3A3FA8'],
        [0.52, '#B45CA8'],
        [0.66, '#FF8F6B'],
        [0.76, '#FFD98A'],
      ),
      drawStars({ seed: 17, count: 44, bounds: [0, 0, 500, 260] }),
      drawSparkles([[336, 236, 11]]),
      drawMoon({
        x: 404,
        y: 160,
        radius: 28,
        phaseDeg: 48,
        rotationDeg: 65,
        shadowColor: '#5A5FC0',
      }),
      drawBuildingRow({
        seed: 3,
        y: 560,
        height: 84,
        count: 9,
        fill: '#8A4682',
        windowColor: '#FFD98A',
      }),
      drawBuildingRow({
        seed: 8,
        y: 630,
        height: 116,
        count: 6,
        fill: '#452566',
        windowColor: '#FFC95A',
      }),
    ],
    subject: [drawLantern(), drawRoofCat()],
    foreground: [nearRoof, moths],
  };
}
