import {
  createGradient,
  createRadialGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawSky } from '@/art/layers/sky';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawCar(): Layer {
  const cabin = 'M142 430L166 334H334L358 430Z';
  const windscreen = 'M162 420L180 346H320L338 420Z';
  const glassGlare = 'M206 420l40-74h24l-40 74ZM244 420l40-74h9l-40 74Z';
  const wingsAndMirrors =
    traceRect(102, 432, 296, 104, 46) +
    traceEllipse(122, 408, 17, 11) +
    traceEllipse(378, 408, 17, 11);
  const grille = traceRepeated(
    3,
    (index) => `M${214 - index * 5} ${486 + index * 11}h${72 + index * 10}`,
  );
  const bumper = 'M104 530H396';
  return [
    fillPath(traceRect(116, 510, 50, 60, 12) + traceRect(334, 510, 50, 60, 12), '#171C33'),
    fillPath(
      cabin + wingsAndMirrors + traceRect(142, 410, 216, 50),
      createGradient(['#A51D35', '#F04A45', '#A51D35']),
    ),
    fillPath(windscreen, createGradient(['#14203F', '#3F6A9E'])),
    fillPath(glassGlare, '#FFFFFF26'),
    fillPath(
      traceCircle(152, 486, 23) + traceCircle(348, 486, 23),
      createRadialGradient(['#FFFFFF', '#FFE08A']),
      { stroke: '#DDE5F2', strokeWidth: 5 },
    ),
    strokePath(grille, '#5A1024', 5),
    strokePath(bumper, '#B9C5DB', 12),
  ];
}

function drawSnowLoad(): Layer {
  const roofSnow =
    'M146 354C110 340 122 290 126 256C120 170 176 138 250 138S384 170 376 256C380 292 392 342 354 354Q330 370 306 354Q276 368 246 356Q216 372 192 356Q166 366 146 354Z';
  const bonnetSnow =
    'M112 452C108 416 170 404 250 404S392 416 388 452Q360 462 330 452Q296 478 256 464Q210 478 176 454Q140 462 112 452Z';
  const snowStrata = 'M130 300Q240 326 372 298M132 244Q260 268 370 240';
  const shading = createGradient([
    [0.35, '#FFFFFF'],
    [1, '#A9BFEB'],
  ]);
  return [
    fillPath(roofSnow, shading),
    strokePath(snowStrata, '#9FB6E555', 3),
    fillPath(bonnetSnow, shading),
  ];
}

function drawShovel(): Layer {
  const handle = 'M0-40V-150l-14-24h28L0-150';
  return transformLayer({ x: 434, y: 540, rotationDeg: 8 }, [
    strokePath(handle, '#D9984F', 7),
    fillPath(traceRect(-28, -52, 56, 70, 9), '#FACC15'),
  ]);
}

function drawLadenPines(): Layer {
  const pines = tracePine(36, 540, 420) + tracePine(474, 530, 380);
  return [
    transformLayer({ y: 16 }, fillPath(pines, '#14304F')),
    fillPath(pines, createGradient(['#B9CCF0', '#5F7DBA']), { stroke: '#8FA8DB', strokeWidth: 5 }),
  ];
}

export default function drawHeavySnow(): CardArt {
  const drift = 'M0 500C70 480 90 552 190 552S340 560 400 540S470 520 500 524V700H0Z';
  return {
    background: [
      drawSky('#1B2A5C', '#3F5C9E', '#8FA8DB', '#8FA8DB'),
      drawPines({ seed: 2, fromX: 0, toX: 500, y: 520, height: 260, count: 9, fill: '#3F5C9E' }),
      fillRect(0, 490, 500, 210, '#8FA8DB'),
      drawLadenPines(),
      drawDots({
        seed: 1,
        count: 190,
        bounds: [0, 0, 500, 540],
        maxRadius: 3.4,
        color: '#FFFFFF99',
      }),
    ],
    subject: [drawCar(), drawSnowLoad(), drawShovel()],
    foreground: [
      fillPath(drift, createGradient(['#FFFFFF', '#8FA8DB'])),
      drawDots({ seed: 4, count: 80, bounds: [0, 0, 500, 580], maxRadius: 8, color: '#FFFFFFDD' }),
    ],
  };
}
