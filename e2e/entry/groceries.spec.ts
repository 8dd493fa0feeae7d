import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { drawLabel } from '../../server/commands/drawn/labelPicture';
import { drawReceipt } from '../../server/commands/drawn/receiptPicture';
import { pdfFile } from '../../server/features/photos/testing/pdfFile';
import type { Account } from '../../server/testing/account';
import type { CalendarDate } from '../../src/utils/domain/calendarDate';
import type { Claim } from '../../src/utils/domain/schemas/submissions';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { labelPicture } from '../support/pictures';
import {
  enterBestBy,
  enterItem,
  enterReceipt,
  expectPending,
  submissionsOf,
  YOGURT,
} from '../support/steps/claimSteps';
import { chooseFromLibrary, offerPdf, takePhoto } from '../support/steps/photoSteps';
import { button, expectErrorBeside, field, shown } from '../support/steps/screenParts';
import { tapTwice } from '../support/steps/tapTwice';

const coded = (date: CalendarDate): string => date.slice(2).replaceAll('-', '');

async function submitted(page: Page, shopper: Account, reward: string): Promise<Claim> {
  await button(page, 'Submit').click();
  await expectPending(page, reward);
  const [{ id }] = await submissionsOf(shopper);
  return shopper.ok<Claim>('GET', `/claims/${id}`);
}

async function nameAndPrice(page: Page, name: string, price: string): Promise<void> {
  await field(page, 'Product name').fill(name);
  await field(page, 'Price paid').fill(price);
  await button(page, 'Next').click();
}

test('a fresh-food code is scanned, read from a still or typed, and its date fills the date', async ({
  page,
  context,
  camera,
  shopper,
}) => {
  const dates = [1, 2, 3].map((days) => shopper.today(days));
  async function takeCodedDate(date: CalendarDate): Promise<void> {
    await expect(field(page, 'Best-by date')).toHaveValue(date);
    await button(page, 'Use the barcode photo').click();
    await button(page, 'Next').click();
  }
  await context.setOffline(true);
  await camera.show(drawLabel({ barcode: 'https://example.com/recipes' }));
  await button(page, 'New claim').click();
  await enterReceipt(page);
  await expect(shown(page, 'No barcode found yet')).toBeVisible();
  await expectAccessible(page);

  for (const [index, [format, barcode, digits]] of (
    [
      ['DataBarStkOmni', '0061414100012', '614141000128'],
      ['QRCode', `https://id.example.com/01/00${YOGURT}`, YOGURT],
      ['DataBarExp', '(01)90614141000411(3202)000150', '90614141000411'],
      ['Code128', '(01)00050000463916(10)L42', '050000463916'],
      ['DataMatrix', `(01)00614141000128(10)L42(15)${coded(dates[0])}`, '614141000128'],
    ] as const
  ).entries()) {
    await camera.show(drawLabel({ barcode, format }));
    if (index > 0) await button(page, 'Retake').click();
    await expect(field(page, 'Barcode number')).toHaveValue(digits);
  }
  await camera.show(labelPicture());
  await nameAndPrice(page, 'Brie', '5');
  await expectAccessible(page);
  await takeCodedDate(dates[0]);

  await button(page, 'Add another item').click();
  await takePhoto(page);
  await field(page, 'Barcode number').fill(`(01) 90614141000412 (15) ${coded(dates[1])}`);
  await field(page, 'Product name').focus();
  await expectErrorBeside(page, 'Barcode number', /Check the 14 digits/);
  await field(page, 'Barcode number').fill(`(01) 90614141000411 (3202) 000150 (15) ${coded(dates[1])}`);
  await nameAndPrice(page, 'Ground beef', '5');
  await takeCodedDate(dates[1]);

  await context.setOffline(false);
  await button(page, 'Add another item').click();
  await chooseFromLibrary(page, drawLabel({ barcode: `(01)00${YOGURT}(17)${coded(dates[2])}`, format: 'DataBarExp' }));
  await expect(field(page, 'Barcode number')).toHaveValue(YOGURT);
  await nameAndPrice(page, 'Yogurt', '5');
  await takeCodedDate(dates[2]);

  expect((await submitted(page, shopper, '$3.00')).items).toMatchObject([
    { upc: '00614141000128', bestByDate: dates[0] },
    { upc: '90614141000411', bestByDate: dates[1] },
    { upc: `00${YOGURT}`, bestByDate: dates[2] },
  ]);
});

