import { asPhonePhoto, submitClaimFrom } from './support/deviceSteps';
import { expect, test } from './support/fixtures';
import { barcodePicture, labelPicture, receiptPicture } from './support/pictures';
import { button } from './support/screenParts';

for (const encoding of ['br', 'gzip']) {
  test(`the first screen needs under 650 KB of JavaScript, with ${encoding}`, async ({ page, server }) => {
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
    console.log(`JavaScript before the first screen: ${Math.round(bytes / 1000)} KB with ${encoding}`);
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThan(650_000);
  });
}

test('a one-item claim from 12 megapixel photos sends under 1.5 MB', async ({ page, shopper: _signedIn }) => {
  const photos = await Promise.all(
    [receiptPicture(), barcodePicture('050000463916'), labelPicture()].map(asPhonePhoto),
  );
  expect(Buffer.concat(photos).length).toBeGreaterThan(6_000_000);

  expect(await submitClaimFrom(page, photos)).toBeLessThan(1_500_000);
});
