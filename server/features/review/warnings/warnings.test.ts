import { expect, test } from 'vitest';
import { uniquePhoto, upcNumber } from '../../../testing/inputs/fixtures';
import { WITH_BEDROCK } from '../../../testing/testServer';
import { useServer } from '../../../testing/useServer';

async function useReview(options) {
  const server = await useServer(options);
  const reviewer = await server.reviewer();
  const warningsOn = async ({ id }) => (await reviewer.ok('GET', `/review/${id}`)).warnings;
  return { server, reviewer, warningsOn, first: await server.signIn(), second: await server.signIn() };
}

const TYPED = { storeName: 'Walmart', totalCents: 2500 };

test.each([
  ['the same store', { storeName: 'WAL-MART' }, 1, true],
  ['a longer name for the store', { storeName: 'Walmart Supercenter' }, 1, true],
  ['an item in common', { storeName: 'Other Store' }, 0, true],
  ['neither', { storeName: 'Other Store' }, 1, false],
  ['another total', { totalCents: 9999 }, 0, false],
])('claims of one date with %s', async (_, changes, serial, isSimilar) => {
  const { first, second, warningsOn } = await useReview();
  const earlier = await first.claim({ receipt: TYPED });
  const later = await second.claim({ receipt: { ...TYPED, ...changes }, items: [{ upc: upcNumber(serial) }] });
  for (const [claim, other] of [
    [later, earlier],
    [earlier, later],
  ]) {
    const photos = { photoKey: claim.receipt.photoKey, otherPhotoKey: other.receipt.photoKey };
    const warning = { code: 'similar_receipt', submissionId: other.id, ...photos, blocksApproval: false };
    expect(await warningsOn(claim)).toMatchObject(isSimilar ? [warning] : []);
  }
});

test('a look-alike counts when it is approved, and not when it is rejected, deleted or of another date', async () => {
  const { first, second, reviewer, warningsOn } = await useReview();
  const claim = () => first.claim({ receipt: TYPED });
  await reviewer.ok('POST', `/review/${(await claim()).id}/reject`, { reason: 'other', note: 'No.' });
  await first.ok('DELETE', `/claims/${(await claim()).id}`);
  await first.claim({ receipt: { ...TYPED, purchaseDate: first.today(-1) } });
  const approved = await reviewer.ok('POST', `/review/${(await claim()).id}/approve`);
  expect(await warningsOn(await second.claim({ receipt: TYPED }))).toMatchObject([
    { submissionId: approved.id, blocksApproval: true },
  ]);
});

test('a receipt photo that was rejected before is flagged', async () => {
  const { first, reviewer, warningsOn } = await useReview();
  const { id, receipt } = await first.claim();
  await reviewer.ok('POST', `/review/${id}/reject`, { reason: 'other', note: 'No.' });
  expect(await warningsOn(await first.claim({ receipt: { photoKey: receipt.photoKey } }))).toMatchObject([
    { code: 'rejected_before', submissionId: id, blocksApproval: false },
  ]);
});

test("a receipt photo that is also an item's photo is flagged, in its own claim or in another", async () => {
  const { first, second, warningsOn } = await useReview();
  const photoKey = await first.upload();
  const both = await first.claim({ receipt: { photoKey }, items: [{ datePhotoKey: photoKey }] });
  expect(await warningsOn(both)).toMatchObject([{ code: 'reused_photo', photoKey }]);

  const bytes = await uniquePhoto();
  const shelfie = await first.shelfie({ upcPhotoKey: await first.upload(bytes) });
  const claim = await second.claim({ receipt: { photoKey: await second.upload(bytes) } });
  expect(await warningsOn(claim)).toMatchObject([
    {
      code: 'reused_photo',
      photoKey: claim.receipt.photoKey,
      submissionId: shelfie.id,
      otherPhotoKey: shelfie.upcPhotoKey,
    },
  ]);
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

test("an item's photo with a byte appended is still flagged", async () => {
  const { first, second, warningsOn } = await useReview();
  const bytes = await uniquePhoto();
  const earlier = await first.shelfie({ photoKey: await first.upload(bytes) });
  const again = await second.shelfie({ photoKey: await second.upload(Buffer.concat([bytes, Buffer.alloc(1)])) });
  expect(await warningsOn(again)).toMatchObject([{ code: 'reused_photo', submissionId: earlier.id }]);
});

test('a photo from an erased account is still known by its hash', async () => {
  const { server, first, second, reviewer, warningsOn } = await useReview();
  const bytes = await uniquePhoto();
  const paid = await first.shelfie({ photoKey: await first.upload(bytes) });
  await reviewer.approve(paid);
  await first.ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.sweep();
  const again = await second.shelfie({ photoKey: await second.upload(bytes) });
  const warnings = await warningsOn(again);
  expect(warnings).toMatchObject([{ code: 'reused_photo', submissionId: paid.id }]);
  expect(warnings[0]).not.toHaveProperty('otherPhotoKey');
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
  const { server, first, reviewer } = await useReview(WITH_BEDROCK);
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
