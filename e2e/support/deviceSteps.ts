import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage } from 'node:http';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { UploadedPhoto } from '../../src/utils/domain/schemas/photos';
import { chooseFromLibrary, type LibraryFile, takePhoto } from './photoSteps';
import { button, field } from './screenParts';

const SERVER_REQUESTS = 'http.server.request.start';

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

/** From Home, submits a one-item claim from three library photos, and gives the bytes of all its requests' bodies. */
export async function submitClaimFrom(page: Page, [receipt, barcode, date]: Buffer[]): Promise<number> {
  // Playwright does not see the size of an upload, and the server runs in this process.
  let bytesSent = 0;
  const count = (message: unknown): void => {
    bytesSent += Number((message as { request: IncomingMessage }).request.headers['content-length'] ?? 0);
  };
  subscribe(SERVER_REQUESTS, count);
  const today = page.getByRole('radio', { name: /^Today/ });

  await uploadAsReceipt(page, receipt);
  await field(page, 'Store').fill('Corner Market');
  await today.click();
  await field(page, 'Receipt total').fill('10.48');
  await button(page, 'Next').click();
  await chooseFromLibrary(page, barcode);
  await field(page, 'Barcode number').fill('050000463916');
  await field(page, 'Product name').fill('Greek yogurt');
  await field(page, 'Price paid').fill('4');
  await button(page, 'Next').click();
  await chooseFromLibrary(page, date);
  await today.click();
  await button(page, 'Next').click();
  const [claim] = await Promise.all([page.waitForResponse('/claims'), button(page, 'Submit').click()]);
  expect(claim.status()).toBe(200);
  unsubscribe(SERVER_REQUESTS, count);
  expect(bytesSent, 'three photos were counted').toBeGreaterThan(100_000);
  return bytesSent;
}

/** A picture as a phone would give it: 12 megapixels, with the sensor's grain, in a JPEG of several megabytes. */
export async function asPhonePhoto(picture: Buffer | Promise<Buffer>): Promise<Buffer> {
  const size = { width: 3024, height: 4032 };
  const grain = { type: 'gaussian', mean: 128, sigma: 8 } as const;
  return sharp(await picture)
    .resize(size)
    .composite([{ input: { create: { ...size, channels: 3, background: 'grey', noise: grain } }, blend: 'hard-light' }])
    .jpeg({ quality: 92 })
    .toBuffer();
}
