import {
  clipLayer,
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceLine,
  transformLayer,
  type Layer,
  type Point,
  type StopInput,
} from '@/art/drawing';

interface CloseUpOptions {
  x: number;
  y: number;
  radius: number;
  /** A top-to-bottom gradient. */
  backdrop?: StopInput[];
  /** The point of the diagram that is magnified. */
  target?: Point;
}

/** A round inset. The origin of `content` is the center of the inset. */
export function drawCloseUp(
  { x, y, radius, backdrop = ['#16295C', '#2B4C94'], target }: CloseUpOptions,
  content: Layer,
): Layer {
  const disc = traceCircle(0, 0, radius);
  return [
    target
      ? strokePath(traceLine([x, y], target) + traceCircle(...target, 1.5), '#FFFFFF', 2.5)
      : [],
    fillCircle(x, y + 2, radius + 4, '#0B102033'),
    transformLayer({ x, y }, [
      fillPath(disc, createGradient(backdrop)),
      clipLayer(disc, content),
      strokePath(disc, '#FFFFFF', 3),
    ]),
  ];
}
