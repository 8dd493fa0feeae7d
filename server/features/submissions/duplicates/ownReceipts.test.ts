import { describe, expect, test, vi } from 'vitest';
import { WorkerError } from '../../../platform/workers/tasks';
import { upcNumber } from '../../../testing/inputs/fixtures';
import { readers } from '../../reading/asking/readers';
import { drawWornPaper } from '../../reading/testing/wornPaper';
import { AS_PRINTED, BOUGHT_ON, claimPaper, crashReader, drawPapers, useReaders, useScene } from '../testing/papers';

useReaders();
const { morning, morningAgain, evening } = await drawPapers();
const worn = await drawWornPaper(BOUGHT_ON);

/** The date and total of the first claim, with another item and the store spelled otherwise. */
async function secondRequest(shopper, photo) {
  const receipt = { ...AS_PRINTED.receipt, storeName: 'The Corner Mkt', photoKey: await shopper.upload(photo) };
  return shopper.claimRequest({ receipt, items: [{ upc: upcNumber(7), productName: 'Baby spinach' }] });
}

const offer = ({ id }, mayDiffer) => ({
  status: 409,
  body: { code: 'duplicate_receipt', ownClaim: { id, mayDiffer } },
});

describe("a claim with the date and total of the shopper's own", () => {
  test('is read first, and names that claim if it is the same paper, whatever the shopper says', async () => {
    const { first, second, reviewer } = await useScene();
    const claim = await claimPaper(first, morning);
    const request = await secondRequest(first, morningAgain);
    expect(await first.send('POST', '/claims', request)).toMatchObject(offer(claim, false));
    await reviewer.approve(claim);
    const insisted = { ...request, distinctFrom: [claim.id] };
    expect(await first.send('POST', '/claims', insisted)).toMatchObject(offer(claim, false));

    const { receipt } = await secondRequest(second, morningAgain);
    expect(await second.ok('POST', '/receipts/read', receipt)).toMatchObject({ alreadyClaimed: true, ownClaim: null });
    const { body } = await second.send('POST', '/claims', await second.claimRequest({ receipt }));
    expect([body.code, body.ownClaim]).toEqual(['duplicate_receipt', undefined]);
  });

  test("that is likely the same paper is offered that claim, and on the shopper's word is left to a reviewer", async () => {
    const { first, second, reviewer } = await useScene();
    const claim = await claimPaper(first, morning);
    const request = await secondRequest(first, worn);
    expect(await first.send('POST', '/claims', request)).toMatchObject(offer(claim, true));
    expect(await first.ok('POST', '/receipts/read', request.receipt)).toMatchObject({
      alreadyClaimed: true,
      ownClaimId: claim.id,
      ownClaim: { id: claim.id, mayDiffer: true },
    });
    const { receipt } = await secondRequest(second, worn);
    expect(await second.ok('POST', '/receipts/read', receipt)).toMatchObject({ alreadyClaimed: false, ownClaim: null });

    const repeat = await first.claimRequest({ receipt: { ...request.receipt, ...AS_PRINTED.receipt } });
    const distinctFrom = [claim.id];
    expect(await first.send('POST', '/claims', { ...repeat, distinctFrom })).toMatchObject(offer(claim, false));

    const { id } = await first.ok('POST', '/claims', { ...request, distinctFrom });
    await reviewer.approve(claim);
    expect((await reviewer.send('POST', `/review/${id}/approve`, {})).body.code).toBe('possible_duplicate');
  });

  test('is taken when the readings show two papers', async () => {
    const { first } = await useScene();
    await claimPaper(first, morning);
    expect((await first.send('POST', '/claims', await secondRequest(first, evening))).status).toBe(200);
  });

  test('waits while the reader is down, and is taken once it has been read', async () => {
    const { first } = await useScene();
    const { id } = await claimPaper(first, morning);
    const request = await secondRequest(first, evening);
    const run = vi.spyOn(readers, 'run').mockRejectedValue(new WorkerError('stopped', 'The reader has stopped.'));
    expect(await first.send('POST', '/claims', request)).toMatchObject({
      status: 503,
      body: { code: 'unavailable', ownClaim: { id, mayDiffer: true } },
    });
    run.mockRestore();
    expect((await first.send('POST', '/claims', request)).status).toBe(200);
  });

  test("is not passed when the reader fails on it, and on the shopper's word is still not approved unread", async () => {
    const { first, reviewer } = await useScene();
    const claim = await claimPaper(first, morning);
    const request = await secondRequest(first, morningAgain);
    crashReader();
    const refusal = await first.send('POST', '/claims', request);
    expect(refusal).toMatchObject(offer(claim, true));
    expect(refusal.body.message).toContain('could not compare');

    const { id } = await first.ok('POST', '/claims', { ...request, distinctFrom: [claim.id] });
    expect((await reviewer.send('POST', `/review/${id}/approve`, {})).body.code).toBe('receipt_unread');
  });
});
