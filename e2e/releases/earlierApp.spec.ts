import { addDays, dateInZone } from '../../src/utils/domain/calendarDate';
import { hasCommit, withEarlierWebBuild } from '../support/earlierWebBuild';
import { test as base, expect } from '../support/fixtures';
import { barcodePicture, labelPicture, receiptPicture } from '../support/pictures';
import { saveBankDetails } from '../support/steps/accountSteps';
import { chooseFromLibrary } from '../support/steps/photoSteps';
import { button, field, figure, shown } from '../support/steps/screenParts';
import { openApp, signInByMail } from '../support/steps/signIn';

const RELEASE_0_1_0 = '99b993a';
const BUILD_MS = 300_000;

const test = base.extend({
  serverOptions: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      base.skip(!(await hasCommit(RELEASE_0_1_0)), "The project's history is needed.");
      await withEarlierWebBuild(RELEASE_0_1_0, (webDir) => use({ webDir, paysByItself: true }));
    },
    { timeout: BUILD_MS },
  ],
});

// The steps are spelt out, because the shared ones follow today's screens.
test("release 0.1.0's app claims, reviews and withdraws against this server", async ({
  page,
  server,
  newDevice,
  timezoneId,
}) => {
  await server.setProgram({ minPayoutCents: 100 });
  await openApp(page);
  await signInByMail(page, server, 'shopper@example.com');
  await field(page, 'Your name').fill('Test Shopper');
  await button(page, 'Continue').click();
  await expect(button(page, 'Help')).toBeHidden();

  await button(page, 'New claim').click();
  await chooseFromLibrary(page, receiptPicture());
  await field(page, 'Store').fill('Corner Market');
  await page.getByRole('radio', { name: /^Today/ }).click();
  await field(page, 'Receipt total').fill('10.48');
  await button(page, 'Next').click();
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();
  await chooseFromLibrary(page, barcodePicture('036000291452'));
  await field(page, 'Barcode number').fill('036000291452');
  await field(page, 'Product name').fill('Greek yogurt');
  await field(page, 'Price paid').fill('10');
  await button(page, 'Next').click();
  await expect(shown(page, 'Step 3 of 3')).toBeVisible();
  await chooseFromLibrary(page, labelPicture());
  await field(page, 'Best-by date').fill(addDays(dateInZone(new Date(), String(timezoneId)), 2));
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(figure(page, 'reward')).toContainText(/\$2\.00.*Pending|Pending.*\$2\.00/);
  await button(page, 'Back').click();

  const desk = await newDevice();
  await openApp(desk);
  await signInByMail(desk, server, (await server.reviewer()).user.email);
  await button(desk, /^Reviewer queue/).click();
  await button(desk, 'Review the oldest').click();
  await field(desk, 'Reward').fill('1.50');
  await button(desk, 'Approve $1.50').click();
  await expect(shown(desk, 'All caught up')).toBeVisible();

  await button(page, /^Wallet/).click();
  await button(page, 'Add bank details').click();
  await saveBankDetails(page);
  await button(page, 'Withdraw $1.50').click();
  await button(page, 'Confirm withdrawal').click();
  await expect(shown(page, /^Paid$/)).toBeVisible({ timeout: 60_000 });
  expect(server.airwallex.books.transfers()).toMatchObject([{ transfer_amount: '1.50', status: 'PAID' }]);
});
