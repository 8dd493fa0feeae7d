import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../platform/time';
import { uniquePhoto } from '../../../testing/inputs/fixtures';
import { useServer } from '../../../testing/useServer';

async function useShopper(options, profile) {
  const server = await useServer(options);
  const shopper = await server.signIn(undefined, profile);
  const send = async (changes) => shopper.send('POST', '/claims', await shopper.claimRequest(changes));
  return { server, shopper, send };
}

const refusal = (status, code, path) => ({ status, body: { code, ...(path && { fields: [{ path }] }) } });

describe('rewards', () => {
  test('each item earns its share up to the cap, whatever the request says', async () => {
    const { shopper } = await useShopper();
    const claim = await shopper.claim({
      items: [{ priceCents: 400, rewardCents: 9999 }, { priceCents: 3000 }, { priceCents: 125 }],
    });
    expect(claim).toMatchObject({
      status: 'pending',
      rewardCents: 405,
      items: [{ rewardCents: 80, daysBefore: 2 }, { rewardCents: 300 }, { rewardCents: 25 }],
    });
    expect(await shopper.ok('GET', `/claims/${claim.id}`)).toEqual(claim);
    expect(await shopper.balances()).toEqual({ pendingCents: 405, availableCents: 0 });
  });

  test('a change of rate applies to new claims and leaves a pending one as it is', async () => {
    const { server, shopper } = await useShopper();
    const { id } = await shopper.claim();
    await server.setProgram({ rewardPercent: 10, rewardCapCents: 50 });
    expect((await shopper.claim({ items: [{ priceCents: 405 }] })).rewardCents).toBe(41);
    await (await server.reviewer()).approve({ id }, {});
    expect(await shopper.balances()).toEqual({ pendingCents: 41, availableCents: 80 });
  });

  test('a price may equal the total and not exceed it', async () => {
    const { send } = await useShopper();
    expect((await send({ receipt: { totalCents: 400 } })).status).toBe(200);
    expect(await send({ receipt: { totalCents: 399 } })).toMatchObject(refusal(422, 'invalid', 'items.0.priceCents'));
  });
});

describe('dates', () => {
  test("today is the shopper's own, on the night before clocks change", async () => {
    const { send } = await useShopper({ startAt: '2027-03-13T23:30:00-08:00' }, { timeZone: 'America/Los_Angeles' });
    const eligible = await send({ receipt: { purchaseDate: '2027-03-13' }, items: [{ bestByDate: '2027-03-16' }] });
    expect(eligible.body.items[0].daysBefore).toBe(3);
    expect((await send({ receipt: { purchaseDate: '2027-03-14' } })).body.message).toMatch(/future/);
  });

  test.each([
    [-1, 422],
    [0, 200],
    [3, 200],
    [4, 422],
  ])('a best-by date %i days ahead gets %i', async (days, status) => {
    const { shopper, send } = await useShopper();
    expect((await send({ items: [{ bestByDate: shopper.today(days) }] })).status).toBe(status);
  });

  test('a receipt may be 14 days old and not 15', async () => {
    const { server, shopper, send } = await useShopper();
    await server.setProgram({ startDate: shopper.today(-30) });
    expect((await send({ receipt: { purchaseDate: shopper.today(-14) } })).status).toBe(200);
    expect(await send({ receipt: { purchaseDate: shopper.today(-15) } })).toMatchObject(
      refusal(422, 'not_eligible', 'receipt.purchaseDate'),
    );
  });

  test('a purchase must fall within the program, and be sent by 7 days after its end', async () => {
    const { server, send } = await useShopper({ startAt: '2027-03-17T12:00:00Z' });
    await server.setProgram({ startDate: '2027-03-08', endDate: '2027-03-10' });
    const statusOf = async (purchaseDate) => (await send({ receipt: { purchaseDate } })).status;
    expect(await Promise.all(['2027-03-07', '2027-03-08', '2027-03-10', '2027-03-11'].map(statusOf))).toEqual([
      422, 200, 200, 422,
    ]);
    server.clock.advance(DAY_MS);
    expect((await send({ receipt: { purchaseDate: '2027-03-10' } })).body.message).toBe(
      'Claims closed on Mar 17, 2027.',
    );
  });

  test.each(['2027-02-30', '2027-01-05T00:00:00Z', '01/05/2027'])('%s is not a date', async (bestByDate) => {
    const { send } = await useShopper();
    expect(await send({ items: [{ bestByDate }] })).toMatchObject(refusal(422, 'invalid', 'items.0.bestByDate'));
  });
});

