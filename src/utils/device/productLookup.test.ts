import axios from 'axios';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { startProductStandIn } from '../testing/productStandIn';

const GTIN = '00050000463916';
const IMAGE = 'https://images.openfoodfacts.org/images/products/005/000/046/3916/front_en.3.400.jpg';

let standIn: Awaited<ReturnType<typeof startProductStandIn>>;
let lookUpProduct: typeof import('./productLookup').lookUpProduct;

beforeAll(async () => {
  standIn = await startProductStandIn();
  vi.stubEnv('EXPO_PUBLIC_PRODUCT_API_URL', `http://127.0.0.1:${standIn.port}/`);
  axios.defaults.proxy = false;
  ({ lookUpProduct } = await import('./productLookup'));
});
afterEach(() => {
  standIn.requests.length = 0;
  vi.useRealTimers();
});
afterAll(() => standIn.close());

it('asks for three fields under its own name, and gives the name, first brand and image', async () => {
  standIn.add(GTIN, { product_name: ' Coffee\ncreamer ', brands: ' , Coffee mate,Nestlé', image_front_url: IMAGE });
  expect(await lookUpProduct(GTIN)).toEqual({ name: 'Coffee creamer', brand: 'Coffee mate', imageUrl: IMAGE });

  const [{ url, headers }] = standIn.requests;
  expect(url.pathname + url.search).toBe(
    '/api/v2/product/050000463916.json?fields=product_name,brands,image_front_url',
  );
  expect(headers['user-agent']).toMatch(/^FoodWasteRewards\/[\d.]+ \(\S+\)$/);
});

it.each([[{}], [{ product_name: ' ', brands: '' }], [{ product_name: null, brands: 7 }]])(
  'gives no name and no brand for %j',
  async (product) => {
    standIn.add(GTIN, product);
    expect(await lookUpProduct(GTIN)).toEqual({ name: null, brand: null, imageUrl: null });
  },
);

it('cuts a name to what a claim accepts', async () => {
  standIn.add(GTIN, { product_name: 'x'.repeat(500) });
  expect((await lookUpProduct(GTIN)).name).toHaveLength(200);
});

it.each(['https://example.com/front.jpg', IMAGE.replace('https', 'http')])('drops the image at %s', async (url) => {
  standIn.add(GTIN, { product_name: 'Creamer', image_front_url: url });
  expect(await lookUpProduct(GTIN)).toEqual({ name: 'Creamer', brand: null, imageUrl: null });
});

it.each([
  ['404', 'unknown', { status: 404, body: { status: 0, status_verbose: 'product not found' } }],
  ['status 0', 'unknown', { body: { status: 0, product: { product_name: 'Stale' } } }],
  ['503', 'unavailable', { status: 503, body: { status: 0 } }],
  ["a proxy's 404", 'unavailable', { status: 404, body: '<html>Not found</html>' }],
  ['429 as HTML', 'unavailable', { status: 429, body: '<html>Too many requests</html>' }],
  ["a store's Wi-Fi sign-in page", 'unavailable', { body: '<html>Accept the terms</html>' }],
])('takes %s for %s', async (_name, outcome, reply) => {
  standIn.replyTo(GTIN, reply);
  expect(await lookUpProduct(GTIN)).toBe(outcome);
  expect(standIn.requests).toHaveLength(1);
});

it('gives up after 5 seconds without a reply', async () => {
  standIn.add(GTIN, { product_name: 'Too late' }, new Promise(() => {}));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const settled = vi.fn();
  const lookUp = lookUpProduct(GTIN).finally(settled);
  while (standIn.requests.length === 0) await new Promise(setImmediate);

  await vi.advanceTimersByTimeAsync(4_999);
  expect(settled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(await lookUp).toBe('unavailable');
});
