import type { Context } from '../../../platform/context';
import type { TransferOrder } from '../../../platform/services/airwallex/client';
import { bankKeyOf } from '../../accounts/links/bankLinks';
import { mailboxKey } from '../../accounts/links/links';
import { readUser } from '../../accounts/users';
import { mailboxHash } from '../advances/advanceKeys';
import type { PayoutRow } from '../payouts/storedPayouts';
import { installationName } from '../reconciliation/ownTransfers';

/** After a restore, what it carries is all that ties a transfer that the backup never saw to its shopper. */
export async function orderFor(
  context: Context,
  { id, userId, amountCents, ...payout }: PayoutRow,
): Promise<TransferOrder> {
  const { db, airwallex } = context;
  const beneficiaryId = payout.beneficiaryId as string;
  const { email } = await readUser(db, userId);
  return {
    requestId: id,
    userId,
    beneficiaryId,
    amountCents,
    installation: await installationName(db),
    mailboxHash: email === null ? undefined : mailboxHash(airwallex, mailboxKey(email)),
    bankHash: await bankKeyOf(context, userId, beneficiaryId),
  };
}
