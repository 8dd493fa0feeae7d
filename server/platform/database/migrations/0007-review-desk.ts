import { migration } from './migration';

/** `mailboxKey` of users/links.ts, as it was at this release. */
function mailboxKeys(find: string): string {
  return `insert into "linkKeys" ("linkKey", "userId", kind)
    select case when host in ('gmail.com', 'googlemail.com') then replace(name, '.', '') || '@gmail.com'
      else name || '@' || host end, id, 'mailbox'
    from (
      select id, substr(email, ${find}(email, '@') + 1) as host,
        substr(email, 1, ${find}(email, case when ${find}(email, '+') > 1 then '+' else '@' end) - 1) as name
      from users where email is not null
    ) as addresses`;
}

export const reviewDesk = migration(({ isPostgres, text, clustered }) => [
  `alter table submissions add column "rejectPhotoKey" ${text}`,
  `alter table submissions add column "approvalNote" ${text}`,
  'alter table submissions add column revision integer not null default 0',
  'alter table items add column declined integer not null default 0',

  `alter table submissions add column "heldBy" ${text}`,
  `alter table submissions add column "holdEndsAt" ${text}`,
  `create index submissions_held on submissions ("heldBy") where "heldBy" is not null`,

  `alter table submissions add column marks ${text}`,
  'alter table submissions add column "isClean" integer not null default 0',
  'alter table submissions add column "marksDue" integer not null default 1',
  'alter table submissions add column "marksVersion" integer not null default 0',
  `create index submissions_to_mark on submissions (status, "submittedAt") where "marksDue" = 1 and "readTurn" is null`,
  'drop index submissions_queue',
  `create index submissions_queue on submissions ("isClean", "submittedAt", id) where status = 'pending'`,

  `alter table users add column "suspendedAt" ${text}`,
  `create table "changedAccounts" (id ${text} primary key, "userId" ${text} not null)`,
  `create table "linkKeys" (
    "linkKey" ${text} not null,
    "userId" ${text} not null references users,
    kind ${text} not null,
    "secretId" ${text},
    primary key ("linkKey", "userId")
  ) ${clustered}`,
  mailboxKeys(isPostgres ? 'strpos' : 'instr'),
  `create index link_keys_by_user on "linkKeys" ("userId")`,

  `create table records (
    id ${text} primary key,
    at ${text} not null,
    action ${text} not null,
    "actorId" ${text},
    "actorLogin" ${text},
    "userId" ${text},
    "submissionId" ${text},
    detail ${text},
    note ${text}
  )`,
  'create index records_by_user on records ("userId", at)',
  `create index records_of_suspensions on records ("userId", at) where action = 'suspended'`,
  'create index records_with_notes on records (at) where note is not null',
]);
