import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import type { Draft } from '../../../store/drafts/draft';
import { centsOf, itemValues, receiptValues } from '../../../store/drafts/shown/draftValues';
import { formatCents } from '../../../utils/domain/money/money';

/** A coupon on the whole purchase can make this right, so it warns and refuses nothing. */
export function PricesOverTotal({ draft }: { draft: Draft }): ReactElement | null {
  const totalCents = centsOf(receiptValues(draft).total);
  const prices = draft.items.map((item) => centsOf(itemValues(draft, item).price) * item.quantity);
  const sumCents = prices.reduce((sum, cents) => sum + cents, 0);
  // One item above the total is an error beside its own field.
  if (sumCents <= totalCents || prices.some((cents) => cents > totalCents)) return null;
  const message = `They add up to ${formatCents(sumCents)}, and the receipt's total is ${formatCents(totalCents)}.`;
  return <Banner tone="amber" title="Check the prices" message={message} />;
}
