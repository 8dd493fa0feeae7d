import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { drawLabel } from '../../../commands/drawn/labelPicture';
import { leaseJobs } from '../../../platform/jobs/leases';
import { RENEW_LEASE_EVERY_MS } from '../../../platform/jobs/runJob';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import { useGate } from '../../../testing/gate';
import { uniquePhoto } from '../../../testing/inputs/fixtures';
import { WITH_BEDROCK } from '../../../testing/testServer';
import { readers } from '../../reading/asking/readers';
import {
  asBeforeUpgrade,
  BOUGHT_ON,
  claimPaper,
  drawPapers,
  RETYPED,
  readingJobs,
  useReaders,
  useScene,
} from '../testing/papers';
import { printedReading } from '../testing/printedReading';
import { readingSweep } from './photoReading';

useReaders();
const { morning, morningAgain } = await drawPapers();

const queuedIds = async ({ context }) => (await readingJobs(context.db).execute()).map(({ subject }) => subject);
const leaseNext = async (db, now) => (await leaseJobs(db, 'read', 1, now))[0]?.subject;

/** Gives a function that says in which order these claims' receipts were first opened. */
function watchOrder({ context }, claims) {
  const read = vi.spyOn(context.photoStore, 'read');
  const placeOf = ([key]) => claims.findIndex(({ receipt }) => receipt.photoKey === key);
  return () => [...new Set(read.mock.calls.map(placeOf))].filter((place) => place >= 0);
}

test('every photo of a submission is read once, in the background, unless the app asked first', async () => {
  const { server, first, reviewer } = await useScene();
  const [photoKey, upcPhotoKey] = [
    await first.upload(morning),
    await first.upload(await drawLabel({ barcode: '036000291452' })),
  ];
  const run = vi.spyOn(readers, 'run');
  const asked = first.ok('POST', '/receipts/read', { photoKey });
  await expect.poll(() => run.mock.calls).toHaveLength(1);
  const { id } = await first.claim({ receipt: { photoKey }, items: [{ upcPhotoKey }] });
  await Promise.all([asked, server.sweep()]);

  expect(await queuedIds(server)).toEqual([]);
  await reviewer.ok('GET', `/review/${id}`);
  expect(run.mock.calls.map(([sought]) => sought)).toEqual(['receipt', 'barcode']);
});

test('a background reading moves up once someone waits for it', async () => {
  const { server, first } = await useScene();
  const { photoKey } = (await claimPaper(first, morning)).receipt;
  const gate = useGate();
  const realRun = readers.run.bind(readers);
  const run = vi.spyOn(readers, 'run').mockImplementation((...job) => gate.hold().then(() => realRun(...job)));
  const sweep = server.sweep();
  await gate.reached;
  const [[, , turn]] = run.mock.calls;
  expect(turn).toMatchObject({ userId: first.user.id, isBackground: true });

  const asked = first.ok('POST', '/receipts/read', { photoKey });
  await expect.poll(() => turn.isBackground).toBe(false);
  gate.open();
  expect(await asked).toMatchObject({ totalCents: 1048 });
  await sweep;
  expect(run).toHaveBeenCalledOnce();
});

test("0.1.0's receipts come after everyone's new ones, newest first", async () => {
  const { server, first } = await useScene();
  const claims = [];
  const claimNext = async (shopper) => {
    server.clock.advance(MINUTE_MS);
    claims.push(await shopper.claim());
  };
  const veteran = await server.signIn();
  for (const shopper of [veteran, veteran]) await claimNext(shopper);
  await asBeforeUpgrade(server);
  await claimNext(first);

  const order = watchOrder(server, claims);
  await server.sweep();
  expect(order()).toEqual([2, 1, 0]);
  expect(await queuedIds(server)).toEqual([]);
});

test("the next shopper waits for one photo, not for a claim of many items or for each of a mailbox's aliases", async () => {
  const { server, first } = await useScene();
  const label = await drawLabel({ barcode: '036000291452' });
  for (const tag of [1, 2, 3]) {
    const alias = await server.signIn(`pat+${tag}@example.com`);
    const items = [1, 2].map(async () => ({
      upcPhotoKey: await alias.upload(label),
      datePhotoKey: await alias.upload(label),
    }));
    await alias.claim({
      receipt: { photoKey: await alias.upload(await drawLabel({ rows: [`RECEIPT ${tag}`] })) },
      items: await Promise.all(items),
    });
  }
  const { receipt } = await claimPaper(first, morning);
  const opened = vi.spyOn(server.context.photoStore, 'read');
  vi.spyOn(readers, 'run').mockImplementation(async (sought) => {
    await sleep(60);
    return sought === 'receipt'
      ? printedReading({ date: BOUGHT_ON, time: '09:10' })
      : { findings: { barcode: null, dates: [] } };
  });

  await server.sweep();
  expect(opened.mock.calls.flat().indexOf(receipt.photoKey)).toBe(1);
  expect(await queuedIds(server)).toEqual([]);
});

