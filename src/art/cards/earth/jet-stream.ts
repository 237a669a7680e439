import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const STREAM = 'M-40 470C120 520 300 470 250 370S200 200 330 190S470 150 540 90';

function drawAirliner(): Layer {
  const fuselage = 'M-170-16L110-20Q150-20 176 4Q180 18 130 20H-80Q-130 14-170-6Z';
  const farWing = fillPath('M40-16L-44-92H-62L-22-16Z', '#9AA9D6');
  const fin = fillPath(
    'M-112-17L-160-84H-182L-164-14Z',
    createGradient(['#FF8A4D', '#E0284A'], [0, 0], [1, 1]),
  );
  const nearWing = fillPath(
    'M56 10L-70 128L-96 132L-24 10ZM-132-4L-176 34H-194L-164-6Z',
    createGradient(['#FFFFFF', '#AAB8E3']),
  );
  const engine = [
    fillPath(traceRect(-4, 44, 54, 26, 11), createGradient(['#FF7A55', '#C21F45'])),
    fillEllipse(48, 57, 5, 12, '#26285A'),
  ];
  const contrails = fillPath(
    'M-8 52L-420 60V92L-8 62ZM-40-52L-420-66V-42L-40-45Z',
    createGradient(['#FFFFFF00', '#FFFFFFE6'], [0, 0], [1, 0]),
  );
  return transformLayer({ x: 266, y: 300, rotationDeg: -20, scale: 1.08 }, [
    contrails,
    farWing,
    fin,
    fillPath(fuselage, createGradient(['#FFFFFF', '#F5F0FA', '#9AA5D9'])),
    strokePath('M-96-4H116', '#2A3F8A', 6, { dashPattern: [0.5, 12] }),
    fillPath('M136-11h16l12 10h-28Z', '#1B2A66'),
    strokePath('M-110 7H140', '#F0453F', 2.5),
    engine,
    nearWing,
  ]);
}

export default function drawJetStream(): CardArt {
  const streamColors = createGradient(['#5FF0E0', '#B8F5FF', '#FFC2E8'], [0, 0], [1, 0]);
  const airRiver = [
    strokePath(STREAM, streamColors, 130, { opacity: 0.12 }),
    strokePath(STREAM, streamColors, 88, { opacity: 0.18 }),
    strokePath(STREAM, streamColors, 44, { opacity: 0.3 }),
  ];
  const streaks = [-30, -12, 10, 30].map((offset) =>
    transformLayer(
      { x: offset, y: offset },
      strokePath(STREAM, '#FFFFFFA6', 2.4, { dashPattern: [90 + offset, 50] }),
    ),
  );

  return {
    background: [
      drawSky([0, '#0B1450'], [0.4, '#2F4FC0'], [0.66, '#C98FD0'], [0.78, '#FFD0A0']),
      drawStars({ seed: 3, count: 40, bounds: [0, 0, 500, 220] }),
      drawGlow({ x: 450, y: 520, radius: 220, color: '#FFE9B0', opacity: 0.9 }),
      drawBillows({ seed: 2, from: [0, 556], to: [500, 546], radius: 30 }, '#FFE3D0', '#D99AC9'),
      airRiver,
      streaks,
      fillRect(0, 600, 500, 100, '#5E4FA8'),
      drawBillows({ seed: 6, from: [0, 600], to: [500, 606], radius: 54 }, '#F2BDD9', '#5E4FA8'),
    ],
    subject: drawAirliner(),
  };
}
