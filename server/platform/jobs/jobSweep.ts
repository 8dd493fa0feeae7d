import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import type { Job } from './jobs';
import { leaseJob, leaseJobs, sendBack } from './leases';
import { finishJobs, type JobHandler, type JobOutcome, type Pace, runJob } from './runJob';
import type { Sweep } from './sweeps';

/** Few enough that a batch keeps no request waiting for more than a few milliseconds. */
const BATCH_SIZE = 100;
const BUSY_SHARE = 0.7;
/** Sending a person back rewrites all of their jobs, so it waits until they have had this long. */
const SHORTEST_TURN_MS = 50;
/** So many in a row probably share a cause, such as a lost disk. The next pass goes on from there. */
const MOST_FAILURES_IN_A_ROW = 3;

const UNHURRIED: Pace = { stopping: new AbortController().signal, progressed() {} };

type Step = { jobs: Job[]; outcomes: JobOutcome[] };

/** Runs the next job in turn, or the next batch. */
export async function runNext(context: Context, handler: JobHandler, pace: Pace = UNHURRIED): Promise<Step> {
  const { db, now } = context;
  const { kind, runTogether, isPossible = () => true } = handler;
  const jobs = (await isPossible(context)) ? await leaseJobs(db, kind, runTogether ? BATCH_SIZE : 1, now()) : [];
  const outcomes: JobOutcome[] = [];
  const areDone =
    jobs.length > 1 &&
    (await runTogether?.(context, jobs).then(
      () => true,
      () => false,
    ));
  if (areDone) await finishJobs(db, kind, jobs);
  for (const job of jobs) outcomes.push(areDone ? 'done' : await runJob(context, handler, job, pace));
  return { jobs, outcomes };
}

/** Begins one job out of turn, if it is ready, and does not wait for its end. */
export async function startJob(context: Context, handler: JobHandler, subject: string): Promise<void> {
  const { kind } = handler;
  const job = await leaseJob(context.db, { kind, subject }, context.now());
  if (!job) return;
  runJob(context, handler, job, UNHURRIED).catch((error: unknown) =>
    context.log.warn({ err: error, kind, subject }, "A job's outcome could not be stored, so it will run again"),
  );
}

/** Rests, and says whether requests kept the process busy meanwhile. */
async function isBusyDuring(restMs: number): Promise<boolean> {
  const before = performance.eventLoopUtilization();
  await sleep(restMs);
  return performance.eventLoopUtilization(before).utilization > BUSY_SHARE;
}

/** Takes a step each time that it is asked, and ends when the rest should wait for the next pass. */
async function* stepsOf(context: Context, handler: JobHandler, pace: Pace): AsyncGenerator<'worked' | 'idle'> {
  const { db, now } = context;
  const spentMs = new Map<string, number>();

  // Whoever has had a long turn waits for as long again, if anyone else has work.
  async function charge(userId: string, tookMs: number): Promise<void> {
    const turnMs = (spentMs.get(userId) ?? 0) + tookMs;
    if (turnMs < SHORTEST_TURN_MS) return void spentMs.set(userId, turnMs);
    spentMs.delete(userId);
    const userIds = (await handler.sharesTurnWith?.(db, userId)) ?? [];
    if (userIds.length > 0) await sendBack(db, handler.kind, userIds, Math.ceil(now().getTime() + turnMs));
  }

  for (let failuresInARow = 0; failuresInARow < MOST_FAILURES_IN_A_ROW; ) {
    const startMs = performance.now();
    const { jobs, outcomes } = await runNext(context, handler, pace);
    const tookMs = performance.now() - startMs;
    if (jobs[0]?.userId) await charge(jobs[0].userId, tookMs);
    if (outcomes.includes('outage')) return;
    if (jobs.length === BATCH_SIZE && (await isBusyDuring(2 * tookMs))) return;
    if (jobs.length > 0) failuresInARow = outcomes.every((outcome) => outcome === 'failed') ? failuresInARow + 1 : 0;
    // SQLite answers without a turn of the event loop, so a run of jobs would keep every request waiting.
    if (jobs.length > 0) await nextTurn();
    yield jobs.length > 0 ? 'worked' : 'idle';
  }
}

/** A sweep that runs these kinds of job by turns, one at a time, until none is due. */
export function jobSweep(name: string, everyMs: number, handlers: JobHandler[]): Sweep {
  return {
    name,
    everyMs,
    async run(context, stopping = UNHURRIED.stopping, progressed = UNHURRIED.progressed) {
      const kinds = handlers.map((handler) => stepsOf(context, handler, { stopping, progressed }));
      for (let hasWorked = true; hasWorked; progressed()) {
        hasWorked = false;
        for (const steps of kinds) if (!stopping.aborted && (await steps.next()).value === 'worked') hasWorked = true;
      }
    },
  };
}
