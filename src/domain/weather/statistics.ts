/** Aggregates of samples that may be unknown. Each result is `undefined` without enough values. */

type Sample = number | undefined;

/** A mean or sum over a series with larger gaps would misrepresent its period. */
const MIN_KNOWN_FRACTION = 0.9;

function getKnownValues(samples: Sample[]): number[] {
  return samples.filter((sample) => sample !== undefined);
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
  const values = getKnownValues(samples);
  if (values.length === 0 || values.length < samples.length * MIN_KNOWN_FRACTION) return undefined;
  return values.reduce((sum, value) => sum + value);
}

export function getMean(samples: Sample[]): Sample {
  const sum = getSum(samples);
  return sum === undefined ? undefined : sum / getKnownValues(samples).length;
}

export function getDifference(minuend: Sample, subtrahend: Sample): Sample {
  return minuend === undefined || subtrahend === undefined ? undefined : minuend - subtrahend;
}
