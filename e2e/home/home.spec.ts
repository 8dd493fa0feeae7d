import { formatDate } from '../../src/utils/domain/calendarDate';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { receiptPicture } from '../support/pictures';
import { enterBestBy, enterItem, expectPending } from '../support/steps/claimSteps';
import { chooseFromLibrary } from '../support/steps/photoSteps';
import { button, field, figure, shown } from '../support/steps/screenParts';

const DAY_MS = 86_400_000;

for (const { name, days, banner } of [
  { name: 'check 11: after the end date', days: 1, banner: 'The program ended on' },
  { name: 'before the start date', days: -1, banner: 'The program starts on' },
]) {
  test(`${name} on the device, the New buttons are off and a banner says why`, async ({ page, server, shopper }) => {
    await server.setProgram({ startDate: shopper.today(), endDate: shopper.today() });
    await page.reload();
    await expect(shown(page, '1 day left')).toBeVisible();
    await expect(button(page, 'New claim')).toBeEnabled();

    await page.clock.setFixedTime(Date.now() + days * DAY_MS);
    await page.reload();
    await expect(shown(page, `${banner} ${formatDate(shopper.today())}`)).toBeVisible();
    await expect(button(page, 'New claim')).toBeDisabled();
    await expect(button(page, 'New Shelfie')).toBeDisabled();
    await expectAccessible(page);

    await button(page, 'History').click();
    await expect(shown(page, 'No submissions yet')).toBeVisible();
    await expect(button(page, 'Start a claim')).toBeDisabled();
  });
}

test('two days after the end, the banner starts a claim for the last day, until claims close', async ({
  page,
  server,
  shopper,
}) => {
  await server.setProgram({ startDate: shopper.today(-9), endDate: shopper.today(-2) });
  await page.reload();
  await expect(button(page, 'New claim')).toBeDisabled();
  await button(page, 'Claim a purchase').click();
  await chooseFromLibrary(page, receiptPicture());
  await field(page, 'Store').fill('Corner Market');
  await page.getByRole('radio').last().click();
  await expect(field(page, 'Purchase date')).toHaveValue(shopper.today(-2));
  await field(page, 'Receipt total').fill('10.48');
  await button(page, 'Next').click();
  await enterItem(page);
  await enterBestBy(page, shopper.today(-1));
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');

  await page.clock.setFixedTime(Date.now() + 6 * DAY_MS);
  await page.goto('/');
  await expect(shown(page, 'The program ended on')).toBeVisible();
  await expect(button(page, 'Claim a purchase')).toBeHidden();
});

test('Home keeps its balances while the server is away, and catches up by itself', async ({
  page,
  server,
  shopper,
}) => {
  await shopper.claim();
  await page.reload();
  await expect(figure(page, 'pending-balance')).toContainText('$0.80');

  await server.pause();
  await button(page, 'Settings').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'We cannot reach the server')).toBeVisible();
  await expect(figure(page, 'pending-balance')).toContainText('$0.80');
  await expectAccessible(page);

  // Home stops asking once it has an answer, so it must not get one before the second claim.
  await page.route('/home', (route) => route.abort());
  await server.resume();
  await shopper.claim();
  await page.unroute('/home');
  await expect(figure(page, 'pending-balance')).toContainText('$1.60', { timeout: 30_000 });
  await expect(shown(page, 'We cannot reach the server')).toBeHidden();
});

test("the browser's Back button closes one screen, and a reload stays on it", async ({ page, shopper }) => {
  await shopper.claim();
  await button(page, 'History').click();
  await button(page, /^Whole milk/).click();
  await expect(figure(page, 'reward')).toContainText('$0.80');

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await page.reload();
  await button(page, 'Back').click();
  await expect(button(page, 'New claim')).toBeVisible();
});
