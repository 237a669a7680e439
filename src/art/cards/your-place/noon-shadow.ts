import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawPlaza(): Layer {
  const joints =
    traceRepeated(13, (index) => traceLine([index * 60 - 110, 230], [index * 130 - 530, 700])) +
    traceRepeated(8, (index) => `M0 ${246 + index * 22 + index * index * 5}H500`);
  const arches = traceRepeated(5, (index) => `M${index * 110 - 6} 230V140a36 36 0 0 1 72 0v90Z`);
  const roofTiles = traceRepeated(21, (index) => traceRect(index * 25 - 6, 30, 23, 36, 10));
  return [
    drawSky([0, '#1B9AE0'], [0.1, '#8FDCFA']),
    fillRect(0, 50, 500, 182, createGradient(['#D9B9B0', [0.25, '#FFF8E8'], '#FFEBC8'])),
    fillPath(arches, createGradient(['#1F3F8F', '#4C9AD4'])),
    fillPath(roofTiles, createGradient(['#F58A4E', '#C2482A'])),
    fillRect(0, 230, 500, 470, createGradient(['#FFDFA0', '#F7A862', '#C9603C'])),
    strokePath(joints, '#B4553033', 2),
    drawGlow({ x: 260, y: 400, radius: 280, radiusY: 190, color: '#FFF6D0', opacity: 0.6 }),
  ];
}

function drawOrangeTree(): Layer {
  return [
    fillEllipse(436, 280, 46, 11, '#6B3A6B66'),
    strokePath('M420 240V180', '#6B3A22', 6),
    fillPath('M396 232h48l-8 42h-32Z', createGradient(['#E8794A', '#A8402A'], [0, 0], [1, 0])),
    fillPath(
      traceCircles([
        [420, 150, 40],
        [392, 172, 26],
        [448, 172, 27],
      ]),
      createGradient(['#8FD45A', '#1F7A4A']),
    ),
    fillPath(
      traceCircles([
        [404, 142, 6],
        [436, 156, 6],
        [388, 176, 6],
        [420, 178, 6],
        [456, 180, 6],
      ]),
      '#FF9F1C',
    ),
  ];
}

function drawShadow(): Layer {
  const limbs = 'M-16 0L-11 60M16 0L11 60M-16 104L-48 112L-70 136M16 104L48 112L70 136';
  const torsoAndHead =
    'M-28 52H28L22 116H-22Z' + traceEllipse(0, 136, 25, 22) + traceCircle(-8, 162, 8);
  return transformLayer({ x: 200, y: 404, rotationDeg: -26 }, [
    strokePath(limbs, '#7A4468', 17),
    fillPath(torsoAndHead, '#7A4468'),
  ]);
}

export default function drawNoonShadow(): CardArt {
  const chalkRuler = transformLayer(
    { x: 310, y: 376, rotationDeg: -26 },
    strokePath(
      'M0 0V168M-14 0H14M-14 168H14' + traceRepeated(7, (index) => `M0 ${21 + index * 21}h10`),
      '#FFFFFF',
      4.5,
    ),
  );
  const chalks = [
    strokePath('M410 480l26-12', '#35B6E8', 9),
    strokePath('M418 502l28 4', '#FF6FA0', 9),
  ];

  return {
    background: [
      drawPlaza(),
      drawOrangeTree(),
      chalkRuler,
      chalks,
      drawGlow({ x: 150, y: 0, radius: 260, color: '#FFFBE0', opacity: 0.9 }),
    ],
    subject: [
      drawShadow(),
      drawExplorerChild({
        x: 196,
        y: 412,
        scale: 1.35,
        coatColor: '#14B8A6',
        hatColor: '#F43F5E',
        skinColor: '#C98A5E',
        leftArm: [
          [-44, -128],
          [-64, -152],
        ],
        rightArm: [
          [44, -128],
          [64, -152],
        ],
      }),
    ],
  };
}
