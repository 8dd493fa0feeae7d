import type { Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openOldest, openQueue } from '../support/steps/accountSteps';
import {
  approveHint,
  cleanClaim,
  cleanClaims,
  secondReviewer,
  statusesOf,
  untilMarked,
  untilOpen,
} from '../support/steps/deskSteps';
import { button, expectErrorBeside, field, openedDialog, shown } from '../support/steps/screenParts';
import { openAs } from '../support/steps/signIn';

test('two reviewers clear 40 mixed submissions, none opened twice, and a clean claim takes one key', async ({
  page,
  server,
  newDevice,
}) => {
  test.slow();
  const plans = new Map<string, string[]>();
  const shoppers = await Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(() => server.signIn()));
  for (let serial = 0; serial < 40; serial++) {
    const shopper = shoppers[Math.floor(serial / 5)];
    const [make, keys] = [
      [() => cleanClaim(shopper, serial), ['a']],
      [() => shopper.claim(), ['a', 'Enter']],
      [() => cleanClaim(shopper, serial), ['a']],
      [() => shopper.shelfie(), ['r', '3', 'Enter']],
      [() => shopper.claim({ items: [{}, {}] }), ['r', '1', 'Enter']],
    ][serial % 5];
    plans.set((await make()).id, keys);
  }
  await untilMarked(server);

  const other = await secondReviewer(server);
  const desks = [page, await newDevice()];
  await openQueue(desks[0], server);
  await desks[1].setViewportSize({ width: 1440, height: 900 });
  await openAs(desks[1], server, other);
  await button(desks[1], /^Reviewer queue/).click();
  await expect(page.getByRole('radio', { name: 'Clean 16' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '40 waiting' })).toBeVisible();
  await expectAccessible(page);

  async function work(desk: Page): Promise<{ opened: string[]; fetched: Set<string> }> {
    const [opened, fetched] = [[], new Set<string>()];
    desk.on('request', (request) => fetched.add(request.url().match(/\/review\/([\w-]{36})$/)?.[1]));
    const end = button(desk, 'Back to the queue');
    const idOnShow = () => desk.url().split('/').at(-1);
    await button(desk, 'Review the oldest').waitFor();
    await desk.keyboard.press('n');
    await desk.waitForURL(/\/app\/review\//);
    while (!(await end.isVisible())) {
      const id = idOnShow();
      await approveHint(desk).waitFor();
      opened.push(id);
      for (const key of plans.get(id)) await desk.keyboard.press(key);
      await expect.poll(async () => idOnShow() !== id || (await end.isVisible()), { intervals: [50] }).toBe(true);
    }
    fetched.delete(undefined);
    return { opened, fetched };
  }
  const [one, two] = await Promise.all(desks.map(work));
  expect([...one.opened, ...two.opened].sort()).toEqual([...plans.keys()].sort());
  expect([...one.fetched].filter((id) => two.fetched.has(id))).toEqual([]);
  expect(Math.min(one.opened.length, two.opened.length)).toBeGreaterThan(0);
  for (const shopper of shoppers) expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 240 });
});

test('a held, doubled or modified key approves nothing unseen, and the last decision can be undone', async ({
  page,
  server,
}) => {
  const { shopper, claims } = await cleanClaims(server, 3);
  const statuses = () => statusesOf(shopper, claims);
  const downloads: string[] = [];
  page.on('requestfinished', (request) => request.url().includes('/photos/') && downloads.push(request.url()));
  await openOldest(page, server);
  await untilOpen(page, claims[0]);
  await expect(shown(page, 'All checks agree')).toBeVisible();
  await expectAccessible(page);
  // Two photos of this claim and two of the next, each once, though every check shows a part of one.
  await expect.poll(() => downloads).toHaveLength(4);

  for (const keys of ['Control+a', 'Alt+a', 'Shift+A']) await page.keyboard.press(keys);
  await page.keyboard.press('e');
  await expect(field(page, 'Reward')).toBeFocused();
  await page.keyboard.type('aus');
  await expect(field(page, 'Reward')).toHaveValue('aus');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await statuses()).toEqual(['pending', 'pending', 'pending']);

  await page.keyboard.down('a');
  await untilOpen(page, claims[1]);
  for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down('a');
  await page.keyboard.up('a');
  expect(downloads.filter((url) => url.endsWith(claims[1].receipt.photoKey))).toHaveLength(1);
  await page.keyboard.press('u');
  await untilOpen(page, claims[0]);
  expect(await shopper.balances()).toEqual({ pendingCents: 240, availableCents: 0 });

  // The second press is made by the page itself, at the moment that the next claim opens.
  await page.evaluate(() => {
    const press = () => document.body.dispatchEvent(new KeyboardEvent('keydown', { key: 'a', bubbles: true }));
    navigation.addEventListener('currententrychange', press, { once: true });
  });
  await page.keyboard.press('a');
  await untilOpen(page, claims[1]);
  await page.keyboard.press('s');
  await untilOpen(page, claims[2]);
  expect(await statuses()).toEqual(['approved', 'pending', 'pending']);

  await page.reload();
  await untilOpen(page, claims[2]);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: '2 waiting' })).toBeVisible();
  await expect(shown(page, /^Held by/)).toHaveCount(0);
});

