import { expect, test } from 'vitest';
import { receiptRows } from '../../../commands/drawn/receiptPicture';
import { packList, unpackList } from '../../../platform/database/valueLists';
import { stageJobs } from '../../../platform/jobs/jobs';
import { uniquePhoto } from '../../../testing/inputs/fixtures';
import { storeReading } from '../../reading/stored/storedReadings';
import { readingOfRows } from '../../reading/testing/readingOfRows';
import { FEW, lookUp } from '../../submissions/duplicates/searches';
import { findStored } from '../../submissions/storedSubmissions';
import { AS_PRINTED, BOUGHT_ON, useScene } from '../../submissions/testing/papers';
import { findEvidence } from '../judging/evidence';
import { judgingSweep } from '../judging/marks';
import { resemblances } from './warnings';

const paper = readingOfRows(receiptRows({ date: BOUGHT_ON }));
const picture = await uniquePhoto();

/** Repeats a claim's rows under new ids, which sort before any real one, as if it had been sent so many times. */
async function repeat(db, { id }, status, from, to) {
  const { submission, items } = await findStored(db, id);
  const keys = [submission.receiptPhotoKey, ...new Set(items.flatMap((item) => [item.photoKey, item.datePhotoKey]))];
  const photos = await db.selectFrom('photos').selectAll().where('key', 'in', keys).execute();
  const paperKeys = await db.selectFrom('paperKeys').selectAll().where('photoKey', 'in', keys).execute();
  await db.transaction().execute(async (trx) => {
    for (let copy = from; copy < to; copy++) {
      const renamed = (name) => `-${status}-${copy}-${name}`;
      const receiptHash = `${copy} ${status}`;
      const hashes = (key) => key === keys[0] && { imageHash: receiptHash, pictureHash: receiptHash };
      const rows = {
        photos: photos.map((photo) => ({ ...photo, ...hashes(photo.key), key: renamed(photo.key) })),
        paperKeys: paperKeys.map((row) => ({ ...row, photoKey: renamed(row.photoKey) })),
        submissions: {
          ...submission,
          id: renamed(id),
          status,
          receiptPhotoKey: renamed(keys[0]),
          receiptHash,
          pictureHash: receiptHash,
        },
        items: items.map((item) => ({
          ...item,
          submissionId: renamed(id),
          photoKey: renamed(item.photoKey),
          datePhotoKey: renamed(item.datePhotoKey),
        })),
      };
      for (const [table, values] of Object.entries(rows)) await trx.insertInto(table).values(values).execute();
    }
  });
}

/** A claim with the one picture for every item, the one date and total, and a new photo of the one paper. */
async function useFlood() {
  const scene = await useScene();
  const { db } = scene.server.context;
  async function claimBy(shopper, itemCount = 1) {
    const key = await shopper.upload(picture);
    const items = Array.from({ length: itemCount }, () => ({ upcPhotoKey: key, datePhotoKey: key, priceCents: 10 }));
    const claim = await shopper.claim({ receipt: AS_PRINTED.receipt, items });
    await storeReading(db, claim.receipt.photoKey, 'receipt', paper);
    return claim;
  }
  const flooding = await claimBy(scene.first, 3);
  const flood = async (from, to) => {
    for (const status of ['pending', 'rejected', 'deleted']) await repeat(db, flooding, status, from, to);
  };
  async function search({ id }) {
    const work = { statements: 0, rows: 0 };
    const counting = db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        work.statements++;
        work.rows += result.rows.length;
        return result;
      },
    });
    return { warnings: await resemblances(counting, await findEvidence(db, await findStored(db, id))), work };
  }
  return { ...scene, claimBy, flood, search };
}

test('a search reads few rows, and has few others judged again, whatever one person has sent', async () => {
  const { second, claimBy, flood, search } = await useFlood();
  const claim = await claimBy(second, 50);
  await flood(0, 150);
  const { warnings, work } = await search(claim);
  expect(work.statements).toBeLessThanOrEqual(5);
  expect(work.rows).toBeLessThan(100);
  expect(warnings.length).toBeLessThanOrEqual(50);
});

test('each step of a search stops after a few copies, so that the database does not walk them all', async () => {
  const { server, flood } = await useFlood();
  const { db } = server.context;
  await flood(0, FEW);
  const photos = await db.selectFrom('photos').select('pictureHash').execute();
  const hashes = packList(
    db,
    photos.map(({ pictureHash }) => pictureHash),
  );
  const copies = lookUp(db, unpackList(db, hashes, 'text'), 'photos', 'pictureHash', 'pictureHash');

  const found = (await copies.execute(db)).rows.map(({ value }) => value);
  expect(Math.max(...found.map((hash) => found.filter((other) => other === hash).length))).toBe(FEW);
});

test('no flood, before or after, hides an approved twin or the approved use of a picture', async () => {
  const { server, second, reviewer, claimBy, flood, search } = await useFlood();
  await flood(0, 30);
  const paid = await claimBy(second);
  await reviewer.approve(paid);
  await flood(30, 60);

  const again = await claimBy(await server.signIn());
  expect((await search(again)).warnings.filter(({ submissionId }) => submissionId === paid.id)).toMatchObject([
    { code: 'same_receipt', blocksApproval: true },
    { code: 'reused_photo' },
  ]);
  expect((await reviewer.tryToApprove(again)).body.code).toBe('possible_duplicate');
});

test('a picture with more copies than a search looks at is flagged for that', async () => {
  const { first, reviewer } = await useScene();
  const keys = [];
  while (keys.length < 13) keys.push(await first.upload(picture));
  const { id } = await first.shelfie({ photoKey: keys[0] });
  expect((await reviewer.ok('GET', `/review/${id}`)).warnings).toMatchObject([
    { code: 'reused_photo', photoKey: keys[0], message: expect.stringContaining('uploaded many times') },
  ]);
});

test('requests get their turn between one judgement and the next', async () => {
  const { server } = await useScene();
  const { db, now } = server.context;
  const jobs = Array.from({ length: 20 }, (_, subject) => ({ kind: 'mark' as const, subject: String(subject) }));
  await stageJobs(db, jobs, now());
  const judging = judgingSweep.run(server.context);
  await new Promise(setImmediate);
  expect(await db.selectFrom('jobs').select('subject').where('kind', '=', 'mark').execute()).not.toEqual([]);
  await judging;
});
