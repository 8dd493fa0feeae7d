import { expect, test } from 'vitest';
import { connectAirwallex } from '../../../app/connectAirwallex';
import { sha256 } from '../../../platform/hash';
import { createAirwallexClient } from '../../../platform/services/airwallex/client';
import { MINUTE_MS } from '../../../platform/time';
import { everythingKeptBy } from '../../../testing/database/storedText';
import { useStorage } from '../../../testing/database/useDatabase';
import { BANK_DETAILS } from '../../../testing/inputs/fixtures';
import { refusal, useDesk } from '../../review/testing/desk';

const save = (account, changes = {}) => account.ok('PUT', '/payout-account', { ...BANK_DETAILS, ...changes });

async function useBankLinks() {
  const desk = await useDesk();
  const links = async () => (await desk.reviewer.ok('GET', `/review/shoppers/${desk.shopper.user.id}`)).linkedAccounts;
  return { ...desk, links };
}

test('one bank account links two accounts, however it is typed, and changing it sheds nothing', async () => {
  const { server, shopper, colleague, links } = await useBankLinks();
  await save(shopper);
  await save(await server.signIn(), { accountNumber: '1111111110123' });
  await save(await server.signIn(), { routingNumber: '011401533' });
  expect(await links()).toEqual([]);

  await save(colleague, { accountNumber: `00 ${BANK_DETAILS.accountNumber}`, accountType: 'savings', firstName: 'Al' });
  await save(colleague, { accountNumber: '55556666' });
  expect(await links()).toMatchObject([{ email: 'staff@example.com', by: ['bank'] }]);
  const { id } = await shopper.claim();
  expect(await colleague.tryToApprove({ id })).toMatchObject(refusal(403, 'own_submission'));
});

test('nothing that is stored gives the number back without the API key', async () => {
  const { server, shopper } = await useBankLinks();
  await save(shopper);
  const { db, airwallex } = server.context;
  const { linkKey } = await db.selectFrom('linkKeys').selectAll().where('kind', '=', 'bank').executeTakeFirst();
  const text = `bank account ${BANK_DETAILS.routingNumber} ${BANK_DETAILS.accountNumber}`;
  const elsewhere = createAirwallexClient({ ...server.airwallex.settings, apiKey: 'another' }, server.clock.now);
  expect([airwallex.keyedHash(text), elsewhere.keyedHash(text), sha256(text)].map((hash) => hash === linkKey)).toEqual([
    true,
    false,
    false,
  ]);

  const kept = await everythingKeptBy(server);
  for (const secret of [BANK_DETAILS.accountNumber, server.airwallex.settings.apiKey])
    expect(kept).not.toContain(secret);
});

test.each([
  ['by 0.1.0', (db) => db.deleteFrom('linkKeys')],
  ['under another API key', (db) => db.updateTable('linkKeys').set({ linkKey: 'old', secretId: 'old' })],
])('a bank account saved %s is keyed from Airwallex, once that answers', async (_how, age) => {
  const { server, shopper, colleague, links } = await useBankLinks();
  await save(shopper);
  await age(server.context.db).where('kind', '=', 'bank').execute();
  await save(colleague);

  server.airwallex.injectFault('getBeneficiary', { status: 503, body: {} });
  await server.sweep();
  expect(await links()).toEqual([]);
  server.clock.advance(MINUTE_MS);
  await server.sweep();
  expect(await links()).toMatchObject([{ email: 'staff@example.com', by: ['bank'] }]);
  expect(server.airwallex.callCount('getBeneficiary')).toBe(2);
});

test.each([
  { status: 404, body: { code: 'not_found' } },
  {
    status: 200,
    body: { beneficiary: { bank_details: { account_routing_value1: '021000021', account_number: '****0123' } } },
  },
])('an answer of %j links no one, is logged, and is not asked for again', async (answer) => {
  const { server, shopper, colleague, links } = await useBankLinks();
  for (const account of [shopper, colleague]) await save(account);
  await server.context.db.deleteFrom('linkKeys').where('kind', '=', 'bank').execute();
  server.airwallex.injectFault('getBeneficiary', answer, Infinity);
  await server.sweep();
  await server.sweep();
  expect(await links()).toEqual([]);
  expect(server.airwallex.callCount('getBeneficiary')).toBe(2);
  expect(server.logLines.join()).toContain('links no one until saved again');
});

test("a trial's hashes outlast a restart, and are no other trial's", async () => {
  const hashIn = async (dataDir) => {
    const { airwallex, stop } = await connectAirwallex({ dataDir }, () => new Date());
    await stop();
    return airwallex.keyedHash('text');
  };
  const [one, other] = [(await useStorage()).DATA_DIR, (await useStorage()).DATA_DIR];
  expect(await hashIn(one)).toBe(await hashIn(one));
  expect(await hashIn(one)).not.toBe(await hashIn(other));
});
