import { expect, test } from '../support/fixtures';
import { YOGURT } from '../support/steps/claimSteps';
import { openScanner } from '../support/steps/deviceSteps';
import { button, field, shown } from '../support/steps/screenParts';

// What the app does for Safari's sake, checked in Chromium.

test.beforeEach(({ shopper: _signedIn }) => {});

test("an empty date field shows the app's words, where Safari would draw today's date", async ({ page }) => {
  await button(page, 'New Shelfie').click();
  const [date, prompt] = [page.getByLabel('Best-by date', { exact: true }), shown(page, 'Choose a date')];
  await expect(prompt).toBeVisible();
  await date.focus();
  await expect(prompt).toBeVisible();

  await page.keyboard.type('03');
  await expect(prompt).toBeHidden();
  await field(page, 'Store').focus();
  await expect(prompt).toBeVisible();
  await page.getByRole('radio', { name: /^Today/ }).click();
  await expect(prompt).toBeHidden();
  await date.fill('');
  await expect(prompt).toBeVisible();
});

test('the scanner draws every frame on one canvas, since Safari is slow to free them', async ({ page, camera }) => {
  const capture = await openScanner(page);
  await expect(button(capture, 'Take photo')).toBeEnabled();
  const canvases = await page.evaluateHandle(() => {
    const drawnOn: unknown[] = [];
    for (const { prototype } of [CanvasRenderingContext2D, OffscreenCanvasRenderingContext2D]) {
      prototype.drawImage = new Proxy(prototype.drawImage, {
        apply(draw, context, source) {
          drawnOn.push(context.canvas);
          return Reflect.apply(draw, context, source);
        },
      });
    }
    return drawnOn;
  });
  await expect.poll(() => canvases.evaluate(({ length }) => length)).toBeGreaterThan(10);
  expect(await canvases.evaluate((drawnOn) => new Set(drawnOn).size)).toBe(1);

  await camera.showBarcode(YOGURT);
  await expect(field(page, 'Barcode number')).toHaveValue(YOGURT);
});
