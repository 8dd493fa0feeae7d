import sharp from 'sharp';
import { heicFile } from '../../server/features/photos/testing/heicFile';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { receiptPicture } from '../support/pictures';
import { openScanner, uploadAsReceipt } from '../support/steps/deviceSteps';
import { chooseFromLibrary, offerFile, takePhoto } from '../support/steps/photoSteps';
import { button, field } from '../support/steps/screenParts';

test.beforeEach(({ shopper: _signedIn }) => {});

test('the scanner reads each kind of barcode, and names a coupon', async ({ page, camera }) => {
  const capture = await openScanner(page);
  await camera.showBarcode('512345678900');
  await expect(capture.getByText('That barcode is a coupon')).toBeVisible();
  await expectAccessible(page);

  for (const [printed, shown] of [
    ['050000463916', '050000463916'],
    ['3017620422003', '3017620422003'],
    ['04963406', '049000006346'],
    ['96385074', '96385074'],
  ]) {
    await camera.showBarcode(printed);
    if (printed !== '050000463916') await button(capture, 'Retake').click();
    await expect(field(page, 'Barcode number')).toHaveValue(shown);
  }
});

test('the first scan and the first zoom work with no signal', async ({ page, camera }) => {
  await page.context().setOffline(true);
  const capture = await openScanner(page);
  await camera.showBarcode('050000463916');
  await expect(field(page, 'Barcode number')).toHaveValue('050000463916');

  await button(capture, 'Enlarge Barcode photo').click();
  await expect(button(page, 'Zoom in')).toBeVisible();
});

test('a scanner that could not be downloaded says so, and recovers', async ({ page, camera, pageProblems }) => {
  await page.route('**/*.wasm', (route) => route.abort());
  await page.reload();
  const capture = await openScanner(page);
  await expect(capture.getByText('Scanning is not working')).toBeVisible();

  await page.unrouteAll();
  await camera.showBarcode('050000463916');
  await expect(field(page, 'Barcode number')).toHaveValue('050000463916');
  // The scanner's library logs each failed download.
  expect(pageProblems.splice(0).filter((problem) => !/wasm|ArrayBuffer/.test(problem))).toEqual([]);
});

test('the camera is let go after a photo, and on leaving the screen', async ({ page }) => {
  async function expectCameraOffAfter(action) {
    await expect(button(page, 'Take photo')).toBeEnabled();
    const track = await page.locator('video').evaluateHandle((video) => video.srcObject.getVideoTracks()[0]);
    await action();
    await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
  }
  await button(page, 'New claim').click();
  await expectCameraOffAfter(() => takePhoto(page));
  await button(page, 'Retake').click();
  await expectCameraOffAfter(() => button(page, 'Back').click());
});

test('one library photo picked twice is sent as the same bytes', async ({ page }) => {
  const receipt = await sharp(await receiptPicture())
    .resize(3024, 4032)
    .toBuffer();
  const first = await uploadAsReceipt(page, receipt);
  await page.goto('/');
  const second = await uploadAsReceipt(page, receipt);
  expect(second.imageHash).toBe(first.imageHash);
});

test('a transparent, sideways or very long picture is stored as it looks', async ({ page, shopper }) => {
  const blank = (width, height) => sharp({ create: { width, height, channels: 4, background: '#0000' } });
  async function stored(picture) {
    await page.goto('/');
    const { photoKey } = await uploadAsReceipt(page, await picture.toBuffer());
    return sharp(await shopper.ok('GET', `/photos/${photoKey}`));
  }

  expect((await (await stored(blank(50, 50).png())).stats()).channels[0].min).toBeGreaterThan(250);
  const sideways = await stored(blank(300, 200).withMetadata({ orientation: 6 }).jpeg());
  expect(await sideways.metadata()).toMatchObject({ width: 200, height: 300 });
  const long = await stored(blank(1600, 10_000).jpeg());
  expect(await long.metadata()).toMatchObject({ width: 800, height: 5000 });
});

test('a file that is not a photo is refused, and the photo before it stays', async ({ page }) => {
  await button(page, 'New claim').click();
  await takePhoto(page);
  await button(page, 'Retake').click();
  await offerFile(page, { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('milk, eggs') });
  await expect(page.getByText('That file is not a photo we can read')).toBeVisible();

  await button(page, 'Cancel retake').click();
  await expect(page.getByRole('img', { name: 'Receipt photo', exact: true })).toBeVisible();
});

test('what the server would refuse, or half a picture, is refused when it is chosen', async ({ page }) => {
  const receipt = await receiptPicture();
  const strip = await sharp({ create: { width: 60, height: 6100, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  await button(page, 'New claim').click();
  for (const [buffer, message] of [
    [receipt.subarray(0, receipt.length >> 1), 'That photo is damaged or incomplete'],
    [heicFile([{ colour: 'red', side: 8000, isPrimary: true }]), 'at most 60 megapixels'],
    [strip, 'at most 100 times as long as it is wide'],
  ]) {
    await offerFile(page, buffer);
    await expect(page.getByText(message)).toBeVisible();
    await expect(button(page, 'Retake')).toBeHidden();
  }
  await chooseFromLibrary(
    page,
    heicFile([
      { colour: 'red', side: 10_000 },
      { colour: 'blue', isPrimary: true },
    ]),
  );
});

for (const [cameraMode, explanation] of [
  ['denied', 'Camera access is off'],
  ['absent', 'No camera available'],
]) {
  test.describe(`with the camera ${cameraMode}`, () => {
    test.use({ cameraMode });

    test('the app explains, and the library works', async ({ page }) => {
      await button(page, 'New claim').click();
      await expect(page.getByText(explanation)).toBeVisible();
      await expect(button(page, 'Take photo')).toBeHidden();
      await expectAccessible(page);

      await chooseFromLibrary(page, receiptPicture());
      await expect(page.getByText(explanation)).toBeHidden();
    });
  });
}

test('a date can be typed digit by digit, and one part of it corrected', async ({ page }) => {
  await button(page, 'New Shelfie').click();
  const date = page.getByLabel('Best-by date', { exact: true });
  await date.pressSequentially('03142031');
  await expect(date).toHaveValue('2031-03-14');

  await date.press('Backspace');
  await page.keyboard.type('2032');
  await expect(date).toHaveValue('2032-03-14');
});
