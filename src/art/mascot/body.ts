import {
  createAbsoluteGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  type Layer,
  type Point,
} from '../drawing';

export const OUTLINE_COLOR = '#7DB8E8';

/** In absolute coordinates, so a patch with this fill is invisible on the cloud. */
export const CLOUD_FILL = createAbsoluteGradient(['#FFFFFF', '#D3EAFD'], [0, 72], [0, 130]);

export function drawCloudBody(): Layer {
  const outline =
    traceCircle(52, 96, 34) +
    traceCircle(88, 66, 42) +
    traceCircle(132, 74, 34) +
    traceCircle(152, 100, 30) +
    traceRect(52, 86, 100, 44);
  const cheeks = fillPath(traceCircle(66, 103, 8) + traceCircle(138, 103, 8), '#FDA4AFB3');
  return [strokePath(outline, OUTLINE_COLOR, 6), fillPath(outline, CLOUD_FILL), cheeks];
}

export function drawHands(...centers: Point[]): Layer {
  const hands = centers.map(([x, y]) => traceCircle(x, y, 7.5)).join('');
  return fillPath(hands, '#F3F9FF', { stroke: OUTLINE_COLOR, strokeWidth: 2.6 });
}

/** Bare arms or legs along `pathData`. */
export function drawLimbs(pathData: string): Layer {
  return [strokePath(pathData, OUTLINE_COLOR, 14), strokePath(pathData, '#F3F9FF', 9)];
}
