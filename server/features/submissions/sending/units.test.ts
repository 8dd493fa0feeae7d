import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';

async function useShop(terms = {}) {
  const server = await useServer();
  await server.setProgram(terms);
  const shopper = await server.signIn();
  const send = async (items, receipt?) =>
    (await shopper.send('POST', '/claims', await shopper.claimRequest({ items, receipt }))).body;
  return { shopper, send };
}

test('with a limit of 4, three at $1.29 earn $0.78, and each unit is capped by itself', async () => {
  const { shopper, send } = await useShop({ maxUnitsPerItem: 4 });
  expect(await send([{ priceCents: 129, quantity: 3 }])).toMatchObject({ rewardCents: 78, items: [{ quantity: 3 }] });
  expect(await send([{ priceCents: 2000, quantity: 4 }])).toMatchObject({ items: [{ rewardCents: 1200 }] });
  expect((await shopper.balances()).pendingCents).toBe(1278);
  expect(await send([{ quantity: 5 }])).toMatchObject({ code: 'invalid', fields: [{ path: 'items.0.quantity' }] });
});

test('by default one unit earns', async () => {
  const { send } = await useShop();
  expect(await send([{ quantity: 2 }])).toMatchObject({ message: 'At most 1 unit of an item can be claimed.' });
  for (const quantity of [0, 1.5, '2']) expect((await send([{ quantity }])).code).toBe('invalid');
});

test('the units of an item cannot cost more than the total', async () => {
  const { send } = await useShop({ maxUnitsPerItem: 4 });
  expect(await send([{ quantity: 3 }], { totalCents: 1199 })).toMatchObject({
    fields: [{ path: 'items.0.priceCents' }],
  });
  expect((await send([{ quantity: 3 }], { totalCents: 1200 })).status).toBe('pending');
});

test('one barcode appears once, whatever the limit', async () => {
  const { send } = await useShop({ maxUnitsPerItem: 4 });
  expect(await send([{ upc: '036000291452' }, { upc: '0036000291452' }])).toMatchObject({
    code: 'duplicate_item',
    message: expect.stringContaining('Change its quantity'),
  });
});

test('items with no barcode are told apart by name, from each other and from those with one', async () => {
  const { shopper, send } = await useShop();
  const loaf = { upc: null, productName: "Baker's loaf" };
  const apples = { upc: null, productName: 'Gala apples' };
  expect(await send([loaf, apples])).toMatchObject({ rewardCents: 160, items: [loaf, apples] });

  const refusal = { code: 'duplicate_item', fields: [{ path: 'items.1.productName' }] };
  expect(await send([loaf, { upc: null, productName: 'BAKERS  LOAF.' }])).toMatchObject(refusal);
  expect(await send([{ productName: loaf.productName }, loaf])).toMatchObject(refusal);
  expect((await shopper.send('POST', '/shelfies', await shopper.shelfieRequest({ upc: null }))).body.code).toBe(
    'invalid',
  );
});
