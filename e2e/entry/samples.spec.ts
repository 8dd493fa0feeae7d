import { readFileSync } from 'node:fs';
import path from 'node:path';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { expect, test } from '../support/fixtures';
import { BUDGETS, claimBytes } from '../support/measurements';
import { asPhonePhoto } from '../support/pictures';
import { openScanner, uploadAsReceipt } from '../support/steps/deviceSteps';
import { chooseFromLibrary, offerFile } from '../support/steps/photoSteps';
import { button, field, shown } from '../support/steps/screenParts';

const { SAMPLES_DIR } = process.env;
// Enough for the scanner to try every framing three times. Frames are counted, since time depends on the machine.
const FRAMES_ALLOWED = 20;

const sample = (file) => readFileSync(path.join(SAMPLES_DIR, file));

function expectations(folder) {
  const [names, ...rows] = String(sample(`${folder}/expected.tsv`))
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
  expect(rows.length).toBeGreaterThan(0);
  return rows.map((row) => Object.fromEntries(names.map((name, column) => [name, row[column]])));
}

if (!SAMPLES_DIR && !process.env.TEST_WORKER_INDEX) console.log('SAMPLES_DIR is not set: skipping the real samples.');
test.skip(!SAMPLES_DIR, 'SAMPLES_DIR is not set');
test.beforeEach(({ shopper: _signedIn }) => {});

test('the scanner reads at least 12 of the 16 barcode photos, and misreads none', async ({ page, camera }) => {
  test.setTimeout(600_000);
  await page.evaluate(() => {
    const { drawImage } = CanvasRenderingContext2D.prototype;
    window.framesTaken = 0;
    CanvasRenderingContext2D.prototype.drawImage = function (source, ...place) {
      if (source instanceof HTMLVideoElement) window.framesTaken += 1;
      drawImage.call(this, source, ...place);
    };
  });
  const capture = await openScanner(page);
  const retake = button(capture, 'Retake');
  const photos = expectations('barcodes');
  const unread = [];
  for (const { file, gtin13 } of photos) {
    await camera.show(sample(`barcodes/${file}`));
    if (await retake.isVisible()) await retake.click();
    await page.waitForFunction(
      (lastFrame) => {
        const shutter = document.querySelector('[aria-label="Take photo"]');
        return !shutter || (window.framesTaken > lastFrame && shutter.ariaBusy !== 'true');
      },
      (await page.evaluate(() => window.framesTaken)) + FRAMES_ALLOWED,
      { timeout: 0 },
    );
    const isRead = await retake.isVisible();
    if (isRead) expect.soft((await field(page, 'Barcode number').inputValue()).padStart(13, '0'), file).toBe(gtin13);
    else unread.push(file);
  }
  console.log(`Read ${photos.length - unread.length} of ${photos.length} barcodes. Unread: ${unread.join(', ')}`);
  expect(photos.length - unread.length).toBeGreaterThanOrEqual(12);
});

test('the scanner reads real fresh-food codes, with their dates', async ({ page, camera }) => {
  const capture = await openScanner(page);
  for (const [file, digits, date] of [
    ['databar.jpg', '614141000128', ''],
    ['gs1-128.jpg', '90614141000411', '2027-01-06'],
    ['datamatrix.jpg', '614141000128', '2027-01-06'],
  ]) {
    await camera.show(sample(`field/${file}`));
    if (date) await button(capture, 'Retake').click();
    await expect(field(page, 'Barcode number')).toHaveValue(digits);
    await expect(field(page, 'Best-by date')).toHaveValue(date);
  }
});

async function openUpright(bytes, format) {
  if (format !== 'HEIC') return sharp(bytes).autoOrient();
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

test('every library photo is stored upright', async ({ page, shopper }) => {
  const thumbnail = (image) => image.resize(24, 24, { fit: 'fill' }).removeAlpha().greyscale().raw().toBuffer();
  for (const { file, format } of expectations('photos')) {
    await page.goto('/');
    const { photoKey } = await uploadAsReceipt(page, path.join(SAMPLES_DIR, 'photos', file));
    const stored = sharp(await shopper.ok('GET', `/photos/${photoKey}`));
    const { format: storedFormat, orientation } = await stored.metadata();
    expect([storedFormat, orientation], file).toEqual(['jpeg', undefined]);

    const [actual, upright] = [
      await thumbnail(stored),
      await thumbnail(await openUpright(sample(`photos/${file}`), format)),
    ];
    const meanDifference = actual.reduce((sum, grey, at) => sum + Math.abs(grey - upright[at]), 0) / actual.length;
    expect(meanDifference, file).toBeLessThan(5);
  }
});

test('a JPEG that was cut short and a 64 megapixel HEIC are refused when chosen', async ({ page }) => {
  const pathOf = (file) => path.join(SAMPLES_DIR, 'field', file);
  await button(page, 'New claim').click();
  await offerFile(page, pathOf('cut-short.jpg'));
  await expect(shown(page, 'damaged or incomplete')).toBeVisible();
  await offerFile(page, pathOf('64mp.heic'));
  await expect(shown(page, 'at most 60 megapixels')).toBeVisible();
  await chooseFromLibrary(page, pathOf('100mp-not-primary.heic'));
});

test('every product reply shows a name or asks for one', async ({ page, products }) => {
  await button(page, 'New Shelfie').click();
  for (const { file, product_name: name, brands } of expectations('off')) {
    const [code] = /\d{13}/.exec(file);
    products.replyTo(code, { body: JSON.parse(sample(`off/${file}`)) });
    await field(page, 'Barcode number').fill(code);
    if (name === '(absent)') {
      await expect(page.getByText('This product has no name yet')).toBeVisible();
      await expect(field(page, 'Product name')).toHaveValue('');
    } else {
      await expect(shown(page, name)).toBeVisible();
      if (brands) await expect(page.getByText(brands.split(',')[0], { exact: true })).toBeVisible();
    }
    await expect(page.getByText(/undefined|null/)).toHaveCount(0);
  }
});

test('a claim with a long, real receipt at 12 megapixels sends under 1.5 MB', async ({ page, shopper }) => {
  const receipt = await sharp(sample('receipts/de_real_21042020_04_01207.jpg')).resize({ height: 3800 }).toBuffer();
  const onBusyGround = sharp(sample('photos/Landscape_6.jpg'))
    .resize(3024, 4032)
    .composite([{ input: receipt }]);
  const pictures = [onBusyGround.png().toBuffer(), sample('barcodes/ean13-1_13.png'), sample('dates/expdate_02.jpg')];
  const photos = await Promise.all(pictures.map(asPhonePhoto));

  const bytes = await claimBytes(page, shopper, photos);
  console.log(
    `Sent ${Math.round(bytes / 1000)} KB for ${Math.round(Buffer.concat(photos).length / 1000)} KB of photos`,
  );
  expect(bytes).toBeLessThan(BUDGETS.claimBytes);
});
