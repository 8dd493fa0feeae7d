import { expect, test } from 'vitest';
import { upcNumber } from '../../../testing/inputs/fixtures';
import { storeReading } from '../../reading/stored/storedReadings';
import { BOUGHT_ON, useScene } from '../../submissions/testing/papers';
import { printedReading } from '../../submissions/testing/printedReading';

const LINES = [
  { name: 'GREEK YOGURT', priceCents: 129, quantity: 3 },
  { name: 'BABY SPINACH', priceCents: 349 },
  { name: 'WHEAT BREAD', priceCents: 299 },
  { name: 'BABY SPINACH', priceCents: 349 },
  { name: 'RED PEPPERS', priceCents: 349 },
];

/** `makeItems` is given the key of a label whose barcode has been read. */
async function reviewOf(makeItems) {
  const { server, first, reviewer } = await useScene();
  await server.setProgram({ maxUnitsPerItem: 4 });
  const [photoKey, labelKey] = [await first.upload(), await first.upload()];
  const reading = printedReading({ date: BOUGHT_ON, time: '09:10', lines: LINES });
  const barcode = { value: { upc: `00${upcNumber(0)}`, bestByDate: null }, region: reading.findings.lines[0].region };
  await storeReading(server.context.db, photoKey, 'receipt', reading);
  await storeReading(server.context.db, labelKey, 'barcode', { findings: { barcode, dates: [] } });

  const receipt = { photoKey, totalCents: reading.findings.totalCents.value };
  const { id } = await first.claim({ receipt, items: makeItems(labelKey) });
  const { checks, warnings } = await reviewer.ok('GET', `/review/${id}`);
  const quantities = checks.filter(({ field }) => field === 'quantity').map(({ result, found }) => [result, found]);
  return { quantities, checks, warnings, messages: warnings.map(({ message }) => message) };
}

test.each([
  ['a line with a count', 'Greek yogurt', 129, 3, ['agrees', '3']],
  ['fewer than were bought', 'Greek yogurt', 129, 2, ['agrees', '3']],
  ['more than were bought', 'Greek yogurt', 129, 4, ['differs', '3']],
  ['a line for each unit', 'Baby spinach', 349, 2, ['agrees', '2']],
  ['another product at its price', 'Baby spinach', 349, 3, ['differs', '2']],
  ['a name that no line has', 'Salad leaves', 349, 3, ['differs', '2']],
])('a quantity is checked against the receipt: %s', async (_, productName, priceCents, quantity, expected) => {
  const { quantities, warnings } = await reviewOf(() => [{ productName, priceCents, quantity }]);
  expect(quantities).toEqual([expected]);
  expect(warnings.map(({ code }) => code)).toEqual(expected[0] === 'differs' ? ['differs_from_receipt'] : []);
});

test('an item with no barcode warns, names its label, and has no barcode to check', async () => {
  const { checks, warnings } = await reviewOf(() => [{ upc: null, productName: 'Wheat bread', priceCents: 299 }]);
  expect(checks.slice(3).map(({ field }) => field)).toEqual(['priceCents', 'bestByDate']);
  expect(warnings).toMatchObject([{ code: 'no_barcode', photoKey: expect.any(String), blocksApproval: false }]);
});

test('a second name does not get a second unit out of one line unnoticed', async () => {
  const loaf = { upc: null, priceCents: 299 };
  const { quantities } = await reviewOf(() => [
    { ...loaf, productName: 'Wheat bread' },
    { ...loaf, productName: 'Brown loaf' },
  ]);
  expect(quantities.map(([result]) => result)).toEqual(['differs', 'differs']);
});

test.each([
  ['the same picture', (labelKey) => ({ upc: null, upcPhotoKey: labelKey })],
  ['the barcode of another item', () => ({ upc: upcNumber(0) })],
])('nor out of one label: %s', async (_, firstItem) => {
  const { messages } = await reviewOf((labelKey) => [
    { productName: 'Baby spinach', priceCents: 349, ...firstItem(labelKey) },
    { productName: 'Salad leaves', priceCents: 349, upc: null, upcPhotoKey: labelKey },
  ]);
  expect(messages).toContain('Item 2 has no barcode, and its label is that of item 1.');
});