test("0.1.0's paid receipts get fingerprints and picture hashes, with no call to Bedrock, even where it paid a copy", async () => {
  const { server, first, second } = await useScene(WITH_BEDROCK);
  const { db } = server.context;
  const tiny = await uniquePhoto();
  const withByte = (count) => Buffer.concat([tiny, Buffer.alloc(count)]);
  for (const photo of [morning, tiny, withByte(1)]) {
    await claimPaper(first, photo, {});
    await asBeforeUpgrade(server);
  }
  await db.updateTable('submissions').set({ status: 'approved' }).execute();
  await server.sweep();
  expect([await queuedIds(server), server.bedrock.requests]).toEqual([[], []]);

  await expect(claimPaper(second, withByte(2), RETYPED)).rejects.toThrow(/duplicate_receipt/);
  const photoKey = await second.upload(morningAgain);
  expect(await second.ok('POST', '/receipts/read', { photoKey })).toMatchObject({ alreadyClaimed: true });
});

test('servers share the queue, and what a dead one held is taken up when its lease ends', async () => {
  const { server, first } = await useScene();
  const ids = [(await first.claim()).id, (await first.claim()).id];
  const leased = await Promise.all([1, 2, 3].map(() => leaseNext(server.context.db, server.clock.now())));
  expect(leased.toSorted()).toEqual([...ids.toSorted(), undefined]);

  await server.sweep();
  expect(await queuedIds(server)).toHaveLength(2);
  server.clock.advance(MINUTE_MS + 1);
  await server.sweep();
  expect(await queuedIds(server)).toEqual([]);
});

test('a clock that was a year ahead for a moment delays no reading', async () => {
  const { server, first } = await useScene();
  const now = server.clock.now();
  await first.claim();
  await leaseNext(server.context.db, new Date(now.getTime() + 365 * DAY_MS));
  await server.sweep();
  expect(await queuedIds(server)).toEqual([]);
});

test('a reading that waits behind shoppers keeps its lease and shows progress, and a stop frees it at once', async () => {
  const { server, first } = await useScene();
  const { id } = await claimPaper(first, morning);
  const gate = useGate();
  vi.spyOn(readers, 'run').mockImplementation(() => gate.hold().then(() => Promise.reject(new Error('Too late'))));
  const timers = vi.spyOn(globalThis, 'setInterval');
  const [stop, progressed] = [new AbortController(), vi.fn()];
  const sweep = readingSweep.run(server.context, stop.signal, progressed);
  await gate.reached;
  const leaseElsewhere = () => leaseNext(server.context.db, server.clock.now());

  server.clock.advance(5 * MINUTE_MS);
  await timers.mock.calls.find(([, everyMs]) => everyMs === RENEW_LEASE_EVERY_MS)[0]();
  expect(progressed).toHaveBeenCalledOnce();
  expect(await leaseElsewhere()).toBeUndefined();

  stop.abort();
  await sweep;
  expect(await leaseElsewhere()).toBe(id);
});

test("a file that cannot be read keeps neither its claim's other photos nor other claims unread", async () => {
  const { server, first, reviewer } = await useScene();
  const upcPhotoKey = await first.upload(await drawLabel({ barcode: '036000291452' }));
  const { id, receipt } = await first.claim({ items: [{ upcPhotoKey, upc: '036000291452' }] });
  await server.context.photoStore.remove(receipt.photoKey);
  await server.context.photoStore.write(receipt.photoKey, Buffer.alloc(5000));
  await first.claim();

  for (let minute = 0; minute < 3; minute++) {
    await server.sweep();
    expect(await queuedIds(server)).toEqual([id]);
    server.clock.advance(MINUTE_MS);
  }
  const run = vi.spyOn(readers, 'run');

  const { checks } = await reviewer.ok('GET', `/review/${id}`);
  expect(checks.filter(({ result }) => result !== 'not_read')).toMatchObject([{ field: 'upc', result: 'agrees' }]);
  expect(run.mock.calls.map(([sought]) => sought)).toEqual(['receipt']);
});

test('a reading that ends after its account was deleted leaves no text', async () => {
  const { server, first } = await useScene();
  await claimPaper(first, morning);
  const realRun = readers.run.bind(readers);
  vi.spyOn(readers, 'run').mockImplementation(async (...job) => {
    await first.ok('DELETE', '/me', { confirm: 'DELETE' });
    return realRun(...job);
  });
  await readingSweep.run(server.context);
  const read = server.context.db.selectFrom('photos').select('receiptFindings').where('fingerprint', 'is not', null);
  expect(await read.execute()).toEqual([{ receiptFindings: null }]);
});
