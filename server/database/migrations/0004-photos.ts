import { migration } from './migration';

export const photos = migration(({ text }) => [`alter table photos add column "pictureHash" ${text}`]);
