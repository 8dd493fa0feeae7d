import { formatCents } from '../../../../src/utils/domain/money/money';
import type { Db } from '../../../platform/database/tables';
import type { Transfer } from '../../../platform/services/airwallex/transfers';
import { DAY_MS, shifted, type Timestamp } from '../../../platform/time';
import { passOnAdvances } from '../advances/followMailbox';
import { noteReconciled } from '../ledger/unreconciled';
import { type PayoutContext, type PayoutRow, payoutsNamedBy } from '../payouts/storedPayouts';
import { accountsFor, applyTransfer, hasFailed } from '../transfers/applyTransfer';
import { adoptTransfer } from './adoptTransfer';
import { isNews } from './lastTold';
import { isSettledByHand, listOwnTransfers, type OwnTransfer } from './ownTransfers';

export type Reconciliation = {
  transferCount: number;
  /** Transfers that had no payout, and now have one. */
  adoptedCount: number;
  /** Payouts whose status was behind their transfer's. */
  updatedCount: number;
  /** What could not be mended, in words for the operator. */
  problems: string[];
};

type Differences = { unaccounted: OwnTransfer[]; behind: [PayoutRow, Transfer][]; problems: string[] };

/** No transfer is older than the first account. A backup can be older than that, but not than its program. */
async function firstPossibleTransfer(db: Db, now: Date): Promise<Timestamp> {
  const user = await db.selectFrom('users').select('createdAt').orderBy('createdAt').limit(1).executeTakeFirst();
  const program = await db.selectFrom('program').select('startDate').executeTakeFirst();
  return user?.createdAt ?? program?.startDate ?? now.toISOString();
}

function isBehind(payout: PayoutRow, transfer: Transfer): boolean {
  return !payout.providerRef || hasFailed(transfer) || (transfer.status === 'PAID' && payout.status !== 'paid');
}

function compare(transfer: OwnTransfer, payouts: PayoutRow[], { unaccounted, behind, problems }: Differences): void {
  const payout = payouts.find((known) => accountsFor(known, transfer));
  if (payout?.providerRef && payout.amountCents !== transfer.amountCents) {
    const [recorded, sent] = [payout, transfer].map(({ amountCents }) => formatCents(amountCents));
    problems.push(`Payout ${payout.id} is for ${recorded}, but its transfer ${transfer.id} is for ${sent}`);
  } else if (payout) {
    if (isBehind(payout, transfer)) behind.push([payout, transfer]);
  } else if (!hasFailed(transfer)) {
    unaccounted.push(transfer);
  }
}

async function payoutsByTransfer(db: Db): Promise<Map<string | null, string>> {
  const sent = await db
    .selectFrom('payouts')
    .select(['providerRef', 'id'])
    .where('providerRef', 'is not', null)
    .where('status', '<>', 'failed')
    .execute();
  return new Map(sent.map(({ providerRef, id }) => [providerRef, id]));
}

/** Reads the transfer again first: a payout may have been refunded since it was listed. */
async function adoptIfStillUnaccounted(
  context: PayoutContext,
  listed: OwnTransfer,
  result: Pick<Reconciliation, 'adoptedCount' | 'problems'>,
): Promise<void> {
  if (await isSettledByHand(context.db, listed)) return;
  const wasRefunded = (await payoutsNamedBy(context.db, [listed])).some(({ providerRef }) => providerRef === listed.id);
  const transfer = wasRefunded ? await context.airwallex.getTransfer(listed.id) : listed;
  // A failed transfer passes through other statuses on its way to being cancelled.
  if (wasRefunded && transfer.status !== 'PAID') return;

  if (await adoptTransfer(context, listed.userId, transfer)) result.adoptedCount++;
  else if (!(await payoutsNamedBy(context.db, [transfer])).some((payout) => accountsFor(payout, transfer))) {
    result.problems.push(`Transfer ${transfer.id} is ${transfer.status}, but its money has been returned to a balance`);
  }
}

/**
 * Compares every payout with Airwallex's transfers, and mends the payouts. It moves no money, and rejects unless it
 * has seen every transfer. `onProgress` is called after each step, and may throw to stop it.
 */
export async function reconcile(context: PayoutContext, onProgress: () => void = () => {}): Promise<Reconciliation> {
  const { db, now } = context;
  // Settled first, since what is mended here would change the answer.
  await isNews(context);
  const unlisted = await payoutsByTransfer(db);
  const seen = new Set<string>();
  const differences: Differences = { unaccounted: [], behind: [], problems: [] };

  for await (const page of listOwnTransfers(context, await firstPossibleTransfer(db, now()))) {
    const transfers = page.filter(({ id }) => !seen.has(id));
    const payouts = await payoutsNamedBy(db, transfers);
    for (const transfer of transfers) {
      seen.add(transfer.id);
      unlisted.delete(transfer.id);
      compare(transfer, payouts, differences);
    }
    onProgress();
  }

  const { unaccounted, behind, problems } = differences;
  const result = { transferCount: seen.size, adoptedCount: 0, updatedCount: behind.length, problems };
  for (const [transferId, id] of unlisted)
    problems.push(`Airwallex does not list transfer ${transferId} of payout ${id}`);
  // Debits come before refunds, so that no balance holds money that has already gone, even for a moment.
  for (const transfer of unaccounted) {
    await adoptIfStillUnaccounted(context, transfer, result);
    onProgress();
  }
  for (const [payout, transfer] of behind) {
    await applyTransfer(context, payout, transfer);
    onProgress();
  }
  await passOnAdvances(context, onProgress);
  await noteReconciled(db);
  return result;
}

/**
 * If the shopper's last transfer failed, someone may have sent it again from Airwallex's own site since the last daily
 * reconciliation. This records any such transfer before the same money goes out as `payout`.
 */
export async function adoptIfSentAgain(context: PayoutContext, { userId }: PayoutRow): Promise<void> {
  const { db, now } = context;
  const last = await db
    .selectFrom('payouts')
    .select('status')
    .where('userId', '=', userId)
    .where('providerRef', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (last?.status !== 'failed') return;

  const differences: Differences = { unaccounted: [], behind: [], problems: [] };
  for await (const page of listOwnTransfers(context, shifted(now(), -DAY_MS))) {
    const transfers = page.filter((transfer) => transfer.userId === userId);
    const payouts = await payoutsNamedBy(db, transfers);
    for (const transfer of transfers) compare(transfer, payouts, differences);
  }
  for (const transfer of differences.unaccounted) {
    await adoptIfStillUnaccounted(context, transfer, { adoptedCount: 0, problems: [] });
  }
}
