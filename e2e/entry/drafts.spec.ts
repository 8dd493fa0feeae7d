import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { receiptPicture } from '../support/pictures';
import {
  enterItem,
  enterReceipt,
  expectPending,
  fillClaim,
  holdRequest,
  submissionsOf,
  YOGURT,
} from '../support/steps/claimSteps';
import { storedRecords, untilStored } from '../support/steps/deviceSteps';
import { chooseFromLibrary, takePhoto } from '../support/steps/photoSteps';
import { button, field, figure, openedDialog, shown } from '../support/steps/screenParts';
import { openApp } from '../support/steps/signIn';

test('a claim made in airplane mode waits as a draft and is sent when the connection returns', async ({
  page,
  context,
  shopper,
  camera,
}) => {
  await context.setOffline(true);
  await button(page, 'New claim').click();
  await enterReceipt(page);
  await camera.showBarcode(YOGURT);
  await expect(field(page, 'Barcode number')).toHaveValue(YOGURT);
  await field(page, 'Product name').fill('Greek yogurt');
  await field(page, 'Price paid').fill('4');
  await button(page, 'Next').click();
  await takePhoto(page);
  await page.getByRole('radio').nth(2).click();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Saved as a draft')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Done').click();
  await expect(button(page, /^Greek yogurt.*Waiting to send/)).toBeVisible();
  expect(await submissionsOf(shopper)).toEqual([]);

  await context.setOffline(false);
  await expect(button(page, /^Greek yogurt/)).toHaveAccessibleName(/\$0\.80, Pending/);
  await expect(figure(page, 'pending-balance')).toContainText('$0.80');
  expect(await submissionsOf(shopper)).toHaveLength(1);
});

test('a waiting draft can be edited, says that it has left the outbox, and shows its upload once it goes', async ({
  page,
  context,
  shopper,
}) => {
  await fillClaim(page, shopper.today(2));
  await context.setOffline(true);
  await button(page, 'Submit').click();
  await button(page, 'Edit').click();
  await button(page, /Greek yogurt.*\$4\.00/).click();
  await field(page, 'Price paid').fill('5');
  await button(page, 'Next').click();
  await button(page, 'Save and close').click();
  await expect(page.getByRole('status')).toContainText('It will not be sent until you submit it again.');
  await button(page, /^Greek yogurt.*Draft, It will not be sent until/).click();
  await button(page, 'Submit').click();

  const post = new Promise<() => Promise<void>>((resolve) =>
    page.route('/claims', (route) => resolve(() => route.continue())),
  );
  await context.setOffline(false);
  const letThrough = await post;
  await expect(page.getByRole('progressbar', { name: 'Sending your claim' })).toContainText('100%');
  await expectAccessible(page);
  await letThrough();
  await expectPending(page, '$1.00');
});

