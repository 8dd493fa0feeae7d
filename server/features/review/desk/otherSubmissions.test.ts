import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../../platform/time';
import { REJECTION, refusal, useDesk } from '../testing/desk';

async function useLookAlikes() {
  const desk = await useDesk();
  const { server, shopper, reviewer } = desk;
  const receipt = { totalCents: 1234 };
  const later = (send) => {
    server.clock.advance(MINUTE_MS);
    return send();
  };
  const first = await shopper.claim({ receipt });
  const copier = await server.signIn();
  const otherOf = async ({ id }) => (await reviewer.ok('GET', `/review/${id}`)).warnings[0].other;
  return { ...desk, first, copier, receipt, later, otherOf };
}

test('a claim that came first still does once it is corrected', async () => {
  const { shopper, first, copier, receipt, later, otherOf } = await useLookAlikes();
  const copy = await later(() => copier.claim({ receipt }));
  const corrected = await later(async () => shopper.correct(await shopper.correct(first)));
  expect(await otherOf(copy)).toMatchObject({ cameFirst: true, submittedAt: first.submittedAt });
  expect(await otherOf(corrected)).toMatchObject({ cameFirst: false, submittedAt: copy.submittedAt });
});

test('a correction that brings in another photo gains nothing from the age of what it replaces', async () => {
  const { shopper, first, copier, later, otherOf } = await useLookAlikes();
  const receipt = { totalCents: 4321 };
  const original = await later(() => copier.claim({ receipt }));
  const swapped = await later(() => shopper.claim({ replaces: first.id, receipt }));
  expect(await otherOf(swapped)).toMatchObject({ cameFirst: true });
  expect(await otherOf(original)).toMatchObject({ cameFirst: false, submittedAt: swapped.submittedAt });
});

test('whoever acts on a claim that gave way to its correction is told so, and not that it was deleted', async () => {
  const { shopper, reviewer } = await useDesk();
  const claim = await shopper.claim();
  await shopper.correct(claim);
  const replies = [
    await shopper.send('DELETE', `/claims/${claim.id}`),
    await reviewer.tryToApprove(claim),
    await reviewer.send('POST', `/review/${claim.id}/reject`, REJECTION),
    await reviewer.send('POST', `/review/${claim.id}/reopen`),
  ];
  for (const reply of replies) expect(reply).toMatchObject(refusal(409, 'already_handled', /corrected/));
});
