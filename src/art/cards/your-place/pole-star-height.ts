import {
  createGradient,
  fillPath,
  fillRect,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceArc,
  traceLine,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { traceStarTrails } from '@/art/layers/nightSky';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky, drawSparkles } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { tracePine } from '@/art/layers/trees';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const OBSERVER: Point = [140, 392];
const ALTITUDE_DEG = 45;
const POLE_STAR = getPolarPoint(OBSERVER, 360, -ALTITUDE_DEG);

function drawAltitudeAngle(): Layer {
  const arc = traceArc(OBSERVER, 250, -ALTITUDE_DEG, 0);
  const sector = fillPath(
    `${arc}L${formatPoint(OBSERVER)}Z`,
    createGradient(['#FFE08A14', '#FFE08A8C'], [0, 0], [1, 0]),
  );
  const ticks = traceRadialTicks({
    center: OBSERVER,
    radius: 232,
    length: 18,
    count: 10,
    startDeg: -ALTITUDE_DEG,
    stepDeg: 5,
  });
  const sightLines = strokePath(
    traceLine(POLE_STAR, OBSERVER, getPolarPoint(OBSERVER, 330, 0)),
    '#FFF6CF',
    4,
    { dashPattern: [1, 11] },
  );
  return [sector, sightLines, strokePath(arc + ticks, '#FFE08A', 4)];
}

export default function drawPoleStarHeight(): CardArt {
  const lake = [
    fillRect(0, 392, 500, 308, createGradient(['#2A9A96', [0.5, '#0A3048']])),
    drawWaterHighlights({ seed: 2, x: 394, y: 408, width: 60, height: 120, color: '#CFF0FF59' }),
  ];
  const cliff = [
    fillPath(
      'M0 510L70 528H190L232 556L250 620L310 700H0Z',
      createGradient(['#123F52', '#04121F']),
    ),
    strokePath('M0 510L70 528H190L232 556', '#5FC9BC', 2.5),
    fillPath(tracePine(16, 524, 230), '#062232'),
  ];
  const observer = drawExplorerChild({
    x: 124,
    y: 530,
    scale: 1.14,
    coatColor: '#FF7A45',
    hatColor: '#FFD24D',
    skinColor: '#D9A074',
    rightArm: [
      [42, -148],
      [68, -174],
    ],
  });

  return {
    background: [
      drawSky([0, '#060F2E'], [0.32, '#0E3F5E'], [0.56, '#3FB8A8']),
      strokePath(
        traceStarTrails({ seed: 1, pole: POLE_STAR, spacing: 8, sweepDeg: 56 }),
        '#BFE3FF80',
        1.7,
      ),
      strokePath(
        traceStarTrails({ seed: 5, pole: POLE_STAR, spacing: 8, sweepDeg: 56 }),
        '#FFE0B059',
        1.7,
      ),
      drawGlow({ x: POLE_STAR[0], y: POLE_STAR[1], radius: 100, color: '#CFF0FF', opacity: 0.85 }),
      drawRidge({ seed: 9, y: 394, height: 34, peakCount: 5, fill: '#14566A' }),
      lake,
      cliff,
    ],
    subject: [drawAltitudeAngle(), observer, drawSparkles([[...POLE_STAR, 38]])],
  };
}
