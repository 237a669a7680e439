import { fillPath, formatPoint, type Circle, type Color, type Layer } from '../drawing';

/** Flying birds as one shape; the radius of each of `birds` is half of its wingspan. */
export function drawDistantBirds(birds: readonly Circle[], color: Color): Layer {
  const outlines = birds.map(([x, y, radius]) => {
    const formatOffset = (offsetX: number, offsetY: number): string =>
      formatPoint([x + offsetX * radius, y + offsetY * radius]);
    return (
      `M${formatOffset(-1, -0.2)}Q${formatOffset(-0.4, -0.7)} ${formatOffset(0, -0.1)}` +
      `Q${formatOffset(0.4, -0.8)} ${formatOffset(1, -0.4)}` +
      `Q${formatOffset(0.4, -0.45)} ${formatOffset(0, 0.2)}` +
      `Q${formatOffset(-0.4, -0.35)} ${formatOffset(-1, -0.2)}Z`
    );
  });
  return fillPath(outlines.join(''), color);
}
