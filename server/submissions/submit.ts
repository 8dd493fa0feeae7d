import type { CalendarDate } from '../../src/utils/domain/calendarDate';
import type { Submission } from '../../src/utils/domain/schemas/submissions';
import { storeKey } from '../../src/utils/domain/storeName';
import type { Problem } from '../../src/utils/domain/submissionRules';
import { countOf } from '../../src/utils/domain/wording';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { Row, Trx } from '../database/tables';
import { isUniqueViolation } from '../database/uniqueViolation';
import { ApiError, notFound } from '../http/apiError';
import { ledger } from '../ledger/ledger';
import type { Purchase } from '../reading/paper';
import { type UserDay, userDay } from '../usage/userDay';
import { inUsersTurn, lockUser, requireOpenAccount } from '../users/users';
import { duplicateReceipt } from './duplicateReceipts';
import { findOwn, findRecord, type Sender, toSubmission } from './records';
import { findStanding, type Standing } from './standing';

type Parts = {
  receipt: Pick<Row<'submissions'>, 'receiptPhotoKey' | 'receiptHash' | 'pictureHash'>;
  items: Omit<Row<'items'>, 'submissionId' | 'position'>[];
};

/** What a new submission's row is left to hold by default. */
const UNTOUCHED = {
  reviewedAt: null,
  reviewerId: null,
  rejectReason: null,
  rejectNote: null,
  rejectPhotoKey: null,
  approvalNote: null,
  replaces: null,
  replacedBy: null,
  replacementNumber: null,
  firstSentOn: null,
  readLeaseEndsAt: null,
  readFailures: 0,
  revision: 0,
  heldBy: null,
  holdEndsAt: null,
  marks: null,
  isClean: 0,
  marksDue: 1,
  marksVersion: 0,
} as const;

type NewRecord = { submission: Omit<Row<'submissions'>, keyof typeof UNTOUCHED>; items: Row<'items'>[] };

/** What sets a claim or a Shelfie apart. The rest of submitting is the same for both. */
export type Candidate = {
  id: string;
  kind: Submission['kind'];
  storeName: string;
  purchase?: Purchase;
  dailyLimit: { most: number; noun: string };
  problems(today: CalendarDate): Problem[];
  /** Runs under the sender's lock, once the rules have passed. */
  assemble(trx: Trx, today: UserDay, standing: Standing): Promise<Parts>;
};

const insertSubmission = prepared((db, submission: NewRecord['submission']) =>
  db.insertInto('submissions').values(submission),
);

const insertItems = prepared((db, { items }: { items: Row<'items'>[] }) => db.insertInto('items').values(items));

function refuseProblems(problems: Problem[]): void {
  const [first] = problems;
  if (first)
    throw new ApiError(first.code, first.message, { fields: problems.map(({ path, message }) => ({ path, message })) });
}

function refusePastLimit({ most, noun }: Candidate['dailyLimit'], sentToday: number): void {
  if (sentToday < most) return;
  throw new ApiError('daily_limit', `You have reached today's limit of ${countOf(most, noun)}. Try again tomorrow.`);
}

async function toRecord(
  trx: Trx,
  candidate: Candidate,
  sender: Sender,
  today: UserDay,
  standing: Standing,
): Promise<NewRecord> {
  const { receipt, items } = await candidate.assemble(trx, today, standing);
  return {
    submission: {
      id: sender.id,
      kind: sender.kind,
      userId: sender.userId,
      receiptPhotoKey: receipt.receiptPhotoKey,
      receiptHash: receipt.receiptHash,
      pictureHash: receipt.pictureHash,
      status: 'pending',
      rewardCents: items.reduce((sum, item) => sum + item.rewardCents, 0),
      submittedAt: today.now,
      localDate: today.date,
      dayEndsAt: today.endsAt,
      storeName: candidate.storeName,
      storeKey: storeKey(candidate.storeName),
      purchaseDate: candidate.purchase?.purchaseDate ?? null,
      totalCents: candidate.purchase?.totalCents ?? null,
      productName: items[0]?.productName ?? '',
      imageUrl: items[0]?.imageUrl ?? null,
      itemCount: items.length,
      readTurn: standing.queued,
    },
    items: items.map((item, position) => ({ submissionId: sender.id, position, ...item })),
  };
}

async function store(trx: Trx, candidate: Candidate, user: Caller['user'], now: Date): Promise<Submission> {
  const sender = { id: candidate.id, kind: candidate.kind, userId: user.id };
  const today = userDay(now, user.timeZone);
  const [lockedUser, standing] = await Promise.all([
    lockUser(trx, user.id),
    findStanding(trx, sender, today, candidate.purchase),
  ]);
  requireOpenAccount(lockedUser);
  const resent = standing.storedId && (await findOwn(trx, sender));
  if (resent) return resent;

  refuseProblems(candidate.problems(today.date));
  const { submission, items } = await toRecord(trx, candidate, sender, today, standing);
  await Promise.all([
    insertSubmission(trx, submission),
    insertItems(trx, { items }),
    ledger.reserve(trx, { id: sender.id, userId: user.id, amountCents: submission.rewardCents }, now),
  ]);
  // Last, because this refusal promises that tomorrow will do.
  refusePastLimit(candidate.dailyLimit, standing.sentToday);
  return toSubmission({ submission: Object.assign(submission, UNTOUCHED), items });
}

export async function submit({ db, now }: Context, { user }: Caller, candidate: Candidate): Promise<Submission> {
  try {
    return await inUsersTurn(db, user.id, (trx) => store(trx, candidate, user, now()));
  } catch (error) {
    // The unique indexes on the id and the receipt's hashes decide between shoppers, whose locks do not exclude each other.
    if (!isUniqueViolation(error)) throw error;
    throw (await findRecord(db, candidate.id)) ? notFound() : duplicateReceipt();
  }
}
