export interface Random {
  /** Returns an integer from `min` to `max`, inclusive. */
  pickInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns true with the given probability. */
  pickBoolean: (probability: number) => boolean;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` always gives the same values. */
export function createRandom(seed: number): Random {
  let state = ((seed * MULTIPLIER) % (MODULUS - 1)) + 1;

  function generateFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function pickInteger(min: number, max: number): number {
    return min + Math.floor(generateFraction() * (max - min + 1));
  }

  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)] as (typeof items)[number],
    pickBoolean: (probability) => generateFraction() < probability,
  };
}
