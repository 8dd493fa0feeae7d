import { migration } from './migration';

export const corrections = migration(({ isPostgres, text }) => [
  ...(isPostgres
    ? ['alter table items alter column upc drop not null']
    : [
        // SQLite cannot drop a column's "not null".
        'alter table items rename column upc to "requiredUpc"',
        `alter table items add column upc ${text}`,
        'update items set upc = "requiredUpc"',
        'alter table items drop column "requiredUpc"',
      ]),
  'alter table items add column quantity integer not null default 1',

  `alter table submissions add column "imageUrl" ${text}`,
  `update submissions set "imageUrl" = items."imageUrl" from items
    where items."submissionId" = submissions.id and position = 0 and items."imageUrl" is not null`,
  `alter table submissions add column replaces ${text}`,
  `alter table submissions add column "replacedBy" ${text}`,
  'alter table submissions add column "replacementNumber" integer',
  `alter table submissions add column "firstSentOn" ${text}`,
]);
