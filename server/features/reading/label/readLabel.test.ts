import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { drawLabel } from '../../../commands/drawn/labelPicture';
import { needsSamples, readSample } from '../../../testing/inputs/samples';
import { anotherPhoto } from '../testing/anotherPhoto';
import { drawSmallPrint } from '../testing/smallPrint';
import { openPhoto } from '../text/photo';
import { loadTextReader, type TextReader } from '../text/textReader';
import { readBars } from './barcode/bars';
import { chooseBestBy } from './date/chooseBestBy';
import { readLabel } from './readLabel';

let reader: TextReader;
beforeAll(async () => {
  reader = await loadTextReader();
});

const barcodeIn = async (picture) => (await readLabel(reader, await picture, 'barcode')).barcode?.value ?? null;
const bestByIn = async (picture) => chooseBestBy(await readLabel(reader, await picture, 'date'), '2026-12-31');

describe('barcodes', () => {
  test.each([
    [{ barcode: '036000291452' }, '00036000291452', null],
    [{ barcode: '04252614' }, '00042100005264', null],
    [{ barcode: '01234565', format: 'EAN8' }, '00000001234565', null],
    [{ barcode: '3017620422003' }, '03017620422003', null],
    [{ barcode: '00614141000128', format: 'DataBarStkOmni' }, '00614141000128', null],
    [{ barcode: '(01)00614141000128(17)270106', format: 'DataBarExp' }, '00614141000128', '2027-01-06'],
    [{ barcode: '(01)90614141000411(3202)000150(15)270106' }, '90614141000411', '2027-01-06'],
    [{ barcode: '(01)00614141000128(10)L42(16)270106', format: 'DataMatrix' }, '00614141000128', '2027-01-06'],
    [{ barcode: 'https://id.example.com/01/00614141000128?15=270106' }, '00614141000128', '2027-01-06'],
  ])('%j is read from a tilted photo', async (label, upc, bestByDate) => {
    expect(await barcodeIn(anotherPhoto(drawLabel(label), 3))).toEqual({ upc, bestByDate });
  });

  test('a code at a slant is read, and found where it is', async () => {
    const slanted = sharp(await drawLabel({ barcode: '036000291452' })).rotate(45);
    const { value, region } = (await readLabel(reader, await slanted.toBuffer(), 'barcode')).barcode;
    expect(value.upc).toBe('00036000291452');
    expect(region.x + region.width / 2).toBeCloseTo(0.62, 1);
    expect(region.y + region.height / 2).toBeCloseTo(0.38, 1);
  });

  test('bars too blurred to scan are read with the digits under them', async () => {
    const picture = await drawLabel({ barcode: '036000291452', isSmudged: true });
    expect(await readBars(await openPhoto(picture), true)).toBeNull();
    expect(await barcodeIn(picture)).toEqual({ upc: '00036000291452', bestByDate: null });
  });

  test.each([
    ['digits with a good check digit and no bars', { rows: ['036000291452'] }],
    ["another code's digits under blurred bars", { barcode: '036000291452', isSmudged: true, caption: '036000291469' }],
    ['a coupon', { barcode: '536000291457' }],
    ["a link that is no product's", { barcode: 'https://example.com/recipes' }],
  ])('%s give no code', async (_, label) => {
    expect(await barcodeIn(drawLabel(label))).toBeNull();
  });

  test.for([
    ['databar.jpg', '00614141000128', null],
    ['datamatrix.jpg', '00614141000128', '2027-01-06'],
    ['gs1-128.jpg', '90614141000411', '2027-01-06'],
    ['upca.jpg', '00036000291452', null],
  ])('the sample %s is read', async ([file, upc, bestByDate], context) => {
    needsSamples(context);
    expect(await barcodeIn(readSample(`field/${file}`))).toEqual({ upc, bestByDate });
  });
});

describe('dates', () => {
  test.each([
    ['plain print', { rows: ['PACKED ON 12/30/26', 'SELL BY 01/06/27'] }, 0],
    ['inkjet dots', { rows: ['BEST BY JAN 06 2027', 'L4471 08:15'], isDotMatrix: true }, 0],
    ['white dots, sideways', { rows: ['EXP 01/06/27'], isDotMatrix: true, ink: '#fff', paper: '#223' }, 90],
    ['no year, upside down', { rows: ['SELL BY JAN 06'] }, 180],
  ])('%s', async (_, label, turn) => {
    expect((await bestByIn(anotherPhoto(drawLabel(label), 2, turn)))?.bestByDate).toBe('2027-01-06');
  });

  test('a month alone gives null', async () => {
    expect(await bestByIn(drawLabel({ rows: ['BEST BY JAN 2027'] }))).toBeNull();
  });

  test("a barcode's photo also gives its printed date, and keeps no other text", async () => {
    const picture = await drawLabel({ barcode: '036000291452', rows: ['GREEK YOGURT', 'USE BY 01/06/27'] });
    const findings = await readLabel(reader, picture, 'barcode');
    const { bestByDate, printed, region } = chooseBestBy(JSON.parse(JSON.stringify(findings)), '2026-12-31');
    expect([findings.barcode.value.upc, bestByDate, printed]).toEqual(['00036000291452', '2027-01-06', '01/06/27']);
    expect(region.y + region.height / 2).toBeCloseTo(0.67, 1);
    expect(JSON.stringify(findings)).not.toMatch(/YOGURT|USE/);
  });
});

test('a page of small print gets only so much work, however fast the machine is', async () => {
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  const allowances = [];
  const chargingTo = (allowance) => {
    allowances.push({ allowance, givenMs: allowance.ms });
    return reader.chargingTo(allowance);
  };
  const metered = { ...chargingTo({ ms: 1e6 }), chargingTo };
  expect(await readLabel(metered, await drawSmallPrint(), 'date')).toEqual({ barcode: null, dates: [] });
  expect(allowances.reduce((sum, { allowance, givenMs }) => sum + givenMs - allowance.ms, 0)).toBeLessThan(8500);
}, 120_000);

test.each([
  [1, 1],
  [8000, 80],
])('a blank picture of %d by %d pixels gives nothing', async (width, height) => {
  const blank = sharp({ create: { width, height, channels: 3, background: 'white' } }).jpeg();
  expect(await readLabel(reader, await blank.toBuffer(), 'barcode')).toEqual({ barcode: null, dates: [] });
});
