import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { barcodePicture, labelPicture, receiptPicture } from '../support/pictures';
import { button } from '../support/steps/screenParts';

async function openClaim(page) {
  await page.reload();
  await page.getByRole('button', { name: /Corner Market/ }).click();
  await expect(page.getByText('1 of 3')).toBeVisible();
}

/** A still photo stands in until the gestures have been downloaded, and is then replaced. */
async function openClaimWithGestures(page) {
  await openClaim(page);
  await expect(page.locator('[style*="touch-action: pan-y"]').first()).toBeAttached();
}

test.beforeEach(async ({ shopper }) => {
  const pictures = [receiptPicture(), barcodePicture('050000463916'), labelPicture()];
  const [photoKey, upcPhotoKey, datePhotoKey] = await Promise.all(
    pictures.map(async (picture) => shopper.upload(await picture)),
  );
  await shopper.claim({ receipt: { photoKey }, items: [{ upcPhotoKey, datePhotoKey }] });
});

test('photos change by swipe and by keyboard, and a swipe opens nothing', async ({ page }) => {
  await openClaimWithGestures(page);
  const { x, y } = await page.getByRole('img', { name: /^Receipt/ }).boundingBox();
  // The carousel turns only for a pointer that is still moving, so each event says when it happened.
  const browser = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const types = ['mouseMoved', 'mousePressed', ...Array(12).fill('mouseMoved'), 'mouseReleased'];
  for (const [step, type] of types.entries()) {
    const at = { x: x + 300 - step * 20, y: y + 150, timestamp: startSeconds + step * 0.016 };
    await browser.send('Input.dispatchMouseEvent', { type, ...at, button: step ? 'left' : 'none', clickCount: 1 });
  }
  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Next photo').press('Enter');
  await expect(page.getByText('3 of 3')).toBeVisible();
  await expect(page.getByRole('img', { name: /date/i })).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);
});

test('a press opens the photo, which zooms, moves by key and wheel, and closes with Escape', async ({ page }) => {
  await openClaimWithGestures(page);
  await page.getByRole('img', { name: /^Receipt/ }).click();
  await expect(button(page, 'Zoom in')).toBeVisible();
  const shownWidth = async () => Math.round((await page.getByRole('dialog').getByRole('img').boundingBox()).width);
  await expect.poll(shownWidth).toBe(390);
  await expectAccessible(page);

  await button(page, 'Zoom in').click();
  await expect.poll(shownWidth).toBe(780);
  const left = async () => Math.round((await page.getByRole('dialog').getByRole('img').boundingBox()).x);
  await expect.poll(left).toBe(-195);
  await page.keyboard.press('ArrowRight');
  await expect.poll(left).toBe(-275);
  await page.mouse.wheel(-1_000, 0);
  await expect.poll(left).toBe(0);
  await button(page, 'Zoom out').click();
  await expect.poll(shownWidth).toBe(390);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a photo that failed to load can be tried again', async ({ page }) => {
  await page.route('/photos/*', (route) => route.abort());
  await openClaimWithGestures(page);
  await expect(button(page, 'Try again to load Receipt')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Try again to load Receipt').click();
  await expect(page.getByRole('img', { name: 'Receipt', exact: true })).toHaveJSProperty('naturalWidth', 1200);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('photos still show and change when the code for gestures could not be downloaded', async ({ page }) => {
  await page.route('**/gestureParts*', (route) => route.abort());
  await openClaim(page);
  await button(page, 'Previous photo').click();
  await button(page, 'Enlarge photo').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: /date/i })).toBeVisible();
});
