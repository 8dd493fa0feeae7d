import { describe, expect, test } from 'vitest';
import { drawReceipt } from '../../commands/drawn/receiptPicture';
import { DAY_MS } from '../../platform/time';
import { changeProgram } from '../program/changeProgram';
import { AS_PRINTED, BOUGHT_ON, claimPaper, drawPapers, useReaders, useScene } from './testing/papers';

useReaders();

const FIRST_TERMS = { rewardPercent: 20, rewardCapCents: 300 };
const HALVED = { rewardPercent: 10, rewardCapCents: 300 };

/** A pending claim of $2.80, for one $14.00 item. */
async function useClaim() {
  const { server, first: shopper, reviewer } = await useScene();
  const claim = await shopper.claim({ items: [{ priceCents: 1400 }] });
  const request = (replaced, receipt = {}, items = replaced.items) =>
    shopper.claimRequest({ replaces: replaced.id, receipt: { ...replaced.receipt, ...receipt }, items });
  const correct = async (...changes) => shopper.ok('POST', '/claims', await request(...changes));
  return { server, shopper, reviewer, claim, request, correct };
}

describe('a correction for the same paper', () => {
  test.each([
    ['a lower percent', HALVED],
    ['a higher percent', { rewardPercent: 40 }],
    ['a lower cap', { rewardCapCents: 50 }],
  ])('prices an added item by the first terms, and not by %s', async (_, terms) => {
    const { server, shopper, reviewer, claim, correct } = await useClaim();
    await server.setProgram(terms);
    const corrected = await correct(claim, {}, [...claim.items, { priceCents: 350 }]);

    expect(corrected).toMatchObject({ rewardCents: 350, rewardTerms: FIRST_TERMS });
    await reviewer.approve(corrected, {});
    expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 350 });
  });

  test('keeps them through a rejection, a mended total and a retaken photo', async () => {
    const { server, shopper, reviewer, claim, correct } = await useClaim();
    await server.setProgram(HALVED);
    await reviewer.ok('POST', `/review/${claim.id}/reject`, { reason: 'other', note: 'The total is off.' });
    const mended = await correct(claim, { totalCents: 4500 });
    await server.setProgram({ rewardPercent: 5 });
    const retaken = await correct(mended, { photoKey: await shopper.upload(), totalCents: claim.receipt.totalCents });
    expect([mended.rewardCents, retaken.rewardCents]).toEqual([280, 280]);
  });

  test('is known by its reading when both its photo and its total are new', async () => {
    const { server, first: shopper } = await useScene();
    const { morning, morningAgain, evening } = await drawPapers();
    const claim = await claimPaper(shopper, morning, {
      ...AS_PRINTED,
      receipt: { ...AS_PRINTED.receipt, totalCents: 1084 },
    });
    await server.sweep();
    await server.setProgram(HALVED);
    async function correct({ id }, photo, totalCents) {
      const photoKey = await shopper.upload(photo);
      await shopper.ok('POST', '/receipts/read', { photoKey });
      return shopper.claim({ ...AS_PRINTED, replaces: id, receipt: { ...AS_PRINTED.receipt, photoKey, totalCents } });
    }

    const retaken = await correct(claim, morningAgain, 1048);
    const secondTrip = await correct(retaken, evening, 1084);
    expect([retaken.rewardCents, secondTrip.rewardCents]).toEqual([80, 40]);
  });

  test('must fit the budget at that price', async () => {
    const { server, shopper, claim, request } = await useClaim();
    await changeProgram(server.context.db, { ...HALVED, budgetCents: 349 }, server.clock.now());
    const adding = async (priceCents) =>
      (await shopper.send('POST', '/claims', await request(claim, {}, [...claim.items, { priceCents }]))).body;
    expect(await adding(350)).toMatchObject({ code: 'budget_spent' });
    expect(await adding(345)).toMatchObject({ rewardCents: 349 });
  });
});

describe("another receipt under an old claim's correction", () => {
  test('is priced by the terms of the day, which its own corrections then keep', async () => {
    const { server, shopper, claim, correct } = await useClaim();
    await server.setProgram(HALVED);
    const swapped = await correct(claim, { photoKey: await shopper.upload(), totalCents: 4500 });
    await server.setProgram({ rewardPercent: 5 });
    expect([swapped, await correct(swapped)]).toMatchObject(Array(2).fill({ rewardCents: 140, rewardTerms: HALVED }));
  });

  test('gains nothing by keeping the old photo as a section', async () => {
    const { server, shopper, claim, correct } = await useClaim();
    await server.setProgram(HALVED);
    const padded = await correct(claim, { morePhotoKeys: [await shopper.upload()], totalCents: 4500 });
    expect(padded.rewardCents).toBe(140);
  });

  test.each([
    ['photo', 'total'],
    ['total', 'photo'],
  ])('gains nothing by changing the %s in one correction and the %s in the next', async (one, other) => {
    const { server, shopper, claim, correct } = await useClaim();
    await server.setProgram(HALVED);
    const changes = { photo: { photoKey: await shopper.upload() }, total: { totalCents: 4500 } };
    expect((await correct(await correct(claim, changes[one]), changes[other])).rewardCents).toBe(140);
  });

  test('gains nothing from a photo that was sent before the purchase', async () => {
    const { server, first: shopper } = await useScene();
    const claim = await claimPaper(shopper, await drawReceipt({ date: BOUGHT_ON }));
    await server.setProgram(HALVED);
    server.clock.advance(DAY_MS);
    const receipt = { ...claim.receipt, purchaseDate: shopper.today() };
    expect((await shopper.claim({ replaces: claim.id, receipt })).rewardCents).toBe(40);
  });
});
