import { expect, test } from './support/fixtures';
import { BUDGETS, claimBytes, drawnPhonePhotos, firstScreenBytes } from './support/measurements';

for (const encoding of ['br', 'gzip']) {
  test(`the first screen needs under 650 KB of JavaScript, with ${encoding}`, async ({ page, server }) => {
    expect(await firstScreenBytes(page, server, encoding)).toBeLessThan(BUDGETS.firstScreenBytes);
  });
}

test('a one-item claim from 12 megapixel photos sends under 1.5 MB', async ({ page, shopper }) => {
  const photos = await drawnPhonePhotos();
  expect(Buffer.concat(photos).length).toBeGreaterThan(6_000_000);
  expect(await claimBytes(page, shopper, photos)).toBeLessThan(BUDGETS.claimBytes);
});
