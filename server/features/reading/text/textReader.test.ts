import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { drawJpeg, MONOSPACE, svgText } from '../../../commands/drawn/drawing';
import { seededRandom } from '../../../commands/drawn/random';
import { anotherPhoto } from '../testing/anotherPhoto';
import { openPhoto } from './photo';
import { rowsOf } from './rows';
import { loadTextReader, type TextReader } from './textReader';

let reader: TextReader;
beforeAll(async () => {
  reader = await loadTextReader();
});

const ROWS = ['FRESH PEACHES      4.25', 'CHEDDAR CHEESE    11.37', 'MAPLE SYRUP        7.49'];
const printed = (text: string, x: number, y: number, size = 36) =>
  svgText(text, `x="${x}" y="${y}" font-family="${MONOSPACE}" font-size="${size}"`);
const drawRows = () => drawJpeg(700, 900, 'white', ROWS.map((row, at) => printed(row, 60, 100 + 50 * at)).join(''));
const read = async (picture, look?) => reader.read(await openPhoto(await picture), look);
const textOf = (page) => rowsOf(page).map(({ text }) => text.replace(/ +/g, ' '));
const EXPECTED = ROWS.map((row) => row.replace(/ +/g, ' '));

test.each([
  [0, { x: 0.3, y: 0.1 }],
  [90, { x: 0.9, y: 0.3 }],
  [180, { x: 0.7, y: 0.9 }],
  [270, { x: 0.1, y: 0.7 }],
])('a photo turned by %s degrees is read, and its text is found where it lies', async (turn, place) => {
  const page = await read(
    sharp(await drawRows())
      .rotate(turn)
      .toBuffer(),
  );
  expect(textOf(page)).toEqual(EXPECTED);
  const { x, y, width, height } = rowsOf(page)[0].boxes[0].region;
  expect(x + width / 2).toBeCloseTo(place.x, 1);
  expect(y + height / 2).toBeCloseTo(place.y, 1);
});

test('a photo at a steep angle, and one with perspective and noise, keep their rows', async () => {
  expect(
    textOf(
      await read(
        sharp(await drawRows())
          .rotate(35, { background: 'grey' })
          .toBuffer(),
      ),
    ),
  ).toEqual(EXPECTED);
  expect(textOf(await read(anotherPhoto(drawRows())))).toEqual(EXPECTED);
});

test('a look at a region reads that alone', async () => {
  const page = await read(drawRows(), { region: { x: 0.6, y: 0, width: 0.4, height: 0.3 }, angle: 0 });
  expect(textOf(page)).toEqual(['4.25', '11.37', '7.49']);
});

test('a long strip is read in pieces, with no row lost or doubled between them', async () => {
  const rows = Array.from({ length: 120 }, (_, at) => `ITEM ${1357 + 7 * at}`);
  const strip = drawJpeg(500, 4000, 'white', rows.map((row, at) => printed(row, 40, 60 + 32 * at, 24)).join(''));
  expect(textOf(await read(strip, { pixels: 1_200_000 }))).toEqual(rows);
});

test.each([
  [1, 1],
  [8000, 80],
  [80, 8000],
])('a blank picture of %s by %s pixels has no text', async (width, height) => {
  expect((await read(drawJpeg(width, height, 'white', ''))).boxes).toEqual([]);
});

test('of a page full of small print, only so much is read, and the large print first', async () => {
  const random = seededRandom(1);
  const small = Array.from({ length: 900 }, (_, at) =>
    printed(random.digits(3), 30 + 96 * (at % 15), 160 + 30 * Math.floor(at / 15), 18),
  );
  const page = await read(drawJpeg(1500, 2000, 'white', printed('HEADING', 500, 90, 70) + small.join('')), {
    lineHeight: 32,
  });
  expect(page.boxes.length).toBeGreaterThan(300);
  expect(page.boxes.length).toBeLessThanOrEqual(600);
  expect(page.boxes[0].text).toBe('HEADING');
});
