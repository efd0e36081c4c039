const MULTIPLIER = 48271;
const MODULUS = 2147483647;

/** Creates a Park-Miller generator of numbers in (0, 1). `seed` is a positive integer. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