test('a draft survives a reload at step 3, with its photos and the steps behind it', async ({ page, shopper }) => {
  await button(page, 'New claim').click();
  await enterReceipt(page);
  await enterItem(page);
  await takePhoto(page);
  await expect(shown(page, 'No date found')).toBeVisible();

  await openApp(page);
  await button(page, 'History').click();
  await button(page, /^Greek yogurt.*Draft/).click();
  await expect(shown(page, 'Step 3 of 3')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Price paid')).toHaveValue('4');
  await button(page, 'Next').click();
  await field(page, 'Best-by date').fill(shopper.today(2));
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
  await button(page, 'Back').click();
  await expect(button(page, /^Greek yogurt/)).toHaveAccessibleName(/Pending/);
});

test('the same receipt photo is refused the second time, and the draft is mended and sent again', async ({
  page,
  context,
  shopper,
}) => {
  const picture = await receiptPicture();
  await fillClaim(page, shopper.today(2), { picture });
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
  await button(page, 'Back').click();

  // With a connection, the app would say so at step 1.
  await context.setOffline(true);
  await fillClaim(page, shopper.today(2), { picture, total: '46' });
  await button(page, 'Submit').click();
  await context.setOffline(false);
  await expect(page.getByRole('alert').filter({ hasText: 'Refused' })).toContainText(
    'This receipt has already been claimed.',
  );
  await expectAccessible(page);
  expect(await submissionsOf(shopper)).toHaveLength(1);

  await button(page, 'Save and close').click();
  await button(page, /Refused, This receipt has already been claimed/).click();
  await button(page, /Receipt photo/).click();
  await button(page, 'Retake').click();
  await chooseFromLibrary(page, receiptPicture('ANOTHER RECEIPT'));
  await button(page, 'Next').click();
  await expect(button(page, 'Submit')).toBeEnabled();
  await expect(shown(page, 'Refused')).toBeHidden();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
  expect(await submissionsOf(shopper)).toHaveLength(2);
});

test('an untouched draft leaves nothing, a typed one is kept, and a deleted one is gone', async ({ page, shopper }) => {
  const row = button(page, /^Unfinished claim/);
  await button(page, 'New claim').click();
  await button(page, 'Back').click();
  await expect(button(page, 'New claim')).toBeVisible();
  await expect(row).toHaveCount(0);

  await button(page, 'New claim').click();
  await field(page, 'Store').pressSequentially('Corner Mar');
  await expect.poll(() => storedRecords(page)).toContain('Corner Mar');
  await openApp(page);
  await row.click();
  await expect(field(page, 'Store')).toHaveValue('Corner Mar');
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('status')).toHaveText('Draft deleted');
  await expect.poll(() => storedRecords(page)).not.toContain('Corner Mar');
  await openApp(page);
  await expect(button(page, 'New claim')).toBeVisible();
  await expect(row).toHaveCount(0);
  expect(await submissionsOf(shopper)).toEqual([]);
});

test("a photo that a killed app left behind is gone a day later, and a draft's stays", async ({
  page,
  shopper: _signedIn,
}) => {
  const storedPhotoCount = (strayName?: string) =>
    page.evaluate(async (name) => {
      const resultOf = (request) =>
        new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
      const database = await resultOf(indexedDB.open('food-waste-rewards'));
      const photos = database.transaction('photos', 'readwrite').objectStore('photos');
      if (name) photos.put({}, name);
      return resultOf(photos.count());
    }, strayName);
  await button(page, 'New claim').click();
  await takePhoto(page);
  await untilStored(page, { role: 'receipt' });
  await storedPhotoCount(`${Date.now()}-stray.jpg`);
  await openApp(page);
  expect(await storedPhotoCount()).toBe(2);

  await page.clock.setFixedTime(Date.now() + 25 * 60 * 60_000);
  await openApp(page);
  await expect.poll(storedPhotoCount).toBe(1);
  await button(page, /^Unfinished claim/).click();
  await expect(page.getByRole('img', { name: 'Receipt photo', exact: true })).toHaveAttribute('src', /^blob:/);
});

test('a draft that the browser has no room for says so, on Home too, until it is saved', async ({
  page,
  context,
  shopper,
}) => {
  await context.setOffline(true);
  await fillClaim(page, shopper.today(2));
  // A full browser aborts the write. A lowered quota would take half a minute to be noticed.
  const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = function abort() {
      this.transaction.abort();
    };
  });
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(shown(page, 'Saved as a draft')).toBeHidden();
  await button(page, 'Done').click();
  const row = button(page, /^Greek yogurt/);
  await expect(row).toHaveAccessibleName(/Not saved, Free up some space/);
  await expectAccessible(page);

  await put.evaluate((working) => {
    IDBObjectStore.prototype.put = working;
  });
  await row.click();
  await button(page, 'Save again').click();
  await expect(shown(page, 'Saved as a draft')).toBeVisible();
});

test("the browser's Back button goes one step back, and never into a claim that has been sent", async ({
  page,
  shopper,
}) => {
  await fillClaim(page, shopper.today(2));
  await expect(button(page, 'Submit')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'Step 3 of 3')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
  await page.goBack();
  await expect(button(page, 'New claim')).toBeVisible();
});

