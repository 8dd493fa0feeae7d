import { migration } from './migration';

export const reconciliation = migration(({ text, clustered }) => [
  `alter table payouts add column "accountLast4" ${text}`,
  `alter table payouts add column "accountType" ${text}`,
  `update payouts set "accountLast4" = users."payoutLast4", "accountType" = users."payoutAccountType"
    from users where users.id = payouts."userId" and users."payoutAccountId" = payouts."beneficiaryId"`,
  `alter table payouts add column "failedAt" ${text}`,
  `update payouts set "failedAt" = (select "createdAt" from ledger where "subjectId" = payouts.id and event = 'returned')
    where status = 'failed'`,
  'drop index payouts_due',
  'create index payouts_due on payouts (status, "nextCheckAt") where "nextCheckAt" is not null',
  `alter table "payoutAttempts" add column fault ${text}`,

  `create table advances (
    "userId" ${text} primary key references users,
    "amountCents" integer not null check ("amountCents" > 0)
  ) ${clustered}`,
  `create table settlements (
    id ${text} primary key,
    "userId" ${text} not null references users,
    "amountCents" integer not null,
    note ${text} not null,
    "createdAt" ${text} not null
  )`,

  `create table "dailyUsage" (
    "userId" ${text} not null references users,
    noun ${text} not null,
    "localDate" ${text} not null,
    "dayEndsAt" ${text} not null,
    "lastUsedAt" ${text} not null,
    used integer not null,
    primary key ("userId", noun)
  ) ${clustered}`,
]);
