import { expect, test, vi } from 'vitest';
import { uniquePhoto, upcNumber } from '../../../testing/inputs/fixtures';
import { needsSamples, readSample } from '../../../testing/inputs/samples';
import { readers } from '../../reading/asking/readers';
import {
  AS_PRINTED,
  asBeforeUpgrade,
  claimPaper,
  drawPapers,
  RETYPED,
  runOutOfTime,
  useReaders,
  useScene,
} from '../../submissions/testing/papers';

useReaders();
const { morning, morningAgain } = await drawPapers();
const BLOCKED = { status: 409, body: { code: 'possible_duplicate' } };

const approve = (reviewer, { id }, body?) => reviewer.tryToApprove({ id }, body);
const twinsOf = async (reviewer, { id }) =>
  (await reviewer.ok('GET', `/review/${id}`)).warnings.filter(({ submissionId }) => submissionId);

async function expectOnePayment([photo, otherPhoto]) {
  const { server, first, second, reviewer } = await useScene();
  const earlier = await claimPaper(first, photo);
  const later = await claimPaper(second, otherPhoto, { ...RETYPED, items: [{ upc: upcNumber(2) }] });
  await server.sweep();
  const twin = (of, other) => ({
    code: 'same_receipt',
    submissionId: other.id,
    photoKey: of.receipt.photoKey,
    otherPhotoKey: other.receipt.photoKey,
  });
  expect(await twinsOf(reviewer, earlier)).toMatchObject([{ ...twin(earlier, later), blocksApproval: false }]);

  expect((await approve(reviewer, earlier)).status).toBe(200);
  expect(await twinsOf(reviewer, later)).toMatchObject([{ ...twin(later, earlier), blocksApproval: true }]);
  expect(await approve(reviewer, later)).toMatchObject(BLOCKED);
  expect(await second.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
}

test('two scans of one paper receipt are flagged, and only one is paid', () =>
  expectOnePayment([morning, morningAgain]));

test('two real scans of one paper receipt are flagged, and only one is paid', (context) => {
  needsSamples(context);
  return expectOnePayment(['', '_B'].map((end) => readSample(`receipts/de_lidl_02032020_02_00716${end}.jpg`)));
});

test('an offline claim, a restart before its reading, then a reviewer: the warnings are there', async () => {
  const { server, first, second, reviewer } = await useScene();
  const paid = await claimPaper(first, morning);
  await approve(reviewer, paid);
  const { id } = await claimPaper(second, morningAgain, RETYPED);
  await server.pause();
  await server.resume();

  const { warnings, stillReading } = await reviewer.ok('GET', `/review/${id}`);
  expect(warnings).toContainEqual(expect.objectContaining({ code: 'same_receipt', submissionId: paid.id }));
  expect(warnings).toContainEqual(expect.objectContaining({ message: expect.stringContaining('the total as $10.48') }));
  expect(stillReading).toBe(false);
});

test('after an approval that went on unread, the next one reads that receipt too', async () => {
  const { first, second, reviewer } = await useScene();
  const unread = await claimPaper(first, morning, RETYPED);
  const restoreTime = runOutOfTime();
  const { checks, stillReading } = await reviewer.ok('GET', `/review/${unread.id}`);
  expect([new Set(checks.map(({ result }) => result)), stillReading]).toEqual([new Set(['not_read']), true]);
  expect((await approve(reviewer, unread, { despiteUnread: true })).status).toBe(200);
  restoreTime();

  const twin = await claimPaper(second, morningAgain, { receipt: { storeName: 'Fresh Fare' } });
  expect(await approve(reviewer, twin)).toMatchObject(BLOCKED);
});

test('a claim that could not be read is found by the date and total that its twin prints', async () => {
  const { first, second, reviewer } = await useScene();
  const blurred = await first.claim(AS_PRINTED);
  await approve(reviewer, blurred);
  const twin = await claimPaper(second, morning, { ...RETYPED, items: [{ upc: upcNumber(2) }] });
  expect(await twinsOf(reviewer, twin)).toMatchObject([{ code: 'similar_receipt', submissionId: blurred.id }]);
});

test('a mistyped claim is found by the date and total that it prints, when its twin could not be read', async () => {
  const { first, second, reviewer } = await useScene();
  await approve(reviewer, await claimPaper(first, morning, { receipt: { ...AS_PRINTED.receipt, totalCents: 1084 } }));
  expect(await approve(reviewer, await second.claim(AS_PRINTED))).toMatchObject(BLOCKED);
});

test.each([
  ['older', [0, 1]],
  ['newer', [1, 0]],
])('of two unreadable copies of a picture that 0.1.0 took, only the %s is paid if it comes first', async (_, order) => {
  const { server, first, second, reviewer } = await useScene();
  const picture = await uniquePhoto();
  const claims = [];
  for (const [extraBytes, shopper] of [first, second].entries()) {
    claims.push(await claimPaper(shopper, Buffer.concat([picture, Buffer.alloc(extraBytes)]), {}));
    await asBeforeUpgrade(server);
  }
  await server.sweep();
  expect((await approve(reviewer, claims[order[0]])).status).toBe(200);
  expect(await approve(reviewer, claims[order[1]])).toMatchObject(BLOCKED);
});

test('another photo of a rejected receipt is taken, flagged, and can be approved', async () => {
  const { server, first, reviewer } = await useScene();
  const rejected = await claimPaper(first, morning);
  await reviewer.ok('POST', `/review/${rejected.id}/reject`, { reason: 'other', note: 'No.' });
  await server.sweep();
  const again = await claimPaper(first, morningAgain);
  expect(await twinsOf(reviewer, again)).toMatchObject([{ code: 'rejected_before', submissionId: rejected.id }]);
  expect((await approve(reviewer, again)).status).toBe(200);
});

test('`distinctFrom` has to name every approved twin, and all of them are shown', async () => {
  const { server, reviewer } = await useScene();
  const distinctFrom = [];
  for (let paid = 0; paid < 7; paid++) {
    const claim = await (await server.signIn()).claim(AS_PRINTED);
    expect((await twinsOf(reviewer, claim)).map(({ submissionId }) => submissionId)).toEqual(distinctFrom.toSorted());
    if (paid > 0)
      expect(await approve(reviewer, claim, { distinctFrom: [claim.id, ...distinctFrom.slice(1)] })).toMatchObject(
        BLOCKED,
      );
    expect((await approve(reviewer, claim, { distinctFrom })).status).toBe(200);
    expect((await approve(reviewer, claim)).body.code).toBe('already_handled');
    distinctFrom.push(claim.id);
  }
});

test('only twins block approval, and a rejection waits for no reading', async () => {
  const { first, second, reviewer } = await useScene();
  const paid = await first.claim();
  await approve(reviewer, paid);
  const flagged = await first.claim({
    receipt: { totalCents: 500 },
    items: [{}, { datePhotoKey: paid.items[0].datePhotoKey }],
  });
  expect((await reviewer.ok('GET', `/review/${flagged.id}`)).warnings).toHaveLength(2);
  expect((await approve(reviewer, flagged)).status).toBe(200);

  const run = vi.spyOn(readers, 'run');
  await reviewer.ok('POST', `/review/${(await claimPaper(second, morning)).id}/reject`, {
    reason: 'other',
    note: 'No.',
  });
  expect(run).not.toHaveBeenCalled();
});
