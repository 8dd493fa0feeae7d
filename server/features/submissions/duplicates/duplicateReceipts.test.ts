import { describe, expect, test, vi } from 'vitest';
import { LIMITS } from '../../../../src/utils/domain/limits';
import { DAY_MS } from '../../../platform/time';
import { WorkerError } from '../../../platform/workers/tasks';
import { uniquePhoto, upcNumber } from '../../../testing/inputs/fixtures';
import { readers } from '../../reading/asking/readers';
import { AS_PRINTED, claimPaper, drawPapers, RETYPED, runOutOfTime, useReaders, useScene } from '../testing/papers';

useReaders();
const { morning, morningAgain, evening } = await drawPapers();
const DUPLICATE = { status: 409, body: { code: 'duplicate_receipt', fields: [{ path: 'receipt.photoKey' }] } };

async function send(shopper, photoKey, changes = AS_PRINTED) {
  const request = await shopper.claimRequest({ ...changes, receipt: { ...changes.receipt, photoKey } });
  return shopper.send('POST', '/claims', request);
}

async function readUpload(shopper, photo) {
  const photoKey = await shopper.upload(photo);
  return { photoKey, ...(await shopper.ok('POST', '/receipts/read', { photoKey })) };
}

test('the same JPEG with one byte appended is refused, without being read', async () => {
  const { first, second } = await useScene();
  await claimPaper(first, morning);
  const photoKey = await second.upload(Buffer.concat([morning, Buffer.from([0])]));
  expect(await send(second, photoKey, RETYPED)).toMatchObject(DUPLICATE);
  runOutOfTime();
  expect(await second.ok('POST', '/receipts/read', { photoKey })).toMatchObject({
    alreadyClaimed: true,
    unavailable: true,
  });
});

test('a second photo at another angle, with another store and total typed, is refused at step 1 and on sending', async () => {
  const { first, second } = await useScene();
  const { photoKey } = await readUpload(first, morning);
  const { id } = (await send(first, photoKey)).body;

  const again = await readUpload(second, morningAgain);
  expect(again).toMatchObject({ alreadyClaimed: true, ownClaimId: null });
  expect(await send(second, again.photoKey, RETYPED)).toMatchObject(DUPLICATE);
  expect(await first.ok('POST', '/receipts/read', { photoKey })).toMatchObject({
    alreadyClaimed: true,
    ownClaimId: id,
  });

  await first.ok('DELETE', `/claims/${id}`);
  expect(await second.ok('POST', '/receipts/read', again)).toMatchObject({ alreadyClaimed: false });
  expect((await send(second, again.photoKey)).status).toBe(200);
});

test("a paid receipt stays claimed when its account is erased, and an unclaimed one's keys go with its photo", async () => {
  const { server, first, second, reviewer } = await useScene();
  const paid = await claimPaper(first, morning);
  await reviewer.approve(paid);
  const { photoKey } = paid.receipt;
  expect(await first.ok('POST', '/receipts/read', { photoKey })).toMatchObject({
    alreadyClaimed: true,
    ownClaimId: null,
  });
  await first.ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.sweep();
  expect(await readUpload(second, morningAgain)).toMatchObject({ alreadyClaimed: true });

  server.clock.advance(8 * DAY_MS);
  await server.sweep();
  expect(await server.context.db.selectFrom('paperKeys').select('photoKey').distinct().execute()).toEqual([
    { photoKey },
  ]);
});

describe("the store, date, total and a barcode of the shopper's own claim", () => {
  test('are refused when the photos show nothing, and are taken if one of them differs or the shopper does', async () => {
    const { first, second } = await useScene();
    await first.claim(AS_PRINTED);
    const sendWith = async (shopper, receipt, items = [{}]) =>
      send(shopper, await shopper.upload(), { receipt: { ...AS_PRINTED.receipt, ...receipt }, items });
    const otherItem = { upc: upcNumber(7) };

    expect(await sendWith(first, { storeName: 'CORNER-MARKET' }, [otherItem, { upc: upcNumber(0) }])).toMatchObject(
      DUPLICATE,
    );
    const taken = [
      await sendWith(first, { storeName: 'Hillside Foods' }),
      await sendWith(first, { purchaseDate: '2027-03-09' }),
      await sendWith(first, { totalCents: 1049 }),
      await sendWith(first, {}, [otherItem]),
      await sendWith(second, {}),
    ];
    expect(taken.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  });

  test('are refused days later, and are free after a rejection', async () => {
    const { server, first, reviewer } = await useScene();
    const { id } = await claimPaper(first, await uniquePhoto());
    server.clock.advance(13 * DAY_MS);
    expect(await send(first, await first.upload())).toMatchObject(DUPLICATE);
    await reviewer.ok('POST', `/review/${id}/reject`, { reason: 'unreadable_photo', note: 'It is blurred.' });
    expect((await send(first, await first.upload())).status).toBe(200);
  });

  test('are taken for two trips for the same milk, at 09:10 and 17:45, with no reading asked for', async () => {
    const { first, reviewer } = await useScene();
    const claims = [await claimPaper(first, morning), await claimPaper(first, evening)];
    expect(await send(first, await first.upload(morningAgain))).toMatchObject(DUPLICATE);

    for (const { id } of claims) {
      expect((await reviewer.ok('GET', `/review/${id}`)).warnings).toEqual([]);
      await reviewer.approve({ id });
    }
    expect(await first.balances()).toEqual({ pendingCents: 0, availableCents: 160 });
  });

  test('are refused, and not put off for ever, when a receipt cannot be read in time', async () => {
    const { first } = await useScene();
    await claimPaper(first, morning);
    const run = vi.spyOn(readers, 'run').mockRejectedValue(new WorkerError('deadline', 'It ran too long.'));
    const waits = vi.spyOn(AbortSignal, 'timeout');
    expect(await send(first, await first.upload(evening))).toMatchObject(DUPLICATE);
    expect(run).toHaveBeenCalledTimes(2);
    expect(Math.max(...waits.mock.calls.flat())).toBeGreaterThan(LIMITS.secondsPerPhoto * 1000);
  });

  test('get an answer that can be retried while the reader is too busy, and a resend gets the stored claim', async () => {
    const { first } = await useScene();
    const stored = await claimPaper(first, morning);
    runOutOfTime();
    expect(await send(first, await first.upload(evening))).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
    expect(await first.ok('POST', '/claims', stored)).toEqual(stored);
  });
});
