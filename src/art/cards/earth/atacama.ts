import {
  createAbsoluteGradient,
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawRidge, traceMudCracks } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawCactus(): Layer {
  const trunk = 'M190 530V150';
  const arms = 'M190 400H150Q116 400 116 364V262M190 344H232Q266 344 266 308V216';
  const ribs =
    'M178 530V152M202 530V152M190 530V130M164 400H150Q116 400 116 364V252M216 344H232Q266 344 266 308V206';
  const skin = createAbsoluteGradient(['#124A4A', '#2F8F62', '#A5D06B'], [100, 0], [290, 0]);
  const blossom = fillPath(
    traceRepeated(7, (index) => traceLeaf([266, 200], 30, 186 + index * 28, 13)),
    createGradient(['#FFFFFF', '#FF5FA2']),
  );
  return [
    strokePath(trunk, '#FFE9B0', 70, { dashPattern: [1.3, 13], lineCap: 'butt' }),
    strokePath(arms, '#FFE9B0', 53, { dashPattern: [1.3, 13], lineCap: 'butt' }),
    strokePath(arms, skin, 40),
    strokePath(
      trunk,
      createAbsoluteGradient(['#14524C', '#3F9F66', '#B5DB72'], [162, 0], [218, 0]),
      56,
    ),
    strokePath(ribs, '#0B383859', 2.5),
    blossom,
  ];
}

function drawCrackedGround(): Layer {
  return [
    fillRect(0, 432, 500, 268, createGradient(['#FBD5A0', '#DB8F5E', '#7A3A34'])),
    strokePath(traceMudCracks(414), '#7A342E80', 1.8),
  ];
}

function drawVicuna(): Layer {
  const outline =
    'M-26-34Q-26-48-8-47H10Q16-50 17-74L15-86L22-79L34-74V-69L25-68Q28-40 18-30L17 0H13L10-27H-12L-19-15L-18 0H-22L-25-18Z';
  return transformLayer({ x: 400, y: 484, isMirrored: true }, [
    fillPath(outline, createGradient(['#8A4426', '#D98A45'], [0, 0], [1, 0])),
    fillPath('M24-52Q26-36 16-28Q14-42 24-52Z', '#FFF3DC'),
  ]);
}

export default function drawAtacama(): CardArt {
  const volcano = [
    fillPath(
      'M170 434Q290 360 350 272H378Q430 360 520 410V434Z',
      createGradient(['#6B4A9A', '#C9708A', '#FFB08A'], [0, 0], [1, 0]),
    ),
    fillPath('M350 272H378L398 304L378 294L370 314L356 294L330 300Z', '#FFF0EB'),
  ];

  return {
    background: [
      drawSky([0, '#1424A0'], [0.35, '#4F86E8'], [0.6, '#FFD9D0']),
      drawSun({ x: 410, y: 140, radius: 24, glowColor: '#FFFFFF' }),
      volcano,
      drawRidge({ seed: 4, y: 436, height: 56, peakCount: 6, fill: '#C4584A' }),
      drawCrackedGround(),
      fillPath('M166 548L0 590V630L214 556Z', '#4A203859'),
      drawVicuna(),
    ],
    subject: drawCactus(),
    foreground: fillPath(
      'M140 562l14-26 30-4 20 12 26-8 22 26Z',
      createGradient(['#5E2E38', '#D98A5E'], [0, 0], [1, 0]),
    ),
  };
}
