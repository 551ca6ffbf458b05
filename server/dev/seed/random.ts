import { createHash } from 'node:crypto';

export interface Random {
  /** Uniform in [minimum, maximum). */
  getNumber(minimum: number, maximum: number): number;
  /** Uniform, including both bounds. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator, so that the same `seed` gives the same data on every run. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();

  function getNumber(minimum: number, maximum: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  }

  function getInteger(minimum: number, maximum: number): number {
    return Math.floor(getNumber(minimum, maximum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('items is empty');
    }
    return item;
  }

  return { getNumber, getInteger, pickItem };
}
