import { migration } from './migration';

export const paidReceipts = migration(({ text, clustered }) => [
  `create table "paidReceipts" (
    "claimId" ${text} primary key,
    "ownerId" ${text} not null,
    "storeName" ${text} not null,
    "storeKey" ${text} not null,
    facts ${text} not null
  )`,
  `create table "paidReceiptKeys" (
    "paperKey" bigint not null,
    "claimId" ${text} not null,
    primary key ("paperKey", "claimId")
  ) ${clustered}`,
]);
