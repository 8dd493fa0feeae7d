import { migration } from './migration';

export const budgetAndNotices = migration(({ text }) => [
  'alter table program add column "maxUnitsPerItem" integer not null default 1',
  `alter table program add column "supportEmail" ${text}`,
  `alter table program add column "termsUrl" ${text}`,
  `alter table program add column "privacyUrl" ${text}`,
  'alter table users add column "mailsDecisions" integer not null default 1',
]);
