import type { Page } from '@playwright/test';
import { drawLabel } from '../../server/commands/drawn/labelPicture';
import { drawReceipt, type PrintedLine } from '../../server/commands/drawn/receiptPicture';
import { anotherPhoto } from '../../server/features/reading/testing/anotherPhoto';
import type { Claim } from '../../src/utils/domain/schemas/submissions';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  bestByRow,
  enterBestBy,
  enterItem,
  expectPending,
  holdRequest,
  SPINACH,
  submissionsOf,
  YOGURT,
  YOGURT_PRODUCT,
} from '../support/steps/claimSteps';
import { chooseFromLibrary } from '../support/steps/photoSteps';
import { button, field, shown } from '../support/steps/screenParts';
import { openApp } from '../support/steps/signIn';

const STORE = /^Corner Market$/i;

async function startWith(page: Page, receipt: Buffer | Promise<Buffer>): Promise<void> {
  await button(page, 'New claim').click();
  await chooseFromLibrary(page, receipt);
}

async function retake(page: Page, picture: Buffer | Promise<Buffer>): Promise<void> {
  await button(page, 'Retake').click();
  await chooseFromLibrary(page, picture);
}

test('a library picture of one label gives the barcode and the date, and its line gives the name and the price', async ({
  page,
  shopper,
}) => {
  await startWith(
    page,
    drawReceipt({
      date: shopper.today(),
      lines: [
        { name: 'BREAD', priceCents: 299 },
        { name: 'BABY SPINACH', code: SPINACH, priceCents: 349 },
      ],
    }),
  );
  await expect(field(page, 'Receipt total')).toHaveValue('6.48');
  await button(page, 'Next').click();

  await chooseFromLibrary(page, drawLabel({ barcode: SPINACH, rows: [bestByRow(shopper.today(1))] }));
  await expect(field(page, 'Barcode number')).toHaveValue(SPINACH);
  await expect(field(page, 'Product name')).toHaveValue('BABY SPINACH');
  await expect(field(page, 'Product name')).toHaveAccessibleDescription(/From your receipt/);
  await expectAccessible(page);
  await button(page, 'Next').click();

  await expect(button(page, 'Use the barcode photo')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Use the barcode photo').click();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.70');
  const [{ id }] = await submissionsOf(shopper);
  const { items } = await shopper.ok<Claim>('GET', `/claims/${id}`);
  expect(items).toMatchObject([{ bestByDate: shopper.today(1), datePhotoKey: items[0].upcPhotoKey }]);
});

test('a photo with nothing to read says so at each step, and a retake is read', async ({ page, shopper }) => {
  await startWith(page, drawLabel({}));
  await expect(shown(page, 'Nothing could be read')).toBeVisible();
  await expectAccessible(page);
  await retake(page, drawReceipt({ date: shopper.today() }));
  await expect(field(page, 'Store')).toHaveValue(STORE);
  await button(page, 'Next').click();

  await chooseFromLibrary(page, drawLabel({}));
  await expect(shown(page, 'No barcode found')).toBeVisible();
  await button(page, 'Retake').click();
  await enterItem(page);
  await chooseFromLibrary(page, drawLabel({}));
  await expect(shown(page, 'No date found')).toBeVisible();
});

