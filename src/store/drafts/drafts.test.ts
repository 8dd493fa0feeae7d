import { describe, expect, test } from 'vitest';
import {
  api,
  deleteDraft,
  device,
  eventually,
  itemEdited,
  itemRemoved,
  lineChosen,
  OTHER,
  productNameOf,
  readReceipt,
  receiptEdited,
  receiptValues,
  saveDraftAgain,
  signOut,
  startDraft,
  submitDraft,
  useApp,
} from '../testing/testApp';

const READING = {
  storeName: 'Corner Market',
  purchaseDate: '2027-01-04',
  totalCents: 4107,
  lines: [
    { name: 'GREEK YOGURT', priceCents: 400 },
    { name: 'BABY SPINACH', priceCents: 349 },
  ],
};

// As release 0.1.0 stores it. Such drafts are on people's phones, so this text must never be edited.
const FORMAT_1 = `{"version":1,"draft":{"id":"old","createdAt":"2027-01-04T10:00:00.000Z",
  "receipt":{"photoId":"r.jpg","storeName":null,"purchaseDate":"2027-01-03","total":"14.07"},
  "reading":{"storeName":"Corner Market","purchaseDate":"2027-01-04","totalCents":4107,
    "lines":[{"name":"GREEK YOGURT","priceCents":400}]},
  "items":[
    {"id":"first","barcode":"036000291452","upcPhotoId":"u.jpg","productName":null,"price":"4.00",
      "product":{"upc":"00036000291452","name":"Yogurt","brand":"Meadow Dairy",
        "imageUrl":"https://images.openfoodfacts.org/front.jpg"},
      "lineIndex":0,"datePhotoId":"d.jpg","bestByDate":"2027-01-05"},
    {"id":"second","barcode":"0500","upcPhotoId":null,"productName":"Spin","price":"","product":null,
      "lineIndex":null,"datePhotoId":null,"bestByDate":null}],
  "photoKeys":{"r.jpg":"key"},"isQueued":true,"isUnanswered":true,
  "refusal":"You have reached today's limit.","heldOn":"2027-01-04"}}`;

async function draftWithReceipt(app) {
  const draftId = app.dispatch(startDraft());
  const photoId = await device.takePhoto();
  app.dispatch(receiptEdited({ draftId, changes: { photoId } }));
  return { draftId, photoId };
}

describe('saving', () => {
  test('half-typed text and photos survive closing the app, and the draft is listed', async () => {
    const { app, openApp } = await useApp();
    const draftId = await app.fillDraft();
    app.dispatch(itemEdited({ draftId, itemId: 'second', changes: { barcode: '0360', price: '4,' } }));
    await app.close();

    const reopened = await openApp();
    expect(reopened.draft(draftId)).toEqual(app.draft(draftId));
    expect(reopened.draft(draftId).items[1]).toMatchObject({ barcode: '0360', price: '4,' });
    expect(reopened.rows()).toMatchObject([{ status: 'draft', storeName: 'Corner Market', itemCount: 2 }]);
    expect(device.photos.size).toBe(3);
  });

  test('a draft stored in format 1 opens whole, beside damaged and newer records that are left alone', async () => {
    const { app, shopper, openApp } = await useApp();
    await app.close();
    const key = (id) => `draft:${shopper.user.id}:${id}`;
    const newer = '{"version":2,"draft":{"id":"newer"}}';
    device.records.set(key('damaged'), '{"version":1,"dra');
    device.records.set(key('newer'), newer);
    device.records.set(key('old'), FORMAT_1);
    device.setOnline(false);

    const reopened = await openApp();
    expect(reopened.draft('old')).toMatchObject(JSON.parse(FORMAT_1).draft);
    expect(reopened.rows()).toMatchObject([{ id: 'old', status: 'waiting', productName: 'Yogurt', rewardCents: 80 }]);
    await reopened.fillDraft();
    expect(device.records.get(key('damaged'))).toBe('{"version":1,"dra');
    expect(device.records.get(key('newer'))).toBe(newer);
  });

  test('a failed save is flagged, keeps the entry and the stored photo, and can be tried again', async () => {
    const { app } = await useApp();
    const draftId = await app.fillDraft();
    const oldPhotoId = app.draft(draftId).receipt.photoId;

    device.isFull = true;
    app.dispatch(receiptEdited({ draftId, changes: { photoId: await device.takePhoto(), total: '12' } }));
    await app.saved();
    await app.saved();
    expect(app.getState().drafts.unsavedIds).toEqual([draftId]);
    expect(app.draft(draftId).receipt.total).toBe('12');
    expect(device.photos.has(oldPhotoId)).toBe(true);

    device.isFull = false;
    await app.dispatch(saveDraftAgain(draftId));
    expect(app.getState().drafts.unsavedIds).toEqual([]);
    expect(device.storedDrafts()).toMatchObject([{ receipt: { total: '12' } }]);
    expect(device.photos.has(oldPhotoId)).toBe(false);
  });

  test('a draft with nothing in it is neither stored nor listed', async () => {
    const { app } = await useApp();
    app.dispatch(startDraft());
    const draftId = app.dispatch(startDraft());
    app.dispatch(receiptEdited({ draftId, changes: { storeName: 'C' } }));
    app.dispatch(receiptEdited({ draftId, changes: { storeName: '' } }));
    await app.saved();
    expect(device.storedDrafts()).toEqual([]);
    expect(app.rows()).toEqual([]);
  });

  test("a launch removes the photos that no draft names, and keeps those of any account's, in any format", async () => {
    const { app, openApp } = await useApp();
    await app.fillDraft();
    await app.dispatch(signOut());
    await app.close();
    device.records.set('draft:other:newer', `{"version":2,"pictures":["${await device.takePhoto()}"]}`);
    const named = [...device.photos.keys()];
    await device.takePhoto();

    await openApp();
    await eventually(() => expect([...device.photos.keys()]).toEqual(named));
  });

  test('photos leave the device with their item or their draft', async () => {
    const { app } = await useApp();
    const draftId = await app.fillDraft();
    const { receipt, items } = app.draft(draftId);

    app.dispatch(itemRemoved({ draftId, itemId: items[0].id }));
    await app.saved();
    expect([...device.photos.keys()]).toEqual([receipt.photoId]);

    await app.dispatch(deleteDraft(draftId));
    await app.saved();
    expect(device.photos.size).toBe(0);
    expect(device.storedDrafts()).toEqual([]);
  });

  test("deleting the account removes its drafts and no other account's", async () => {
    const { app } = await useApp();
    const keptId = await app.fillDraft();
    await app.dispatch(signOut());
    await app.signIn(OTHER);
    await app.fillDraft();

    await app.dispatch(api.endpoints.deleteAccount.initiate({ confirm: 'DELETE' }));
    await eventually(() => expect(device.photos.size).toBe(3));
    expect(device.storedDrafts()).toMatchObject([{ id: keptId }]);
    expect(app.getState().session.user).toBeNull();
  });
});