test("a loaf, loose produce, a markdown sticker and a store's meat label are all claimed", async ({
  page,
  camera,
  products,
  shopper,
}) => {
  async function finishItem(name: string): Promise<void> {
    await expectAccessible(page);
    await camera.show(labelPicture());
    await nameAndPrice(page, name, '2');
    await enterBestBy(page, shopper.today(1));
  }
  await button(page, 'New claim').click();
  await enterReceipt(page);
  await expect(button(page, 'No barcode?')).toBeInViewport();
  await button(page, 'No barcode?').click();
  await button(page, 'Use a barcode').click();
  await button(page, 'No barcode?').click();
  await button(page, 'Next').click();
  await expect(shown(page, 'Add a photo of the label.')).toBeVisible();
  await takePhoto(page.getByRole('group', { name: 'Label photo' }));
  await finishItem('Sourdough loaf');

  await button(page, 'Add another item').click();
  await takePhoto(page);
  await expect(shown(page, 'No barcode found.')).toBeVisible();
  await field(page, 'Barcode number').pressSequentially('413300000009');
  await field(page, 'Product name').fill('sourdough LOAF');
  await expectErrorBeside(page, 'Barcode number', /not a valid barcode/);
  await expectAccessible(page);
  await field(page, 'Barcode number').fill('4133');
  await expect(shown(page, 'That is a produce code')).toBeVisible();
  await expectErrorBeside(page, 'Product name', /already in the claim/);
  await finishItem('Gala apples');

  await camera.show(drawLabel({ barcode: '9710036000291452001994', format: 'Code128' }));
  await button(page, 'Add another item').click();
  await expect(shown(page, "That is a store's markdown code")).toBeVisible();
  await finishItem('Greek yogurt');

  await camera.showBarcode('201234504993');
  await button(page, 'Add another item').click();
  await expect(field(page, 'Product name')).toHaveAccessibleDescription(/store's own code. Type the name/);
  await finishItem('Pork chops');

  await expectAccessible(page);
  const { items } = await submitted(page, shopper, '$1.60');
  expect(items.map(({ upc }) => upc)).toEqual([null, null, null, '00201234504993']);
  expect(products.requests).toEqual([]);

  await page.goto('/');
  await button(page, 'New Shelfie').click();
  await field(page, 'Barcode number').fill('94133');
  await expect(shown(page, "A Shelfie needs the product's own barcode")).toBeVisible();
  await button(page, 'Submit').click();
  await expectErrorBeside(page, 'Barcode number', /produce code/);
});

test("units are counted by hand, from the receipt or by scanning again, up to the program's limit", async ({
  page,
  server,
  camera,
  shopper,
}) => {
  await server.setProgram({ maxUnitsPerItem: 4 });
  await page.reload();
  await button(page, 'New claim').click();
  const lines = [
    { name: 'GREEK YOGURT', code: YOGURT, priceCents: 129, quantity: 3 },
    { name: 'WHEAT BREAD', priceCents: 299 },
  ];
  await chooseFromLibrary(page, drawReceipt({ date: shopper.today(), lines }));
  await expect(field(page, 'Receipt total')).toHaveValue('6.86');
  await camera.showBarcode(YOGURT);
  await button(page, 'Next').click();

  const quantity = page.getByRole('group', { name: 'Quantity' });
  await expect(field(page, 'Price paid')).toHaveValue('1.29');
  await expect(quantity.getByText('1')).toBeVisible();
  await button(page, 'Use a quantity of 3').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await button(page, 'Use a quantity of 3').click();
  await expect(shown(page, '$0.78')).toBeVisible();
  await button(page, 'One fewer').click();
  await button(page, 'Next').click();
  await enterBestBy(page, shopper.today(1));

  await button(page, 'Add another item').click();
  await expect(shown(page, 'One more added: 3 units of GREEK')).toBeVisible();
  await expectAccessible(page);

  await camera.show(labelPicture());
  await button(page, 'Add another item').click();
  await field(page, 'Barcode number').fill(`(01)00${YOGURT}(15)${coded(shopper.today(2))}`);
  await expectErrorBeside(page, 'Barcode number', /with another date/);
  await field(page, 'Barcode number').fill(YOGURT);
  await tapTwice(button(page, 'Count it as one more unit'));
  await expect(shown(page, 'One more added: 4 units')).toBeVisible();

  await camera.showBarcode(YOGURT);
  await button(page, 'Add another item').click();
  await expectErrorBeside(page, 'Barcode number', /with 4 units, and no more can earn/);
  await expectAccessible(page);
  await tapTwice(button(page, 'Leave this one out'));
  expect((await submitted(page, shopper, '$1.04')).items).toMatchObject([{ quantity: 4, priceCents: 129 }]);
});

test('a long receipt is taken in sections, which can be retaken and removed', async ({ page, shopper }) => {
  const section = (place: number) => page.getByRole('group', { name: `Receipt photo ${place}` });
  async function addSection(place: number, picture: Buffer | Promise<Buffer>): Promise<void> {
    await button(page, /Add the next part/).click();
    await expect(button(page, 'Take photo')).toBeInViewport();
    await chooseFromLibrary(section(place), picture);
  }
  const foods = ['MILK', 'BREAD', 'APPLES', 'CHEESE', 'YOGURT', 'BUTTER'];
  const lines = ['FARM', 'FRESH', 'ORGANIC', 'VALUE'].flatMap((brand, row) =>
    foods.map((food, column) => ({ name: `${brand} ${food}`, priceCents: 150 + row * 60 + column * 10 })),
  );
  const paper = await drawReceipt({ date: shopper.today(), lines });
  const { width, height } = await sharp(paper).metadata();
  const [top, bottom] = [0, 0.4].map((start) =>
    sharp(paper)
      .extract({ left: 0, top: Math.floor(height * start), width, height: Math.floor(height * 0.6) })
      .toBuffer(),
  );

  await button(page, 'New claim').click();
  await expectAccessible(page);
  await chooseFromLibrary(page, top);
  await button(page, /Add the next part/).click();
  await expect(shown(page, 'overlap the last part')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel Receipt photo 2').click();
  for (const place of [2, 3, 4, 5]) await addSection(place, labelPicture());
  await expect(shown(page, 'at most 5 photos')).toBeVisible();
  await expectAccessible(page);

  await tapTwice(button(page, 'Remove Receipt photo 2'));
  await button(page, 'Remove Receipt photo 4').click();
  await button(page, 'Remove Receipt photo 3').click();
  await button(section(2), 'Retake').click();
  await chooseFromLibrary(section(2), bottom);
  await expect(field(page, 'Receipt total')).toHaveValue('63.60');
  await expect(field(page, 'Store')).toHaveValue(/Corner Market/i);
  await expectAccessible(page);
  await button(page, 'Next').click();

  await expect(button(page, 'Show all 24 lines')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Quantity' })).toHaveCount(0);
  await enterItem(page, { price: '1.50' });
  await enterBestBy(page, shopper.today(1));
  expect((await submitted(page, shopper, '$0.30')).receipt.morePhotoKeys).toHaveLength(1);
});

test('a PDF receipt is kept offline and read once sent, and a bad one is refused by name', async ({
  page,
  context,
  shopper,
}) => {
  const [year, month, day] = shopper.today().split('-');
  const receipt = {
    lines: ['CORNER MARKET', `${month}/${day}/${year} 09:10`, 'GREEK YOGURT     4.00', 'WHEAT BREAD      2.99'],
  };
  const pdf = pdfFile([receipt, { lines: ['TOTAL            6.99'] }]);

  await button(page, 'New claim').click();
  await offerPdf(page, pdf.subarray(0, 500));
  await expect(shown(page, 'That PDF is damaged or incomplete')).toBeVisible();
  await offerPdf(page, pdfFile([receipt], { isLocked: true }));
  await expect(shown(page, 'That PDF is locked')).toBeVisible();
  await button(page, 'Next').click();
  await expect(shown(page, /^Check the photo/)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await button(page, 'Replace').click();
  await expectAccessible(page);
  await offerPdf(page, pdf);
  await expect(shown(page, 'PDF added')).toBeVisible();
  await expect(page.getByRole('img', { name: /This PDF will show once it is sent/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save and close').click();
  await expect(button(page, /Draft/)).toBeVisible();

  await page.close();
  await context.setOffline(false);
  const reopened = await context.newPage();
  await reopened.goto('/');
  await button(reopened, /Draft/).click();
  await expect(field(reopened, 'Receipt total')).toHaveValue('6.99');
  await expect(reopened.getByRole('img', { name: 'Receipt photo', exact: true })).toBeVisible();
  await expectAccessible(reopened);
  await field(reopened, 'Store').fill('Corner Market');
  await button(reopened, 'Next').click();
  await enterItem(reopened);
  await enterBestBy(reopened, shopper.today(1));
  expect((await submitted(reopened, shopper, '$0.80')).receipt.totalCents).toBe(699);
});
