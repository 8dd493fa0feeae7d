import { randomBytes } from 'node:crypto';
import { migration } from './migration';

export const passkeys = migration(({ text, clustered }) => [
  `create table passkeys (
    id ${text} primary key,
    "userId" ${text} not null references users,
    "credentialId" ${text} not null unique,
    "publicKey" ${text} not null,
    "useCounter" bigint not null,
    name ${text} not null,
    "createdAt" ${text} not null,
    "lastUsedAt" ${text}
  )`,
  `create index passkeys_by_user on passkeys ("userId")`,

  `create table "challengeKey" (secret ${text} primary key)`,
  `insert into "challengeKey" (secret) values ('${randomBytes(32).toString('hex')}')`,
  `create table "spentChallenges" (challenge ${text} primary key, "expiresAt" ${text} not null) ${clustered}`,

  `alter table installation add column "photoBucket" ${text}`,
]);
