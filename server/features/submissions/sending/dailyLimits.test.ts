import { expect, test } from 'vitest';
import { LIMITS } from '../../../../src/utils/domain/limits';
import { useServer } from '../../../testing/useServer';

async function useTraveller(startAt, maxClaimsPerDay = 1) {
  const server = await useServer({ startAt });
  await server.setProgram({ startDate: '2027-03-01', maxClaimsPerDay });
  const shopper = await server.signIn();
  const moveTo = (timeZone) => shopper.ok('PATCH', '/me', { timeZone });
  const claim = async () => {
    const request = await shopper.claimRequest({ receipt: { purchaseDate: '2027-03-08' } });
    return (await shopper.send('POST', '/claims', request)).body.code ?? 'taken';
  };
  const claimFrom = async (timeZone, at?) => {
    if (at) server.clock.set(at);
    await moveTo(timeZone);
    return claim();
  };
  return { server, shopper, moveTo, claim, claimFrom };
}

// At 10:30 UTC it is March 9, 10 and 11 in these.
const THREE_DATES = ['Pacific/Pago_Pago', 'America/New_York', 'Pacific/Kiritimati'];

test.each([
  ['east', THREE_DATES],
  ['west', THREE_DATES.toReversed()],
])('going %s through three dates at 10:30 UTC gives one allowance of claims, and one Shelfie', async (_, zones) => {
  const { shopper, moveTo, claim } = await useTraveller('2027-03-10T10:30:00Z', 2);
  const [claims, shelfies] = [[], []];
  for (const zone of zones) {
    await moveTo(zone);
    claims.push(await claim(), await claim());
    const request = await shopper.shelfieRequest({ bestByDate: '2027-03-11' });
    shelfies.push((await shopper.send('POST', '/shelfies', request)).body.code ?? 'taken');
  }
  expect(claims).toEqual(['taken', 'taken', ...Array(4).fill('daily_limit')]);
  expect(shelfies).toEqual(['taken', 'duplicate_shelfie', 'duplicate_shelfie']);
});

test('moving to a zone whose midnight has just passed begins no new day', async () => {
  const { claimFrom } = await useTraveller('2027-03-10T09:58:00Z');
  expect(await claimFrom('America/New_York')).toBe('taken');
  expect(await claimFrom('Pacific/Kiritimati', '2027-03-10T10:01:00Z')).toBe('daily_limit');
  expect(await claimFrom('Pacific/Tongatapu', '2027-03-10T11:01:00Z')).toBe('daily_limit');
  expect(await claimFrom('Pacific/Tongatapu', '2027-03-11T05:01:00Z')).toBe('taken');
});

test('a date that has had its allowance gives no second one in a zone that reaches it later', async () => {
  const { claimFrom } = await useTraveller('2027-03-10T10:30:00Z');
  expect(await claimFrom('Pacific/Kiritimati')).toBe('taken');
  expect(await claimFrom('Pacific/Honolulu', '2027-03-12T09:00:00Z')).toBe('daily_limit');
});

test('a traveller has a new day each morning, going east and coming back', async () => {
  const { claimFrom } = await useTraveller('2027-03-10T20:00:00-08:00');
  expect(await claimFrom('America/Los_Angeles')).toBe('taken');
  expect(await claimFrom('America/New_York', '2027-03-11T06:00:00-05:00')).toBe('taken');
  expect(await claimFrom('America/Los_Angeles', '2027-03-12T00:01:00-08:00')).toBe('taken');
});

test("a new account's first zone applies at once, and its next day starts at its own midnight", async () => {
  const { claim, claimFrom } = await useTraveller('2027-03-10T20:00:00Z', 2);
  expect([await claim(), await claimFrom('America/Los_Angeles'), await claim()]).toEqual([
    'taken',
    'taken',
    'daily_limit',
  ]);
  expect(await claimFrom('America/Los_Angeles', '2027-03-10T23:59:00-08:00')).toBe('daily_limit');
  expect(await claimFrom('America/Los_Angeles', '2027-03-11T00:00:00-08:00')).toBe('taken');
});

test.each([
  ['through three dates', '10:30', '10:30', THREE_DATES],
  ['to where midnight has just passed', '09:58', '10:01', THREE_DATES.slice(1)],
])('moving %s gives no new allowance of readings either', async (_, spentAt, movedAt, [home, ...abroad]) => {
  const { server, shopper, moveTo } = await useTraveller(`2027-03-10T${spentAt}:00Z`);
  const body = { photoKey: await shopper.upload() };
  const readFrom = async (zone) => {
    await moveTo(zone);
    return (await shopper.send('POST', '/barcodes/read', body)).status;
  };
  expect(await readFrom(home)).toBe(200);
  const usage = server.context.db.updateTable('dailyUsage').where('noun', 'like', '%barcode%');
  await usage.set({ used: LIMITS.labelReadingsPerDay }).execute();

  server.clock.set(`2027-03-10T${movedAt}:00Z`);
  for (const zone of abroad) expect(await readFrom(zone)).toBe(429);
  server.clock.set('2027-03-11T11:00:00Z');
  expect(await readFrom('Pacific/Kiritimati')).toBe(200);
});
