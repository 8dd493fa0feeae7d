import { migration } from './migration';

const FORMER_ADDRESS = {
  postgres: "split_part(note, ' ', 2)",
  sqlite: "substr(note, 6, instr(substr(note, 6), ' ') - 1)",
};

export const tellingShoppers = migration(({ isPostgres, text, clustered }) => [
  `create table repayments ("subjectId" ${text} primary key, "amountCents" integer not null) ${clustered}`,
  // How much of these had been sent before was not recorded, so none of it is said to be in a balance.
  `insert into repayments select id, "amountCents" from payouts
    where status = 'failed' and "failureReason" like 'An earlier payout had already sent%'`,

  `alter table sessions add column "codeKey" ${text}`,
  `create table "movedSessions" ("tokenHash" ${text} primary key, "userId" ${text} not null) ${clustered}`,
  `create table "formerAddresses" (email ${text} not null, "userId" ${text} not null, primary key (email, "userId"))
    ${clustered}`,
  `insert into "formerAddresses" select distinct ${FORMER_ADDRESS[isPostgres ? 'postgres' : 'sqlite']}, users.id
    from records join users on users.id = records."userId"
    where action = 'address_changed' and note like 'from %@% to %' and users."deletedAt" is null`,
]);
