import { describe, expect, test } from 'vitest';
import { itemOf } from '../draft';
import { listedPhotos } from '../draftPhotos';
import { draftsSlice } from '../draftsSlice';
import { itemValues, lineOf, receiptValues } from '../shown/draftValues';

const YOGURT = '036000291452';
const SPINACH = '050000463916';
const line = (name, priceCents, upc = null) => ({ name, priceCents, quantity: 1, upc });
const READING = {
  storeName: 'Corner Market',
  purchaseDate: '2027-01-04',
  totalCents: 1048,
  lines: [line('GRK YOGURT', 400), line('BABY SPINACH', 349, `00${SPINACH}`), line('WHEAT BREAD', 299)],
  alreadyClaimed: false,
  ownClaimId: null,
};

/** A draft whose actions are methods. Those about an item take `item` unless another is named. */
function newDraft(kind = 'claim') {
  let state = draftsSlice.getInitialState();
  let photosTaken = 0;
  const act = (name, details = {}) => {
    state = draftsSlice.reducer(state, draftsSlice.actions[name]({ draftId: 'item', itemId: 'item', ...details }));
  };
  act('draftStarted', { kind, createdAt: '2027-01-04T10:00:00Z' });
  const draft = () => state.byId.item;
  const takePhoto = (role) => {
    const photo = { id: `${++photosTaken}.jpg`, role, itemId: role === 'receipt' ? null : 'item' };
    act('photoAdded', { role, itemId: photo.itemId, photoId: photo.id });
    return { read: (reading) => act('photoRead', { photo, photoIds: [photo.id], reading }) };
  };
  return {
    act,
    draft,
    takePhoto,
    type: (changes, itemId = 'item') => act('itemEdited', { itemId, changes }),
    lookUp: (code, name) => act('productFound', { product: { upc: `00${code}`, name, brand: null, imageUrl: null } }),
    receipt: () => receiptValues(draft()),
    item: (id = 'item') => itemValues(draft(), itemOf(draft(), id)),
    line: () => lineOf(draft(), itemOf(draft(), 'item'))?.name,
  };
}

function withReceipt() {
  const entry = newDraft();
  entry.takePhoto('receipt').read(READING);
  return entry;
}

function submitAndTakeBack({ act }) {
  act('draftSubmitted', { submissionId: 'first' });
  act('deliveryMoved', { submissionId: 'first', from: 'queued', to: { state: 'reopened' } });
}

describe("the receipt's fields", () => {
  test('take a late reading only where nothing was typed', () => {
    const { takePhoto, act, receipt } = newDraft();
    const photo = takePhoto('receipt');
    act('detailsEdited', { changes: { total: '14.07' } });
    photo.read(READING);
    expect(receipt()).toEqual({ storeName: 'Corner Market', purchaseDate: '2027-01-04', total: '14.07' });
  });

  test('ignore the reading of a photo that has since been replaced', () => {
    const { takePhoto, receipt } = newDraft();
    const first = takePhoto('receipt');
    takePhoto('receipt');
    first.read(READING);
    expect(receipt().storeName).toBe('');
  });

  test.each([
    ['Next', ({ act }) => act('stepConfirmed')],
    ['a Submit that was taken back', submitAndTakeBack],
  ])('follow a retake after %s, but for what was typed', (_how, goOn) => {
    const entry = withReceipt();
    entry.act('detailsEdited', { changes: { total: '10.48' } });
    entry.type({ barcode: YOGURT });
    goOn(entry);
    const retake = entry.takePhoto('receipt');
    expect(entry.receipt()).toEqual({ storeName: '', purchaseDate: '', total: '10.48' });
    retake.read({ ...READING, storeName: 'Other', purchaseDate: '2027-01-03', totalCents: 1 });
    expect(entry.receipt()).toEqual({ storeName: 'Other', purchaseDate: '2027-01-03', total: '10.48' });
  });
});

