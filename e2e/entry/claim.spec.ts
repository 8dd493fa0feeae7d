import { WITH_BEDROCK } from '../../server/testing/testServer';
import type { Claim } from '../../src/utils/domain/schemas/submissions';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { BUDGETS, claimTaps } from '../support/measurements';
import { barcodePicture, labelPicture } from '../support/pictures';
import {
  enterBestBy,
  enterItem,
  enterReceipt,
  expectPending,
  fillClaim,
  readingOf,
  SPINACH,
  submissionsOf,
  YOGURT,
  YOGURT_PRODUCT,
} from '../support/steps/claimSteps';
import { chooseFromLibrary, takePhoto } from '../support/steps/photoSteps';
import { button, field, figure, shown } from '../support/steps/screenParts';

function heldAnswer() {
  let release = () => {};
  const after = new Promise<void>((resolve) => {
    release = resolve;
  });
  return { after, release };
}

// Some of these have the model say what a receipt shows.
test.use({ serverOptions: WITH_BEDROCK });

test.describe('on default settings', () => {
  test.use({ serverOptions: {} });

  test('a $4.00 item two days from best-by is pending at $0.80 after 7 taps and no typing', async ({
    page,
    shopper,
    products,
    camera,
  }) => {
    const taps = await claimTaps(
      { page, shopper, products, camera },
      {
        camera: () => expectAccessible(page),
        async receipt() {
          await expect(field(page, 'Receipt total')).toHaveValue('10.48');
          await expectAccessible(page);
        },
        async barcode() {
          await expect(field(page, 'Barcode number')).toHaveValue(YOGURT);
          await expect(page.getByRole('link', { name: /Open Food Facts.*ODbL.*CC BY-SA/ })).toBeVisible();
          await expect(shown(page, 'One unit of each item')).toBeVisible();
          await expect(figure(page, 'reward')).toContainText('$0.80');
          await expectAccessible(page);
        },
        async noDate() {
          await expect(shown(page, 'Sell-by and use-by dates count')).toBeVisible();
          await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
        },
        async date() {
          await expect(shown(page, 'Eligible: 2 days before best-by')).toBeVisible();
          await expectAccessible(page);
        },
        async review() {
          await expect(page.getByRole('img', { name: /^(Receipt|Barcode|Date) photo$/ })).toHaveCount(3);
          await expectAccessible(page);
        },
      },
    );
    expect(taps).toBeLessThanOrEqual(BUDGETS.claimTaps);

    await button(page, 'Back').click();
    await expect(figure(page, 'pending-balance')).toContainText('$0.80');
    const [{ id }] = await submissionsOf(shopper);
    expect((await shopper.ok<Claim>('GET', `/claims/${id}`)).items).toMatchObject([
      { upc: `00${YOGURT}`, productName: 'Greek yogurt', brand: 'Meadow Dairy', priceCents: 400, daysBefore: 2 },
    ]);
  });
});

for (const [days, reason] of [
  [5, 'Not eligible: 5 days before best-by'],
  [-1, 'Not eligible: 1 day past best-by'],
] as const) {
  test(`"${reason}" disables Submit until the date is fixed`, async ({ page, shopper }) => {
    await fillClaim(page, shopper.today(days));
    await expect(button(page, 'Submit')).toBeDisabled();
    await expect(figure(page, 'reward')).toContainText('$0.00');
    await expectAccessible(page);

    await button(page, new RegExp(reason)).click();
    await expect(page.getByRole('alert').filter({ hasText: reason })).toBeVisible();
    await page.getByRole('radio', { name: /^Today/ }).click();
    await button(page, 'Next').click();
    await button(page, 'Submit').click();
    await expectPending(page, '$0.80');
  });
}

test('a $30.00 item earns the cap of $3.00', async ({ page, shopper }) => {
  await fillClaim(page, shopper.today(1), { price: '$30.00' });
  await expect(figure(page, 'reward')).toContainText('$3.00');
  await button(page, 'Submit').click();
  await expectPending(page, '$3.00');
});

test('more items join the claim, a line and a barcode serve once, and an ineligible item can be removed', async ({
  page,
  server,
  shopper,
}) => {
  server.bedrock.answerWith({ input: readingOf(shopper.today()) });
  await button(page, 'New claim').click();
  await enterReceipt(page);
  await page.getByRole('checkbox', { name: /GREEK YOGURT/ }).click();
  await enterItem(page);
  await enterBestBy(page, shopper.today(2));

  await button(page, 'Add another item').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Submit')).toBeEnabled();

  await button(page, 'Add another item').click();
  await expect(page.getByRole('checkbox')).toHaveText([/BABY SPINACH/, /WHEAT BREAD/]);
  await field(page, 'Barcode number').fill(`0${YOGURT}`);
  await expect(shown(page, 'This item is already in the claim')).toBeVisible();
  await enterItem(page, { barcode: SPINACH, name: 'Baby spinach', price: '3,49' });
  await enterBestBy(page, shopper.today(3));

  await button(page, 'Add another item').click();
  await enterItem(page, { barcode: '04963406', name: 'Cola' });
  await enterBestBy(page, shopper.today(4));
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, 'Remove Cola').click();
  await button(page, 'Remove item').click();
  await button(page, 'Submit').click();
  await expectPending(page, '$1.50');
});

