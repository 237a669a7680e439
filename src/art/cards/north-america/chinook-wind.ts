import {
  createAbsoluteGradient,
  createGradient,
  createRandomGenerator,
  fillEllipse,
  fillPath,
  interpolatePoint,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint } from '@/art/layers/bezierCurves';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawDots } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawChinookArch(): Layer {
  const edge: Point[] = [
    [-40, 236],
    [220, 130],
    [540, 220],
  ];
  const cloudSheet = 'M-40 0H540V220Q220 130-40 236Z';
  const getRandom = createRandomGenerator(4);
  const traceStreaks = (count: number, minRise: number, maxRise: number): string =>
    traceRepeated(count, (index) => {
      const fraction = index / count - 0.12;
      const base = getBezierOffsetPoint(edge, fraction, -getRandom(minRise, maxRise));
      return traceLeaf(base, getRandom(130, 220), fraction * 36 - 15, getRandom(8, 20));
    });
  return [
    fillPath(
      cloudSheet,
      createGradient(['#2C2850', [0.45, '#5E4670'], [0.8, '#C8707C'], '#F5A07C']),
    ),
    fillPath(traceStreaks(14, 70, 170), '#2C285088'),
    fillPath(traceStreaks(14, 30, 110), '#D8808877'),
    fillPath(traceStreaks(14, 4, 40), '#FFA67ACC'),
    fillPath(traceStreaks(12, -10, 6), '#FFDDA8'),
  ];
}

function drawHorse(): Layer {
  const body =
    'M-84-128Q-60-146-26-134Q0-128 22-140Q44-176 78-188L84-204L92-188Q104-182 110-168L130-140Q132-128 120-126Q110-130 102-140Q88-142 82-150Q72-128 70-108Q68-80 40-74Q0-66-36-82Q-60-70-82-88Q-96-108-84-128Z';
  const nearLegs =
    'M38-100L64-100L100-80Q106-76 102-68L84-40L72-34L68-44L78-50L88-70L46-76ZM-86-112L-40-96Q-48-70-76-56L-104-22L-108-6L-122-4L-116-26L-92-64Q-82-80-86-112Z';
  const farLegs =
    'M30-84L56-88L62-48L78-12L88 0H72L50-44ZM-64-90L-32-88L-44-52L-22-16L-12-4L-28-2L-60-50Z';
  const mane = traceRepeated(9, (index) =>
    traceLeaf(
      interpolatePoint([84, -188], [24, -138], index / 8),
      40 + (index % 3) * 7,
      196 + (index % 2) * 12,
      13,
    ),
  );
  const tail =
    'M-82-130Q-110-156-138-138Q-156-128-178-138Q-166-118-146-120Q-158-108-176-108Q-150-94-126-110Q-104-130-86-118Z';
  return transformLayer({ x: 276, y: 556, scale: 1.14 }, [
    fillPath(farLegs + mane + tail, '#2A1428'),
    fillPath(nearLegs, createAbsoluteGradient(['#6A2C2A', '#2A1428'], [0, -90], [0, -10])),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#B4562E', [0.85, '#6A2C2A']]),
      rimColor: '#FFD08A',
      shadowOffset: [1, 4],
    }),
    fillPath(traceCircle(101, -168, 2.8) + traceCircle(123, -137, 2), '#1A0C1C'),
  ]);
}

function drawRockies(): Layer {
  const outline =
    'M-20 350L30 306L62 330L116 268L160 322L196 300L236 336L300 280L336 316L372 296L410 330L456 286L520 340V420H-20Z';
  const snowCaps =
    'M116 268L142 300L124 294L116 314L104 296L84 305ZM300 280L326 306L306 302L298 318L288 302L268 308ZM456 286L484 310L462 306L452 320L446 306L430 311Z';
  return [fillPath(outline, createGradient(['#3E548E', '#9A9CC0'])), fillPath(snowCaps, '#FFF0E6')];
}

export default function drawChinookWind(): CardArt {
  const tracePatches = (seed: number, count: number): string =>
    traceScattered({ seed, count, bounds: [0, 420, 500, 190] }, (x, y) =>
      traceRoundedOutline({
        seed: x,
        x,
        y,
        radius: (y - 360) * 0.4,
        radiusY: (y - 380) * 0.06,
        vertexCount: 11,
        roughness: 0.4,
      }),
    );
  const grainElevator = 'M44 424V368L54 356V340L66 330L78 340V356L88 368V400H106L114 410V424Z';
  const gusts =
    'M0 250Q90 226 180 246T330 232q24-14 6-26M10 450Q60 436 110 452M330 262Q400 250 490 262';
  return {
    background: [
      drawSky([0.2, '#2CB4C4'], [0.38, '#B8F0DC'], [0.48, '#FFF4B8']),
      drawChinookArch(),
      drawRockies(),
      drawHills({
        seed: 5,
        y: 416,
        height: 30,
        peakCount: 2,
        fill: createGradient(['#F0C060', [0.4, '#C07C38'], '#4A2C2A']),
      }),
      fillPath(tracePatches(9, 7), '#8FE0DC'),
      fillPath(tracePatches(4, 13), createGradient(['#FFF6EE', '#E0D0E8'])),
      drawRimLitShape({
        pathData: grainElevator,
        fill: '#8E2434',
        rimColor: '#E85A40',
        shadowOffset: [12, 0],
      }),
      fillPath(
        traceRect(62, 342, 8, 8) + traceRect(54, 374, 26, 6) + traceRect(60, 404, 14, 20),
        '#FFF0DC',
      ),
      strokePath(gusts, '#FFFFFFAA', 3),
      fillEllipse(262, 558, 140, 9, '#3A1C2866'),
    ],
    subject: drawHorse(),
    foreground: drawDots({
      seed: 3,
      count: 26,
      bounds: [90, 516, 80, 40],
      color: '#E6FFFA',
      maxRadius: 3,
    }),
  };
}
