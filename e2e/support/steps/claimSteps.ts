import { expect, type Page, type Route } from '@playwright/test';
import type { Account } from '../../../server/testing/account';
import type { CalendarDate } from '../../../src/utils/domain/calendarDate';
import type { Page as ListPage } from '../../../src/utils/domain/schemas/fields';
import type { SubmissionRow } from '../../../src/utils/domain/schemas/submissions';
import { barcodePicture, labelPicture, receiptPicture } from '../pictures';
import { chooseFromLibrary } from './photoSteps';
import { button, field, figure, shown } from './screenParts';

export const YOGURT = '036000291452';
export const SPINACH = '050000463916';

export const YOGURT_PRODUCT = {
  product_name: 'Greek yogurt',
  brands: 'Meadow Dairy, Meadow Foods',
  image_front_url: 'https://images.openfoodfacts.org/images/products/front_en.jpg',
};

/** What the receipt reader makes of `receiptPicture()`. */
export function readingOf(purchaseDate: CalendarDate): object {
  const lines = [
    { name: 'GREEK YOGURT', priceCents: 400 },
    { name: 'BABY SPINACH', priceCents: 349 },
    { name: 'WHEAT BREAD', priceCents: 299 },
  ];
  return { storeName: 'Corner Market', purchaseDate, totalCents: 1048, lines };
}

/** A best-by date as a pack prints it. */
export function bestByRow(date: CalendarDate, label = 'BEST BY'): string {
  const [year, month, day] = date.split('-');
  return `${label} ${month}/${day}/${year}`;
}

/** Keeps the next request to `url` from the server until `release` is called. */
export async function holdRequest(page: Page, url: string): Promise<{ release: () => Promise<void> }> {
  let hold = (_route: Route): void => {};
  const held = new Promise<Route>((resolve) => {
    hold = resolve;
  });
  await page.route(url, hold, { times: 1 });
  return { release: async () => (await held).continue() };
}

export async function submissionsOf(account: Account): Promise<SubmissionRow[]> {
  return (await account.ok<ListPage<SubmissionRow>>('GET', '/submissions')).items;
}

type ReceiptEntry = { picture?: Buffer; total?: string };
type ItemEntry = { barcode?: string; name?: string; price?: string; barcodePhoto?: Buffer };

/** These steps use the library and the keyboard, so they need no camera, reader or look-up. Each ends on Next. */
export async function enterReceipt(page: Page, { picture, total = '45.00' }: ReceiptEntry = {}): Promise<void> {
  await chooseFromLibrary(page, picture ?? receiptPicture());
  await field(page, 'Store').fill('Corner Market');
  await page.getByRole('radio', { name: /^Today/ }).click();
  await field(page, 'Receipt total').fill(total);
  await button(page, 'Next').click();
}

export async function enterItem(page: Page, entry: ItemEntry = {}): Promise<void> {
  const { barcode = YOGURT, name = 'Greek yogurt', price = '4' } = entry;
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();
  await chooseFromLibrary(page, entry.barcodePhoto ?? barcodePicture(barcode));
  await field(page, 'Barcode number').fill(barcode);
  await field(page, 'Product name').fill(name);
  await field(page, 'Price paid').fill(price);
  await button(page, 'Next').click();
}

export async function enterBestBy(page: Page, date: CalendarDate, photo?: Buffer): Promise<void> {
  await expect(shown(page, 'Step 3 of 3')).toBeVisible();
  await chooseFromLibrary(page, photo ?? labelPicture());
  await field(page, 'Best-by date').fill(date);
  await button(page, 'Next').click();
}

/** From Home to Review & submit. */
export async function fillClaim(page: Page, bestBy: CalendarDate, entry: ReceiptEntry & ItemEntry = {}): Promise<void> {
  await button(page, 'New claim').click();
  await enterReceipt(page, entry);
  await enterItem(page, entry);
  await enterBestBy(page, bestBy);
}

/** From Home to a Shelfie that is ready to submit, of an item whose best-by date is today. */
export async function fillShelfie(page: Page, storeName = 'Corner Market'): Promise<void> {
  await button(page, 'New Shelfie').click();
  await chooseFromLibrary(page.getByRole('group', { name: 'Shelf photo' }), labelPicture());
  await field(page, 'Barcode number').fill(YOGURT);
  await field(page, 'Product name').fill('Greek yogurt');
  await page.getByRole('radio', { name: /^Today/ }).click();
  await field(page, 'Store').fill(storeName);
  await field(page, 'Shelf price').fill('3.49');
}

/** Waits for a pending submission's detail. */
export async function expectPending(page: Page, amount: string): Promise<void> {
  await expect(figure(page, 'reward')).toContainText('Pending');
  await expect(figure(page, 'reward')).toContainText(amount);
}
