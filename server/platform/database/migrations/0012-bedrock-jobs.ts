import { migration } from './migration';

const BACKLOG_TURN = 1e15;

// 0.2.0 asked Bedrock as it read a new claim, and never for the backlog of an upgrade.
export const bedrockJobs = migration(() => [
  `insert into jobs (kind, subject, "userId", staging, "createdAt", turn)
    select 'ask bedrock', subject, jobs."userId", '', jobs."createdAt", turn
    from jobs join submissions on submissions.id = subject
    where jobs.kind = 'read' and turn < ${BACKLOG_TURN} and submissions.kind = 'claim' and status = 'pending'`,
]);