describe("an item's name", () => {
  test('comes from the shopper, else the look-up, else its line', () => {
    const { type, lookUp, item } = withReceipt();
    type({ barcode: SPINACH });
    expect(item()).toMatchObject({ productName: 'BABY SPINACH', price: '3.49' });
    lookUp(SPINACH, 'Spinach');
    expect(item().productName).toBe('Spinach');
    type({ productName: 'Greens' });
    expect(item().productName).toBe('Greens');
  });

  test.each([
    ['after', [{ barcode: YOGURT }, { productName: 'Yogurt' }]],
    ['before', [{ productName: 'Yogurt' }, { barcode: YOGURT }]],
  ])('typed %s the barcode does not pass to another product, and outlasts retyping the same code', (_when, entries) => {
    const { type, item } = newDraft();
    for (const changes of entries) type(changes);
    type({ barcode: YOGURT.slice(0, -1) });
    type({ barcode: YOGURT });
    expect(item().productName).toBe('Yogurt');
    type({ barcode: SPINACH });
    expect(item().productName).toBe('');
  });

  test('typed first outlasts a code whose first eight digits are a code too', () => {
    const { type, item } = newDraft();
    type({ productName: 'Yogurt' });
    const code = '963850740000';
    for (let length = 1; length <= code.length; length++) type({ barcode: code.slice(0, length) });
    expect(item().productName).toBe('Yogurt');
  });

  test('does not pass to the product of a retaken photo', () => {
    const { takePhoto, type, item } = newDraft();
    takePhoto('barcode').read({ upc: `00${YOGURT}`, bestByDate: null });
    type({ productName: 'Yogurt' });
    takePhoto('barcode').read({ upc: `00${SPINACH}`, bestByDate: null });
    expect(item()).toMatchObject({ barcode: SPINACH, productName: '' });
  });
});

describe("an item's line", () => {
  test("is found by the looked-up name, and goes with its price when the barcode becomes another's", () => {
    const { type, lookUp, act, item, line } = withReceipt();
    type({ barcode: YOGURT });
    lookUp(YOGURT, 'Greek yogurt');
    act('stepConfirmed');
    expect([line(), item().price]).toEqual(['GRK YOGURT', '4.00']);
    type({ barcode: SPINACH });
    expect(item()).toMatchObject({ productName: 'BABY SPINACH', price: '3.49' });
  });

  test('never replaces a typed price, and stays away once declined', () => {
    const { type, act, item, line } = withReceipt();
    type({ price: '2', barcode: SPINACH });
    expect(item().price).toBe('2');
    act('lineChosen', { index: null });
    expect(line()).toBeUndefined();
  });

  test('serves one item, and is free again once that item has another price', () => {
    const { type, act, item } = withReceipt();
    act('lineChosen', { index: 0 });
    act('lineChosen', { itemId: 'second', index: 0 });
    expect(item('second').price).toBe('');
    type({ price: '3' });
    act('lineChosen', { itemId: 'second', index: 0 });
    expect(item('second').price).toBe('4.00');
  });

  test('follows a retaken receipt with its name and price, unless those were typed', () => {
    const { type, act, takePhoto, item } = withReceipt();
    const lines = [line('SPINACH 10 OZ', 279, `00${SPINACH}`)];
    type({ barcode: SPINACH });
    act('stepConfirmed');
    takePhoto('receipt').read({ ...READING, lines });
    expect(item()).toMatchObject({ productName: 'SPINACH 10 OZ', price: '2.79' });
    act('stepConfirmed');
    type({ productName: 'Greens', price: '2.79' });
    takePhoto('receipt').read(READING);
    expect(item()).toMatchObject({ productName: 'Greens', price: '2.79' });
  });

  test('leaves its name and price behind while a further part of the receipt is unread', () => {
    const { type, act, item } = withReceipt();
    type({ barcode: SPINACH });
    act('photoAdded', { role: 'receipt', itemId: null, section: 1, photoId: 'foot.jpg' });
    expect(item()).toMatchObject({ productName: 'BABY SPINACH', price: '3.49' });
  });

  test('still serves one item when a retaken receipt is read', () => {
    const { type, act, takePhoto, item } = withReceipt();
    type({ barcode: YOGURT, productName: 'Greek yogurt' });
    type({ barcode: SPINACH, productName: 'Greek yogurt, plain' }, 'second');
    takePhoto('receipt').read({ ...READING, lines: [line('GREEK YOGURT', 450)] });
    expect([item().price, item('second').price]).toEqual(['4.50', '']);
    act('draftSubmitted', { submissionId: 'first' });
    expect([item().price, item('second').price]).toEqual(['4.50', '']);
  });

  test("gives way to a look-up's name that comes after Next", () => {
    const { type, act, lookUp, item } = withReceipt();
    type({ barcode: SPINACH });
    act('stepConfirmed');
    lookUp(SPINACH, 'Spinach');
    expect(item()).toMatchObject({ productName: 'Spinach', price: '3.49' });
  });
});

