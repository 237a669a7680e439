import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawEyes } from '@/art/layers/eyes';
import { drawDots } from '@/art/layers/particles';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const SPOT_COLOR = '#3A1C24';

function drawCheetah(): Layer {
  const body =
    'M-112-26C-84-54-40-34 0-38S62-58 92-48L122-58Q124-80 138-74L144-64Q168-66 182-48L198-38Q200-22 182-18Q160-10 138-22Q118-10 106 6L146 26 196 30Q210 38 198 46L140 46 76 26C40 40-10 14-58 8Q-72 34-104 36L-142 34-182 66Q-202 70-196 56L-152 16-116 10Q-124-10-112-26Z';
  const farLegs =
    'M60 10L108 56 152 76Q168 76 160 62L122 42 98 0ZM-96 10L-84 46-122 54-150 92Q-146 104-134 96L-110 70-66 62-50 0Z';
  const belly = 'M-60 0C0-4 40 22 84 12Q112-24 140-32L200-34V0L110 0 70 50-60 20Z';
  const tail = 'M-110-24C-150-30-160-76-200-70';
  const tailRings = 'M-176-66Q-188-72-200-70';
  const tearMarkAndMouth = 'M170-46Q178-38 176-28L192-26';
  const spots = traceRepeated(120, (index) => {
    const row = Math.floor(index / 20);
    return traceCircle(
      -158 + (index % 20) * 15 + (row % 2) * 7,
      -48 + row * 15 + 3.5 * Math.sin(index * 2.4),
      2.9 + Math.sin(index * 1.7),
    );
  });
  return transformLayer({ x: 252, y: 456, rotationDeg: -3, scale: 1.1 }, [
    fillPath(farLegs, '#A8602E'),
    strokePath(tail, '#EBA043', 12),
    strokePath(tailRings, SPOT_COLOR, 12, { dashPattern: [5, 5], lineCap: 'butt' }),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#FFC35A', '#D9802E']),
      rimColor: '#FFF0C2',
      shadowOffset: [0, 3],
      markings: [fillPath(belly, '#FFEBC7CC'), fillPath(spots, SPOT_COLOR)],
    }),
    strokePath(tearMarkAndMouth, SPOT_COLOR, 2.6),
    fillPath(traceEllipse(196, -37, 5, 4) + traceEllipse(133, -68, 4, 5), SPOT_COLOR),
    drawEyes([[166, -49, 4.6]]),
  ]);
}

export default function drawEveningMercury(): CardArt {
  const planetTrail =
    traceRect(30, 208, 250, 9, 4) + traceRect(-20, 242, 290, 13, 6) + traceRect(60, 280, 220, 9, 4);
  const speedLines = 'M20 574h130M190 584h170M330 566h130';
  return {
    background: [
      drawSky('#1C1F5C', [0.35, '#54388A'], [0.56, '#B8487F'], [0.72, '#FF8A54']),
      drawStars({ seed: 52, count: 50, bounds: [0, 0, 500, 240] }),
      fillPath(planetTrail, createGradient(['#FFE2C200', '#FFE2C2B3'], [0, 0], [1, 0])),
      drawGlowingPlanet({ planet: 'mercury', x: 318, y: 248, radius: 96, sunAngleDeg: 70 }),
      drawHills({ seed: 4, y: 510, height: 44, fill: '#B03F5E' }),
      fillRect(0, 526, 500, 174, createGradient(['#6B2448', '#1F1030'])),
      drawGlow({ x: 50, y: 540, radius: 130, radiusY: 40, color: '#FFB88A', opacity: 0.7 }),
      fillEllipse(250, 568, 170, 9, '#1F103099'),
      strokePath(speedLines, '#E0785A66', 3),
      drawDots({ seed: 3, count: 22, bounds: [0, 506, 90, 56], color: '#FFD0A0', maxRadius: 3 }),
    ],
    subject: drawCheetah(),
  };
}
