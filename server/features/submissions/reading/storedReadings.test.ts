import { expect, onTestFinished, test, vi } from 'vitest';
import { drawLabel } from '../../../commands/drawn/labelPicture';
import { DAY_MS } from '../../../platform/time';
import { WorkerError } from '../../../platform/workers/tasks';
import { everythingKeptBy } from '../../../testing/database/storedText';
import { WITH_BEDROCK } from '../../../testing/testServer';
import { readers } from '../../reading/asking/readers';
import { READER_VERSIONS } from '../../reading/stored/storedForms';
import { sectionOf } from '../../reading/testing/longReceipt';
import { AS_PRINTED, BOUGHT_ON, claimPaper, drawPapers, useReaders, useScene } from '../testing/papers';
import { printedReading } from '../testing/printedReading';

useReaders();
const { morning, evening } = await drawPapers();
const UPC = '036000291452';
const label = await drawLabel({ barcode: UPC });

const MORNING = printedReading({ date: BOUGHT_ON, time: '09:10' });
const BETTER = printedReading({ date: BOUGHT_ON, time: '09:10', taxCents: 50 });

const readAs = (reading) => vi.spyOn(readers, 'run').mockClear().mockResolvedValue(reading);
const crash = () => vi.spyOn(readers, 'run').mockRejectedValue(new WorkerError('crashed', 'The reader crashed.'));
const marksIn = async (reviewer) => (await reviewer.ok('GET', '/review/queue')).items[0].marks;
const overwrite = ({ context }, key, values) =>
  context.db.updateTable('photos').set(values).where('key', '=', key).execute();

function raiseVersion(sought) {
  READER_VERSIONS[sought]++;
  onTestFinished(() => void READER_VERSIONS[sought]--);
}

test.each([
  ['cut short', { receiptFindings: '{"storeName":' }],
  ['of another shape', { receiptFindings: '{"lines":7}' }],
  ['with a damaged fingerprint', { fingerprint: '?' }],
])('a stored reading that is %s counts as unread, and is read again', async (_, damage) => {
  const { server, first, reviewer } = await useScene();
  readAs(MORNING);
  const { id, receipt } = await claimPaper(first, morning);
  await server.sweep();
  await overwrite(server, receipt.photoKey, damage);

  crash();
  expect((await reviewer.tryToApprove({ id }, {})).body.code).toBe('receipt_unread');
  const run = readAs(MORNING);
  expect((await reviewer.ok('GET', `/review/${id}`)).reading).toMatchObject({ totalCents: 1048 });
  expect((await reviewer.approve({ id }, {})).status).toBe('approved');
  expect(run).toHaveBeenCalledOnce();
});

test("a label's damaged reading is read again, and Bedrock's is asked for again", async () => {
  const { server, first } = await useScene(WITH_BEDROCK);
  const [labelKey, photoKey] = [await first.upload(label), await first.upload()];
  await overwrite(server, labelKey, { barcodeFindings: '[]', dateFindings: 'x' });
  await overwrite(server, photoKey, { reading: '{"lines":null}', ocrRaw: '{}' });
  server.bedrock.answerWith({ input: { totalCents: 1234 } });

  expect((await first.ok('POST', '/barcodes/read', { photoKey: labelKey })).upc).toContain(UPC);
  expect(await first.ok('POST', '/receipts/read', { photoKey })).toMatchObject({ totalCents: 1234 });
});

test('a reading with no version is of the first, and stands', async () => {
  const { server, first } = await useScene();
  const photoKey = await first.upload(morning);
  const { findings, fingerprint } = MORNING;
  await overwrite(server, photoKey, { receiptFindings: JSON.stringify(findings), fingerprint });
  const run = readAs(BETTER);
  expect(await first.ok('POST', '/receipts/read', { photoKey })).toMatchObject({ totalCents: 1048 });
  expect(run).not.toHaveBeenCalled();
});

