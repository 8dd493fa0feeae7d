/** What stands in a fingerprint for each thing that the receipt prints. A list is empty where nothing was read. */
export type Traits = Record<(typeof KINDS)[number], number[]>;

/** Stored fingerprints name a kind by its place here, so new kinds go at the end. */
const KINDS = [
  ...(['store', 'date', 'total', 'time', 'minutes', 'seconds', 'amounts', 'serials', 'others'] as const),
  // The lines' prices in their printed order, and 1 or 0 for whether they add up. 0.2.0 kept none of these four.
  ...(['prices', 'addsUp'] as const),
  // What the lines come to where no total is shown, and what they fall short by where one is.
  ...(['sums', 'shortfalls'] as const),
] as const;
const TRAIT_BYTES = 3;
const ENTRY_BYTES = 1 + TRAIT_BYTES;

/** Of more than this many, the highest traits are kept. Prices are the exception. */
export const MOST_OF_A_KIND = 40;
export const TRAIT_VALUES = 2 ** (8 * TRAIT_BYTES);

export function packTraits(traits: Traits): string {
  const entries = KINDS.flatMap((kind, place) => traits[kind].map((trait) => place * TRAIT_VALUES + trait));
  const bytes = Buffer.alloc(entries.length * ENTRY_BYTES);
  for (const [index, entry] of entries.entries()) bytes.writeUInt32BE(entry, index * ENTRY_BYTES);
  return bytes.toString('base64url');
}

export function unpackTraits(packed: string): Traits {
  const bytes = Buffer.from(packed, 'base64url');
  const lists = KINDS.map((): number[] => []);
  for (let at = 0; at + ENTRY_BYTES <= bytes.length; at += ENTRY_BYTES) {
    lists[bytes.readUInt8(at)]?.push(bytes.readUIntBE(at + 1, TRAIT_BYTES));
  }
  return Object.fromEntries(KINDS.map((kind, place) => [kind, lists[place]])) as Traits;
}

const REMAINDERS = 65_536;
const LONGEST = 255;

/**
 * A hash of a short number is undone by trying every number, and a card's last digits may stand on a row that was too
 * blurred to be known for a card's. So a number leaves only its length and a remainder, which at least a hundred
 * numbers of that length share once it has four digits. The divisors are prime, so no two numbers that differ in one
 * digit, or that follow one another, have the same trait.
 */
export function numberTrait(digits: string): number {
  const divisor = { 5: 997n, 6: 9973n }[digits.length] ?? (digits.length < 5 ? 97n : 65_521n);
  return Math.min(LONGEST, digits.length) * REMAINDERS + Number(BigInt(digits) % divisor);
}

export function digitCount(numberTrait: number): number {
  return Math.floor(numberTrait / REMAINDERS);
}
