import type { Trx } from '../../../platform/database/tables';
import { jobSweep } from '../../../platform/jobs/jobSweep';
import { stageJobs } from '../../../platform/jobs/jobs';
import { MINUTE_MS, SECOND_MS, shifted } from '../../../platform/time';
import { outcomeOfAirwallexFault } from '../../accounts/links/bankLinks';
import type { LockedUser } from '../../accounts/users';
import { OPEN_STATUSES } from './storedPayouts';

/** Has it deleted at Airwallex, once no open payout needs it. */
export async function retireBeneficiary(
  trx: Trx,
  { id, payoutAccountId }: Pick<LockedUser, 'id' | 'payoutAccountId'>,
  now: Date,
): Promise<void> {
  if (payoutAccountId)
    await stageJobs(trx, [{ kind: 'delete beneficiary', subject: payoutAccountId, userId: id }], now);
}

export const beneficiarySweep = jobSweep('beneficiaries', 5 * SECOND_MS, [
  {
    kind: 'delete beneficiary',
    async run({ db, airwallex, log, now }, job) {
      const openPayout = await db
        .selectFrom('payouts')
        .select('id')
        .where('userId', '=', job.userId)
        .where('beneficiaryId', '=', job.subject)
        .where('status', 'in', OPEN_STATUSES)
        .executeTakeFirst();
      // Deleting it might stop a transfer that is under way.
      if (openPayout) return { until: shifted(now(), MINUTE_MS) };
      return airwallex.deleteBeneficiary(job.subject).then(
        () => 'done' as const,
        (error: unknown) => outcomeOfAirwallexFault(log, job, error),
      );
    },
  },
]);
