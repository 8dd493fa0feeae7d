import { expectAccessible } from './support/accessibility';
import { enterItem, enterReceipt, expectPending, fillClaim, submissionsOf, YOGURT } from './support/claimSteps';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary, takePhoto } from './support/photoSteps';
import { receiptPicture } from './support/pictures';
import { button, field, figure, openedDialog, shown } from './support/screenParts';
import { openApp } from './support/signIn';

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

test('a waiting draft can be edited, and shows its upload once it goes', async ({ page, context, shopper }) => {
  await fillClaim(page, shopper.today(2));
  await context.setOffline(true);
  await button(page, 'Submit').click();
  await button(page, 'Edit').click();
  await button(page, /Greek yogurt.*\$4\.00/).click();
  await field(page, 'Price paid').fill('5');
  await button(page, 'Next').click();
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

test('the same receipt photo is refused the second time, and the draft is edited and sent again', async ({
  page,
  shopper,
}) => {
  const picture = await receiptPicture();
  await fillClaim(page, shopper.today(2), { picture });
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
  await button(page, 'Back').click();

  await fillClaim(page, shopper.today(2), { picture });
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('This receipt has already been claimed.');
  await expectAccessible(page);
  expect(await submissionsOf(shopper)).toHaveLength(1);

  await button(page, 'Save and close').click();
  await button(page, /Refused, This receipt has already been claimed/).click();
  await button(page, /Receipt photo/).click();
  await button(page, 'Retake').click();
  await chooseFromLibrary(page, receiptPicture('ANOTHER RECEIPT'));
  await button(page, 'Next').click();
  await button(page, 'Submit again').click();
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
  await openApp(page);
  await row.click();
  await expect(field(page, 'Store')).toHaveValue('Corner Mar');
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('status')).toHaveText('Draft deleted');
  await openApp(page);
  await expect(button(page, 'New claim')).toBeVisible();
  await expect(row).toHaveCount(0);
  expect(await submissionsOf(shopper)).toEqual([]);
});

test('a draft that the browser has no room for says so until it is saved', async ({ page, shopper }) => {
  await fillClaim(page, shopper.today(2));
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {}
    }
  });
  await button(page, /Greek yogurt.*\$4\.00/).click();
  await field(page, 'Price paid').fill('12.50');
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(figure(page, 'reward')).toContainText('$2.50');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Save again').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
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
  await page.clock.setSystemTime(`${shopper.today(120)}T20:00:00Z`);
  await openApp(page);
  await expect(button(page, 'New claim')).toBeDisabled();
  await button(page, /^Greek yogurt.*Draft/).click();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
});

test('a claim sent with no answer cannot be edited or deleted until it has been looked up', async ({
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
  await expect(page.getByRole('alert')).toContainText('may already have arrived');
  await button(page, 'Delete draft').click();
  const dialog = await openedDialog(page, 'Delete this draft?');
  await button(dialog, 'Delete').click();
  await expect(dialog.getByRole('alert')).toContainText('may already have arrived');
  await expectAccessible(page);

  await context.setOffline(false);
  await expectPending(page, '$0.80');
  await expect(button(page, 'Delete claim')).toBeVisible();
  expect(await submissionsOf(shopper)).toHaveLength(1);
});
