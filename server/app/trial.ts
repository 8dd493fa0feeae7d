import { addDays, dateInZone } from '../../src/utils/domain/calendarDate';
import { LIMITS } from '../../src/utils/domain/limits';
import { addReviewer } from '../features/accounts/users';
import { setTerms } from '../features/program/program';
import type { Trx } from '../platform/database/tables';

export const TRIAL_REVIEWER = 'reviewer@example.com';
const TRIAL_DAYS = 90;

/** The program starts in the past so that any receipt young enough to claim can be tried. */
export async function seedTrial(trx: Trx, now: Date): Promise<void> {
  const today = dateInZone(now, Intl.DateTimeFormat().resolvedOptions().timeZone);
  const startDate = addDays(today, -LIMITS.receiptAgeDays);
  await setTerms(trx, { startDate, endDate: addDays(startDate, TRIAL_DAYS - 1) });
  await addReviewer(trx, TRIAL_REVIEWER, now);
}
