import { sql } from 'kysely';
import { LIMITS } from '../../../../src/utils/domain/limits';
import { userSchema } from '../../../../src/utils/domain/schemas/account';
import { pageOf, pageQuerySchema } from '../../../../src/utils/domain/schemas/fields';
import {
  payoutAccountRequestSchema,
  payoutRequestSchema,
  payoutSchema,
} from '../../../../src/utils/domain/schemas/payouts';
import type { Context } from '../../../platform/context';
import { prepared } from '../../../platform/database/prepared';
import type { Api } from '../../../platform/http/api';
import { PAGE_SIZE, type Position, past, positionOf, toPage } from '../../../platform/http/paging';
import { spendDailyAllowance } from '../../accounts/usage/allowances';
import { savePayoutAccount } from './payoutAccounts';
import { toPayout } from './storedPayouts';
import { withdraw } from './withdraw';

const selectPayouts = prepared((db, { userId, from }: { userId: string; from: Position }) =>
  db
    .selectFrom('payouts')
    .selectAll()
    .where('userId', '=', userId)
    .where(past('createdAt', '<', from))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1)),
);

export function payoutRoutes(api: Api, context: Context): void {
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
      const rows = await selectPayouts(context.db, {
        userId: caller.user.id,
        from: positionOf(query.cursor, 'newest first'),
      });
      return toPage(rows.map(toPayout), (payout) => payout.createdAt);
    },
  );
}
