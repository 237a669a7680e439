import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { drawEyes } from '@/art/layers/eyes';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun, traceRays } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const FEET: Point = [244, 484];

function drawLlama(): Layer {
  const fleece =
    traceEllipse(-14, -124, 88, 50) +
    traceBillows(
      3,
      [-88, -130, 24],
      [-60, -92, 22],
      [46, -92, 22],
      [60, -150, 24],
      [62, -240, 23],
    ) +
    traceRect(34, -262, 52, 140, 20) +
    traceCircle(-108, -156, 17);
  const farLegs = 'M-42-84L-38-6M24-84L20-6';
  const nearLegs = 'M-70-90L-78-46-72-4M50-90L52-4';
  const hooves = 'M-74-2h8M-40-4h8M18-4h8M50-2h8';
  const ears = traceLeaf([48, -280], 58, -108, 16) + traceLeaf([72, -282], 56, -78, 16);
  const blanket = 'M-62-172Q-20-182 22-170V-108H-62Z';
  const blanketPattern = 'M-60-136l10-12 10 12 10-12 10 12 10-12 10 12 10-12 10 12';
  const noseAndSmile = 'M110-266l5 4M112-250q-10 6-20-1';
  return transformLayer({ x: FEET[0], y: FEET[1] }, [
    strokePath(farLegs, '#C9A388', 17),
    strokePath(nearLegs, '#EBD1B3', 19),
    strokePath(hooves, '#5A3430', 11),
    fillPath(ears, '#F5DDC2'),
    fillPath(
      fleece + traceCircle(62, -264, 32),
      createGradient(['#FFFFFF', [0.65, '#FFF3DD'], '#DDB894']),
    ),
    fillEllipse(96, -257, 24, 18, '#F0D1B0'),
    strokePath(noseAndSmile, '#6B3F34', 2.6),
    drawEyes([[72, -270, 5.5]]),
    fillPath(blanket, createGradient(['#F0407F', '#C21F5E'])),
    strokePath(blanketPattern + traceLine([-60, -160], [20, -160]), '#FFD23D', 5),
    strokePath(traceLine([-58, -106], [22, -106]), '#1FC2B8', 12, { dashPattern: [0.1, 15] }),
  ]);
}

/** The llama's shadow, shortened to a quarter of its height, beside a ruler. */
function drawShadow(): Layer {
  const legs = [-82, -48, 10, 42].map((x) => traceRect(x, -2, 20, 28)).join('');
  const bodyAndNeck =
    traceEllipse(-14, 34, 98, 16) + traceEllipse(-110, 42, 17, 6) + traceRect(34, 32, 52, 36);
  const head =
    traceEllipse(74, 68, 46, 9) +
    traceLeaf([48, 70], 24, 120, 12) +
    traceLeaf([74, 70], 22, 70, 12);
  const rulerMarks = traceRepeated(
    8,
    (index) => `M150 ${index * 11 + 6}h${index % 2 === 0 ? 13 : 8}`,
  );
  return transformLayer({ x: FEET[0], y: FEET[1] }, [
    fillPath(legs + bodyAndNeck + head, '#6B2F55'),
    fillPath(traceRect(148, 0, 26, 90, 3), '#FFFBEB'),
    strokePath(rulerMarks, '#C21F5E', 2.5),
  ]);
}

export default function drawNoonShadow(): CardArt {
  return {
    background: [
      drawSky('#0F5FC2', [0.4, '#4FB0EB'], [0.62, '#CFF0F5']),
      fillPath(traceRays([220, 106], 620, 16), '#FFFFFF14'),
      drawSun({ x: 220, y: 106, radius: 44 }),
      drawRidge({
        seed: 5,
        y: 430,
        height: 100,
        fill: createGradient(['#FFFFFF', [0.12, '#9AA3DB'], [0.3, '#7F8AC9']]),
      }),
      drawHills({
        seed: 2,
        y: 436,
        height: 26,
        fill: createGradient(['#FFD58A', [0.6, '#F0A05A'], '#8A3F3A']),
      }),
      drawShadow(),
    ],
    subject: drawLlama(),
    foreground: [
      drawGrassBlades({ seed: 2, count: 16, bounds: [20, 500, 44, 8], height: 50 }, '#B8782E'),
      drawGrassBlades({ seed: 5, count: 16, bounds: [440, 462, 40, 8], height: 36 }, '#B8782E'),
    ],
  };
}
