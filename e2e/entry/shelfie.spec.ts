import type { Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { expectPending, fillShelfie, submissionsOf, YOGURT, YOGURT_PRODUCT } from '../support/steps/claimSteps';
import { takePhoto } from '../support/steps/photoSteps';
import { button, field, figure, shown } from '../support/steps/screenParts';

const DAY_MS = 86_400_000;

function shelfPhoto(page: Page) {
  return page.getByRole('group', { name: 'Shelf photo' });
}

async function enterDetails(page: Page, storeName: string) {
  await page.getByRole('radio', { name: /^Today/ }).click();
  await field(page, 'Store').fill(storeName);
  await field(page, 'Shelf price').fill('3.49');
}

test('a Shelfie is pending at $0.25, and the same item at that store that day is refused', async ({
  page,
  shopper,
  products,
  camera,
}) => {
  products.add(YOGURT, YOGURT_PRODUCT);
  await camera.showBarcode(YOGURT);
  async function report(storeName: string) {
    await button(page, 'New Shelfie').click();
    await expect(figure(page, 'reward')).toContainText('$0.25');
    await takePhoto(shelfPhoto(page));
    await expect(shown(page, /^Meadow Dairy$/)).toBeVisible();
    await enterDetails(page, storeName);
    await expectAccessible(page);
    await button(page, 'Submit').click();
  }

  await report("Trader Joe's");
  await expect(page.getByTestId('celebration')).toContainText('Shelfie submitted');
  await expectPending(page, '$0.25');
  await expect(page.getByRole('heading', { name: 'Photos' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(figure(page, 'pending-balance')).toContainText('$0.25');

  await report('TRADER JOES ');
  await expect(shown(page, 'already reported this item at this store today')).toBeVisible();
  await expect(field(page, 'Store')).toHaveValue('TRADER JOES ');
  expect(await submissionsOf(shopper)).toHaveLength(1);
});

test('a Shelfie made offline waits as a draft, and arrives once', async ({ page, context, shopper }) => {
  await context.setOffline(true);
  await fillShelfie(page);
  await field(page, 'Best-by date').fill(shopper.today(4));
  await button(page, 'Submit').click();
  await expect(shown(page, 'Not eligible: 4 days before best-by')).toBeVisible();
  await expect(shown(page, 'Check the best-by date.')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Greek yogurt, Shelfie.*Draft/).click();
  await field(page, 'Best-by date').fill(shopper.today(3));
  await button(page, 'Submit').click();
  await expect(shown(page, 'Saved as a draft')).toBeVisible();
  await expectAccessible(page);

  await page.route('/shelfies', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await context.setOffline(false);
  await expectPending(page, '$0.25');
  expect(await submissionsOf(shopper)).toHaveLength(1);

  await button(page, 'Delete Shelfie').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('status')).toHaveText('Shelfie deleted');
  expect(await submissionsOf(shopper)).toEqual([]);
});

test('a Shelfie corrected after its reply was lost is stored as corrected', async ({ page, shopper }) => {
  await fillShelfie(page, 'Wrong Store');
  await page.route('/shelfies', (route) => route.fetch().then(() => {}), { times: 1 });
  await button(page, 'Submit').click();
  await expect.poll(() => submissionsOf(shopper)).toHaveLength(1);

  await button(page, 'Edit').click();
  await field(page, 'Store').fill('Right Store');
  await field(page, 'Shelf price').fill('2.50');
  await button(page, 'Submit').click();
  await expectPending(page, '$0.25');
  await expect(shown(page, '$2.50')).toBeVisible();
  expect(await submissionsOf(shopper)).toMatchObject([{ storeName: 'Right Store' }]);
});

test('a Shelfie whose date passed while it waited is refused kindly', async ({ page, context, server, shopper }) => {
  await context.setOffline(true);
  await fillShelfie(page);
  await button(page, 'Submit').click();
  await button(page, 'Done').click();
  server.clock.advance(DAY_MS);
  await page.clock.setSystemTime(server.clock.now());
  await context.setOffline(false);

  await button(page, /Refused, Thank you for reporting this.*passed before it could be sent/).click();
  await expectAccessible(page);
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('status')).toHaveText('Draft deleted');
  expect(await submissionsOf(shopper)).toEqual([]);
});
