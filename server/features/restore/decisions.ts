import { hasTable } from '../../platform/database/dialects';
import { inPages, oneByOne } from '../../platform/database/pages';
import type { Db, Row } from '../../platform/database/tables';
import { ApiError } from '../../platform/http/apiError';
import { stageJobs } from '../../platform/jobs/jobs';
import { withUserLocked } from '../accounts/users';
import { type Purchase, printedPurchases } from '../reading/fingerprint/paper';
import { findReadReceipt } from '../reading/stored/storedReceipts';
import { addRecord, commandActor } from '../records/records';
import { keepPaidReceipt, type PaidFacts } from '../submissions/duplicates/paidReceipts';
import { unsettleSubmission } from '../submissions/settle';
import { findStored, receiptKeysIn, type StoredSubmission } from '../submissions/storedSubmissions';

const COLUMNS = ['id', 'kind', 'userId', 'status', 'rewardCents'] as const;

type Decided = Pick<Row<'submissions'>, (typeof COLUMNS)[number]>;

export type CarriedDecisions = { paidReceipts: number; reopened: number; notReopenedIds: string[] };

async function paidReceiptOf(old: Db, claimId: string): Promise<Row<'paidReceipts'>> {
  const claim = await old.selectFrom('submissions').selectAll().where('id', '=', claimId).executeTakeFirstOrThrow();
  const items = await old.selectFrom('items').select('upc').where('submissionId', '=', claimId).execute();
  const read = await findReadReceipt(old, receiptKeysIn(claim));
  if (!read) throw new Error(`the old database lacks the receipt of its claim ${claimId}.`);
  const sections = read.sections.map(({ key, imageHash, pictureHash, fingerprint }) => ({
    key,
    imageHash,
    pictureHash,
    fingerprint,
  }));
  const facts: PaidFacts = {
    paper: { fingerprint: read.fingerprint, sections },
    typed: { purchaseDate: claim.purchaseDate, totalCents: claim.totalCents } as Purchase,
    printed: printedPurchases(read.receipt),
    approvedAt: claim.reviewedAt ?? claim.submittedAt,
    upcs: items.flatMap(({ upc }) => upc ?? []),
  };
  const { userId: ownerId, storeName, storeKey } = claim;
  return { claimId, ownerId, storeName, storeKey, facts: JSON.stringify(facts) };
}

/** Says whether it could, as the backup's balance must hold the reward, and its budget what was asked for. */
function undoApproval(db: Db, { id, userId, rewardCents }: Decided, now: Date): Promise<boolean> {
  return withUserLocked(db, userId, async (trx, owner) => {
    if (owner.availableCents < rewardCents) return false;
    await unsettleSubmission(trx, (await findStored(trx, id)) as StoredSubmission, now);
    const detail = 'its approval had been undone since the backup that was restored';
    await addRecord(trx, commandActor(), { action: 'reopened', userId, submissionId: id, detail }, now);
    return true;
  }).catch((error: unknown) => (error instanceof ApiError ? false : Promise.reject(error)));
}

/** Those that an earlier restore brought into `old`. 0.2.0 had none. */
async function* earlierPaidReceipts(old: Db): AsyncGenerator<Row<'paidReceipts'>> {
  if (!(await hasTable(old, 'paidReceipts'))) return;
  yield* oneByOne(inPages(old.selectFrom('paidReceipts').selectAll(), 'claimId'));
}

async function markQueueAgain(db: Db, now: Date): Promise<void> {
  for await (const page of inPages(db.selectFrom('queue').select(['submissionId', 'senderId']), 'submissionId')) {
    const jobs = page.map(({ submissionId, senderId }) => ({ subject: submissionId, userId: senderId }));
    await stageJobs(
      db,
      jobs.map((job) => ({ kind: 'mark', ...job })),
      now,
    );
  }
}

/**
 * Keeps the receipt of each claim that was approved since the backup, and reopens each approval that was undone.
 * It compares every submission, so that no wrong clock can hide one.
 */
export async function carryDecisions(db: Db, old: Db, now: Date): Promise<CarriedDecisions> {
  const carried: CarriedDecisions = { paidReceipts: 0, reopened: 0, notReopenedIds: [] };
  async function keep(receipt: Row<'paidReceipts'>): Promise<void> {
    await db.transaction().execute((trx) => keepPaidReceipt(trx, receipt));
    carried.paidReceipts++;
  }

  for await (const receipt of earlierPaidReceipts(old)) await keep(receipt);
  for await (const page of inPages(old.selectFrom('submissions').select(COLUMNS), 'id')) {
    const ids = page.map(({ id }) => id);
    const shared = await db.selectFrom('submissions').select(COLUMNS).where('id', 'in', ids).execute();
    const approvals = new Map(shared.filter(({ status }) => status === 'approved').map((row) => [row.id, row]));
    for (const later of page) {
      const approval = approvals.get(later.id);
      const isPaid = later.status === 'approved';
      if (approval && isPaid && later.rewardCents >= approval.rewardCents) continue;
      if (approval && (await undoApproval(db, approval, now))) carried.reopened++;
      else if (approval) carried.notReopenedIds.push(later.id);
      if (isPaid && later.kind === 'claim') await keep(await paidReceiptOf(old, later.id));
    }
  }
  if (carried.paidReceipts > 0) await markQueueAgain(db, now);
  return carried;
}
