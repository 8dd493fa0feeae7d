import { expect, type Locator, type Page } from '@playwright/test';
import type { UploadedPhoto } from '../../../src/utils/domain/schemas/photos';
import { chooseFromLibrary, type LibraryFile, takePhoto } from './photoSteps';
import { button } from './screenParts';

/** From Home, the shortest way to a running scanner. Gives its capture. */
export async function openScanner(page: Page): Promise<Locator> {
  await button(page, 'New Shelfie').click();
  await takePhoto(page.getByRole('group', { name: 'Shelf photo' }));
  return page.getByRole('group', { name: 'Barcode photo' });
}

/** From Home, starts a claim with this receipt, which the app uploads at once to have it read. */
export async function uploadAsReceipt(page: Page, file: Buffer | LibraryFile | string): Promise<UploadedPhoto> {
  await button(page, 'New claim').click();
  const [upload] = await Promise.all([page.waitForResponse('/photos'), chooseFromLibrary(page, file)]);
  expect(upload.status()).toBe(200);
  return upload.json();
}

/** All that the app has written to the device. A write lands a moment after its change, so a reload waits for this. */
export function storedRecords(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const resultOf = <Value>(request: IDBRequest<Value>): Promise<Value> =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('food-waste-rewards-records'));
    return (await resultOf(database.transaction('texts').objectStore('texts').getAll())).join();
  });
}

/** Waits until a record on the device has these fields, side by side. */
export async function untilStored(page: Page, fields: object): Promise<void> {
  await expect.poll(() => storedRecords(page)).toContain(JSON.stringify(fields).slice(1, -1));
}
