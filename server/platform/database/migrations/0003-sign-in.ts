import { migration } from './migration';

const KELVIN_SIGN = '\u212A';

export const signIn = migration(({ text, clustered }) => [
  'create table "oldPasscodes" as select * from passcodes',
  'drop table passcodes',
  `create table passcodes (
    email ${text} not null,
    salt ${text} not null,
    "codeHash" ${text} not null,
    "networkHash" ${text} not null,
    "triesAllowed" integer not null,
    "expiresAt" ${text} not null,
    primary key (email, salt)
  ) ${clustered}`,
  `insert into passcodes select email, salt, "codeHash", '', "triesLeft", "expiresAt" from "oldPasscodes"`,
  'drop table "oldPasscodes"',
  `create table "wrongGuesses" (
    "emailHash" ${text} primary key,
    guesses ${text} not null,
    "expiresAt" ${text} not null
  )`,
  'create index wrong_guesses_by_expiry on "wrongGuesses" ("expiresAt")',

  // Of all characters, only this one could pass for a letter of a zone's name.
  `update users set "timeZone" = replace("timeZone", '${KELVIN_SIGN}', 'K') where "timeZone" like '%${KELVIN_SIGN}%'`,
  'update program set "minPayoutCents" = 1 where "minPayoutCents" = 0',
]);
