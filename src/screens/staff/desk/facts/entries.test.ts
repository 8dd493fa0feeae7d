import { expect, test } from 'vitest';
import { changesBetween } from './entries';

const item = (productName, upc, changes = {}) => ({
  productName,
  upc,
  priceCents: 400,
  quantity: 1,
  bestByDate: '2027-01-07',
  upcPhotoKey: `${productName} barcode`,
  datePhotoKey: `${productName} date`,
  ...changes,
});

const claim = (items, receipt = {}) => ({
  kind: 'claim',
  receipt: {
    photoKey: 'receipt',
    morePhotoKeys: [],
    storeName: 'Corner Market',
    purchaseDate: '2027-01-05',
    totalCents: 1048,
    ...receipt,
  },
  items,
});

const [milk, loaf] = [item('Milk', '00036000291452'), item('Loaf', null)];

test('a claim sent again as it was, in any order, has no changes', () => {
  expect(changesBetween(claim([milk, loaf]), claim([loaf, milk]))).toEqual([]);
});

test('each changed value is named with its item, which is known by its barcode or else its photo', () => {
  const corrected = [
    { ...loaf, productName: 'Rye loaf' },
    { ...milk, priceCents: 450, upcPhotoKey: 'sharper' },
  ];
  expect(changesBetween(claim([milk, loaf]), claim(corrected, { totalCents: 1098 }))).toEqual([
    'Total: $10.48 → $10.98',
    'Name: Loaf → Rye loaf',
    'Price of Milk: $4.00 → $4.50',
    'New photo: Barcode of item 2',
  ]);
});

test('one item without a barcode is not taken for another', () => {
  expect(changesBetween(claim([loaf]), claim([item('Apples', null)]))).toEqual([
    'Added: Apples',
    'Removed: Loaf',
    'New photo: Label',
    'New photo: Best-by date',
  ]);
});

test('photos that were only dropped or moved are a change too', () => {
  const inParts = (...morePhotoKeys) => claim([milk], { morePhotoKeys });
  expect(changesBetween(inParts('middle', 'foot'), inParts('foot'))).toEqual(['Parts of the receipt: 3 → 2']);
  expect(changesBetween(inParts('middle', 'foot'), inParts('foot', 'middle'))).toEqual(['The photos were rearranged.']);
});
