import { DAY_MS } from '../../server/platform/time';
import type { Account } from '../../server/testing/account';
import type { Claim, Shelfie } from '../../src/utils/domain/schemas/submissions';
import { expect, test } from '../support/fixtures';
import { expectPending, submissionsOf } from '../support/steps/claimSteps';
import { button, shown } from '../support/steps/screenParts';
import { openApp } from '../support/steps/signIn';
import { finishStoredYogurt, restoreStorage } from '../support/storedRelease';
// What the web build of commit 1a38044 left in a browser, and in `onServer` the requests that its server had taken.
// Such data is on people's devices, so the file never changes.
import release from './stored/release-0.2.0.json';

test.use({ serverOptions: { startAt: release.capturedAt } });

/** Gives this server what the old one held, and the release with this server's keys for those photos. */
async function restoreServer(shopper: Account, reviewer: Account): Promise<typeof release> {
  let text = JSON.stringify(release);
  for (const [, key] of JSON.stringify(release.onServer).matchAll(/hotoKey":"(\w+)"/g)) {
    text = text.replaceAll(key, await shopper.upload());
  }
  const restored: typeof release = JSON.parse(text);
  for (const { request, rejection } of restored.onServer) {
    await shopper.ok('POST', request.receipt ? '/claims' : '/shelfies', request);
    if (rejection) await reviewer.ok('POST', `/review/${request.id}/reject`, rejection);
  }
  return restored;
}

test('the sign-in and the drafts of release 0.2.0, in every state, open and are sent', async ({
  page,
  server,
  timezoneId,
}) => {
  const shopper = await server.signIn('shopper@example.com', { timeZone: timezoneId });
  const pending = async () => (await submissionsOf(shopper)).filter(({ status }) => status === 'pending');
  const pendingNames = async () => (await pending()).map(({ productName }) => productName).sort();
  async function submit(reward: string): Promise<void> {
    await button(page, 'Submit').click();
    await expect(page.getByTestId('celebration').filter({ visible: true })).toBeVisible();
    await expectPending(page, reward);
    await button(page, 'Back').click();
  }
  await page.clock.setSystemTime(server.clock.now());
  await restoreStorage(page, await restoreServer(shopper, await server.reviewer()), shopper);
  await openApp(page);

  // The outbox sends what was queued or unanswered, and finishes an Edit and a Delete that were under way.
  await expect(shown(page, 'Hi, Test Shopper')).toBeVisible();
  const unasked = ['Arrived apples', 'Edited edam', 'Mended melon', 'Queued cream', 'Queued kale', 'Recalled rye'];
  await expect.poll(pendingNames).toEqual([...unasked, 'Unanswered eggs']);
  await button(page, /^History/).click();
  await expect(button(page, /^Held ham.*Waiting to send/)).toBeVisible();

  for (const [name, reward] of [
    // No claim holds its receipt on this server, so its refusal lapses.
    ['Refused rolls', '$0.80'],
    ['Reopened rice', '$0.80'],
    ['Recalled rye', '$0.80'],
    ['Edited edam', '$1.00'],
    ['Unfinished figs', '$0.25'],
  ]) {
    await button(page, new RegExp(`^${name}.*Draft`)).click();
    await submit(reward);
  }

  await finishStoredYogurt(page, shopper);
  await submit('$0.80');
  const rows = await pending();
  expect(await shopper.ok<Claim>('GET', `/claims/${rows[0].id}`)).toMatchObject({
    receipt: { storeName: 'Corner Market', totalCents: 1048 },
    items: [{ productName: 'Greek yogurt', brand: 'Meadow Dairy', priceCents: 400 }],
  });
  const melon = rows.find(({ productName }) => productName === 'Mended melon');
  expect(await shopper.ok<Shelfie>('GET', `/shelfies/${melon?.id}`)).toMatchObject({ bestByDate: shopper.today(2) });

  server.clock.advance(DAY_MS);
  await page.clock.setSystemTime(server.clock.now());
  await openApp(page);
  const asked = ['Greek yogurt', 'Held ham', 'Refused rolls', 'Reopened rice', 'Unanswered eggs', 'Unfinished figs'];
  await expect.poll(pendingNames).toEqual([...unasked, ...asked].sort());
  await expect(shown(page, 'Hi, Test Shopper')).toBeVisible();
  await expect(shown(page, 'Not sent yet')).toBeHidden();
});
