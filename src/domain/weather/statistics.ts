/** Operations on samples that may be unknown. An aggregate is `undefined` without enough values. */

type Sample = number | undefined;

/** A mean or sum over a series with larger gaps would misrepresent its period. */
const MIN_KNOWN_FRACTION = 0.9;

function getKnownValues(samples: Sample[]): number[] {
  return samples.filter((sample) => sample !== undefined);
}

function isMostlyKnown(samples: unknown[]): boolean {
  const knownCount = samples.filter((sample) => sample !== undefined).length;
  return knownCount > 0 && knownCount >= samples.length * MIN_KNOWN_FRACTION;
}

export function getMin(samples: Sample[]): Sample {
  const values = getKnownValues(samples);
  return values.length > 0 ? Math.min(...values) : undefined;
}

export function getMax(samples: Sample[]): Sample {
  const values = getKnownValues(samples);
  return values.length > 0 ? Math.max(...values) : undefined;
}

export function getSum(samples: Sample[]): Sample {
  if (!isMostlyKnown(samples)) return undefined;
  return getKnownValues(samples).reduce((sum, value) => sum + value);
}

/** Counts the true `results`. One match is certain despite gaps, whereas a count of 0 is not. */
export function countMatches(results: (boolean | undefined)[]): Sample {
  const matchCount = results.filter(Boolean).length;
  return matchCount > 0 || isMostlyKnown(results) ? matchCount : undefined;
}

export function getMean(samples: Sample[]): Sample {
  const sum = getSum(samples);
  return sum === undefined ? undefined : sum / getKnownValues(samples).length;
}

export function getDifference(minuend: Sample, subtrahend: Sample): Sample {
  return minuend === undefined || subtrahend === undefined ? undefined : minuend - subtrahend;
}

export function isAtLeast(value: number | undefined, minimum: number): boolean {
  return value !== undefined && value >= minimum;
}

export function isAtMost(value: number | undefined, maximum: number): boolean {
  return value !== undefined && value <= maximum;
}
