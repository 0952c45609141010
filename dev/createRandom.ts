export type RandomGenerator = () => number;

/** Returns a seeded Park-Miller generator of values in (0, 1). */
export function createRandom(seed: number): RandomGenerator {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function pickValue<Value>(
  values: readonly Value[],
  getRandom: RandomGenerator,
): Value {
  return values[Math.floor(getRandom() * values.length)];
}
