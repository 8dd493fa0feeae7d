import { expect, test } from 'vitest';
import { useServer } from '../../testing/useServer';

test('the name and the time zone change apart, and nothing else can be set', async () => {
  const shopper = await (await useServer()).signIn();
  await shopper.ok('PATCH', '/me', { displayName: '  New   Name ', role: 'reviewer', availableCents: 5000 });
  const user = await shopper.ok('PATCH', '/me', { timeZone: 'America/Chicago' });
  expect(user).toEqual({ ...shopper.user, displayName: 'New Name', timeZone: 'America/Chicago' });
});

test.each([{ displayName: ' ' }, { timeZone: 'Somewhere/Else' }])('%j is refused by name', async (change) => {
  const shopper = await (await useServer()).signIn();
  expect(await shopper.send('PATCH', '/me', change)).toMatchObject({
    status: 422,
    body: { fields: [{ path: Object.keys(change)[0] }] },
  });
});
