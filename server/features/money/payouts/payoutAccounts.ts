import type { User } from '../../../../src/utils/domain/schemas/account';
import type { FieldError } from '../../../../src/utils/domain/schemas/errors';
import type { PayoutAccountRequest } from '../../../../src/utils/domain/schemas/payouts';
import type { Context } from '../../../platform/context';
import { ApiError, signedOut } from '../../../platform/http/apiError';
import { AirwallexRefusal } from '../../../platform/services/airwallex/transport';
import { addBankKey } from '../../accounts/links/bankLinks';
import { showUser } from '../../accounts/shownUser';
import { withUserLocked } from '../../accounts/users';
import { setPayoutAccount } from '../../accounts/wallet';
import { queueNotice } from '../../notices/queue';
import { retireBeneficiary } from './retiredBeneficiaries';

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

/** The details go to Airwallex. Only its id for them, the last four digits, the type and a keyed hash stay here. */
export async function savePayoutAccount(
  context: Context,
  userId: string,
  account: PayoutAccountRequest,
): Promise<User> {
  const payoutAccountId = await createBeneficiary(context, account);
  const saved = await withUserLocked(context.db, userId, async (trx, user) => {
    if (user.deletedAt) return retireBeneficiary(trx, { id: userId, payoutAccountId }, context.now());
    if (user.payoutAccountId !== payoutAccountId) await retireBeneficiary(trx, user, context.now());
    await addBankKey(trx, context, { ...account, userId, beneficiaryId: payoutAccountId });
    const payoutLast4 = account.accountNumber.slice(-4);
    await queueNotice(trx, { kind: 'bank_account', userId, subject: payoutLast4 }, context.now());
    await setPayoutAccount(trx, userId, { payoutAccountId, payoutLast4, payoutAccountType: account.accountType });
    return showUser(trx, userId);
  });
  if (!saved) throw signedOut();
  return saved;
}
