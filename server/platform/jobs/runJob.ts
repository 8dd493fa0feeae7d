import type { Context } from '../context';
import { DatabaseUnavailable } from '../database/deadlines';
import type { Db } from '../database/tables';
import type { JobKind } from '../database/tables/jobs';
import { PhotoStoreUnavailable } from '../services/photoStore';
import { backOffMs, MINUTE_MS, SECOND_MS, shifted, type Timestamp } from '../time';
import { type Job, SET_ASIDE_AT_FAILURES, stageJobs, URGENT_TURN } from './jobs';
import { LEASE_MS, LONGEST_WAIT_MS, releaseJob, removeJobs, renewLease } from './leases';

/**
 * `unfinished`: it made progress, and there is more. `until`: it is to wait, and nothing went wrong.
 * `outage`: it came to nothing through no fault of its own, and the others of its kind would fare no better.
 * `put off`: someone outside will not take this one for now. It backs off as after a failure, but needs no mending.
 */
export type JobOutcome = 'done' | 'unfinished' | 'failed' | 'outage' | 'put off' | { until: Timestamp };

export type JobHandler = {
  kind: JobKind;
  /** Must be safe to repeat and to interrupt. To throw is to fail, unless the database or the bucket is down. */
  run(context: Context, job: Job, stopping: AbortSignal): Promise<JobOutcome>;
  /** For jobs that are cheap in bulk, and that requests go before. If it throws, each is run alone. */
  runTogether?(context: Context, jobs: Job[]): Promise<void>;
  /** None is taken up while this is false. */
  isPossible?(context: Context): boolean | Promise<boolean>;
  /** With this, jobs that have a `userId` are shared out by the time that they take. It gives who shares one turn. */
  sharesTurnWith?(db: Db, userId: string): Promise<string[]>;
  /** Staged for the same subject whenever a run is done or has failed. */
  followedBy?: JobKind;
  /** It rightly waits for as long as requests keep the workers busy, so time alone shows that it is alive. */
  isPatient?: boolean;
};

export type Pace = { stopping: AbortSignal; progressed(): void };

export const RENEW_LEASE_EVERY_MS = LEASE_MS / 3;
const FIRST_WAIT_MS = 10 * SECOND_MS;
const LONGEST_USUAL_WAIT_MS = 15 * MINUTE_MS;

async function runUnderLease(context: Context, handler: JobHandler, job: Job, pace: Pace): Promise<JobOutcome> {
  const { db, log, now } = context;
  const { kind, subject } = job;
  const renew = (): Promise<void> =>
    renewLease(db, job, now()).then(
      () => void (handler.isPatient && pace.progressed()),
      (error: unknown) => log.warn({ err: error, kind, subject }, "A job's lease could not be renewed"),
    );
  const renewing = setInterval(renew, RENEW_LEASE_EVERY_MS);
  try {
    return await handler.run(context, job, pace.stopping);
  } catch (error) {
    log.warn({ err: error, kind, subject }, 'A job came to nothing, and will be tried again');
    return error instanceof DatabaseUnavailable || error instanceof PhotoStoreUnavailable ? 'outage' : 'failed';
  } finally {
    clearInterval(renewing);
  }
}

/** Only its handler gives a job up. One that keeps failing is named, and then waits longer. */
async function retryLater({ db, log, now }: Context, job: Job, outcome: JobOutcome): Promise<void> {
  const isOwnFault = outcome === 'failed';
  const { kind, subject, tries } = job;
  const failures = job.failures + Number(isOwnFault);
  const longestMs =
    failures >= SET_ASIDE_AT_FAILURES || outcome === 'put off' ? LONGEST_WAIT_MS : LONGEST_USUAL_WAIT_MS;
  const dueAt = shifted(now(), backOffMs(tries, FIRST_WAIT_MS, longestMs));
  // It loses its place too, or a few that keep failing would end every pass before the rest were reached.
  const place = job.turn !== URGENT_TURN && isOwnFault && { turn: Math.max(job.turn, now().getTime()) };
  await releaseJob(db, job, { dueAt, tries: tries + 1, failures, ...place });
  if (isOwnFault && failures === SET_ASIDE_AT_FAILURES) log.error({ kind, subject }, 'A job has been set aside');
}

export async function finishJobs(db: Db, kind: JobKind, jobs: Job[]): Promise<void> {
  for (const job of await removeJobs(db, kind, jobs)) await releaseJob(db, job, { tries: 0, failures: 0 });
}

/** Runs a job that has been leased, and stores what became of it. */
export async function runJob(context: Context, handler: JobHandler, job: Job, pace: Pace): Promise<JobOutcome> {
  const { db, now } = context;
  const outcome = await runUnderLease(context, handler, job, pace);
  // First, so that a crash between the two repeats the job and loses nothing.
  if (handler.followedBy && (outcome === 'done' || outcome === 'failed')) {
    await stageJobs(db, [{ kind: handler.followedBy, subject: job.subject, userId: job.userId }], now());
  }
  if (outcome === 'done') await finishJobs(db, job.kind, [job]);
  else if (outcome === 'unfinished') await releaseJob(db, job);
  else if (typeof outcome === 'object') await releaseJob(db, job, { dueAt: outcome.until });
  else await retryLater(context, job, outcome);
  return outcome;
}
