import { expect, test } from 'vitest';
import { uniquePhoto, upcNumber } from '../../../../server/testing/inputs/fixtures';
import {
  correctInstead,
  device,
  eventually,
  itemEdited,
  receiptToldApart,
  startCorrection,
  submissionsOf,
  useApp,
} from '../../testing/testApp';
import { claimOnReceipt } from './claimedReceipt';

async function withSecondDraft() {
  const world = await useApp();
  const claim = await world.shopper.claim();
  return { ...world, claim, draftId: await world.app.fillDraft() };
}

async function sendEdited({ app, shopper, claim }, draftId: string) {
  const id = app.submit(app.dispatch(correctInstead(draftId, claim)));
  await app.hasNoDrafts();
  await eventually(() => expect(device.photos.size).toBe(0));
  const { receipt, items } = await shopper.ok('GET', `/claims/${id}`);
  expect(receipt).toEqual(claim.receipt);
  return items.map(({ productName, priceCents }) => `${productName} ${priceCents}`);
}

test('a second claim for one receipt becomes a correction of the first, with its item and photos', async () => {
  const world = await withSecondDraft();
  expect(await sendEdited(world, world.draftId)).toEqual(['Whole milk 400', 'Greek yogurt 400']);
});

test('its item joins the changes that were already begun', async () => {
  const world = await withSecondDraft();
  world.app.correct(world.claim, '5');
  expect(await sendEdited(world, world.draftId)).toEqual(['Whole milk 500', 'Greek yogurt 400']);
});

test('an item that the claim has is not added again', async () => {
  const world = await withSecondDraft();
  const { app, draftId } = world;
  const changes = { barcode: upcNumber(0), productName: 'Milk', price: '4', bestByDate: world.shopper.today(2) };
  app.dispatch(itemEdited({ draftId, itemId: 'repeat', changes }));
  const correctionId = app.dispatch(correctInstead(draftId, world.claim));
  expect(app.draft(correctionId).items.map(({ productName }) => productName)).toEqual(['Whole milk', 'Greek yogurt']);
});

test('the item of a claim that was rejected as its twin is carried over too', async () => {
  const world = await useApp();
  const { app, server, shopper } = world;
  const claim = await shopper.claim();
  const { id } = await shopper.claim({ items: [{ upc: upcNumber(7), productName: 'Ham' }] });
  const reviewer = await server.reviewer();
  const rejected = await reviewer.ok('POST', `/review/${id}/reject`, { reason: 'other', note: 'Sent twice.' });
  const draftId = app.dispatch(startCorrection(rejected));
  expect(await sendEdited({ ...world, claim }, draftId)).toEqual(['Whole milk 400', 'Ham 400']);
});

test("the refusal names the shopper's own claim, though the receipt could not be read here", async () => {
  const { app, shopper } = await useApp();
  const receiptBytes = await uniquePhoto();
  const { id } = await shopper.claim({ receipt: { photoKey: await shopper.upload(receiptBytes) } });
  const draftId = await app.fillDraft({ receiptBytes });
  app.submit(draftId);
  await eventually(() => expect(claimOnReceipt(app.draft(draftId))?.ownClaim).toEqual({ id, mayDiffer: false }));
});

test('a wait for the reader that does not end becomes a question, and the answer goes with the claim', async () => {
  const { app, network, shopper, claim, draftId } = await withSecondDraft();
  const ownClaim = { id: claim.id, mayDiffer: true };
  network.answer('POST /claims', 503, { code: 'unavailable', message: 'Still checking.', ownClaim }, Infinity);
  app.submit(draftId);
  await eventually(() => {
    device.comeToForeground();
    expect(claimOnReceipt(app.draft(draftId))).toMatchObject({ ownClaim });
  });
  expect(app.rows()).toMatchObject([{ message: expect.stringContaining('could not compare') }]);

  app.dispatch(receiptToldApart({ draftId, claimId: claim.id }));
  expect(claimOnReceipt(app.draft(draftId))).toBeNull();
  network.mend();
  app.submit(draftId);
  await app.hasNoDrafts();
  expect(network.requests('POST /claims').at(-1).body).toContain(`"distinctFrom":["${claim.id}"]`);
  expect(await submissionsOf(shopper)).toHaveLength(2);
});
