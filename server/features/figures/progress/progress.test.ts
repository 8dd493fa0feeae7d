import { expect, test } from 'vitest';
import { HOUR_MS } from '../../../platform/time';
import { fundedShopper } from '../../../testing/payoutScene';
import { useServer } from '../../../testing/useServer';

test('a shopper has rescued the accepted units of their approved claims, and has earned by Shelfies too', async () => {
  const server = await useServer();
  const [shopper, other, reviewer] = [await server.signIn(), await server.signIn(), await server.reviewer()];
  expect(await shopper.ok('GET', '/rescued')).toEqual({ items: 0, valueCents: 0, earnedCents: 0 });

  await server.setProgram({ maxUnitsPerItem: 3 });
  const approved = await shopper.claim({ items: [{ priceCents: 400 }, { priceCents: 250, quantity: 3 }, {}] });
  const [rejected, shelfie] = [await shopper.claim(), await shopper.shelfie()];
  await shopper.claim();
  await other.earn(300, reviewer);
  await reviewer.approve(approved, { rewardCents: 150, declinedItems: [2] });
  await reviewer.approve(shelfie);
  await reviewer.ok('POST', `/review/${rejected.id}/reject`, { reason: 'other', note: 'No.' });

  expect(await shopper.ok('GET', '/rescued')).toEqual({
    items: 4,
    valueCents: 1150,
    earnedCents: 150 + shelfie.rewardCents,
  });
});

test('the usual review is the median of the latest, once there are five', async () => {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  for (const hours of [1, 2, 3, 4, 100]) {
    expect(await shopper.ok('GET', '/usual-waits')).toEqual({ reviewMinutes: null, paymentMinutes: null });
    const { id } = await shopper.claim();
    server.clock.advance(hours * HOUR_MS);
    await reviewer.approve({ id });
  }
  expect(await shopper.ok('GET', '/usual-waits')).toEqual({ reviewMinutes: 180, paymentMinutes: null });
});

test('the usual payment runs from the withdrawal to the bank, and leaves out what is still on its way', async () => {
  const server = await useServer();
  for (let count = 0; count < 5; count++) await (await fundedShopper(server)).withdraw();
  await server.sweep();
  const asker = await fundedShopper(server);
  expect(await asker.ok('GET', '/usual-waits')).toMatchObject({ paymentMinutes: null });

  server.clock.advance(30 * HOUR_MS);
  server.airwallex.books.payTransfersMadeBy(server.clock.now().toISOString());
  await asker.withdraw();
  await server.sweep();
  expect(await asker.ok('GET', '/usual-waits')).toMatchObject({ paymentMinutes: 30 * 60 });
});
