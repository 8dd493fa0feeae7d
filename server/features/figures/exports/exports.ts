import { type RawBuilder, sql } from 'kysely';
import { inBatches } from '../../../platform/database/snapshot';
import type { Db } from '../../../platform/database/tables';
import { storeGroup } from '../storeGroup';
import { type Column, csvChunks, digits, line, textCell, time } from './csv';

// Rows come in the order stored, since a sort would have to hold them all. No note is exported: one may name a person.

const { ref } = sql;

const SUBMISSION: Column[] = [
  ['submission_id', ref('id')],
  ['kind', ref('kind')],
  ['status', ref('status')],
  ['account_id', ref('userId')],
  ['submitted_utc', time('submittedAt')],
  ['decided_utc', time('reviewedAt')],
  ['reject_reason', ref('rejectReason')],
  ['replaces_id', ref('replaces')],
  ['purchase_date', ref('purchaseDate')],
  ['store', ref('storeName'), textCell],
  ['store_group', ref('storeName'), (name) => textCell(storeGroup(name).key)],
];

const ITEM_FACTS: Column[] = [
  ['barcode', digits('upc')],
  ['product', ref('items.productName'), textCell],
  ['brand', ref('brand'), textCell],
  ['best_by_date', ref('bestByDate')],
  ['quantity', ref('quantity')],
  ['unit_price_cents', ref('priceCents')],
  ['declined', sql`case declined when 1 then 'yes' else 'no' end`],
  ['claimed_cents', ref('items.rewardCents')],
];

function earning(cents: RawBuilder<number>): Column[] {
  return ['pending', 'approved'].map((status) => [
    `${status}_cents`,
    sql`case status when ${sql.lit(status)} then ${cents} else 0 end`,
  ]);
}

const keptCents = sql<number>`items."rewardCents" * (1 - declined)`;
const ITEM: Column[] = [...SUBMISSION, ['line', sql`position + 1`], ...ITEM_FACTS, ...earning(keptCents)];

/** What the reviewer added to the rewards of the items that were kept, or took off. */
const adjustmentCents = sql<number>`submissions."rewardCents" - case "itemCount" when 1 then ${keptCents}
  else (select sum(${keptCents}) from items where "submissionId" = submissions.id) end`;

/** A line of its own, after a submission's last item. */
const ADJUSTMENT: Column[] = [
  ...SUBMISSION,
  ['line', sql`'adjustment'`],
  ...ITEM_FACTS.map(([heading, , toCell]): Column => [heading, sql`''`, toCell]),
  ...earning(adjustmentCents),
];

const itemLines = sql<string>`${line(ITEM)} || case
  when position = "itemCount" - 1 and status in ('pending', 'approved') and ${adjustmentCents} <> 0
  then ${line(ADJUSTMENT)} else '' end`;

function items(snapshot: Db): AsyncGenerator<string> {
  // Every item has its submission. A left join keeps the items' order, which updates do not disturb.
  const rows = snapshot.selectFrom('items').leftJoin('submissions', 'submissions.id', 'items.submissionId');
  return csvChunks(ITEM, inBatches(snapshot, rows.select(itemLines.as('lines'))));
}

const ENTRY: Column[] = [
  ['time_utc', time('createdAt')],
  ['event', ref('event')],
  ['subject_id', ref('subjectId')],
  ['account_id', ref('userId')],
  ['pending_cents', ref('pendingCents')],
  ['available_cents', ref('availableCents')],
];

function ledger(snapshot: Db): AsyncGenerator<string> {
  return csvChunks(ENTRY, inBatches(snapshot, snapshot.selectFrom('ledger').select(line(ENTRY).as('lines'))));
}

const PAYOUT: Column[] = [
  ['payout_id', ref('payouts.id')],
  ['status', ref('status')],
  ['account_id', ref('userId')],
  ['email', ref('email'), textCell],
  ['name', ref('displayName'), textCell],
  ['bank_last4', digits('accountLast4')],
  ['transfer_id', ref('providerRef'), textCell],
  ['requested_utc', time('payouts.createdAt')],
  ['paid_utc', time('paidAt')],
  ['failed_utc', time('failedAt')],
  ['failure_reason', ref('failureReason'), textCell],
  ['amount_cents', ref('amountCents')],
  ['withdrawn_cents', sql`case status when 'failed' then 0 else "amountCents" end`],
];

function payouts(snapshot: Db): AsyncGenerator<string> {
  const rows = snapshot.selectFrom('payouts').leftJoin('users', 'users.id', 'payouts.userId');
  return csvChunks(PAYOUT, inBatches(snapshot, rows.select(line(PAYOUT).as('lines'))));
}

/** Each gives its CSV in pieces. */
export const EXPORTS = { items, ledger, payouts };
