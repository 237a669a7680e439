/** Returns the next pseudo-random number from `min` (default 0) up to `max` (default 1). */
export type RandomGenerator = (min?: number, max?: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
const SEED_SPACING = 1_234_567;

/** Creates a Lehmer generator. The same non-negative integer `seed` gives the same sequence. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = (((seed + 1) * SEED_SPACING) % (MODULUS - 1)) + 1;
  return (min = 0, max = 1) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
