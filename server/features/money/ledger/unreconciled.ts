import type { Db } from '../../../platform/database/tables';
import { dropJobs, findJob, stageJobs } from '../../../platform/jobs/jobs';

// After a restore, an account can seem to be owed money that it has been sent. The job stays until a server or the
// command has reconciled, and nothing is settled by hand meanwhile.

const JOB = { kind: 'reconcile', subject: 'restore' } as const;

export const UNRECONCILED_MESSAGE =
  'This database has been restored, and payouts made since its backup are not in it yet. Pay no one by hand. Run: reconcile';

export function noteRestored(db: Db, now: Date): Promise<void> {
  return stageJobs(db, [JOB], now);
}

export async function isUnreconciled(db: Db): Promise<boolean> {
  return (await findJob(db, JOB.kind, JOB.subject)) !== undefined;
}

export function noteReconciled(db: Db): Promise<void> {
  return dropJobs(db, JOB.kind, [JOB.subject]);
}
