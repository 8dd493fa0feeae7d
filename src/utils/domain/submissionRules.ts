import type { Gtin } from './barcode';
import { type CalendarDate, daysBetween, formatDate } from './calendarDate';
import { checkEligibility } from './eligibility';
import { LIMITS } from './limits';
import { formatCents } from './money';
import { lastDayToClaim, programPhase } from './programWindow';
import type { ErrorCode, FieldError } from './schemas/errors';
import type { ProgramTerms } from './schemas/program';

/** A broken rule, with the request field to correct. The app shows these live and the server refuses on them. */
export type Problem = FieldError & { code: ErrorCode };

type ClaimFacts = {
  receipt: { purchaseDate: CalendarDate; totalCents: number };
  items: readonly { upc: Gtin | null; priceCents: number; bestByDate: CalendarDate }[];
};

export const DUPLICATE_ITEM_MESSAGE = 'This item is already in the claim. One unit per barcode earns on each receipt.';

/** Why a receipt of this date cannot be claimed today, or null when it can. */
export function purchaseDateProblem(
  purchaseDate: CalendarDate,
  program: ProgramTerms,
  today: CalendarDate,
): string | null {
  if (today > lastDayToClaim(program)) return `Claims closed on ${formatDate(lastDayToClaim(program))}.`;
  if (purchaseDate > today) return 'The purchase date cannot be in the future.';
  if (daysBetween(purchaseDate, today) > LIMITS.receiptAgeDays) {
    return `Receipts older than ${LIMITS.receiptAgeDays} days cannot be claimed.`;
  }
  if (programPhase(program, purchaseDate) !== 'open') {
    return `Only purchases from ${formatDate(program.startDate)} to ${formatDate(program.endDate)} count.`;
  }
  return null;
}

export function priceProblem(priceCents: number, totalCents: number): string | null {
  return priceCents > totalCents
    ? `The price cannot be more than the receipt total of ${formatCents(totalCents)}.`
    : null;
}

export function claimProblems({ receipt, items }: ClaimFacts, program: ProgramTerms, today: CalendarDate): Problem[] {
  const problems: Problem[] = [];
  const note = (code: ErrorCode, path: string, message: string | null): void => {
    if (message) problems.push({ code, path, message });
  };

  note('not_eligible', 'receipt.purchaseDate', purchaseDateProblem(receipt.purchaseDate, program, today));
  const seen = new Set<Gtin | null>();
  items.forEach((item, index) => {
    const { isEligible, message } = checkEligibility(receipt.purchaseDate, item.bestByDate, program);
    note('duplicate_item', `items.${index}.upc`, item.upc && seen.has(item.upc) ? DUPLICATE_ITEM_MESSAGE : null);
    note('invalid', `items.${index}.priceCents`, priceProblem(item.priceCents, receipt.totalCents));
    note('not_eligible', `items.${index}.bestByDate`, isEligible ? null : `${message}.`);
    seen.add(item.upc);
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
