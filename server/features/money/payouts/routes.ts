import { LIMITS } from '../../../../src/utils/domain/limits';
import { userSchema } from '../../../../src/utils/domain/schemas/account';
import { pageOf, pageQuerySchema } from '../../../../src/utils/domain/schemas/fields';
import {
  payoutAccountRequestSchema,
  payoutRequestSchema,
  payoutSchema,
  returnedPayoutsSchema,
} from '../../../../src/utils/domain/schemas/payouts';
import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import { positionOf, toPage } from '../../../platform/http/paging';
import { spendDailyAllowance } from '../../accounts/usage/allowances';
import { savePayoutAccount } from './payoutAccounts';
import { listPayouts, listReturned } from './shownPayouts';
import { withdraw } from './withdraw';

export function payoutRoutes(api: Api, context: Context): void {
  const { db, now } = context;
  const config = { access: 'any account' } as const;

  api.put(
    '/payout-account',
    {
      config,
      schema: { summary: 'Set the bank account', body: payoutAccountRequestSchema, response: { 200: userSchema } },
    },
    async ({ caller, body }) => {
      // Each is a call to Airwallex, whose rate limit the payouts share.
      await spendDailyAllowance(context, caller.user, { noun: 'bank account change', most: LIMITS.bankChangesPerDay });
      return savePayoutAccount(context, caller.user.id, body);
    },
  );

  api.post(
    '/payouts',
    {
      config,
      schema: {
        summary: 'Withdraw the whole available balance',
        body: payoutRequestSchema,
        response: { 200: payoutSchema },
      },
    },
    ({ caller, body }) => withdraw(context, caller, body),
  );

  api.get(
    '/payouts',
    {
      config,
      schema: {
        summary: 'Your payouts, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(payoutSchema) },
      },
    },
    async ({ caller, query }) => {
      const payouts = await listPayouts(db, caller.user, positionOf(query.cursor, 'newest first'), now());
      return toPage(payouts, (payout) => payout.createdAt);
    },
  );

  api.get(
    '/payouts/returned',
    {
      config,
      schema: {
        summary: 'Your failed payouts whose money has not been withdrawn again',
        response: { 200: returnedPayoutsSchema },
      },
    },
    ({ caller }) => listReturned(db, caller.user, now()),
  );
}
