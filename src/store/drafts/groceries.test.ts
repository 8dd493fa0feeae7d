import { expect, test } from 'vitest';
import {
  device,
  eventually,
  ITEM,
  itemEdited,
  noBarcodeChosen,
  photoAdded,
  quantityChosen,
  repeatMerged,
  sectionRemoved,
  startDraft,
  useApp,
} from '../testing/testApp';

const sectionsOf = (app, draftId: string) => app.draft(draftId).photos.filter(({ role }) => role === 'receipt');

async function addSection(app, draftId: string, section: number) {
  const photoId = await device.takePhoto();
  app.dispatch(photoAdded({ draftId, role: 'receipt', itemId: null, photoId, section }));
  return photoId;
}

test('three units at $1.29 with no barcode, on a receipt in two sections, are pending at $0.78', async () => {
  const { app, server, shopper } = await useApp();
  await server.setProgram({ maxUnitsPerItem: 4 });
  const draftId = await app.fillDraft();
  await addSection(app, draftId, 1);
  app.dispatch(noBarcodeChosen({ draftId, itemId: ITEM, hasNoBarcode: true }));
  app.dispatch(itemEdited({ draftId, itemId: ITEM, changes: { price: '1.29' } }));
  app.dispatch(quantityChosen({ draftId, itemId: ITEM, quantity: 3 }));
  expect(app.rows()).toMatchObject([{ rewardCents: 78 }]);
  const id = app.submit(draftId);
  await app.hasNoDrafts();
  expect(await shopper.ok('GET', `/claims/${id}`)).toMatchObject({
    rewardCents: 78,
    receipt: { morePhotoKeys: [expect.any(String)] },
    items: [{ upc: null, quantity: 3 }],
  });
});

test('a repeated barcode becomes a unit while there is room for one', async () => {
  const { app } = await useApp();
  const draftId = await app.fillDraft();
  const { barcode } = app.draft(draftId).items[0];
  for (const itemId of ['second', 'third']) {
    app.dispatch(itemEdited({ draftId, itemId, changes: { barcode } }));
    app.dispatch(repeatMerged({ draftId, itemId, maxUnits: 2 }));
  }
  expect(app.draft(draftId).items).toMatchObject([{ id: ITEM, quantity: 2 }, { id: 'third' }]);
});

test('sections keep their order through a retake and a removal, and stop at five', async () => {
  const { app } = await useApp();
  device.setOnline(false);
  const draftId = app.dispatch(startDraft('claim'));
  const ids = [];
  for (let section = 0; section < 6; section++) ids.push(await addSection(app, draftId, section));
  const retaken = await addSection(app, draftId, 1);
  app.dispatch(sectionRemoved({ draftId, section: 0 }));
  expect(sectionsOf(app, draftId).map(({ id }) => id)).toEqual([retaken, ...ids.slice(2, 5)]);
});

test('a reading of the first section alone is dropped, and the sections added meanwhile are read once, as one', async () => {
  const { app, network } = await useApp();
  const draftId = app.dispatch(startDraft('claim'));
  const alone = network.holdReply('POST /receipts/read');
  await addSection(app, draftId, 0);
  await alone.isHeld;
  const together = network.holdReply('POST /receipts/read');
  for (const section of [1, 2, 3]) await addSection(app, draftId, section);
  alone.release();
  await together.isHeld;
  expect(sectionsOf(app, draftId)[0].reading).toBeNull();
  together.release();
  await eventually(() => expect(sectionsOf(app, draftId)[0].reading).not.toBeNull());
  expect([network.count('POST /photos'), network.count('POST /receipts/read')]).toEqual([4, 2]);
});

test('a draft stored without units, sections or corrections opens whole and is sent', async () => {
  const { app, openApp } = await useApp();
  const draftId = await app.fillDraft();
  const before = app.draft(draftId);
  await app.close();
  const added = ['replaces', 'quantity', 'hasNoBarcode', 'isOnDevice'];
  const [key, text] = [...device.records].find(([name]) => name.startsWith('draft:'));
  device.records.set(
    key,
    JSON.stringify(JSON.parse(text), (name, value) => (added.includes(name) ? undefined : value)),
  );
  const reopened = await openApp();
  expect(reopened.draft(draftId)).toEqual(before);
  reopened.submit(draftId);
  await reopened.hasNoDrafts();
});
