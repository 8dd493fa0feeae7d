import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { photoForm } from '../../../testing/inputs/fixtures';
import { needsSamples, readSample } from '../../../testing/inputs/samples';
import { useServer } from '../../../testing/useServer';
import { blackPng, endlessJpeg, plain } from '../testing/files';
import { heicFile } from '../testing/heicFile';
import { endlessPdf, pdfFile } from '../testing/pdfFile';
import { beginUpload, expectIncoming } from '../testing/uploads';
import { converters } from './converters';

/** The stored size and strongest colour, or the refusal. */
async function outcomeOf(bytes) {
  const shopper = await (await useServer()).signIn();
  const { status, body } = await shopper.send('POST', '/photos', photoForm(bytes));
  if (status !== 200) return `${status} ${body.message}`;
  const stored = sharp(await shopper.ok('GET', `/photos/${body.photoKey}`));
  const [{ width, height }, { dominant }] = [await stored.metadata(), await stored.stats()];
  return `${width}x${height} ${dominant.r > dominant.b ? 'red' : dominant.b > dominant.r ? 'blue' : 'grey'}`;
}

test.each([
  [1_000_000, 60, '413 A photo can be at most 32,000 pixels long.'],
  [1, 60_000_000, '413 A photo can be at most 32,000 pixels long.'],
  [1, 101, '413 A photo can be at most 100 times as long as it is wide.'],
  [320, 32_000, '80x8000 grey'],
])('a PNG of %i by %i: %s', async (width, height, outcome) => {
  expect(await outcomeOf(blackPng(width, height))).toBe(outcome);
});

test.each([
  ['the second', { colour: 'red' }, { colour: 'blue', isPrimary: true }, '64x64 blue'],
  ['the first', { colour: 'red', isPrimary: true }, { colour: 'blue' }, '64x64 red'],
  ['behind one of 100 MP', { colour: 'red', side: 10_000 }, { colour: 'blue', isPrimary: true }, '64x64 blue'],
  [
    'of 100 MP, behind a small one',
    { colour: 'red' },
    { colour: 'blue', side: 10_000, isPrimary: true },
    '413 A photo can be at most 60 megapixels.',
  ],
])("only a HEIC's primary image counts, when it is %s", async (_, first, second, outcome) => {
  expect(await outcomeOf(heicFile([first, second]))).toBe(outcome);
});

test('a file that needs more memory than its size suggests is tried again with more', async () => {
  const strip = plain(32_000, 400, 'blue', 4).toColourspace('rgb16').png({ progressive: true });
  expect(await outcomeOf(await strip.toBuffer())).toBe('8000x100 blue');
});

test.for([
  ['primary-is-second.heic', /^640x480 blue$/],
  ['100mp-not-primary.heic', /^640x480 /],
  ['60mp.heic', /^2000x2000 /],
  ['64mp.heic', /^413 .* 60 megapixels/],
  ['cut-short.jpg', /^422 .* damaged/],
])('the sample %s', async ([name, outcome], context) => {
  needsSamples(context);
  expect(await outcomeOf(readSample(`field/${name}`))).toMatch(outcome);
});

test('a JPEG of 20,000 scans is refused at the deadline, and holds up no other shopper', async () => {
  const server = await useServer();
  const [sender, other] = [await server.signIn(), await server.signIn()];
  const refusal = sender.send('POST', '/photos', photoForm(await endlessJpeg()));
  await expectIncoming(server, 1);
  await sleep(500);
  const progressive = await plain(400, 300).jpeg({ progressive: true }).toBuffer();
  expect(await Promise.race([refusal, other.upload(progressive).then(() => 'stored first')])).toBe('stored first');
  expect(await refusal).toMatchObject({
    status: 422,
    body: { code: 'photo_unreadable', message: expect.stringContaining('15 seconds') },
  });
});

test('conversions stop, and leave the line, when their sender hangs up', async () => {
  const server = await useServer();
  const sender = await server.signIn();
  const endless = await endlessJpeg();
  const uploads = Array.from({ length: 4 }, () => beginUpload(sender, endless));
  for (const upload of uploads) upload.finish();
  await expectIncoming(server, 4);
  await sleep(1000);
  for (const { sending } of uploads) sending.destroy();
  // Left to their deadlines, they would take a minute.
  await expectIncoming(server, 0);
  await sender.upload();
  expect(await server.context.db.selectFrom('photos').select('key').execute()).toHaveLength(1);
  expect(server.logLines.join()).not.toContain('Request failed');
});

test("one shopper's thirty large WebPs do not go before another's photo", async () => {
  const server = await useServer();
  const [sender, other] = [await server.signIn(), await server.signIn()];
  const webp = await plain(7744, 7744).webp({ effort: 0 }).toBuffer();
  let stored = 0;
  const uploads = Array.from({ length: 30 }, () => beginUpload(sender, webp));
  for (const { status } of uploads) status.then(() => stored++);
  await expectIncoming(server, 30);
  for (const upload of uploads) upload.finish();
  expect(await Promise.race(uploads.map(({ status }) => status))).toBe(200);
  await other.upload();
  expect(stored).toBeLessThan(15);
  for (const { sending } of uploads) sending.destroy();
});

test.each([
  ["a mailbox's aliases", (index) => `pat+${index}@example.com`],
  ['strangers', (index) => `pat${index}@example.com`],
])("endless PDFs from %s hold up neither another shopper's photo nor their PDF", async (_, addressOf) => {
  const server = await useServer();
  const other = await server.signIn();
  const uploads = [];
  for (const index of [1, 2, 3]) uploads.push(beginUpload(await server.signIn(addressOf(index)), endlessPdf()));
  await expectIncoming(server, 3);
  const run = vi.spyOn(converters, 'run');
  onTestFinished(() => run.mockRestore());
  for (const upload of uploads) upload.finish();
  await expect.poll(() => run.mock.calls.length, { timeout: 20_000 }).toBeGreaterThanOrEqual(3);

  const stored = other.upload().then(() => other.upload(pdfFile([{ lines: ['CORNER MARKET', 'TOTAL 10.48'] }])));
  const refusals = uploads.map(({ status }) => status);
  expect(await Promise.race([...refusals, stored.then(() => 'stored first')])).toBe('stored first');
  for (const { sending } of uploads) sending.destroy();
  await expectIncoming(server, 0);
});
