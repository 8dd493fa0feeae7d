import { changeProgram } from '../../server/features/program/changeProgram';
import { formatDate } from '../../src/utils/domain/calendarDate';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { endTransfer } from '../support/steps/accountSteps';
import { button, figure, openedDialog, shown } from '../support/steps/screenParts';

const PICTURE = 'https://images.openfoodfacts.org/images/products/1/front_en.jpg';

test('Home shows the food that was rescued, whole names and pictures, and a paid withdrawal is told once', async ({
  page,
  server,
  shopper,
}) => {
  const reviewer = await server.reviewer();
  const soup = { productName: 'Chicken noodle soup', priceCents: 1500 };
  const { id } = await shopper.claim({ items: [soup, soup, soup, soup] });
  await reviewer.approve({ id }, {});
  await shopper.claim({ items: [{ productName: 'Sourdough loaf' }] });
  await shopper.claim({ items: [{ productName: 'Ground beef 80/20', imageUrl: PICTURE }] });
  await shopper.addBankDetails();
  await page.reload();
  await expect(button(page, /^Food you rescued/)).toHaveAccessibleName(
    'Food you rescued: 4 items, $12.00 earned so far',
  );
  await expect(button(page, /^Ground beef/).locator(`img[src="${PICTURE}"]`)).toBeVisible();
  await expect(shown(page, 'Product data from')).toBeVisible();
  const name = shown(page, 'Chicken noodle soup + 3 more');
  expect(
    await name.evaluate((text) => text.scrollHeight <= text.clientHeight && text.scrollWidth <= text.clientWidth),
  ).toBe(true);
  await expectAccessible(page);

  await button(page, 'Wallet').click();
  await button(page, 'Withdraw $12.00').click();
  await button(await openedDialog(page, 'Withdraw $12.00?'), 'Confirm withdrawal').click();
  await expect(figure(page, 'available-balance')).toContainText('$0.00');
  await expect(page.getByTestId('celebration')).toBeHidden();
  await endTransfer(server, 'PAID');
  await expect(page.getByTestId('celebration')).toContainText('$12.00 is yours');
  await expectAccessible(page);

  await page.reload();
  await expect(shown(page, 'Paid on')).toBeVisible();
  await expect(page.getByTestId('celebration')).toBeHidden();
});

test('once earning stops no one is told to earn more, and after claims close $4.01 can be withdrawn', async ({
  page,
  server,
  shopper,
}) => {
  await shopper.earn(401, await server.reviewer());
  await shopper.addBankDetails();
  await page.reload();
  await expect(shown(page, 'Earn $5.99 more to withdraw')).toBeVisible();

  await changeProgram(server.context.db, { budgetCents: 401, endDate: shopper.today() }, new Date());
  await page.reload();
  await expect(shown(page, "The program's budget is spent")).toBeVisible();
  await expect(shown(page, `Withdraw any amount from ${formatDate(shopper.today(8))}`)).toBeVisible();
  await expectAccessible(page);

  await server.setProgram({ endDate: shopper.today(-1) });
  await page.reload();
  await expect(shown(page, "The program's budget is spent")).toBeVisible();
  await expect(shown(page, 'The program ended on')).toBeVisible();
  await expect(button(page, 'Claim a purchase')).toBeVisible();

  await server.setProgram({ endDate: shopper.today(-8) });
  await page.reload();
  await expect(shown(page, 'Ready to withdraw')).toBeVisible();
  await button(page, 'Wallet').click();
  await button(page, 'Withdraw $4.01').click();
  await button(await openedDialog(page, 'Withdraw $4.01?'), 'Confirm withdrawal').click();
  await expect.poll(() => shopper.payouts()).toMatchObject([{ amountCents: 401 }]);
});

test('a suspended shopper is told whom to ask, and is offered nothing that would be refused', async ({
  page,
  server,
  shopper,
}) => {
  await shopper.earn(1200, await server.reviewer());
  await shopper.addBankDetails();
  await server.setProgram({ supportEmail: 'help@example.org' });
  await server.context.db
    .updateTable('users')
    .set({ suspendedAt: new Date().toISOString() })
    .where('id', '=', shopper.user.id)
    .execute();
  await page.reload();
  await expect(shown(page, 'ask help@example.org')).toBeVisible();
  await expect(button(page, 'New claim')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Wallet').click();
  await expect(figure(page, 'available-balance')).toContainText('$12.00');
  await expect(button(page, /^Withdraw/)).toBeHidden();
});
