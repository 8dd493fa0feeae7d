import { migration } from './migration';

const URGENT = "kind in ('bank_account', 'passkey', 'paid_twin', 'budget_low', 'budget_spent')";

export const mail = migration(({ text, clustered }) => [
  // Their turn is ahead of all that is staged from now on, and among them the oldest goes first.
  `insert into jobs (kind, subject, staging, "createdAt", turn, "dueAt")
    select case when ${URGENT} then 'urgent mail' when kind = 'money_left' then 'closing mail' else 'mail' end,
      id, '', "createdAt", 1, "dueAt"
    from notices`,
  'drop index notices_due',
  ...['dueAt', 'tries', 'refusals'].map((name) => `alter table notices drop column "${name}"`),
  `alter table notices add column "refusedSince" ${text}`,
  `create table "mailCounts" (
    hour ${text} not null,
    event ${text} not null,
    count integer not null,
    "lastAt" ${text} not null,
    primary key (hour, event)
  ) ${clustered}`,
]);