describe('duplicates', () => {
  test('two forms of one barcode are one item, and two weighed packs are two', async () => {
    const { send } = await useShopper();
    expect(await send({ items: [{ upc: '0 50000 46391 6' }, { upc: '0050000463916' }] })).toMatchObject(
      refusal(409, 'duplicate_item', 'items.1.upc'),
    );
    const { body } = await send({ items: [{ upc: '201234504993' }, { upc: '201234506126' }, { upc: '04963406' }] });
    expect(body.items.map((item) => item.upc)).toEqual(['00201234504993', '00201234506126', '00049000006346']);
  });

  test('a receipt photo is refused for anyone while its claim stands, and is free after a rejection or a deletion', async () => {
    const { server, shopper } = await useShopper();
    const [other, reviewer, bytes] = [await server.signIn(), await server.reviewer(), await uniquePhoto()];
    const claimIt = async (account) =>
      account.send(
        'POST',
        '/claims',
        await account.claimRequest({ receipt: { photoKey: await account.upload(bytes) } }),
      );
    const duplicate = refusal(409, 'duplicate_receipt');

    const first = await claimIt(shopper);
    expect([await claimIt(shopper), await claimIt(other)]).toMatchObject([duplicate, duplicate]);
    await shopper.ok('DELETE', `/claims/${first.body.id}`);
    await reviewer.ok('POST', `/review/${(await claimIt(other)).body.id}/reject`, { reason: 'other', note: 'No.' });
    await reviewer.ok('POST', `/review/${(await claimIt(shopper)).body.id}/approve`);
    expect(await claimIt(other)).toMatchObject(duplicate);
  });
});

describe('a repeated id', () => {
  test('returns the stored claim before any rule runs', async () => {
    const { server, shopper } = await useShopper();
    const request = await shopper.claimRequest();
    const claim = await shopper.ok('POST', '/claims', request);
    await server.setProgram({ maxClaimsPerDay: 1 });
    server.clock.advance(120 * DAY_MS);

    for (const repeat of [request, { ...request, id: request.id.toUpperCase() }, { ...request, items: [] }]) {
      expect(await shopper.ok('POST', '/claims', repeat)).toEqual(claim);
    }
    expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
  });

  test('counts as no further use of its photos', async () => {
    const { server, shopper } = await useShopper();
    const request = await shopper.claimRequest();
    for (let sent = 0; sent < 2; sent++) await shopper.ok('POST', '/claims', request);
    await shopper.ok('DELETE', `/claims/${request.id}`);
    const uses = await server.context.db.selectFrom('photos').select('useCount').distinct().execute();
    expect(uses).toEqual([{ useCount: 0 }]);
  });

  test('does not bring a deleted claim back', async () => {
    const { shopper } = await useShopper();
    const request = await shopper.claimRequest();
    await shopper.ok('POST', '/claims', request);
    await shopper.ok('DELETE', `/claims/${request.id}`);
    expect((await shopper.ok('POST', '/claims', request)).status).toBe('deleted');
    expect((await shopper.balances()).pendingCents).toBe(0);
  });

  test('is free again after a refusal, which stores nothing', async () => {
    const { shopper, send } = await useShopper();
    const { id } = await shopper.claimRequest();
    expect((await send({ id, items: [{ bestByDate: shopper.today(5) }] })).status).toBe(422);
    expect((await shopper.ok('GET', '/home')).latest).toEqual([]);
    expect((await send({ id })).body.status).toBe('pending');
  });
});

describe('the daily limit', () => {
  test('counts deleted claims, which leave History and the pending balance', async () => {
    const { server, shopper, send } = await useShopper({ startAt: '2027-03-10T12:00:00Z' });
    for (let sent = 0; sent < 10; sent++) await shopper.ok('DELETE', `/claims/${(await shopper.claim()).id}`);
    expect(await shopper.ok('GET', '/home')).toMatchObject({ user: { pendingCents: 0 }, latest: [] });
    expect((await shopper.ok('GET', '/submissions')).items).toEqual([]);
    expect(await send()).toMatchObject(refusal(409, 'daily_limit'));
    server.clock.advance(DAY_MS);
    expect((await send()).status).toBe(200);
  });

  test('comes after a duplicate, since it promises that tomorrow will do', async () => {
    const { server, shopper, send } = await useShopper();
    await server.setProgram({ maxClaimsPerDay: 1 });
    const { photoKey } = (await shopper.claim()).receipt;
    expect((await send({ receipt: { photoKey } })).body.code).toBe('duplicate_receipt');
  });
});

test("photos that are unknown or someone else's are named, and the claim is refused", async () => {
  const { server, send } = await useShopper();
  const foreign = await (await server.signIn()).upload();
  const { status, body } = await send({ receipt: { photoKey: foreign }, items: [{ datePhotoKey: 'unknown' }] });
  expect([status, body.code, body.fields.map((field) => field.path)]).toEqual([
    422,
    'photo_missing',
    ['receipt.photoKey', 'items.0.datePhotoKey'],
  ]);
});

test("text stays text, and an image that is not Open Food Facts' is dropped", async () => {
  const { shopper } = await useShopper();
  const productName = `<b>Crème</b> "fraîche"'); drop table users; -- 🥛`;
  const { id } = await shopper.claim({
    receipt: { storeName: ' Corner\u0000\nMarket\ud800' },
    items: [{ productName, brand: ' ', imageUrl: 'https://example.com/a.jpg' }],
  });
  expect(await shopper.ok('GET', `/claims/${id}`)).toMatchObject({
    receipt: { storeName: 'Corner Market' },
    items: [{ productName, brand: null, imageUrl: null }],
  });
});
