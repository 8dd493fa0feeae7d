import { describe, expect, test, vi } from 'vitest';
import { drawReceipt } from '../../../commands/drawn/receiptPicture';
import { everythingKeptBy, photoFilesOf } from '../../../testing/database/storedText';
import { uniquePhoto } from '../../../testing/inputs/fixtures';
import { WITH_BEDROCK } from '../../../testing/testServer';
import { pdfFile } from '../../photos/testing/pdfFile';
import { removeUnneededPhotos } from '../../photos/testing/uploads';
import { readers } from '../../reading/asking/readers';
import { anotherPhoto } from '../../reading/testing/anotherPhoto';
import { basketOf, sectionOf } from '../../reading/testing/longReceipt';
import { readingSweep } from '../reading/photoReading';
import { BOUGHT_ON, RETYPED, useReaders, useScene } from '../testing/papers';

useReaders();
const basket = basketOf(28);
const lines = [...basket.slice(0, 11), basket[10], ...basket.slice(11)];
const totalCents = lines.reduce((sum, { priceCents }) => sum + priceCents, 0);
const paperAt = (time) => drawReceipt({ date: BOUGHT_ON, time, lines, member: '555000111222' });
const cut = (paper, upper, lower) =>
  Promise.all([
    sectionOf(paper, 'top', upper + 4.5),
    sectionOf(paper, upper, lower + 4),
    sectionOf(paper, lower + 0.5, 'bottom'),
  ]);
const morning = await paperAt('09:10');
const sections = await cut(morning, 12, 26);
const AS_PRINTED = {
  receipt: { storeName: 'Corner Market', purchaseDate: BOUGHT_ON, totalCents },
  items: [{ productName: lines[18].name, priceCents: lines[18].priceCents }],
};

async function uploaded(shopper, photos) {
  const [photoKey, ...morePhotoKeys] = await Promise.all(photos.map((photo) => shopper.upload(photo)));
  return { photoKey, morePhotoKeys };
}

async function send(shopper, photos, changes = {}) {
  const receipt = { ...changes.receipt, ...(await uploaded(shopper, photos)) };
  return (await shopper.send('POST', '/claims', await shopper.claimRequest({ ...changes, receipt }))).body;
}

const plainPhotos = (count) => Promise.all(Array.from({ length: count }, uniquePhoto));

describe('a receipt has up to 5 photos', () => {
  test('which are kept for its claim, shown to reviewers, and let go with it', async () => {
    const { server, first, second, reviewer } = await useScene();
    const claim = await send(first, await plainPhotos(5));
    expect((await first.ok('GET', `/claims/${claim.id}`)).receipt).toEqual(claim.receipt);
    const statusFor = async (viewer) => (await viewer.send('GET', `/photos/${claim.receipt.morePhotoKeys[3]}`)).status;

    server.clock.set('2027-03-20T20:00:00Z');
    await removeUnneededPhotos(server.context);
    expect([await statusFor(reviewer), await statusFor(second)]).toEqual([200, 404]);
    await first.ok('DELETE', `/claims/${claim.id}`);
    await removeUnneededPhotos(server.context);
    expect(await photoFilesOf(server)).toEqual([]);
  });

  test("and no more, nor anyone else's", async () => {
    const { first, second } = await useScene();
    expect(await send(first, await plainPhotos(6))).toMatchObject({ fields: [{ path: 'receipt.morePhotoKeys' }] });
    const receipt = { photoKey: await first.upload(), morePhotoKeys: [await first.upload(), await second.upload()] };
    expect((await first.send('POST', '/receipts/read', receipt)).body).toMatchObject({
      code: 'photo_missing',
      fields: [{ path: 'morePhotoKeys.1' }],
    });
    expect((await first.send('POST', '/claims', await first.claimRequest({ receipt }))).body.code).toBe(
      'photo_missing',
    );
  });
});

test('any picture of a standing claim is refused, in any order or subset, until that is rejected', async () => {
  const { first, second, reviewer } = await useScene();
  const [a, b, c, single, fresh] = await plainPhotos(5);
  const claim = await send(first, [a, b, c, c]);
  await send(first, [single]);
  const padded = Buffer.concat([c, Buffer.from([0])]);
  for (const photos of [[b], [padded], [c, b, a], [fresh, a], [fresh, b], [fresh, single]]) {
    expect((await send(second, photos)).code).toBe('duplicate_receipt');
  }
  const corrected = await first.correct(claim);

  await reviewer.ok('POST', `/review/${corrected.id}/reject`, { reason: 'other', note: 'Not this one.' });
  const again = await send(second, [fresh, b]);
  expect((await reviewer.ok('GET', `/review/${again.id}`)).warnings).toMatchObject([
    {
      code: 'rejected_before',
      photoKey: again.receipt.morePhotoKeys[0],
      otherPhotoKey: claim.receipt.morePhotoKeys[0],
    },
  ]);
  expect((await reviewer.send('POST', `/review/${corrected.id}/reopen`, {})).body.code).toBe('duplicate_receipt');
});

