import { expect, test, vi } from 'vitest';
import { useGate } from '../../../testing/gate';
import { WITH_BEDROCK } from '../../../testing/testServer';
import { GRACE_MS } from '../../reading/asking/bedrockReadings';
import { readers } from '../../reading/asking/readers';
import { judgingSweep } from '../../review/judging/marks';
import {
  asBeforeUpgrade,
  BOUGHT_ON,
  claimPaper,
  drawPapers,
  readingJobs,
  useReaders,
  useScene,
} from '../testing/papers';
import { printedReading } from '../testing/printedReading';
import { readingSweep } from './photoReading';

useReaders();
const { morning, evening } = await drawPapers();
const MORNING = printedReading({ date: BOUGHT_ON, time: '09:10' });
const UNDATED = { ...MORNING, findings: { ...MORNING.findings, purchaseDate: null } };
const ANSWER = { storeName: 'Corner Market', purchaseDate: '2027-03-08', totalCents: 1048, lines: [] };

/** Bedrock answers when the test says so, and a short grace ends at once. */
async function useSlowBedrock() {
  const scene = await useScene(WITH_BEDROCK);
  const usual = vi.mocked(AbortSignal.timeout).getMockImplementation();
  vi.mocked(AbortSignal.timeout).mockImplementation((ms) => (ms === GRACE_MS.short ? AbortSignal.abort() : usual(ms)));
  vi.spyOn(readers, 'run').mockResolvedValue(UNDATED);
  const gate = useGate();
  scene.server.bedrock.answerWith({ input: ANSWER, after: gate.hold() });
  return { ...scene, answer: gate.open };
}

const marksIn = async (reviewer) => (await reviewer.ok('GET', '/review/queue')).items[0].marks;
const hasGivenUp = ({ logLines }) => logLines.join().includes('Bedrock could not read');
const isAsked = ({ bedrock }, times = 1) => expect.poll(() => bedrock.requests).toHaveLength(times);

test('with the built-in reading in hand, no shopper, desk or approval waits for Bedrock, which is asked once', async () => {
  const { server, first, reviewer } = await useSlowBedrock();
  const photoKey = await first.upload(morning);
  expect(await first.ok('POST', '/receipts/read', { photoKey })).toMatchObject({
    totalCents: 1048,
    unavailable: false,
  });
  const { id } = await first.claim({ receipt: { photoKey } });
  expect(await reviewer.ok('GET', `/review/${id}`)).toMatchObject({
    stillReading: false,
    reading: { totalCents: 1048 },
  });
  await reviewer.approve({ id }, {});
  await isAsked(server);
  expect(hasGivenUp(server)).toBe(false);
});

test('where the built-in reader found nothing, the shopper and the desk wait longer', async () => {
  const { server, first, reviewer, answer } = await useSlowBedrock();
  const { id } = await first.claim();
  const photoKey = await first.upload();
  const replies = Promise.all([first.ok('POST', '/receipts/read', { photoKey }), reviewer.ok('GET', `/review/${id}`)]);
  await isAsked(server, 2);
  answer();
  expect(await replies).toMatchObject([ANSWER, { reading: ANSWER }]);
});

test("Bedrock holds up no one's reading or marks, and its late answer has them worked out again", async () => {
  const { server, first, second, reviewer, answer } = await useSlowBedrock();
  await claimPaper(first, morning);
  server.clock.advance(1);
  vi.mocked(readers.run)
    .mockResolvedValueOnce(UNDATED)
    .mockResolvedValue(printedReading({ date: BOUGHT_ON, time: '17:45' }));
  await claimPaper(second, evening);
  const sweeping = server.sweep();
  await isAsked(server);
  for (const sweep of [readingSweep, judgingSweep]) await sweep.run(server.context);
  expect([await readingJobs(server.context.db).execute(), hasGivenUp(server)]).toEqual([[], false]);
  expect(await marksIn(reviewer)).toEqual(['unconfirmed']);

  answer();
  await sweeping;
  expect(await marksIn(reviewer)).toContain('differs_from_receipt');
  expect(server.bedrock.requests).toHaveLength(2);
});

test('a call that fails is not made again, until the shopper asks, and that answer reaches the marks too', async () => {
  const { server, first, reviewer } = await useSlowBedrock();
  server.bedrock.answerWith({ status: 403, exception: 'AccessDeniedException' });
  const { id, receipt } = await claimPaper(first, morning);
  await server.sweep();
  await reviewer.ok('GET', `/review/${id}`);
  await server.sweep();
  expect(server.bedrock.requests).toHaveLength(1);
  expect(await marksIn(reviewer)).toEqual(['unconfirmed']);

  const gate = useGate();
  server.bedrock.answerWith({ input: ANSWER, after: gate.hold() });
  await first.ok('POST', '/receipts/read', { photoKey: receipt.photoKey });
  await server.sweep();
  gate.open();
  await expect
    .poll(() => server.sweep().then(() => marksIn(reviewer)), { timeout: 20_000 })
    .toContain('differs_from_receipt');
});

test('what an upgrade left to be read is not sent to Bedrock, even when it is opened', async () => {
  const { server, first, reviewer } = await useSlowBedrock();
  const { id } = await claimPaper(first, morning);
  await asBeforeUpgrade(server);
  await reviewer.ok('GET', `/review/${id}`);
  await server.sweep();
  expect(server.bedrock.requests).toEqual([]);
});

test("Bedrock's answer gives way to a total that the receipt's own sums confirm, and then only fills gaps", async () => {
  const { server, first } = await useScene(WITH_BEDROCK);
  const lines = [{ name: 'CAVIAR', priceCents: 7048 }];
  server.bedrock.answerWith({ input: { ...ANSWER, totalCents: 7048, lines } });
  async function read(photo) {
    const photoKey = await first.upload(photo);
    await first.ok('POST', '/receipts/read', { photoKey });
    return first.ok('POST', '/receipts/read', { photoKey });
  }

  const confirmed = await read(morning);
  expect(confirmed).toMatchObject({ totalCents: 1048, purchaseDate: BOUGHT_ON });
  expect(confirmed.lines).toHaveLength(MORNING.findings.lines.length);

  const run = vi.spyOn(readers, 'run');
  run.mockResolvedValue({ ...UNDATED, findings: { ...UNDATED.findings, lines: [], isTotalConfirmed: true } });
  expect(await read(morning)).toMatchObject({ totalCents: 1048, purchaseDate: '2027-03-08' });
  run.mockResolvedValue({ ...MORNING, findings: { ...MORNING.findings, isTotalConfirmed: false } });
  expect(await read(morning)).toMatchObject({ totalCents: 7048, lines });
});
