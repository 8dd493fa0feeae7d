import { signInSchema } from '../../../../src/utils/domain/schemas/account';
import {
  assertionSchema,
  creationOptionsSchema,
  passkeyListSchema,
  passkeySchema,
  passkeySupportSchema,
  registrationSchema,
  requestOptionsSchema,
} from '../../../../src/utils/domain/schemas/passkeys';
import type { Context } from '../../../platform/context';
import { type Api, idParams, noContent } from '../../../platform/http/api';
import { addPasskey, creationOptions } from './addPasskey';
import { deviceName } from './deviceName';
import { requestOptions, signInWithPasskey } from './passkeySignIn';
import { passkeySupport } from './relyingParty';
import { passkeysOf, removePasskey } from './storedPasskeys';

export function passkeyRoutes(api: Api, context: Context): void {
  const config = { access: 'anyone' } as const;

  api.get(
    '/auth/passkeys',
    { config, schema: { summary: 'Where passkeys work', response: { 200: passkeySupportSchema } } },
    () => passkeySupport(context),
  );

  api.post(
    '/auth/passkeys/options',
    { config, schema: { summary: 'Begin signing in with a passkey', response: { 200: requestOptionsSchema } } },
    ({ ip }) => requestOptions(context, ip),
  );

  api.post(
    '/auth/passkeys/verify',
    {
      config,
      schema: {
        summary: "Trade a passkey's answer for a token",
        body: assertionSchema,
        response: { 200: signInSchema },
      },
    },
    ({ body, ip }) => signInWithPasskey(context, body, ip),
  );

  api.get(
    '/me/passkeys',
    { schema: { summary: "The account's passkeys", response: { 200: passkeyListSchema } } },
    async ({ caller }) => ({ items: await passkeysOf(context.db, caller.user.id) }),
  );

  api.post(
    '/me/passkeys/options',
    { schema: { summary: 'Begin adding a passkey', response: { 200: creationOptionsSchema } } },
    ({ caller }) => creationOptions(context, caller.user),
  );

  api.post(
    '/me/passkeys',
    { schema: { summary: 'Add a passkey', body: registrationSchema, response: { 200: passkeySchema } } },
    ({ caller, body, headers }) => addPasskey(context, caller, body, deviceName(headers['user-agent'])),
  );

  api.delete(
    '/me/passkeys/:id',
    {
      schema: {
        summary: 'Remove a passkey, and sign out the other devices',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ caller, params }, reply) => {
      await removePasskey(context.db, caller, params.id);
      return reply.code(204).send(null);
    },
  );
}
