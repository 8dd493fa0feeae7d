import { migration } from './migration';

export const reading = migration(({ text, clustered }) => [
  `alter table items add column "shelfieUpcPhotoKey" ${text}`,
  `create index items_by_shelfie_upc_photo on items ("shelfieUpcPhotoKey") where "shelfieUpcPhotoKey" is not null`,

  `alter table submissions add column "dayEndsAt" ${text}`,
  `alter table submissions add column "pictureHash" ${text}`,
  `create unique index submissions_by_picture on submissions ("pictureHash")
    where status in ('pending', 'approved') and "pictureHash" is not null`,
  `create index submissions_rejected_by_receipt on submissions ("receiptHash") where status = 'rejected'`,

  // The default queues every stored submission, and neither database rewrites a row for it.
  `alter table submissions add column "readTurn" integer default 1000000`,
  `alter table submissions add column "readLeaseEndsAt" ${text}`,
  `alter table submissions add column "readFailures" integer not null default 0`,
  `create index submissions_to_read on submissions ("readTurn", "submittedAt") where "readTurn" is not null`,

  `create table "paperKeys" (
    "paperKey" bigint not null,
    "photoKey" ${text} not null references photos on delete cascade,
    primary key ("paperKey", "photoKey")
  ) ${clustered}`,
  `create index paper_keys_by_photo on "paperKeys" ("photoKey")`,
]);
