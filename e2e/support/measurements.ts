import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage } from 'node:http';
import { expect, type Page } from '@playwright/test';
import { drawLabel } from '../../server/commands/drawn/labelPicture';
import { drawReceipt } from '../../server/commands/drawn/receiptPicture';
import type { Account } from '../../server/testing/account';
import type { TestServer } from '../../server/testing/testServer';
import type { ProductStandIn } from '../../src/utils/testing/productStandIn';
import type { FakeCamera } from './camera';
import { asPhonePhoto, barcodePicture, labelPicture, receiptPicture } from './pictures';
import {
  bestByRow,
  enterBestBy,
  enterItem,
  enterReceipt,
  expectPending,
  YOGURT,
  YOGURT_PRODUCT,
} from './steps/claimSteps';
import { takePhoto } from './steps/photoSteps';
import { button, field, shown } from './steps/screenParts';

export const BUDGETS = {
  firstScreenBytes: 650_000,
  firstScreenBrotliBytes: 450_000,
  claimBytes: 1_500_000,
  claimTaps: 7,
};

const SERVER_REQUESTS = 'http.server.request.start';

/** Opens the first screen, and gives the size of the JavaScript that it took. */
export async function firstScreenBytes(page: Page, server: TestServer, encoding: string): Promise<number> {
  // What the page's own markup does not name is never answered, so the first screen must do without it.
  const html = await (await fetch(server.url)).text();
  const scripts = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, src]) => server.url + src);
  await page.route(/\.(js|wasm)$/, (route) => scripts.includes(route.request().url()) && route.continue());
  await page.goto('/');
  await expect(button(page, 'Send code')).toBeVisible();

  let bytes = 0;
  for (const script of scripts) {
    const { headers } = await fetch(script, { method: 'HEAD', headers: { 'accept-encoding': encoding } });
    expect(headers.get('content-encoding')).toBe(encoding);
    bytes += Number(headers.get('content-length'));
  }
  expect(bytes).toBeGreaterThan(0);
  return bytes;
}

/** A receipt, a barcode and a date, at 12 megapixels each. */
export function drawnPhonePhotos(): Promise<Buffer[]> {
  return Promise.all([receiptPicture(), barcodePicture(YOGURT), labelPicture()].map(asPhonePhoto));
}

/** From Home, submits a one-item claim from three library photos, and gives the bytes of all its requests' bodies. */
export async function claimBytes(page: Page, shopper: Account, [receipt, barcode, date]: Buffer[]): Promise<number> {
  // Playwright does not see the size of an upload, and the server runs in this process.
  let bytes = 0;
  const count = (message: unknown): void => {
    bytes += Number((message as { request: IncomingMessage }).request.headers['content-length'] ?? 0);
  };
  subscribe(SERVER_REQUESTS, count);
  await button(page, 'New claim').click();
  await enterReceipt(page, { picture: receipt });
  await enterItem(page, { barcodePhoto: barcode });
  await enterBestBy(page, shopper.today(), date);
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
  unsubscribe(SERVER_REQUESTS, count);
  expect(bytes, 'three photos were counted').toBeGreaterThan(100_000);
  return bytes;
}

type ClaimScene = { page: Page; shopper: Account; products: ProductStandIn; camera: FakeCamera };

/** What to check at each stop on the way. */
type Stops = Partial<Record<'camera' | 'receipt' | 'barcode' | 'noDate' | 'date' | 'review', () => Promise<unknown>>>;

/** From Home, claims a $4.00 item with the camera, reader and look-up working and nothing typed. Gives the taps. */
export async function claimTaps(scene: ClaimScene, stops: Stops = {}): Promise<number> {
  const { page, shopper, products, camera } = scene;
  products.add(YOGURT, YOGURT_PRODUCT);
  const inputs: string[] = [];
  await page.exposeFunction('noteInput', (type: string) => inputs.push(type));
  await page.evaluate(
    `for (const type of ['pointerdown', 'input']) document.addEventListener(type, () => noteInput(type), true)`,
  );

  await camera.show(drawReceipt({ date: shopper.today() }));
  await button(page, 'New claim').click();
  await stops.camera?.();
  await takePhoto(page);
  await expect(field(page, 'Store')).toHaveValue(/^Corner Market$/i);
  await stops.receipt?.();
  await button(page, 'Next').click();

  await camera.showBarcode(YOGURT);
  await expect(shown(page, /^Meadow Dairy$/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /GREEK YOGURT/ })).toBeChecked();
  await stops.barcode?.();
  await camera.show(drawLabel({ rows: [bestByRow(shopper.today(2))] }));
  await button(page, 'Next').click();

  await stops.noDate?.();
  await takePhoto(page);
  await expect(field(page, 'Best-by date')).toHaveValue(shopper.today(2));
  await stops.date?.();
  await button(page, 'Next').click();

  await stops.review?.();
  await button(page, 'Submit').click();
  await expect(page.getByTestId('celebration')).toContainText('Claim submitted');
  await expectPending(page, '$0.80');
  expect(new Set(inputs)).toEqual(new Set(['pointerdown']));
  return inputs.length;
}
