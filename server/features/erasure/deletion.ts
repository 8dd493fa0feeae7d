import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Deletion, DeletionRequest } from '../../../src/utils/domain/schemas/account';
import { deletionTerms } from '../../../src/utils/domain/withdrawal';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/database/tables';
import { ApiError } from '../../platform/http/apiError';
import { forgetPasskeys } from '../accounts/passkeys/storedPasskeys';
import type { Caller } from '../accounts/signIn/sessions';
import { forgetSignIns } from '../accounts/signIn/signIn';
import { readUser, requireNotSuspended, toUser, withUserLocked } from '../accounts/users';
import { ledger } from '../money/ledger/ledger';
import { retireBeneficiary } from '../money/payouts/payoutAccounts';
import { OPEN_STATUSES } from '../money/payouts/storedPayouts';
import { debitForPayout, termsNow } from '../money/payouts/withdraw';
import { forgetNotices } from '../notices/queue';
import { condemnPhotosOf } from '../photos/storedPhotos';
import { settleSubmission } from '../submissions/settle';
import { forgetStaffNotes } from './notes';

async function isOwedNothing(trx: Trx, userId: string, now: Date): Promise<boolean> {
  const { availableCents } = await readUser(trx, userId);
  const unsettledPayout = await trx
    .selectFrom('payouts')
    .select('id')
    .where('userId', '=', userId)
    .where((payout) =>
      payout.or([
        payout('status', 'in', OPEN_STATUSES),
        // A bank can return a payment days after it was reported paid, and the shopper must be there to get it.
        payout('status', '=', 'paid').and(payout('stoodPaidAt', 'is', null).or('stoodPaidAt', '>', now.toISOString())),
      ]),
    )
    .executeTakeFirst();
  return availableCents === 0 && !unsettledPayout;
}

/**
 * The ledger, the hashes and the facts of each purchase stay, tied to an id that no longer names anyone.
 * So do its sessions until they expire: they open nothing, and let another device be told what became of the account.
 */
async function erase(trx: Trx, userId: string, now: Date): Promise<void> {
  const user = await readUser(trx, userId);
  await retireBeneficiary(trx, user);
  await trx.deleteFrom('dailyUsage').where('userId', '=', userId).execute();
  await forgetPasskeys(trx, userId);
  await forgetSignIns(trx, user.email);
  await forgetStaffNotes(trx, user, now);
  await forgetNotices(trx, userId);
  await trx
    .updateTable('payouts')
    .set({ beneficiaryId: null, accountLast4: null, accountType: null, failureReason: null })
    .where('userId', '=', userId)
    .execute();
  await trx
    .updateTable('users')
    .set({
      email: null,
      displayName: null,
      role: 'shopper',
      timeZone: 'UTC',
      payoutAccountId: null,
      payoutLast4: null,
      payoutAccountType: null,
      deletedAt: now.toISOString(),
    })
    .where('id', '=', userId)
    .execute();
}

async function eraseIfOwedNothing(trx: Trx, userId: string, now: Date): Promise<boolean> {
  const isDone = await isOwedNothing(trx, userId, now);
  if (isDone) await erase(trx, userId, now);
  return isDone;
}

export async function requestDeletion(
  { db, now }: Context,
  { user: { id }, program }: Caller,
  { shown }: DeletionRequest,
): Promise<Deletion> {
  return withUserLocked(db, id, async (trx) => {
    const user = await readUser(trx, id);
    if (user.deletionRequestedAt) return { status: user.deletedAt ? 'deleted' : 'closing' };
    requireNotSuspended(user, program);

    const terms = deletionTerms(toUser(user), termsNow(user, program, now()));
    if (shown && !isDeepStrictEqual({ ...shown }, terms)) {
      throw new ApiError('terms_changed', 'What would happen to your money has changed, so nothing was deleted.');
    }
    if (terms.payoutCents > 0) await debitForPayout(trx, randomUUID(), user, program, now());
    if (terms.forfeitCents > 0) await ledger.forfeit(trx, { id, userId: id, amountCents: terms.forfeitCents }, now());
    const pending = await trx
      .selectFrom('submissions')
      .select('id')
      .where('userId', '=', id)
      .where('status', '=', 'pending')
      .execute();
    for (const submission of pending) await settleSubmission(trx, submission.id, { status: 'deleted' }, now());
    await condemnPhotosOf(trx, id);
    await trx.updateTable('users').set({ deletionRequestedAt: now().toISOString() }).where('id', '=', id).execute();

    return { status: (await eraseIfOwedNothing(trx, id, now())) ? 'deleted' : 'closing' };
  });
}

/** One that was suspended as it closed waits to be restored, since erasure would shed its suspension and its links. */
export async function eraseClosedAccounts(
  { db, now }: Context,
  stopping?: AbortSignal,
  progressed?: () => void,
): Promise<void> {
  const closing = await db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .where('deletedAt', 'is', null)
    .execute();
  for (const { id } of closing) {
    if (stopping?.aborted) return;
    await withUserLocked(db, id, async (trx, user) => {
      if (!user.deletedAt && !user.suspendedAt) await eraseIfOwedNothing(trx, id, now());
    });
    progressed?.();
  }
}
