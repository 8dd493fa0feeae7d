import { type CalendarDate, daysBetween, formatDate } from '../calendarDate';
import { LIMITS } from '../limits';
import { formatCents } from '../money/money';
import type { Gtin } from '../products/barcode';
import { lastDayToClaim, programPhase } from '../programWindow';
import type { ErrorCode, FieldError } from '../schemas/errors';
import type { ProgramTerms } from '../schemas/program';
import { countOf } from '../wording/wording';
import { checkEligibility } from './eligibility';
import { storeKey } from './storeName';

/** A broken rule, with the request field to correct. The app shows these live and the server refuses on them. */
export type Problem = FieldError & { code: ErrorCode };

type UnitTerms = Pick<ProgramTerms, 'maxUnitsPerItem'>;
type Product = { upc: Gtin | null; productName: string };

type ClaimFacts = {
  receipt: { purchaseDate: CalendarDate; totalCents: number };
  items: readonly (Product & { priceCents: number; quantity: number; bestByDate: CalendarDate })[];
};

/** Why a receipt of this date cannot be claimed today, or null when it can. A correction has its own `countsFrom`. */
export function purchaseDateProblem(
  purchaseDate: CalendarDate,
  program: ProgramTerms,
  today: CalendarDate,
  countsFrom: CalendarDate = today,
): string | null {
  if (countsFrom > lastDayToClaim(program)) return `Claims closed on ${formatDate(lastDayToClaim(program))}.`;
  if (purchaseDate > today) return 'The purchase date cannot be in the future.';
  if (daysBetween(purchaseDate, countsFrom) > LIMITS.receiptAgeDays) {
    return `Receipts older than ${LIMITS.receiptAgeDays} days cannot be claimed.`;
  }
  if (programPhase(program, purchaseDate) !== 'open') {
    return `Only purchases from ${formatDate(program.startDate)} to ${formatDate(program.endDate)} count.`;
  }
  return null;
}

export function priceProblem(priceCents: number, totalCents: number, quantity = 1): string | null {
  if (priceCents * quantity <= totalCents) return null;
  const total = `the receipt total of ${formatCents(totalCents)}`;
  return quantity === 1
    ? `The price cannot be more than ${total}.`
    : `${quantity} at ${formatCents(priceCents)} come to more than ${total}. Enter the price of one.`;
}

export function quantityProblem(quantity: number, { maxUnitsPerItem }: UnitTerms): string | null {
  return quantity > maxUnitsPerItem ? `At most ${countOf(maxUnitsPerItem, 'unit')} of an item can be claimed.` : null;
}

/** Where either has no barcode, the name is all that tells two products apart. */
export function isSameProduct(a: Product, b: Product): boolean {
  if (a.upc && b.upc) return a.upc === b.upc;
  const name = storeKey(a.productName);
  return name !== '' && name === storeKey(b.productName);
}

/** Why an item cannot follow the earlier ones of its claim. */
export function repeatProblem(item: Product, earlier: readonly Product[], program: UnitTerms): string | null {
  const first = earlier.find((other) => isSameProduct(item, other));
  if (!first) return null;
  const [subject, unit] = item.upc && first.upc ? ['This item', 'barcode'] : ['An item of this name', 'item'];
  const advice =
    program.maxUnitsPerItem > 1 ? 'Change its quantity there.' : `One unit per ${unit} earns on each receipt.`;
  return `${subject} is already in the claim. ${advice}`;
}

export function claimProblems(
  { receipt, items }: ClaimFacts,
  program: ProgramTerms,
  today: CalendarDate,
  countsFrom: CalendarDate = today,
): Problem[] {
  const problems: Problem[] = [];
  const note = (code: ErrorCode, path: string, message: string | null): void => {
    if (message) problems.push({ code, path, message });
  };

  note('not_eligible', 'receipt.purchaseDate', purchaseDateProblem(receipt.purchaseDate, program, today, countsFrom));
  items.forEach((item, index) => {
    const { isEligible, message } = checkEligibility(receipt.purchaseDate, item.bestByDate, program);
    const repeat = repeatProblem(item, items.slice(0, index), program);
    note('duplicate_item', `items.${index}.${item.upc ? 'upc' : 'productName'}`, repeat);
    note('invalid', `items.${index}.quantity`, quantityProblem(item.quantity, program));
    note('invalid', `items.${index}.priceCents`, priceProblem(item.priceCents, receipt.totalCents, item.quantity));
    note('not_eligible', `items.${index}.bestByDate`, isEligible ? null : `${message}.`);
  });
  return problems;
}

export function shelfieProblems(bestByDate: CalendarDate, program: ProgramTerms, today: CalendarDate): Problem[] {
  const { isEligible, message } = checkEligibility(today, bestByDate, program);
  const refusal = {
    upcoming: `Shelfies open on ${formatDate(program.startDate)}.`,
    ended: `Shelfies closed on ${formatDate(program.endDate)}.`,
    open: isEligible ? null : `${message}.`,
  }[programPhase(program, today)];
  return refusal ? [{ code: 'not_eligible', path: 'bestByDate', message: refusal }] : [];
}
