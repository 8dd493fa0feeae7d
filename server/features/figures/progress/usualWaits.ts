import { sql } from 'kysely';
import type { UsualWaits } from '../../../../src/utils/domain/schemas/progress';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { MINUTE_MS, type Timestamp } from '../../../platform/time';

const LATEST_COUNT = 100;
const FEWEST_TO_SAY = 5;

type Wait = { began: Timestamp; ended: Timestamp | null };

// What a wrong clock dated in the future would otherwise stay the latest.
const latestReviews = prepared((db, { now }: { now: Timestamp }) =>
  db
    .selectFrom('submissions')
    .select(['submittedAt as began', 'reviewedAt as ended'])
    .where('reviewedAt', '<=', now)
    .orderBy('reviewedAt', 'desc')
    .limit(sql.lit(LATEST_COUNT)),
);

const latestPayments = prepared((db, { now }: { now: Timestamp }) =>
  db
    .selectFrom('payouts')
    .select(['createdAt as began', 'paidAt as ended'])
    .where('status', '=', sql.lit('paid'))
    .where('paidAt', '<=', now)
    .orderBy('paidAt', 'desc')
    .limit(sql.lit(LATEST_COUNT)),
);

export function minutesWaited({ began, ended }: Wait): number {
  return Math.max(Math.round((Date.parse(ended ?? began) - Date.parse(began)) / MINUTE_MS), 0);
}

function medianMinutes(waits: Wait[]): number | null {
  if (waits.length < FEWEST_TO_SAY) return null;
  return waits.map(minutesWaited).sort((a, b) => a - b)[Math.floor(waits.length / 2)] ?? null;
}

export async function usualWaits(db: Db, now: Date): Promise<UsualWaits> {
  const until = { now: now.toISOString() };
  const [reviews, payments] = await Promise.all([latestReviews(db, until), latestPayments(db, until)]);
  return { reviewMinutes: medianMinutes(reviews), paymentMinutes: medianMinutes(payments) };
}
