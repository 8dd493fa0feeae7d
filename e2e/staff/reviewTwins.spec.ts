import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { drawReceipt } from '../../server/commands/drawn/receiptPicture';
import { pdfFile } from '../../server/features/photos/testing/pdfFile';
import { anotherPhoto } from '../../server/features/reading/testing/anotherPhoto';
import type { Account } from '../../server/testing/account';
import type { TestServer } from '../../server/testing/testServer';
import type { Claim } from '../../src/utils/domain/schemas/submissions';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openOldest } from '../support/steps/accountSteps';
import { button, field, openedDialog, shown } from '../support/steps/screenParts';

const QUESTION = 'Are these two different receipts?';

/** A new shopper's claim. With no `photo` nothing can be read, so claims with the same fields are likely twins. */
async function claimOf(server: TestServer, productName: string, photo?: Buffer): Promise<Claim & { shopper: Account }> {
  const shopper = await server.signIn();
  const receipt = { photoKey: await shopper.upload(photo), totalCents: 1048 };
  return { ...(await shopper.claim({ receipt, items: [{ productName }] })), shopper };
}

async function approve(server: TestServer, { id }: Claim, distinctFrom: Claim[] = []): Promise<void> {
  await (await server.reviewer()).approve(
    { id },
    {
      distinctFrom: distinctFrom.map((twin) => twin.id),
    },
  );
}

async function expectSideBySide(page: Page): Promise<void> {
  await expect(async () => {
    const [own, other] = await Promise.all(
      ['This claim', 'Other claim'].map((name) =>
        page
          .getByRole('group', { name })
          .getByRole('img', { name: /receipt$/i })
          .boundingBox(),
      ),
    );
    expect(other?.y).toBe(own?.y);
    expect(other?.x).toBeGreaterThan(Number(own?.x) + Number(own?.width));
  }).toPass();
  await expectAccessible(page);
}

/** Both are claimed before either is read, as when they were made offline. */
async function expectPaidOnce(page: Page, server: TestServer, photos: Buffer[]): Promise<void> {
  const shoppers = [await server.signIn(), await server.signIn()];
  const requests = await Promise.all(
    shoppers.map(async (shopper, at) =>
      shopper.claimRequest({ receipt: { photoKey: await shopper.upload(photos[at]), totalCents: 1048 } }),
    ),
  );
  const claims: Claim[] = [];
  for (const [at, shopper] of shoppers.entries()) claims.push(await shopper.ok('POST', '/claims', requests[at]));
  await approve(server, claims[0]);

  await openOldest(page, server);
  await expect(shown(page, /approved, that (seems to show|shows) the same paper receipt/)).toBeVisible();
  await expect(shown(page, /^It came first, from/)).toContainText(shoppers[0].user.email);
  await expectSideBySide(page);
  await button(page, /^Approve/).click();
  await expect(button(page, 'They differ: approve')).toBeEnabled();
  await expectSideBySide(page);
  await page.setViewportSize({ width: 390, height: 844 });
  await expectSideBySide(page);

  await button(page, 'Same receipt').click();
  const dialog = await openedDialog(page, 'Reject this claim?');
  await expect(dialog.getByRole('radio', { name: /Duplicate$/ })).toBeChecked();
  await button(dialog, 'Reject').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await shoppers[1].balances()).toEqual({ pendingCents: 0, availableCents: 0 });
}

test('two photos of one receipt are shown side by side, and the second is rejected', async ({ page, server }) => {
  const receipt = await drawReceipt({ date: (await server.signIn()).today() });
  await expectPaidOnce(page, server, [receipt, await anotherPhoto(receipt)]);
});

test('so are two real scans of one receipt', async ({ page, server }) => {
  const { SAMPLES_DIR = '' } = process.env;
  test.skip(!SAMPLES_DIR, 'Set SAMPLES_DIR to the folder of sample photos.');
  const scans = ['de_lidl_02032020_02_00716.jpg', 'de_lidl_02032020_02_00716_B.jpg'];
  await expectPaidOnce(
    page,
    server,
    await Promise.all(scans.map((scan) => readFile(path.join(SAMPLES_DIR, 'receipts', scan)))),
  );
});

