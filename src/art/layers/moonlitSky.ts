import {
  fillPath,
  formatPoint,
  strokePath,
  traceCurve,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Paint,
} from '../drawing';
import { drawMoon } from './moon';
import { drawGlow } from './sky';

type GlowingMoonOptions = Parameters<typeof drawMoon>[0] & { glowColor: Color };

/** A Moon in front of a glow of `glowColor`. */
export function drawGlowingMoon({ glowColor, ...moon }: GlowingMoonOptions): Layer {
  const radius = moon.radius * 1.9 + 70;
  return [
    drawGlow({ x: moon.x, y: moon.y, radius, color: glowColor, opacity: 0.95 }),
    drawMoon(moon),
  ];
}

type CloudBand = readonly [centerX: number, baseY: number, width: number];

/** Thin stratus bands that taper at both ends, merged into one shape. */
export function drawCloudBands(bands: readonly CloudBand[], fill: Paint): Layer {
  const outlines = bands.map(([x, y, width]) =>
    traceCurve(
      [x - width * 0.5, y],
      [x - width * 0.28, y - width * 0.02],
      [x - width * 0.14, y - width * 0.09],
      [x + width * 0.04, y - width * 0.04],
      [x + width * 0.18, y - width * 0.055],
      [x + width * 0.6, y + width * 0.01],
      [x, y + width * 0.025],
      [x - width * 0.5, y],
    ),
  );
  return fillPath(outlines.join(''), fill);
}

interface GalacticBandOptions {
  seed: number;
  x: number;
  y: number;
  /** Clockwise from horizontal. */
  rotationDeg: number;
  color: Color;
  coreColor: Color;
}

/** The Milky Way as seen from the ground, centered on `x`, `y`, in five shapes. */
export function drawGalacticBand({
  seed,
  color,
  coreColor,
  ...transform
}: GalacticBandOptions): Layer {
  const starDust = traceScattered(
    { seed, count: 280, bounds: [-380, -80, 760, 160] },
    (x, y, getRandom) => `M${formatPoint([x, y * getRandom()])}h.1`,
  );
  return transformLayer(transform, [
    drawGlow({ x: 0, y: 0, radius: 520, radiusY: 150, color, opacity: 0.8 }),
    drawGlow({ x: -70, y: -18, radius: 260, radiusY: 44, color: coreColor }),
    drawGlow({ x: 50, y: 24, radius: 280, radiusY: 36, color: coreColor, opacity: 0.5 }),
    drawGlow({ x: -10, y: 3, radius: 280, radiusY: 16, color: '#0B0A2A', opacity: 0.55 }),
    strokePath(starDust, '#FFFFFFB3', 1.5),
  ]);
}
