import type { Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { endTransfer, saveBankDetails } from '../support/steps/accountSteps';
import { button, expectErrorBeside, field, figure, openedDialog, shown } from '../support/steps/screenParts';
import { signInByMail } from '../support/steps/signIn';

const CONFIRMATION = 'Type DELETE to confirm';

test('a new name is saved, an unsaved one is dropped only on request, and sign-out lasts', async ({
  page,
  shopper,
}) => {
  await Promise.all([page.waitForResponse('**/me'), button(page, 'Settings').click()]);
  await expect(field(page, 'Your name')).toHaveValue('Test Shopper');
  await shopper.ok('PATCH', '/me', { displayName: 'Named Elsewhere' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(field(page, 'Your name')).toHaveValue('Named Elsewhere');
  await field(page, 'Your name').fill('Renamed Shopper');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('status')).toHaveText('Profile saved');

  await field(page, 'Your name').fill('Unsaved');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Hi, Renamed Shopper' })).toBeVisible();
  expect(await shopper.ok('GET', '/me')).toMatchObject({ displayName: 'Renamed Shopper' });

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
});

test('deleting with less than the minimum says exactly what will be lost', async ({ page, server, shopper }) => {
  await shopper.earn(700, await server.reviewer());
  await shopper.claim();
  await server.setProgram({ startDate: '2020-01-01', endDate: shopper.today(-7) });
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  const dialog = await openedDialog(page, 'Delete your account?');
  await expect(dialog).toContainText('You will lose $7.00');
  await expect(dialog).toContainText('From tomorrow there is no minimum');
  await expect(dialog).toContainText('Submissions worth $0.80');

  await field(dialog, CONFIRMATION).fill('delete');
  await button(dialog, 'Delete my account').click();
  await expectErrorBeside(dialog, CONFIRMATION, /in capitals/);
  await expectAccessible(page);
  await field(dialog, CONFIRMATION).fill('DELETE');
  await button(dialog, 'Delete my account').click();
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  expect((await shopper.send('GET', '/me')).status).toBe(401);

  await signInByMail(page, server, shopper.user.email);
  await expect(field(page, 'Your name')).toHaveValue('');
});

test('deleting with enough pays it out first, and leaves only the Wallet open', async ({ page, server, shopper }) => {
  await shopper.earn(1200, await server.reviewer());
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  const request = await openedDialog(page, 'We pay you before you go');
  await expectAccessible(page);
  await button(request, 'Add bank details').click();
  await saveBankDetails(page);

  await button(page, 'Delete account').click();
  await expect(shown(page, 'We will pay out $12.00 first')).toBeVisible();
  await expect(shown(page, 'stays until a week after it is paid')).toBeVisible();
  await field(page, CONFIRMATION).fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your account is closing')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Bank account/, /Help/, 'Sign out']);
  await expectAccessible(page);
  await button(page, 'Help').click();
  await expect(shown(page, 'Withdraw any amount to your bank')).toBeVisible();
  await expect(shown(page, 'What qualifies')).toBeHidden();
  await button(page, 'Back').click();

  await server.setProgram({ minPayoutCents: 2000 });
  await endTransfer(server, 'FAILED');
  await button(page, 'Sign out').click();
  await signInByMail(page, server, shopper.user.email);
  await button(page, 'Withdraw $12.00').click();
  await button(page, 'Confirm withdrawal').click();
  await expect(figure(page, 'available-balance')).toContainText('$0.00');
  await endTransfer(server, 'PAID');
  await expect(shown(page, /^Paid$/)).toBeVisible();

  server.clock.advance(8 * 86_400_000);
  await server.sweep();
  await page.reload();
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect(shown(page, 'drafts are safe')).toBeHidden();
});

test.describe('with the deletion dialog open, nothing is lost unannounced to', () => {
  async function confirmDeletion(page: Page): Promise<void> {
    await field(page, CONFIRMATION).fill('DELETE');
    await button(page, 'Delete my account').click();
  }

  async function expectAskedAgain(page: Page, change: string, fate: string): Promise<void> {
    await confirmDeletion(page);
    await expect(page.getByRole('dialog').getByRole('alert').filter({ hasText: change })).toBeVisible();
    await expect(shown(page, fate)).toBeVisible();
    await expect(field(page, CONFIRMATION)).toHaveValue('');
    await expectAccessible(page);
  }

  test('a raised minimum', async ({ page, server, shopper }) => {
    await shopper.earn(1200, await server.reviewer());
    await shopper.addBankDetails();
    await button(page, 'Settings').click();
    await button(page, 'Delete account').click();
    await expect(shown(page, 'We will pay out $12.00 first')).toBeVisible();
    await openedDialog(page, 'Delete your account?');

    await server.setProgram({ minPayoutCents: 2000 });
    await expectAskedAgain(page, 'The minimum withdrawal went from $10.00 to $20.00.', 'You will lose $12.00');
    expect(await shopper.balances()).toMatchObject({ availableCents: 1200 });
  });

  test('an approval', async ({ page, server, shopper }) => {
    const { id } = await shopper.claim();
    await button(page, 'Settings').click();
    await button(page, 'Delete account').click();
    await expect(await openedDialog(page, 'Delete your account?')).toContainText('Submissions worth $0.80');

    await (await server.reviewer()).approve({ id }, {});
    await expectAskedAgain(page, 'Your balance went from $0.00 to $0.80.', 'You will lose $0.80');
    await confirmDeletion(page);
    await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  });
});

test('an account deleted on another device is called deleted here', async ({ page, shopper }) => {
  await page.goto('about:blank');
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await page.goto('/');
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect(field(page, 'E-mail address')).toHaveValue('');
  await expectAccessible(page);
});

test('mail about decisions is turned off, even when the reply is lost, and Help is a tap away', async ({
  page,
  server,
  shopper,
}) => {
  await server.setProgram({ supportEmail: 'help@example.com', termsUrl: 'https://example.com/terms' });
  await button(page, 'Settings').click();
  const mails = page.getByRole('switch', { name: /E-mail me decisions/ });
  await page.route('**/me', (route) => (route.request().method() === 'PATCH' ? route.abort() : route.fallback()));
  await mails.click();
  await expect(page.getByRole('alert')).toContainText('could not reach');
  await expect(mails).toBeChecked();

  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'PATCH') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await mails.press('Space');
  await expect.poll(() => shopper.ok('GET', '/me')).toMatchObject({ mailsDecisions: false });
  await expect(mails).not.toBeChecked();
  await expect(page.getByRole('alert')).toBeHidden();

  await server.context.db.updateTable('users').set({ suspendedAt: new Date().toISOString() }).execute();
  await page.reload();
  await expect(shown(page, /cannot be deleted.*help@example.com/)).toBeVisible();
  await expect(button(page, 'Delete account')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await expect(page.getByRole('link', { name: 'Terms' })).toBeVisible();
  await button(page, 'Help').click();
  await expect(page.getByRole('heading', { name: 'Help' })).toBeVisible();
});

test('once claims have closed, deleting pays out a balance below the minimum', async ({ page, server, shopper }) => {
  await shopper.earn(401, await server.reviewer());
  await shopper.addBankDetails();
  await server.setProgram({ startDate: '2020-01-01', endDate: '2020-03-01' });
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  const dialog = await openedDialog(page, 'Delete your account?');
  await expect(dialog).toContainText('We will pay out $4.01 first');
  await field(dialog, CONFIRMATION).fill('DELETE');
  await button(dialog, 'Delete my account').click();
  await expect.poll(async () => (await shopper.ok('GET', '/payouts')).items).toMatchObject([{ amountCents: 401 }]);
});
