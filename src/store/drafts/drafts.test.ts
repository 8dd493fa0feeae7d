import { describe, expect, test } from 'vitest';
import {
  api,
  deleteDraft,
  detailsEdited,
  device,
  eventually,
  ITEM,
  itemEdited,
  itemRemoved,
  OTHER,
  photoAdded,
  recallDraft,
  saveDraftsAgain,
  sectionRemoved,
  selectSaveState,
  signOut,
  startDraft,
  useApp,
} from '../testing/testApp';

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
    const newer = '{"version":3,"draft":{"id":"newer"}}';
    device.records.set(key('damaged'), '{"version":1,"dra');
    device.records.set(key('newer'), newer);
    device.records.set(key('old'), FORMAT_1);
    device.setOnline(false);

    const reopened = await openApp();
    const { draft: old } = JSON.parse(FORMAT_1);
    expect(reopened.draft('old')).toMatchObject({
      kind: 'claim',
      submissionId: 'old',
      delivery: { state: 'posted' },
      storeName: null,
      purchaseDate: '2027-01-03',
      total: '14.07',
      items: [
        { barcode: '036000291452', productName: null, price: '4.00', line: 0, product: old.items[0].product },
        { barcode: '0500', productName: 'Spin', price: null, bestByDate: null },
      ],
      photos: [
        { role: 'receipt', id: 'r.jpg', key: 'key', reading: old.reading },
        { role: 'barcode', id: 'u.jpg', itemId: 'first', key: null },
        { role: 'date', id: 'd.jpg', itemId: 'first', key: null },
      ],
    });
    expect(reopened.rows()).toMatchObject([{ id: 'old', status: 'waiting', productName: 'Yogurt', rewardCents: 80 }]);
    await reopened.fillDraft();
    expect(device.records.get(key('damaged'))).toBe('{"version":1,"dra');
    expect(device.records.get(key('newer'))).toBe(newer);
  });

  test('a failed save is flagged, keeps the entry and the stored photo, and can be tried again', async () => {
    const { app } = await useApp();
    const draftId = await app.fillDraft();
    const oldPhotoId = app.draft(draftId).photos[0].id;

    device.isFull = true;
    await app.addPhoto(draftId, 'receipt');
    app.dispatch(detailsEdited({ draftId, changes: { total: '12' } }));
    await app.saved();
    await app.saved();
    expect(app.rows()).toMatchObject([{ status: 'unsaved', message: expect.stringContaining('Free up some space') }]);
    expect(app.draft(draftId).total).toBe('12');
    expect(device.photos.has(oldPhotoId)).toBe(true);

    device.isFull = false;
    await app.dispatch(saveDraftsAgain());
    expect(app.rows()).toMatchObject([{ status: 'draft' }]);
    expect(device.storedDrafts()).toMatchObject([{ total: '12' }]);
    expect(device.photos.has(oldPhotoId)).toBe(false);
  });

  test('a change is made once, though the save that failed had stored it', async () => {
    const { app } = await useApp();
    const draftId = await app.fillDraft();
    for (const section of [1, 2]) {
      app.dispatch(photoAdded({ draftId, role: 'receipt', itemId: null, section, photoId: await device.takePhoto() }));
    }
    await app.saved();

    Object.assign(device, { isFull: true, keepsFailedWrites: true });
    app.dispatch(sectionRemoved({ draftId, section: 0 }));
    await app.saved();
    device.isFull = false;
    await app.dispatch(saveDraftsAgain());
    expect(device.storedDrafts()[0].photos.filter(({ role }) => role === 'receipt')).toHaveLength(2);
  });

  test("an open draft's next change mends its damaged record", async () => {
    const { app } = await useApp();
    const draftId = await app.fillDraft();
    const key = [...device.records.keys()].find((name) => name.endsWith(draftId));
    device.records.set(key, '{"version":2,"dra');
    app.dispatch(detailsEdited({ draftId, changes: { total: '12' } }));
    await app.saved();
    expect(device.storedDrafts()).toMatchObject([{ storeName: 'Corner Market', total: '12' }]);
  });

  test('changes that a full device could not store outlast a sign-out, and a draft taken back is not sent', async () => {
    const { app, network } = await useApp();
    device.setOnline(false);
    const recalledId = await app.fillDraft();
    app.submit(recalledId);
    await app.saved();
    device.isFull = true;
    await app.dispatch(recallDraft(recalledId));
    const neverStoredId = await app.fillDraft();
    await app.dispatch(signOut());

    device.isFull = false;
    device.setOnline(true);
    await app.signIn();
    await app.saved();
    expect(device.storedDrafts()).toMatchObject([
      { id: recalledId, delivery: { state: 'reopened' } },
      { id: neverStoredId },
    ]);
    expect([app.rows().length, network.count('POST /photos')]).toEqual([2, 0]);
  });

  test('a draft counts as saved only once the device holds its last change', async () => {
    const { app } = await useApp();
    device.setOnline(false);
    const draftId = await app.fillDraft();
    const storedWhenSaved = [];
    app.submit(draftId);
    const stopWatching = app.subscribe(() => {
      if (selectSaveState(app.getState(), draftId) === 'saved')
        storedWhenSaved.push(device.storedDrafts()[0].delivery.state);
    });
    expect(selectSaveState(app.getState(), draftId)).toBe('saving');
    await app.saved();
    stopWatching();
    expect(new Set(storedWhenSaved)).toEqual(new Set(['queued']));
  });

  test('a draft with nothing in it is neither stored nor listed', async () => {
    const { app } = await useApp();
    app.dispatch(startDraft('claim'));
    const draftId = app.dispatch(startDraft('claim'));
    app.dispatch(detailsEdited({ draftId, changes: { storeName: 'C' } }));
    app.dispatch(detailsEdited({ draftId, changes: { storeName: '' } }));
    await app.saved();
    expect(device.storedDrafts()).toEqual([]);
    expect(app.rows()).toEqual([]);
  });

  test("a launch removes the photos that no draft names, and keeps those of any account's, in any format", async () => {
    const { app, openApp } = await useApp();
    await app.fillDraft();
    await app.dispatch(signOut());
    await app.close();
    device.records.set('draft:other:newer', `{"version":3,"pictures":["${await device.takePhoto()}"]}`);
    const named = [...device.photos.keys()];
    await device.takePhoto();

    await openApp();
    await eventually(() => expect([...device.photos.keys()]).toEqual(named));
  });

  test('photos leave the device with their item or their draft', async () => {
    const { app } = await useApp();
    const draftId = await app.fillDraft();
    const [receipt] = app.draft(draftId).photos;

    app.dispatch(itemRemoved({ draftId, itemId: ITEM }));
    await app.saved();
    expect([...device.photos.keys()]).toEqual([receipt.id]);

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
