import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../../platform/time';
import { REJECTION, refusal, useDesk } from '../testing/desk';
import { AS_DUPLICATE, readAsPaper } from '../testing/twins';

/** Two shoppers' pending claims for one paper. Those that are not read are known by what was typed. */
async function usePair({ areRead = true } = {}) {
  const desk = await useDesk();
  const { server, shopper, reviewer } = desk;
  const receipt = { totalCents: 1048 };
  const first = await shopper.claim({ receipt });
  server.clock.advance(MINUTE_MS);
  const copier = await server.signIn();
  const copy = await copier.claim({ receipt });
  if (areRead) for (const claim of [first, copy]) await readAsPaper(server.context.db, claim.receipt, 0);
  const act = (how, { id }, body?, by = reviewer) => by.send('POST', `/review/${id}/${how}`, body);
  const twinsOf = async ({ id }) =>
    (await reviewer.ok('GET', `/review/${id}`)).warnings.filter(({ submissionId }) => submissionId);
  return { ...desk, first, copy, copier, act, twinsOf };
}

test.each([true, false])(
  'of two halves that are rejected as duplicates, the second asks (read: %s)',
  async (areRead) => {
    const { shopper, colleague, first, copy, act } = await usePair({ areRead });
    expect((await act('reject', copy, AS_DUPLICATE, colleague)).status).toBe(200);
    const asked = await act('reject', first, AS_DUPLICATE);
    expect(asked).toMatchObject(refusal(409, 'twin_rejected', /came later.*Other Reviewer.*nobody/));
    expect(asked.body.twin).toEqual({ id: copy.id, revision: 1, cameFirst: false, reason: 'duplicate' });

    expect((await act('approve', first)).status).toBe(200);
    expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 80 });
  },
);

test('when the first half was rejected, it is reopened beside its pending copy, and it alone is paid', async () => {
  const { shopper, copier, colleague, first, copy, act } = await usePair();
  await act('reject', first, AS_DUPLICATE, colleague);
  expect((await act('reject', copy, AS_DUPLICATE)).body.twin).toMatchObject({ id: first.id, cameFirst: true });
  expect((await act('reopen', first)).status).toBe(200);
  expect((await act('approve', first)).status).toBe(200);
  expect(await act('approve', copy)).toMatchObject(refusal(409, 'possible_duplicate'));
  expect((await act('reject', copy, AS_DUPLICATE)).status).toBe(200);

  expect(await act('reopen', copy)).toMatchObject(refusal(409, 'duplicate_receipt', /has been approved/));
  expect([(await shopper.balances()).availableCents, (await copier.balances()).availableCents]).toEqual([80, 0]);
});

test('a reviewer can reject both, by saying so or for another reason, and a decided claim is refused as that', async () => {
  const { first, copy, act } = await usePair();
  await act('reject', copy, REJECTION);
  expect(await act('reject', first, AS_DUPLICATE)).toMatchObject(refusal(409, 'twin_rejected', /Date mismatch/));
  for (const rejection of [{ ...AS_DUPLICATE, despiteRejectedTwin: true }, REJECTION]) {
    expect((await act('reject', first, rejection)).status).toBe(200);
    expect(await act('reject', first, AS_DUPLICATE)).toMatchObject(refusal(409, 'already_handled'));
    await act('reopen', first);
  }
});

test('a correction asks too, and a claim that was sent after its twin was rejected does not', async () => {
  const { server, shopper, copier, first, copy, act } = await usePair();
  await act('reject', copy, AS_DUPLICATE);
  server.clock.advance(MINUTE_MS);
  const corrected = await shopper.correct(first, { priceCents: 300 });
  expect(await act('reject', corrected, AS_DUPLICATE)).toMatchObject(refusal(409, 'twin_rejected'));

  await act('reject', corrected, REJECTION);
  server.clock.advance(MINUTE_MS);
  const again = await copier.claim({ receipt: copy.receipt });
  expect((await act('reject', again, AS_DUPLICATE)).status).toBe(200);
});

test('nor does one whose other twin still stands', async () => {
  const { server, first, copy, act } = await usePair({ areRead: false });
  const third = await (await server.signIn()).claim({ receipt: { totalCents: 1048 } });
  for (const claim of [copy, third]) expect((await act('reject', claim, AS_DUPLICATE)).status).toBe(200);
  expect(await act('reject', first, AS_DUPLICATE)).toMatchObject(refusal(409, 'twin_rejected'));
});

test('only a claim that came later is said to have been rejected before', async () => {
  const { first, copy, act, twinsOf } = await usePair();
  await act('reject', copy, AS_DUPLICATE);
  expect(await twinsOf(first)).toEqual([]);

  await act('reopen', copy);
  await act('reject', copy, REJECTION);
  expect(await twinsOf(first)).toMatchObject([{ code: 'copy_rejected', submissionId: copy.id }]);

  await act('reopen', copy);
  await act('reject', first, AS_DUPLICATE);
  expect(await twinsOf(copy)).toMatchObject([{ code: 'rejected_before', submissionId: first.id }]);
});

test('each of two twins comes with the time that was read, and where it is printed', async () => {
  const { reviewer, first, copy } = await usePair();
  const { sale, warnings } = await reviewer.ok('GET', `/review/${copy.id}`);
  expect(sale).toMatchObject({ photoKey: copy.receipt.photoKey, minuteOfDay: 600, region: { width: 1 } });
  expect(warnings[0].other.sale).toMatchObject({ photoKey: first.receipt.photoKey, minuteOfDay: 600 });
});