describe('a retaken barcode', () => {
  const readAs = (code) => ({ upc: `00${code}`, bestByDate: null });

  test.each([
    ['read', ({ takePhoto }) => takePhoto('barcode').read(readAs(YOGURT))],
    ['scanned', ({ act }) => act('codeScanned', { photoId: 'still.jpg', code: { barcode: YOGURT, bestByDate: null } })],
  ])('takes the place of one that was %s, with its name and price', (_how, enter) => {
    const entry = withReceipt();
    enter(entry);
    entry.lookUp(YOGURT, 'Greek yogurt');
    entry.act('stepConfirmed');
    const retake = entry.takePhoto('barcode');
    expect(entry.item()).toMatchObject({ barcode: '', productName: '', price: '' });
    retake.read(readAs(SPINACH));
    expect(entry.item()).toMatchObject({ barcode: SPINACH, productName: 'BABY SPINACH', price: '3.49' });
  });

  test('leaves digits that were typed, also over a scan', () => {
    const { act, type, takePhoto, item } = withReceipt();
    act('codeScanned', { photoId: 'still.jpg', code: { barcode: YOGURT, bestByDate: null } });
    type({ barcode: SPINACH });
    act('stepConfirmed');
    takePhoto('barcode').read(readAs(YOGURT));
    expect(item()).toMatchObject({ barcode: SPINACH, price: '3.49' });
  });
});

describe("an item's date", () => {
  test('follows a retaken photo after Next, unless it was chosen', () => {
    const { takePhoto, act, type, item } = withReceipt();
    takePhoto('date').read({ bestByDate: '2027-01-06', printed: null });
    act('stepConfirmed');
    takePhoto('date').read({ bestByDate: '2027-01-07', printed: null });
    expect(item().bestByDate).toBe('2027-01-07');
    type({ bestByDate: '2027-01-07' });
    takePhoto('date').read({ bestByDate: '2027-01-05', printed: null });
    expect(item().bestByDate).toBe('2027-01-07');
  });

  test.each([
    ['2027-01-05', '2027-01-07'],
    ['2027-01-08', '2027-01-10'],
    ['2027-01-11', '2027-01-10'],
  ])('of two labelled ones is the next to come after a purchase on %s', (purchaseDate, expected) => {
    const { takePhoto, act, item } = withReceipt();
    takePhoto('barcode').read({ upc: null, bestByDate: '2027-01-10', labelledDates: ['2027-01-07', '2027-01-10'] });
    act('barcodePhotoReused');
    act('stepConfirmed');
    act('detailsEdited', { changes: { purchaseDate } });
    expect(item().bestByDate).toBe(expected);
  });
});

describe('a label that shows the barcode and the date', () => {
  const LABEL = { upc: `00${YOGURT}`, bestByDate: '2027-01-06' };

  test("gives a claim's date once it is taken as the date photo, and stays so when the barcode is retaken", () => {
    const { takePhoto, act, item, draft } = newDraft();
    takePhoto('barcode').read(LABEL);
    expect(item().bestByDate).toBe('');
    act('barcodePhotoReused');
    takePhoto('barcode');
    expect(item().bestByDate).toBe('2027-01-06');
    expect(listedPhotos(draft()).map(({ path, photo }) => [path, photo.id])).toEqual([
      ['items.0.upcPhotoKey', '2.jpg'],
      ['items.0.datePhotoKey', '1.jpg'],
    ]);
  });

  test("fills a Shelfie's barcode and date at once", () => {
    const { takePhoto, item } = newDraft('shelfie');
    takePhoto('barcode').read(LABEL);
    expect(item()).toMatchObject({ barcode: YOGURT, bestByDate: '2027-01-06' });
  });
});

test('a submitted draft takes no reading, and only news of that submission takes it back', () => {
  const { takePhoto, act, draft, item } = withReceipt();
  takePhoto('date').read({ bestByDate: '2027-01-06', printed: null });
  const unread = takePhoto('barcode');
  act('draftSubmitted', { submissionId: 'first' });
  const frozen = draft();
  unread.read({ upc: `00${YOGURT}`, bestByDate: null });
  const recall = { submissionId: 'first', from: 'queued', to: { state: 'reopened' } };
  act('deliveryMoved', { ...recall, submissionId: 'earlier' });
  act('deliveryMoved', { ...recall, from: 'held' });
  act('deliveryMoved', { ...recall, to: { state: 'held', day: '2027-01-04', message: '' } });
  expect(draft()).toBe(frozen);

  act('deliveryMoved', recall);
  expect(draft().delivery).toEqual({ state: 'reopened' });
  expect(item()).toMatchObject({ barcode: '', bestByDate: '2027-01-06' });
});
