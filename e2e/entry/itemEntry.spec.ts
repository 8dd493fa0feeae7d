import { WITH_BEDROCK } from '../../server/testing/testServer';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { barcodePicture, labelPicture } from '../support/pictures';
import {
  enterBestBy,
  enterItem,
  enterReceipt,
  fillClaim,
  readingOf,
  SPINACH,
  submissionsOf,
  YOGURT,
  YOGURT_PRODUCT,
} from '../support/steps/claimSteps';
import { chooseFromLibrary } from '../support/steps/photoSteps';
import { button, field, shown } from '../support/steps/screenParts';
import { tapTwice } from '../support/steps/tapTwice';

// Some of these have the model say what a receipt shows.
test.use({ serverOptions: WITH_BEDROCK });

test("a double tap on a second item's Next, or on Edit, submits nothing", async ({ page, context, shopper }) => {
  await context.setOffline(true);
  await fillClaim(page, shopper.today(2));
  await button(page, 'Add another item').click();
  await enterItem(page, { barcode: SPINACH, name: 'Baby spinach' });
  await chooseFromLibrary(page, labelPicture());
  await field(page, 'Best-by date').fill(shopper.today(2));
  await tapTwice(button(page, 'Next'));
  await button(page, 'Submit').click();

  await tapTwice(button(page, 'Edit'));
  await button(page, 'Submit').click({ trial: true });
  expect(await submissionsOf(shopper)).toEqual([]);
});

test('a typed name does not pass to another barcode, and another price unticks the line', async ({
  page,
  server,
  shopper,
}) => {
  server.bedrock.answerWith({ input: readingOf(shopper.today()) });
  await button(page, 'New claim').click();
  await enterReceipt(page);
  await field(page, 'Barcode number').fill(YOGURT);
  await field(page, 'Product name').fill('Pickles');
  await field(page, 'Barcode number').fill(SPINACH);
  await expect(field(page, 'Product name')).toHaveValue('');

  const line = page.getByRole('checkbox', { name: /BABY SPINACH/ });
  await line.click();
  await expect(field(page, 'Price paid')).toHaveValue('3.49');
  await expect(field(page, 'Product name')).toHaveValue('BABY SPINACH');
  await field(page, 'Price paid').fill('2.49');
  await expect(line).not.toBeChecked();

  await button(page, 'Change the line').click();
  await page.getByRole('checkbox', { name: /WHEAT BREAD/ }).click();
  await expect(field(page, 'Price paid')).toHaveValue('2.99');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expectAccessible(page);
});

test('prices above the total are pointed out, and a repeated barcode is blamed on the later item', async ({
  page,
  shopper,
}) => {
  await fillClaim(page, shopper.today(2), { total: '6' });
  await button(page, 'Add another item').click();
  await enterItem(page, { barcode: SPINACH, name: 'Baby spinach', price: '3' });
  await enterBestBy(page, shopper.today(2));
  await expect(shown(page, "They add up to $7.00, and the receipt's total is $6.00.")).toBeVisible();
  await expectAccessible(page);

  await button(page, /Baby spinach.*\$3\.00/).click();
  await field(page, 'Barcode number').fill(YOGURT);
  await button(page, 'Back').click();
  await expect(shown(page, 'Item 2 needs attention')).toBeVisible();
  await expect(button(page, /already in the claim/)).toHaveCount(1);
});

test("a second item's slow look-up fills in its name and price after Next", async ({
  page,
  server,
  products,
  shopper,
}) => {
  let answer = (): void => {};
  products.add(
    YOGURT,
    YOGURT_PRODUCT,
    new Promise<void>((resolve) => {
      answer = resolve;
    }),
  );
  server.bedrock.answerWith({ input: readingOf(shopper.today()) });
  await fillClaim(page, shopper.today(2), { barcode: SPINACH, name: 'Baby spinach' });
  // The look-up would give up after some seconds, which a busy machine can spend on the next two steps.
  await page.evaluate(`Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })`);
  await button(page, 'Add another item').click();
  await chooseFromLibrary(page, barcodePicture(YOGURT));
  await field(page, 'Barcode number').fill(YOGURT);
  await button(page, 'Next').click();
  await chooseFromLibrary(page, labelPicture());
  await field(page, 'Best-by date').fill(shopper.today(2));
  await button(page, 'Next').click();
  await expect(shown(page, 'Still reading')).toBeVisible();

  answer();
  await expect(button(page, /Greek yogurt.*\$4\.00/)).toBeVisible();
  await expect(button(page, 'Submit')).toBeEnabled();
});

test('a look-up outage is not called an unknown product', async ({ page, products, shopper: _signedIn }) => {
  products.replyTo(YOGURT, { status: 503, body: '<html>Overloaded</html>' });
  await button(page, 'New Shelfie').click();
  await field(page, 'Barcode number').fill(YOGURT);
  await expect(field(page, 'Product name')).toHaveAccessibleDescription(/look-up is not answering/);
});
