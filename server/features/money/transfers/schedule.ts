import { backOffMs, DAY_MS, MINUTE_MS, SECOND_MS, shifted, type Timestamp } from '../../../platform/time';
import type { PayoutRow } from '../payouts/storedPayouts';

const FIRST_WAIT_MS = 4 * SECOND_MS;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;
/** A bank can still return a payment that was reported paid. After this, only reconciliation looks. */
const PAID_WATCHED_FOR_MS = 30 * DAY_MS;
const STANDS_PAID_AFTER_MS = 7 * DAY_MS;
/** Covers a small difference between the clocks of two servers. */
const CLOCK_MARGIN_MS = 5 * MINUTE_MS;

export function nextCheckAfter(checkCount: number, now: Date): Timestamp {
  return shifted(now, backOffMs(checkCount, FIRST_WAIT_MS, LONGEST_WAIT_MS));
}

/** No check is booked further ahead than these. One that is was booked by a wrong clock, and is due. */
export function latestBooking(isPaid: boolean, now: Date): Timestamp {
  return shifted(now, (isPaid ? DAY_MS : LONGEST_WAIT_MS) + CLOCK_MARGIN_MS);
}

export function isInFuture(instant: Timestamp, now: Date): boolean {
  return instant > shifted(now, CLOCK_MARGIN_MS);
}

/** What is recorded each time that Airwallex calls a payout paid. Times that a wrong clock set are taken again. */
export function stillPaid(payout: PayoutRow, reportedAt: Timestamp | null, now: Date): Partial<PayoutRow> {
  const checkedAt = now.toISOString();
  const isClockBehind = isInFuture(payout.createdAt, now);
  const isPossible = (instant: Timestamp): boolean =>
    !isInFuture(payout.createdAt, new Date(instant)) && (isClockBehind || !isInFuture(instant, now));
  const believed = (instant: Timestamp | null): Timestamp | null => (instant && isPossible(instant) ? instant : null);

  const paidAt = believed(payout.paidAt) ?? believed(reportedAt) ?? checkedAt;
  const standsAt = shifted(paidAt, STANDS_PAID_AFTER_MS);
  const hadStoodAt = believed(payout.stoodPaidAt);
  // It takes two looks, since at the first Airwallex's date may only seem old, by a wrong clock.
  const stoodPaidAt = hadStoodAt ?? (paidAt === payout.paidAt && checkedAt >= standsAt ? checkedAt : null);
  const tomorrow = shifted(now, DAY_MS);
  const dueAt = !stoodPaidAt && standsAt > checkedAt && standsAt < tomorrow ? standsAt : tomorrow;
  const isWatched = !hadStoodAt || checkedAt < shifted(paidAt, PAID_WATCHED_FOR_MS);
  return { status: 'paid', paidAt, stoodPaidAt, checkCount: 0, nextCheckAt: isWatched ? dueAt : null };
}
