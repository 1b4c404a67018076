/** Returns a Park-Miller generator of numbers in [0, 1), so samples are reproducible. */
export function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = ((seed + 1) * 1_103_515) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
