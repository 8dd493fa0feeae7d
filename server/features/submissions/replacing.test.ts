import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { upcNumber } from '../../testing/inputs/fixtures';
import { useServer } from '../../testing/useServer';
import { removeUnneededPhotos } from '../photos/testing/uploads';
import { changeProgram } from '../program/changeProgram';

async function useShop(terms = {}) {
  const server = await useServer({ startAt: '2027-03-15T18:00:00Z' });
  await server.setProgram({ startDate: '2027-03-01', endDate: '2027-05-01', ...terms });
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  const reject = ({ id }) =>
    reviewer.ok('POST', `/review/${id}/reject`, { reason: 'other', note: 'The price is off.' });
  const send = (request) => shopper.send('POST', '/claims', request);
  const outcome = async (request) => (await send(request)).body.code ?? 'taken';
  const history = async () => (await shopper.ok('GET', '/submissions')).items.map(({ id, status }) => [id, status]);
  return { server, shopper, reviewer, reject, send, outcome, history };
}

describe('a pending claim', () => {
  test('gives way to its correction, which keeps its photos and its receipt', async () => {
    const { server, shopper, history } = await useShop();
    const first = await shopper.claim();
    const second = await shopper.correct(first, { priceCents: 450 });

    expect(second).toMatchObject({ replaces: first.id, rewardCents: 90, receipt: first.receipt, replacementsLeft: 2 });
    expect(await history()).toEqual([[second.id, 'pending']]);
    expect(await shopper.balances()).toEqual({ pendingCents: 90, availableCents: 0 });
    server.clock.set('2027-03-30T18:00:00Z');
    await removeUnneededPhotos(server.context);
    expect((await shopper.send('GET', `/photos/${first.receipt.photoKey}`)).status).toBe(200);
  });

  test('is untouched by a correction that is refused, at whichever step', async () => {
    const { server, shopper, outcome } = await useShop();
    const [first, other] = [await shopper.claim(), await (await server.signIn()).claim()];
    const own = await shopper.claim();
    const request = shopper.correctionRequest(first);
    expect([
      await outcome(shopper.correctionRequest(first, { bestByDate: '2027-04-01' })),
      await outcome(shopper.correctionRequest(first, { datePhotoKey: other.receipt.photoKey })),
      await outcome({ ...request, receipt: own.receipt }),
      await outcome({ ...request, id: other.id }),
    ]).toEqual(['not_eligible', 'photo_missing', 'duplicate_receipt', 'not_found']);

    expect(await shopper.ok('GET', `/claims/${first.id}`)).toEqual(first);
    expect(await shopper.balances()).toEqual({ pendingCents: 160, availableCents: 0 });
    expect(await outcome(request)).toBe('taken');
  });

  test('that was approved or deleted meanwhile is already handled', async () => {
    const { shopper, reviewer, send } = await useShop();
    const [approved, deleted] = [await shopper.claim(), await shopper.claim()];
    await reviewer.approve(approved, {});
    await shopper.ok('DELETE', `/claims/${deleted.id}`);

    expect(await send(shopper.correctionRequest(approved))).toMatchObject({
      status: 409,
      body: { code: 'already_handled', message: expect.stringContaining('approved'), fields: [{ path: 'replaces' }] },
    });
    expect((await send(shopper.correctionRequest(deleted))).body.message).toContain('deleted');
    expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 80 });
  });

  test('can be corrected for as long as it waits, though its receipt has grown old', async () => {
    const { server, shopper, outcome } = await useShop();
    const first = await shopper.claim({ receipt: { purchaseDate: '2027-03-01' } });
    server.clock.set('2027-03-18T18:00:00Z');
    expect(await outcome(shopper.correctionRequest(first))).toBe('taken');
  });
});

test("`replaces` cannot name another shopper's claim, a Shelfie, itself or nothing", async () => {
  const { server, shopper, send } = await useShop();
  const request = await shopper.claimRequest();
  const others = [await (await server.signIn()).claim(), await shopper.shelfie(), request, { id: randomUUID() }];
  for (const { id } of others) {
    expect((await send({ ...request, replaces: id })).body).toMatchObject({
      code: 'not_found',
      fields: [{ path: 'replaces' }],
    });
  }
});

test('a correction whose reply was lost is answered again, also once it has been corrected itself', async () => {
  const { shopper, send } = await useShop();
  const request = shopper.correctionRequest(await shopper.claim(), { priceCents: 450 });
  const { body: second } = await send(request);
  expect((await send(request)).body).toEqual(second);

  const third = await shopper.correct(second, { priceCents: 500 });
  expect((await send(request)).body).toMatchObject({ id: second.id, status: 'deleted', replacedBy: third.id });
  expect(await shopper.balances()).toEqual({ pendingCents: 100, availableCents: 0 });
});

