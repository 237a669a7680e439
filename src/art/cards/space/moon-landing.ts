import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawSpacesuit } from '@/art/layers/spacesuit';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawLunarModule(): Layer {
  const legs = strokePath(
    'M-56-84L-96-66L-122 0M-56-44L-108-34M56-84L96-66L122 0M56-44L108-34M-134 0h24M110 0h24',
    '#E0A83D',
    6,
  );
  const descentStage = [
    fillPath('M-18-40H18L28-14H-28Z', '#3A3A55'),
    fillRect(-68, -98, 136, 60, createGradient(['#FFEB99', '#E8A02A', '#8A4A1A'], [0, 0], [1, 0])),
    fillPath(traceRect(-46, -98, 20, 60) + traceRect(30, -98, 24, 60), '#2A2034'),
  ];
  const ascentStage = [
    fillPath(
      'M-50-98L-66-124L-54-160L-26-182H28L56-162L68-126L50-98Z',
      createGradient(['#FFFFFF', '#BCC2DB', '#5A608A'], [0, 0], [1, 0]),
    ),
    fillPath('M-28-100L-36-146L-18-172H18L36-146L28-100Z', '#E6E9F5'),
    fillPath(
      'M-30-152L-8-160L-10-138ZM30-152L8-160L10-138Z' + traceRect(-12, -128, 24, 26, 3),
      '#1B1F44',
    ),
  ];
  const antenna = strokePath(
    'M30-182l12-22M32-210q14 0 20 14M-26-182l-8-24M-76-136h14M62-136h14M-72-144v16M72-144v16',
    '#DDE2F2',
    3.5,
  );
  const ladder = strokePath(
    `M-9-98V4M9-98V4M-16 6h32${traceRepeated(7, (index) => `M-9 ${index * 13 - 88}h18`)}`,
    '#F5F6FC',
    2.6,
  );
  return transformLayer({ x: 316, y: 420, scale: 1.16 }, [
    legs,
    descentStage,
    antenna,
    ascentStage,
    ladder,
  ]);
}

function drawRegolith(): Layer {
  const craters: Circle[] = [
    [50, 410, 36],
    [430, 500, 54],
    [300, 570, 40],
    [130, 384, 18],
  ];
  const craterRims = craters
    .map(([x, y, radius]) => traceEllipse(x, y, radius, radius * 0.24))
    .join('');
  const bootprints = traceRepeated(7, (index) =>
    traceEllipse(
      304 - index * 18,
      444 + index * 13 + (index % 2) * 9,
      6 + index * 0.7,
      2.5 + index * 0.3,
    ),
  );
  const shadows = fillPath(
    'M180 422L500 440V410L300 404ZM104 552L330 540L350 524L150 536Z',
    '#1B1C3F73',
  );
  return [
    drawHills({
      seed: 4,
      y: 380,
      height: 70,
      fill: createGradient(['#9A9CBA', '#4F5278'], [0, 0], [1, 0]),
    }),
    fillPath('M0 372Q250 352 500 376V700H0Z', createGradient(['#E0DDE3', '#9593AE', '#3A3A5C'])),
    transformLayer({ x: 3, y: 3 }, fillPath(craterRims, '#F5F2F0')),
    fillPath(craterRims, createGradient(['#44466E', '#9C9BB8'], [0, 0], [1, 0])),
    fillPath(bootprints, '#5E5F85'),
    shadows,
  ];
}

export default function drawMoonLanding(): CardArt {
  const astronaut = drawSpacesuit({
    x: 126,
    y: 436,
    scale: 0.76,
    arms: [
      [
        [-70, -44],
        [-78, -92],
      ],
      [
        [58, 6],
        [62, 46],
      ],
    ],
    legs: [
      [
        [-24, 88],
        [-28, 134],
      ],
      [
        [26, 86],
        [30, 130],
      ],
    ],
    reflectionColor: '#C9C4D0',
  });

  return {
    background: [
      drawSky('#020310', '#141838', '#141838'),
      drawStars({ seed: 69, count: 50, bounds: [0, 0, 500, 340] }),
      drawGlobe({
        x: 122,
        y: 160,
        radius: 54,
        center: [10, 5],
        lightAngleDeg: 200,
        shadowColor: '#020310F2',
      }),
      drawRegolith(),
    ],
    subject: [drawLunarModule(), astronaut],
  };
}
