import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../../platform/context';
import { jobSweep, startJob } from '../../../platform/jobs/jobSweep';
import { findJob } from '../../../platform/jobs/jobs';
import type { JobHandler } from '../../../platform/jobs/runJob';
import { SECOND_MS } from '../../../platform/time';
import { accountsOfPerson } from '../../accounts/links/person';
import { askBedrock, startGrace } from '../../reading/asking/bedrockReadings';
import { endsWithin, type Wait } from '../../reading/asking/waiting';
import { findStored, receiptKeysIn, type StoredSubmission } from '../storedSubmissions';

// Each call to Bedrock is charged for, so a new claim stages one job, which is done even if the call fails.

const LOOK_EVERY_MS = 100;

const asking: JobHandler = {
  kind: 'ask bedrock',
  async run(context, job, stopping) {
    const stored = await findStored(context.db, job.subject);
    if (stored?.submission.status !== 'pending') return 'done';
    return (await endsWithin(stopping, askBedrock(context, receiptKeysIn(stored.submission)))) ? 'done' : 'unfinished';
  },
  sharesTurnWith: accountsOfPerson,
  followedBy: 'compare',
};

/** Apart from the built-in reader's, which a call that hangs would hold up. */
export const bedrockSweep = jobSweep('bedrock', SECOND_MS, [asking]);

/** Takes a claim's call out of turn for a reviewer, and waits a grace for it once `ownReading` has ended. */
export async function awaitBedrock(
  context: Context,
  { submission }: StoredSubmission,
  wait: Wait,
  ownReading: Promise<unknown>,
): Promise<void> {
  if (!context.readReceipt || submission.kind !== 'claim' || submission.status !== 'pending') return;
  await Promise.all([startJob(context, asking, submission.id), ownReading]);
  const grace = await startGrace(context, receiptKeysIn(submission));
  // The job is watched, and not the call, since another server may have it in hand.
  while (!grace.aborted && !wait.aborted && (await findJob(context.db, asking.kind, submission.id))?.leaseEndsAt) {
    await sleep(LOOK_EVERY_MS);
  }
}