test("a draft already begun can be sent when the device's date is past the program's end", async ({
  page,
  shopper,
}) => {
  await fillClaim(page, shopper.today(2));
  await expect(button(page, 'Submit')).toBeEnabled();
  await untilStored(page, { bestByDate: shopper.today(2) });
  await page.clock.setSystemTime(`${shopper.today(120)}T20:00:00Z`);
  await openApp(page);
  await expect(button(page, 'New claim')).toBeDisabled();
  await button(page, /^Greek yogurt.*Draft/).click();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
});

test('a claim sent with no answer is edited or deleted once it can be looked up', async ({
  page,
  context,
  shopper,
}) => {
  await fillClaim(page, shopper.today(2));
  await page.route('/claims', async (route) => {
    await route.fetch();
    await context.setOffline(true);
    await route.abort();
  });
  await button(page, 'Submit').click();
  await expect(shown(page, 'Saved as a draft')).toBeVisible();
  await page.unroute('/claims');

  await button(page, 'Edit').click();
  await expect(page.getByRole('alert')).toContainText(/may already have arrived.*You can edit it once we can check/s);
  await expectAccessible(page);
  await button(page, 'Delete draft').click();
  await button(await openedDialog(page, 'Delete this draft?'), 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('It will be deleted once we can check');
  await button(page, 'Done').click();

  await context.setOffline(false);
  await expect(page.getByRole('status')).toHaveText('Draft deleted');
  await expect(button(page, /^Greek yogurt/)).toHaveCount(0);
  expect(await submissionsOf(shopper)).toEqual([]);
});

test('a claim whose reply is slow is listed once, and deleting it meanwhile deletes it', async ({ page, shopper }) => {
  await fillClaim(page, shopper.today(2));
  await page.route('/claims', (route) => route.fetch().then(() => {}), { times: 1 });
  await button(page, 'Submit').click();
  await expect.poll(() => submissionsOf(shopper)).toHaveLength(1);
  const otherTab = await page.context().newPage();
  await otherTab.route('/claims', () => {});
  await openApp(otherTab);
  await expect(button(otherTab, /^Greek yogurt.*Pending/)).toBeVisible();
  await expect(button(otherTab, /^Greek yogurt/)).toHaveCount(1);
  await otherTab.close();

  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('status')).toHaveText('Draft deleted');
  await expect(figure(page, 'pending-balance')).toContainText('$0.00');
  expect(await submissionsOf(shopper)).toEqual([]);
});

test('a draft open in two tabs follows the other tab as it is changed and sent', async ({ page, context, shopper }) => {
  await fillClaim(page, shopper.today(2));
  await untilStored(page, { bestByDate: shopper.today(2) });
  const otherTab = await context.newPage();
  await openApp(otherTab);
  await button(otherTab, /^Greek yogurt.*Draft/).click();
  await button(otherTab, /Greek yogurt.*\$4\.00/).click();
  await field(otherTab, 'Price paid').fill('5');

  await expect(figure(page, 'reward')).toContainText('$1.00');
  const claim = await holdRequest(page, '/claims');
  await button(page, 'Submit').click();
  await expect(button(otherTab, 'Done')).toBeVisible();
  await claim.release();
  for (const tab of [page, otherTab]) await expectPending(tab, '$1.00');
  expect(await submissionsOf(shopper)).toHaveLength(1);
});

test('a reading that lands in a tab that is behind does not bring back a sent draft', async ({
  page,
  context,
  shopper,
}) => {
  await page.route('/dates/read', () => {});
  await fillClaim(page, shopper.today(2));
  await untilStored(page, { bestByDate: shopper.today(2) });
  const otherTab = await context.newPage();
  await otherTab.addInitScript('BroadcastChannel.prototype.addEventListener = () => {}');
  const reading = await holdRequest(otherTab, '/dates/read');
  await openApp(otherTab);
  await Promise.all([otherTab.waitForRequest('/dates/read'), button(otherTab, /^Greek yogurt.*Draft/).click()]);

  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
  await reading.release();
  await expect(button(otherTab, 'Submit')).toBeHidden();
  await expect.poll(() => storedRecords(page)).not.toContain('"delivery"');
  expect(await submissionsOf(shopper)).toHaveLength(1);
});
