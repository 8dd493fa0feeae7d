import { migration } from './migration';

/** The term as it stood when a submission was sent: what its next recorded change began from, or else today's. */
function termThen(name: string, isPostgres: boolean): string {
  // A change is recorded as "rewardPercent 20 to 10". SQLite's cast reads the digits that a text begins with.
  const before = isPostgres
    ? `substring(detail from '${name} ([0-9]+)')`
    : `substr(detail, instr(detail, '${name} ') + ${name.length})`;
  return `coalesce((
    select cast(${before} as integer) from records
    where records."userId" is null and at > submissions."submittedAt"
      and action = 'terms_changed' and detail like '%${name} %' and detail not like '%${name} none %'
    order by at limit 1
  ), (select "${name}" from program))`;
}

export const rewardTerms = migration(({ isPostgres }) => [
  'alter table submissions add column "rewardPercent" integer',
  'alter table submissions add column "rewardCapCents" integer',
  'alter table submissions add column "hasEarlierTerms" integer not null default 0',
  `update submissions
    set "rewardPercent" = ${termThen('rewardPercent', isPostgres)},
      "rewardCapCents" = ${termThen('rewardCapCents', isPostgres)}
    where kind = 'claim' and status in ('pending', 'rejected')`,
]);
