import { MINUTE_MS, type EpochMs } from '@/domain/time';

export type CsvRow = Record<string, string>;

/** Collects the comparisons of one table. An `actual` value of `undefined` is a failure. */
export interface Comparer {
  result: { comparisonCount: number; failures: string[]; maxTimeErrorMinutes: number };
  compareValue(label: string, actual: unknown, expected: unknown): void;
  compareNumber(label: string, actual: unknown, expected: number, tolerance: number): void;
  compareTime(
    label: string,
    actual: EpochMs | undefined,
    expected: EpochMs,
    toleranceMinutes: number,
  ): void;
}

export type TableCheck = (rows: CsvRow[], comparer: Comparer) => void;

export function createComparer(): Comparer {
  const result: Comparer['result'] = { comparisonCount: 0, failures: [], maxTimeErrorMinutes: 0 };

  function recordComparison(hasPassed: boolean, failure: string): void {
    result.comparisonCount += 1;
    if (!hasPassed) result.failures.push(failure);
  }

  return {
    result,
    compareValue(label, actual, expected) {
      recordComparison(actual === expected, `${label}: expected ${expected}, received ${actual}`);
    },
    compareNumber(label, actual, expected, tolerance) {
      recordComparison(
        Math.abs(Number(actual) - expected) <= tolerance,
        `${label}: expected ${expected} ± ${tolerance}, received ${actual}`,
      );
    },
    compareTime(label, actual, expected, toleranceMinutes) {
      const errorMinutes = Math.abs(Number(actual) - expected) / MINUTE_MS;
      if (errorMinutes > result.maxTimeErrorMinutes) result.maxTimeErrorMinutes = errorMinutes;
      recordComparison(
        errorMinutes <= toleranceMinutes,
        `${label}: the error is ${errorMinutes.toFixed(1)} min, the tolerance ${toleranceMinutes} min`,
      );
    },
  };
}
