import type { Page } from '@playwright/test';
import { test } from '../support/browsers/firefox';
import { expect } from '../support/fixtures';
import { barcodePicture, receiptPicture } from '../support/pictures';
import { endTransfer, TYPED_BANK_DETAILS } from '../support/steps/accountSteps';
import { expectPending, submissionsOf, YOGURT } from '../support/steps/claimSteps';
import { chooseFromLibrary, takePhoto } from '../support/steps/photoSteps';
import { button, field, figure, shown } from '../support/steps/screenParts';
import { openApp } from '../support/steps/signIn';

/** In a stock Firefox, `fill` assigns the value from a script, which React takes for no change. So keys are pressed. */
async function typeAndPress(page: Page, texts: Record<string, string>, buttonName: string): Promise<void> {
  for (const [name, text] of Object.entries(texts)) {
    await field(page, name).selectText();
    await page.keyboard.type(text);
  }
  await button(page, buttonName).click();
}

test('in Firefox, a claim is sent and its reward withdrawn', async ({ page, server, timezoneId }) => {
  const shopper = await server.signIn('shopper@example.com', { timeZone: timezoneId });
  const reviewer = await server.reviewer();
  await shopper.earn(920, reviewer);
  await openApp(page);
  expect(await page.evaluate(() => navigator.userAgent)).toContain('Firefox');
  await typeAndPress(page, { 'E-mail address': shopper.user.email }, 'Send code');
  await field(page, 'Code').waitFor();
  await typeAndPress(page, { Code: server.mailbox.codeFor(shopper.user.email) }, 'Sign in');

  await button(page, 'New claim').click();
  await chooseFromLibrary(page, receiptPicture());
  await shown(page, 'Receipt read').waitFor();
  await page.getByRole('radio', { name: /^Today/ }).click();
  await button(page, 'Next').click();
  await shown(page, 'Step 2 of 3').waitFor();
  await chooseFromLibrary(page, barcodePicture(YOGURT));
  await expect(field(page, 'Barcode number')).toHaveValue(YOGURT);
  await typeAndPress(page, { 'Product name': 'Greek yogurt', 'Price paid': '4' }, 'Next');
  await shown(page, 'Step 3 of 3').waitFor();
  await takePhoto(page);
  const [year, month, day] = shopper.today(2).split('-');
  await field(page, 'Best-by date').pressSequentially(`${month}${day}${year}`);
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');

  const [claim] = await submissionsOf(shopper);
  await reviewer.approve(claim, {});
  await button(page, 'Back').click();
  await button(page, /^Wallet/).click();
  await button(page, 'Add bank details').click();
  await typeAndPress(page, TYPED_BANK_DETAILS, 'Save');
  await button(page, 'Withdraw $10.00').click();
  await button(page, 'Confirm withdrawal').click();
  await expect(figure(page, 'available-balance')).toContainText('$0.00');
  await endTransfer(server, 'PAID');
  await expect(shown(page, /^Paid$/)).toBeVisible();
  expect(server.airwallex.books.transfers()).toMatchObject([{ transfer_amount: '10.00', status: 'PAID' }]);
});
