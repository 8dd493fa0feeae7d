import type { Locator } from '@playwright/test';
import { WITH_BEDROCK } from '../../server/testing/testServer';
import { expect, test } from '../support/fixtures';
import { labelPicture } from '../support/pictures';
import { enterItem, enterReceipt, readingOf } from '../support/steps/claimSteps';
import { chooseFromLibrary } from '../support/steps/photoSteps';
import { button, field, shown } from '../support/steps/screenParts';
import { openAs } from '../support/steps/signIn';

/** Taps `first`, and the same spot again once `next` has appeared. The page's clock stands still between the two. */
async function doubleTap(first: Locator, next: Locator): Promise<void> {
  const page = first.page();
  await first.click({ trial: true });
  const { x, y, width, height } = await first.boundingBox();
  const tap = () => page.mouse.click(x + width * 0.75, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  await tap();
  // Redux tells the screens of a change in the next frame, so that much time has to pass.
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await next.isVisible()).toBe(true);
  }).toPass();
  await tap();
  // Lets a dialog that was wrongly dismissed fade away.
  await page.clock.runFor(1_000);
  await page.clock.resume();
}

// Some of these have the model say what a receipt shows.
test.use({ serverOptions: WITH_BEDROCK });

test.describe('a double tap', () => {
  test.beforeEach(({ page }) => page.clock.install());

  test('on the last Next does not submit, and one on Submit does not leave', async ({ page, shopper }) => {
    await page.context().setOffline(true);
    await button(page, 'New claim').click();
    await enterReceipt(page);
    await enterItem(page);
    await chooseFromLibrary(page, labelPicture());
    await field(page, 'Best-by date').fill(shopper.today());
    await doubleTap(button(page, 'Next'), button(page, 'Submit'));
    await doubleTap(button(page, 'Submit'), button(page, 'Done'));
    await button(page, 'Edit').click();
    await expect(button(page, 'Submit')).toBeVisible();
  });

  test('on "Review the oldest" approves nothing', async ({ page, server }) => {
    const shopper = await server.signIn();
    await shopper.claim();
    await openAs(page, server, await server.reviewer());
    await button(page, /^Reviewer queue/).click();
    await doubleTap(button(page, 'Review the oldest'), button(page, /^Approve/));
    await button(page, 'Reject').click();
    expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
  });

  test("on a dialog's Cancel does not press Approve, which lies under it", async ({ page, server }) => {
    const shopper = await server.signIn();
    await shopper.claim();
    await openAs(page, server, await server.reviewer());
    await button(page, /^Reviewer queue/).click();
    await button(page, 'Review the oldest').click();
    const { x, y, width, height } = await button(page, /^Approve/).boundingBox();
    await button(page, 'Reject').click();
    await button(page, 'Cancel').click({ trial: true });

    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
    for (const pauseMs of [300, 1_000]) {
      await page.mouse.click(x + width / 2, y + height / 2);
      await page.clock.runFor(pauseMs);
    }
    await page.clock.resume();
    await expect(page.getByRole('dialog')).toBeHidden();
    await button(page, 'Reject').click();
    expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
  });

  test('on Withdraw leaves its question open', async ({ page, server, shopper }) => {
    await shopper.earn(1200, await server.reviewer());
    await shopper.addBankDetails();
    await button(page, /^Wallet/).click();
    await doubleTap(button(page, 'Withdraw $12.00'), button(page, 'Confirm withdrawal'));
    await button(page, 'Confirm withdrawal').click();
    await expect(shown(page, 'Withdrawal of $12.00 requested')).toBeVisible();
  });
});

test('Space chooses a day, a receipt line and a filter', async ({ page, server, shopper }) => {
  async function expectSpaceToCheck(choice: Locator): Promise<void> {
    await expect(choice).not.toBeChecked();
    await choice.press('Space');
    await expect(choice).toBeChecked();
  }
  server.bedrock.answerWith({ input: readingOf(shopper.today()) });
  await button(page, 'New claim').click();
  await expectSpaceToCheck(page.getByRole('radio', { name: /^Yesterday/ }));
  await enterReceipt(page);
  await expectSpaceToCheck(page.getByRole('checkbox', { name: /BABY SPINACH/ }));
  await button(page, 'Save and close').click();
  await button(page, 'History').click();
  await expectSpaceToCheck(page.getByRole('radio', { name: 'Approved' }));
});
