import {
  deletionRequestSchema,
  deletionSchema,
  profileRequestSchema,
  userSchema,
} from '../../../src/utils/domain/schemas/account';
import { homeSchema } from '../../../src/utils/domain/schemas/home';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { accountDeleted } from '../../platform/http/apiError';
import { requestDeletion } from '../erasure/deletion';
import { latestSubmissions } from '../submissions/lists';
import { toUser, withUserLocked } from './users';

export function accountRoutes(api: Api, context: Context): void {
  const { db } = context;
  const config = { access: 'any account' } as const;

  api.get(
    '/home',
    { schema: { summary: 'Balances, the program and the latest submissions', response: { 200: homeSchema } } },
    async ({ caller: { user, program, isBudgetSpent } }) => ({
      user,
      program,
      latest: await latestSubmissions(db, { userId: user.id }),
      budgetSpent: isBudgetSpent,
    }),
  );

  api.get(
    '/me',
    { config, schema: { summary: 'The signed-in user', response: { 200: userSchema } } },
    ({ caller }) => caller.user,
  );

  api.patch(
    '/me',
    {
      config,
      schema: { summary: 'Change the name or time zone', body: profileRequestSchema, response: { 200: userSchema } },
    },
    async ({ caller: { user }, body }) => {
      if (Object.keys(body).length === 0) return user;
      const { mailsDecisions, ...texts } = body;
      const row = await withUserLocked(db, user.id, (trx) =>
        trx
          .updateTable('users')
          .set({ ...texts, ...(mailsDecisions !== undefined && { mailsDecisions: mailsDecisions ? 1 : 0 }) })
          .where('id', '=', user.id)
          .where('deletedAt', 'is', null)
          .returningAll()
          .executeTakeFirstOrThrow(accountDeleted),
      );
      return toUser(row);
    },
  );

  api.delete(
    '/me',
    {
      config,
      schema: { summary: 'Delete the account', body: deletionRequestSchema, response: { 200: deletionSchema } },
    },
    ({ caller, body }) => requestDeletion(context, caller, body),
  );
}
