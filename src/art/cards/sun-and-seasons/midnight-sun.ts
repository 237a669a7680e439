import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

/** Hourly positions of the Sun, which is lowest at midnight and stays above the horizon. */
function drawSunSequence(): Layer {
  const hourlySuns = traceRepeated(9, (index) => {
    const hourOffset = index - 6;
    return traceCircle(366 + hourOffset * 58, 388 - 150 * (1 - Math.cos(hourOffset * 0.46)), 13);
  });
  return [
    fillPath(hourlySuns, '#FFF3C4', { stroke: '#FFE9A04D', strokeWidth: 12 }),
    drawSun({ x: 366, y: 390, radius: 31, glowColor: '#FFE27A' }),
  ];
}

function drawPuffin(): Layer {
  const body =
    'M38-226C32-262-6-274-32-256C-54-240-54-212-50-190C-84-150-92-80-112-24L-66-36Q-30-8 14-28C62-58 66-130 34-178Z';
  const belly = 'M32-164C64-120 58-58 14-28Q-22-12-52-32C-14-66-22-130-6-160Q14-154 32-164Z';
  const face = 'M34-240C14-256-26-248-32-220C-28-192 6-180 32-188Z';
  const bill = 'M30-246C58-246 80-224 84-202C70-186 46-182 28-188Q38-216 30-246Z';
  const billBase = 'M30-246Q40-246 48-242Q58-214 46-185Q36-185 28-188Q38-216 30-246Z';
  const wing = 'M-34-164C-4-130-24-66-92-40C-84-90-70-150-34-164Z';
  const feet = 'M-30-26h10v18L4 2H-34ZM2-28h10v18L42 0H0Z';
  return transformLayer({ x: 150, y: 520, scale: 1.1 }, [
    fillPath(feet, '#FF6F24'),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#35304E', '#14122A'], [1, 0], [0, 0.6]),
      rimColor: '#FFE7A0',
      shadowOffset: [-4, 1],
    }),
    fillPath(belly + face, createGradient(['#C7BAD4', '#FFF9E8'], [0.1, 0], [0.8, 0])),
    fillPath(wing, createGradient(['#45405E', '#1A1730'])),
    fillPath(bill, '#F4401E'),
    fillPath(billBase, '#505A80', { stroke: '#FFD24A', strokeWidth: 3 }),
    strokePath('M34-208Q58-202 82-203M62-232Q68-212 60-190', '#9C1E14', 2),
    fillPath('M4-236L12-219Q4-210-2-217L-20-214-3-222Z' + traceCircle(4, -221, 6), '#1A1730'),
    fillCircle(6, -223, 1.8, '#FFFFFF'),
  ]);
}

export default function drawMidnightSun(): CardArt {
  const headlands = fillPath(
    'M0 440V330L40 300 70 350 120 340 200 410 250 420 280 440ZM440 440L470 416 500 408V440Z',
    '#C8605A',
  );
  const sea = fillRect(0, 438, 500, 262, createGradient(['#F9A84A', [0.3, '#B4485A'], '#3A1E4E']));
  const cliff = 'M0 510Q120 504 236 520L262 548 250 590 290 700H0Z';
  const turf = fillPath(
    'M0 508Q120 502 238 518L252 536Q210 548 170 538T80 546T0 540Z',
    createGradient(['#3F5A32', '#B4AC3E'], [0, 0], [1, 0]),
  );
  return {
    background: [
      drawSky([0, '#1F5F7E'], [0.22, '#B8807A'], [0.42, '#F79A44'], [0.62, '#FFCB52']),
      drawCloudStreaks(
        [
          [380, 150, 130],
          [440, 240, 80],
        ],
        '#FFD9A066',
      ),
      drawSunSequence(),
      headlands,
      sea,
      drawWaterHighlights({ seed: 8, x: 366, y: 446, width: 110, height: 150, color: '#FFE9A8' }),
      drawDistantBirds(
        [
          [350, 200, 16],
          [396, 180, 10],
        ],
        '#4A2A44',
      ),
      drawRimLitShape({
        pathData: cliff,
        fill: '#2A1C38',
        rimColor: '#F79A54',
        shadowOffset: [-5, 0],
      }),
      turf,
    ],
    subject: drawPuffin(),
    foreground: drawDots({
      seed: 3,
      count: 16,
      bounds: [0, 522, 230, 20],
      maxRadius: 5,
      color: '#FFA3C4',
    }),
  };
}
