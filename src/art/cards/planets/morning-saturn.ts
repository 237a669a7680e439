import {
  clipLayer,
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawEyes } from '@/art/layers/eyes';
import { drawDots } from '@/art/layers/particles';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { traceDrip } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawPartyHat(): Layer {
  const cone = 'M-22 0L0-66 22 0Q0 10-22 0Z';
  const stripes = 'M-24-4L24-22M-24-28L24-46';
  return transformLayer({ x: 146, y: -190, rotationDeg: -16 }, [
    fillPath(cone, '#F0407A'),
    clipLayer(cone, strokePath(stripes, '#FFE9A8', 8)),
    fillCircle(0, -68, 8, '#FFD23D'),
  ]);
}

function drawTortoise(): Layer {
  const shell = 'M-150-50C-146-150-80-184-24-184S90-150 104-76Q60-40-20-38T-150-50Z';
  const scutes =
    'M-62-146H4L28-106 2-72H-62L-86-106ZM-62-146L-78-176M4-146L22-180M28-106L90-118M-86-106L-138-112M-150-70Q-110-70-62-72M2-72Q60-74 100-96M-112-70v26M-66-72v32M-20-72v34M26-74l4 32M68-82l8 26';
  const scuteCenters =
    traceEllipse(-29, -109, 28, 19) +
    traceEllipse(44, -138, 15, 12) +
    traceEllipse(-100, -134, 14, 12) +
    traceEllipse(-28, -165, 24, 8);
  const neckAndHead =
    'M70-90Q112-100 118-158C120-200 176-204 196-176Q210-150 184-142L160-136C156-80 130-44 70-42Z';
  const nearLegs = 'M-124-56H-70L-76 0H-134Q-136-12-124-20ZM26-56H84L86-20Q100-12 98 0H38Z';
  const farLegs = 'M-70-50H-24L-20-4H-66ZM80-60H112L136-6H96ZM-140-60L-174-38-130-40Z';
  const toenails = traceRepeated(
    3,
    (index) => traceEllipse(60 + index * 14, -4, 5, 5) + traceEllipse(-114 + index * 14, -4, 5, 5),
  );
  const smileAndWrinkles = 'M198-158Q180-152 166-162M124-126q14 10 30 6M116-106q14 12 30 10';
  const skin = createGradient(['#B8C978', '#5F8A54']);
  return transformLayer({ x: 196, y: 556 }, [
    fillPath(farLegs, '#476B4A'),
    drawRimLitShape({
      pathData: neckAndHead,
      fill: skin,
      rimColor: '#FFF0C2',
      shadowOffset: [-3, 1],
    }),
    fillPath(nearLegs, createGradient(['#5F8A54', '#8FAD66'])),
    fillPath(toenails, '#FFF0D1'),
    drawRimLitShape({
      pathData: shell,
      fill: createGradient(['#5E3440', '#B8743A'], [0, 0], [1, 0]),
      rimColor: '#FFDFA0',
      shadowOffset: [-3, 4],
      markings: [fillPath(scuteCenters, '#F5BE6A80'), strokePath(scutes, '#3F2230', 4.5)],
    }),
    strokePath(smileAndWrinkles, '#3F5A3A', 2.8),
    drawEyes([[166, -176, 6.5]]),
    drawPartyHat(),
  ]);
}

function drawBirthdayCake(): Layer {
  const icing =
    'M-36-34V-44Q-36-52-28-52H28Q36-52 36-44V-34q-9 14-18 0q-9 14-18 0q-9 14-18 0q-9 14-18 0Z';
  return transformLayer({ x: 426, y: 558 }, [
    drawGlow({ x: 0, y: -92, radius: 56, color: '#FFF0A8', opacity: 0.9 }),
    fillPath(traceRect(-34, -44, 68, 44, 4), createGradient(['#8A4A34', '#5E2E2A'])),
    fillPath(icing, '#FF8FB8'),
    fillPath(traceRect(-4, -82, 8, 32, 2) + traceRect(-46, -3, 92, 7, 3), '#FFFFFF'),
    fillPath(traceDrip(0, -91, 7), '#FF9A1F'),
  ]);
}

export default function drawMorningSaturn(): CardArt {
  return {
    background: [
      drawSky('#2A2F85', [0.35, '#7A6AC2'], [0.56, '#F5A8C2'], [0.72, '#FFE9B8']),
      drawStars({ seed: 27, count: 30, bounds: [0, 0, 500, 220] }),
      drawCloudStreaks(
        [
          [70, 340, 110],
          [450, 400, 80],
        ],
        '#FFFFFF66',
      ),
      drawGlowingPlanet({
        planet: 'saturn',
        x: 216,
        y: 176,
        radius: 80,
        sunAngleDeg: 50,
        tiltDeg: -16,
      }),
      drawHills({ seed: 2, y: 510, height: 60, fill: '#B8B0C9' }),
      drawHills({ seed: 5, y: 540, height: 30, fill: createGradient(['#8FC27F', '#1C4A44']) }),
      fillEllipse(200, 557, 176, 12, '#1C4A4466'),
    ],
    subject: [drawTortoise(), drawBirthdayCake()],
    foreground: [
      drawGrassBlades({ seed: 3, count: 50, bounds: [0, 582, 500, 30], height: 30 }, '#2F6B4F'),
      drawDots({
        seed: 6,
        count: 26,
        bounds: [10, 566, 480, 40],
        color: '#FFE0EE',
        maxRadius: 3.6,
      }),
    ],
  };
}
