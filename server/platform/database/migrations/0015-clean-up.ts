import { migration } from './migration';

const INTO_JOBS = 'insert into jobs (kind, subject, "userId", staging, "createdAt", turn)';

export const cleanUp = migration(() => [
  `${INTO_JOBS} select 'remove photo', key, null, '', "createdAt", 1
    from photos where "userId" is null and "removedAt" is null`,
  `${INTO_JOBS} select 'erase', id, null, '', "deletionRequestedAt", 1
    from users where "deletionRequestedAt" is not null and "deletedAt" is null`,
  `${INTO_JOBS} select 'delete beneficiary', retired.id, "userId", '', users."createdAt", 1
    from "retiredBeneficiaries" as retired join users on users.id = retired."userId"`,
  'drop table "retiredBeneficiaries"',
]);