test("a later photo that is also an item's photo warns, in its own claim and in another", async () => {
  const { first, second, reviewer } = await useScene();
  const [top, bottom] = await plainPhotos(2);
  const own = await send(first, [top, bottom], { items: [{ datePhotoKey: await first.upload(bottom) }] });
  const warningsOn = async ({ id }) => (await reviewer.ok('GET', `/review/${id}`)).warnings;
  expect(await warningsOn(own)).toMatchObject([{ code: 'reused_photo' }]);

  const corrected = await first.correct(own, { datePhotoKey: await first.upload() });
  const other = await second.claim({ items: [{ upcPhotoKey: await second.upload(bottom) }] });
  expect(await warningsOn(other)).toMatchObject([{ code: 'reused_photo', submissionId: corrected.id }]);
});

test('its photos are read once, as one paper; each check names its photo; and erasure leaves no text', async () => {
  const { server, first, reviewer } = await useScene();
  const run = vi.spyOn(readers, 'run');
  const keys = await uploaded(first, sections);
  const reading = await first.ok('POST', '/receipts/read', keys);
  expect(reading).toMatchObject({ purchaseDate: BOUGHT_ON, totalCents, alreadyClaimed: false, unavailable: false });
  expect(reading.lines.map(({ priceCents }) => priceCents)).toEqual(lines.map(({ priceCents }) => priceCents));
  run.mockClear();

  const { id } = await first.claim({ ...AS_PRINTED, receipt: { ...AS_PRINTED.receipt, ...keys } });
  const review = await reviewer.ok('GET', `/review/${id}`);
  const [top, middle, bottom] = [keys.photoKey, ...keys.morePhotoKeys];
  expect(review.checks.slice(0, 4)).toMatchObject(
    [top, bottom, bottom, middle].map((photoKey) => ({ photoKey, result: 'agrees' })),
  );
  expect(review).toMatchObject({ warnings: [], reading: { lines: reading.lines } });
  expect(run).not.toHaveBeenCalled();
  expect(await everythingKeptBy(server)).not.toContain('555000111222');

  await first.ok('DELETE', '/me', { confirm: 'DELETE' });
  const kept = await server.context.db.selectFrom('longReceipts').selectAll().execute();
  expect(kept).toMatchObject([{ userId: null, receiptFindings: null, fingerprint: expect.any(String) }]);
});

test('new photos of a claimed paper are known: cut elsewhere, whole, or of its end alone', async () => {
  const { server, first, second, reviewer } = await useScene();
  const claim = await send(first, sections, AS_PRINTED);
  await readingSweep.run(server.context);
  await reviewer.approve(claim, {});

  const recut = [await sectionOf(morning, 'top', 22), await sectionOf(morning, 18, 'bottom')];
  for (const photos of [recut, [morning], [await anotherPhoto(sections[2])]]) {
    const reading = await second.ok('POST', '/receipts/read', await uploaded(second, photos));
    expect(reading.alreadyClaimed).toBe(true);
  }
  const unread = await send(second, await cut(morning, 8, 20), RETYPED);
  expect((await reviewer.tryToApprove(unread, {})).body.code).toBe('possible_duplicate');
});

test('a second trip for the same basket is another paper, though its middle reads the same', async () => {
  const { first, reviewer } = await useScene();
  await send(first, sections, AS_PRINTED);
  const { id } = await send(first, await cut(await paperAt('17:45'), 11, 27), AS_PRINTED);
  expect((await reviewer.ok('GET', `/review/${id}`)).warnings).toEqual([]);
});

test('a tall PDF whose short names stand far from their prices is read across its width', async () => {
  const { first } = await useScene();
  const prices = Array.from({ length: 64 }, (_, index) => 101 + index);
  const rows = prices.flatMap((cents) => [
    `${['MILK', 'BREAD', 'APPLES'][cents % 3].padEnd(73)}${(cents / 100).toFixed(2)}`,
    '',
  ]);
  const pdf = pdfFile([0, 1, 2, 3].map((page) => ({ lines: rows.slice(page * 32, (page + 1) * 32) })));
  const reading = await first.ok('POST', '/receipts/read', { photoKey: await first.upload(pdf) });
  expect(reading.lines.map(({ priceCents }) => priceCents)).toEqual(prices);
});

test('Bedrock is given all the photos in one request, once, and its answer is for those photos alone', async () => {
  const { server, first, reviewer } = await useScene(WITH_BEDROCK);
  const input = { storeName: 'Corner Market', purchaseDate: BOUGHT_ON, totalCents: 1234, lines: [] };
  server.bedrock.answerWith({ input });
  const claim = await send(first, await plainPhotos(3));
  await readingSweep.run(server.context);
  expect((await reviewer.ok('GET', `/review/${claim.id}`)).reading).toEqual(input);

  const { photoKey, morePhotoKeys } = claim.receipt;
  const files = await Promise.all([photoKey, ...morePhotoKeys].map((key) => first.ok('GET', `/photos/${key}`)));
  expect(server.bedrock.requests).toMatchObject([{ image: files[0], moreImages: files.slice(1) }]);
  server.bedrock.answerWith({ input: { ...input, totalCents: null } });
  expect((await first.ok('POST', '/receipts/read', { photoKey })).totalCents).toBeNull();
});
