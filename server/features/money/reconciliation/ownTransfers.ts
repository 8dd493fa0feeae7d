import type { Db } from '../../../platform/database/tables';
import type { Transfer } from '../../../platform/services/airwallex/transfers';
import type { Timestamp } from '../../../platform/time';
import { type PayoutContext, type PayoutRow, payoutsNamedBy } from '../payouts/storedPayouts';
import { hasFailed } from '../transfers/applyTransfer';
import { isInFuture } from '../transfers/schedule';

export type OwnTransfer = Transfer & { userId: string };

type Failed = Pick<OwnTransfer, 'userId' | 'beneficiaryId' | 'amountCents' | 'createdAt' | 'mailboxHash' | 'bankHash'>;

export async function installationName(db: Db): Promise<string> {
  return (await db.selectFrom('installationName').select('name').executeTakeFirstOrThrow()).name;
}

/** One to a shopper of ours is ours whatever name it bears, and so is one that bears none. */
async function withoutOtherInstallations(db: Db, transfers: OwnTransfer[]): Promise<OwnTransfer[]> {
  const name = await installationName(db);
  const bearsOtherName = ({ installation }: Transfer): boolean => installation !== null && installation !== name;
  const doubtedIds = transfers.filter(bearsOtherName).map(({ userId }) => userId);
  if (doubtedIds.length === 0) return transfers;
  const known = await db.selectFrom('users').select('id').where('id', 'in', doubtedIds).execute();
  return transfers.filter((transfer) => !bearsOtherName(transfer) || known.some(({ id }) => id === transfer.userId));
}

function ofRecord({ userId, beneficiaryId, amountCents, createdAt }: PayoutRow): Failed {
  return { userId, beneficiaryId, amountCents, createdAt, mailboxHash: null, bankHash: null };
}

/** Those whose failure the database has yet to learn of, or lost in a restore. */
async function unrecordedFailures(db: Db, transfers: OwnTransfer[]): Promise<Failed[]> {
  const failed = transfers.filter(hasFailed);
  const refunded = (await payoutsNamedBy(db, failed)).filter(({ status }) => status === 'failed');
  return failed.filter(({ id }) => !refunded.some(({ providerRef }) => providerRef === id));
}

/** Someone can send a failed transfer again from Airwallex's own site, where it may lose its metadata. */
async function sentAgainByHand(db: Db, transfers: Transfer[], unrecorded: Failed[]): Promise<OwnTransfer[]> {
  const recorded = await payoutsNamedBy(db, transfers);
  const beneficiaryIds = transfers.map(({ beneficiaryId }) => beneficiaryId);
  const refunded = await db
    .selectFrom('payouts')
    .selectAll()
    .where('providerRef', 'is not', null)
    .where('status', '=', 'failed')
    .where('beneficiaryId', 'in', beneficiaryIds)
    .execute();
  const failed = [...unrecorded, ...refunded.map(ofRecord)];
  return transfers.flatMap((transfer) => {
    const payout = recorded.find(({ providerRef }) => providerRef === transfer.id);
    if (payout) return { ...transfer, userId: payout.userId };
    const first = failed.find(
      ({ beneficiaryId, amountCents, createdAt }) =>
        beneficiaryId === transfer.beneficiaryId &&
        amountCents === transfer.amountCents &&
        !isInFuture(createdAt, new Date(transfer.createdAt)),
    );
    return first ? { ...transfer, userId: first.userId, mailboxHash: first.mailboxHash, bankHash: first.bankHash } : [];
  });
}

/** Only an operator pays an account after its erasure, and they may have taken that from its balance with `settle`. */
export async function isSettledByHand(db: Db, { userId, amountCents, createdAt }: OwnTransfer): Promise<boolean> {
  const settlement = await db
    .selectFrom('users')
    .innerJoin('settlements', 'settlements.userId', 'users.id')
    .select('settlements.id')
    .where('users.id', '=', userId)
    .where('deletedAt', '<', createdAt)
    .whereRef('settlements.createdAt', '>', 'deletedAt')
    .where('amountCents', '<=', -amountCents)
    .executeTakeFirst();
  return settlement !== undefined;
}

/** Those that pay this installation's shoppers, a page at a time. Other business may share the Airwallex account. */
export async function* listOwnTransfers(
  { db, airwallex }: PayoutContext,
  since: Timestamp,
): AsyncGenerator<OwnTransfer[]> {
  const unnamedPages: Transfer[][] = [];
  const unrecorded: Failed[] = [];
  for await (const page of airwallex.listTransfers(since, { withOthers: true })) {
    const named = page.filter((transfer): transfer is OwnTransfer => transfer.userId !== null);
    const own = await withoutOtherInstallations(db, named);
    unrecorded.push(...(await unrecordedFailures(db, own)));
    if (named.length < page.length) unnamedPages.push(page.filter(({ userId }) => userId === null));
    yield own;
  }
  // Last, since the transfer that one repeats may be on any page.
  for (const page of unnamedPages) yield await sentAgainByHand(db, page, unrecorded);
}
