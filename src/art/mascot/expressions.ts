import { fillEllipse, fillPath, strokePath, traceCircle, type Layer } from '../drawing';

const INK = '#0F172A';
const LINE_WIDTH = 3.6;

function drawOpenEyes(offsetX = 0, offsetY = 0): Layer {
  const traceEyes = (x: number, y: number, radius: number): string =>
    traceCircle(x + offsetX, y + offsetY, radius) +
    traceCircle(x + 40 + offsetX, y + offsetY, radius);
  return [fillPath(traceEyes(82, 90, 6), INK), fillPath(traceEyes(84, 88, 2), '#FFFFFF')];
}

/** Faces in the coordinates of the mascot's body. */
export const EXPRESSION_DRAWERS = {
  happy: () => [drawOpenEyes(), strokePath('M93 102q9 10 18 0', INK, LINE_WIDTH)],
  excited: () => [
    strokePath('M75 92q7-10 14 0M115 92q7-10 14 0', INK, LINE_WIDTH),
    fillPath('M91 100h22a11 12 0 0 1-22 0Z', INK),
    fillEllipse(102, 108.5, 6, 3.4, '#FB7185'),
  ],
  curious: () => [
    drawOpenEyes(3, -2),
    strokePath('M118 75q7-5 14 0', INK, 2.6),
    fillEllipse(104, 106, 4, 4.8, INK),
  ],
  sad: () => [drawOpenEyes(), strokePath('M94 108q8-8 16 0', INK, LINE_WIDTH)],
  worried: () => [
    drawOpenEyes(),
    strokePath('M74 80l13-5M130 80l-13-5', INK, 2.6),
    strokePath('M92 107q5-5 10 0t10 0', INK, LINE_WIDTH),
  ],
  sleepy: () => [
    strokePath('M75 90q7 8 14 0M115 90q7 8 14 0', INK, LINE_WIDTH),
    fillEllipse(102, 107, 3.4, 4, INK),
  ],
} satisfies Record<string, () => Layer>;

export type Expression = keyof typeof EXPRESSION_DRAWERS;
