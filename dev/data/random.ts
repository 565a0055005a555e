/** Returns a number in [0, 1). */
export type RandomSource = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Lehmer generator. `seed` must be a positive integer. */
export function createRandomSource(seed: number): RandomSource {
  let state = (seed * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickIndex(getRandom: RandomSource, length: number): number {
  return Math.floor(getRandom() * length);
}

export function pickItem<Item>(
  getRandom: RandomSource,
  items: readonly Item[],
): Item {
  return items[pickIndex(getRandom, items.length)];
}
