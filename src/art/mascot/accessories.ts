/** Things that the mascot holds or that surround it, in the coordinates of its body. */
import {
  createGradient,
  fillPath,
  strokePath,
  traceRect,
  transformLayer,
  type Layer,
  type Point,
} from '../drawing';
import { traceDrip } from '../layers/water';

export function drawUmbrella(): Layer {
  const shaft = strokePath('M0-42V126q0 9 7 9t7-7', '#7C8BA1', 4.5);
  const canopy = fillPath(
    'M-68 0Q-58-38 0-38T68 0Q51-10 34 0Q17-10 0 0Q-17-10-34 0Q-51-10-68 0Z',
    createGradient(['#FB7185', '#E11D48']),
  );
  const panels = fillPath(
    'M0-38Q-28-28-34 0Q-17-10 0 0ZM0-38Q28-28 34 0Q51-10 68 0Q58-38 0-38Z',
    '#FFFFFF4D',
  );
  return transformLayer({ x: 137, y: 22, rotationDeg: -9 }, [shaft, canopy, panels]);
}

export function drawRaindrops(...centers: Point[]): Layer {
  return fillPath(centers.map(([x, y]) => traceDrip(x, y, 4.5)).join(''), '#47A5FA');
}

export function drawWaterBottle(): Layer {
  return transformLayer({ x: 170, y: 146, rotationDeg: 12 }, [
    fillPath(traceRect(-6, -30, 12, 12, 3), '#0284C7'),
    fillPath(traceRect(-11, -21, 22, 44, 8), createGradient(['#7DD3FC', '#0EA5E9'])),
    fillPath(traceDrip(1, 6, 5), '#FFFFFF'),
  ]);
}

export function drawWindLines(): Layer {
  const gusts = 'M-4 44h32a8 8 0 1 0-7-12M-6 56h32M146 24h34a8 8 0 1 0-7-12M168 37h32';
  return [
    strokePath(gusts, '#38BDF8', 3.6),
    fillPath('M184 62q4-14 20-12q-2 15-20 12Z', '#F59E0B'),
  ];
}

export function drawBlanket(): Layer {
  const cloth = 'M20 112Q102 140 182 114Q196 140 186 160Q102 178 16 160Q6 138 20 112Z';
  const checks = 'M15 145Q102 166 187 145M44 126q-5 18-2 37M82 132v35M122 132v35M160 126q5 18 2 37';
  return [
    fillPath(cloth, '#6366F1'),
    strokePath(checks, '#A5B4FC', 2.6),
    strokePath('M22 112Q102 142 180 114', '#818CF8', 13),
  ];
}

export function drawMug(): Layer {
  const handle = strokePath('M171 132a8 8 0 0 1 0 16', '#EA580C', 4.5);
  const steam = strokePath('M153 117q-4-5 0-9t0-9M163 117q-4-5 0-9t0-9', '#94A3B8', 2.4);
  const cocoa = strokePath('M148 128h18', '#7C2D12', 4);
  return [handle, fillPath(traceRect(142, 123, 30, 33, 7), '#F97316'), cocoa, steam];
}
