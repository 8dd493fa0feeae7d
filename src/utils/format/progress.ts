import type { UsualWaits } from '../domain/schemas/progress';
import { countOf } from '../domain/wording/wording';

/** Loosely, since half of all waits are longer than their median. */
function roughly(minutes: number): string {
  if (minutes < 45) return 'less than an hour';
  const hours = Math.round(minutes / 60);
  return `about ${hours < 22 ? countOf(hours, 'hour') : countOf(Math.round(hours / 24), 'day')}`;
}

/** "Review usually takes about 3 hours." Null while that is not known. */
export function usualReviewWait(waits: UsualWaits | undefined): string | null {
  const minutes = waits?.reviewMinutes ?? null;
  return minutes === null ? null : `Review usually takes ${roughly(minutes)}.`;
}

/** "Payment usually takes about 2 days." Null while that is not known. */
export function usualPaymentWait(waits: UsualWaits | undefined): string | null {
  const minutes = waits?.paymentMinutes ?? null;
  return minutes === null ? null : `Payment usually takes ${roughly(minutes)}.`;
}
