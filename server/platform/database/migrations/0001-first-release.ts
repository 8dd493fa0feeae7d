import { type Kysely, PostgresAdapter, sql } from 'kysely';

function tablesAndIndexes(text: string, clustered: string): string[] {
  return [
    `create table installation (id ${text} primary key, mode ${text} not null)`,
    `create table program (
      id ${text} primary key,
      "startDate" ${text} not null,
      "endDate" ${text} not null,
      "rewardPercent" integer not null,
      "rewardCapCents" integer not null,
      "shelfieRewardCents" integer not null,
      "eligibilityDays" integer not null,
      "minPayoutCents" integer not null,
      "maxClaimsPerDay" integer not null
    )`,

    `create table users (
      id ${text} primary key,
      email ${text} unique,
      "displayName" ${text},
      role ${text} not null default 'shopper',
      "timeZone" ${text} not null default 'UTC',
      "availableCents" integer not null default 0 check ("availableCents" >= 0),
      "pendingCents" integer not null default 0 check ("pendingCents" >= 0),
      "payoutAccountId" ${text},
      "payoutLast4" ${text},
      "payoutAccountType" ${text},
      "createdAt" ${text} not null,
      "deletionRequestedAt" ${text},
      "deletedAt" ${text}
    ) ${clustered}`,
    `create index users_closing on users (id) where "deletionRequestedAt" is not null and "deletedAt" is null`,

    `create table passcodes (
      email ${text} primary key,
      salt ${text} not null,
      "codeHash" ${text} not null,
      "triesLeft" integer not null,
      "expiresAt" ${text} not null
    ) ${clustered}`,
    `create table sessions (
      "tokenHash" ${text} primary key,
      "userId" ${text} not null references users,
      "expiresAt" ${text} not null
    ) ${clustered}`,
    `create index sessions_by_user on sessions ("userId")`,
    `create index sessions_by_expiry on sessions ("expiresAt")`,
    `create table "usageCounts" (key ${text} primary key, used integer not null, "resetsAt" ${text} not null) ${clustered}`,
    `create index usage_by_reset on "usageCounts" ("resetsAt")`,

    `create table photos (
      key ${text} primary key,
      "userId" ${text} references users,
      "imageHash" ${text} not null,
      "useCount" integer not null default 0 check ("useCount" >= 0),
      "createdAt" ${text} not null,
      "removedAt" ${text},
      "ocrRaw" ${text},
      reading ${text}
    ) ${clustered}`,
    `create index photos_by_user on photos ("userId") where "removedAt" is null`,
    `create index photos_by_hash on photos ("imageHash")`,
    `create index photos_unused on photos ("createdAt") where "useCount" = 0`,

    `create table submissions (
      id ${text} primary key,
      kind ${text} not null,
      "userId" ${text} not null references users,
      status ${text} not null,
      "rewardCents" integer not null check ("rewardCents" >= 0),
      "submittedAt" ${text} not null,
      "localDate" ${text} not null,
      "storeName" ${text} not null,
      "storeKey" ${text} not null,
      "productName" ${text} not null,
      "itemCount" integer not null,
      "receiptPhotoKey" ${text},
      "receiptHash" ${text},
      "purchaseDate" ${text},
      "totalCents" integer,
      "reviewedAt" ${text},
      "reviewerId" ${text} references users,
      "rejectReason" ${text},
      "rejectNote" ${text}
    )`,
    `create index submissions_by_user on submissions ("userId", "submittedAt", id)`,
    `create index submissions_queue on submissions ("submittedAt", id) where status = 'pending'`,
    `create unique index submissions_by_receipt on submissions ("receiptHash") where status in ('pending', 'approved')`,
    `create index submissions_by_purchase on submissions ("purchaseDate", "totalCents")`,

    `create table items (
      "submissionId" ${text} not null references submissions,
      position integer not null,
      upc ${text} not null,
      "productName" ${text} not null,
      brand ${text},
      "imageUrl" ${text},
      "priceCents" integer not null,
      "bestByDate" ${text} not null,
      "daysBefore" integer not null,
      "rewardCents" integer not null,
      "photoKey" ${text} not null,
      "datePhotoKey" ${text},
      primary key ("submissionId", position)
    )`,
    `create index items_by_photo on items ("photoKey")`,
    `create index items_by_date_photo on items ("datePhotoKey")`,

    `create table ledger (
      "subjectId" ${text} not null,
      event ${text} not null,
      "userId" ${text} not null references users,
      "pendingCents" integer not null,
      "availableCents" integer not null,
      "createdAt" ${text} not null,
      primary key ("subjectId", event)
    )`,

    `create table payouts (
      id ${text} primary key,
      "userId" ${text} not null references users,
      "amountCents" integer not null check ("amountCents" > 0),
      status ${text} not null,
      "beneficiaryId" ${text},
      "providerRef" ${text},
      "failureReason" ${text},
      "createdAt" ${text} not null,
      "paidAt" ${text},
      "stoodPaidAt" ${text},
      "nextCheckAt" ${text},
      "checkCount" integer not null
    )`,
    `create index payouts_by_user on payouts ("userId", "createdAt", id)`,
    `create index payouts_by_transfer on payouts ("providerRef")`,
    `create index payouts_due on payouts ("nextCheckAt") where "nextCheckAt" is not null`,
    `create table "payoutAttempts" (
      "payoutId" ${text} not null references payouts,
      number integer not null,
      "startedAt" ${text} not null,
      outcome ${text} not null,
      primary key ("payoutId", number)
    )`,
    `create table "retiredBeneficiaries" (id ${text} primary key, "userId" ${text} not null references users)`,
  ];
}

const APPEND_ONLY = 'The ledger is append-only';

const SQLITE = [
  ...tablesAndIndexes('text', 'without rowid'),
  ...['update', 'delete'].map(
    (change) =>
      `create trigger ledger_no_${change} before ${change} on ledger begin select raise(abort, '${APPEND_ONLY}'); end`,
  ),
];

const POSTGRES = [
  // Byte order, as SQLite compares, whatever the locale of the database.
  ...tablesAndIndexes('text collate "C"', ''),
  `create function refuse_ledger_change() returns trigger language plpgsql as $$ begin raise '${APPEND_ONLY}'; end $$`,
  'create trigger ledger_no_change before update or delete or truncate on ledger execute function refuse_ledger_change()',
];

export async function up(db: Kysely<unknown>): Promise<void> {
  const statements = db.getExecutor().adapter instanceof PostgresAdapter ? POSTGRES : SQLITE;
  for (const statement of statements) await sql.raw(statement).execute(db);
}
