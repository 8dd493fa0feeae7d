import type { Row } from '../../text/rows';
import { type Amount, amountsIn, closingAmount } from './amounts';
import { type Role, roleOf } from './roles';
import { countLetters, squash } from './words';

/** A row, with what it is for and what it costs. */
export type Entry = {
  row: Row;
  role: Role;
  /** The row's words, squashed. */
  label: string;
  amounts: Amount[];
  amount: Amount | null;
};

export type PricedEntry = Entry & { amount: Amount };

export function isPriced(entry: Entry): entry is PricedEntry {
  return entry.amount !== null;
}

/** Times, rates and counts that share a row with a sum's label. */
const ASIDES = /\d\d?:\d\d ?[AP]M|\d*\.?\d+ ?%|^items?:? ?\d+|^\d+ ?items?/gi;
export const SUMS: Role[] = ['subtotal', 'tax', 'total'];

function meaningOf(text: string, amounts: Amount[]): Pick<Entry, 'role' | 'label'> {
  const rest = amounts.reduceRight((left, { start, end }) => `${left.slice(0, start)} ${left.slice(end)}`, text);
  const printed = rest
    .replace(ASIDES, (aside) => (aside.endsWith('%') ? '0' : ''))
    .replace(/^[*x ]{3,}(?=[A-Z]{3})/, '');
  return { role: roleOf(printed), label: squash(printed) };
}

function toEntry(row: Row): Entry {
  const amounts = amountsIn(row);
  const amount = closingAmount(row, amounts);
  const before = amount ? row.text.slice(0, amount.start) : row.text;
  const entry = { row, ...meaningOf(countLetters(before) > 1 ? before : row.text, amounts), amounts, amount };
  const hasTaxLetter = /\d\s*[FNTBXS]{1,2}$/.test(row.text);
  if (hasTaxLetter && ['tender', 'otherTotal', 'tip'].includes(entry.role)) return { ...entry, role: 'plain' };
  if (entry.role !== 'plain' && entry.role !== 'otherTotal')
    return { ...entry, amount: amount ?? amounts.at(-1) ?? null };
  // Whatever lies beside the paper, or is printed in the margin, comes before the label in a box of its own.
  const nearest = meaningOf(before.split('  ').findLast((part) => countLetters(part) > 2) ?? '', []).role;
  return amount && !hasTaxLetter && !/\d{5}/.test(entry.label) && SUMS.includes(nearest)
    ? { ...entry, role: nearest }
    : entry;
}

/** "TAX .93 BAL 45.44" is two sums on one row. */
function splitSums(entry: Entry): Entry[] {
  const [first, last, ...others] = entry.amounts;
  if (!first || !last || others.length > 0) return [entry];
  const parts = [first, last].map((amount): Entry => {
    const meaning = meaningOf(entry.row.text.slice(amount === last ? first.end : 0, amount.start), []);
    return { row: entry.row, ...meaning, amounts: [amount], amount };
  });
  return parts.every(({ role }) => SUMS.includes(role)) ? parts : [entry];
}

/** On curled paper, or in large print, a sum's amount may fall on a row of its own. */
function withStrayAmount(entry: Entry, neighbours: (Entry | undefined)[]): Entry {
  if (entry.amount || !SUMS.includes(entry.role)) return entry;
  const distance = ({ row }: Entry): number => Math.abs(row.middle - entry.row.middle) / entry.row.height;
  const [stray] = neighbours
    .filter((other) => other !== undefined)
    .filter((other) => other.amount && countLetters(other.label) < 2 && distance(other) < 1.6)
    .sort((a, b) => distance(a) - distance(b));
  return stray ? { ...stray, role: entry.role, label: entry.label } : entry;
}

export function entriesOf(rows: Row[]): Entry[] {
  const entries = rows
    .map(toEntry)
    .flatMap(splitSums)
    .map((entry, at, all) => withStrayAmount(entry, [all[at - 1], all[at + 1]]));
  return entries.filter(
    (entry) => entry.role !== 'plain' || !entries.some((other) => other !== entry && other.row === entry.row),
  );
}
