import {
  clipLayer,
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDots } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun, traceRays } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const STONE = createGradient(['#FFF3D9', '#D9C4A5', '#857A80'], [0, 0], [1, 0]);

function drawSundial(): Layer {
  const pedestal = fillPath(
    'M170 430H330Q326 470 290 484Q276 510 300 560Q312 600 290 640L330 700H170L210 640Q188 600 200 560Q224 510 210 484Q174 470 170 430Z',
    STONE,
  );
  const slab = fillPath('M56 366v26a194 84 0 0 0 388 0v-26Z', STONE);
  const hourLines = traceRepeated(13, (index) => {
    const [offsetX, offsetY] = getPolarPoint([0, 0], 1, index * 20 - 30);
    return traceLine(
      [250 + offsetX * 70, 358 + offsetY * 28],
      [250 + offsetX * 160, 364 + offsetY * 66],
    );
  });
  const gnomonShadow = fillPath('M292 340L150 386L166 420Z', '#3A2418B3');
  const gnomon = fillPath(
    'M304 338L176 176Q170 230 196 252Q176 290 208 310Q190 350 204 386Z' + traceCircle(234, 306, 15),
    createGradient(['#1B6B66', '#4FC2A8'], [0, 0], [1, 0]),
    { fillRule: 'evenodd' },
  );
  return [
    pedestal,
    slab,
    fillEllipse(250, 366, 194, 84, '#FFF8E6'),
    fillEllipse(250, 364, 172, 72, createGradient(['#FFF0A8', '#E8AE3E', '#B9702A'])),
    strokePath(
      hourLines + traceEllipse(250, 364, 160, 66) + traceEllipse(250, 362, 128, 51),
      '#7A4418',
      2.4,
    ),
    gnomonShadow,
    gnomon,
    strokePath('M304 338L176 176', '#E6FFE9', 4),
  ];
}

function drawRobin(): Layer {
  const body = 'M-24-44Q-22-62-6-60Q6-58 10-44Q24-36 46-44L44-34Q28-10 2-10Q-26-14-24-44Z';
  return transformLayer({ x: 396, y: 334 }, [
    strokePath('M-4-12L-6 0M6-12V2', '#4A2C1E', 2),
    fillPath('M-22-52l-11 4 11 3Z', '#3A2418'),
    fillPath(body, '#8A5E3C'),
    clipLayer(body, [fillCircle(-6, -14, 16, '#FFF3E0'), fillEllipse(-19, -38, 15, 19, '#FF6B2C')]),
    fillPath(traceLeaf([0, -36], 32, 14, 14), '#5E3C26'),
    fillCircle(-13, -50, 2.3, '#1A1010'),
  ]);
}

export default function drawTrueNoon(): CardArt {
  const roses = [
    drawDots({ seed: 5, count: 34, bounds: [0, 490, 500, 110], color: '#FF7FA6', maxRadius: 10 }),
    drawDots({ seed: 5, count: 34, bounds: [0, 490, 500, 110], color: '#FFE3A3', maxRadius: 3.5 }),
  ];
  const cypresses = fillPath(
    traceLeaf([40, 440], 270, -90, 62) +
      traceLeaf([98, 440], 190, -90, 48) +
      traceLeaf([470, 440], 250, -90, 60),
    createGradient(['#6FBF8E', '#2E8070']),
  );

  return {
    background: [
      drawSky([0, '#2C9BE8'], [0.55, '#DDF6F0']),
      fillPath(traceRays([350, 116], 600, 16), '#FFFFFF17'),
      drawSun({ x: 350, y: 116, radius: 34 }),
      cypresses,
      fillRect(0, 420, 500, 280, createGradient(['#3F9A58', '#0E3A30'])),
      drawBillows({ seed: 2, from: [0, 410], to: [500, 410], radius: 44 }, '#9AD67A', '#3F9A58'),
      drawBillows({ seed: 6, from: [0, 540], to: [500, 540], radius: 62 }, '#2C8450', '#14503C'),
      roses,
    ],
    subject: [drawSundial(), drawRobin()],
  };
}
