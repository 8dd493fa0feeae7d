import { expect, onTestFinished, test, vi } from 'vitest';
import { drawLabel } from '../commands/drawn/labelPicture';
import { readers } from '../features/reading/asking/readers';
import { startSweeps } from '../platform/jobs/sweeps';
import { DAY_MS, MINUTE_MS } from '../platform/time';
import { WorkerError } from '../platform/workers/tasks';
import { useGate } from '../testing/gate';
import { useServer } from '../testing/useServer';

const HEALTHY = { status: 200, body: { id: 'program' } };
const STALLED = { status: 503, body: { code: 'unavailable', message: 'Background work has stalled: tidy.' } };

/** Gives a function that lets minutes pass and then asks for /health. */
function useHealth(server) {
  const realNow = performance.now.bind(performance);
  let skippedMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => realNow() + skippedMs);
  onTestFinished(() => void vi.restoreAllMocks());
  return (minutes) => {
    skippedMs += minutes * MINUTE_MS;
    return server.stranger.send('GET', '/health');
  };
}

async function useSweep(tidy, everyMs) {
  const server = await useServer();
  const healthAfter = useHealth(server);
  const stop = startSweeps(server.context, [{ name: 'tidy', everyMs, run: tidy }]);
  onTestFinished(() => void stop());
  return healthAfter;
}

test('/health fails while a sweep hangs, and not while it rests', async () => {
  const gate = useGate();
  const tidy = () => gate.hold();
  const healthAfter = await useSweep(tidy, DAY_MS);
  expect(await healthAfter(1)).toMatchObject(HEALTHY);
  expect(await healthAfter(1)).toMatchObject(STALLED);
  gate.open();
  expect(await healthAfter(600)).toMatchObject(HEALTHY);
});

test('/health fails while a sweep keeps failing', async () => {
  let isBroken = true;
  const tidy = async () => {
    if (isBroken) throw new Error('Broken');
  };
  const healthAfter = await useSweep(tidy, 20);
  expect(await healthAfter(1)).toMatchObject(HEALTHY);
  expect(await healthAfter(1)).toMatchObject(STALLED);
  isBroken = false;
  await expect.poll(() => healthAfter(0), { timeout: 10_000 }).toMatchObject(HEALTHY);
});

test('/health passes during a long pass that makes progress', async () => {
  const gate = useGate();
  let report = () => {};
  const tidy = (_context, _stopping, progressed) => {
    report = progressed;
    return gate.hold();
  };
  const healthAfter = await useSweep(tidy, DAY_MS);
  for (let minute = 0; minute < 5; minute++) {
    report();
    expect(await healthAfter(1)).toMatchObject(HEALTHY);
  }
});

test('/health fails while the reader cannot load, the rest is served, and it recovers with no one asking', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  const photoKey = await shopper.upload(await drawLabel({ barcode: '036000291452' }));
  const healthAfter = useHealth(server);
  const failure = new WorkerError('cannot start', 'No runtime');
  vi.spyOn(readers, 'run').mockRejectedValue(failure);
  const start = vi.spyOn(readers, 'start').mockRejectedValue(failure);
  expect(await shopper.ok('POST', '/barcodes/read', { photoKey })).toMatchObject({ unavailable: true });

  expect(await healthAfter(1)).toMatchObject(HEALTHY);
  expect(await healthAfter(1)).toMatchObject({
    status: 503,
    body: { message: 'Background work has stalled: the photo reader cannot load.' },
  });
  await shopper.ok('GET', '/home');
  start.mockResolvedValue();
  await expect.poll(() => healthAfter(0), { timeout: 20_000 }).toMatchObject(HEALTHY);
});
