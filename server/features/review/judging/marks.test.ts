import { expect, test } from 'vitest';
import { drawLabel } from '../../../commands/drawn/labelPicture';
import { AS_PRINTED, claimPaper, drawPapers, RETYPED, useReaders, useScene } from '../../submissions/testing/papers';
import { REJECTION } from '../testing/desk';

useReaders();
const { morning, morningAgain } = await drawPapers();
const UPC = '036000291452';
const label = await drawLabel({ barcode: UPC, rows: ['BEST BY 03/12/27'] });

async function useHonestClaim() {
  const scene = await useScene();
  const { server, first, reviewer } = scene;
  const labelKey = await first.upload(label);
  const item = {
    ...AS_PRINTED.items[0],
    upc: UPC,
    bestByDate: '2027-03-12',
    upcPhotoKey: labelKey,
    datePhotoKey: labelKey,
  };
  const claim = await claimPaper(first, morning, { ...AS_PRINTED, items: [item] });
  const listed = async (filter) => (await reviewer.ok('GET', `/review/queue?filter=${filter}`)).items;
  const marks = async () => {
    await server.sweep();
    const [row] = (await reviewer.ok('GET', '/review/queue')).items;
    expect((await listed('clean')).map(({ id }) => id)).toEqual(row.marks.length === 0 ? [claim.id] : []);
    return row.marks;
  };
  return { ...scene, claim, listed, marks };
}

test('a claim is clean only once it has been read and borne out', async () => {
  const { second, reviewer, claim, listed, marks } = await useHonestClaim();
  const blank = await second.claim();
  expect(await listed('clean')).toEqual([]);
  expect(await listed('flagged')).toMatchObject([{ marks: ['unread'] }, { marks: ['unread'] }]);
  expect(await reviewer.ok('POST', '/review/next', { filter: 'clean' })).toEqual({ id: null });

  expect(await marks()).toEqual([]);
  expect(await listed('flagged')).toMatchObject([{ id: blank.id, marks: ['unconfirmed'] }]);
  expect(await reviewer.ok('GET', '/review/queue?filter=flagged')).toMatchObject({ count: 2, cleanCount: 1 });
  expect(await reviewer.ok('POST', '/review/next', { filter: 'flagged' })).toEqual({ id: blank.id });
  expect(await reviewer.ok('POST', '/review/next', { filter: 'clean' })).toEqual({ id: claim.id });
});

test("a later twin flags the earlier claim, whose marks follow the twin's fate", async () => {
  const { first, second, reviewer, claim, marks } = await useHonestClaim();
  expect(await marks()).toEqual([]);
  const twin = await claimPaper(second, morningAgain, RETYPED);
  expect(await marks()).toEqual(['same_receipt']);

  const otherOf = async ({ id }) => (await reviewer.ok('GET', `/review/${id}`)).warnings[0].other;
  expect(await otherOf(claim)).toMatchObject({ shopper: { email: second.user.email }, cameFirst: false });
  expect(await otherOf(twin)).toMatchObject({ shopper: { email: first.user.email }, cameFirst: true });

  await reviewer.ok('POST', `/review/${twin.id}/reject`, REJECTION);
  expect(await marks()).toEqual(['copy_rejected']);
  await reviewer.ok('POST', `/review/${twin.id}/reopen`);
  expect(await marks()).toEqual(['same_receipt']);
  await reviewer.ok('POST', `/review/${twin.id}/reject`, { ...REJECTION, reason: 'duplicate' });
  expect(await marks()).toEqual([]);
});

test('a photo that is used again flags the first use, until the second is deleted', async () => {
  const { second, marks } = await useHonestClaim();
  expect(await marks()).toEqual([]);
  const copy = await second.claim({ items: [{ datePhotoKey: await second.upload(label) }] });
  expect(await marks()).toEqual(['reused_photo']);
  await second.ok('DELETE', `/claims/${copy.id}`);
  expect(await marks()).toEqual([]);
});

test('so does one upload that serves two submissions', async () => {
  const { first, claim, marks } = await useHonestClaim();
  expect(await marks()).toEqual([]);
  const copy = await first.shelfie({ photoKey: claim.items[0].datePhotoKey });
  expect(await marks()).toEqual(['reused_photo']);
  await first.ok('DELETE', `/shelfies/${copy.id}`);
  expect(await marks()).toEqual([]);
});

test('a later link or suspension flags it for as long as that lasts, and reopening marks it afresh', async () => {
  const { server, first, reviewer, claim, marks } = await useHonestClaim();
  expect(await marks()).toEqual([]);
  const alias = await server.signIn(first.user.email.replace('@', '+1@'));
  expect(await marks()).toEqual(['linked_account']);
  await alias.ok('DELETE', '/me', { confirm: 'DELETE' });
  expect(await marks()).toEqual([]);

  await reviewer.approve(claim);
  await reviewer.ok('POST', `/review/shoppers/${first.user.id}/suspend`);
  await server.sweep();
  await reviewer.ok('POST', `/review/${claim.id}/reopen`);
  expect(await marks()).toEqual(['suspended_account']);
  await reviewer.ok('POST', `/review/shoppers/${first.user.id}/restore`);
  expect(await marks()).toEqual([]);
});

test('sending a rejected claim again as a correction does not make it clean', async () => {
  const { server, first, reviewer, claim, listed } = await useHonestClaim();
  const pending = await first.correct(claim);
  await server.sweep();
  expect(await listed('clean')).toMatchObject([{ id: pending.id }]);

  await reviewer.ok('POST', `/review/${pending.id}/reject`, { reason: 'not_food', note: 'This is soap.' });
  const { id } = await first.correct(await first.correct(pending));
  await server.sweep();
  expect(await listed('flagged')).toMatchObject([{ id, marks: ['rejected_before'] }]);
});
