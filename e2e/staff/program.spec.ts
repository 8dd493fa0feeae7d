import { expect } from '@playwright/test';
import { quickClaim } from '../../server/features/figures/testing/activity';
import { changeProgram } from '../../server/features/program/changeProgram';
import { DAY_MS, HOUR_MS } from '../../server/platform/time';
import { formatDate } from '../../src/utils/domain/calendarDate';
import { expectAccessible } from '../support/accessibility';
import { test } from '../support/fixtures';
import { button, shown } from '../support/steps/screenParts';
import { openAs } from '../support/steps/signIn';

const STORES = ['Safeway', 'Safe Way #1234', 'Kroger', 'The Neighborhood Cooperative Grocery of Upper Sandusky'];
const CLAIMS_BY_DAY = [2, 5, 0, 3, 8, 6, 4];

test('staff follow the budget, the days and the stores, from an empty program to a busy one', async ({
  page,
  server,
  timezoneId,
}) => {
  // The chart counts claims by their shoppers' days, and ends on the reviewer's.
  const [shopper, reviewer] = [await server.signIn(undefined, { timeZone: timezoneId }), await server.reviewer()];
  await server.setProgram({ startDate: shopper.today(-10), endDate: shopper.today(60) });
  await openAs(page, server, reviewer);
  await button(page, /^Reviewer queue/).click();
  await button(page, 'Program').click();
  await expect(shown(page, 'No budget is set.')).toBeVisible();
  await expect(shown(page, 'No claim has been approved yet.')).toBeVisible();
  await expectAccessible(page);

  server.clock.advance(-CLAIMS_BY_DAY.length * DAY_MS);
  const firstDay = formatDate(shopper.today());
  for (const count of CLAIMS_BY_DAY) {
    const sent = [];
    for (let index = 0; index < count; index++) {
      sent.push((await quickClaim(server, shopper, { receipt: { storeName: STORES[index % STORES.length] } })).body);
    }
    server.clock.advance(2 * HOUR_MS);
    for (const [index, { id }] of sent.entries()) {
      if (index < 4) await reviewer.approve({ id });
      else if (index < 7)
        await reviewer.ok('POST', `/review/${id}/reject`, {
          reason: index < 6 ? 'not_food' : 'duplicate',
          note: 'No.',
        });
    }
    server.clock.advance(DAY_MS - 2 * HOUR_MS);
  }
  await changeProgram(server.context.db, { budgetCents: 4000 }, server.clock.now());

  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Budget of $40.00' })).toHaveAttribute('aria-valuenow', '44');
  await expect(shown(page, '$16.80 approved and $0.80 pending.')).toBeVisible();
  await expect(shown(page, `At $2.51 a day, the budget runs out on ${formatDate(shopper.today(8))}.`)).toBeVisible();
  for (const text of [
    /^Their value\$84.00$/,
    /^Median2 hours$/,
    /^Safeway12 items, \$9.60 in rewards12 claims$/,
    /^Not food5 rejections$/,
  ])
    await expect(shown(page, text).first()).toBeVisible();
  await expectAccessible(page);

  const chart = page.getByRole('img', { name: /^Chart of 8 days: 28 claims, \$17.60\. Spend was highest on/ });
  await chart.click({ position: { x: 10, y: 60 } });
  await expect(shown(page, `${firstDay}: 2 claims, $1.60`)).toBeVisible();
  await chart.hover({ position: { x: 60, y: 160 } });
  await expect(shown(page, ': 5 claims, $3.20')).toBeVisible();
  await button(page, 'Show list').click();
  await expect(shown(page, '8 claims, $4.00')).toBeVisible();

  // What was loaded stays through an outage, and says that it may be old.
  await server.pause();
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await expect(shown(page, 'These figures may be out of date')).toBeVisible();
  await expect(shown(page, '8 claims, $4.00')).toBeVisible();
  await expectAccessible(page);
  await server.resume();
  await changeProgram(server.context.db, { budgetCents: 1760 }, server.clock.now());
  await button(page, 'Try again').click();
  await expect(shown(page, 'The budget is spent.')).toBeVisible();
  await expect(shown(page, 'These figures may be out of date')).toBeHidden();
});
