import { expect } from 'vitest';
import type { Account } from '../../../testing/account';
import type { TestServer, TestServerOptions } from '../../../testing/testServer';
import { useServer } from '../../../testing/useServer';
import { setReviewer } from '../../accounts/staff/reviewers';
import { commandActor } from '../../records/records';

export const REJECTION = { reason: 'date_mismatch', note: 'The date in the photo differs.' };

export async function newReviewer(server: TestServer, email: string, displayName = 'Other Reviewer'): Promise<Account> {
  await setReviewer(server.context.db, commandActor(), email, true, server.clock.now());
  return server.signIn(email, { displayName });
}

export type Desk = { server: TestServer; shopper: Account; reviewer: Account; colleague: Account };

export async function useDesk(options?: TestServerOptions): Promise<Desk> {
  const server = await useServer(options);
  return {
    server,
    shopper: await server.signIn('pat@example.com', { displayName: 'Pat Quill' }),
    reviewer: await server.reviewer(),
    colleague: await newReviewer(server, 'staff@example.com'),
  };
}

export function refusal(status: number, code: string, words: RegExp = /./): object {
  return { status, body: { code, message: expect.stringMatching(words) } };
}
