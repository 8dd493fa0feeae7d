import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../platform/time';
import { useServer } from '../../testing/useServer';

/** The program ends on March 1, so claims close after March 8. The shopper has $4.01, and lives in Chicago. */
async function lastDay() {
  const server = await useServer({ startAt: '2027-03-01T18:00:00Z' });
  await server.setProgram({ endDate: '2027-03-01' });
  const [shopper, reviewer] = [
    await server.signIn(undefined, { timeZone: 'America/Chicago' }),
    await server.reviewer(),
  ];
  await shopper.earn(401, reviewer);
  return {
    server,
    shopper,
    reviewer,
    async mailAt(instant, { user } = shopper) {
      server.clock.set(instant);
      await server.sweep();
      return server.mailbox.noticesFor(user.email).filter(({ text }) => text.includes('no minimum'));
    },
  };
}

const EIGHTH_DAY = '2027-03-09T12:00:01Z';
const later = (ms) => new Date(Date.parse(EIGHTH_DAY) + ms).toISOString();

test("$4.01 can be withdrawn on the eighth day after the end, by the shopper's own calendar", async () => {
  const { server, shopper } = await lastDay();
  await shopper.addBankDetails();
  const withdraw = async () => (await shopper.send('POST', '/payouts', { id: randomUUID() })).body;
  server.clock.set('2027-03-09T05:59:00Z');
  expect(await withdraw()).toMatchObject({ code: 'below_minimum' });
  server.clock.set('2027-03-09T06:00:00Z');
  expect(await withdraw()).toMatchObject({ amountCents: 401 });
  expect(await withdraw()).toMatchObject({ code: 'below_minimum', message: 'You have nothing available to withdraw.' });
});

test('a deletion then pays the $4.01 out, and never forfeits it on the word of an older dialog', async () => {
  const { server, shopper } = await lastDay();
  server.clock.set(EIGHTH_DAY);
  const remove = async (shown?) => (await shopper.send('DELETE', '/me', { confirm: 'DELETE', shown })).body;
  expect((await remove()).code).toBe('payout_account_missing');
  await shopper.addBankDetails();
  expect((await remove({ payoutCents: 0, forfeitCents: 401, pendingCents: 0, last4: null })).code).toBe(
    'terms_changed',
  );
  expect(await remove()).toEqual({ status: 'closing' });
  expect(await shopper.payouts()).toMatchObject([{ amountCents: 401 }]);
});

test('those with money left are mailed once when claims close, and again only after a later end', async () => {
  const { server, shopper, mailAt } = await lastDay();
  const emptyHanded = await server.signIn();
  await shopper.ok('PATCH', '/me', { mailsDecisions: false });
  expect(await mailAt('2027-03-08T23:00:00Z')).toEqual([]);
  expect(await mailAt(EIGHTH_DAY)).toMatchObject([
    { subject: 'You have $4.01 left to withdraw', text: expect.stringMatching(/Mar 8, 2027.*Add your bank details/) },
  ]);
  expect(await mailAt(later(DAY_MS))).toHaveLength(1);
  expect(await mailAt(later(DAY_MS), emptyHanded)).toEqual([]);

  await server.setProgram({ endDate: '2027-03-11' });
  expect(await mailAt(later(9 * DAY_MS))).toHaveLength(1);
  expect(await mailAt(later(10 * DAY_MS))).toHaveLength(2);
});

test.each([
  [true, 'Your claim was approved: you earned $0.80'],
  [false, 'You have $0.80 left to withdraw'],
])('money approved after claims have closed is told too, with mailsDecisions %s', async (mailsDecisions, subject) => {
  const { server, reviewer, mailAt } = await lastDay();
  const late = await server.signIn();
  await late.ok('PATCH', '/me', { mailsDecisions });
  const { id } = await late.claim();
  expect(await mailAt(EIGHTH_DAY, late)).toEqual([]);
  await reviewer.approve({ id });
  await mailAt(later(HOUR_MS), late);
  expect(await mailAt(later(DAY_MS), late)).toMatchObject([{ subject }]);
});

test('a suspended shopper is not asked to withdraw until they are restored', async () => {
  const { server, shopper, reviewer, mailAt } = await lastDay();
  await reviewer.ok('POST', `/review/shoppers/${shopper.user.id}/suspend`, { note: 'Checking.' });
  // Its approval is then mailed after the close as well, so two events tell of the same money.
  expect(await mailAt(EIGHTH_DAY)).toEqual([]);
  await reviewer.ok('POST', `/review/shoppers/${shopper.user.id}/restore`, {});
  expect(await mailAt(later(HOUR_MS))).toMatchObject([{ subject: 'You have $4.01 left to withdraw' }]);
  expect(await server.context.db.selectFrom('notices').selectAll().execute()).toEqual([]);
});
