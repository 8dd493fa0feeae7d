import type { Page } from '@playwright/test';
import { MINUTE_MS } from '../../server/platform/time';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openOldest, openQueue } from '../support/steps/accountSteps';
import { cleanClaim, cleanClaims, secondReviewer, statusesOf, untilOpen } from '../support/steps/deskSteps';
import { button, field, openedDialog, shown } from '../support/steps/screenParts';

/** Requests for `url` wait until the function that this gives is called. */
async function holdBack(page: Page, url: string): Promise<() => void> {
  let letGo = (): void => {};
  const isLetGo = new Promise<void>((resolve) => {
    letGo = resolve;
  });
  await page.route(url, (route) => isLetGo.then(() => route.continue()));
  return letGo;
}

test('what was loaded ahead or covered cannot be approved until it has been checked again and its photos are in', async ({
  page,
  server,
}) => {
  const { shopper, claims } = await cleanClaims(server, 3);
  const letPhotoIn = await holdBack(page, `**/${claims[2].receipt.photoKey}`);
  const loadedAhead = page.waitForEvent('requestfinished', (request) => request.url().endsWith(claims[1].id));
  await openOldest(page, server);
  await untilOpen(page, claims[0]);
  await loadedAhead;
  await (await server.reviewer()).ok('POST', `/review/shoppers/${shopper.user.id}/suspend`);
  await page.route(`**/review/${claims[1].id}`, (route) => route.abort());
  await page.keyboard.press('s');
  await expect(shown(page, 'This may be out of date')).toBeVisible();
  await expect(button(page, /^Approve/)).toBeDisabled();
  await expectAccessible(page);
  await page.keyboard.press('a');
  await page.unroute(`**/review/${claims[1].id}`);
  await button(page, 'Try again').click();
  await untilOpen(page, claims[1]);
  await expect(shown(page, 'Suspended account')).toBeVisible();

  await page.keyboard.press('s');
  await expect(page).toHaveURL(new RegExp(claims[2].id));
  await button(page, 'Reject').click({ trial: true });
  for (const name of [/^Approve/, 'Edit reward']) await expect(button(page, name)).toBeDisabled();
  for (const key of ['e', 'Enter', 'a', 'Enter']) await page.keyboard.press(key);
  await expect(shown(page, 'Its photos are still loading')).toBeVisible();
  await expectAccessible(page);
  letPhotoIn();
  await untilOpen(page, claims[2]);
  await expect(shown(page, 'Its photos are still loading')).toBeHidden();

  await button(page, /^Greek yogurt.*Pending$/)
    .first()
    .click();
  await expect(page).not.toHaveURL(new RegExp(claims[2].id));
  const answer = await holdBack(page, `**/review/${claims[2].id}`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(new RegExp(claims[2].id));
  await expect(button(page, /^Approve/)).toBeDisabled();
  answer();
  await untilOpen(page, claims[2]);
  expect(await statusesOf(shopper, claims)).toEqual(['pending', 'pending', 'pending']);
});

test('after a lost reply, Undo does not reach back to the decision before', async ({ page, server }) => {
  const { shopper, claims } = await cleanClaims(server, 3);
  await openOldest(page, server);
  await untilOpen(page, claims[0]);
  await page.keyboard.press('a');
  await untilOpen(page, claims[1]);
  await page.route('**/approve', (route) => route.fetch().then(() => route.abort()));
  await page.keyboard.press('a');
  await expect(shown(page, 'Approved for $0.80').last()).toBeVisible();
  await expect(button(page, 'Reopen')).toBeVisible();
  await expect(button(page, 'Undo the last decision')).toBeHidden();
  await page.keyboard.press('u');
  await page.keyboard.press('s');
  await untilOpen(page, claims[2]);
  expect(await statusesOf(shopper, claims)).toEqual(['approved', 'approved', 'pending']);
});

test('the one on show stays held and current, and a note that loses its dialog sets off no key', async ({
  page,
  server,
}) => {
  const { shopper, claims } = await cleanClaims(server, 3);
  const other = await secondReviewer(server);
  const isHeld = async () => (await other.ok('GET', '/review/queue')).items[0].hold !== null;
  await page.clock.install();
  await openOldest(page, server);
  await untilOpen(page, claims[0]);
  await page.keyboard.press('a');
  await untilOpen(page, claims[1]);
  server.clock.advance(6 * MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
  await expect.poll(isHeld).toBe(true);

  await shopper.ok('POST', '/claims', shopper.correctionRequest(claims[1]));
  const answer = await holdBack(page, `**/review/${claims[1].id}`);
  await page.clock.fastForward(MINUTE_MS);
  await page.keyboard.press('r');
  await field(await openedDialog(page, 'Reject this claim?'), 'Note to the shopper').focus();
  await page.keyboard.type('Too dark');
  answer();
  while (!(await shown(page, 'No longer here').isVisible())) await page.keyboard.type('.');
  await page.keyboard.type('use a lamp');
  await expectAccessible(page);
  await expect(shown(page, 'No longer here')).toBeVisible();
  await button(page, 'Skip').click();
  await untilOpen(page, claims[2]);
  expect(await statusesOf(shopper, [claims[0], claims[2]])).toEqual(['approved', 'pending']);

  // A desk that has been left for the night stops renewing its hold.
  await page.clock.fastForward(60 * MINUTE_MS);
  await expectAccessible(page);
  const renewals: string[] = [];
  page.on('request', (request) => request.url().endsWith(claims[2].id) && renewals.push(request.url()));
  await page.clock.fastForward(MINUTE_MS);
  await page.keyboard.press('a');
  await expect(shown(page, /^Replaces a claim/)).toBeVisible();
  expect(renewals).toEqual([]);
});

test('Reopen names what it would reopen, since the list moves as others decide', async ({ page, server }) => {
  const shopper = await server.signIn('pat@example.com', { displayName: 'Pat' });
  const claim = await shopper.claim({ items: [{ productName: 'Cheddar' }] });
  await (await server.reviewer()).approve(claim);
  await openQueue(page, server);
  await button(page, 'Recent decisions').click();
  await button(page, 'Reopen Cheddar').click();
  await expect(await openedDialog(page, 'Reopen this claim?')).toContainText('Cheddar, from Pat (pat@example.com)');
});

test('an account with no name is not called erased, and a note that comes too late is said to be lost', async ({
  page,
  server,
}) => {
  const { user } = await server.signIn('new@example.com', { displayName: null });
  await openQueue(page, server);
  await page.goto(`/app/shoppers/${user.id}`);
  await expect(shown(page, 'new@example.com')).toBeVisible();
  await expect.soft(shown(page, 'Erased account')).toBeHidden();

  await button(page, 'Suspend').click();
  const dialog = await openedDialog(page, 'Suspend this account?');
  await field(dialog, 'Note for staff').fill('Sends other people’s receipts.');
  await (await secondReviewer(server)).ok('POST', `/review/shoppers/${user.id}/suspend`, { note: 'Aliases.' });
  await button(dialog, 'Suspend').click();
  await expect(shown(page, 'This account was already suspended, so your note was not added.')).toBeVisible();
});

test('a receipt that cannot be read is approved only after the reviewer is told so, and says to go on', async ({
  page,
  server,
}) => {
  const shopper = await server.signIn();
  const claim = await cleanClaim(shopper, 0);
  const { photoStore } = server.context;
  await photoStore.write(claim.receipt.photoKey, Buffer.alloc(5000));
  await openOldest(page, server);
  await untilOpen(page, claim);
  await page.keyboard.press('a');
  await openedDialog(page, 'Approve this claim?');
  await page.keyboard.press('Enter');
  await expect(shown(page, /This receipt has not been read/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  expect(await statusesOf(shopper, [claim])).toEqual(['pending']);

  await button(page, 'Approve unread').click();
  await openedDialog(page, 'Approve without a reading?');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect.poll(() => statusesOf(shopper, [claim])).toEqual(['approved']);
});
