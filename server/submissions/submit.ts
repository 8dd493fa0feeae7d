import { addDays, type CalendarDate, dateInZone } from '../../src/utils/domain/calendarDate';
import type { Submission } from '../../src/utils/domain/schemas/submissions';
import { storeKey } from '../../src/utils/domain/storeName';
import type { Problem } from '../../src/utils/domain/submissionRules';
import { countOf } from '../../src/utils/domain/wording';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { Row, Trx } from '../database/tables';
import { ApiError, fieldError, notFound } from '../http/apiError';
import { ledger } from '../ledger/ledger';
import type { Timestamp } from '../time';
import { requireOpenAccount, withUserLocked } from '../users/users';
import { findOwn, findRecord, type Sender, type SubmissionRecord, toSubmission } from './records';

type Kind = Submission['kind'];
type Receipt = Pick<Row<'submissions'>, 'receiptPhotoKey' | 'receiptHash' | 'purchaseDate' | 'totalCents'>;

export type NewItem = Omit<Row<'items'>, 'submissionId' | 'position'>;

/** What sets a claim or a Shelfie apart. The rest of submitting is the same for both. */
export type Candidate = {
  id: string;
  kind: Kind;
  storeName: string;
  dailyLimit: { most: number; noun: string };
  problems(today: CalendarDate): Problem[];
  /** Runs under the sender's lock, once the rules have passed. */
  assemble(trx: Trx, today: CalendarDate): Promise<{ receipt: Receipt; items: NewItem[] }>;
};

/** No zone is a whole day ahead of UTC, so nothing dated `localDate` was sent before this. */
export function earliestInstantOf(localDate: CalendarDate): Timestamp {
  return addDays(localDate, -1);
}

const selectStanding = prepared((db, given: Sender & { today: CalendarDate; since: Timestamp }) =>
  db
    .selectFrom('submissions')
    .select((row) => [
      row.fn.countAll<number>().as('sentToday'),
      row.selectFrom('submissions').select('id').where('id', '=', given.id).as('storedId'),
    ])
    .where('userId', '=', given.userId)
    .where('submittedAt', '>=', given.since)
    .where('localDate', '=', given.today)
    .where('kind', '=', given.kind),
);

const insertSubmission = prepared((db, submission: Row<'submissions'>) =>
  db
    .insertInto('submissions')
    .values(submission)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

const insertItems = prepared((db, { items }: { items: Row<'items'>[] }) => db.insertInto('items').values(items));

function refuseProblems(problems: Problem[]): void {
  const [first] = problems;
  if (first)
    throw new ApiError(first.code, first.message, { fields: problems.map(({ path, message }) => ({ path, message })) });
}

async function toRecord(
  trx: Trx,
  candidate: Candidate,
  sender: Sender,
  today: CalendarDate,
  now: Date,
): Promise<SubmissionRecord> {
  const { receipt, items } = await candidate.assemble(trx, today);
  return {
    submission: {
      ...sender,
      ...receipt,
      status: 'pending',
      rewardCents: items.reduce((sum, item) => sum + item.rewardCents, 0),
      submittedAt: now.toISOString(),
      localDate: today,
      storeName: candidate.storeName,
      storeKey: storeKey(candidate.storeName),
      productName: items[0]?.productName ?? '',
      itemCount: items.length,
      reviewedAt: null,
      reviewerId: null,
      rejectReason: null,
      rejectNote: null,
    },
    items: items.map((item, position) => ({ ...item, submissionId: sender.id, position })),
  };
}

export function submit(context: Context, { user }: Caller, candidate: Candidate): Promise<Submission> {
  const sender = { id: candidate.id, kind: candidate.kind, userId: user.id };

  return withUserLocked(context.db, user.id, async (trx, lockedUser) => {
    requireOpenAccount(lockedUser);
    const now = context.now();
    const today = dateInZone(now, user.timeZone);
    const [standing] = await selectStanding(trx, { ...sender, today, since: earliestInstantOf(today) });
    const resent = standing?.storedId && (await findOwn(trx, sender));
    if (resent) return resent;

    refuseProblems(candidate.problems(today));
    const { most, noun } = candidate.dailyLimit;
    if ((standing?.sentToday ?? 0) >= most) {
      throw new ApiError(
        'daily_limit',
        `You have reached today's limit of ${countOf(most, noun)}. Try again tomorrow.`,
      );
    }

    const record = await toRecord(trx, candidate, sender, today, now);
    // The unique index on the receipt's hash decides between shoppers, whose locks do not exclude each other.
    const [inserted] = await insertSubmission(trx, record.submission);
    if (!inserted) {
      const isIdTaken = await findRecord(trx, sender.id);
      throw isIdTaken
        ? notFound()
        : fieldError('duplicate_receipt', 'receipt.photoKey', 'This receipt has already been claimed.');
    }
    await insertItems(trx, { items: record.items });
    await ledger.reserve(trx, { ...sender, amountCents: record.submission.rewardCents }, now);
    return toSubmission(record);
  });
}
