import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { drawReceipt } from '../../server/commands/drawn/receiptPicture';
import { pdfFile } from '../../server/features/photos/testing/pdfFile';
import { anotherPhoto } from '../../server/features/reading/testing/anotherPhoto';
import type { Account } from '../../server/testing/account';
import type { TestServer } from '../../server/testing/testServer';
import type { Claim } from '../../src/utils/domain/schemas/submissions';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openOldest } from '../support/steps/accountSteps';
import { secondReviewer } from '../support/steps/deskSteps';
import { button, field, openedDialog, shown } from '../support/steps/screenParts';

const QUESTION = 'Are these two different receipts?';

const difference = (page: Page): Locator => page.getByRole('checkbox', { name: 'I found a difference' });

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

/** How far the photo in that side has been scrolled past the side's top. */
async function scrolledBy(page: Page, name: string): Promise<number> {
  const side = page.getByRole('group', { name });
  return (await side.boundingBox()).y - (await side.getByRole('img', { name: /receipt$/i }).boundingBox()).y;
}

async function expectSalesInView(page: Page): Promise<void> {
  for (const name of ['This claim', 'Other claim']) {
    const side = page.getByRole('group', { name });
    await expect(side.getByTestId('spotlight')).toBeInViewport({ ratio: 0.5 });
    await expect(side).toContainText('9:10 AM');
  }
}

/** Both are claimed before either is read, as when they were made offline. */
async function expectPaidOnce(page: Page, server: TestServer, photos: Buffer[], isDrawn = true): Promise<void> {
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
  // What is entered differs from any real receipt.
  if (!isDrawn) await button(await openedDialog(page, 'Approve this claim?'), /^Approve/).click();
  await expect(shown(page, QUESTION)).toBeVisible();
  await expect.poll(() => scrolledBy(page, 'Other claim')).toBeGreaterThan(0);
  if (isDrawn) await expectSalesInView(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('ArrowRight');
  await expect(async () => {
    await page.keyboard.press('ArrowUp');
    expect(await scrolledBy(page, 'Other claim')).toBeLessThan(0);
  }).toPass({ intervals: [50] });
  await expectAccessible(page);
  await page.setViewportSize({ width: 390, height: 844 });
  if (isDrawn) await expectSalesInView(page);
  await expectAccessible(page);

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
    false,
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
  await expect(difference(page)).toBeDisabled();
  await expectAccessible(page);
  await page.unrouteAll();
  await button(page, 'Try again to load Other receipt').click();
  await difference(page).click();
  await button(page, 'They differ: next').dblclick();

  await expect(button(page, 'They differ: approve')).toBeDisabled();
  await expect(difference(page)).toBeEnabled();
  expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
  await page.route('**/approve', (route) => route.abort(), { times: 1 });
  await page.keyboard.press('d');
  await expect(difference(page)).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(shown(page, 'We could not reach the server')).toBeVisible();
  await button(page, 'They differ: approve').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 50 });
});

test('a twin that another reviewer approves meanwhile is shown before this one can be', async ({ page, server }) => {
  const { shopper } = await claimOf(server, 'Butter');
  const twin = await claimOf(server, 'Cream');
  await openOldest(page, server);
  await button(page, /^Approve/).click();
  const dialog = await openedDialog(page, 'Approve this claim?');
  await approve(server, twin);
  await button(dialog, /^Approve/).click();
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
  await button(await openedDialog(page, 'Approve this claim?'), /^Approve/).click();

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
  await expect(difference(page)).toBeDisabled();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(difference(page)).toBeEnabled();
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
  await expect(shown(page, QUESTION)).toBeVisible();
  await expect(photo('Other receipt, part 1')).toBeVisible();
  for (let step = 0; step < 3; step++) await page.keyboard.press('ArrowRight');
  await expect(photo('Receipt, part 2')).toBeVisible();
  await page.keyboard.press('f');
  await expect(page.getByRole('dialog', { name: 'Other receipt, part 2' })).toBeVisible();
  await button(page, 'Close').click();

  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Next part of Other receipt').click();
  await expectAccessible(page);
  await button(page, 'Enlarge Other receipt, part 3').click();
  await button(page, 'Previous photo').click();
  await expect(page.getByRole('dialog', { name: 'Other receipt, part 2' })).toBeVisible();
});

test('on a phone, no number of taps where Approve was pays a twin', async ({ page, server }) => {
  await approve(server, await claimOf(server, 'Butter'));
  const { shopper } = await claimOf(server, 'Cream');
  await openOldest(page, server);
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, /^Approve/).click({ trial: true });
  const { x, y, width, height } = await button(page, /^Approve/).boundingBox();
  for (let tap = 0; tap < 4; tap++) await page.mouse.click(x + width / 2, y + height / 2, { delay: 600 });
  expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });

  await difference(page).click();
  await button(page, 'They differ: approve').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
});

test('when a colleague has rejected the first half of a pair, the desk asks, and the first shopper is paid', async ({
  page,
  server,
}) => {
  const [first, copy] = [await claimOf(server, 'Butter'), await claimOf(server, 'Cream')];
  const colleague = await secondReviewer(server);
  await colleague.ok('POST', '/review/next');
  await openOldest(page, server);
  await colleague.ok('POST', `/review/${first.id}/reject`, { reason: 'duplicate', note: 'Sent twice.' });
  await button(page, 'Reject').click();
  const dialog = await openedDialog(page, 'Reject this claim?');
  await dialog.getByRole('radio', { name: /Duplicate$/ }).click();
  await button(dialog, 'Reject').click();
  await expect(dialog).toBeHidden();
  await expect(page.getByRole('alert')).toContainText(
    /came first.*Second Reviewer.*nobody is paid.*Reject this one too/,
  );
  await expectAccessible(page);

  await button(page, 'Reopen the first, reject this').click();
  await expect(shown(page, /^Butter$/)).toBeVisible();
  await button(page, /^Approve/).click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await first.shopper.balances()).toEqual({ pendingCents: 0, availableCents: 80 });
  expect(await copy.shopper.balances()).toEqual({ pendingCents: 0, availableCents: 0 });
});
