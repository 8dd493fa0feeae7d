import { expect, test } from 'vitest';
import { newReviewer, refusal, useDesk } from './testing/desk';

test('linked accounts are suspended with a shopper if they are chosen, and no one is if a choice is refused', async () => {
  const { server, shopper, reviewer } = await useDesk();
  const [chosen, spared] = [await server.signIn('pat+1@example.com'), await server.signIn('pat+2@example.com')];
  const [staff, stranger] = [await newReviewer(server, 'pat+staff@example.com'), await server.signIn()];
  const path = `/review/shoppers/${shopper.user.id}`;
  const suspendWith = (...others) =>
    reviewer.send('POST', `${path}/suspend`, { note: 'Aliases.', linkedIds: others.map(({ user }) => user.id) });

  expect(await suspendWith(chosen, stranger)).toMatchObject(refusal(422, 'invalid', /not linked/));
  expect(await suspendWith(chosen, staff)).toMatchObject(refusal(422, 'invalid', /operator/));
  expect(await reviewer.ok('GET', path)).toMatchObject({ suspendedAt: null });

  expect((await suspendWith(chosen)).body).toMatchObject({
    suspendedAt: expect.any(String),
    linkedAccounts: [
      { id: chosen.user.id, suspendedAt: expect.any(String) },
      { id: spared.user.id, suspendedAt: null, canSuspend: true },
      { id: staff.user.id, suspendedAt: null, canSuspend: false },
    ],
  });
  expect(await reviewer.ok('GET', `/review/shoppers/${chosen.user.id}`)).toMatchObject({ suspensionNote: 'Aliases.' });
});
