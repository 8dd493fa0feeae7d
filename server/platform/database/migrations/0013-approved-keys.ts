import { migration } from './migration';

const BACKLOG_TURN = 1e15;

export const approvedKeys = migration(({ text, clustered }) => [
  `create table "approvedKeys" (
    key bigint not null,
    "submissionId" ${text} not null,
    primary key (key, "submissionId")
  ) ${clustered}`,
  // Keys are hashes that SQL cannot work out, so jobs fill the table, from the newest approval back.
  `insert into jobs (kind, subject, staging, "createdAt", turn)
    select 'index', id, '', "submittedAt", ${BACKLOG_TURN} + row_number() over (order by "submittedAt" desc)
    from submissions where status = 'approved' order by id`,
  // 0.2.0 knew fewer twins, so what it found clean is judged again.
  `insert into jobs (kind, subject, "userId", staging, "createdAt", turn)
    select 'mark', "submissionId", "senderId", '', "sentAt", ${BACKLOG_TURN} from queue where "isClean" = 1`,

  'drop index submissions_by_purchase',
  `create index submissions_by_purchase on submissions ("purchaseDate", "totalCents")
    where status in ('pending', 'approved')`,
]);
