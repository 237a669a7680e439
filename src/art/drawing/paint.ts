import type { Color, Gradient, GradientStop, Point } from './types';

/** A color at an even spacing, or `[offset, color]` with `offset` from 0 to 1. */
export type StopInput = Color | readonly [offset: number, color: Color];

function normalizeStops(stops: readonly StopInput[]): GradientStop[] {
  return stops.map((stop, index) =>
    typeof stop === 'string'
      ? { offset: index / (stops.length - 1), color: stop }
      : { offset: stop[0], color: stop[1] },
  );
}

/** `from` and `to` are fractions of the shape's bounding box. The default runs top to bottom. */
export function createGradient(
  stops: readonly StopInput[],
  from: Point = [0, 0],
  to: Point = [0, 1],
): Gradient {
  return {
    tag: 'linearGradient',
    attributes: { x1: from[0], y1: from[1], x2: to[0], y2: to[1] },
    stops: normalizeStops(stops),
  };
}

/**
 * `from` and `to` are view box coordinates. Required for a horizontal or vertical stroke, whose
 * bounding box has no area, and for one gradient that spans several shapes.
 */
export function createAbsoluteGradient(
  stops: readonly StopInput[],
  from: Point,
  to: Point,
): Gradient {
  const gradient = createGradient(stops, from, to);
  return { ...gradient, attributes: { ...gradient.attributes, gradientUnits: 'userSpaceOnUse' } };
}

/** `center` and `radius` are fractions of the shape's bounding box. */
export function createRadialGradient(
  stops: readonly StopInput[],
  center: Point = [0.5, 0.5],
  radius = 0.5,
): Gradient {
  return {
    tag: 'radialGradient',
    attributes: { cx: center[0], cy: center[1], fx: center[0], fy: center[1], r: radius },
    stops: normalizeStops(stops),
  };
}

function formatHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

function parseHexByte(color: Color, byteIndex: number): number {
  return parseInt(color.slice(1 + byteIndex * 2, 3 + byteIndex * 2), 16);
}

/** Returns `color` with its alpha channel set to `alpha`, from 0 to 1. */
export function setAlpha(color: Color, alpha: number): Color {
  return color.slice(0, 7) + formatHexByte(alpha * 255);
}

/** Returns the alpha channel of `color`, from 0 to 1. */
export function getAlpha(color: Color): number {
  return color.length === 9 ? parseHexByte(color, 3) / 255 : 1;
}

/** Interpolates two opaque colors: `fraction` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: Color, to: Color, fraction: number): Color {
  const channels = [0, 1, 2].map((index) =>
    formatHexByte(parseHexByte(from, index) * (1 - fraction) + parseHexByte(to, index) * fraction),
  );
  return `#${channels.join('')}`;
}
