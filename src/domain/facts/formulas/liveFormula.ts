import type { Measurements } from '../../cards/condition';
import type { Place } from '../../place/place';
import type { IsoDate } from '../../time';

export interface FormulaInput {
  place: Place;
  /** The local date at `place`. */
  date: IsoDate;
}

/** Returns rounded placeholder values, or `null` if its fact would be untrue or meaningless. */
export type LiveFormula = (input: FormulaInput) => Measurements | null;

/** Returns the adverb for a position that lies `northwardOffset` from a reference. */
export function describeDirection(northwardOffset: number): Measurements {
  return northwardOffset > 0
    ? { directionEn: 'north', directionDe: 'nördlich' }
    : { directionEn: 'south', directionDe: 'südlich' };
}
