import { expect, test } from 'vitest';
import { useGate } from '../../testing/gate';
import { useServer } from '../../testing/useServer';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, shifted } from '../time';
import { jobSweep } from './jobSweep';
import { jobsSetAside, stageJobs } from './jobs';

/** `outcomeOf` plays the job. */
async function useJobs(outcomeOf, handler = {}) {
  const server = await useServer();
  const { db, now } = server.context;
  const ran = [];
  const run = async (_context, { subject }) => {
    ran.push(subject);
    return outcomeOf(subject);
  };
  const sweep = jobSweep('test', SECOND_MS, [{ kind: 'test', run, ...handler }]);
  return {
    server,
    stage: (subjects, to = db) =>
      stageJobs(
        to,
        subjects.map((subject, at) => ({ kind: 'test', subject, turn: at + 1 })),
        now(),
      ),
    /** Gives the subjects that were run in a pass that began this much later. */
    async after(ms = 0) {
      server.clock.advance(ms);
      await sweep.run(server.context);
      return ran.splice(0);
    },
  };
}

test('a job is stored with its cause or not at all, and is done once however often it was asked for', async () => {
  const { server, stage, after } = await useJobs(() => 'done');
  const failing = server.context.db.transaction().execute(async (trx) => {
    await stage(['undone'], trx);
    throw new Error('Refused');
  });
  await expect(failing).rejects.toThrow('Refused');
  await stage(['a', 'b']);
  await stage(['a']);
  expect([await after(), await after(DAY_MS)]).toEqual([['a', 'b'], []]);
});

test.each(['done', 'failed', { until: shifted(new Date(), HOUR_MS) }])(
  'one that is staged again while it runs is run again, and not beside itself, when the first run ends as %o',
  async (outcome) => {
    const gate = useGate();
    const outcomes = [() => gate.hold().then(() => outcome), () => 'done'];
    const { stage, after } = await useJobs(() => outcomes.shift()());
    await stage(['a']);
    const first = after();
    await gate.reached;
    await stage(['a']);
    expect(await after()).toEqual(['a']);
    expect(outcomes).toHaveLength(1);
    gate.open();
    expect([await first, await after(DAY_MS)]).toEqual([['a'], []]);
  },
);

test('one that keeps failing backs off, stops no other, is named, and is never given up', async () => {
  let isMended = false;
  const { server, stage, after } = await useJobs((subject) => {
    if (subject === 'bad' && !isMended) throw new Error('Damaged');
    return 'done';
  });
  await stage(['bad', 'good']);
  expect([await after(), await after(SECOND_MS)]).toEqual([['bad', 'good'], []]);
  for (let count = 1; count < 30; count++) expect(await after(6 * HOUR_MS)).toEqual(['bad']);
  expect(await after(HOUR_MS)).toEqual([]);
  expect(await jobsSetAside(server.context.db)).toMatchObject([{ subject: 'bad', failures: 30 }]);
  expect(server.logLines.filter((line) => line.includes('set aside'))).toHaveLength(1);

  isMended = true;
  await after(6 * HOUR_MS);
  expect(await jobsSetAside(server.context.db)).toEqual([]);
});

test("an outage ends the pass, is no job's fault, and delays none by more than a quarter of an hour", async () => {
  let outcome = 'outage';
  const { server, stage, after } = await useJobs(() => outcome);
  await stage(['a', 'b']);
  expect([await after(), await after()]).toEqual([['a'], ['b']]);
  for (let count = 0; count < 20; count++) expect(await after(15 * MINUTE_MS)).toEqual(['a']);
  expect(await jobsSetAside(server.context.db)).toEqual([]);
  outcome = 'done';
  expect(await after(15 * MINUTE_MS)).toEqual(['a', 'b']);
});

test('a wait that a wrong clock booked is over', async () => {
  const outcomes = ['failed', 'done'];
  const { server, stage, after } = await useJobs(() => outcomes.shift());
  await stage(['a']);
  server.clock.skew(365 * DAY_MS);
  await after();
  server.clock.skew(0);
  expect(await after()).toEqual(['a']);
});
