import { migration } from './migration';

export const reviewDesk = migration(({ text }) => [
  `alter table submissions add column "rejectPhotoKey" ${text}`,
  `alter table submissions add column "approvalNote" ${text}`,
  'alter table items add column declined integer not null default 0',
  `alter table users add column "suspendedAt" ${text}`,
]);
