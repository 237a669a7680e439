import { CARD_HEIGHT, CARD_WIDTH } from '../cards/cardArt';
import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  setAlpha,
  traceCircle,
  tracePolygon,
  traceRepeated,
  traceScattered,
  traceSparkle,
  type Circle,
  type Color,
  type Layer,
  type Point,
  type ScatterOptions,
  type StopInput,
} from '../drawing';

/** Fills the whole card with a top-to-bottom gradient. */
export function drawSky(...stops: StopInput[]): Layer {
  return fillRect(0, 0, CARD_WIDTH, CARD_HEIGHT, createGradient(stops));
}

interface GlowOptions {
  x: number;
  y: number;
  radius: number;
  radiusY?: number;
  color: Color;
  /** Opacity at the center; it falls to 0 at the edge. */
  opacity?: number;
}

export function drawGlow(options: GlowOptions): Layer {
  const { x, y, radius, radiusY = radius, color, opacity = 0.6 } = options;
  const gradient = createRadialGradient([
    [0, setAlpha(color, opacity)],
    [0.35, setAlpha(color, opacity * 0.48)],
    [0.7, setAlpha(color, opacity * 0.12)],
    [1, setAlpha(color, 0)],
  ]);
  return fillEllipse(x, y, radius, radiusY, gradient);
}

interface SunOptions {
  x: number;
  y: number;
  radius: number;
  color?: Color;
  glowColor?: Color;
}

export function drawSun(options: SunOptions): Layer {
  const { x, y, radius, color = '#FFFBEB', glowColor = '#FDE68A' } = options;
  return [
    drawGlow({ x, y, radius: radius * 4.5, color: glowColor, opacity: 0.95 }),
    fillCircle(x, y, radius, color),
  ];
}

/** Evenly spaced wedges from `center`, each as wide as the gap beside it. */
export function traceRays(center: Point, length: number, count: number): string {
  const stepDeg = 360 / count;
  return traceRepeated(count, (index) =>
    tracePolygon(
      center,
      getPolarPoint(center, length, index * stepDeg),
      getPolarPoint(center, length, (index + 0.5) * stepDeg),
    ),
  );
}

/** `count` stars in two brightness levels, merged into two shapes. */
export function drawStars({
  seed,
  count = 110,
  bounds = [0, 0, CARD_WIDTH, 520],
}: Partial<ScatterOptions> & { seed: number }): Layer {
  const faintStars = traceScattered(
    { seed, count: Math.round(count * 0.8), bounds },
    (x, y, getRandom) => traceCircle(x, y, getRandom(0.6, 1.3)),
  );
  const brightStars = traceScattered(
    { seed: seed + 1000, count: Math.round(count * 0.2), bounds },
    (x, y, getRandom) => traceCircle(x, y, getRandom(1.2, 2.2)),
  );
  return [fillPath(faintStars, '#DBEAFE99'), fillPath(brightStars, '#FFFFFF')];
}

export function drawSparkles(sparkles: readonly Circle[], color: Color = '#FFFFFF'): Layer {
  return fillPath(sparkles.map((sparkle) => traceSparkle(...sparkle)).join(''), color);
}
