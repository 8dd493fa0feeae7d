import { deviceToday } from '../../../utils/device/deviceDate';
import type { CalendarDate } from '../../../utils/domain/calendarDate';
import { claimRewardCents } from '../../../utils/domain/money/rewards';
import type { ProgramTerms } from '../../../utils/domain/schemas/program';
import { checkEligibility, type Eligibility } from '../../../utils/domain/submissions/eligibility';
import type { Draft, DraftItem } from '../draft';
import { receiptSections } from '../draftPhotos';
import { centsOf, itemValues, receiptValues } from './draftValues';

/** The day that best-by dates are held against: a claim's purchase, or the day when a Shelfie is first sent. */
export function seenOn(draft: Draft): CalendarDate {
  return (draft.kind === 'claim' ? receiptValues(draft).purchaseDate : draft.replaces?.countsFrom) || deviceToday();
}

/** Null until both dates are known. */
export function eligibilityOf(draft: Draft, item: DraftItem, program: ProgramTerms): Eligibility | null {
  const { purchaseDate } = receiptValues(draft);
  const { bestByDate } = itemValues(draft, item);
  return purchaseDate && bestByDate ? checkEligibility(purchaseDate, bestByDate, program) : null;
}

/** A correction keeps its original's terms, unless it is for another receipt. The server, which reads both, decides. */
export function termsOf(draft: Draft, program: ProgramTerms): ProgramTerms {
  const priced = draft.replaces?.priced;
  if (!priced || !('receipt' in priced)) return { ...program, ...priced };
  const { receipt, ...terms } = priced;
  const { purchaseDate, total } = receiptValues(draft);
  const isTypedAlike = purchaseDate === receipt.purchaseDate && centsOf(total) === receipt.totalCents;
  const hasItsPhotos = receiptSections(draft).every(({ key }) => key !== null && receipt.keys.includes(key));
  return isTypedAlike || hasItsPhotos ? { ...program, ...terms } : program;
}

/** Of the whole draft, or of the given items. One that is known to be ineligible earns nothing. */
export function estimatedRewardCents(draft: Draft, program: ProgramTerms, items = draft.items): number {
  const terms = termsOf(draft, program);
  if (draft.kind === 'shelfie') return terms.shelfieRewardCents;
  const earning = items.filter((item) => eligibilityOf(draft, item, program)?.isEligible !== false);
  return claimRewardCents(
    earning.map((item) => ({ priceCents: centsOf(itemValues(draft, item).price), quantity: item.quantity })),
    terms,
  );
}
