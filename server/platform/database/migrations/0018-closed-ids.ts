import { migration } from './migration';

export const closedIds = migration(({ text, clustered }) => [
  `create table "closedIds" (
    "userId" ${text} not null references users,
    id ${text} not null,
    serial integer not null,
    primary key ("userId", id)
  ) ${clustered}`,
]);
