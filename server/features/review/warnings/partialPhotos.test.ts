import { expect, test } from 'vitest';
import { drawPaper, receiptRows, USUAL_LINES } from '../../../commands/drawn/receiptPicture';
import { BACKLOG_TURN, stageJobs } from '../../../platform/jobs/jobs';
import { upcNumber } from '../../../testing/inputs/fixtures';
import { paperKeys } from '../../reading/fingerprint/paper';
import { basketOf } from '../../reading/testing/longReceipt';
import { withoutLines } from '../../reading/testing/readingOfRows';
import { AS_PRINTED, BOUGHT_ON, RETYPED, useReaders, useScene } from '../../submissions/testing/papers';

useReaders();
const HEADING = 5;
const paid = receiptRows({ date: BOUGHT_ON, time: '09:10', lines: basketOf(20) });
const foreignFoot = receiptRows({ date: BOUGHT_ON, time: '17:45', lines: basketOf(2) }).slice(HEADING + 2);
const top = (lines) => paid.slice(0, HEADING + lines);
const from = (line, to?) => ['', ...paid.slice(HEADING + line, to && HEADING + to)];
const OTHER_ITEM = { ...RETYPED, items: [{ upc: upcNumber(2) }] };

async function claimWith(shopper, parts, changes = OTHER_ITEM) {
  const [photoKey, ...morePhotoKeys] = await Promise.all(
    parts.map(async (rows) => shopper.upload(await drawPaper(rows))),
  );
  return shopper.claim({ ...changes, receipt: { ...changes.receipt, photoKey, morePhotoKeys } });
}

async function usePaid(parts) {
  const scene = await useScene();
  const { reviewer, first } = scene;
  const claim = await claimWith(first, parts, AS_PRINTED);
  await reviewer.approve(claim);
  async function expectBlocked({ id }, code = 'same_receipt') {
    const { warnings } = await reviewer.ok('GET', `/review/${id}`);
    expect(warnings).toContainEqual(expect.objectContaining({ code, submissionId: claim.id, blocksApproval: true }));
    expect((await reviewer.tryToApprove({ id })).body.code).toBe('possible_duplicate');
    await reviewer.ok('POST', `/review/${id}/reject`, { reason: 'other', note: 'Paid already.' });
  }
  return { ...scene, claim, expectBlocked };
}

test("a paid receipt's top above a foreign foot is not paid, in two photos or one, nor is its middle alone", async () => {
  const { second, expectBlocked } = await usePaid([paid]);
  for (const parts of [[top(12), ['', ...foreignFoot]], [[...top(9), ...foreignFoot]], [from(5, 17)]])
    await expectBlocked(await claimWith(second, parts));
});

test("a paid bottom half's top is not paid: to anyone if they overlap, and to its own shopper if not", async () => {
  const { first, second, expectBlocked } = await usePaid([from(10)]);
  await expectBlocked(await claimWith(second, [top(13)]));
  await expectBlocked(await claimWith(first, [top(10)]), 'similar_receipt');
});

test("a short receipt's item is not paid again from its three lines above a foreign foot", async () => {
  const short = receiptRows({ date: BOUGHT_ON, time: '09:10', lines: USUAL_LINES });
  const { second, expectBlocked } = await usePaid([short]);
  const parts = [short.slice(0, HEADING + 3), ['', ...foreignFoot]];
  await expectBlocked(await claimWith(second, parts, { ...AS_PRINTED, ...RETYPED }), 'similar_receipt');
});

test('a receipt that 0.2.0 paid to an account since erased is known by a part of it', async () => {
  const { server, first, second, claim, expectBlocked } = await usePaid([paid]);
  const { db, now } = server.context;
  await first.ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.sweep();
  const { photoKey } = claim.receipt;
  const photo = await db.selectFrom('photos').selectAll().where('key', '=', photoKey).executeTakeFirstOrThrow();
  const fingerprint = withoutLines(photo.fingerprint);
  await db.updateTable('photos').set({ fingerprint }).where('key', '=', photoKey).execute();
  await db
    .deleteFrom('paperKeys')
    .where('paperKey', 'not in', paperKeys([fingerprint], []))
    .execute();
  await db.deleteFrom('approvedKeys').execute();
  await stageJobs(db, [{ kind: 'index', subject: claim.id, turn: BACKLOG_TURN }], now());

  await server.sweep();
  await expectBlocked(await claimWith(second, [from(4, 16)]));
});
