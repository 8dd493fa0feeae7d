import { DAY_MS } from '../../server/platform/time';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { enterBestBy, enterItem, expectPending, SPINACH } from '../support/steps/claimSteps';
import { button, field, figure, openedDialog, shown } from '../support/steps/screenParts';
import { openApp } from '../support/steps/signIn';

test('an item added after the terms changed is estimated and priced by the first ones', async ({
  page,
  server,
  shopper,
}) => {
  await shopper.claim({ items: [{ priceCents: 1400 }] });
  await server.setProgram({ rewardPercent: 10 });
  await openApp(page);
  await button(page, /^Whole milk.*Pending/).click();
  await button(page, 'Edit claim').click();
  await button(page, 'Add another item').click();
  await enterItem(page, { barcode: SPINACH, name: 'Baby spinach', price: '3.50' });
  await enterBestBy(page, shopper.today(2));
  await expect(figure(page, 'reward')).toContainText(/\$3\.50.*20% of the price.*when you first sent it/);
  await expectAccessible(page);
  await button(page, 'Submit').click();
  await expectPending(page, '$3.50');
});

test("a Shelfie's mistyped date is mended after it has passed, and History follows the corrections", async ({
  page,
  server,
  shopper,
}) => {
  const [typed, printed] = [shopper.today(), shopper.today(1)];
  const { id } = await shopper.shelfie({ bestByDate: typed });
  await (await server.reviewer()).ok('POST', `/review/${id}/reject`, { reason: 'date_mismatch', note: 'A day off.' });
  server.clock.advance(2 * DAY_MS);
  await page.clock.setSystemTime(server.clock.now());
  await openApp(page);
  await button(page, /^Greek yogurt.*Rejected/).click();
  await button(page, 'Fix and send again').click();
  await field(page, 'Best-by date').fill(printed);
  await expect(shown(page, 'Eligible: 1 day before best-by')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Submit').click();
  await expectPending(page, '$0.25');
  await button(page, 'Edit Shelfie').click();
  await field(page, 'Shelf price').fill('2.99');
  await button(page, 'Submit').click();
  await expect(page.getByTestId('celebration').filter({ visible: true })).toContainText('Correction submitted');

  await openApp(page);
  await button(page, /^History/).click();
  const mended = button(page, /^Greek yogurt.*Corrected/);
  await expect(mended).toBeVisible();
  await expectAccessible(page);
  await mended.click();
  await button(page, /^You sent a correction/).click();
  await expect(shown(page, '$2.99')).toBeVisible();

  await button(page, 'Delete Shelfie').click();
  await button(await openedDialog(page, /^Delete this/), 'Delete').click();
  await mended.click();
  await expect(shown(page, 'You deleted your correction')).toBeVisible();
  await expectAccessible(page);
});
