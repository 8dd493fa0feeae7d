import { migration } from './migration';

export const photos = migration(({ text }) => [
  `alter table photos add column "pictureHash" ${text}`,
  `create index photos_by_picture on photos ("pictureHash") where "pictureHash" is not null`,
  `alter table photos add column "receiptFindings" ${text}`,
  `alter table photos add column "barcodeFindings" ${text}`,
  `alter table photos add column "dateFindings" ${text}`,
  `alter table photos add column fingerprint ${text}`,
]);
