import { createHash } from 'node:crypto';

export type Random = {
  between(least: number, most: number): number;
  /** From `least` to `most`, both included. */
  whole(least: number, most: number): number;
  digits(count: number): string;
  pick<Item>(items: readonly Item[]): Item;
};

/** The same seed gives the same numbers on every machine. */
export function seededRandom(seed: number | string): Random {
  let state = createHash('sha256').update(String(seed)).digest().readUInt32BE();
  const between = (least: number, most: number): number => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return least + (state / 2 ** 32) * (most - least);
  };
  const whole = (least: number, most: number): number => Math.floor(between(least, most + 1));
  return {
    between,
    whole,
    digits: (count) => Array.from({ length: count }, () => whole(0, 9)).join(''),
    pick: <Item>(items: readonly Item[]) => items[whole(0, items.length - 1)] as Item,
  };
}