test("a newer reader reads a pending claim's photos again, once, and until then the old reading serves", async () => {
  const { server, first, reviewer } = await useScene();
  readAs(MORNING);
  const { id, receipt } = await claimPaper(first, morning);
  await server.sweep();
  raiseVersion('receipt');
  const totalShown = async () => (await reviewer.ok('GET', `/review/${id}`)).reading.totalCents;

  crash();
  expect(await totalShown()).toBe(1048);
  expect(await first.ok('POST', '/receipts/read', { photoKey: receipt.photoKey })).toMatchObject({
    totalCents: 1048,
    unavailable: false,
  });
  await server.sweep();
  const marksBefore = await marksIn(reviewer);
  expect(marksBefore).not.toContain('unread');

  readAs(BETTER);
  expect(await totalShown()).toBe(1098);
  const run = readAs(MORNING);
  await server.sweep();
  expect(await totalShown()).toBe(1098);
  expect(run).not.toHaveBeenCalled();
  expect(await marksIn(reviewer)).not.toEqual(marksBefore);
});

test("a paid receipt's old reading catches twins, and is replaced only when that is asked for", async () => {
  const { server, first, second, reviewer } = await useScene();
  readAs(MORNING);
  const { id, receipt } = await claimPaper(first, morning);
  await reviewer.approve({ id }, {});
  raiseVersion('receipt');
  const isClaimed = async (reading) => {
    readAs(reading);
    return (await second.ok('POST', '/receipts/read', { photoKey: await second.upload(evening) })).alreadyClaimed;
  };

  const run = readAs(BETTER);
  await server.sweep();
  await reviewer.ok('GET', `/review/${id}`);
  expect(run).not.toHaveBeenCalled();
  expect([await isClaimed(MORNING), await isClaimed(BETTER)]).toEqual([true, false]);

  expect(await first.ok('POST', '/receipts/read', { photoKey: receipt.photoKey })).toMatchObject({ totalCents: 1098 });
  expect(await isClaimed(BETTER)).toBe(true);
});

test('a newer reader that makes nothing of a photo leaves its fingerprint', async () => {
  const { first, second } = await useScene();
  readAs(MORNING);
  const { photoKey } = (await claimPaper(first, morning)).receipt;
  await first.ok('POST', '/receipts/read', { photoKey });
  raiseVersion('receipt');
  const findings = { storeName: null, purchaseDate: null, totalCents: null, minuteOfDay: null, lines: [] };
  readAs({ findings, fingerprint: '' });
  await first.ok('POST', '/receipts/read', { photoKey });

  readAs(MORNING);
  const twin = await second.ok('POST', '/receipts/read', { photoKey: await second.upload(evening) });
  expect(twin.alreadyClaimed).toBe(true);
});

test('the background reads a long receipt and a label again for a new claim', async () => {
  const { server, first } = await useScene();
  const keys = {
    photoKey: await first.upload(await sectionOf(morning, 'top', 6)),
    morePhotoKeys: [await first.upload(await sectionOf(morning, 3, 'bottom'))],
  };
  const upcPhotoKey = await first.upload(label);
  await first.ok('POST', '/receipts/read', keys);
  await first.ok('POST', '/barcodes/read', { photoKey: upcPhotoKey });
  raiseVersion('receipt');
  raiseVersion('barcode');
  await first.claim({ receipt: { ...AS_PRINTED.receipt, ...keys }, items: [{ upcPhotoKey }] });
  await server.sweep();

  const { db } = server.context;
  const long = await db.selectFrom('longReceipts').selectAll().executeTakeFirst();
  const photo = await db.selectFrom('photos').selectAll().where('key', '=', upcPhotoKey).executeTakeFirst();
  expect(JSON.parse(long.receiptFindings)).toMatchObject({ version: 2, totalCents: { value: 1048 } });
  expect(JSON.parse(photo.barcodeFindings)).toMatchObject({ version: 2 });
});

test('what was read of several photos together goes with any one of them, though the first is in use', async () => {
  const { server, first } = await useScene(WITH_BEDROCK);
  const [photoKey, unused, kept] = [await first.upload(), await first.upload(), await first.upload()];
  for (const [storeName, key] of [
    ['Left Behind', unused],
    ['Still Claimed', kept],
  ]) {
    server.bedrock.answerWith({ input: { storeName } });
    await first.ok('POST', '/receipts/read', { photoKey, morePhotoKeys: [key] });
  }
  await first.claim({ receipt: { photoKey, morePhotoKeys: [kept] } });
  server.clock.advance(8 * DAY_MS);
  await server.sweep();

  const everything = await everythingKeptBy(server);
  expect([everything.includes('Left Behind'), everything.includes('Still Claimed')]).toEqual([false, true]);
});
