import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  traceScattered,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawFlowerpotRock(placement: Transform): Layer {
  const stack =
    'M-56 0L-34-22L-38-48L-30-70L-48-104L-74-124L-80-156L-96-176L-86-208L-94-236L-76-282Q0-304 70-280L74-252L92-232L80-196L84-166L60-140L54-112L30-88L34-58L26-36L60 0Z';
  const beddingPlanes =
    'M-90-240Q-20-236 40-256M-40-206Q20-204 84-224M-84-176Q-40-170 10-180M-10-146L66-160';
  const tideZone = 'M-100-136Q-60-126-40-136T10-132T100-138V0H-100Z';
  const trees =
    tracePine(-48, -280, 70) +
    tracePine(-12, -286, 104) +
    tracePine(26, -284, 80) +
    tracePine(54, -278, 54);
  return transformLayer(placement, [
    drawRimLitShape({
      pathData: stack,
      fill: createGradient(['#C8643E', '#6A2E3A'], [0, 0], [1, 0.3]),
      rimColor: '#FFB878',
      shadowOffset: [10, 2],
      markings: [
        strokePath(beddingPlanes, '#54223466', 4),
        fillPath(tideZone, createGradient(['#1E3A34CC', '#3A4A22AA'])),
      ],
    }),
    fillPath(
      trees + traceBillows(2, [-72, -282, 9], [0, -290, 11], [68, -280, 9]),
      createGradient(['#4A9450', '#123E3A'], [0, 0], [1, 0.6]),
    ),
  ]);
}

function drawStrandedBoat(): Layer {
  return transformLayer({ x: 384, y: 548, rotationDeg: 11 }, [
    strokePath('M-8-70V-112M-8-100L50-34', '#2A2440', 2.5),
    fillPath('M-34-36L-28-72H12V-30Z', '#FFF6E6'),
    fillPath('M-24-64H-10V-50H-26ZM-5-64H7V-50H-5Z', '#24486A'),
    fillPath(
      'M-76-50Q-20-30 66-32L60 0H-44Q-68-16-76-50Z',
      createGradient([
        [0, '#2CC4C8'],
        [0.68, '#127C98'],
        [0.7, '#D6363A'],
      ]),
    ),
    strokePath('M-76-50Q-20-30 66-32', '#FFF6E6', 4),
  ]);
}

export default function drawBayOfFundy(): CardArt {
  const highTideLine = 'M-10 392H510';
  const tidePools = traceScattered({ seed: 3, count: 12, bounds: [0, 486, 500, 130] }, (x, y) =>
    traceRoundedOutline({ seed: x, x, y, radius: 54, radiusY: 5, roughness: 0.4 }),
  );
  return {
    background: [
      drawSky([0, '#1F4A84'], [0.3, '#6A9CC8'], [0.5, '#F5C0C0'], [0.62, '#FFE6C4']),
      drawGlow({ x: 396, y: 160, radius: 130, color: '#FFF6DC' }),
      drawMoon({ x: 396, y: 160, radius: 46 }),
      fillRect(0, 436, 500, 60, createGradient(['#4A90B0', '#B8DCDC'])),
      fillPath('M0 462Q160 456 280 470T500 468V700H0Z', createGradient(['#D08E74', '#4A2634'])),
      fillPath(tidePools, '#C4DCEEAA'),
      fillPath(traceEllipse(200, 542, 100, 9) + traceEllipse(396, 554, 70, 8), '#3A1C2C66'),
      fillPath(`${highTideLine}V440H-10Z`, createGradient(['#22B8D866', '#22B8D800'])),
      strokePath(highTideLine, '#FFFFFF', 3, { dashPattern: [9, 8] }),
    ],
    subject: [
      drawFlowerpotRock({ x: 350, y: 472, scale: 0.56 }),
      drawFlowerpotRock({ x: 160, y: 542, scale: 1.12 }),
      drawStrandedBoat(),
    ],
    foreground: drawPerson({
      x: 66,
      y: 552,
      height: 46,
      pose: 'pointing',
      color: '#2A2440',
      coatColor: '#FACC15',
    }),
  };
}
