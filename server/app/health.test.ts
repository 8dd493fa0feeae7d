import { expect, onTestFinished, test, vi } from 'vitest';
import { startSweeps } from '../platform/jobs/sweeps';
import { DAY_MS, MINUTE_MS } from '../platform/time';
import { useGate } from '../testing/gate';
import { useServer } from '../testing/useServer';

const HEALTHY = { status: 200, body: { id: 'program' } };
const STALLED = { status: 503, body: { code: 'unavailable', message: 'Background work has stalled: tidy.' } };

/** Gives a function that lets minutes pass and then asks for /health. */
async function useSweep(tidy, everyMs) {
  const server = await useServer();
  const realNow = performance.now.bind(performance);
  let skippedMs = 0;
  const elapsed = vi.spyOn(performance, 'now').mockImplementation(() => realNow() + skippedMs);
  const stop = startSweeps(server.context, [{ name: 'tidy', everyMs, run: tidy }]);
  onTestFinished(() => {
    elapsed.mockRestore();
    void stop();
  });
  return (minutes) => {
    skippedMs += minutes * MINUTE_MS;
    return server.stranger.send('GET', '/health');
  };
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
