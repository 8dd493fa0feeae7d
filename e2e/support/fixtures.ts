import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';
import { MINUTE_MS, SECOND_MS } from '../../server/platform/time';
import type { Account } from '../../server/testing/account';
import { startTestServer, type TestServer, type TestServerOptions } from '../../server/testing/testServer';
import { dateInZone } from '../../src/utils/domain/calendarDate';
import { trustedImageUrl } from '../../src/utils/domain/products/productImage';
import { type ProductStandIn, startProductStandIn } from '../../src/utils/testing/productStandIn';
import { findChromium, loopbackArgs } from './browsers/chromium';
import { type CameraMode, createFakeCamera, type FakeCamera } from './camera';
import { watchForProblems } from './pageProblems';
import { labelPicture } from './pictures';
import { openAs } from './steps/signIn';
import { PRODUCT_API_URL, PRODUCT_HOST } from './webBuild';

type Options = { cameraMode: CameraMode; serverOptions: TestServerOptions };

type Fixtures = {
  /** A journey picks "Today" and is judged by it later, so none starts just before midnight. */
  clearOfMidnight: undefined;
  /** A server with a database of its own. */
  newServer: () => Promise<TestServer>;
  server: TestServer;
  products: ProductStandIn;
  camera: FakeCamera;
  /** Must be empty when the test ends. */
  pageProblems: string[];
  /** A page with storage of its own, as on another phone or a reviewer's desk. */
  newDevice: (server?: TestServer) => Promise<Page>;
  /** shopper@example.com, signed in and on Home in `page`. */
  shopper: Account;
};

const MIDNIGHT_MARGIN_MS = 2 * MINUTE_MS;

function isDayEnding(timeZone: string): boolean {
  return dateInZone(new Date(), timeZone) !== dateInZone(new Date(Date.now() + MIDNIGHT_MARGIN_MS), timeZone);
}

/** Open Food Facts' photos are on fixed HTTPS hosts, so they are answered inside the browser. */
async function standInForProductPhotos(context: BrowserContext): Promise<void> {
  await context.route(/^https:\/\/[\w.]*openfoodfacts\./, async (route) =>
    route.fulfill({ contentType: 'image/jpeg', body: await labelPicture('PRODUCT') }),
  );
}

export const test = base.extend<Options & Fixtures>({
  cameraMode: ['working', { option: true }],
  serverOptions: [{}, { option: true }],

  clearOfMidnight: [
    async ({ timezoneId }, use) => {
      while (['UTC', timezoneId ?? 'UTC'].some(isDayEnding)) await sleep(SECOND_MS);
      await use(undefined);
    },
    { auto: true, timeout: 2 * MIDNIGHT_MARGIN_MS },
  ],

  newServer: async ({ serverOptions }, use) => {
    const servers: TestServer[] = [];
    await use(async () => {
      const server = await startTestServer({
        webDir: path.resolve(process.env.E2E_WEB_DIR ?? ''),
        ...serverOptions,
        environment: { EXPO_PUBLIC_PRODUCT_API_URL: PRODUCT_API_URL, ...serverOptions.environment },
      });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  server: async ({ newServer }, use) => use(await newServer()),

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  products: async ({}, use) => {
    const products = await startProductStandIn();
    await use(products);
    await products.close();
  },

  camera: async ({ cameraMode }, use) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'journey-camera-'));
    await use(await createFakeCamera(cameraMode, path.join(folder, 'camera.y4m')));
    await rm(folder, { recursive: true });
  },

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  pageProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems, 'errors, policy violations and requests beyond loopback').toEqual([]);
  },

  // The camera and the stand-in's port are Chromium's arguments, so each test starts a browser of its own.
  newDevice: async ({ playwright, server, products, camera, pageProblems }, use) => {
    const browser = await playwright.chromium.launch({
      executablePath: findChromium(),
      args: [
        ...camera.chromiumArgs,
        ...loopbackArgs('MAP localhost 127.0.0.1', `MAP ${PRODUCT_HOST} 127.0.0.1:${products.port}`),
      ],
    });
    await use(async ({ url: baseURL } = server) => {
      const context = await browser.newContext({ baseURL });
      await standInForProductPhotos(context);
      await watchForProblems(context, pageProblems, (url) => trustedImageUrl(url) !== null);
      return context.newPage();
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    await browser.close();
  },

  page: async ({ newDevice }, use) => use(await newDevice()),

  context: async ({ page }, use) => use(page.context()),

  shopper: async ({ page, server, timezoneId }, use) => {
    const shopper = await server.signIn('shopper@example.com', { timeZone: timezoneId });
    await openAs(page, server, shopper);
    await use(shopper);
  },
});

export { expect };
