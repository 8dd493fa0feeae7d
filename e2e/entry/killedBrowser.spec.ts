import { launchOnProfile } from '../support/browsers/killableBrowser';
import { expect, test } from '../support/fixtures';
import { fillClaim, fillShelfie, submissionsOf } from '../support/steps/claimSteps';
import { button, shown } from '../support/steps/screenParts';
import { openApp, openAs } from '../support/steps/signIn';

const KILLS = 10;

test('what was called saved outlives a killed browser, as does the sign-in, ten times out of ten', async ({
  server,
  timezoneId,
}, testInfo) => {
  test.setTimeout(KILLS * 60_000);
  const profile = testInfo.outputPath('profile');
  const shopper = await server.signIn('shopper@example.com', { timeZone: timezoneId });
  let browser = await launchOnProfile(profile, server.url);
  await openAs(browser.page, server, shopper);

  for (let round = 1; round <= KILLS; round++) {
    const { page, kill } = browser;
    await page.context().setOffline(true);
    if (round % 2) await fillClaim(page, shopper.today(2), { total: `${10 + round}` });
    else await fillShelfie(page, `Store ${round}`);
    await button(page, 'Submit').click();
    await shown(page, 'Saved as a draft').waitFor();
    await kill();

    browser = await launchOnProfile(profile, server.url);
    await openApp(browser.page);
    await expect.poll(() => submissionsOf(shopper), { timeout: 30_000 }).toHaveLength(round);
    await expect(shown(browser.page, 'Not sent yet')).toBeHidden();
  }
  await browser.page.context().close();
});
