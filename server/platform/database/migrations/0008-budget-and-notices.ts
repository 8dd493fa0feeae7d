import { addDays } from '../../../../src/utils/domain/calendarDate';
import { migration } from './migration';

const LEDGER_KEY = '"subjectId", event, round';

const POSTGRES_LEDGER = [
  'alter table ledger add column round integer not null default 0',
  `alter table ledger drop constraint ledger_pkey, add primary key (${LEDGER_KEY})`,
];

// SQLite cannot change a table's key. Building the index after the copy is several times faster than during it.
const SQLITE_LEDGER = [
  'alter table ledger rename to "earlierLedger"',
  `create table ledger (
    "subjectId" text not null,
    event text not null,
    "userId" text not null references users,
    "pendingCents" integer not null,
    "availableCents" integer not null,
    "createdAt" text not null,
    round integer not null default 0
  )`,
  'insert into ledger select *, 0 from "earlierLedger" order by rowid',
  'drop table "earlierLedger"',
  `create unique index ledger_key on ledger (${LEDGER_KEY})`,
  ...['update', 'delete'].map(
    (change) =>
      `create trigger ledger_no_${change} before ${change} on ledger begin select raise(abort, 'The ledger is append-only'); end`,
  ),
];

export const budgetAndNotices = migration(({ isPostgres, text, clustered }) => [
  'alter table program add column "maxUnitsPerItem" integer not null default 1',
  `alter table program add column "supportEmail" ${text}`,
  `alter table program add column "termsUrl" ${text}`,
  `alter table program add column "privacyUrl" ${text}`,
  'alter table users add column "mailsDecisions" integer not null default 1',

  ...(isPostgres ? POSTGRES_LEDGER : SQLITE_LEDGER),

  'alter table program add column "budgetCents" bigint',
  'alter table program add column "budgetUsedCents" bigint',
  `alter table program add column "budgetAlert" ${text}`,

  // No foreign keys: on PostgreSQL they would lock a user's row out of order.
  `create table notices (
    id ${text} primary key,
    kind ${text} not null,
    "userId" ${text},
    subject ${text},
    "createdAt" ${text} not null,
    "dueAt" ${text} not null,
    tries integer not null default 0,
    refusals integer not null default 0
  ) ${clustered}`,
  'create index notices_due on notices ("dueAt")',
  'create index notices_by_user on notices ("userId")',
  `create table "decisionMails" ("userId" ${text} primary key, "nextAt" ${text} not null) ${clustered}`,
  `alter table program add column "closingToldFor" ${text}`,
  // Claims that closed before the upgrade are no news.
  `update program set "closingToldFor" = "endDate" where "endDate" < '${addDays(new Date().toISOString().slice(0, 10), -8)}'`,
]);
