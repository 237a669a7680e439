import {
  createAbsoluteGradient,
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { drawGlobe } from '@/art/layers/globe';
import { drawMoon } from '@/art/layers/moon';
import { drawGlow, drawSky, drawStars, drawSun } from '@/art/layers/sky';
import { tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawTunnel(): Layer {
  const shaft = 'M0-132V132';
  const rungs = traceRepeated(18, (index) => `M-7 ${index * 15 - 128}h14`);
  return [
    strokePath(shaft, '#5B2B22', 38, { lineCap: 'butt' }),
    strokePath(
      shaft,
      createAbsoluteGradient(
        ['#A8532B', '#FF8A2B', '#FFF2A8', '#FF8A2B', '#A8532B'],
        [0, -132],
        [0, 132],
      ),
      28,
      { lineCap: 'butt' },
    ),
    drawGlow({ x: 0, y: 0, radius: 84, color: '#FFC94D', opacity: 0.85 }),
    strokePath(`M-7-150V150M7-150V150${rungs}`, '#5B2B22', 2.5),
  ];
}

function drawGarden(): Layer {
  const house = transformLayer({ rotationDeg: -42 }, [
    fillRect(-22, -166, 44, 40, createGradient(['#FFF4DC', '#E8C39E'], [0, 0], [1, 0])),
    fillPath(tracePolygon([-29, -164], [0, -192], [29, -164]), '#E0483A'),
    fillPath(traceRect(-14, -156, 11, 11) + traceRect(4, -154, 11, 22), '#3B5BA5'),
  ]);
  const pines = transformLayer(
    { rotationDeg: 48 },
    fillPath(tracePine(0, -128, 66) + tracePine(28, -126, 46), '#17795A'),
  );
  const soilHeap = fillPath('M18-131Q36-168 62-117Z', '#8A4A2B');
  const spade = [
    strokePath('M8-196L34-156', '#6B3A1E', 4),
    fillPath('M25-157l14-9 10 17-2 9-10 1Z', '#E3ECF5'),
  ];
  return [
    house,
    pines,
    soilHeap,
    spade,
    drawExplorerChild({
      x: -26,
      y: -128,
      scale: 0.55,
      rotationDeg: -6,
      coatColor: '#FFC531',
      hatColor: '#E8402A',
      rightArm: [
        [42, -106],
        [70, -112],
      ],
    }),
  ];
}

function drawWhale(): Layer {
  const body = fillPath(
    'M-74 0C-80-62-10-70 22-34Q44-12 54-40Q34-50 36-68Q54-66 62-52Q72-66 90-62Q86-44 68-38Q68 8 20 14Z',
    createGradient(['#9CC2FF', '#4A68D4']),
  );
  const spout = strokePath('M-38-58Q-38-84-56-84M-36-58Q-34-92-16-84M-37-60V-90', '#CFF4FF', 4);
  const smile = strokePath('M-73-16Q-54-6-38-16', '#1D2A6B', 2.5);
  return transformLayer({ x: -36, y: 134, rotationDeg: 194 }, [
    spout,
    body,
    smile,
    fillCircle(-34, -29, 4, '#121A4A'),
  ]);
}

export default function drawAntipode(): CardArt {
  const clouds = fillPath(traceCloud(70, 230, 130) + traceCloud(440, 200, 110), '#FFFFFFB3');

  return {
    background: [
      drawSky(
        [0, '#5CC3F5'],
        [0.28, '#CDEFFF'],
        [0.44, '#F7A98B'],
        [0.58, '#5B3F9E'],
        [0.8, '#12164A'],
      ),
      drawSun({ x: 84, y: 120, radius: 26 }),
      clouds,
      drawStars({ seed: 4, count: 70, bounds: [0, 400, 500, 300] }),
      drawMoon({ x: 428, y: 500, radius: 22 }),
    ],
    subject: transformLayer({ x: 250, y: 332, rotationDeg: 12 }, [
      drawWhale(),
      drawGarden(),
      drawGlobe({ x: 0, y: 0, radius: 134, center: [-30, 8] }),
      drawTunnel(),
    ]),
  };
}
