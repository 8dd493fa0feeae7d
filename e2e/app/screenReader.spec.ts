import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { YOGURT } from '../support/steps/claimSteps';
import { openScanner } from '../support/steps/deviceSteps';
import { button, field, figure } from '../support/steps/screenParts';

test.beforeEach(({ shopper: _signedIn }) => {});

const focused = (page: Page): Locator => page.locator(':focus');

async function pressByKeyboard(control: Locator): Promise<void> {
  await expect(control).toBeEnabled();
  await control.press('Enter');
}

test('the focus follows each step and each photo, and a scan is announced', async ({ page, camera }) => {
  await pressByKeyboard(button(page, 'New claim'));
  await expect(focused(page)).toHaveAccessibleName(/^Step 1 of 3/);
  await pressByKeyboard(button(page, 'Take photo'));
  await expect(focused(page)).toHaveText(/^Receipt photo.*Photo added$/);
  await pressByKeyboard(button(page, 'Retake'));
  await expect(focused(page)).toHaveText(/^Receipt photoFit in/);
  await pressByKeyboard(button(page, 'Cancel retake'));
  await expect(focused(page)).toHaveText(/^Receipt photo.*Photo added$/);
  await field(page, 'Store').fill('Corner Market');
  await page.getByRole('radio', { name: /^Today/ }).click();
  await field(page, 'Receipt total').fill('45');
  await pressByKeyboard(button(page, 'Next'));

  await expect(focused(page)).toHaveAccessibleName(/^Step 2 of 3/);
  const announcement = page.getByRole('group', { name: 'Barcode photo' }).locator('[aria-live=polite]');
  await expect(announcement).toBeEmpty();
  await camera.showBarcode(YOGURT);
  await expect(announcement).toHaveText('Barcode scanned');
  await expect(focused(page)).toHaveText(/^Barcode photo.*Scanned$/);
  await field(page, 'Product name').fill('Greek yogurt');
  await field(page, 'Price paid').fill('4');
  await pressByKeyboard(button(page, 'Next'));

  await expect(focused(page)).toHaveAccessibleName(/^Step 3 of 3/);
  await pressByKeyboard(button(page, 'Take photo'));
  await expect(focused(page)).toHaveText(/^Date photo.*Photo added$/);
  await page.getByRole('radio', { name: /^Today/ }).click();
  await pressByKeyboard(button(page, 'Next'));

  await expect(page.getByRole('heading', { name: 'Review & submit' })).toBeFocused();
  await pressByKeyboard(button(page, 'Submit'));
  await expect(figure(page, 'reward')).toContainText('Pending');
  await expect(page.getByRole('heading', { name: 'Claim', exact: true })).toBeFocused();
  await pressByKeyboard(button(page, 'Back'));
  await expect(page.getByRole('heading', { name: /^Hi, / })).toBeFocused();
});

test('a scan leaves the focus in a field that is being typed in', async ({ page, camera }) => {
  await openScanner(page);
  await field(page, 'Store').focus();
  await camera.showBarcode(YOGURT);
  await expect(field(page, 'Barcode number')).toHaveValue(YOGURT);
  await expect(field(page, 'Store')).toBeFocused();
});
