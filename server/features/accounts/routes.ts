import { profileRequestSchema, userSchema } from '../../../src/utils/domain/schemas/account';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { accountDeleted } from '../../platform/http/apiError';
import { noteNewName } from './aliases';
import { showUser } from './shownUser';
import { readUser, withUserLocked } from './users';

export function accountRoutes(api: Api, { db, now }: Context): void {
  const config = { access: 'any account' } as const;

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
      return withUserLocked(db, user.id, async (trx) => {
        if (texts.displayName) await noteNewName(trx, await readUser(trx, user.id), texts.displayName, now());
        await trx
          .updateTable('users')
          .set({ ...texts, ...(mailsDecisions !== undefined && { mailsDecisions: mailsDecisions ? 1 : 0 }) })
          .where('id', '=', user.id)
          .where('deletedAt', 'is', null)
          .returning('id')
          .executeTakeFirstOrThrow(accountDeleted);
        return showUser(trx, user.id);
      });
    },
  );
}
