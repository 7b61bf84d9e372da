export interface Random {
  /** Returns an integer from 0 up to, but not including, `bound`. */
  getInteger(bound: number): number;
  hasChance(probability: number): boolean;
  /** Returns undefined for an empty array. */
  pickElement<T>(elements: readonly T[]): T;
  pickWeighted<T>(entries: readonly (readonly [weight: number, value: T])[]): T;
}

/** A linear congruential generator, so that a seed always gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);

  function getFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }

  const getInteger = (bound: number) => Math.floor(getFraction() * bound);
  const pickElement = <T>(elements: readonly T[]) => elements[getInteger(elements.length)] as T;
  return {
    getInteger,
    pickElement,
    hasChance: (probability) => getFraction() < probability,
    pickWeighted: (entries) =>
      pickElement(entries.flatMap(([weight, value]) => Array(weight).fill(value))),
  };
}
