import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type StopInput,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawRain } from '@/art/layers/particles';
import { drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawPelican(): Layer {
  const body = fillPath(
    'M-70-30C-50-80 0-84 18-62C34-76 2-100 6-128C10-154 46-152 48-130L30-120C30-100 60-80 46-44C36-14-10-6-40-22L-86-16Z',
    createGradient(['#FFF0B8', [0.3, '#FFFFFF'], '#D9C2CF']),
  );
  const pouch = fillPath(
    'M38-128L124-100Q80-70 54-92Q36-104 32-120Z',
    createGradient(['#FFB04D', '#F0642E']),
  );
  const bill = fillPath('M42-140L126-106Q132-98 124-94L120-100L38-126Z', '#FFD24D');
  const wing = fillPath(
    'M18-54C0-82-56-70-92-26Q-40-20-10-26Q16-32 18-54Z',
    createGradient(['#3F3050', '#9A86A0'], [0, 0], [1, 0]),
  );
  return transformLayer({ x: 232, y: 252, scale: 1.05 }, [
    strokePath('M-6-18V0h14M16-20V0h14', '#F0842E', 5),
    body,
    pouch,
    bill,
    wing,
    strokePath('M-62-36Q-30-36-8-48M-48-50Q-28-52-14-60', '#E3D3E0', 2),
    fillCircle(31, -136, 3.2, '#24142E'),
  ]);
}

function drawBuoy(): Layer {
  const tower = strokePath(
    'M186 470L202 256H272L288 470M198 320H276M192 396H282M198 320L282 396L186 470M276 320L192 396L288 470',
    '#4A2444',
    6,
  );
  const float = fillPath(
    'M140 466H334Q340 526 290 536H184Q134 526 140 466Z',
    createGradient(['#FFE97A', '#FFB62E', '#C9642A'], [0, 0], [1, 0]),
  );
  const thermometer = [
    fillPath(traceRect(219, 280, 36, 150, 18) + traceCircle(237, 432, 31), '#FFFBF0'),
    fillPath(
      traceRect(229, 298, 16, 130, 8) + traceCircle(237, 432, 22),
      createGradient(['#FF5A47', '#C9123A'], [0, 0], [1, 0]),
    ),
    strokePath(
      traceRepeated(7, (index) => `M247 ${300 + index * 15}h6`),
      '#4A2444',
      2,
    ),
    fillCircle(229, 425, 5, '#FFFFFFB3'),
  ];
  return [
    tower,
    fillPath(traceRect(186, 250, 102, 10, 4), '#4A2444'),
    float,
    fillPath(traceRect(132, 460, 210, 15, 7), '#D9303F'),
    thermometer,
  ];
}

function drawSwell(y: number, offsetX: number, stops: StopInput[]): Layer {
  const crest = `M${offsetX} ${y}${traceRepeated(5, () => 'q80 34 130-8q6 6 14 8')}`;
  return [
    fillPath(`${crest}V700H${offsetX}Z`, createGradient(stops)),
    strokePath(crest, '#FFE9C9B3', 3),
  ];
}

export default function drawElNino(): CardArt {
  const rainstorm = [
    fillPath('M340 200H500V400H310Z', createGradient(['#4A3A7AB3', '#4A3A7A00'])),
    drawRain({ seed: 4, count: 46, bounds: [350, 210, 160, 150] }),
    drawBillows({ seed: 3, from: [410, 120], to: [520, 100], radius: 56 }, '#F7B8B8', '#7A4A8A'),
    drawBillows({ seed: 5, from: [360, 196], to: [520, 186], radius: 38 }, '#A5669E', '#463672'),
  ];

  return {
    background: [
      drawSky([0, '#1F7A96'], [0.3, '#8FC2B8'], [0.56, '#FFD98A']),
      drawSun({ x: 80, y: 320, radius: 34 }),
      fillPath('M310 402L380 350L404 366L450 322L500 356V402Z', '#A8688A'),
      rainstorm,
      fillRect(0, 398, 500, 302, createGradient(['#FFC46B', [0.3, '#FF7A4D']])),
      drawSwell(440, -40, ['#FF8A4D', [0.4, '#D9365A']]),
    ],
    subject: transformLayer({ x: 46, y: -20, rotationDeg: 6 }, [drawBuoy(), drawPelican()]),
    foreground: [
      drawSwell(506, -100, ['#F0504F', '#6B1A5A']),
      drawSwell(566, -20, ['#9A2462', '#122A5E']),
    ],
  };
}
