import type { Locator, Page } from '@playwright/test';
import { drawLabel } from '../../server/commands/drawn/labelPicture';
import { drawReceipt } from '../../server/commands/drawn/receiptPicture';
import type { Review } from '../../src/utils/domain/schemas/review';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openOldest } from '../support/steps/accountSteps';
import { button, shown } from '../support/steps/screenParts';

const UPC = '036000291452';

let review: Review;

// The receipt prints $10.48 and $14.08 is typed. The date photo shows no date.
test.beforeEach(async ({ page, server }) => {
  const shopper = await server.signIn();
  const pictures = [
    drawReceipt({ date: shopper.today() }),
    drawLabel({ barcode: UPC }),
    drawLabel({ rows: ['KEEP COLD'] }),
  ];
  const [photoKey, upcPhotoKey, datePhotoKey] = await Promise.all(
    pictures.map(async (one) => shopper.upload(await one)),
  );
  const { id } = await shopper.claim({
    receipt: { photoKey, totalCents: 1408 },
    items: [{ upc: UPC, productName: 'Greek yogurt', upcPhotoKey, datePhotoKey }],
  });
  const reviewer = await server.reviewer();
  await expect(async () => {
    review = await reviewer.ok('GET', `/review/${id}`);
    expect(review.stillReading).toBe(false);
  }).toPass();
  await openOldest(page, server);
});

/** The middle of the outline, in fractions of the picture as it is fitted into `image`. */
async function outlinedPoint(scope: Page | Locator, image: Locator): Promise<number[]> {
  const [outline, frame] = [await scope.getByTestId('spotlight').boundingBox(), await image.boundingBox()];
  const ratio = await image.evaluate(({ naturalWidth, naturalHeight }) => naturalWidth / naturalHeight);
  const width = Math.min(frame.width, frame.height * ratio);
  const fromMiddle = (start, size) => outline[start] + outline[size] / 2 - frame[start] - frame[size] / 2;
  return [0.5 + fromMiddle('x', 'width') / width, 0.5 + fromMiddle('y', 'height') / (width / ratio)];
}

/** The point of the photo that lies in the middle of the row's crop. */
async function croppedPoint(row: Locator): Promise<number[]> {
  const [crop, image] = [await row.getByTestId('crop').boundingBox(), await row.locator('img').boundingBox()];
  return [(crop.x + crop.width / 2 - image.x) / image.width, (crop.y + crop.height / 2 - image.y) / image.height];
}

function foundPoint(field: string): unknown[] {
  const { x, y, width, height } = review.checks.find((check) => check.field === field).region;
  return [expect.closeTo(x + width / 2, 1.7), expect.closeTo(y + height / 2, 1.7)];
}

test('at a desk each value has its check, and the photo beside it turns to where it was found', async ({ page }) => {
  await expect(button(page, /Show (where|the photo)$/)).toHaveText([
    /Store.*Agrees/,
    /Purchase date.*Agrees/,
    /Total\$14\.08.*Differs: the photo shows \$10\.48/,
    /Price\$4\.00.*Agrees/,
    /Barcode.*Agrees/,
    /Best-by date.*Not read/,
  ]);
  for (const row of await button(page, /Show (where|the photo)$/).all())
    await expect(row).toBeInViewport({ ratio: 0.9 });
  await expect.poll(() => croppedPoint(button(page, /^Total,/))).toEqual(foundPoint('totalCents'));

  await button(page, /^Barcode,/).click();
  const barcode = page.getByRole('img', { name: 'Barcode', exact: true });
  await expect(barcode).toBeInViewport({ ratio: 0.9 });
  await expect.poll(() => outlinedPoint(page, barcode)).toEqual(foundPoint('upc'));

  await button(page, /^Total,/).click();
  const receipt = page.getByRole('img', { name: 'Receipt', exact: true });
  await expect(receipt).toBeInViewport({ ratio: 0.9 });
  await expect.poll(() => outlinedPoint(page, receipt)).toEqual(foundPoint('totalCents'));
  await expectAccessible(page);

  await button(page, /^Best-by date,/).click();
  await expect(shown(page, '3 of 3')).toBeVisible();
  await expect(page.getByTestId('spotlight')).toHaveCount(0);
  await button(page, 'Show the photo: Receipt').click();
  await expect(shown(page, '1 of 3')).toBeVisible();
});

test('on a phone a check opens its photo, enlarged at that place', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await expectAccessible(page);
  await button(page, /^Total,/).click();
  const viewer = page.getByRole('dialog');
  await expect.poll(async () => (await viewer.getByRole('img').boundingBox()).width).toBeGreaterThan(550);
  await expect(viewer.getByTestId('spotlight')).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => outlinedPoint(viewer, viewer.getByRole('img'))).toEqual(foundPoint('totalCents'));
  await expectAccessible(page);

  await button(viewer, 'Close').click();
  await expect(viewer).toBeHidden();
  await expect(button(page, /^Total,/)).toBeInViewport();
  await expectAccessible(page);
});
