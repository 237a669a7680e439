import type { Expression } from '@/domain/weather/expression';

import { fillEllipse, fillPath, strokePath, traceCircle, type Layer, type Point } from '../drawing';
import { CLOUD_FILL, OUTLINE_COLOR } from './body';

export type { Expression };

const INK = '#0F172A';
const LINE_WIDTH = 3.6;
const BROW_WIDTH = 2.6;
const EYE_DISTANCE = 40;

interface Face {
  /** The center of the left eye, if the eyes are open. */
  openEye?: Point;
  features: Layer;
}

/** Faces in the coordinates of the mascot's body. */
const FACES: Record<Expression, Face> = {
  happy: { openEye: [82, 90], features: strokePath('M93 102q9 10 18 0', INK, LINE_WIDTH) },
  excited: {
    features: [
      strokePath('M75 92q7-10 14 0M115 92q7-10 14 0', INK, LINE_WIDTH),
      fillPath('M92 101h20a10 12 0 0 1-20 0Z', INK, { stroke: INK, strokeWidth: 2.4 }),
      fillEllipse(102, 109, 6, 3.4, '#FB7185'),
    ],
  },
  curious: {
    openEye: [84, 88],
    features: [
      strokePath('M78 76q6-3 12-1M117 73q7-5 14 0', INK, BROW_WIDTH),
      fillEllipse(104, 107, 4.2, 5, INK),
    ],
  },
  sad: {
    openEye: [82, 91],
    features: [
      strokePath('M73 82q8 0 13-5M131 82q-8 0-13-5', INK, BROW_WIDTH),
      strokePath('M94 109q8-8 16 0', INK, LINE_WIDTH),
    ],
  },
  worried: {
    openEye: [82, 90],
    features: [
      strokePath('M74 78l13-4M130 78l-13-4', INK, BROW_WIDTH),
      strokePath('M92 108q3.3-4 6.7-1t6.6 0t6.7 1', INK, 3.2),
    ],
  },
  sleepy: {
    features: [
      strokePath('M75 90q7 8 14 0M115 90q7 8 14 0', INK, LINE_WIDTH),
      fillEllipse(102, 107, 3.4, 4, INK),
      strokePath('M136 66h7l-7 8h7M147 56h9l-9 10h9', OUTLINE_COLOR, BROW_WIDTH),
    ],
  },
};

function traceBothEyes([x, y]: Point, traceEye: (x: number, y: number) => string): string {
  return traceEye(x, y) + traceEye(x + EYE_DISTANCE, y);
}

export function drawFace(expression: Expression): Layer {
  const { openEye, features } = FACES[expression];
  if (!openEye) return features;
  const pupils = traceBothEyes(openEye, (x, y) => traceCircle(x, y, 6.4));
  const highlights = traceBothEyes(openEye, (x, y) => traceCircle(x + 2, y - 2, 2.2));
  return [fillPath(pupils, INK), fillPath(highlights, '#FFFFFF'), features];
}

/** Returns closed lids that cover the eyes of `expression`, or `null` if they are not open. */
export function drawEyelids(expression: Expression): Layer | null {
  const { openEye } = FACES[expression];
  if (!openEye) return null;
  const lids = traceBothEyes(openEye, (x, y) => traceCircle(x, y, 8.4));
  const lashes = traceBothEyes(openEye, (x, y) => `M${x - 6} ${y}q6 5 12 0`);
  return [fillPath(lids, CLOUD_FILL), strokePath(lashes, INK, LINE_WIDTH)];
}
