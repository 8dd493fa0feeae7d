import { expect, test } from 'vitest';
import { LIMITS } from '../../../../src/utils/domain/limits';
import { DAY_MS } from '../../../platform/time';
import { BANK_DETAILS } from '../../../testing/inputs/fixtures';
import { useServer } from '../../../testing/useServer';

// At 10:30 UTC these three are on three dates.
const ZONES = ['Pacific/Pago_Pago', 'UTC', 'Pacific/Kiritimati'];

async function exhausted(timeZone) {
  const server = await useServer({ startAt: '2027-03-10T10:30:00Z' });
  const shopper = await server.signIn(undefined, { timeZone });
  const spend = async () => (await shopper.send('PUT', '/payout-account', BANK_DETAILS)).status;
  for (let count = 0; count < LIMITS.bankChangesPerDay; count++) expect(await spend()).toBe(200);
  return { server, shopper, spend };
}

test.each([
  ['east', ZONES],
  ['west', ZONES.toReversed()],
])('moving %s gives no second daily allowance', async (_name, [home, ...others]) => {
  const { shopper, spend } = await exhausted(home);
  for (const timeZone of others) {
    await shopper.ok('PATCH', '/me', { timeZone });
    expect(await spend()).toBe(429);
  }
});

test('a date that has been used gives no second allowance when it begins again further west', async () => {
  const { server, shopper, spend } = await exhausted('Pacific/Kiritimati');
  await shopper.ok('PATCH', '/me', { timeZone: 'Asia/Tokyo' });
  server.clock.set('2027-03-10T15:01:00Z');
  expect(await spend()).toBe(429);
  server.clock.advance(DAY_MS);
  expect(await spend()).toBe(200);
});

test('what was used while the clock was months ahead does not last until then', async () => {
  const { server, spend } = await exhausted('UTC');
  server.clock.advance(-90 * DAY_MS);
  expect(await spend()).toBe(200);
});
