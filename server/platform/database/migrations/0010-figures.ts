import { migration } from './migration';

export const figures = migration(({ text, clustered }) => [
  `create index submissions_by_review on submissions ("reviewedAt", id) where "reviewedAt" is not null`,
  `create index payouts_by_payment on payouts ("paidAt") where status = 'paid'`,

  // The default leaves every stored submission to be counted, and neither database rewrites a row for it.
  `alter table submissions add column "countedState" ${text} not null default ''`,
  `alter table submissions add column "countedFacts" ${text}`,
  `create index submissions_to_count on submissions ("submittedAt")
    where "countedState" <> status || coalesce("reviewedAt", '')`,
  `create table tallies (
    topic ${text} not null,
    key ${text} not null,
    count bigint not null,
    "rewardCents" bigint not null,
    units bigint not null,
    "valueCents" bigint not null,
    primary key (topic, key)
  ) ${clustered}`,
  'create index tallies_by_count on tallies (topic, count desc, key)',

  `create table "approvedTwins" ("firstId" ${text} not null, "secondId" ${text} not null, primary key ("firstId", "secondId")) ${clustered}`,
  'create index approved_twins_by_second on "approvedTwins" ("secondId")',
]);
