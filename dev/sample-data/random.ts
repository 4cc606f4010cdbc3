export interface Random {
  /** Returns an integer from `minimum` to `maximum`, both included. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a version 4 UUID. */
  generateId(): string;
}

/** The Mulberry32 algorithm, which gives the same sequence for `seed` on every engine. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function getHexDigits(digitCount: number): string {
    return getInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  return {
    getInteger,
    pickItem: (items) => getCyclicItem(items, getInteger(0, items.length - 1)),
    generateId: () =>
      [
        getHexDigits(8),
        getHexDigits(4),
        `4${getHexDigits(3)}`,
        `8${getHexDigits(3)}`,
        getHexDigits(6) + getHexDigits(6),
      ].join('-'),
  };
}

/** Returns the item at `index`, starting again from the first item after the last. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}`);
  return item;
}