test('a reader that could not run is not blamed on the photo, and can be asked again', async ({ page, shopper }) => {
  const empty = {
    storeName: null,
    purchaseDate: null,
    totalCents: null,
    lines: [],
    alreadyClaimed: false,
    ownClaimId: null,
  };
  await page.route('/receipts/read', (route) => route.fulfill({ json: { ...empty, unavailable: true } }), { times: 2 });
  await startWith(page, drawReceipt({ date: shopper.today() }));
  await expect(shown(page, 'We could not read it just now')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(field(page, 'Store')).toHaveValue(STORE);
});

test('no step waits for a reading, and Submit shows what it found', async ({ page, shopper, products }) => {
  products.add(YOGURT, YOGURT_PRODUCT);
  const reading = await holdRequest(page, '/receipts/read');
  await startWith(page, drawReceipt({ date: shopper.today() }));
  await button(page, 'Next').click();
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();
  await chooseFromLibrary(page, drawLabel({ barcode: YOGURT }));
  await button(page, 'Next').click();
  await enterBestBy(page, shopper.today(2));
  await expect(shown(page, 'Still reading')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectAccessible(page);

  await reading.release();
  await expect(button(page, /Corner Market.*\$10\.48/i)).toBeVisible();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
});

test('what Next only passed over follows a retaken photo, and what was typed stays', async ({ page, shopper }) => {
  const lines = (yogurtCents: number): PrintedLine[] => [
    { name: 'GREEK YOGURT', code: YOGURT, priceCents: yogurtCents },
    { name: 'BABY SPINACH', code: SPINACH, priceCents: 349 },
  ];
  async function goOnAndBack(step: number): Promise<void> {
    await button(page, 'Next').click();
    await expect(shown(page, `Step ${step + 1} of 3`)).toBeVisible();
    await button(page, 'Back').click();
  }
  await startWith(page, drawReceipt({ date: shopper.today(), lines: lines(400) }));
  await expect(field(page, 'Store')).toHaveValue(STORE);
  await field(page, 'Receipt total').fill('9.99');
  await goOnAndBack(1);
  await retake(page, drawReceipt({ date: shopper.today(-1), store: 'HILLSIDE FOODS', lines: lines(500) }));
  await expect(field(page, 'Store')).toHaveValue(/^Hillside Foods$/i);
  await expect(field(page, 'Purchase date')).toHaveValue(shopper.today(-1));
  await expect(field(page, 'Receipt total')).toHaveValue('9.99');
  await button(page, 'Use what was read').click();
  await button(page, 'Next').click();

  await chooseFromLibrary(page, drawLabel({ barcode: SPINACH }));
  await expect(field(page, 'Price paid')).toHaveValue('3.49');
  await goOnAndBack(2);
  await retake(page, drawLabel({ barcode: YOGURT }));
  await expect(field(page, 'Price paid')).toHaveValue('5.00');
  await button(page, 'Next').click();

  await chooseFromLibrary(page, drawLabel({ rows: [bestByRow(shopper.today())] }));
  await expect(field(page, 'Best-by date')).toHaveValue(shopper.today());
  await button(page, 'Next').click();
  await button(page, /Best by/).click();
  const rows = [bestByRow(shopper.today(1), 'SELL BY'), bestByRow(shopper.today(4), 'USE OR FREEZE BY')];
  await retake(page, drawLabel({ rows }));
  await expect(shown(page, 'Eligible: 2 days before best-by')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expectPending(page, '$1.00');
  const [{ id }] = await submissionsOf(shopper);
  expect(await shopper.ok<Claim>('GET', `/claims/${id}`)).toMatchObject({
    receipt: { purchaseDate: shopper.today(-1), totalCents: 849 },
    items: [{ upc: `00${YOGURT}`, bestByDate: shopper.today(1) }],
  });
});

test("a receipt already claimed is said at step 1, and is free again once the shopper's own claim is deleted", async ({
  page,
  shopper,
}) => {
  const paper = await drawReceipt({ date: shopper.today() });
  const photoKey = await shopper.upload(paper);
  await shopper.ok('POST', '/receipts/read', { photoKey });
  const claim = await shopper.claim({ receipt: { photoKey, totalCents: 1048 } });

  await startWith(page, anotherPhoto(paper));
  const notice = shown(page, 'This receipt has already been claimed.');
  await expect(notice).toBeVisible();
  await button(page, 'Next').click();
  await expect(shown(page, 'Check the photo.')).toBeVisible();
  await expectAccessible(page);

  await shopper.ok('DELETE', `/claims/${claim.id}`);
  await page.reload();
  await expect(shown(page, 'Receipt read')).toBeVisible();
  await button(page, 'Next').click();
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();
});

test('offline, a recent store is one tap away', async ({ page, context, shopper }) => {
  await shopper.claim({ receipt: { storeName: "Trader Joe's" } });
  await shopper.shelfie({ storeName: 'Hillside Foods' });
  await shopper.shelfie({ storeName: 'TRADER JOES' });
  await openApp(page);
  await expect(button(page, /^Whole milk/)).toBeVisible();
  await context.setOffline(true);

  await startWith(page, drawReceipt({ date: shopper.today() }));
  await expect(shown(page, 'Offline. Enter the details yourself.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Recent stores' }).getByRole('button')).toHaveText([
    /TRADER JOES/,
    /Hillside Foods/,
  ]);
  await button(page, 'Hillside Foods').click();
  await expect(field(page, 'Store')).toHaveValue('Hillside Foods');
  await expectAccessible(page);
});

test("a Shelfie's label fills in its barcode and date", async ({ page, shopper }) => {
  await button(page, 'New Shelfie').click();
  await chooseFromLibrary(page.getByRole('group', { name: 'Shelf photo' }), drawLabel({}));
  const label = drawLabel({ barcode: YOGURT, rows: [bestByRow(shopper.today(1))] });
  await chooseFromLibrary(page.getByRole('group', { name: 'Barcode photo' }), label);
  await expect(field(page, 'Barcode number')).toHaveValue(YOGURT);
  await expect(field(page, 'Best-by date')).toHaveValue(shopper.today(1));
});