test('late answers from the reader and the look-up leave what was typed', async ({
  page,
  server,
  shopper,
  products,
}) => {
  const [reader, lookUp] = [heldAnswer(), heldAnswer()];
  server.bedrock.answerWith({ input: { ...readingOf(shopper.today()), totalCents: 4107 }, after: reader.after });
  products.add(YOGURT, YOGURT_PRODUCT, lookUp.after);

  await button(page, 'New claim').click();
  await takePhoto(page);
  await expect(shown(page, 'Reading your receipt')).toBeVisible();
  await field(page, 'Receipt total').pressSequentially('14.07');
  reader.release();
  await expect(field(page, 'Store')).toHaveValue('Corner Market');
  await expect(field(page, 'Receipt total')).toHaveValue('14.07');
  await button(page, 'Next').click();

  await field(page, 'Barcode number').fill(YOGURT);
  await expect(shown(page, 'Looking up the product')).toBeVisible();
  await field(page, 'Product name').fill('Plain yogurt');
  lookUp.release();
  await expect(shown(page, /^Meadow Dairy$/)).toBeVisible();
  await expect(field(page, 'Product name')).toHaveValue('Plain yogurt');
});

test('bad entries get a message beside their field and nothing is lost', async ({ page, shopper, products }) => {
  products.add(SPINACH, { product_name: '', brands: 'Green Acre' });
  await button(page, 'New claim').click();
  await field(page, 'Purchase date').fill(shopper.today(-15));
  await expect(field(page, 'Purchase date')).toHaveAccessibleDescription(/older than 14 days/);
  await field(page, 'Receipt total').fill('1,234');
  await button(page, 'Next').click();
  await expect(shown(page, 'Add a photo of the receipt.')).toBeVisible();
  await expect(field(page, 'Store')).toHaveAccessibleDescription("Enter the store's name.");
  await expect(field(page, 'Receipt total')).toHaveAccessibleDescription(/thousands or cents/);
  await expect(field(page, 'Receipt total')).toHaveValue('1,234');
  await expectAccessible(page);
  await enterReceipt(page, { total: '10' });

  await field(page, 'Barcode number').fill('036000291453');
  await field(page, 'Price paid').fill('10.01');
  await expect(field(page, 'Barcode number')).toHaveAccessibleDescription(/not a valid barcode/);
  await field(page, 'Barcode number').fill('0 50000 46391 6');
  await expect(field(page, 'Product name')).toHaveAccessibleDescription(/no name yet/);
  await expect(field(page, 'Price paid')).toHaveAccessibleDescription(/more than the receipt total of \$10\.00/);
});

test.describe('with the camera denied', () => {
  test.use({ cameraMode: 'denied' });

  test('each step explains, and three library photos and a typed code make a claim', async ({ page, shopper }) => {
    const explanation = shown(page, 'Camera access is off');
    await button(page, 'New claim').click();
    await expect(explanation).toBeVisible();
    await expectAccessible(page);
    await enterReceipt(page);

    await expect(explanation).toBeVisible();
    await chooseFromLibrary(page, labelPicture('SPINACH'));
    await field(page, 'Barcode number').pressSequentially('0 50000-46391 6');
    await expect(shown(page, 'We could not find this product')).toBeVisible();
    await field(page, 'Product name').fill('Baby spinach');
    await field(page, 'Price paid').fill('.99');
    await button(page, 'Next').click();

    await expect(explanation).toBeVisible();
    await enterBestBy(page, shopper.today());
    await button(page, 'Submit').click();
    await expectPending(page, '$0.20');
  });
});

test('a refused field at the foot of the screen scrolls into view with its message', async ({
  page,
  server,
  shopper,
}) => {
  server.bedrock.answerWith({ input: readingOf(shopper.today()) });
  await button(page, 'New claim').click();
  await enterReceipt(page);
  await enterItem(page, { price: '4,505' });
  await expect(shown(page, 'That comma could mark')).toBeInViewport({ ratio: 1 });
});

test('a late answer stays out of the empty field that the shopper is in, until they leave it', async ({
  page,
  server,
  shopper,
}) => {
  const held = heldAnswer();
  server.bedrock.answerWith({ input: readingOf(shopper.today()), after: held.after });
  await button(page, 'New claim').click();
  await chooseFromLibrary(page, barcodePicture(YOGURT));
  await field(page, 'Receipt total').focus();
  held.release();
  await expect(field(page, 'Store')).toHaveValue('Corner Market');
  await expect(field(page, 'Receipt total')).toHaveValue('');
  await field(page, 'Store').focus();
  await expect(field(page, 'Receipt total')).toHaveValue('10.48');
});

test('a name field that was only visited adds no item to the claim', async ({ page, shopper }) => {
  await fillClaim(page, shopper.today(2));
  await button(page, 'Add another item').click();
  await field(page, 'Product name').focus();
  await button(page, 'Back').click();
  await expect(button(page, 'Submit')).toBeEnabled();
});
