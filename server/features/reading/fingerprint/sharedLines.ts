import type { Fingerprint } from './fingerprint';
import { MOST_OF_A_KIND, type Traits, unpackTraits } from './traits';

/**
 * `many`: more than chance gives, wherever they stand. `some`: enough where nothing else differs. `few`: they fit one
 * paper, as those of two strangers now and then do.
 */
export type SharedLines = 'many' | 'some' | 'few' | 'none';

export const FEW_LINES = 3;
export const LINES_OF_A_PART = 4;
const MANY_LINES = 6;
/** Amounts in no order tell less. */
export const AMOUNTS_OF_A_PART = 7;
const LINES_OF_AN_OVERLAP = 2;

const MOST_LINES_SKIPPED = 2;
/** Keeps the work in step with the number of lines, whatever their prices. */
const MOST_PLACES_OF_A_PRICE = 3;

/** Lines that two papers have in one order, up to `column` of the second. */
type Stretch = {
  column: number;
  price: number;
  /** A line that is misread or missing costs as much as a match gains. */
  score: number;
  /** On the paper that has fewer. */
  linesAbove: number;
  linesBelow: number;
  earlier?: Stretch;
};

function bestStretch(a: number[], b: number[]): Stretch | undefined {
  const columns = new Map<number, number[]>();
  for (const [column, price] of b.entries())
    columns.set(price, [...(columns.get(price) ?? []), column].slice(0, MOST_PLACES_OF_A_PRICE));

  const endingAt: Stretch[][] = [];
  let best: Stretch | undefined;
  for (const [row, price] of a.entries()) {
    endingAt[row] = (columns.get(price) ?? []).map((column) => {
      const linesBelow = Math.min(a.length - row, b.length - column) - 1;
      let stretch: Stretch = { column, price, score: 1, linesAbove: Math.min(row, column), linesBelow };
      for (let skipped = 0; skipped <= MOST_LINES_SKIPPED; skipped++) {
        for (const earlier of endingAt[row - 1 - skipped] ?? []) {
          const score = earlier.score + 1 - Math.max(skipped, column - 1 - earlier.column);
          if (earlier.column < column && score >= stretch.score)
            stretch = { column, price, score, linesAbove: earlier.linesAbove, linesBelow, earlier };
        }
      }
      if (stretch.score >= (best?.score ?? 0)) best = stretch;
      return stretch;
    });
  }
  return best;
}

function pricesIn(stretch: Stretch | undefined, prices = new Set<number>()): Set<number> {
  return stretch ? pricesIn(stretch.earlier, prices.add(stretch.price)) : prices;
}

/** The top half of a paper comes to what its bottom half lacks, even where they do not overlap. */
function completes(top: Traits, bottom: Traits): boolean {
  return top.sums.some((sum) => bottom.shortfalls.includes(sum));
}

function sharedPrices(a: Traits, b: Traits): SharedLines {
  const stretch = bestStretch(a.prices, b.prices);
  const lines = Math.min(stretch?.score ?? 0, pricesIn(stretch).size);
  if (lines >= MANY_LINES) return 'many';
  // Parts of one paper agree until one of them ends, but for a line that the edge cuts through.
  const overlap = stretch && stretch.linesAbove <= 1 && stretch.linesBelow <= 1 ? lines : 0;
  const areHalves = completes(a, b) || completes(b, a);
  if (overlap >= LINES_OF_A_PART || (areHalves && overlap >= LINES_OF_AN_OVERLAP)) return 'some';
  return overlap >= FEW_LINES || areHalves ? 'few' : 'none';
}

function sharedAmounts(a: Traits, b: Traits): SharedLines {
  // A long paper has kept only its highest traits, so the other's lower ones say nothing.
  const lowest = Math.max(...[a, b].map(({ amounts }) => amounts[MOST_OF_A_KIND - 1] ?? 0));
  const [inA = [], inB = []] = [a, b].map(({ amounts }) => amounts.filter((amount) => amount >= lowest));
  const shared = inA.filter((amount) => inB.includes(amount)).length;
  const share = shared / Math.min(inA.length, inB.length);
  return shared >= AMOUNTS_OF_A_PART && share >= (shared >= 2 * MANY_LINES ? 0.6 : 0.8) ? 'many' : 'none';
}

/** False of a fingerprint that 0.2.0 stored. */
export function hasOrder({ addsUp }: Traits): boolean {
  return addsUp.length > 0;
}

export function sharedLines(a: Traits, b: Traits): SharedLines {
  return hasOrder(a) && hasOrder(b) ? sharedPrices(a, b) : sharedAmounts(a, b);
}

/** Whether two photos repeat some rows of each other. A total is printed several times, and proves nothing. */
export function overlaps(upper: Fingerprint, lower: Fingerprint): boolean {
  const [a, b] = [unpackTraits(upper), unpackTraits(lower)];
  const totals = [...a.total, ...b.total];
  const shared = a.amounts.filter((amount) => b.amounts.includes(amount) && !totals.includes(amount));
  return shared.length >= LINES_OF_AN_OVERLAP;
}
