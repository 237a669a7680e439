import {
  createGradient,
  fillPath,
  strokePath,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawFaintMeteors, drawMeteors, drawMeteorSilhouettes } from '@/art/layers/meteorShower';
import { drawMilkyWayBand } from '@/art/layers/nightSky';
import { drawPerson } from '@/art/layers/person';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [410, 70];
const METEOR_HEADS: Circle[] = [
  [150, 320, 8],
  [70, 216, 5],
  [110, 110, 4],
  [340, 310, 5],
  [452, 290, 4],
];
const TENT_SIDE = 'M250 396L376 410Q404 490 456 540L340 560H250Z';
const TENT_FRONT = 'M250 396Q284 490 340 560H156Q216 490 250 396Z';
const TENT_DOOR = 'M250 430Q262 510 294 560H204Q238 510 250 430Z';
const GUY_LINES = 'M250 384V398L122 564M376 400V410L484 536';

function drawTent(): Layer {
  return [
    strokePath(GUY_LINES, '#FFE0B0', 2),
    fillPath(TENT_SIDE, createGradient(['#F5762A', '#A8321F'], [0, 0.6], [1, 0.4])),
    fillPath(TENT_FRONT, createGradient(['#FF9A3D', '#FFC266'])),
    fillPath(TENT_DOOR, createGradient(['#FFD98A', '#FFFBE3'])),
    drawPerson({ x: 256, y: 560, height: 88, pose: 'sitting', color: '#4A1F1F', isMirrored: true }),
  ];
}

export default function drawPerseids(): CardArt {
  const tent = drawTent();
  return {
    background: [
      drawSky('#080C30', [0.45, '#142670'], [0.76, '#1F7A9E']),
      drawMilkyWayBand({
        seed: 7,
        x: 260,
        y: 230,
        rotationDeg: -56,
        color: '#7C4DDB',
        coreColor: '#E3C7FF',
      }),
      drawStars({ seed: 207 }),
      drawFaintMeteors({
        radiant: RADIANT,
        seed: 5,
        count: 16,
        bounds: [10, 60, 480, 360],
        color: '#E0E7FFAA',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: METEOR_HEADS,
        colors: ['#86F7C4', '#FFB8DE', '#BFDBFE', '#FDE68A'],
      }),
      drawHills({ seed: 3, y: 510, height: 70, fill: '#14406B' }),
      drawPines({ seed: 2, fromX: -20, toX: 520, y: 550, height: 120, count: 14, fill: '#0B2447' }),
      drawHills({ seed: 8, y: 544, height: 14, fill: '#08152E' }),
      drawGlow({ x: 260, y: 550, radius: 250, radiusY: 100, color: '#FF9A3D', opacity: 0.8 }),
      drawPerson({
        x: 84,
        y: 564,
        height: 90,
        pose: 'pointing',
        color: '#2A2447',
        coatColor: '#F5B83D',
        skinColor: '#D9946B',
      }),
    ],
    subject: tent,
    silhouette: [tent, drawMeteorSilhouettes(RADIANT, METEOR_HEADS)],
  };
}
