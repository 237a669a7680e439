import {
  createGradient,
  fillPath,
  setAlpha,
  strokePath,
  traceCircles,
  traceLine,
  type Circle,
  type Color,
  type Layer,
  type Point,
} from '../drawing';
import { drawSparkles } from './sky';

/** The translucent, outlined body of a constellation's mythical figure. */
export function drawConstellationFigure(outline: string, detailLines: string, color: Color): Layer {
  return [
    strokePath(outline, setAlpha(color, 0.12), 12),
    fillPath(outline, createGradient([setAlpha(color, 0.5), setAlpha(color, 0.2)]), {
      stroke: setAlpha(color, 0.85),
      strokeWidth: 2,
    }),
    strokePath(detailLines, setAlpha(color, 0.55), 2),
  ];
}

/** Draws `stars` with halos, and joins the stars of each of `chains` with a line. */
export function drawConstellationStars<Name extends string>(
  stars: Record<Name, Circle>,
  chains: NoInfer<Name>[][],
): Layer {
  const circles = Object.values<Circle>(stars);
  const lines = chains.map((chain) =>
    traceLine(...chain.map((name): Point => [stars[name][0], stars[name][1]])),
  );
  const scaleStars = (scale: number): Circle[] =>
    circles.map(([x, y, radius]) => [x, y, radius * scale]);
  return [
    strokePath(lines.join(''), '#FFFFFFCC', 2.2),
    fillPath(traceCircles(scaleStars(2)), '#FFFFFF30'),
    drawSparkles(scaleStars(3)),
    fillPath(traceCircles(circles), '#FFFFFF'),
  ];
}
