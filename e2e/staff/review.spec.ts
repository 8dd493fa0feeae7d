import { WITH_BEDROCK } from '../../server/testing/testServer';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openOldest, openQueue } from '../support/steps/accountSteps';
import { button, expectErrorBeside, field, figure, openedDialog, shown } from '../support/steps/screenParts';
import { openAs } from '../support/steps/signIn';

// Some of these have the model say what a receipt shows.
test.use({ serverOptions: WITH_BEDROCK });

test('check 5: one tap approves, and $0.80 moves from pending to available', async ({
  page,
  server,
  shopper,
  newDevice,
}) => {
  await shopper.claim();
  await page.reload();
  await expect(figure(page, 'pending-balance')).toContainText('$0.80');

  const desk = await newDevice();
  await openQueue(desk, server);
  await expect(button(desk, /^Whole milk/)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, /^Whole milk/).click();
  await expect(button(desk, /^Total, .* Not read/)).toBeVisible();
  const photo = await desk.getByRole('img', { name: 'Receipt', exact: true }).boundingBox();
  const data = await desk.getByRole('heading', { name: 'Claim from Test Shopper' }).boundingBox();
  expect(Number(photo?.x) + Number(photo?.width)).toBeLessThanOrEqual(Number(data?.x));
  await expectAccessible(desk);
  await button(desk, 'Approve $0.80').click();
  await expect(shown(desk, 'All caught up')).toBeVisible();
  await expectAccessible(desk);

  await button(page, /^Whole milk/).click();
  await expect(shown(page, '$0.80 added to your balance')).toBeVisible();
  await button(page, 'Back').click();
  await expect(figure(page, 'available-balance')).toContainText('$0.80');
  await expect(figure(page, 'pending-balance')).toContainText('$0.00');
});

test('check 6: a rejection needs a reason, which the shopper then sees', async ({
  page,
  server,
  shopper,
  newDevice,
}) => {
  await shopper.claim();
  const desk = await newDevice();
  await openOldest(desk, server);
  await button(desk, 'Reject').click();
  const dialog = await openedDialog(desk, 'Reject this claim?');
  const note = field(dialog, 'Note to the shopper');
  await button(dialog, 'Reject').click();
  await expect(shown(dialog, 'Choose a reason.')).toBeVisible();
  await expectAccessible(desk);

  await dialog.getByRole('radio', { name: /Not food$/ }).click();
  await expect(note).toHaveValue('Only food earns a reward.');
  await dialog.getByRole('radio', { name: /Other$/ }).click();
  await button(dialog, 'Reject').click();
  await expectErrorBeside(dialog, 'Note to the shopper', /Add a note/);
  await page.reload();
  await expect(figure(page, 'pending-balance')).toContainText('$0.80');

  await note.fill('The package says <b>March</b>.');
  await dialog.getByRole('radio', { name: /Date mismatch$/ }).click();
  await button(dialog, 'Reject').click();
  await expect(shown(desk, 'All caught up')).toBeVisible();

  await button(page, /^Whole milk/).click();
  await expect(shown(page, 'Date mismatch')).toBeVisible();
  await expect(shown(page, 'The package says <b>March</b>.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(figure(page, 'pending-balance')).toContainText('$0.00');
  await expect(figure(page, 'available-balance')).toContainText('$0.00');
});

test('the reviewer compares with the reader and edits the reward within the cap', async ({ page, server }) => {
  const shopper = await server.signIn();
  const photoKey = await shopper.upload();
  const lines = [{ name: 'WHL MILK', priceCents: 250 }];
  server.bedrock.answerWith({
    input: { storeName: 'Corner Market', purchaseDate: shopper.today(), totalCents: 4107, lines },
  });
  await shopper.ok('POST', '/receipts/read', { photoKey });
  await shopper.claim({ receipt: { photoKey, totalCents: 1407 } });

  await openOldest(page, server);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(shown(page, /The reader found the total as \$41\.07/)).toBeVisible();
  await expect(shown(page, /^WHL MILK$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit reward').click();
  await openedDialog(page, 'Approve this claim?');
  await field(page, 'Reward').fill('3.01');
  await button(page, 'Approve $3.01').click();
  await expectErrorBeside(page, 'Reward', 'The reward can be at most $3.00.');
  await expectAccessible(page);

  await field(page, 'Reward').fill(',5');
  await button(page, 'Approve $0.50').click();
  await expectErrorBeside(page, 'Note to the shopper', /why the reward is lower/);
  await field(page, 'Note to the shopper').fill('The receipt shows $2.50.');
  await button(page, 'Approve $0.50').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 50 });
});

test('a decision that comes second is told so, and the queue moves on', async ({ page, server }) => {
  const shopper = await server.signIn();
  const claim = await shopper.claim();
  const shelfie = await shopper.shelfie();
  await openOldest(page, server);
  await shopper.ok('DELETE', `/claims/${claim.id}`);
  await button(page, 'Approve $0.80').click();
  await expect(page.getByRole('status')).toHaveText('This claim has already been deleted.');
  await expect(page.getByRole('heading', { name: /^Shelfie from/ })).toBeVisible();

  await (await server.reviewer()).approve(shelfie, {});
  await page.reload();
  await expect(shown(page, 'Approved for $0.25')).toBeVisible();
  await expect(button(page, /^Approve/)).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Skip').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 25 });
});

test('offline, a decision fails in words and loses nothing; one whose reply was lost shows as made', async ({
  page,
  server,
  context,
}) => {
  const shopper = await server.signIn();
  await shopper.claim();
  await openOldest(page, server);
  await button(page, 'Approve $0.80').click({ trial: true });
  await context.setOffline(true);
  await button(page, 'Approve $0.80').click();
  await expect(page.getByRole('alert')).toContainText('We could not reach the server');
  await expectAccessible(page);
  await context.setOffline(false);

  await page.route('**/approve', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Approve $0.80').click();
  await expect(shown(page, 'Approved for $0.80')).toBeVisible();
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 80 });
});

test('the screens for staff are downloaded when first opened, and again if that fails', async ({ page, server }) => {
  const downloads: string[] = [];
  page.on('request', (request) => request.url().includes('staffScreens') && downloads.push(request.url()));
  await page.route('**/staffScreens*', (route) => route.abort());
  await openAs(page, server, await server.reviewer());
  expect(downloads).toEqual([]);

  await button(page, /^Reviewer queue/).click();
  await expect(shown(page, 'This did not load')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
});
