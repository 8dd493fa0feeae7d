import { type Gtin, productKey } from '../products/barcode';

type Line = { name: string; priceCents: number; quantity: number; upc: Gtin | null };
type Product = { upc: Gtin | null; name: string; brand: string | null };
type Receipt = { lines: readonly Line[]; totalCents: number | null };

// Sizes and small words, which receipts and packages print or leave out at will.
const FILLERS = new Set('oz fl lb lbs ct pk pack ea gal qt pt ml kg dz and of the in'.split(' '));
// What follows describes the product and does not say what it is: "Yogurt with honey", "Milk, whole".
const DESCRIPTION = /,|\(| - | with /i;
const SHARE_OF_LINE_EXPLAINED = 0.6;
/** No till is so narrow that it cuts a line's only word to fewer letters. */
const SHORTEST_CUT = 8;
const HIGHEST_SALES_TAX = 0.12;

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  return (plain.toLowerCase().match(/[a-z]{2,}/g) ?? []).filter((word) => !FILLERS.has(word));
}

function singular(word: string): string {
  return word.length > 3 ? word.replace(/ies$/, 'y').replace(/(?<=o|ch|sh)es$|s$/, '') : word;
}

/** A till cuts a word short, or drops letters after its first and keeps no more than one vowel there. */
function abbreviates(short: string, word: string): boolean {
  if (short[0] !== word[0]) return false;
  if (word.startsWith(short)) return true;
  let found = 0;
  for (const letter of word) if (letter === short[found]) found++;
  return found === short.length && short.slice(1).replace(/[^aeiou]/g, '').length <= (short.length > 3 ? 1 : 0);
}

/** The words that one word of a receipt stands for: one alone ("YGRT"), or two run together ("GRKYOG", "PB"). */
function wordsMeant(printed: string, words: string[]): string[] {
  const alone = words.find((word) => abbreviates(printed, word) || singular(printed) === singular(word));
  if (alone) return [alone];
  for (const [index, second] of words.slice(1).entries()) {
    const first = words[index] ?? '';
    if (first[0] !== printed[0]) continue;
    for (let cut = 1; cut < printed.length; cut++) {
      if (abbreviates(printed.slice(0, cut), first) && abbreviates(printed.slice(cut), second)) return [first, second];
    }
  }
  return [];
}

/** "WATER" is not watermelon. */
function isShorterWord(printed: string, word: string): boolean {
  return printed.length < SHORTEST_CUT && word.startsWith(printed) && singular(printed) !== singular(word);
}

/** "1% MILK" is not 2% milk. */
function differsInPercent(printed: string, name: string): boolean {
  const [some = [], others = []] = [printed, name].map((text): string[] => text.match(/\d+(?= ?%)/g) ?? []);
  return some.length > 0 && others.length > 0 && !some.some((percent) => others.includes(percent));
}

/** How many words of the product's name the line has, or 0 when it may well be another product. */
function likeness(line: Line, { name, brand }: Product): number {
  const nameWords = wordsOf(name);
  const known = [...wordsOf(brand ?? ''), ...nameWords];
  const printed = wordsOf(line.name).map((word) => ({ word, meant: wordsMeant(word, known) }));
  const [only, another] = printed;
  if (differsInPercent(line.name, name) || (only && !another && isShorterWord(only.word, only.meant[0] ?? '')))
    return 0;

  const explained = printed.filter(({ meant }) => meant.length > 0);
  const letters = (words: typeof printed): number => words.reduce((sum, { word }) => sum + word.length, 0);
  if (letters(explained) < Math.max(3, letters(printed) * SHARE_OF_LINE_EXPLAINED)) return 0;

  const met = new Set(explained.flatMap(({ meant }) => meant));
  const count = nameWords.filter((word) => met.has(word)).length;
  const isAllExplained = explained.length === printed.length;
  // The last word says what a product is: "BANANAS" is not banana bread.
  const hasKind = met.has(wordsOf(name.split(DESCRIPTION)[0] ?? '').at(-1) ?? '');
  return (hasKind && met.size > 1) || (isAllExplained && (hasKind || met.size > 2)) ? count : 0;
}

/** Two of an item print two lines, and either serves. Lines that differ leave the choice to the shopper. */
function soleLine(candidates: Line[]): Line | undefined {
  const [first] = candidates;
  return candidates.every(({ name, priceCents }) => name === first?.name && priceCents === first.priceCents)
    ? first
    : undefined;
}

function isWholePurchase({ priceCents, quantity }: Line, { lines, totalCents }: Receipt): boolean {
  const cents = priceCents * quantity;
  return (
    lines.length === 1 && totalCents !== null && totalCents >= cents && totalCents <= cents * (1 + HIGHEST_SALES_TAX)
  );
}

/** The place of the receipt's line for this product, by its code or else by its name. Null when unsure. */
export function matchingLine(product: Product, receipt: Receipt, taken: readonly number[] = []): number | null {
  const free = receipt.lines.filter(({ priceCents }, index) => priceCents > 0 && !taken.includes(index));
  const uncoded = free.filter(({ upc }) => upc === null);
  const scores = uncoded.map((line) => likeness(line, product));
  const bestScore = Math.max(1, ...scores);
  const candidates = [
    free.filter(({ upc }) => upc !== null && upc === product.upc),
    free.filter(({ upc }) => upc !== null && product.upc !== null && productKey(upc) === productKey(product.upc)),
    uncoded.filter((_line, index) => scores[index] === bestScore),
    uncoded.filter((line) => isWholePurchase(line, receipt)),
  ].find((lines) => lines.length > 0);
  const line = candidates && soleLine(candidates);
  return line ? receipt.lines.indexOf(line) : null;
}
