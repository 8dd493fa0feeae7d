import { type InferResult, sql } from 'kysely';
import { inBatches } from '../database/snapshot';
import type { Db } from '../database/tables';
import { type Cell, csvChunks, digitsCell, textCell, timeCell } from './csv';
import { storeGroup } from './storeGroup';

// Rows come in the order stored, since a sort would have to hold them all. No note is exported: one may name a person.

/** What the reviewer added to the items that were kept, or took off. It goes with a submission's last item. */
const adjustmentCents = sql<number>`case
  when position <> "itemCount" - 1 or status not in ('pending', 'approved') then 0
  when "itemCount" = 1 then submissions."rewardCents" - items."rewardCents" * (1 - declined)
  else submissions."rewardCents" - (
    select sum(kept."rewardCents" * (1 - kept.declined)) from items as kept where kept."submissionId" = submissions.id
  ) end`;

function selectItems(db: Db) {
  return db
    .selectFrom('items')
    .innerJoin('submissions', 'submissions.id', 'items.submissionId')
    .select(['id', 'kind', 'status', 'userId', 'submittedAt', 'reviewedAt', 'rejectReason', 'replaces', 'storeName'])
    .select(['purchaseDate', 'position', 'upc', 'items.productName', 'brand', 'bestByDate', 'quantity', 'priceCents'])
    .select(['declined', 'items.rewardCents', adjustmentCents.as('adjustmentCents')]);
}

const SUBMISSION_HEADINGS =
  'submission_id kind status account_id submitted_utc decided_utc reject_reason replaces_id store store_group purchase_date';
const ITEM_HEADINGS = 'barcode product brand best_by_date quantity unit_price_cents declined claimed_cents';
const NO_ITEM = ITEM_HEADINGS.split(' ').map(() => null);

function itemLines(row: InferResult<ReturnType<typeof selectItems>>[number]): Cell[][] {
  const { status, storeName, declined, rewardCents } = row;
  const submission = [
    row.id,
    row.kind,
    status,
    row.userId,
    timeCell(row.submittedAt),
    timeCell(row.reviewedAt),
    row.rejectReason,
    row.replaces,
    textCell(storeName),
    textCell(storeGroup(storeName).key),
    row.purchaseDate,
  ];
  const item = [
    digitsCell(row.upc),
    textCell(row.productName),
    textCell(row.brand),
    row.bestByDate,
    row.quantity,
    row.priceCents,
    declined ? 'yes' : 'no',
    rewardCents,
  ];
  const earning = (cents: number): Cell[] => [status === 'pending' ? cents : 0, status === 'approved' ? cents : 0];
  const lines = [submission.concat(row.position + 1, item, earning(declined ? 0 : rewardCents))];
  if (row.adjustmentCents !== 0) lines.push(submission.concat('adjustment', NO_ITEM, earning(row.adjustmentCents)));
  return lines;
}

function items(snapshot: Db): AsyncGenerator<string> {
  const headings = `${SUBMISSION_HEADINGS} line ${ITEM_HEADINGS} pending_cents approved_cents`;
  return csvChunks(headings, inBatches(snapshot, selectItems(snapshot)), itemLines);
}

function ledger(snapshot: Db): AsyncGenerator<string> {
  const entries = snapshot
    .selectFrom('ledger')
    .select(['createdAt', 'event', 'subjectId', 'userId', 'pendingCents', 'availableCents']);
  const headings = 'time_utc event subject_id account_id pending_cents available_cents';
  return csvChunks(headings, inBatches(snapshot, entries), (row) => [
    [timeCell(row.createdAt), row.event, row.subjectId, row.userId, row.pendingCents, row.availableCents],
  ]);
}

function payouts(snapshot: Db): AsyncGenerator<string> {
  const all = snapshot
    .selectFrom('payouts')
    .leftJoin('users', 'users.id', 'payouts.userId')
    .select(['payouts.id', 'status', 'userId', 'email', 'displayName', 'accountLast4', 'providerRef', 'failureReason'])
    .select(['payouts.createdAt', 'paidAt', 'failedAt', 'amountCents']);
  const headings =
    'payout_id status account_id email name bank_last4 transfer_id requested_utc paid_utc failed_utc failure_reason amount_cents withdrawn_cents';
  return csvChunks(headings, inBatches(snapshot, all), (row) => [
    [
      row.id,
      row.status,
      row.userId,
      textCell(row.email),
      textCell(row.displayName),
      digitsCell(row.accountLast4),
      textCell(row.providerRef),
      timeCell(row.createdAt),
      timeCell(row.paidAt),
      timeCell(row.failedAt),
      textCell(row.failureReason),
      row.amountCents,
      row.status === 'failed' ? 0 : row.amountCents,
    ],
  ]);
}

/** Each gives its CSV in pieces. */
export const EXPORTS = { items, ledger, payouts };
