import { type CalendarDate, dateInZone } from '../../../../src/utils/domain/calendarDate';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import { correctionOf } from '../../../../src/utils/domain/submissions/corrections';
import type { Problem } from '../../../../src/utils/domain/submissions/submissionRules';
import { countOf } from '../../../../src/utils/domain/wording/wording';
import type { Context } from '../../../platform/context';
import { isUniqueViolation } from '../../../platform/database/dialects';
import { inOneTrip } from '../../../platform/database/prepared';
import type { Trx } from '../../../platform/database/tables';
import { ApiError, notFound } from '../../../platform/http/apiError';
import type { Caller } from '../../accounts/signIn/sessions';
import { type UserDay, userDay } from '../../accounts/usage/userDay';
import { inUsersTurn, lockUser, requireNotSuspended, requireOpenAccount } from '../../accounts/users';
import { ledger } from '../../money/ledger/ledger';
import { refusePastPendingLimit } from '../../money/pendingLimit';
import { type RetainedPhoto, retainPhotos } from '../../photos/uses';
import { requireRoomInBudget } from '../../program/budget';
import { takenReceipt } from '../duplicates/duplicateReceipts';
import { enterQueue } from '../queueEntries';
import { findReplaceable, giveWay } from '../replacing';
import { findOwn, findStored } from '../storedSubmissions';
import { idClosed } from './closedIds';
import { asStored, type Heading, insertSubmission, newSubmission, type Parts } from './newSubmission';
import { findRecentlySent, type RecentlySent } from './recentlySent';

/** What sets a claim or a Shelfie apart. The rest of submitting is the same for both. */
export type Candidate = Heading & {
  replaces: string | null;
  receiptKeys: string[];
  photoKeys: string[];
  dailyLimit: { most: number; noun: string };
  problems(today: CalendarDate, countsFrom: CalendarDate): Problem[];
  /** Runs under the sender's lock, once the rules have passed. */
  assemble(
    trx: Trx,
    today: UserDay,
    recent: RecentlySent,
    retained: RetainedPhoto[],
    replaced: Submission | null,
  ): Promise<Parts>;
};

function refuseProblems(problems: Problem[]): void {
  const [first] = problems;
  if (first)
    throw new ApiError(first.code, first.message, { fields: problems.map(({ path, message }) => ({ path, message })) });
}

function refusePastLimit({ most, noun }: Candidate['dailyLimit'], sentToday: number): void {
  if (sentToday < most) return;
  throw new ApiError('daily_limit', `You have reached today's limit of ${countOf(most, noun)}. Try again tomorrow.`);
}

async function store(trx: Trx, candidate: Candidate, caller: Caller, context: Context): Promise<Submission> {
  const now = context.now();
  const { user, program, budgetCents } = caller;
  const sender = { id: candidate.id, kind: candidate.kind, userId: user.id };
  const today = userDay(now, user.timeZone);
  const [lockedUser, recent, retained] = await inOneTrip(
    lockUser(trx, user.id),
    findRecentlySent(trx, sender, today, candidate),
    retainPhotos(trx, { submissionId: sender.id, userId: user.id, keys: candidate.photoKeys }),
  );
  requireOpenAccount(lockedUser);
  // The outbox takes a refusal to mean that nothing is stored, so every rule comes after this.
  const resent = recent.storedId && (await findOwn(trx, sender));
  if (resent) return resent;
  if (recent.isIdClosed) throw idClosed();

  requireNotSuspended(lockedUser, program);
  const days = { today: today.date, dateAt: (instant: Date) => dateInZone(instant, user.timeZone) };
  const replaced = candidate.replaces ? await findReplaceable(trx, sender, candidate.replaces, days) : null;
  refuseProblems(
    candidate.problems(today.date, replaced ? correctionOf(replaced, program, days).countsFrom : today.date),
  );
  const parts = await candidate.assemble(trx, today, recent, retained, replaced);
  const stored = newSubmission(candidate, parts, { userId: user.id, today, replaced });
  const { rewardCents } = stored.submission;

  if (replaced) await giveWay(trx, replaced, sender.id, now);
  await inOneTrip(
    insertSubmission(trx, stored),
    enterQueue(trx, stored.submission, now, { asksBedrock: context.readReceipt !== null && sender.kind === 'claim' }),
    ledger.reserve(trx, { id: sender.id, userId: user.id, amountCents: rewardCents }, now),
  );
  if (budgetCents !== null) {
    const replacedCents = replaced?.status === 'pending' ? replaced.rewardCents : 0;
    const reserver = { id: user.id, pendingCents: lockedUser.pendingCents, hasOtherAccounts: recent.hasOtherAccounts };
    await refusePastPendingLimit(trx, reserver, { budgetCents, rewardCents, replacedCents });
  }
  // Last, because this refusal promises that tomorrow will do.
  if (!replaced) refusePastLimit(candidate.dailyLimit, recent.sentToday);
  return asStored(stored);
}

/** A check goes through every rule, and is then rolled back. */
export type Purpose = 'send' | 'check';

class Checked extends Error {
  constructor(readonly submission: Submission) {
    super('The submission would be taken');
  }
}

export async function submit(
  context: Context,
  caller: Caller,
  candidate: Candidate,
  purpose: Purpose,
): Promise<Submission> {
  const { db } = context;
  try {
    return await inUsersTurn(db, caller.user.id, async (trx) => {
      const submission = await store(trx, candidate, caller, context);
      if (purpose === 'send') return submission;
      await requireRoomInBudget(trx);
      throw new Checked(submission);
    });
  } catch (error) {
    if (error instanceof Checked) return error.submission;
    // The unique indexes on the id and the receipt's hashes decide between shoppers, whose locks do not exclude each other.
    if (!isUniqueViolation(error)) throw error;
    throw (await findStored(db, candidate.id))
      ? notFound()
      : await takenReceipt(db, caller.user.id, candidate.receiptKeys);
  }
}
