import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TestServer } from '../server/testing/testServer';
import { expectAccessible } from './support/accessibility';
import { openQueue } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { receiptPicture } from './support/pictures';
import { button, expectErrorBeside, field, figure, openedDialog, shown } from './support/screenParts';

async function openOldest(desk: Page, server: TestServer): Promise<void> {
  await openQueue(desk, server);
  await button(desk, 'Review the oldest').click();
  await expect(button(desk, /^Approve/)).toBeVisible();
}

test('check 5: one tap approves, and $0.80 moves from pending to available', async ({
  page,
  server,
  shopper,
  newDevice,
}) => {
  await shopper.claim();
  await page.reload();
  await expect(figure(page, 'pending-balance')).toContainText('$0.80');

  const desk = await newDevice();
  await openQueue(desk, server);
  await expect(button(desk, /^Whole milk/)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, /^Whole milk/).click();
  await expect(shown(desk, 'Not read')).toBeVisible();
  const photo = await desk.getByRole('img', { name: 'Receipt' }).boundingBox();
  const data = await desk.getByRole('heading', { name: 'Claim from Test Shopper' }).boundingBox();
  expect(Number(photo?.x) + Number(photo?.width)).toBeLessThanOrEqual(Number(data?.x));
  await expectAccessible(desk);
  await button(desk, 'Approve $0.80').click();
  await expect(shown(desk, 'All caught up')).toBeVisible();
  await expectAccessible(desk);

  await button(page, /^Whole milk/).click();
  await expect(shown(page, '$0.80 added to your balance')).toBeVisible();
  await button(page, 'Back').click();
  await expect(figure(page, 'available-balance')).toContainText('$0.80');
  await expect(figure(page, 'pending-balance')).toContainText('$0.00');
});

test('check 6: a rejection needs a reason, which the shopper then sees', async ({
  page,
  server,
  shopper,
  newDevice,
}) => {
  await shopper.claim();
  const desk = await newDevice();
  await openOldest(desk, server);
  await button(desk, 'Reject').click();
  const dialog = await openedDialog(desk, 'Reject this claim?');
  const note = field(dialog, 'Note to the shopper');
  await button(dialog, 'Reject').click();
  await expect(shown(dialog, 'Choose a reason.')).toBeVisible();
  await expectAccessible(desk);

  await dialog.getByRole('radio', { name: 'Not food' }).click();
  await expect(note).toHaveValue('Only food earns a reward.');
  await dialog.getByRole('radio', { name: 'Other' }).click();
  await button(dialog, 'Reject').click();
  await expectErrorBeside(dialog, 'Note to the shopper', /Add a note/);
  await page.reload();
  await expect(figure(page, 'pending-balance')).toContainText('$0.80');

  await note.fill('The package says <b>March</b>.');
  await dialog.getByRole('radio', { name: 'Date mismatch' }).click();
  await button(dialog, 'Reject').click();
  await expect(shown(desk, 'All caught up')).toBeVisible();

  await button(page, /^Whole milk/).click();
  await expect(shown(page, 'Date mismatch')).toBeVisible();
  await expect(shown(page, 'The package says <b>March</b>.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(figure(page, 'pending-balance')).toContainText('$0.00');
  await expect(figure(page, 'available-balance')).toContainText('$0.00');
});

test('the reviewer compares with the reader and edits the reward within the cap', async ({ page, server }) => {
  const shopper = await server.signIn();
  const photoKey = await shopper.upload();
  const lines = [{ name: 'WHL MILK', priceCents: 250 }];
  server.bedrock.answerWith({
    input: { storeName: 'Corner Market', purchaseDate: shopper.today(), totalCents: 4107, lines },
  });
  await shopper.ok('POST', '/receipts/read', { photoKey });
  await shopper.claim({ receipt: { photoKey, totalCents: 1407 } });

  await openOldest(page, server);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(shown(page, /The reader found the total as \$41\.07/)).toBeVisible();
  await expect(shown(page, 'WHL MILK')).toBeVisible();
  await field(page, 'Reward').fill('3.01');
  await button(page, 'Approve $3.01').click();
  await expectErrorBeside(page, 'Reward', 'The reward can be at most $3.00.');
  await expectAccessible(page);

  await field(page, 'Reward').fill(',5');
  await button(page, 'Approve $0.50').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 50 });
});

test('a decision that comes second is told so, and the queue moves on', async ({ page, server }) => {
  const shopper = await server.signIn();
  const claim = await shopper.claim();
  const shelfie = await shopper.shelfie();
  await openOldest(page, server);
  await shopper.ok('DELETE', `/claims/${claim.id}`);
  await button(page, 'Approve $0.80').click();
  await expect(page.getByRole('status')).toHaveText('This claim has already been deleted.');
  await expect(button(page, /, Pending$/)).toHaveText([/Greek yogurt/]);

  await (await server.reviewer()).ok('POST', `/review/${shelfie.id}/approve`, {});
  await button(page, 'Review the oldest').click();
  await expect(shown(page, /already been approved/)).toBeVisible();
  await expect(button(page, /^Approve/)).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Back to the queue').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 25 });
});

async function expectShownSideBySide(desk: Page, server: TestServer, receipts: Buffer[]): Promise<void> {
  const photoKeys: string[] = [];
  for (const [index, storeName] of ['Lidl', 'LIDL '].entries()) {
    const shopper = await server.signIn();
    photoKeys.push(await shopper.upload(receipts[index]));
    await shopper.claim({ receipt: { photoKey: photoKeys[index], storeName, totalCents: 716 } });
  }
  const fetched = photoKeys.map((key) => desk.waitForResponse((reply) => reply.url().endsWith(key) && reply.ok()));
  await openOldest(desk, server);
  await expect(shown(desk, /^Another shopper has a claim/)).toBeVisible();
  await Promise.all(fetched);

  const [own, similar] = await Promise.all(
    ['This claim', 'Similar claim'].map((name) =>
      desk.getByRole('group', { name }).getByRole('img', { name: 'Receipt' }).boundingBox(),
    ),
  );
  expect(similar?.y).toBe(own?.y);
  expect(similar?.x).toBeGreaterThan(Number(own?.x) + Number(own?.width));
  await expect(desk.getByRole('group', { name: 'Similar claim' })).toContainText('LIDL');
  await expectAccessible(desk);
}

test('warnings in the same words are shown once, with their number', async ({ page, server }) => {
  const shopper = await server.signIn();
  for (let copy = 0; copy < 3; copy++) await shopper.claim();
  await openOldest(page, server);
  await expect(shown(page, /^Similar receipt/)).toHaveText(['Similar receipt (2 times)']);
});

test('two photos of one receipt are shown side by side, with a warning', async ({ page, server }) => {
  await expectShownSideBySide(page, server, [await receiptPicture('LIDL'), await receiptPicture('LIDL')]);
});

test('two real scans of one receipt are shown side by side, with a warning', async ({ page, server }) => {
  const { SAMPLES_DIR = '' } = process.env;
  test.skip(!SAMPLES_DIR, 'Set SAMPLES_DIR to the folder of sample photos.');
  const scans = ['de_lidl_02032020_02_00716.jpg', 'de_lidl_02032020_02_00716_B.jpg'];
  const receipts = await Promise.all(scans.map((scan) => readFile(path.join(SAMPLES_DIR, 'receipts', scan))));
  await expectShownSideBySide(page, server, receipts);
});
