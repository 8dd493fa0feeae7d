import { expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../../platform/time';
import { WorkerError } from '../../../platform/workers/tasks';
import { everythingKeptBy } from '../../../testing/database/storedText';
import { useGate } from '../../../testing/gate';
import { readers } from '../../reading/asking/readers';
import { WAIT_MS } from '../../reading/asking/waiting';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { sectionOf } from '../../reading/testing/longReceipt';
import { AS_PRINTED, BOUGHT_ON, claimPaper, drawPapers, readingJobs, useReaders, useScene } from '../testing/papers';
import { printedReading } from '../testing/printedReading';

useReaders();
const { morning, evening } = await drawPapers();
const sections = await Promise.all([
  sectionOf(morning, 'top', 4),
  sectionOf(morning, 2, 8),
  sectionOf(morning, 6, 'bottom'),
]);
const realRun = readers.run.bind(readers);

async function uploaded(shopper, photos = sections) {
  const keys = [];
  for (const photo of photos) keys.push(await shopper.upload(photo));
  const [photoKey, ...morePhotoKeys] = keys;
  return { keys, receipt: { photoKey, morePhotoKeys } };
}

/** Gives a function that says which of these photos a worker's task was given. */
async function placesOf({ context }, keys) {
  const files = await Promise.all(keys.map((key) => context.photoStore.read(key)));
  return ({ jpeg }) => files.findIndex((file) => file.equals(jpeg));
}

const totalRead = async ({ context }, keys) => (await findReadReceipt(context.db, keys)).receipt?.totalCents.value;

test('the next shopper waits for one photo of a long receipt, and a photo that fails loses no other', async () => {
  const { server, first, second } = await useScene();
  const { keys, receipt } = await uploaded(first);
  await first.claim({ ...AS_PRINTED, receipt: { ...AS_PRINTED.receipt, ...receipt } });
  server.clock.advance(1);
  await claimPaper(second, evening);
  const [tasks, placeOf] = [[], await placesOf(server, keys)];
  vi.spyOn(readers, 'run').mockImplementation(async (name, input, turn) => {
    tasks.push(name === 'receipt' ? 'other' : placeOf(input));
    if (name === 'receipt') return printedReading({ date: BOUGHT_ON, time: '17:45' });
    if (tasks.length === 3) throw new WorkerError('deadline', 'It ran too long.');
    return realRun(name, input, turn);
  });

  await server.sweep();
  expect(tasks).toEqual([0, 'other', 1]);
  expect(await everythingKeptBy(server)).not.toMatch(/555000111222|MEMBER/);
  server.clock.advance(MINUTE_MS);
  await server.sweep();
  expect(tasks.slice(3, 5)).toEqual([1, 2]);
  expect([await totalRead(server, keys), await readingJobs(server.context.db).execute()]).toEqual([1048, []]);
});

test('what the app stops waiting for goes on in the background, and is stored', async () => {
  const { server, first } = await useScene();
  const { keys, receipt } = await uploaded(first);
  const [wait, gate] = [new AbortController(), useGate()];
  const usual = vi.mocked(AbortSignal.timeout).getMockImplementation();
  vi.mocked(AbortSignal.timeout).mockImplementation((ms) => (ms === WAIT_MS ? wait.signal : usual(ms)));
  const run = vi.spyOn(readers, 'run').mockImplementation((...task) => gate.hold().then(() => realRun(...task)));

  const asked = first.ok('POST', '/receipts/read', receipt);
  await gate.reached;
  wait.abort();
  expect(await asked).toMatchObject({ unavailable: true, totalCents: null });
  gate.open();
  await expect.poll(() => totalRead(server, keys), { timeout: MINUTE_MS }).toBe(1048);
  expect(run.mock.lastCall[2].isBackground).toBe(true);
});

test('two requests at once share the work, and a blank photo keeps its place', async () => {
  const { server, first } = await useScene();
  const { keys, receipt } = await uploaded(first, [undefined, sections[0], undefined, morning]);
  const run = vi.spyOn(readers, 'run');
  const readings = await Promise.all([1, 2].map(() => first.ok('POST', '/receipts/read', receipt)));

  expect(readings).toMatchObject(Array(2).fill({ totalCents: 1048, unavailable: false }));
  const placeOf = await placesOf(server, keys);
  expect(run.mock.calls.slice(0, 4).map(([, input]) => placeOf(input))).toEqual([0, 1, 2, 3]);
  expect((await findReadReceipt(server.context.db, keys)).receipt.totalCents.region.section).toBe(3);
});