test('a stored id is answered though the budget is spent and the shopper suspended since', async () => {
  const { server, shopper, reviewer, outcome } = await useShop();
  await changeProgram(server.context.db, { budgetCents: 80 }, server.clock.now());
  const request = await shopper.claimRequest();
  const outcomes = async () => [await outcome(request), await outcome(await shopper.claimRequest())];
  expect(await outcomes()).toEqual(['taken', 'budget_spent']);
  expect(await outcomes()).toEqual(['taken', 'budget_spent']);
  await reviewer.ok('POST', `/review/shoppers/${shopper.user.id}/suspend`, { note: 'Looking into it.' });
  expect(await outcomes()).toEqual(['taken', 'suspended']);
});

test('under a spent budget a correction may use what it frees, and no more', async () => {
  const { server, shopper, outcome, history } = await useShop();
  await changeProgram(server.context.db, { budgetCents: 80 }, server.clock.now());
  const first = await shopper.claim();
  expect(await outcome(shopper.correctionRequest(first, { priceCents: 450 }))).toBe('budget_spent');
  expect(await history()).toEqual([[first.id, 'pending']]);
  expect(await outcome(shopper.correctionRequest(first, { priceCents: 399 }))).toBe('taken');
});

test('a claim is replaced 3 times in a row, which spends no daily allowance and frees none', async () => {
  const { shopper, reject, outcome } = await useShop({ maxClaimsPerDay: 2 });
  const second = await shopper.correct(await shopper.claim());
  await reject(second);
  const third = await shopper.correct(second);
  expect([await outcome(await shopper.claimRequest()), await outcome(await shopper.claimRequest())]).toEqual([
    'taken',
    'daily_limit',
  ]);

  const fourth = await shopper.correct(third);
  expect(fourth.replacementsLeft).toBe(0);
  expect(await outcome(shopper.correctionRequest(fourth))).toBe('not_eligible');
});

describe('a rejected claim', () => {
  test('stays in History, and is replaced only once, even if its correction is deleted', async () => {
    const { shopper, reject, outcome, history } = await useShop();
    const first = await shopper.claim();
    await reject(first);
    const second = await shopper.correct(first);
    expect(await shopper.ok('GET', `/claims/${first.id}`)).toMatchObject({ status: 'rejected', replacedBy: second.id });
    expect(await outcome(shopper.correctionRequest(first))).toBe('already_handled');

    await shopper.ok('DELETE', `/claims/${second.id}`);
    expect(await outcome(shopper.correctionRequest(first))).toBe('already_handled');
    expect(await history()).toEqual([[first.id, 'rejected']]);
  });

  test('is listed as corrected, and names the version of its correction that can be opened', async () => {
    const { shopper, reject } = await useShop();
    const first = await shopper.claim();
    await reject(first);
    const correctionId = async () => (await shopper.ok('GET', `/claims/${first.id}`)).correctionId;
    const second = await shopper.correct(first);
    const third = await shopper.correct(second);
    expect(await correctionId()).toBe(third.id);
    const rows = [
      { id: third.id, replacedBy: null },
      { id: first.id, replacedBy: second.id },
    ];
    expect((await shopper.ok('GET', '/submissions')).items).toMatchObject(rows);
    expect((await shopper.ok('GET', '/home')).latest).toMatchObject(rows);

    await shopper.ok('DELETE', `/claims/${third.id}`);
    expect(await correctionId()).toBeNull();
  });

  test('that is reopened first gives way as a pending one, and one that is corrected first stays rejected', async () => {
    const { shopper, reviewer, reject } = await useShop();
    const [reopened, corrected] = [await shopper.claim(), await shopper.claim()];
    const reopen = async ({ id }) => (await reviewer.send('POST', `/review/${id}/reopen`, {})).body;
    await Promise.all([reject(reopened), reject(corrected)]);
    expect((await reopen(reopened)).status).toBe('pending');
    await Promise.all([shopper.correct(reopened), shopper.correct(corrected)]);

    expect((await reopen(corrected)).code).toBe('already_handled');
    expect(await shopper.balances()).toEqual({ pendingCents: 160, availableCents: 0 });
  });

  test('raises no warning on its corrections, as it does on a claim that does not name it', async () => {
    const { shopper, reviewer, reject } = await useShop();
    const warningsOn = async ({ id }) => (await reviewer.ok('GET', `/review/${id}`)).warnings.map(({ code }) => code);
    const first = await shopper.claim();
    await reject(first);
    const third = await shopper.correct(await shopper.correct(first));
    expect(await warningsOn(third)).toEqual([]);

    await shopper.ok('DELETE', `/claims/${third.id}`);
    expect(await warningsOn(await shopper.claim({ receipt: first.receipt }))).toEqual(['rejected_before']);
  });

  test.each([
    ['age', '2027-05-01'],
    ['closing', '2027-03-08'],
  ])("counts its %s from the first submission for 7 days, by the shopper's calendar", async (_, endDate) => {
    const { server, shopper, reject, outcome } = await useShop({ endDate });
    await shopper.ok('PATCH', '/me', { timeZone: 'America/Los_Angeles' });
    const bought = { receipt: { purchaseDate: '2027-03-01' } };
    const [one, other] = [await shopper.claim(bought), await shopper.claim(bought)];
    server.clock.set('2027-03-20T23:00:00-07:00');
    await Promise.all([reject(one), reject(other)]);

    server.clock.set('2027-03-27T23:59:00-07:00');
    expect(await shopper.correct(one)).toMatchObject({ firstSentOn: '2027-03-15' });
    server.clock.set('2027-03-28T00:00:00-07:00');
    expect(await outcome(shopper.correctionRequest(other))).toBe('not_eligible');
  });

  test('may be corrected to a purchase date after its first submission, but not to a future one', async () => {
    const { server, shopper, reject, outcome } = await useShop();
    const first = await shopper.claim();
    await reject(first);
    server.clock.set('2027-03-16T18:00:00Z');
    const boughtOn = (purchaseDate) =>
      shopper.correctionRequest({ ...first, receipt: { ...first.receipt, purchaseDate } });
    expect([await outcome(boughtOn('2027-03-17')), await outcome(boughtOn('2027-03-16'))]).toEqual([
      'not_eligible',
      'taken',
    ]);
  });
});

