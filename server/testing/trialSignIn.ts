import type { SignIn } from '../../src/utils/domain/schemas/account';
import { Account } from './account';
import { Client } from './client';
import type { NodeProcess } from './command';

/** Signs in as a newcomer does, with the code that a trial prints. Works once for each address. */
export async function signInFromTerminal(server: NodeProcess & { url: string }, email: string): Promise<Account> {
  const stranger = new Client(server.url);
  await stranger.ok('POST', '/auth/code', { email });
  const code = await server.printed(new RegExp(`code for ${email.replaceAll('+', '\\+')}: (\\d{6})`));
  const { token, user } = await stranger.ok<SignIn>('POST', '/auth/verify', { email, code });
  return new Account(server.url, token, user);
}
