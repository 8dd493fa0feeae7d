import { migration } from './migration';

export const desks = migration(({ text }) => [`alter table queue add column "holdDesks" ${text} not null default ''`]);
