import { expect, test } from 'vitest';
import { drawLabel } from '../../../commands/drawn/labelPicture';
import { upcNumber } from '../../../testing/inputs/fixtures';
import { WITH_BEDROCK } from '../../../testing/testServer';
import { AS_PRINTED, BOUGHT_ON, drawPapers, useReaders, useScene } from '../../submissions/testing/papers';

useReaders();
const { morning } = await drawPapers();
const UPC = '036000291452';
const label = await drawLabel({ barcode: UPC, rows: ['BEST BY 03/12/27'] });

/** A claim of the drawn receipt, with the drawn label as its first item's barcode photo and date photo. */
async function reviewOf(receipt, [item, ...items]) {
  const { first, reviewer } = await useScene();
  const [photoKey, labelKey] = [await first.upload(morning), await first.upload(label)];
  const { id } = await first.claim({
    receipt: { ...receipt, photoKey },
    items: [{ ...item, upcPhotoKey: labelKey, datePhotoKey: labelKey }, ...items],
  });
  return { ...(await reviewer.ok('GET', `/review/${id}`)), photoKey, labelKey };
}

test('each field of an honest claim agrees with its photo, and says where on it', async () => {
  const review = await reviewOf(AS_PRINTED.receipt, [{ ...AS_PRINTED.items[0], upc: UPC, bestByDate: '2027-03-12' }]);
  const { checks, photoKey, labelKey } = review;
  expect(checks).toMatchObject(
    [
      { field: 'storeName', itemIndex: null, photoKey },
      { field: 'purchaseDate', itemIndex: null, photoKey, entered: 'Mar 10, 2027', found: 'Mar 10, 2027' },
      { field: 'totalCents', itemIndex: null, photoKey, found: '$10.48' },
      { field: 'priceCents', itemIndex: 0, photoKey, found: expect.stringMatching(/^\$4\.00 \(greek ?yogurt\)$/i) },
      { field: 'upc', itemIndex: 0, photoKey: labelKey, found: UPC },
      { field: 'bestByDate', itemIndex: 0, photoKey: labelKey, found: 'Mar 12, 2027' },
    ].map((check) => ({ ...check, result: 'agrees', region: { x: expect.any(Number) } })),
  );
  const [store, date, total, price] = checks.map(({ region }) => region.y);
  expect([0, store, price, total, date, 1]).toEqual([0, store, date, total, price, 1].sort((a, b) => a - b));
  expect(review).toMatchObject({ warnings: [], reading: { totalCents: 1048 } });
});

test('of two labelled dates, the one that qualifies is read, and either agrees', async () => {
  const { first, reviewer } = await useScene();
  const photoKey = await first.upload(
    await drawLabel({ barcode: UPC, rows: ['SELL BY 03/12', 'USE OR FREEZE BY 03/15'] }),
  );
  const read = (near) => first.ok('POST', '/dates/read', { photoKey, near });
  expect([
    await read(BOUGHT_ON),
    await read('2027-03-13'),
    await first.ok('POST', '/barcodes/read', { photoKey }),
  ]).toMatchObject(
    ['2027-03-12', '2027-03-15', '2027-03-12'].map((bestByDate) => ({
      bestByDate,
      labelledDates: ['2027-03-12', '2027-03-15'],
    })),
  );

  const items = ['2027-03-12', '2027-03-11'].map((bestByDate) => ({ bestByDate, datePhotoKey: photoKey }));
  const { checks } = await reviewer.ok('GET', `/review/${(await first.claim({ items })).id}`);
  expect(checks.filter(({ field }) => field === 'bestByDate')).toMatchObject([
    { result: 'agrees', found: 'Mar 12, 2027' },
    { result: 'differs' },
  ]);
});

test('each field that differs says so, and its warning names its photo', async () => {
  const { checks, warnings, photoKey, labelKey } = await reviewOf(
    { storeName: 'Hillside Foods', purchaseDate: '2027-03-09', totalCents: 4810 },
    [
      // The price of another line.
      { productName: 'Wheat bread', priceCents: 400, upc: upcNumber(9), bestByDate: '2027-03-11' },
      { productName: 'Lobster', priceCents: 2500 },
      { productName: 'Salad leaves', priceCents: 349 },
    ],
  );
  expect(checks.map(({ result }) => result)).toEqual([
    ...Array(6).fill('differs'),
    ...['differs', 'not_read', 'not_read'],
    ...['agrees', 'not_read', 'not_read'],
  ]);
  const saying = (text) => expect.stringContaining(text);
  expect(warnings).toMatchObject([
    { code: 'differs_from_receipt', photoKey, message: saying('the date as Mar 10, 2027') },
    { code: 'differs_from_receipt', photoKey, message: saying('the total as $10.48') },
    { code: 'differs_from_receipt', photoKey, message: saying('the price of item 1 as $2.99') },
    { code: 'differs_from_barcode', photoKey: labelKey, message: saying(UPC) },
    { code: 'differs_from_date', photoKey: labelKey, message: saying('Mar 12, 2027') },
    { code: 'differs_from_receipt', photoKey, message: saying('no line at $25.00') },
  ]);
});

test.each([
  ['another price, when the lines fill the total', 1048, 'differs'],
  ['another price, when a line went unread', 1648, 'not_read'],
])('an item with no line of its own and %s', async (_, totalCents, result) => {
  const { server, first, reviewer } = await useScene(WITH_BEDROCK);
  const lines = [648, 400].map((priceCents) => ({ name: 'GROCERY', priceCents }));
  server.bedrock.answerWith({ input: { storeName: null, purchaseDate: BOUGHT_ON, totalCents, lines } });
  const { checks } = await reviewer.ok('GET', `/review/${(await first.claim({ items: [{ priceCents: 600 }] })).id}`);
  expect(checks.find(({ field }) => field === 'priceCents')).toMatchObject({ result, found: null, region: null });
});

test("a Shelfie's barcode is checked on its barcode photo, and not against a neighbour's on the shelf", async () => {
  const { first, reviewer } = await useScene();
  const photoKey = await first.upload(label);
  const resultsOf = async (changes) => {
    const { id } = await first.shelfie({ photoKey, bestByDate: '2027-03-12', ...changes });
    return (await reviewer.ok('GET', `/review/${id}`)).checks.map(({ field, result }) => `${field} ${result}`);
  };
  expect(await resultsOf({ upc: UPC })).toEqual(['upc agrees', 'bestByDate agrees']);
  expect(await resultsOf({ upc: upcNumber(1), bestByDate: '2027-03-11' })).toEqual([
    'upc not_read',
    'bestByDate differs',
  ]);
  expect(await resultsOf({ upc: upcNumber(2), upcPhotoKey: photoKey })).toEqual(['upc differs', 'bestByDate agrees']);
});
