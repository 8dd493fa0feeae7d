import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { deletionTerms } from '../../../src/utils/domain/money/withdrawal';
import type { Deletion, DeletionRequest } from '../../../src/utils/domain/schemas/account';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/database/tables';
import { ApiError } from '../../platform/http/apiError';
import { jobSweep } from '../../platform/jobs/jobSweep';
import { stageJobs } from '../../platform/jobs/jobs';
import { MINUTE_MS, SECOND_MS, shifted } from '../../platform/time';
import { forgetAccount, markClosing } from '../accounts/forget';
import { showUser } from '../accounts/shownUser';
import type { Caller } from '../accounts/signIn/sessions';
import { readUser, requireNotSuspended, withUserLocked } from '../accounts/users';
import { forgetBankDetails } from '../money/forget';
import { holdBeforeErasure } from '../money/holds/holds';
import { ledger } from '../money/ledger/ledger';
import { OPEN_STATUSES } from '../money/payouts/storedPayouts';
import { debitForPayout, termsNow } from '../money/payouts/withdraw';
import { forgetNotices } from '../notices/queue';
import { condemnPhotosOf } from '../photos/storedPhotos';
import { unreadPaidPhotos } from '../submissions/reading/photoReading';
import { forgetClosedIds } from '../submissions/sending/closedIds';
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

/** A paid receipt that is unread stays until it is read or the account is erased, or it could be claimed again. */
async function condemnNeedlessPhotos(trx: Trx, userId: string, now: Date): Promise<void> {
  await condemnPhotosOf(trx, userId, now, await unreadPaidPhotos(trx, userId));
}

/** Under the user's lock. Cancels what is pending, condemns the photos, and has the account erased once it is owed nothing. */
export async function closeAccount(trx: Trx, userId: string, now: Date): Promise<void> {
  const pending = await trx
    .selectFrom('submissions')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .execute();
  for (const submission of pending) await settleSubmission(trx, submission.id, { status: 'deleted' }, now);
  await condemnNeedlessPhotos(trx, userId, now);
  await markClosing(trx, userId, now);
  await stageJobs(trx, [{ kind: 'erase', subject: userId }], now);
}

/**
 * Under the user's lock, after `closeAccount`. It moves no money, and does not ask whether any is owed.
 * The ledger, the hashes and the facts of each purchase stay, tied to an id that no longer names anyone.
 */
export async function eraseAccount(trx: Trx, userId: string, now: Date): Promise<void> {
  const user = await readUser(trx, userId);
  if (user.deletedAt) return;
  await condemnPhotosOf(trx, userId, now);
  await holdBeforeErasure(trx, userId);
  await forgetStaffNotes(trx, user);
  await forgetBankDetails(trx, user, now);
  await forgetNotices(trx, userId);
  await forgetClosedIds(trx, userId);
  await forgetAccount(trx, user, now);
}

async function eraseIfOwedNothing(trx: Trx, userId: string, now: Date): Promise<boolean> {
  const isDone = await isOwedNothing(trx, userId, now);
  if (isDone) await eraseAccount(trx, userId, now);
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

    const terms = deletionTerms(await showUser(trx, id), termsNow(user, program, now()));
    if (shown && !isDeepStrictEqual({ ...shown }, terms)) {
      throw new ApiError('terms_changed', 'What would happen to your money has changed, so nothing was deleted.');
    }
    if (terms.payoutCents > 0) await debitForPayout(trx, randomUUID(), user, program, now());
    if (terms.forfeitCents > 0) await ledger.forfeit(trx, { id, userId: id, amountCents: terms.forfeitCents }, now());
    await closeAccount(trx, id, now());

    return { status: (await eraseIfOwedNothing(trx, id, now())) ? 'deleted' : 'closing' };
  });
}

export const erasureSweep = jobSweep('erasure', 5 * SECOND_MS, [
  {
    kind: 'erase',
    run: ({ db, now }, { subject }) =>
      withUserLocked(db, subject, async (trx, user) => {
        // One that was suspended as it closed waits to be restored, since erasure would shed its suspension and its links.
        const isErased = user.deletedAt || (!user.suspendedAt && (await eraseIfOwedNothing(trx, subject, now())));
        if (isErased) return 'done';
        await condemnNeedlessPhotos(trx, subject, now());
        return { until: shifted(now(), MINUTE_MS) };
      }),
  },
]);