test('each approved twin has to be seen and called different, and the edited reward is kept', async ({
  page,
  server,
}) => {
  const first = await claimOf(server, 'Butter');
  await approve(server, first);
  const second = await claimOf(server, 'Cream');
  await approve(server, second, [first]);
  const { shopper } = await claimOf(server, 'Kefir');
  await page.route(new RegExp(`${first.receipt.photoKey}|${second.receipt.photoKey}`), (route) => route.abort());
  await openOldest(page, server);
  await expect(shown(page, /^It came first/)).toHaveCount(2);

  await button(page, 'Edit reward').click();
  await field(page, 'Reward').fill('0.50');
  await field(page, 'Note to the shopper').fill('Half of it was returned.');
  await button(page, 'Approve $0.50').click();
  await button(page, 'Back to the claim').click();
  await button(page, 'Approve $0.50').click();
  const dialog = await openedDialog(page, 'Approve this claim?');
  await expect(field(dialog, 'Note to the shopper')).toHaveValue('Half of it was returned.');
  await button(dialog, 'Approve $0.50').click();
  await expect(button(page, 'Try again to load Other receipt')).toBeVisible();
  await expect(button(page, 'They differ: next')).toBeDisabled();
  await expectAccessible(page);
  await page.unrouteAll();
  await button(page, 'Try again to load Other receipt').click();
  await button(page, 'They differ: next').dblclick();

  await expect(button(page, 'They differ: approve')).toBeEnabled();
  expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
  await page.route('**/approve', (route) => route.abort(), { times: 1 });
  await page.keyboard.press('d');
  await expect(shown(page, 'We could not reach the server')).toBeVisible();
  await button(page, 'They differ: approve').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 50 });
});

test('a twin that another reviewer approves meanwhile is shown before this one can be', async ({ page, server }) => {
  const { shopper } = await claimOf(server, 'Butter');
  const twin = await claimOf(server, 'Cream');
  await openOldest(page, server);
  await approve(server, twin);
  await button(page, /^Approve/).click();
  await expect(shown(page, QUESTION)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Other claim' })).toContainText('Approved · Cream');

  await button(page, 'Back to the claim').click();
  await button(page, /^Approve/).click();
  await expect(shown(page, QUESTION)).toBeVisible();
  expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
});

test('a warning opens the other submission, and a decision there shows on the way back', async ({ page, server }) => {
  await claimOf(server, 'Butter');
  await claimOf(server, 'Cream');
  await openOldest(page, server);
  await expect(shown(page, /has a claim, pending,/)).toBeVisible();
  await button(page, 'Open the other').click();
  await expect(shown(page, /^Cream$/)).toBeVisible();
  await button(page, /^Approve/).click();

  await expect(shown(page, /^Butter$/)).toBeVisible();
  await expect(shown(page, /has a claim, approved,/)).toBeVisible();
  await button(page, 'Open the other').click();
  await button(page, 'Back').click();
  await expect(shown(page, /^Butter$/)).toBeVisible();
});

test('a twin whose account is erased is compared by its facts', async ({ page, server }) => {
  const erased = await claimOf(server, 'Butter');
  await approve(server, erased);
  await erased.shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await claimOf(server, 'Cream');
  await page.route(`**/claims/${erased.id}`, (route) => route.abort());
  await openOldest(page, server);
  await button(page, /^Approve/).click();
  await button(page, 'Same receipt').click({ trial: true });
  await expect(button(page, 'They differ: approve')).toBeDisabled();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'They differ: approve')).toBeEnabled();
  await expect(page.getByRole('group', { name: 'Other claim' })).toContainText(/photos were erased.*Corner Market/);
  await expectAccessible(page);
});

test('every section of both receipts can be compared, and a PDF is a picture like any other', async ({
  page,
  server,
}) => {
  async function claimWith(photos: (Buffer | undefined)[]): Promise<Claim> {
    const shopper = await server.signIn();
    const [photoKey, ...morePhotoKeys] = await Promise.all(photos.map((photo) => shopper.upload(photo)));
    return shopper.claim({ receipt: { photoKey, morePhotoKeys, totalCents: 1048 } });
  }
  await approve(server, await claimWith([undefined, undefined, undefined]));
  await claimWith([pdfFile([{ lines: ['CORNER MARKET'] }, { lines: ['THANK YOU'] }]), undefined]);
  await openOldest(page, server);
  const photo = (name) => page.getByRole('img', { name, exact: true });
  await button(page, 'Next part of Other receipt').click();
  await expect(photo('Other receipt, part 2')).toBeVisible();

  await button(page, /^Approve/).click();
  await expect(button(page, 'They differ: approve')).toBeEnabled();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(photo('Receipt, part 1')).toBeVisible();
  await button(page, 'Next part of Receipt').click();
  await button(page, 'Previous part of Other receipt').click();
  await expect(photo('Receipt, part 2')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Enlarge Other receipt, part 3').click();
  await button(page, 'Previous photo').click();
  await expect(page.getByRole('dialog', { name: 'Other receipt, part 2' })).toBeVisible();
});
