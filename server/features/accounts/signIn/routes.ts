import { codeRequestSchema, signInSchema, verifyRequestSchema } from '../../../../src/utils/domain/schemas/account';
import type { Context } from '../../../platform/context';
import { type Api, noContent } from '../../../platform/http/api';
import { sendCode } from './passcodes';
import { endSession } from './sessions';
import { signIn } from './signIn';

export function authRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/code',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, response: { 204: noContent } },
    },
    async ({ body, ip }, reply) => {
      await sendCode(context, body.email, ip);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Trade a code for a token', body: verifyRequestSchema, response: { 200: signInSchema } },
    },
    ({ body, ip }) => signIn(context, body, ip),
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'any account' }, schema: { summary: 'Revoke this token', response: { 204: noContent } } },
    async ({ caller }, reply) => {
      await endSession(context.db, caller);
      return reply.code(204).send(null);
    },
  );
}
