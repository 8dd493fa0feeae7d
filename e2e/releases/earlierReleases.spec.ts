import type { Claim } from '../../src/utils/domain/schemas/submissions';
import { expect, test } from '../support/fixtures';
import { expectPending, submissionsOf } from '../support/steps/claimSteps';
import { button, shown } from '../support/steps/screenParts';
import { openApp } from '../support/steps/signIn';
import { finishStoredYogurt, restoreStorage } from '../support/storedRelease';
// What that release's web build left in a browser. Such data is on people's devices, so the file never changes.
import release1 from './stored/release-0.1.0.json';

const DAY_MS = 86_400_000;

test.use({ serverOptions: { startAt: release1.capturedAt } });

test('the sign-in and the drafts of release 0.1.0, in every state, open and are sent', async ({
  page,
  server,
  timezoneId,
}) => {
  const shopper = await server.signIn('shopper@example.com', { timeZone: timezoneId });
  const sentNames = async () => (await submissionsOf(shopper)).map(({ productName }) => productName).sort();
  await page.clock.setSystemTime(server.clock.now());
  await restoreStorage(page, release1, shopper);
  await openApp(page);

  await expect(shown(page, 'Hi, Test Shopper')).toBeVisible();
  await expect.poll(sentNames).toEqual(['Queued cream', 'Unanswered eggs']);
  await expect(button(page, /^Held ham.*Waiting to send, You reached the daily limit/)).toBeVisible();

  await button(page, /^Refused rolls.*Refused, This receipt has already been claimed/).click();
  await button(page, 'Submit again').click();
  await expectPending(page, '$0.80');
  await button(page, 'Back').click();

  await finishStoredYogurt(page, shopper);
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
  const [{ id }] = await submissionsOf(shopper);
  expect(await shopper.ok<Claim>('GET', `/claims/${id}`)).toMatchObject({
    receipt: { storeName: 'Corner Market', totalCents: 1048 },
    items: [{ productName: 'Greek yogurt', brand: 'Meadow Dairy', priceCents: 400 }],
  });

  server.clock.advance(DAY_MS);
  await page.clock.setSystemTime(server.clock.now());
  await openApp(page);
  await expect
    .poll(sentNames)
    .toEqual(['Greek yogurt', 'Held ham', 'Queued cream', 'Refused rolls', 'Unanswered eggs']);
  await expect(shown(page, 'Not sent yet')).toBeHidden();

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['program']);
});
