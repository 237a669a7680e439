import {
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillPath,
  getPolarPoint,
  tracePolygon,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawDots } from '@/art/layers/particles';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const VENT: Point = [240, 516];

function traceJets(seed: number, length: number, spreadDeg: number): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(15, (index) => {
    const offset = (index - 7) / 7;
    const jetLength = length * (1 - Math.abs(offset) * 0.68) * getRandom(0.75, 1);
    const tip = getPolarPoint(VENT, jetLength, -90 + offset * spreadDeg);
    return tracePolygon([VENT[0] + offset * 16 - 13, VENT[1]], tip, [
      VENT[0] + offset * 16 + 13,
      VENT[1],
    ]);
  });
}

function drawEruption(): Layer {
  const steamColumn = traceBillows(
    5,
    [240, 450, 22],
    [234, 320, 42],
    [216, 210, 46],
    [240, 130, 44],
    [284, 190, 46],
    [254, 320, 38],
  );
  const waterDome = 'M184 522Q190 468 240 466T296 522Q240 536 184 522Z';
  return [
    drawRimLitShape({
      pathData: steamColumn,
      fill: createGradient(['#CFE6F2', '#63B7D6']),
      rimColor: '#FFF6E0',
      shadowOffset: [16, 10],
    }),
    fillPath(traceJets(2, 330, 30), createGradient(['#E8FBFF', '#3CC4E0'])),
    fillPath(traceJets(7, 420, 11), createGradient(['#FFFFFF', '#FFFFFF', '#B5F0FA'])),
    fillPath(waterDome, createRadialGradient(['#E6FFFF', '#2CCFE3', '#0782B8'], [0.4, 0], 1)),
    fillPath(traceBillows(3, [176, 520, 7], [240, 531, 6], [304, 520, 7]), '#FFFFFF'),
  ];
}

function drawSinterTerraces(): Layer {
  return ['#8A4A2C', '#D9822F', '#F3C56B', '#F7EBD2', '#1FB2CF'].map((color, index) =>
    fillPath(
      traceRoundedOutline({
        seed: index,
        x: 240,
        y: 548 - index * 6,
        radius: 320 - index * 52,
        radiusY: 82 - index * 14,
        vertexCount: 22,
        roughness: 0.1,
      }),
      color,
    ),
  );
}

export default function drawIcelandGeyser(): CardArt {
  const driftingSteam = traceBillows(9, [290, 400, 26], [340, 280, 54], [470, 190, 74]);
  return {
    background: [
      drawSky([0, '#12395E'], [0.36, '#2F7F9E'], [0.62, '#FBD9A0']),
      drawSun({ x: 56, y: 372, radius: 20 }),
      fillPath(driftingSteam, createGradient(['#FFFFFF55', '#FFFFFF08'])),
      drawRidge({
        seed: 3,
        y: 440,
        height: 80,
        fill: createGradient([
          [0, '#FFF4E4'],
          [0.16, '#7F93B0'],
        ]),
      }),
      drawHills({
        seed: 6,
        y: 474,
        height: 70,
        peakCount: 2,
        fill: createGradient([
          [0, '#7C8C46'],
          [0.3, '#33352F'],
        ]),
      }),
      drawSinterTerraces(),
    ],
    subject: drawEruption(),
    foreground: [
      drawDots({
        seed: 2,
        count: 90,
        bounds: [140, 110, 210, 370],
        color: '#FFFFFFCC',
        maxRadius: 2.8,
      }),
      drawPerson({
        x: 420,
        y: 500,
        height: 56,
        color: '#1F2A44',
        coatColor: '#E5483C',
        pose: 'pointing',
        isMirrored: true,
      }),
      drawPerson({
        x: 450,
        y: 504,
        height: 42,
        color: '#1F2A44',
        coatColor: '#FACC15',
        pose: 'cheering',
      }),
    ],
  };
}
