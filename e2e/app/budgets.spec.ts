import { expect, test } from '../support/fixtures';
import { BUDGETS, claimBytes, drawnPhonePhotos, firstScreenBytes } from '../support/measurements';

for (const [encoding, budget] of Object.entries({
  br: BUDGETS.firstScreenBrotliBytes,
  gzip: BUDGETS.firstScreenBytes,
})) {
  test(`the first screen needs under ${budget / 1000} KB of JavaScript, with ${encoding}`, async ({ page, server }) => {
    expect(await firstScreenBytes(page, server, encoding)).toBeLessThan(budget);
  });
}

test('a one-item claim from 12 megapixel photos sends under 1.5 MB', async ({ page, shopper }) => {
  const photos = await drawnPhonePhotos();
  expect(Buffer.concat(photos).length).toBeGreaterThan(6_000_000);
  expect(await claimBytes(page, shopper, photos)).toBeLessThan(BUDGETS.claimBytes);
});
