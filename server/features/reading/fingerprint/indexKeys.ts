import { sha256 } from '../../../platform/hash';
import type { Fingerprint } from './fingerprint';
import { HALF_DAY_MINUTES } from './printedNumbers';
import { AMOUNTS_OF_A_PART, FEW_LINES, hasOrder, LINES_OF_A_PART } from './sharedLines';
import { unpackTraits } from './traits';

export const MOST_INDEX_KEYS = 12;

/** A small purchase with its tax, cash and change has this many amounts, and many shoppers make the same one. */
const COMMON_AMOUNTS = 5;

type Part = number | string | undefined;

function keyOf(recipe: Part[]): number {
  return Number.parseInt(sha256(recipe.join(' ')).slice(0, 12), 16);
}

/**
 * Whole numbers under 2^48, of which two photos of one paper share at least one. Each joins enough facts that few
 * receipts have it, and each fact is missing from some of them, so that one misreading does not hide a twin.
 */
export function indexKeys(fingerprint: Fingerprint): number[] {
  const traits = unpackTraits(fingerprint);
  const { amounts, serials, others } = traits;
  const [[date], [total], [time]] = [traits.date, traits.total, traits.time];
  // A time on the hour or the half hour may be when the store opens.
  const minute = time === undefined ? traits.minutes.find((printed) => printed % 30 !== 0) : time % HALF_DAY_MINUTES;
  const numbers = [...serials, ...others];
  const price = amounts.find((amount) => amount !== total);
  const basket = amounts.length > COMMON_AMOUNTS ? amounts : [];

  const recipes: [name: string, ...parts: Part[]][] = [
    ['sale', date, minute, total],
    ['moment and amount', date, minute, price ?? numbers.at(-1)],
    ['moment and number', date, minute, numbers[0]],
    ['time and number', minute, total, numbers.at(-1)],
    ['time and amount', minute, total, price ?? numbers[0]],
    ['day and serial', date, total, serials[0]],
    ['day and serial', date, total, serials.at(-1)],
    // A number may be the store's own, so one alone is relied on only where there is no time.
    minute === undefined
      ? ['day and number', date, total, numbers[0] ?? traits.store[0]]
      : ['day and numbers', date, total, numbers.toSorted().join() || traits.store[0]],
    ['serials', serials[0], serials[1], serials[2] ?? total ?? minute],
    ['day and basket', date, total, basket[0]],
    // Popular prices are in many baskets, so amounts alone are no key.
    ['total and basket', total, basket[0], basket[1], basket[2]],
    ['time and basket', minute ?? date, basket.at(-1), basket.at(-2), basket.at(-3)],
  ];
  return [...new Set(recipes.filter((recipe) => !recipe.includes(undefined)).map(keyOf))];
}

/** By these a part of a paper is found from its lines alone. A price is popular, but four in one order are not. */
export function lineKeys(fingerprint: Fingerprint): number[] {
  const { prices, total, sums, shortfalls } = unpackTraits(fingerprint);
  const runOf = (length: number, from: number): number[][] => {
    const run = prices.slice(Math.max(0, from), from + length);
    return new Set(run).size === length ? [run] : [];
  };
  const runs = [
    ...prices.flatMap((_, from) => runOf(LINES_OF_A_PART, from)),
    // A short receipt has no more than these, and two halves may overlap by no more.
    ...runOf(FEW_LINES, 0),
    ...(total.length === 0 ? runOf(FEW_LINES, prices.length - FEW_LINES) : []),
  ];
  const halves = [...sums, ...shortfalls].map((cents) => keyOf(['half', cents]));
  return [...new Set([...runs.map((run) => keyOf(['lines', ...run])), ...halves])];
}

const NEIGHBOURS = [
  [1, 2],
  [1, 3],
  [2, 3],
] as const;

/**
 * A fingerprint of 0.2.0 has its amounts in the order of their hashes, and a part of its paper lacks some of them. So
 * it is stored under each three of four neighbours, and sought by each three that follow one another.
 */
export function basketKeys(fingerprint: Fingerprint): { stored: number[]; sought: number[] } {
  const traits = unpackTraits(fingerprint);
  const amounts = traits.amounts.length >= AMOUNTS_OF_A_PART ? traits.amounts : [];
  const keysBy = ([second, third]: readonly [number, number]): number[] =>
    amounts.slice(0, -third).map((amount, at) => keyOf(['basket', amount, amounts[at + second], amounts[at + third]]));
  return { stored: hasOrder(traits) ? [] : NEIGHBOURS.flatMap(keysBy), sought: keysBy(NEIGHBOURS[0]) };
}
