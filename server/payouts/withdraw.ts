import type { Payout } from '../../src/utils/domain/schemas/payouts';
import type { ProgramTerms } from '../../src/utils/domain/schemas/program';
import { payoutTermsFor, withdrawalProblem } from '../../src/utils/domain/withdrawal';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import type { Trx } from '../database/tables';
import { ApiError, notFound, signedOut } from '../http/apiError';
import { ledger } from '../ledger/ledger';
import { type LockedUser, withUserLocked } from '../users/users';
import { findPayout } from './payoutStatus';

/** Takes the whole available balance. The payout is due at once, and the sweep sends it after the commit. */
export async function debitForPayout(
  trx: Trx,
  id: string,
  user: LockedUser,
  terms: ProgramTerms,
  now: Date,
): Promise<Payout> {
  const problem = withdrawalProblem(user.availableCents, user.payoutAccountId !== null, payoutTermsFor(user, terms));
  if (problem) throw new ApiError(problem.code, problem.message);

  const createdAt = now.toISOString();
  const payout = await trx
    .insertInto('payouts')
    .values({
      id,
      userId: user.id,
      amountCents: user.availableCents,
      status: 'requested',
      beneficiaryId: user.payoutAccountId,
      createdAt,
      nextCheckAt: createdAt,
      checkCount: 0,
    })
    // Another user can have taken this id a moment ago.
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  await ledger.withdraw(trx, payout, now);
  return payout;
}

export function withdraw({ db, now }: Context, caller: Caller, id: string): Promise<Payout> {
  return withUserLocked(db, caller.user.id, async (trx, user) => {
    if (user.deletedAt) throw signedOut();
    const stored = await findPayout(trx, id);
    if (stored && stored.userId !== user.id) throw notFound();
    return stored ?? debitForPayout(trx, id, user, caller.program, now());
  });
}
