import { expect, type Locator, type Page } from '@playwright/test';
import { drawLabel } from '../../../server/commands/drawn/labelPicture';
import { drawReceipt, type PrintedReceipt } from '../../../server/commands/drawn/receiptPicture';
import { addReviewer } from '../../../server/features/accounts/users';
import type { Account } from '../../../server/testing/account';
import { upcNumber } from '../../../server/testing/inputs/fixtures';
import type { TestServer } from '../../../server/testing/testServer';
import type { Queue } from '../../../src/utils/domain/schemas/staff';
import type { Claim } from '../../../src/utils/domain/schemas/submissions';
import { bestByRow } from './claimSteps';

/** A claim for yogurt whose photos bear out all that is entered. Each `serial` is another paper and another pack. */
export async function cleanClaim(shopper: Account, serial: number, more: PrintedReceipt['lines'] = []): Promise<Claim> {
  const upc = upcNumber(serial);
  const lines = [
    { name: 'BABY SPINACH', priceCents: 349 + serial },
    ...more,
    { name: 'GREEK YOGURT', priceCents: 400 },
  ];
  const time = `${10 + Math.floor(serial / 5)}:${10 + (serial % 5) * 11}`;
  const photoKey = await shopper.upload(await drawReceipt({ date: shopper.today(), time, lines }));
  const label = await shopper.upload(await drawLabel({ barcode: upc, rows: [bestByRow(shopper.today(2))] }));
  return shopper.claim({
    receipt: { photoKey, totalCents: lines.reduce((sum, line) => sum + line.priceCents, 0) },
    items: [{ upc, productName: 'Greek yogurt', upcPhotoKey: label, datePhotoKey: label }],
  });
}

/** A new shopper's, oldest first, once they have been read and marked. */
export async function cleanClaims(server: TestServer, count: number): Promise<{ shopper: Account; claims: Claim[] }> {
  const shopper = await server.signIn();
  const claims = [];
  for (let serial = 0; serial < count; serial++) claims.push(await cleanClaim(shopper, serial));
  await untilMarked(server);
  return { shopper, claims };
}

export function statusesOf(shopper: Account, claims: Claim[]): Promise<Claim['status'][]> {
  return Promise.all(claims.map(async ({ id }) => (await shopper.ok<Claim>('GET', `/claims/${id}`)).status));
}

export async function secondReviewer(server: TestServer): Promise<Account> {
  await addReviewer(server.context.db, 'second@example.com', server.context.now());
  return server.signIn('second@example.com', { displayName: 'Second Reviewer' });
}

/** Waits until every submission has been read and marked. */
export async function untilMarked(server: TestServer): Promise<void> {
  const reviewer = await server.reviewer();
  await expect(async () => {
    await server.sweep();
    const { items } = await reviewer.ok<Queue>('GET', '/review/queue?filter=flagged');
    expect(items.filter(({ marks }) => marks.includes('unread'))).toEqual([]);
  }).toPass();
}

/** Shows once the submission has been in view for long enough that the key approves it. */
export function approveHint(desk: Page): Locator {
  return desk.getByRole('group', { name: 'Approve', disabled: false });
}

export async function untilOpen(desk: Page, { id }: { id: string }): Promise<void> {
  await expect(desk).toHaveURL(new RegExp(`/app/review/${id}`));
  await expect(approveHint(desk)).toBeVisible();
}
