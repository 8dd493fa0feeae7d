import { invalid } from '../server/services/airwallex/standIn/operations';
import { expectAccessible } from './support/accessibility';
import { endTransfer, saveBankDetails } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { button, expectErrorBeside, field, figure, openedDialog, shown } from './support/screenParts';

test('check 9: with $6.00 a withdrawal is refused, and the minimum is shown', async ({ page, server, shopper }) => {
  await shopper.earn(600, await server.reviewer());
  await shopper.addBankDetails();
  await button(page, /^Wallet/).click();
  await expect(shown(page, '$4.00 to go')).toBeVisible();
  await expect(shown(page, 'No real money moves.')).toBeVisible();

  await button(page, 'Withdraw').click();
  await expect(page.getByRole('alert')).toContainText('The minimum withdrawal is $10.00. You have $6.00 available.');
  await expectAccessible(page);
  expect(await shopper.payouts()).toEqual([]);
});

test("bad bank details are refused beside their fields, the provider's refusals too", async ({
  page,
  server,
  shopper,
}) => {
  await button(page, /^Wallet/).click();
  await button(page, /^Bank account/).click();
  await saveBankDetails(page, { 'Routing number': '021000022', 'Street address': 'P.O. Box 7', State: 'ZZ' });
  await expectErrorBeside(page, 'Routing number', /not a valid routing number/);
  await expectErrorBeside(page, 'Street address', /not a PO box/);
  await expectErrorBeside(page, 'State', /Enter a US state/);
  await expect(field(page, 'Routing number')).toBeInViewport();
  await expectAccessible(page);

  server.airwallex.injectFault('createBeneficiary', invalid('beneficiary.bank_details.account_number'));
  await saveBankDetails(page);
  await expectErrorBeside(page, 'Account number', /payment provider did not accept this account number/);

  server.airwallex.injectFault('createBeneficiary', 'unreachable', Number.POSITIVE_INFINITY);
  await page.getByRole('radio', { name: 'Savings' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('nothing was saved');

  await button(page, 'Back').click();
  const dialog = await openedDialog(page, 'Discard your changes?');
  await expectAccessible(page);
  await button(dialog, 'Keep editing').click();
  server.airwallex.clearFaults();
  await button(page, 'Save').click();
  await expect(button(page, /^Bank account/)).toContainText('Savings ending in 6789');
  expect(await shopper.ok('GET', '/me')).toMatchObject({ payoutAccount: { last4: '6789', accountType: 'savings' } });
});

test('a payout that fails shows its reason and returns the money, with no reload', async ({
  page,
  server,
  shopper,
}) => {
  await shopper.earn(1200, await server.reviewer());
  await shopper.addBankDetails();
  await button(page, /^Wallet/).click();
  await button(page, 'Withdraw $12.00').click();
  const dialog = await openedDialog(page, 'Withdraw $12.00?');
  await expect(dialog).toContainText('checking account ending in 0123');
  await expect(dialog.locator(':focus')).toContainText('Withdraw $12.00?');
  await expectAccessible(page);
  await button(dialog, 'Confirm withdrawal').click();
  await expect(shown(page, /^Requested$/)).toBeVisible();
  await expect(figure(page, 'available-balance')).toContainText('$0.00');

  await endTransfer(server, 'FAILED', 'The account is closed.');
  await expect(shown(page, 'The account is closed.')).toBeVisible();
  await expect(figure(page, 'available-balance')).toContainText('$12.00');
  await expectAccessible(page);
});

test('a withdrawal whose reply is lost shows as the one payout that it is', async ({ page, server, shopper }) => {
  await shopper.earn(1200, await server.reviewer());
  await shopper.addBankDetails();
  await page.route('/payouts', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(page, /^Wallet/).click();
  await button(page, 'Withdraw $12.00').click();
  await button(page, 'Confirm withdrawal').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, /^Requested$/)).toBeVisible();
  expect(await shopper.payouts()).toMatchObject([{ amountCents: 1200 }]);
});

test('a withdrawal needs a connection, and its question waits for one', async ({ page, context, server, shopper }) => {
  await shopper.earn(1200, await server.reviewer());
  await shopper.addBankDetails();
  await button(page, /^Wallet/).click();
  await button(page, 'Withdraw $12.00').click();
  await context.setOffline(true);
  await button(page, 'Confirm withdrawal').click();
  await expect(shown(page.getByRole('dialog'), 'Check your connection')).toBeVisible();
  await context.setOffline(false);
  expect(await shopper.payouts()).toEqual([]);

  await button(page, 'Confirm withdrawal').click();
  await expect(shown(page, /^Requested$/)).toBeVisible();
  expect(await shopper.payouts()).toMatchObject([{ amountCents: 1200 }]);
});
