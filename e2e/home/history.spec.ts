import { upcNumber } from '../../server/testing/inputs/fixtures';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { button, field, figure, openedDialog, shown } from '../support/steps/screenParts';

test('History loads its pages as it is scrolled, and filters by status', async ({ page, server, shopper }) => {
  const reviewer = await server.reviewer();
  const oldest = await shopper.claim({ items: [{ productName: 'Oldest claim' }] });
  await reviewer.approve(oldest, {});
  for (let serial = 1; serial <= 65; serial++) {
    await shopper.shelfie({ upc: upcNumber(serial), productName: `Yogurt ${serial}` });
  }
  await button(page, 'New claim').click();
  await field(page, 'Store').fill('Hillside Foods');
  await button(page, 'Back').click();
  await expect(button(page, /^Yogurt/)).toHaveCount(5);

  await button(page, 'History').click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(button(page, /^Unfinished claim.*Hillside Foods, Draft$/)).toBeVisible();
  await expect(button(page, /^Yogurt 65,/)).toBeVisible();
  await expect(button(page, /^Oldest claim/)).toBeHidden();
  await expectAccessible(page);

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    await expect(button(page, /^Oldest claim/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('radio', { name: 'Approved' }).click();
  await expect(button(page, /, (Draft|Pending|Approved)$/)).toHaveText([/Oldest claim/]);
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await expect(shown(page, 'Nothing rejected')).toBeVisible();
  await button(page, 'Show all').click();

  await button(page, /^Yogurt 65,/).click();
  await expect(figure(page, 'reward')).toHaveText(/Pending.*\$0\.25/);
  await expect(shown(page, '$3.49')).toBeVisible();
  await expectAccessible(page);
});

test('a deleted claim leaves History and the pending balance', async ({ page, shopper }) => {
  await shopper.claim();
  await button(page, 'History').click();
  await button(page, /^Whole milk/).click();
  await expect(shown(page, 'Waiting for review')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete claim').click();
  const dialog = await openedDialog(page, 'Delete this claim?');
  await expectAccessible(page);
  await button(dialog, 'Delete').click();
  await expect(shown(page, 'No submissions yet')).toBeVisible();
  await expectAccessible(page);
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 0 });
});

test('a claim approved a moment ago cannot be deleted, and shows as approved', async ({ page, server, shopper }) => {
  const { id } = await shopper.claim();
  await button(page, 'History').click();
  await button(page, /^Whole milk/).click();
  await button(page, 'Delete claim').click();
  await (await server.reviewer()).approve({ id }, {});
  await button(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByRole('status')).toHaveText('This claim has already been approved.');
  await expect(figure(page, 'reward')).toContainText('Approved');
  await expect(button(page, 'Delete claim')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, /^Whole milk.*Approved$/)).toBeVisible();
});

test('History says when it cannot load, and loads on another try', async ({ page, server, shopper }) => {
  await shopper.claim();
  await server.pause();
  await button(page, 'History').click();
  await expect(page.getByRole('alert')).toContainText('We could not reach the server');
  await expectAccessible(page);

  await server.resume();
  await button(page, 'Try again').click();
  await expect(button(page, /^Whole milk/)).toBeVisible();
});
