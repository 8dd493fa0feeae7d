import { migration } from './migration';

const INTO_JOBS = 'insert into jobs (kind, subject, "userId", staging, "createdAt", turn)';
const EARLIER_BACKLOG_TURN = 1_000_000;
const BACKLOG_TURN = 1e15;

const INDEXES_OF_BOOKKEEPING = ['to_read', 'to_mark', 'to_count', 'held', 'queue'];
const BOOKKEEPING = [
  ...['readTurn', 'readLeaseEndsAt', 'readFailures', 'heldBy', 'holdEndsAt'],
  ...['marks', 'isClean', 'marksDue', 'marksVersion', 'countedState', 'countedFacts'],
];

export const jobs = migration(({ text, clustered }) => [
  // No foreign keys: on PostgreSQL they would lock a user's row out of order.
  // The subject leads the key, so that the jobs of one submission are written to one page.
  `create table jobs (
    kind ${text} not null,
    subject ${text} not null,
    "userId" ${text},
    staging ${text} not null,
    "createdAt" ${text} not null,
    turn bigint not null,
    "dueAt" ${text},
    "leaseEndsAt" ${text},
    tries integer not null default 0,
    failures integer not null default 0,
    primary key (subject, kind)
  ) ${clustered}`,
  // Receipts that were paid unread go first, and those that were given up on are taken up again.
  `${INTO_JOBS} select 'read', id, "userId", '', "submittedAt", case
      when "readTurn" < 0 or ("readTurn" is null and status = 'approved') then 0
      when "readTurn" = ${EARLIER_BACKLOG_TURN} then ${BACKLOG_TURN} + row_number() over (order by "submittedAt" desc)
      else 1 + coalesce("readTurn", 0) end
    from submissions
    where ("readTurn" is not null or "readFailures" > 0)
      and (status = 'pending' or (kind = 'claim' and status <> 'deleted'))
    order by id`,
  `${INTO_JOBS} select 'compare', id, "userId", '', "submittedAt", case status when 'pending' then 1 else ${BACKLOG_TURN} end
    from submissions where "marksDue" = 1 and "readTurn" is null order by id`,
  `${INTO_JOBS} select 'mark account', id, id, '', "createdAt", 1
    from users where id in (select "userId" from "changedAccounts")`,
  `${INTO_JOBS} select 'count', id, null, '', "submittedAt", 1
    from submissions where "countedState" <> status || coalesce("reviewedAt", '') order by id`,
  'create index jobs_in_turn on jobs (kind, turn, "createdAt")',
  'create index jobs_by_user on jobs ("userId", kind) where "userId" is not null',
  'drop table "changedAccounts"',

  `create table queue (
    "submissionId" ${text} primary key,
    "senderId" ${text} not null,
    "sentAt" ${text} not null,
    marks ${text},
    "isClean" integer not null default 0,
    "heldBy" ${text},
    "holdEndsAt" ${text}
  ) ${clustered}`,
  `insert into queue select id, "userId", "submittedAt", marks, "isClean", "heldBy", "holdEndsAt"
    from submissions where status = 'pending'`,
  'create index queue_in_order on queue ("isClean", "sentAt", "submissionId")',
  'create index queue_held on queue ("heldBy") where "heldBy" is not null',

  `create table "countedSubmissions" (
    "submissionId" ${text} primary key,
    version integer not null,
    facts ${text} not null
  ) ${clustered}`,
  `insert into "countedSubmissions" select id, 1, "countedFacts"
    from submissions where "countedFacts" is not null order by id`,

  ...INDEXES_OF_BOOKKEEPING.map((name) => `drop index submissions_${name}`),
  ...BOOKKEEPING.map((name) => `alter table submissions drop column "${name}"`),
]);
