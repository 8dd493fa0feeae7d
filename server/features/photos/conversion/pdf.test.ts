import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { photoForm } from '../../../testing/inputs/fixtures';
import { needsSamples, readSample } from '../../../testing/inputs/samples';
import { useServer } from '../../../testing/useServer';
import { pdfFile } from '../testing/pdfFile';

const RECEIPT = { lines: ['CORNER MARKET', 'MILK        3.49', 'TOTAL       3.49'] };
const block = (colour) => ({ drawing: `${colour} rg 200 300 100 100 re f` });

async function storedPicture(pdf) {
  const shopper = await (await useServer()).signIn();
  return sharp(await shopper.ok('GET', `/photos/${await shopper.upload(pdf)}`));
}

test('four pages become one tall picture, in order and in colour, without their margins', async () => {
  const picture = await storedPicture(pdfFile(['1 0 0', '0 1 0', '0 0 1', '0 0 0'].map(block)));
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const colourAt = (share) => {
    const at = (Math.floor(info.height * share) * info.width + Math.floor(info.width / 2)) * 3;
    return [...data.subarray(at, at + 3)].map((level) => Number(level > 128)).join(' ');
  };
  expect([1 / 8, 3 / 8, 5 / 8, 7 / 8].map(colourAt)).toEqual(['1 0 0', '0 1 0', '0 0 1', '0 0 0']);
  expect(info.width).toBeLessThan(450);
  expect(info.height).toBeLessThan(1550);
});

test('a blank page, and the gap above a footer, take no room', async () => {
  const heightOf = async (pages) => (await (await storedPicture(pdfFile(pages))).metadata()).height;
  const withFooter = { ...RECEIPT, drawing: '72 30 50 5 re f' };
  expect((await heightOf([withFooter, {}])) - (await heightOf([RECEIPT]))).toBeLessThan(100);
});

test.each([
  ['print to its edges', pdfFile([{ drawing: '0 0 612 792 re f' }, { drawing: '0 0 9 9 re f', rotation: 90 }])],
  ["a scanner's page of one point to the pixel", pdfFile([{ size: [3024, 4032], drawing: '0 0 3024 4032 re f' }])],
  ["a till's roll", pdfFile([{ size: [226.77, 14_400], lines: Array(1000).fill('MILK 3.49') }])],
  [
    'blank lines before it and padding after it',
    Buffer.concat([Buffer.from('\r\n'), pdfFile([RECEIPT]), Buffer.alloc(2000)]),
  ],
])('a PDF with %s is taken', async (_, pdf) => {
  const picture = await storedPicture(pdf);
  const { width, height } = await picture.metadata();
  expect(width * height).toBeLessThanOrEqual(4_000_000);
  expect((await picture.stats()).channels[0].min).toBeLessThan(200);
});

test('four full pages are legible enough for the reader to find every line', async () => {
  const shopper = await (await useServer()).signIn();
  const foods = ['MILK', 'BREAD', 'APPLES', 'CHEESE', 'YOGURT', 'BUTTER', 'SALMON', 'CARROTS'];
  const prices = Array.from({ length: 64 }, (_, index) => 101 + index);
  const row = (name, cents) => name.padEnd(70) + (cents / 100).toFixed(2).padStart(7);
  const total = prices.reduce((sum, cents) => sum + cents);
  const rows = [
    'CORNER MARKET',
    ...prices.map((cents) => row(`ORGANIC FARM ${foods[cents % 8]}`, cents)),
    row('TOTAL', total),
  ];
  const spaced = rows.flatMap((line) => [line, '']);
  const pages = [0, 1, 2, 3].map((page) => ({ lines: spaced.slice(page * 34, (page + 1) * 34) }));
  const read = await shopper.ok('POST', '/receipts/read', { photoKey: await shopper.upload(pdfFile(pages)) });
  expect(read.totalCents).toBe(total);
  expect(read.lines.map(({ priceCents }) => priceCents)).toEqual(prices);
});

test.each([
  ['five pages', () => pdfFile(Array(5).fill(RECEIPT)), 413, /at most 4 pages, and that one has 5/],
  ['5,000 pages', () => pdfFile(Array(5000).fill(RECEIPT)), 413, /at most 4 pages/],
  ['a password', () => pdfFile([RECEIPT], { isLocked: true }), 422, /locked with a password/],
  ['a page 200 inches square', () => pdfFile([{ ...RECEIPT, size: [14_400, 14_400] }]), 413, /pages are too large/],
  ['21 MB', () => Buffer.concat([pdfFile([RECEIPT]), Buffer.alloc(21 * 2 ** 20)]), 413, /PDF can be at most 20 MB/],
  ['no end', () => pdfFile([RECEIPT, RECEIPT]).subarray(0, -400), 422, /PDF is damaged or incomplete/],
  ['nothing between its marks', () => Buffer.from('%PDF-1.7\nnonsense\n%%EOF'), 422, /PDF is damaged/],
  [
    'a missing page',
    () => Buffer.from(pdfFile([RECEIPT]).toString('latin1').replace('/Count 1', '/Count 2'), 'latin1'),
    422,
    /PDF is damaged/,
  ],
  ['nothing on its pages', () => pdfFile([{}]), 422, /PDF is blank/],
])('a PDF with %s is refused by name, and nothing is stored', async (_, make, status, cause) => {
  const server = await useServer();
  const reply = await (await server.signIn()).send('POST', '/photos', photoForm(make()));
  expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(cause) } });
  expect(await server.context.db.selectFrom('photos').select('key').execute()).toEqual([]);
});

test('a small PDF that needs too much memory is stopped, and the next is taken', async () => {
  const shopper = await (await useServer()).signIn();
  const side = 16_000;
  const picture = { width: side, height: side, deflated: deflateSync(Buffer.alloc(side * side * 3), { level: 1 }) };
  const pdf = pdfFile([{ drawing: '612 0 0 792 0 0 cm /Picture Do' }], { picture });
  expect(await shopper.send('POST', '/photos', photoForm(pdf))).toMatchObject({
    status: 422,
    body: { code: 'photo_unreadable', message: expect.stringMatching(/that PDF.* screenshot/i) },
  });
  expect((await shopper.send('POST', '/photos', photoForm(pdfFile([RECEIPT])))).status).toBe(200);
});

test('the same PDF is a duplicate receipt, even with a byte appended', async () => {
  const server = await useServer();
  const [first, second] = [await server.signIn(), await server.signIn()];
  const pdf = pdfFile([RECEIPT]);
  await first.claim({ receipt: { photoKey: await first.upload(pdf) } });
  for (const copy of [pdf, Buffer.concat([pdf, Buffer.from('\n')])]) {
    const request = await second.claimRequest({ receipt: { photoKey: await second.upload(copy) } });
    expect((await second.send('POST', '/claims', request)).body.code).toBe('duplicate_receipt');
  }
});

test('a real PDF receipt is taken and read', async (context) => {
  needsSamples(context);
  const shopper = await (await useServer()).signIn();
  const photoKey = await shopper.upload(readSample('field/receipt.pdf'));
  const { totalCents, lines } = await shopper.ok('POST', '/receipts/read', { photoKey });
  expect({ totalCents, count: lines.length }).toEqual({ totalCents: 3249, count: 6 });
});
