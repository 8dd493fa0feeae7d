import { addDays, dateInZone } from '../../src/utils/domain/calendarDate';
import { expect, test } from '../support/fixtures';
import { receiptPicture } from '../support/pictures';
import { openQueue, saveBankDetails } from '../support/steps/accountSteps';
import { expectPending, fillClaim } from '../support/steps/claimSteps';
import { button, field, figure, shown } from '../support/steps/screenParts';
import { openApp, signInByMail } from '../support/steps/signIn';

test.use({ serverOptions: { paysByItself: true } });

const PURCHASES = [
  { name: 'Salmon fillets', price: '18.99', reward: '$3.00' },
  { name: 'Ribeye steak', price: '$16.50', reward: '$3.00' },
  { name: 'Roast chicken', price: '12,99', reward: '$2.60' },
  { name: 'Aged cheddar', price: '11', reward: '$2.20' },
];

test('from sign-up, through claims and their approval, to a paid withdrawal', async ({
  page,
  server,
  newDevice,
  timezoneId,
}) => {
  await openApp(page);
  await signInByMail(page, server, 'shopper@example.com');
  await field(page, 'Your name').fill('Test Shopper');
  await button(page, 'Continue').click();

  const bestBy = addDays(dateInZone(new Date(), String(timezoneId)), 2);
  for (const { name, price, reward } of PURCHASES) {
    const picture = await receiptPicture('CORNER MARKET', [`${name}  ${price}`, `TOTAL  ${price}`]);
    await fillClaim(page, bestBy, { name, price, total: price, picture });
    await button(page, 'Submit').click();
    await expectPending(page, reward);
    await button(page, 'Back').click();
  }
  await expect(figure(page, 'pending-balance')).toContainText('$10.80');

  const desk = await newDevice();
  await openQueue(desk, server);
  await button(desk, 'Review the oldest').click();
  for (const { name, reward } of PURCHASES) {
    await expect(desk.getByRole('heading', { name })).toBeVisible();
    await button(desk, `Approve ${reward}`).click();
  }
  await expect(shown(desk, 'All caught up')).toBeVisible();

  await button(page, /^Wallet/).click();
  await button(page, 'Add bank details').click();
  await saveBankDetails(page);
  await button(page, 'Withdraw $10.80').click();
  await button(page, 'Confirm withdrawal').click();
  await expect(shown(page, /^Paid$/)).toBeVisible({ timeout: 60_000 });
  await expect(figure(page, 'available-balance')).toContainText('$0.00');
  expect(server.airwallex.books.transfers()).toMatchObject([{ transfer_amount: '10.80', status: 'PAID' }]);
});
