import {
  createAbsoluteGradient,
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  mixColors,
  setAlpha,
  strokePath,
  traceCircle,
  transformLayer,
  type Color,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawGrassBlades, traceLeaf } from '@/art/layers/leavesAndGrass';
import { drawMoon } from '@/art/layers/moon';
import { drawSky, drawStars, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawDayAndNightSky(): Layer {
  const nightHalf = fillRect(
    0,
    0,
    290,
    700,
    createGradient(
      [
        [0, '#1B2260'],
        [0.72, '#3A3F9A'],
        [0.86, '#D59BD0CC'],
        [1, '#FFD9C200'],
      ],
      [0, 0],
      [1, 0],
    ),
  );
  return [
    drawSky('#4DB8F0', '#C6F0F5', '#FFF6CC'),
    drawSun({ x: 400, y: 140, radius: 40 }),
    nightHalf,
    drawStars({ seed: 4, count: 60, bounds: [0, 0, 220, 440] }),
    drawMoon({ x: 92, y: 140, radius: 40, phaseDeg: 90 }),
  ];
}

function drawCrocus(transform: Transform, lightColor: Color, darkColor: Color): Layer {
  const stem = 'M-13-16Q-4 60-8 190H8Q6 60 13-16Z';
  const rearPetals =
    'M0 0C-70-40-84-130-50-178Q-28-166-20-148Q-14-180 0-194Q16-180 22-148Q32-168 52-178C84-130 70-40 0 0Z';
  const stigma = 'M0-80V-160M0-100L-20-150M0-100L22-152';
  const leftPetal = 'M0 6C-70-10-112-80-102-152C-40-140 4-80 0 6Z';
  const rightPetal = 'M0 6C70-10 112-80 102-152C40-140-4-80 0 6Z';
  const frontPetal = 'M0 10C-62-24-56-100 0-134C56-100 62-24 0 10Z';
  const veins =
    'M0 0V-104M-4-8Q-26-50-20-88M4-8Q26-50 20-88M-44-40Q-78-76-86-124M44-40Q78-76 86-124';
  const midColor = mixColors(lightColor, darkColor, 0.5);
  return transformLayer(transform, [
    fillPath(stem, createGradient([darkColor, '#F3F0DC', '#9AD47E'])),
    fillPath(rearPetals, createGradient([midColor, [0.45, darkColor]])),
    strokePath(stigma, '#FFA51F', 10),
    fillPath(
      leftPetal + rightPetal,
      createGradient([lightColor, midColor, darkColor], [0.9, 0], [0.2, 0.9]),
    ),
    fillPath(frontPetal, createGradient([lightColor, midColor], [0.8, 0.1], [0.2, 1])),
    strokePath(veins, setAlpha(darkColor, 0.4), 2.5),
  ]);
}

function drawBee(): Layer {
  return transformLayer({ x: 412, y: 266, rotationDeg: -14 }, [
    fillPath(traceLeaf([0, -8], 34, -70, 20) + traceLeaf([2, -8], 30, -34, 16), '#FFFFFFD9'),
    fillEllipse(0, 0, 21, 15, '#FFC21F'),
    fillPath(
      traceCircle(-22, 1, 9) +
        'M-7-14h7q4 14 0 29l-7-1q4-14 0-28ZM8-14l7 3q3 11 0 22l-7 3q4-14 0-28Z',
      '#33234A',
    ),
  ]);
}

export default function drawSpringEquinox(): CardArt {
  const meadow = [
    drawHills({
      seed: 3,
      y: 480,
      height: 80,
      peakCount: 2,
      fill: createAbsoluteGradient(['#35528F', '#A9DDA6'], [120, 0], [380, 0]),
    }),
    drawHills({
      seed: 8,
      y: 530,
      height: 60,
      peakCount: 2,
      fill: createAbsoluteGradient(['#1F4A66', '#5CC072'], [120, 0], [380, 0]),
    }),
  ];
  const leaves = drawGrassBlades(
    { seed: 6, count: 18, bounds: [150, 575, 190, 6], height: 190 },
    createGradient(['#8FE07A', '#14683F']),
  );
  const meltingSnow = fillPath(
    'M0 560Q70 530 140 566T290 578T420 552Q470 540 500 556V700H0Z',
    createGradient(['#FFFFFF', '#8EA5E0'], [0.8, 0], [0.2, 0.7]),
  );
  return {
    background: [drawDayAndNightSky(), meadow],
    subject: [
      leaves,
      drawCrocus({ x: 136, y: 486, scale: 0.56, rotationDeg: -26 }, '#E6DEFF', '#6F63D2'),
      drawCrocus({ x: 366, y: 486, scale: 0.58, rotationDeg: 24 }, '#FFF3A3', '#F08C0C'),
      drawCrocus({ x: 250, y: 398, scale: 1.06 }, '#F0CCFF', '#7A24CC'),
    ],
    foreground: [meltingSnow, drawBee()],
  };
}
