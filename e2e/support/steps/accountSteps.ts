import type { Page } from '@playwright/test';
import type { TestServer } from '../../../server/testing/testServer';
import { button, field } from './screenParts';
import { openAs } from './signIn';

export const TYPED_BANK_DETAILS = {
  'Routing number': '0210 0002 1',
  'Account number': '000-123-456789',
  'First name': 'Test',
  'Last name': 'Shopper',
  'Street address': '1 Main Street',
  City: 'Sacramento',
  State: 'california',
  'ZIP code': '95814-1234',
};

/** Good details as people type them, for an account ending in 6789, and then Save. */
export async function saveBankDetails(page: Page, changes: Partial<typeof TYPED_BANK_DETAILS> = {}): Promise<void> {
  for (const [name, text] of Object.entries({ ...TYPED_BANK_DETAILS, ...changes })) await field(page, name).fill(text);
  await button(page, 'Save').click();
}

export async function openQueue(desk: Page, server: TestServer): Promise<void> {
  await desk.setViewportSize({ width: 1280, height: 800 });
  await openAs(desk, server, await server.reviewer());
  await button(desk, /^Reviewer queue/).click();
}

export async function openOldest(desk: Page, server: TestServer): Promise<void> {
  await openQueue(desk, server);
  await button(desk, 'Review the oldest').click();
  await button(desk, /^Approve/).waitFor();
}

/** Has the provider end its newest transfer, and the server notice. */
export async function endTransfer(server: TestServer, status: 'PAID' | 'FAILED', reason?: string): Promise<void> {
  await server.sweep();
  const { books } = server.airwallex;
  const transfer = books.transfers().find((candidate) => candidate.status === 'PROCESSING');
  if (!transfer) throw new Error('No transfer is under way');
  books.setStatus(transfer.id, status, reason);
  server.clock.advance(10 * 60_000);
  await server.sweep();
}