describe('two browser tabs', () => {
  test("keep each other's drafts, and see them on coming to the front", async () => {
    const { app, openApp } = await useApp();
    const otherTab = await openApp();
    const ids = [await app.fillDraft(), await otherTab.fillDraft()];
    expect(device.storedDrafts().map(({ id }) => id)).toEqual(ids);

    await app.dispatch(deleteDraft(ids[0]));
    await app.saved();
    device.comeToForeground();
    for (const tab of [app, otherTab]) await eventually(() => expect(tab.rows()).toMatchObject([{ id: ids[1] }]));
  });

  test('that both hold a waiting draft make one claim and leave nothing behind', async () => {
    const { app, openApp, shopper } = await useApp();
    device.setOnline(false);
    app.dispatch(submitDraft(await app.fillDraft()));
    await app.saved();
    const otherTab = await openApp();
    expect(otherTab.rows()).toMatchObject([{ status: 'waiting' }]);

    device.setOnline(true);
    await Promise.all([app.hasNoDrafts(), otherTab.hasNoDrafts()]);
    await Promise.all([app.saved(), otherTab.saved()]);
    expect((await shopper.balances()).pendingCents).toBe(80);
    expect(device.storedDrafts()).toEqual([]);
  });
});

describe('answers that come by themselves', () => {
  async function receiptAfterLateReading(changeMeanwhile) {
    const { app, server, network } = await useApp();
    server.bedrock.answerWith({ input: READING });
    const reply = network.holdReply('POST /receipts/read');
    const { draftId, photoId } = await draftWithReceipt(app);
    const reading = app.dispatch(readReceipt(draftId, photoId));
    await reply.isHeld;
    app.dispatch(receiptEdited({ draftId, changes: await changeMeanwhile() }));
    reply.release();
    await reading;
    return receiptValues(app.draft(draftId));
  }

  test('a late reading fills only untouched fields: typed 14.07 stays', async () => {
    expect(await receiptAfterLateReading(async () => ({ total: '14.07' }))).toMatchObject({
      storeName: 'Corner Market',
      total: '14.07',
    });
  });

  test('the reading of a photo that has since been replaced is dropped', async () => {
    const retake = async () => ({ photoId: await device.takePhoto() });
    expect(await receiptAfterLateReading(retake)).toMatchObject({ storeName: '', total: '' });
  });

  test('a looked-up name shows only for its own barcode, and never over a typed one', async () => {
    const { app } = await useApp();
    const draftId = app.dispatch(startDraft());
    const nameAfter = (changes) => {
      app.dispatch(itemEdited({ draftId, itemId: 'item', changes }));
      return productNameOf(app.draft(draftId).items[0]);
    };
    const product = { upc: '00036000291452', name: 'Yogurt', brand: null, imageUrl: null };
    expect(nameAfter({ barcode: '0 36000 29145 2', product })).toBe('Yogurt');
    expect(nameAfter({ barcode: '04963406' })).toBe('');
    nameAfter({ barcode: '036000291452', productName: 'Plain yogurt' });
    expect(nameAfter({ product })).toBe('Plain yogurt');
  });

  test('a receipt line gives its price and serves one item at a time', async () => {
    const { app, server } = await useApp();
    server.bedrock.answerWith({ input: READING });
    const { draftId, photoId } = await draftWithReceipt(app);
    await app.dispatch(readReceipt(draftId, photoId));
    const choose = (itemId, lineIndex) => app.dispatch(lineChosen({ draftId, itemId, lineIndex }));

    choose('first', 0);
    choose('second', 1);
    choose('second', 0);
    expect(app.draft(draftId).items).toMatchObject([{ price: '4.00' }, { price: '3.49', lineIndex: 1 }]);
    choose('first', null);
    choose('second', 0);
    expect(app.draft(draftId).items).toMatchObject([{ lineIndex: null }, { price: '4.00', lineIndex: 0 }]);
  });
});
