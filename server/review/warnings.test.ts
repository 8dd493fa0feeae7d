import { expect, test } from 'vitest';
import { uniquePhoto, upcNumber } from '../testing/fixtures';
import { needsSamples, readSample } from '../testing/samples';
import { useServer } from '../testing/useServer';

async function useReview() {
  const server = await useServer();
  const reviewer = await server.reviewer();
  const warningsOn = async ({ id }) => (await reviewer.ok('GET', `/review/${id}`)).warnings;
  return { server, reviewer, warningsOn, first: await server.signIn(), second: await server.signIn() };
}

test.each([
  ['the same store', { storeName: 'CORNER-MARKET' }, 1, true],
  ['an item in common', { storeName: 'Other Store' }, 0, true],
  ['neither', { storeName: 'Other Store' }, 1, false],
  ['another total', { totalCents: 9999 }, 0, false],
])('claims of one date with %s', async (_, receipt, serial, isSimilar) => {
  const { first, second, warningsOn } = await useReview();
  const [earlier, later] = [await first.claim(), await second.claim({ receipt, items: [{ upc: upcNumber(serial) }] })];
  expect(await warningsOn(later)).toMatchObject(
    isSimilar ? [{ code: 'similar_receipt', submissionId: earlier.id }] : [],
  );
  expect(await warningsOn(earlier)).toMatchObject(
    isSimilar ? [{ code: 'similar_receipt', submissionId: later.id }] : [],
  );
});

test('a look-alike counts when it is approved, and not when it is rejected, deleted or of another date', async () => {
  const { first, second, reviewer, warningsOn } = await useReview();
  await reviewer.ok('POST', `/review/${(await first.claim()).id}/reject`, { reason: 'other', note: 'No.' });
  await first.ok('DELETE', `/claims/${(await first.claim()).id}`);
  await first.claim({ receipt: { purchaseDate: first.today(-1) } });
  const approved = await first.earn(80, reviewer);
  expect(await warningsOn(await second.claim())).toMatchObject([{ submissionId: approved.id }]);
});

test('two scans of one paper receipt are accepted and flagged', async (context) => {
  needsSamples(context);
  const { first, second, warningsOn } = await useReview();
  const claimWith = async (shopper, scan, serial) =>
    shopper.claim({
      receipt: {
        photoKey: await shopper.upload(readSample(`receipts/${scan}.jpg`)),
        storeName: 'Lidl',
        totalCents: 716,
      },
      items: [{ upc: upcNumber(serial) }],
    });
  const earlier = await claimWith(first, 'de_lidl_02032020_02_00716', 1);
  const later = await claimWith(second, 'de_lidl_02032020_02_00716_B', 2);
  expect(await warningsOn(later)).toMatchObject([{ code: 'similar_receipt', submissionId: earlier.id }]);
});

test.each([
  ['receipt', (photoKey) => ({ receipt: { photoKey } })],
  ['barcode', (upcPhotoKey) => ({ items: [{ upcPhotoKey }] })],
  ['date', (datePhotoKey) => ({ items: [{ datePhotoKey }] })],
])("a Shelfie with a claim's %s photo is flagged for as long as that claim stands", async (_, using) => {
  const { first, second, warningsOn } = await useReview();
  const bytes = await uniquePhoto();
  const claim = await first.claim(using(await first.upload(bytes)));
  const shelfie = await second.shelfie({ photoKey: await second.upload(bytes) });
  expect(await warningsOn(shelfie)).toMatchObject([{ code: 'reused_photo', submissionId: claim.id }]);
  await first.ok('DELETE', `/claims/${claim.id}`);
  expect(await warningsOn(shelfie)).toEqual([]);
});

test('a photo from an erased account is still known by its hash', async () => {
  const { server, first, second, reviewer, warningsOn } = await useReview();
  const bytes = await uniquePhoto();
  const paid = await first.shelfie({ photoKey: await first.upload(bytes) });
  await reviewer.ok('POST', `/review/${paid.id}/approve`);
  await first.ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.sweep();
  const again = await second.shelfie({ photoKey: await second.upload(bytes) });
  expect(await warningsOn(again)).toMatchObject([{ code: 'reused_photo', submissionId: paid.id }]);
});

test('one photo of both the barcode and the date is not a reuse', async () => {
  const { first, warningsOn } = await useReview();
  const key = await first.upload();
  expect(await warningsOn(await first.claim({ items: [{ upcPhotoKey: key, datePhotoKey: key }] }))).toEqual([]);
});

test.each([
  [0, 1407, []],
  [0, null, []],
  [0, 4107, [{ code: 'differs_from_receipt', message: expect.stringContaining('$41.07') }]],
  [-1, 1407, [{ code: 'differs_from_receipt', message: expect.stringContaining('the date') }]],
])('$14.07 typed for today, read as %i days off and %j cents', async (days, totalCents, warnings) => {
  const { server, first, reviewer } = await useReview();
  const reading = { storeName: 'Corner Market', purchaseDate: first.today(days), totalCents, lines: [] };
  server.bedrock.answerWith({ input: reading });
  const photoKey = await first.upload();
  await first.ok('POST', '/receipts/read', { photoKey });
  const { id } = await first.claim({ receipt: { photoKey, totalCents: 1407 } });
  expect(await reviewer.ok('GET', `/review/${id}`)).toMatchObject({ reading, warnings });
});

test('prices that add up to more than the total are flagged', async () => {
  const { first, warningsOn } = await useReview();
  expect(await warningsOn(await first.claim({ receipt: { totalCents: 800 }, items: [{}, {}] }))).toEqual([]);
  expect(await warningsOn(await first.claim({ receipt: { totalCents: 799 }, items: [{}, {}] }))).toMatchObject([
    { code: 'items_exceed_total' },
  ]);
});
