import { dateInZone } from '../../../../src/utils/domain/calendarDate';
import { formatCents } from '../../../../src/utils/domain/money/money';
import { type PayoutTerms, withdrawalProblem, withdrawalTerms } from '../../../../src/utils/domain/money/withdrawal';
import type { Payout, PayoutRequest } from '../../../../src/utils/domain/schemas/payouts';
import type { ProgramTerms } from '../../../../src/utils/domain/schemas/program';
import type { Context } from '../../../platform/context';
import type { Row, Trx } from '../../../platform/database/tables';
import { ApiError, notFound, signedOut } from '../../../platform/http/apiError';
import { markPaidTo } from '../../accounts/links/person';
import type { Caller } from '../../accounts/signIn/sessions';
import { readUser, requireNotSuspended, withUserLocked } from '../../accounts/users';
import { ledger } from '../ledger/ledger';
import { showPayout, toPayout } from './shownPayouts';
import { findPayout, type PayoutRow } from './storedPayouts';

export function termsNow(user: Row<'users'>, program: ProgramTerms, now: Date): PayoutTerms {
  return withdrawalTerms(user, program, dateInZone(now, user.timeZone));
}

/** Takes the whole available balance. The payout is due at once, and the sweep sends it after the commit. */
export async function debitForPayout(
  trx: Trx,
  id: string,
  user: Row<'users'>,
  program: ProgramTerms,
  now: Date,
): Promise<PayoutRow> {
  const problem = withdrawalProblem(user.availableCents, user.payoutAccountId !== null, termsNow(user, program, now));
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
      accountLast4: user.payoutLast4,
      accountType: user.payoutAccountType,
      createdAt,
      nextCheckAt: createdAt,
      checkCount: 0,
    })
    // Another user can have taken this id a moment ago.
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  await markPaidTo(trx, user.id, user.payoutAccountId as string);
  await ledger.withdraw(trx, payout, now);
  return payout;
}

function requireAsShown({ availableCents, payoutLast4 }: Row<'users'>, shown: PayoutRequest['shown']): void {
  if (!shown || (shown.amountCents === availableCents && shown.last4 === payoutLast4)) return;
  const change =
    shown.amountCents === availableCents
      ? 'Your bank account has changed'
      : `Your balance has changed to ${formatCents(availableCents)}`;
  throw new ApiError('terms_changed', `${change}, so nothing was withdrawn.`);
}

export function withdraw({ db, now }: Context, caller: Caller, { id, shown }: PayoutRequest): Promise<Payout> {
  return withUserLocked(db, caller.user.id, async (trx) => {
    const user = await readUser(trx, caller.user.id);
    if (user.deletedAt) throw signedOut();
    const stored = await findPayout(trx, id);
    if (stored && stored.userId !== user.id) throw notFound();
    if (stored) return showPayout(trx, user, id, now());
    requireNotSuspended(user, caller.program);
    requireAsShown(user, shown);
    return toPayout({ ...(await debitForPayout(trx, id, user, caller.program, now())), repaidCents: 0 }, user, now());
  });
}