test('an item is declined with a note, and Recent decisions reopens the claim', async ({ page, server }) => {
  const shopper = await server.signIn();
  await server.setProgram({ maxUnitsPerItem: 4 });
  const claim = await shopper.claim({
    items: [
      { productName: 'Dish soap', priceCents: 1500 },
      { productName: 'Rye loaf', upc: null, priceCents: 175, quantity: 2 },
    ],
  });
  await openOldest(page, server);
  await untilOpen(page, claim);
  await expect(button(page, /^Units, 2\./)).toBeVisible();
  await expect(button(page, /^Barcode, No barcode\./)).toBeVisible();
  await page.keyboard.press('j');
  await expect(button(page, /^Store,/)).not.toBeInViewport();
  await page.keyboard.press('1');
  await page.keyboard.press('2');
  await expect(shown(page, 'Every item is declined')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Decline Rye loaf' }).click();
  await expect(button(page, 'Approve $0.70')).toBeEnabled();
  await expectAccessible(page);

  await page.keyboard.press('a');
  const dialog = await openedDialog(page, 'Approve this claim?');
  await expect(field(dialog, 'Note to the shopper')).toBeFocused();
  await expect(field(dialog, 'Reward')).toHaveAccessibleDescription('$3.70 was claimed.');
  await button(dialog, 'Approve $0.70').click();
  await expectErrorBeside(dialog, 'Note to the shopper', /why the reward is lower/);
  await expectAccessible(page);
  await field(dialog, 'Note to the shopper').fill('Soap is not food.');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await shopper.ok('GET', `/claims/${claim.id}`)).toMatchObject({
    rewardCents: 70,
    approvalNote: 'Soap is not food.',
    items: [{ declined: true }, { declined: false }],
  });

  await button(page, 'Back to the queue').click();
  await button(page, 'Recent decisions').click();
  await expect(button(page, /^Dish soap.*\$0\.70.*Approved by/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Reopen Dish soap/).click();
  await openedDialog(page, 'Reopen this claim?');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Approve $3.70')).toBeVisible();
  expect(await shopper.balances()).toEqual({ pendingCents: 370, availableCents: 0 });
});

test('a rejection names the unreadable photo, and its correction shows what it replaced', async ({ page, server }) => {
  const shopper = await server.signIn();
  const request = await shopper.claimRequest({ receipt: { morePhotoKeys: [await shopper.upload()] } });
  const claim = await shopper.ok('POST', '/claims', request);
  await openOldest(page, server);
  await untilOpen(page, claim);
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('img', { name: 'Receipt, part 2' })).toBeVisible();
  await page.keyboard.press('f');
  await expect(button(page, 'Zoom in')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Receipt, part 1' })).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Best-by date' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('r');
  await page.keyboard.press('1');
  const dialog = await openedDialog(page, 'Reject this claim?');
  await expect(dialog.getByRole('radio', { name: 'Best-by date' })).toBeChecked();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await button(page, 'Back to the queue').click();

  const items = [{ ...request.items[0], priceCents: 450, datePhotoKey: await shopper.upload() }];
  await shopper.claim({ replaces: claim.id, receipt: request.receipt, items });
  await button(page, /^Whole milk/).click();
  await expect(shown(page, /^Rejected: Unreadable photo \(Best-by date\)/)).toBeVisible();
  await expect(shown(page, /Price: \$4\.00 → \$4\.50\s+New photo: Best-by date/)).toBeVisible();
  await expectAccessible(page);
});

test('the queue shows marks and holds, and linked accounts can be seen and suspended', async ({ page, server }) => {
  const [pat, alias] = [await server.signIn('pat@example.com'), await server.signIn('pat+2@example.com')];
  const reviewer = await server.reviewer();
  await alias.earn(80, reviewer);
  await alias.claim({ items: [{ productName: 'Cheddar' }] });
  const held = await cleanClaim(await server.signIn(), 0);
  const [name, domain] = reviewer.user.email.split('@');
  await (await server.signIn(`${name}+me@${domain}`)).shelfie({ productName: 'Hummus' });
  await untilMarked(server);
  await openQueue(page, server);
  await expect(button(page, /^Cheddar.*Linked account/)).toBeVisible();
  await expect(button(page, /^Hummus.*Linked to you/)).toBeVisible();

  const other = await secondReviewer(server);
  await other.ok('GET', `/review/${held.id}`);
  await expect(button(page, /^Greek yogurt.*Clean, Held by/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Clean/ }).click();
  await page.reload();
  await expect(button(page, /Corner Market/)).toHaveText([/Greek yogurt/]);
  await button(page, 'Review the oldest').click();
  await expect(shown(page, /held by another reviewer/)).toBeVisible();

  await page.getByRole('radio', { name: /^Flagged/ }).click();
  await button(page, /^Cheddar/).click();
  await expect(shown(page, /^1\s*approved$/)).toBeVisible();
  await expect(button(page, /^Whole milk.*Approved$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^pat@example\.com.*Same mailbox/).click();
  await button(page, 'Suspend').click();
  const dialog = await openedDialog(page, 'Suspend this account?');
  await field(dialog, 'Note for staff').fill('Aliases of one mailbox.');
  await expectAccessible(page);
  await button(dialog, 'Suspend').click();
  await expect(dialog).toBeHidden();
  await expect(shown(page, 'Aliases of one mailbox.')).toBeVisible();
  await expectAccessible(page);
  expect((await pat.send('POST', '/shelfies', await alias.shelfieRequest())).body.code).toBe('suspended');

  await button(page, 'Back').click();
  await expect(button(page, /^pat@example\.com.*Suspended/)).toBeVisible();
  await button(page, /^pat@example\.com/).click();
  await button(page, 'Restore').click();
  await button(await openedDialog(page, 'Restore this account?'), 'Restore').click();
  await expect(button(page, 'Suspend')).toBeVisible();
  await pat.shelfie();
  await page.goBack();
  await button(page, 'Back').click();
  await button(page, /^Hummus/).click();
  await expect(shown(page, /linked to your own/)).toBeVisible();
  await expect(button(page, /^Approve/)).toBeHidden();
});

test('a long receipt is wide enough to read, beside the checks and at full size', async ({ page, server }) => {
  const lines = Array.from({ length: 70 }, (_, line) => ({ name: `PANTRY GOODS ${line}`, priceCents: 101 + line }));
  const claim = await cleanClaim(await server.signIn(), 0, lines);
  await untilMarked(server);
  await openOldest(page, server);
  await untilOpen(page, claim);
  const receipt = page.getByRole('img', { name: 'Receipt', exact: true });
  const box = () => receipt.last().boundingBox();
  await expect.poll(async () => (await box()).height).toBeGreaterThan(1_500);
  const { y } = await box();
  await page.keyboard.press('ArrowDown');
  await expect.poll(async () => (await box()).y).toBeLessThan(y);
  await button(page, /^Total,/).click();
  await expect(page.getByTestId('spotlight')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, 'Turn to Receipt').click();
  await page.keyboard.press('f');
  await expect.poll(async () => Math.round((await box()).width)).toBe(720);
  await expectAccessible(page);
});

test('a reviewer holds only what they are to decide, and a second tab lets go of none of it', async ({
  page,
  server,
  context,
}) => {
  const shopper = await server.signIn();
  const claims = [];
  for (const productName of ['Butter', 'Cream', 'Kefir']) {
    claims.push(await shopper.claim({ receipt: { totalCents: 1000 + claims.length }, items: [{ productName }] }));
  }
  const colleague = await secondReviewer(server);
  const held = async () => (await colleague.ok('GET', '/review/queue')).items.map(({ hold }) => hold !== null);
  await openOldest(page, server);
  await expect.poll(held).toEqual([true, true, false]);
  await button(page, /^Kefir/).click();
  await untilOpen(page, claims[2]);
  expect.soft(await held()).toEqual([true, true, false]);

  const tab = await context.newPage();
  await tab.goto(`/app/review/${claims[2].id}`);
  await expect.poll(held).toEqual([true, true, true]);
  await button(tab, 'Back').click();
  await expect.poll(held).toEqual([true, true, false]);
});

test('the keys can be turned off, and stay off', async ({ page, server }) => {
  const claim = await (await server.signIn()).claim();
  const keys = page.getByRole('checkbox', { name: 'Shortcut keys' });
  await openOldest(page, server);
  await keys.click();
  await expect(page.getByRole('note', { name: 'Keys' })).toBeHidden();
  await page.reload();
  await button(page, /^Approve/).click({ trial: true });
  await expect(keys).not.toBeChecked();
  await page.keyboard.press('r');
  await expectAccessible(page);

  await keys.click();
  await untilOpen(page, claim);
  await page.keyboard.press('e');
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Approve this claim?');
});
