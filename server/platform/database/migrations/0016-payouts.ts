import { migration } from './migration';

export const payouts = migration(({ text, clustered }) => [
  ...['refusal', 'calledOffAt', 'heldFor', 'releasedAt'].map(
    (name) => `alter table payouts add column "${name}" ${text}`,
  ),
  `create index payouts_held on payouts ("createdAt") where "heldFor" is not null and status = 'requested'`,
  'create index payouts_unsendable on payouts ("userId") where refusal is not null',
  `create index payouts_returned on payouts ("beneficiaryId") where status = 'failed'`,
  'alter table ledger add column "budgetCents" integer',

  `alter table "linkKeys" add column "beneficiaryId" ${text}`,
  'alter table "linkKeys" add column "isPaidTo" integer not null default 0',
  // Saving bank details always added their key, so an account's only key is that of the details that it has now.
  `update "linkKeys" set "beneficiaryId" = users."payoutAccountId", "isPaidTo" = case when exists (
      select 1 from payouts where payouts."userId" = users.id
      and (payouts."beneficiaryId" = users."payoutAccountId" or payouts."accountLast4" = users."payoutLast4")
    ) then 1 else 0 end
    from users where users.id = "linkKeys"."userId" and "linkKeys".kind = 'bank' and not exists (
      select 1 from "linkKeys" as other
      where other."userId" = users.id and other.kind = 'bank' and other."linkKey" <> "linkKeys"."linkKey"
    )`,
  `create table "cutLinks" (
    "userId" ${text} not null,
    "otherId" ${text} not null,
    "cutAt" ${text} not null,
    primary key ("userId", "otherId")
  ) ${clustered}`,

  `create table "advanceKeys" (
    "userId" ${text} not null references users,
    hash ${text} not null,
    kind ${text} not null,
    primary key ("userId", hash)
  ) ${clustered}`,
  'create index advance_keys_by_hash on "advanceKeys" (hash)',
  `create table "advanceMoves" (
    id ${text} primary key,
    "fromUserId" ${text} not null references users,
    "toUserId" ${text} not null references users,
    "amountCents" integer not null,
    "createdAt" ${text} not null
  )`,

  `update program set "budgetUsedCents" = "budgetUsedCents" + (select coalesce(sum("amountCents"), 0) from advances)
    + (select coalesce(sum("amountCents"), 0) from settlements where "amountCents" > 0)`,

  // The moment at which the database was made is in every backup of it, whichever release took that.
  `create table "installationName" (name ${text} primary key)`,
  `insert into "installationName" select "timestamp" from kysely_migration where name = '0001-first-release'`,
]);
