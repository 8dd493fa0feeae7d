import { migration } from './migration';

const INTO_JOBS = 'insert into jobs (kind, subject, "userId", staging, "createdAt", turn)';

export const cleanUp = migration(({ text }) => [
  `${INTO_JOBS} select 'remove photo', key, null, '', "createdAt", 1
    from photos where "userId" is null and "removedAt" is null`,
  `${INTO_JOBS} select 'erase', id, null, '', "deletionRequestedAt", 1
    from users where "deletionRequestedAt" is not null and "deletedAt" is null`,
  `${INTO_JOBS} select 'delete beneficiary', retired.id, "userId", '', users."createdAt", 1
    from "retiredBeneficiaries" as retired join users on users.id = retired."userId"`,
  'drop table "retiredBeneficiaries"',

  `create table "heldNames" (
    id ${text} primary key,
    "userId" ${text} not null references users,
    name ${text} not null,
    since ${text} not null,
    until ${text}
  )`,
  'create index held_names_by_user on "heldNames" ("userId")',
  `create index submissions_with_notes on submissions ("reviewedAt")
    where coalesce("rejectNote", "approvalNote") is not null`,

  'alter table passkeys add column "isSynced" integer',
]);
