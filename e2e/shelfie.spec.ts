import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expectPending, submissionsOf, YOGURT, YOGURT_PRODUCT } from './support/claimSteps';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary, takePhoto } from './support/photoSteps';
import { labelPicture } from './support/pictures';
import { button, field, figure, shown } from './support/screenParts';
import { openApp } from './support/signIn';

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
  await expect(page.getByRole('status')).toHaveText('Shelfie submitted');
  await expectPending(page, '$0.25');
  await button(page, 'Back').click();
  await expect(figure(page, 'pending-balance')).toContainText('$0.25');

  await report('TRADER JOES ');
  await expect(shown(page, 'already reported this item at this store today')).toBeVisible();
  await expect(field(page, 'Store')).toHaveValue('TRADER JOES ');
  expect(await submissionsOf(shopper)).toHaveLength(1);
});

test('a Shelfie keeps its entries through no connection, a slip of the thumb and a lost reply', async ({
  page,
  context,
  shopper,
}) => {
  await context.setOffline(true);
  await button(page, 'New Shelfie').click();
  await chooseFromLibrary(shelfPhoto(page), labelPicture());
  await field(page, 'Barcode number').fill(YOGURT);
  await field(page, 'Product name').fill('Greek yogurt');
  await enterDetails(page, 'Corner Market');
  await expect(shown(page, 'A Shelfie needs a connection')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await context.setOffline(false);
  await field(page, 'Best-by date').fill(shopper.today(4));
  await button(page, 'Submit').click();
  await expect(shown(page, 'Not eligible: 4 days before best-by')).toBeVisible();
  await expect(shown(page, 'Check the best-by date.')).toBeVisible();
  await field(page, 'Best-by date').fill(shopper.today(3));

  await page.route('/shelfies', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Submit').click();
  await expect(shown(page, 'We could not reach the server')).toBeVisible();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.25');
  expect(await submissionsOf(shopper)).toHaveLength(1);
});

test("a Shelfie's photo that a closed tab left behind is gone a day later, and a draft's stays", async ({
  page,
  shopper: _signedIn,
}) => {
  const storedPhotoCount = () =>
    page.evaluate(async () => {
      const resultOf = (request) =>
        new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
      const database = await resultOf(indexedDB.open('food-waste-rewards'));
      return resultOf(database.transaction('photos').objectStore('photos').count());
    });
  await button(page, 'New claim').click();
  await takePhoto(page);
  await button(page, 'Save and close').click();
  await button(page, 'New Shelfie').click();
  await takePhoto(shelfPhoto(page));
  await openApp(page);
  expect(await storedPhotoCount()).toBe(2);

  await page.clock.setFixedTime(Date.now() + 25 * 60 * 60_000);
  await openApp(page);
  await expect.poll(storedPhotoCount).toBe(1);
  await button(page, /^Unfinished claim/).click();
  await expect(page.getByRole('img', { name: 'Receipt photo', exact: true })).toHaveAttribute('src', /^blob:/);
});
