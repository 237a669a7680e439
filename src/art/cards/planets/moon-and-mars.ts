import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawOwlHalf(isMirrored: boolean): Layer {
  const wing = 'M66-40C104 0 96 84 44 128Q46 90 52 60Q44 0 66-40Z';
  const browAndTuft = 'M0-66Q20-116 80-146Q74-112 54-102Q24-98 0-66Z';
  return transformLayer({ isMirrored }, [
    fillPath(wing, createGradient(['#6A4638', '#33222E'])),
    fillPath(traceCircle(32, -66, 37), '#EBCFA6'),
    fillPath(traceCircle(31, -68, 19), '#FF8A24', { stroke: '#2A1820', strokeWidth: 3 }),
    fillPath(browAndTuft + traceCircle(30, -67, 10), '#2A1820'),
    strokePath('M14 122v14M24 121v16M34 119v14', '#F0B04A', 7),
  ]);
}

function drawOwl(): Layer {
  const body =
    'M0-122C50-122 82-98 76-44C96 30 70 104 30 126L22 176H-22L-30 126C-70 104-96 30-76-44C-82-98-50-122 0-122Z';
  const breastFeathers = traceRepeated(
    14,
    (index) => `M${-38 + ((index * 20) % 70)} ${4 + Math.floor((index * 20) / 70) * 24}l7 9 7-9`,
  );
  return transformLayer({ x: 186, y: 380 }, [
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#96684A', '#4E3234']),
      rimColor: '#FFF3D6',
      shadowOffset: [0, 3],
    }),
    fillEllipse(0, 46, 56, 74, createGradient(['#EBCFA6', '#A87C5C'])),
    strokePath(breastFeathers, '#6A4434', 3),
    drawOwlHalf(false),
    drawOwlHalf(true),
    fillPath('M0-60L10-46 0-24-10-46Z', '#3A2830'),
    fillPath(traceCircle(-26, -72, 3.5) + traceCircle(35, -72, 3.5), '#FFFFFF'),
  ]);
}

export default function drawMoonAndMars(): CardArt {
  const branch =
    'M0 500Q150 512 290 500L400 446 406 456 340 496 500 498V510L290 528Q140 540 0 546Z';
  const leaves =
    traceLeaf([400, 452], 54, -60) +
    traceLeaf([400, 452], 52, -4) +
    traceLeaf([440, 506], 52, 36) +
    traceLeaf([360, 468], 46, -96) +
    traceLeaf([370, 516], 50, 60);
  return {
    background: [
      drawSky('#0A1424', '#16344A', '#1E4A4A'),
      drawStars({ seed: 85, count: 90 }),
      drawGlow({ x: 176, y: 226, radius: 280, color: '#CFE8F0', opacity: 0.6 }),
      drawMoon({ x: 176, y: 226, radius: 136 }),
      drawGlowingPlanet({ planet: 'mars', x: 404, y: 290, radius: 60, tiltDeg: 14 }),
      drawPines({ seed: 8, fromX: -20, toX: 520, y: 720, height: 230, count: 10, fill: '#0C2630' }),
      drawRimLitShape({
        pathData: branch,
        fill: '#241A24',
        rimColor: '#8FA8B0',
        shadowOffset: [0, 3],
      }),
      fillPath(leaves, createGradient(['#5AA874', '#1E5A4A'])),
    ],
    subject: drawOwl(),
  };
}
