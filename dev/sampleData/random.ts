export interface Random {
  /** True with the given probability. */
  checkChance: (probability: number) => boolean;
  /** From `min` to `max`, both included. */
  getInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A Park-Miller generator, so that a scenario is the same on every run. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = seed;
  const getFraction = (): number => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    checkChance: (probability) => getFraction() < probability,
    getInteger,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(0, items.length - 1)] as Item,
  };
}
