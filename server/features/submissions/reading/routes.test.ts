import { expect, test, vi } from 'vitest';
import { LIMITS } from '../../../../src/utils/domain/limits';
import { drawLabel } from '../../../commands/drawn/labelPicture';
import { drawReceipt } from '../../../commands/drawn/receiptPicture';
import { everythingKeptBy } from '../../../testing/database/storedText';
import { useGate } from '../../../testing/gate';
import { WITH_BEDROCK } from '../../../testing/testServer';
import { readers } from '../../reading/asking/readers';
import { BOUGHT_ON, claimPaper, drawPapers, runOutOfTime, useReaders, useScene } from '../testing/papers';

useReaders();
const { morning } = await drawPapers();
const PRINTED = { purchaseDate: BOUGHT_ON, totalCents: 1048, unavailable: false };

const read = async (shopper, path, photo, more = {}) =>
  shopper.ok('POST', path, { photoKey: await shopper.upload(photo), ...more });

test('with no model set, the own reader gives what is printed, however old, with each line as one unit', async () => {
  const { first } = await useScene();
  const lines = [{ name: 'WHOLE MILK', priceCents: 399, quantity: 2 }];
  expect(await read(first, '/receipts/read', await drawReceipt({ date: '2019-06-14', lines }))).toEqual({
    storeName: expect.stringMatching(/^corner market$/i),
    purchaseDate: '2019-06-14',
    totalCents: 798,
    lines: [{ name: expect.stringMatching(/^whole ?milk$/i), priceCents: 399, quantity: 2, upc: null }],
    alreadyClaimed: false,
    ownClaimId: null,
    ownClaim: null,
    unavailable: false,
  });
});

test("Bedrock's answer comes first, and the own reader's stands in when it fails", async () => {
  const { server, first } = await useScene(WITH_BEDROCK);
  const body = { photoKey: await first.upload(morning) };
  server.bedrock.answerWith({ status: 403, exception: 'AccessDeniedException' });
  expect(await first.ok('POST', '/receipts/read', body)).toMatchObject(PRINTED);

  server.bedrock.answerWith({ input: { storeName: 'The Corner', purchaseDate: null, totalCents: 1048, lines: [] } });
  expect(await first.ok('POST', '/receipts/read', body)).toMatchObject({
    ...PRINTED,
    storeName: 'The Corner',
    totalCents: 1048,
  });
});

test('the own reader works while Bedrock does, and its answer is given when the wait for Bedrock ends', async () => {
  const { server, first } = await useScene(WITH_BEDROCK);
  const photoKey = await first.upload(morning);
  server.bedrock.answerWith({ text: 'Too late.', after: useGate().hold() });
  const wait = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(new AbortController().signal).mockReturnValueOnce(wait.signal);

  const reading = first.ok('POST', '/receipts/read', { photoKey });
  const fingerprints = () => server.context.db.selectFrom('photos').select('fingerprint').execute();
  await expect.poll(fingerprints, { timeout: 20_000 }).toEqual([{ fingerprint: expect.any(String) }]);
  wait.abort();
  expect(await reading).toMatchObject(PRINTED);
});

test('a reading that runs out of time says so, unlike one that finds nothing', async () => {
  const { first } = await useScene();
  expect(await read(first, '/receipts/read')).toMatchObject({ totalCents: null, unavailable: false });
  expect(await read(first, '/barcodes/read')).toMatchObject({ upc: null, bestByDate: null, unavailable: false });
  runOutOfTime();
  expect(await read(first, '/receipts/read', morning)).toMatchObject({ totalCents: null, unavailable: true });
});

test('`near` supplies a missing year, at each asking, from one reading of the photo', async () => {
  const { first } = await useScene();
  const photoKey = await first.upload(await drawLabel({ rows: ['SELL BY JAN 02'] }));
  const run = vi.spyOn(readers, 'run');
  const readings = await Promise.all(
    ['2026-12-31', '2028-01-01'].map((near) => first.ok('POST', '/dates/read', { photoKey, near })),
  );
  expect(readings).toEqual(
    ['2027-01-02', '2028-01-02'].map((bestByDate) => ({
      bestByDate,
      labelledDates: [bestByDate],
      printed: expect.stringMatching(/JAN ?02/),
      unavailable: false,
    })),
  );
  expect(run).toHaveBeenCalledOnce();
  expect((await first.send('POST', '/dates/read', { photoKey })).body.fields).toMatchObject([{ path: 'near' }]);
});

test("a barcode's photo offers the date that it shows, and is not read again for it", async () => {
  const { first } = await useScene();
  const photoKey = await first.upload(await drawLabel({ barcode: '036000291452', rows: ['BEST BY 03/12/27'] }));
  const run = vi.spyOn(readers, 'run');
  const found = { bestByDate: '2027-03-12', labelledDates: ['2027-03-12'], unavailable: false };
  expect(await first.ok('POST', '/barcodes/read', { photoKey })).toEqual({
    upc: '00036000291452',
    isDateInCode: false,
    ...found,
  });
  expect(await first.ok('POST', '/dates/read', { photoKey, near: BOUGHT_ON })).toMatchObject(found);
  expect(run).toHaveBeenCalledOnce();
});

test('dates and barcodes share a daily allowance, apart from that of receipts', async () => {
  const { server, first } = await useScene();
  const body = { photoKey: await first.upload(), near: BOUGHT_ON };
  await first.ok('POST', '/dates/read', body);
  await server.context.db
    .updateTable('dailyUsage')
    .set({ used: LIMITS.labelReadingsPerDay - 1 })
    .execute();
  const statuses = [];
  for (const path of ['/barcodes/read', '/barcodes/read', '/dates/read', '/receipts/read']) {
    statuses.push((await first.send('POST', path, body)).status);
  }
  expect(statuses).toEqual([200, 429, 429, 200]);
});

test('no card or member number is stored, and what was read goes with the account', async () => {
  const { server, first, reviewer } = await useScene();
  await reviewer.ok('POST', `/review/${(await claimPaper(first, morning)).id}/approve`);
  const kept = await everythingKeptBy(server);
  expect(kept).toMatch(/SPINACH/i);
  expect(kept).not.toMatch(/\* ?7391|555000111222/);

  await first.ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.sweep();
  expect(await everythingKeptBy(server)).not.toMatch(/SPINACH/i);
});
