import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { BANK_DETAILS } from '../../../testing/inputs/fixtures';
import { ANSWERS } from '../../../testing/standIns/airwallexAnswers';
import { DAY_MS, MINUTE_MS } from '../../time';
import { createAirwallexClient } from './client';
import { startAirwallexStandIn } from './standIn/standIn';
import { createTransport } from './transport';

const START = '2027-03-01T12:00:00.000Z';

async function connect() {
  const clock = { elapsedMs: 0, now: () => new Date(Date.parse(START) + clock.elapsedMs) };
  const standIn = await startAirwallexStandIn({ now: clock.now });
  onTestFinished(standIn.stop);
  const client = createAirwallexClient(standIn.settings, clock.now);
  const order = {
    requestId: randomUUID(),
    userId: 'user',
    beneficiaryId: standIn.books.addBeneficiary(),
    amountCents: 123_405,
  };
  return { clock, standIn, client, order };
}

test('one token serves every call, concurrent ones too, and is replaced before it expires', async () => {
  const { clock, standIn, client } = await connect();
  await Promise.all([1, 2, 3].map(() => client.createBeneficiary(BANK_DETAILS)));
  clock.elapsedMs = 24 * MINUTE_MS;
  await client.createBeneficiary(BANK_DETAILS);
  expect(standIn.callCount('login')).toBe(1);

  clock.elapsedMs = 31 * MINUTE_MS;
  await client.createBeneficiary(BANK_DETAILS);
  expect([standIn.callCount('login'), standIn.callCount('createBeneficiary')]).toEqual([2, 5]);
});

test('a token that is refused is replaced once, and the same request is sent again', async () => {
  const { standIn, client, order } = await connect();
  standIn.injectFault('createTransfer', ANSWERS.expiredToken, 3);
  await expect(client.createTransfer(order)).rejects.toMatchObject({ status: 401 });
  await client.createTransfer(order);
  expect(standIn.books.transfers()).toMatchObject([
    { request_id: order.requestId, transfer_amount: '1234.05', metadata: '{"user_id":"user"}' },
  ]);
});

test('a failed login is not remembered', async () => {
  const { standIn, client, order } = await connect();
  standIn.injectFault('login', ANSWERS.outage);
  await expect(client.createTransfer(order)).rejects.toThrow('Could not log in');
  await expect(client.createTransfer(order)).resolves.toMatchObject({ status: 'PROCESSING' });
});

test('a search finds a transfer made on any day of a range that is longer than the 30-day cap', async () => {
  const { clock, client, order } = await connect();
  const made = [];
  for (const day of [0, 25, 26, 26.5, 27, 30, 53, 54, 60]) {
    clock.elapsedMs = day * DAY_MS;
    made.push(await client.createTransfer({ ...order, requestId: randomUUID() }));
  }
  for (const transfer of made) expect(await client.findTransfer(transfer.requestId, START)).toEqual(transfer);
  expect(await client.findTransfer(randomUUID(), START)).toBeUndefined();
});

test('a failure is read in the shape of either API version', async () => {
  const { standIn, client } = await connect();
  for (const failure of [{ failure_reason: 'Closed' }, { failure: { code: '90101', message: 'Closed' } }]) {
    standIn.injectFault('getTransfer', {
      status: 200,
      body: {
        id: 'a',
        request_id: 'b',
        status: 'FAILED',
        transfer_amount: 12.1,
        created_at: '2027-03-01T04:00:00+0000',
        ...failure,
      },
    });
    expect(await client.getTransfer('a')).toMatchObject({
      failureReason: 'Closed',
      amountCents: 1210,
      createdAt: '2027-03-01T04:00:00.000Z',
    });
  }
});

test('the stand-in refuses a repeated request id for 7 days, and then pays it again', async () => {
  const { clock, standIn, client, order } = await connect();
  await client.createTransfer(order);
  clock.elapsedMs = 7 * DAY_MS - 1;
  await expect(client.createTransfer({ ...order, amountCents: 1 })).rejects.toMatchObject({
    codes: ['duplicate_request_id'],
  });
  clock.elapsedMs = 7 * DAY_MS;
  await client.createTransfer(order);
  expect(standIn.books.transfers()).toHaveLength(2);
});

test('the stand-in refuses an amount in cents and a search of more than 30 days', async () => {
  const { clock, standIn } = await connect();
  const { call } = createTransport(standIn.settings, clock.now);
  await expect(call('POST', '/transfers/create', { transfer_amount: '1200' })).rejects.toMatchObject({
    sources: expect.arrayContaining(['transfer_amount']),
  });
  await expect(call('GET', '/transfers?request_id=a&from_created_at=2027-01-29T12:00:00Z')).rejects.toMatchObject({
    sources: ['from_created_at'],
  });
});
