const MAX_TEMP_C = 10;
const MIN_WIND_KMH = 4.8;

/**
 * Returns the North American wind chill index of 2001, or `tempC` outside the formula's range
 * (above `MAX_TEMP_C` or below `MIN_WIND_KMH`).
 */
export function getWindChillC(tempC: number, windKmh: number): number {
  if (tempC > MAX_TEMP_C || windKmh < MIN_WIND_KMH) return tempC;
  return 13.12 + 0.6215 * tempC + (0.3965 * tempC - 11.37) * windKmh ** 0.16;
}
