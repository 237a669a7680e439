export function roundTo(value: number, fractionDigits = 0): number {
  // Adding 0 converts -0 to 0.
  return Number(value.toFixed(fractionDigits)) + 0;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the equivalent of `angleDeg` from -180 to 180. */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Rounds `value` to a multiple of the integer `step`. */
export function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
