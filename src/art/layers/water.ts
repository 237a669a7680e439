import {
  createRandomGenerator,
  fillPath,
  formatPoint,
  setAlpha,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceLine,
  traceRepeated,
  transformLayer,
  type Circle,
  type Color,
  type Layer,
  type Paint,
  type ScatterOptions,
  type Transform,
} from '../drawing';

/** A drop with a pointed top whose round part is centered on `x`, `y`. */
export function traceDrip(x: number, y: number, radius: number): string {
  const tip = formatPoint([x, y - radius * 2.4]);
  return (
    `M${tip}Q${formatPoint([x + radius, y - radius * 0.7])} ${formatPoint([x + radius, y])}` +
    `A${formatPoint([radius, radius])} 0 0 1 ${formatPoint([x - radius, y])}` +
    `Q${formatPoint([x - radius, y - radius * 0.7])} ${tip}Z`
  );
}

/** Translucent round drops, each with a shadow, a caustic and a highlight, in four shapes. */
export function drawWaterBeads(beads: readonly Circle[], shadowColor: Color): Layer {
  const shadows = beads.map(([x, y, radius]) => traceCircle(x, y + radius * 0.2, radius));
  const caustics = beads.map(([x, y, radius]) =>
    traceEllipse(x + radius * 0.1, y + radius * 0.42, radius * 0.62, radius * 0.42),
  );
  const highlights = beads.map(([x, y, radius]) =>
    traceCircle(x - radius * 0.34, y - radius * 0.38, radius * 0.26),
  );
  return [
    fillPath(shadows.join(''), setAlpha(shadowColor, 0.4)),
    fillPath(traceCircles(beads), '#FFFFFF38', { stroke: '#FFFFFF99', strokeWidth: 0.9 }),
    fillPath(caustics.join(''), '#FFFFFF66'),
    fillPath(highlights.join(''), '#FFFFFF'),
  ];
}

/** Seeded input for `drawWaterBeads`. */
export function generateBeads(
  { seed, count, bounds: [left, top, width, height] }: ScatterOptions,
  maxRadius: number,
): Circle[] {
  const getRandom = createRandomGenerator(seed);
  return Array.from({ length: count }, () => [
    getRandom(left, left + width),
    getRandom(top, top + height),
    maxRadius * getRandom(0.35, 1),
  ]);
}

/** Two concentric rings in perspective for each of `ripples`. */
export function drawRippleRings(ripples: readonly Circle[], color: Color): Layer {
  const rings = ripples.map(
    ([x, y, radius]) =>
      traceEllipse(x, y, radius, radius * 0.18) + traceEllipse(x, y, radius * 0.62, radius * 0.1),
  );
  return strokePath(rings.join(''), color, 1.8);
}

/** A crown splash that is 100 wide at `scale` 1, with its base centered on the origin. */
export function drawSplashCrown(transform: Transform, fill: Paint): Layer {
  const crown =
    'M-30 0Q-32-20-52-36Q-30-28-24-18Q-20-28-23-46Q-12-24-5-22Q2-30 3-54Q8-26 14-22Q22-28 29-44Q25-24 29-18Q38-28 54-32Q34-18 30 0Q0 9-30 0Z';
  const droplets = traceCircles([
    [-60, -45, 3.4],
    [-26, -58, 3],
    [4, -68, 3.8],
    [34, -56, 2.8],
    [63, -40, 3.2],
  ]);
  return transformLayer(transform, fillPath(crown + droplets, fill));
}

interface WaterHighlightOptions {
  seed: number;
  x: number;
  y: number;
  width: number;
  height: number;
  color: Color;
}

const REFLECTION_LINE_SPACING = 10;

/** Horizontal highlights on water, centered on `x` and running down from `y`. */
export function drawWaterHighlights({
  seed,
  x,
  y,
  width,
  height,
  color,
}: WaterHighlightOptions): Layer {
  const getRandom = createRandomGenerator(seed);
  const lines = traceRepeated(Math.round(height / REFLECTION_LINE_SPACING), (index) => {
    const lineY = y + index * REFLECTION_LINE_SPACING;
    return traceLine(
      [x - width * getRandom(0.1, 0.5), lineY],
      [x + width * getRandom(0.1, 0.5), lineY],
    );
  });
  return strokePath(lines, color, 2.6);
}
