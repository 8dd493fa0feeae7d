import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/database/tables';
import type { AirwallexClient, BankNumbers } from '../../../platform/services/airwallex/client';
import { AirwallexRefusal } from '../../../platform/services/airwallex/transport';
import { withUserLocked } from '../users';
import { addLinkKey } from './links';

// Account numbers are few enough to try them all, so their hash is keyed, with Airwallex's API key. That is on every
// machine and not in the database, and whoever has it can ask Airwallex for the numbers anyway.

export function secretIdOf(airwallex: AirwallexClient): string {
  return airwallex.keyedHash('secret id').slice(0, 16);
}

/** Under the user's lock. Banks ignore leading zeros. */
export function addBankKey(trx: Db, { airwallex, now }: Context, userId: string, bank: BankNumbers): Promise<void> {
  const linkKey = airwallex.keyedHash(`bank account ${bank.routingNumber} ${bank.accountNumber.replace(/^0+/, '')}`);
  return addLinkKey(trx, { userId, linkKey, kind: 'bank', secretId: secretIdOf(airwallex) }, now());
}

function unkeyedAccounts({ db, airwallex }: Context): Promise<{ id: string; payoutAccountId: string }[]> {
  const keys = db.selectFrom('linkKeys').select('userId').where('secretId', '=', secretIdOf(airwallex));
  return db
    .selectFrom('users')
    .select(['id', 'payoutAccountId'])
    .where('payoutAccountId', 'is not', null)
    .where(({ not, exists, ref }) => not(exists(keys.where('userId', '=', ref('users.id')))))
    .$narrowType<{ payoutAccountId: string }>()
    .execute();
}

/** A fault that would meet every other account too, and may be gone in a minute. */
function isOutage(error: unknown): boolean {
  return !(
    error instanceof AirwallexRefusal &&
    (error.status === 403 || error.isNotFound || error.isValidationFailure)
  );
}

const caughtUp = new WeakSet<AirwallexClient>();

/** Once for each start, keys the bank accounts that were saved by 0.1.0 or under another API key. */
export async function keyBankAccounts(
  context: Context,
  stopping?: AbortSignal,
  progressed?: () => void,
): Promise<void> {
  const { db, airwallex, log, settings } = context;
  if (caughtUp.has(airwallex)) return;
  let unreadCount = 0;
  for (const { id, payoutAccountId } of await unkeyedAccounts(context)) {
    if (stopping?.aborted) return;
    let bank: BankNumbers | undefined;
    try {
      bank = await airwallex.getBankNumbers(payoutAccountId);
    } catch (error) {
      if (isOutage(error)) return log.warn({ err: error }, 'Bank accounts could not be compared, and will be later');
    }
    if (bank) await withUserLocked(db, id, async (trx, user) => user.deletedAt ?? addBankKey(trx, context, id, bank));
    else unreadCount++;
    progressed?.();
  }
  caughtUp.add(airwallex);
  if (unreadCount > 0) {
    // A trial's stand-in keeps no numbers, so there this is to be expected.
    log[settings.mode === 'live' ? 'warn' : 'info'](
      { unreadCount },
      'Airwallex did not give the numbers of some bank accounts, which link no one until saved again',
    );
  }
}
