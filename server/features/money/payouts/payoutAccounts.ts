import type { User } from '../../../../src/utils/domain/schemas/account';
import type { FieldError } from '../../../../src/utils/domain/schemas/errors';
import type { PayoutAccountRequest } from '../../../../src/utils/domain/schemas/payouts';
import type { Context } from '../../../platform/context';
import type { Trx } from '../../../platform/database/tables';
import { ApiError, signedOut } from '../../../platform/http/apiError';
import { AirwallexRefusal } from '../../../platform/services/airwallex/transport';
import { addBankKey } from '../../accounts/links/bankLinks';
import { type LockedUser, toUser, withUserLocked } from '../../accounts/users';
import { queueNotice } from '../../notices/queue';
import { OPEN_STATUSES } from './storedPayouts';

/** Airwallex's name for a field, then ours and what a shopper calls it. */
const PROVIDER_FIELDS: [source: string, path: string, label: string][] = [
  ['first_name', 'firstName', 'first name'],
  ['last_name', 'lastName', 'last name'],
  ['account_name', 'lastName', 'name'],
  ['account_routing_value1', 'routingNumber', 'routing number'],
  ['account_number', 'accountNumber', 'account number'],
  ['bank_account_category', 'accountType', 'account type'],
  ['street_address', 'address.street', 'street address'],
  ['city', 'address.city', 'city'],
  ['state', 'address.state', 'state'],
  ['postcode', 'address.postcode', 'ZIP code'],
];

function refusedFields({ sources }: AirwallexRefusal): FieldError[] {
  const named = sources.map((source) => source.split('.').at(-1));
  return PROVIDER_FIELDS.filter(([source]) => named.includes(source)).map(([, path, label]) => ({
    path,
    message: `Our payment provider did not accept this ${label}. Check it and try again.`,
  }));
}

async function createBeneficiary({ airwallex, log }: Context, account: PayoutAccountRequest): Promise<string> {
  try {
    return await airwallex.createBeneficiary(account);
  } catch (error) {
    log.warn({ err: error }, 'A beneficiary could not be created');
    if (error instanceof AirwallexRefusal && error.faultsBankDetails) {
      const fields = refusedFields(error);
      const message =
        fields[0]?.message ?? 'Our payment provider did not accept these details. Check them and try again.';
      throw new ApiError('invalid', message, { fields });
    }
    throw new ApiError(
      'unavailable',
      'Our payment provider is not available just now, so nothing was saved. Try again in a moment.',
    );
  }
}

export async function retireBeneficiary(
  trx: Trx,
  { id, payoutAccountId }: Pick<LockedUser, 'id' | 'payoutAccountId'>,
): Promise<void> {
  if (!payoutAccountId) return;
  await trx
    .insertInto('retiredBeneficiaries')
    .values({ id: payoutAccountId, userId: id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The details go to Airwallex. Only its id for them, the last four digits, the type and a keyed hash stay here. */
export async function savePayoutAccount(
  context: Context,
  userId: string,
  account: PayoutAccountRequest,
): Promise<User> {
  const payoutAccountId = await createBeneficiary(context, account);
  const saved = await withUserLocked(context.db, userId, async (trx, user) => {
    if (user.deletedAt) return retireBeneficiary(trx, { id: userId, payoutAccountId });
    if (user.payoutAccountId !== payoutAccountId) await retireBeneficiary(trx, user);
    await addBankKey(trx, context, userId, account);
    const payoutLast4 = account.accountNumber.slice(-4);
    await queueNotice(trx, { kind: 'bank_account', userId, subject: payoutLast4 }, context.now());
    return trx
      .updateTable('users')
      .set({ payoutAccountId, payoutLast4, payoutAccountType: account.accountType })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  if (!saved) throw signedOut();
  return toUser(saved);
}

/** Waits for open payouts, since deleting a beneficiary might stop a transfer that is under way. */
export async function deleteRetiredBeneficiaries(
  { db, airwallex, log }: Context,
  stopping?: AbortSignal,
  progressed?: () => void,
): Promise<void> {
  const unused = await db
    .selectFrom('retiredBeneficiaries as retired')
    .select('id')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('payouts')
            .select('payouts.id')
            .whereRef('payouts.userId', '=', 'retired.userId')
            .whereRef('beneficiaryId', '=', 'retired.id')
            .where('status', 'in', OPEN_STATUSES),
        ),
      ),
    )
    .execute();

  for (const { id } of unused) {
    if (stopping?.aborted) return;
    try {
      await airwallex.deleteBeneficiary(id);
      await db.deleteFrom('retiredBeneficiaries').where('id', '=', id).execute();
    } catch (error) {
      log.warn({ err: error }, 'A beneficiary could not be deleted and will be tried again');
    }
    progressed?.();
  }
}
