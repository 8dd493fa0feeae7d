import { migration } from './migration';

export const corrections = migration(({ isPostgres, text, clustered }) => [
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

  `alter table submissions add column "morePhotoKeys" ${text}`,
  `create table "laterSections" (
    "imageHash" ${text} not null,
    "submissionId" ${text} not null references submissions,
    "pictureHash" ${text},
    primary key ("imageHash", "submissionId")
  ) ${clustered}`,
  `create index later_sections_by_picture on "laterSections" ("pictureHash")`,
  `create table "longReceipts" (
    key ${text} primary key,
    "photoKey" ${text} not null references photos on delete cascade,
    "userId" ${text},
    "ocrRaw" ${text},
    reading ${text},
    "receiptFindings" ${text},
    fingerprint ${text}
  )`,
  `create index long_receipts_by_photo on "longReceipts" ("photoKey")`,
  `create index long_receipts_by_user on "longReceipts" ("userId")`,
]);
