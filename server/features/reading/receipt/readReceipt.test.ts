import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { drawJpeg, MONOSPACE, svgText } from '../../../commands/drawn/drawing';
import { seededRandom } from '../../../commands/drawn/random';
import { drawPaper, drawReceipt, receiptRows, USUAL_LINES } from '../../../commands/drawn/receiptPicture';
import { needsSamples, readSample } from '../../../testing/inputs/samples';
import { encodeForStorage } from '../../photos/conversion/convert';
import { anotherPhoto } from '../testing/anotherPhoto';
import { loadTextReader, type TextReader } from '../text/textReader';
import { readReceipt } from './readReceipt';
import { linesOf } from './testing/typedPage';

let reader: TextReader;
beforeAll(async () => {
  reader = await loadTextReader();
});

const drawn = () =>
  drawReceipt({
    date: '2019-11-22',
    time: '17:45',
    member: '777000123',
    taxCents: 55,
    lines: [...USUAL_LINES, { name: 'OAT MILK', priceCents: 399, quantity: 2 }],
  });

async function expectTheDrawnReceipt(jpeg: Buffer, withReader = reader) {
  const { findings } = await readReceipt(withReader, jpeg);
  expect(findings).toMatchObject({
    storeName: { value: 'CORNER MARKET' },
    purchaseDate: { value: '2019-11-22' },
    totalCents: { value: 1901 },
    minuteOfDay: 17 * 60 + 45,
  });
  expect(linesOf(findings)).toEqual(['GREEK YOGURT 400', 'BABY SPINACH 349', 'WHEAT BREAD 299', 'OAT MILK 2x399']);
}

test.each([0, 90, 180, 270] as const)('a tilted photo turned by %s degrees gives every field', async (turn) => {
  await expectTheDrawnReceipt(await anotherPhoto(drawn(), turn, turn));
});

test('so does a faded, blurred one', async () => {
  await expectTheDrawnReceipt(
    await sharp(await drawn())
      .resize(600)
      .blur(0.8)
      .linear(0.35, 150)
      .toBuffer(),
  );
});

test('a price that the detector misses is read where its row and column meet', async () => {
  const read = async (photo, look) => {
    const page = await reader.read(photo, look);
    expect(page.boxes.some(({ text }) => text.startsWith('3.49'))).toBe(true);
    return { ...page, boxes: page.boxes.filter(({ text }) => !text.startsWith('3.49')) };
  };
  await expectTheDrawnReceipt(await drawn(), { ...reader, chargingTo: () => ({ ...reader, read }) });
});

test("of a chain's footer the figures are read, and the prose is passed over", async () => {
  const footer = [
    'PLEASE KEEP THIS FOR YOUR RECORDS',
    'WE HOPE TO SEE YOU AGAIN VERY SOON',
    'YOUR SURVEY NUMBER IS 4815 1623',
  ];
  const rows = [...receiptRows({ date: '2027-01-05', store: 'SAFEWAY' }), ...footer];
  const { findings, page } = await readReceipt(reader, await drawPaper(rows));
  expect(findings).toMatchObject({ storeName: { value: 'Safeway' }, purchaseDate: { value: '2027-01-05' } });
  const text = page.boxes.map((box) => box.text).join(' ');
  expect(text).toMatch(/4815 ?1623/);
  expect(text).not.toMatch(/AGAIN/);
});

test('a picture with no receipt in it gives nothing', async () => {
  const { findings } = await readReceipt(
    reader,
    await drawJpeg(600, 800, '#6f5a45', '<circle cx="300" cy="400" r="90"/>'),
  );
  expect(findings).toEqual({
    storeName: null,
    purchaseDate: null,
    totalCents: null,
    isTotalConfirmed: false,
    minuteOfDay: null,
    lines: [],
  });
});

test('a page dense with figures gets no more than its share of work, second looks included', async () => {
  const random = seededRandom(1);
  const row = () => Array.from({ length: 14 }, () => `${random.digits(2)}.${random.digits(2)}`).join(' ');
  const rows = Array.from({ length: 120 }, (_, at) =>
    svgText(row(), `x="20" y="${30 + 26 * at}" font-family="${MONOSPACE}" font-size="20"`),
  );
  let allowance = { ms: 0 };
  let granted = 0;
  const chargingTo = (given) => {
    [allowance, granted] = [given, given.ms];
    return reader.chargingTo(given);
  };
  await readReceipt({ ...reader, chargingTo }, await drawJpeg(1100, 3200, 'white', rows.join('')));
  expect(granted - allowance.ms).toBeGreaterThan(3000);
  expect(granted - allowance.ms).toBeLessThan(6000);
});

test.for(['receipts-us', 'receipts'])(
  'real receipts in %s give few wrong values',
  { timeout: 180_000 },
  async (folder, context) => {
    needsSamples(context);
    const [, ...rows] = readSample(`${folder}/expected.tsv`).toString().trim().split('\n');
    const counts = { right: 0, wrong: 0, unread: 0 };
    const stride = Math.ceil(rows.length / 12);
    for (const [file, , date, total] of rows.filter((_, at) => at % stride === 0).map((row) => row.split('\t'))) {
      const image = sharp(readSample(`${folder}/${file}`));
      const { findings } = await readReceipt(reader, await encodeForStorage(image, await image.metadata()));
      for (const [found, expected] of [
        [findings.purchaseDate, date],
        [findings.totalCents, total],
      ] as const) {
        if (expected) counts[found ? (String(found.value) === expected ? 'right' : 'wrong') : 'unread']++;
      }
    }
    expect(counts.wrong).toBe(0);
    // The German ones have a date, but no total in dollars.
    expect(counts.right / (counts.right + counts.unread)).toBeGreaterThanOrEqual(folder === 'receipts' ? 0.3 : 0.85);
  },
);
