import type { Db } from '../../../platform/database/tables';
import type { Transfer } from '../../../platform/services/airwallex/transfers';
import type { Timestamp } from '../../../platform/time';
import type { PayoutContext } from '../payouts/storedPayouts';
import { isInFuture } from '../transfers/schedule';

export type OwnTransfer = Transfer & { userId: string };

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

/** Someone can send a failed transfer again from Airwallex's own site, where it may lose its metadata. */
async function sentAgainByHand(db: Db, transfers: Transfer[]): Promise<OwnTransfer[]> {
  if (transfers.length === 0) return [];
  const sent = db.selectFrom('payouts').selectAll().where('providerRef', 'is not', null);
  const recorded = await sent
    .where(
      'providerRef',
      'in',
      transfers.map(({ id }) => id),
    )
    .execute();
  const failed = await sent
    .where('status', '=', 'failed')
    .where(
      'beneficiaryId',
      'in',
      transfers.map(({ beneficiaryId }) => beneficiaryId),
    )
    .execute();
  return transfers.flatMap((transfer) => {
    const payout =
      recorded.find(({ providerRef }) => providerRef === transfer.id) ??
      failed.find(
        ({ beneficiaryId, amountCents, createdAt }) =>
          beneficiaryId === transfer.beneficiaryId &&
          amountCents === transfer.amountCents &&
          !isInFuture(createdAt, new Date(transfer.createdAt)),
      );
    return payout ? { ...transfer, userId: payout.userId } : [];
  });
}

/** Those that pay this installation's shoppers, a page at a time. Other business may share the Airwallex account. */
export async function* listOwnTransfers(
  { db, airwallex }: PayoutContext,
  since: Timestamp,
): AsyncGenerator<OwnTransfer[]> {
  for await (const page of airwallex.listTransfers(since, { withOthers: true })) {
    const named = page.filter((transfer): transfer is OwnTransfer => transfer.userId !== null);
    const unnamed = page.filter(({ userId }) => userId === null);
    yield [...(await withoutOtherInstallations(db, named)), ...(await sentAgainByHand(db, unnamed))];
  }
}
