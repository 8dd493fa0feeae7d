import { formatDate } from '../../src/utils/domain/calendarDate';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { button, shown } from '../support/steps/screenParts';
import { openApp } from '../support/steps/signIn';

const LINKS = {
  supportEmail: 'help@example.org',
  termsUrl: 'https://example.org/terms',
  privacyUrl: 'https://example.org/privacy',
};

const dayOf = (date) => formatDate(date).split(',')[0];

test("Home says which dates qualify, and Help gives the program's own numbers, offline", async ({
  page,
  server,
  shopper,
}) => {
  await server.setProgram({ ...LINKS, eligibilityDays: 5, rewardPercent: 35, rewardCapCents: 125, maxUnitsPerItem: 4 });
  await shopper.claim();
  await openApp(page);
  const dates = `${dayOf(shopper.today())} to ${dayOf(shopper.today(5))}`;
  await expect(button(page, /^Qualifies today/)).toContainText(dates);

  await page.context().setOffline(true);
  await button(page, /^Qualifies today/).click();
  for (const fact of [
    `Today that means ${dates}`,
    '35% of what you paid, up to $1.25',
    'A $4.00 item earns $1.25',
    'Up to 4 units',
  ]) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await expect(page.getByRole('link')).toContainText(['help@example.org', 'Terms', 'Privacy policy']);
  await expectAccessible(page);

  await page.evaluate(() => {
    window.opened = [];
    window.open = (url) => window.opened.push(url);
  });
  for (const link of await page.getByRole('link').all()) await link.click();
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toEqual([`mailto:${LINKS.supportEmail}`, LINKS.termsUrl, LINKS.privacyUrl]);
});

test('Welcome and Settings lead to Help, and show only the links that are set', async ({
  page,
  server,
  shopper: _signedIn,
  newDevice,
}) => {
  await server.setProgram({ privacyUrl: LINKS.privacyUrl, eligibilityDays: 0, minPayoutCents: 1 });
  await page.reload();
  await expect.soft(shown(page, 'On its best-by date')).toBeVisible();
  await button(page, 'Settings').click();
  const visitor = await newDevice();
  await openApp(visitor);
  await expect.soft(shown(visitor, 'On its best-by date')).toBeVisible();

  for (const device of [page, visitor]) {
    await expect(device.getByRole('link')).toContainText(['Privacy']);
    await expect(device.getByRole('link')).toHaveCount(1);
    await expectAccessible(device);
    await button(device, 'Help').click();
    await expect(shown(device, 'One unit of each item on a receipt')).toBeVisible();
    await expect(device.getByText(/\$0\.01|\b0 days/)).toHaveCount(0);
  }
});