test('a rejected Shelfie can be sent again that day, once, with its photo', async () => {
  const { shopper, reject } = await useShop();
  const request = await shopper.shelfieRequest();
  const first = await shopper.ok('POST', '/shelfies', request);
  await reject(first);
  const again = (changes) => shopper.send('POST', '/shelfies', { ...request, id: randomUUID(), ...changes });

  const { body: second } = await again({ replaces: first.id, shelfPriceCents: 299 });
  expect(second).toMatchObject({ status: 'pending', replaces: first.id, photoKey: first.photoKey });
  expect((await again({})).body.code).toBe('duplicate_shelfie');
  expect((await again({ replaces: first.id, upc: upcNumber(1) })).body.code).toBe('already_handled');
  expect((await again({ replaces: second.id })).status).toBe(200);
  expect(await shopper.balances()).toEqual({ pendingCents: 25, availableCents: 0 });
});

describe("a Shelfie's correction", () => {
  async function useShelfie() {
    const shop = await useShop();
    const request = await shop.shopper.shelfieRequest({ bestByDate: '2027-03-15' });
    const first = await shop.shopper.ok('POST', '/shelfies', request);
    const correct = async ({ id }, changes) =>
      (await shop.shopper.send('POST', '/shelfies', { ...request, id: randomUUID(), replaces: id, ...changes })).body;
    return { ...shop, first, correct };
  }

  test('is judged and priced as on the day when it was first sent, for as long as it waits', async () => {
    const { server, first, correct } = await useShelfie();
    await server.setProgram({ endDate: '2027-03-16', shelfieRewardCents: 10 });
    server.clock.set('2027-03-25T18:00:00Z');
    expect(await correct(first, { bestByDate: '2027-03-25' })).toMatchObject({ code: 'not_eligible' });
    const second = await correct(first, { bestByDate: '2027-03-17' });
    expect(second).toMatchObject({ status: 'pending', daysBefore: 2, rewardCents: 25 });
    expect(await correct(second)).toMatchObject({ status: 'pending', daysBefore: 0, rewardCents: 25 });
  });

  test('mends a mistyped date for 3 days after a rejection, though that date has passed', async () => {
    const { server, shopper, reject, first, correct } = await useShelfie();
    const other = await shopper.shelfie({ upc: upcNumber(1) });
    server.clock.set('2027-03-17T18:00:00Z');
    await Promise.all([reject(first), reject(other)]);

    server.clock.set('2027-03-20T23:59:00Z');
    expect(await correct(first, { bestByDate: '2027-03-16' })).toMatchObject({ status: 'pending', daysBefore: 1 });
    server.clock.set('2027-03-21T00:00:00Z');
    expect(await correct(other, { upc: upcNumber(1), bestByDate: '2027-03-21' })).toMatchObject({
      code: 'not_eligible',
      message: 'The last day to correct this Shelfie was Mar 20, 2027.',
      fields: [{ path: 'replaces' }],
    });
  });

  test('cannot repeat what was reported on that day, nor can a rejected one be reopened beside it', async () => {
    const { server, shopper, reviewer, reject, first, correct } = await useShelfie();
    const [one, other] = [await shopper.shelfie({ upc: upcNumber(1) }), await shopper.shelfie({ upc: upcNumber(2) })];
    server.clock.set('2027-03-16T18:00:00Z');
    expect(await correct(one)).toMatchObject({ code: 'duplicate_shelfie' });

    await reject(first);
    expect(await correct(one)).toMatchObject({ status: 'pending' });
    server.clock.set('2027-03-17T18:00:00Z');
    expect(await correct(other)).toMatchObject({ code: 'duplicate_shelfie' });
    expect((await reviewer.send('POST', `/review/${first.id}/reopen`, {})).body.code).toBe('duplicate_shelfie');
  });
});
