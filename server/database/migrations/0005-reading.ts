import { migration } from './migration';

export const reading = migration(({ text }) => [
  `alter table items add column "shelfieUpcPhotoKey" ${text}`,
  `create index items_by_shelfie_upc_photo on items ("shelfieUpcPhotoKey") where "shelfieUpcPhotoKey" is not null`,
]);
